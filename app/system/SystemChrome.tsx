import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';

import { useSetting } from '@/providers/settings';
import { useColors, useScheme } from '@/providers/theme';

import { applyTheme } from './apply-theme';

/** Makes what the system draws follow the theme: status bar, window, pickers and keyboard. */
export function SystemChrome(): ReactNode {
  const theme = useSetting('theme');
  const { background } = useColors();
  useEffect(() => applyTheme(theme), [theme]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);
  return <StatusBar style={useScheme() === 'dark' ? 'light' : 'dark'} />;
}
