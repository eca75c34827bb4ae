import { GRAIN_HEAT } from '@/libs/formulas/mash';
import { formatAmount, formatIn } from '@/libs/units/format';
import { toShown, type Units } from '@/libs/units/quantities';

import type { Figure } from './declaration';

/** Brewers who work in gallons measure mash water in quarts, so they get both. */
export function waterFigure(litres: number, units: Units): Figure {
  return { value: litres, note: units.volumeUnit === 'gal' ? formatIn('qt', litres) : undefined };
}

/** The grain's heat constant as it reads in a formula: 0.2 with qt/lb, 0.417 with L/kg. */
export function grainHeatText(units: Units): string {
  return formatAmount(toShown('mashRatio', GRAIN_HEAT, units), 'factor');
}
