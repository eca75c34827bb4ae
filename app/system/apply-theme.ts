import { Appearance } from 'react-native';

import type { Settings } from '@/libs/records/settings';

export function applyTheme(theme: Settings['theme']): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
