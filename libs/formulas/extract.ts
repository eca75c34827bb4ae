import { KG_PER_POUND, LITRES_PER_GALLON } from '@/libs/units/unit-table';

import { sumOf } from './sum';

interface Fermentable {
  kg: number;
  ppg: number;
  /** Extracts and sugars dissolve whole, so mash efficiency doesn't apply to them. */
  dissolves?: boolean;
}

export function poundsPerGallon(kg: number, litres: number): number {
  return kg / KG_PER_POUND / (litres / LITRES_PER_GALLON);
}

/** The gravity that a grain bill gives at a mash efficiency in %. */
export function expectedOg(
  bill: readonly Fermentable[],
  litres: number,
  efficiency: number,
): number {
  const points = sumOf(
    bill,
    ({ kg, ppg, dissolves }) =>
      poundsPerGallon(kg, litres) * ppg * (dissolves ? 1 : efficiency / 100),
  );
  return 1 + points / 1000;
}

/** The share of the mashed grain's potential that is in the wort, in %. Null with no mashed grain. */
export function mashEfficiency(
  bill: readonly Fermentable[],
  litres: number,
  og: number,
): number | null {
  const unmashed = expectedOg(bill, litres, 0);
  const potential = expectedOg(bill, litres, 100) - unmashed;
  return potential > 0 ? Math.max(0, ((og - unmashed) / potential) * 100) : null;
}

/** The volume at which a wort has the target gravity. Water and boiling leave its points as they are. */
export function volumeAtGravity(litres: number, sg: number, targetSg: number): number {
  return (litres * (sg - 1)) / (targetSg - 1);
}
