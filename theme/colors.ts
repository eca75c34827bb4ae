export type Scheme = 'light' | 'dark';

const light = {
  background: '#FFFFFF',
  surface: '#F4F3F0',
  raised: '#FFFFFF',
  divider: '#E2E0DA',
  fieldEdge: '#858B93',
  text: '#171C22',
  muted: '#59626C',
  primary: '#17609C',
  onPrimary: '#FFFFFF',
  primaryTint: '#E2EFFA',
  good: '#19663A',
  goodTint: '#E1F3E7',
  warning: '#7F4A00',
  warningTint: '#FDEECF',
  error: '#B3261E',
  errorTint: '#FCE8E6',
  /** Tooltips and toasts, which take the other scheme's ground. */
  inverse: '#171C22',
  onInverse: '#FFFFFF',
  primaryOnInverse: '#8FC4F5',
  /** The chart's second and third traces. */
  temperature: '#B4451A',
  compared: '#7146B5',
  scrim: '#0C121859',
  shadow: '#0C121833',
};

export type Colors = typeof light;
export type ColorRole = keyof Colors;

const dark: Colors = {
  background: '#0C1218',
  surface: '#161E27',
  raised: '#222C37',
  divider: '#28333F',
  fieldEdge: '#6F7C8A',
  text: '#EAEEF2',
  muted: '#9CA9B6',
  primary: '#8FC4F5',
  onPrimary: '#06243D',
  primaryTint: '#15314A',
  good: '#86DBA5',
  goodTint: '#12301F',
  warning: '#F7C668',
  warningTint: '#38290B',
  error: '#FFB4AB',
  errorTint: '#451713',
  inverse: '#EAEEF2',
  onInverse: '#171C22',
  primaryOnInverse: '#17609C',
  temperature: '#FFA77D',
  compared: '#C7ADF7',
  scrim: '#00000080',
  shadow: '#00000080',
};

export const PALETTES: Record<Scheme, Colors> = { light, dark };

/** An ink and the ground that it is legible on. Green and amber are kept for meaning. */
export const TONES = {
  neutral: { ink: 'muted', ground: 'surface' },
  /** Neutral, on top of a card. */
  raised: { ink: 'muted', ground: 'raised' },
  info: { ink: 'primary', ground: 'primaryTint' },
  good: { ink: 'good', ground: 'goodTint' },
  warning: { ink: 'warning', ground: 'warningTint' },
  error: { ink: 'error', ground: 'errorTint' },
} satisfies Record<string, { ink: ColorRole; ground: ColorRole }>;

export type Tone = keyof typeof TONES;
