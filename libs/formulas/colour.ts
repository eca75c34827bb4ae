import { poundsPerGallon } from './extract';
import { sumOf } from './sum';

/** Malt colour units: pounds times °Lovibond, per US gallon. */
export function maltColourUnits(
  grains: readonly { kg: number; lovibond: number }[],
  litres: number,
): number {
  return sumOf(grains, ({ kg, lovibond }) => poundsPerGallon(kg, litres) * lovibond);
}

/** Beer colour by Dan Morey's fit. */
export function moreySrm(mcu: number): number {
  return 1.4922 * mcu ** 0.6859;
}

export function srmToEbc(srm: number): number {
  return srm * 1.97;
}
