import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { themedStyles } from '@/providers/theme';
import type { ColorRole } from '@/theme/colors';
import { TYPE, type TypeVariant } from '@/theme/type';

interface Props extends TextProps {
  variant?: TypeVariant;
  color?: ColorRole;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centred,
  style,
  ...props
}: Props): ReactNode {
  const inks = useInks();
  return (
    <NativeText
      {...props}
      style={[styles.base, variants[variant], inks[color], centred && styles.centred, style]}
    />
  );
}

const variants = StyleSheet.create(TYPE);
const styles = StyleSheet.create({
  // In a row, text wraps sooner than push its neighbours out.
  base: { flexShrink: 1, minWidth: 0 },
  centred: { textAlign: 'center' },
});
const useInks = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
);
