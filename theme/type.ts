import type { TextStyle } from 'react-native';

/** Each weight is its own family: Android would fake a bold that `fontWeight` asked for. */
export const FONTS = {
  regular: 'Inter-Regular',
  strong: 'Inter-SemiBold',
  /** Has no ₂, α or β. Keep those out of titles. */
  title: 'Fraunces-SemiBold',
} as const;

const set = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
});
const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

export const TYPE = {
  display: set(FONTS.title, 26, 30),
  title: set(FONTS.title, 19, 24),
  heading: set(FONTS.strong, 16, 22),
  body: set(FONTS.regular, 15, 21),
  bodyStrong: set(FONTS.strong, 15, 21),
  small: set(FONTS.regular, 13, 18),
  smallStrong: set(FONTS.strong, 13, 18),
  caption: set(FONTS.regular, 12, 16),
  captionStrong: set(FONTS.strong, 12, 16),
  figure: { ...set(FONTS.strong, 18, 24), ...tabular },
  figureLarge: { ...set(FONTS.strong, 24, 30), ...tabular },
  hero: { ...set(FONTS.strong, 40, 46), ...tabular },
} satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof TYPE;
