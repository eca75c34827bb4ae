import COLOURS from '@/assets/data/srm-colours.json';
import { roundTo } from '@/libs/units/rounding';

/** The darkest SRM that has its own swatch. Anything past it shows as "40+". */
export const SRM_TOP = COLOURS.length;

/** The swatch that stands for a colour, from 1 to 40. */
export function swatchOf(srm: number): number {
  return Math.min(SRM_TOP, Math.max(1, roundTo(srm, 0)));
}

export function srmColour(srm: number): string {
  return COLOURS[swatchOf(srm) - 1] ?? 'transparent';
}

/** The palest and darkest that one beer looks in a glass, which is narrower at the foot. */
export function shadesOf(srm: number): readonly [number, number] {
  return [srm * 0.75, srm * 1.25];
}

export function formatSrm(srm: number): string {
  const rounded = roundTo(srm, 0);
  return rounded > SRM_TOP ? `${SRM_TOP}+` : String(rounded);
}

/** "6–14", "30–40+", or one figure where both ends show the same. */
export function formatSrmRange(min: number, max: number, openEnded = false): string {
  const low = formatSrm(min);
  const high = formatSrm(openEnded ? Infinity : max);
  return low === high || `${low}+` === high ? high : `${low}–${high}`;
}
