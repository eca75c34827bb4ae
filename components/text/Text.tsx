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

/** Type that starts large grows less, as the system's own does, and stays ahead of doubled body text. */
const MAX_SCALES: Partial<Record<TypeVariant, number>> = {
  display: 1.5,
  title: 1.6,
  figureLarge: 1.3,
};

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
      maxFontSizeMultiplier={MAX_SCALES[variant]}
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
