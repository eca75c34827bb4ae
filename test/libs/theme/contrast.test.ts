import { contrast } from '@/test/support/contrast';
import { PALETTES, TONES } from '@/theme/colors';

const INKS = ['text', 'muted', 'primary', 'warning', 'error', 'temperature', 'compared'];
const PAIRS = [
  ...INKS.flatMap((ink) => ['background', 'surface', 'raised'].map((ground) => [ink, ground])),
  ...Object.values(TONES).map(({ ink, ground }) => [ink, ground]),
  ['onPrimary', 'primary'],
  ['onInverse', 'inverse'],
  ['primaryOnInverse', 'inverse'],
];

test.each(Object.entries(PALETTES))('all text meets WCAG AA in the %s theme', (_, colors) => {
  expect(PAIRS.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
});
