import COLOURS from '@/assets/data/srm-colours.json';
import { roundTo } from '@/libs/units/rounding';

/** The darkest SRM that has its own swatch. Anything past it shows as "40+". */
export const SRM_TOP = COLOURS.length;

export function srmColour(srm: number): string {
  return COLOURS[Math.min(SRM_TOP, Math.max(1, roundTo(srm, 0))) - 1] ?? 'transparent';
}

export function formatSrm(srm: number): string {
  const rounded = roundTo(srm, 0);
  return rounded > SRM_TOP ? `${SRM_TOP}+` : String(rounded);
}
