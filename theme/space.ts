export const SPACE = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 } as const;
export type Space = keyof typeof SPACE;

export const RADIUS = { thumbnail: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const SIZE = {
  /** The least that a thumb can hit. */
  touch: 44,
  field: 50,
  button: 56,
  thumbnail: 56,
  row: 76,
  stripe: 4,
  /** Content is a centred column of at most this width. */
  column: 640,
} as const;
