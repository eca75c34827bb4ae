import { poundsPerGallon } from '@/libs/formulas/extract';
import { formatAmount } from '@/libs/units/format';
import type { Units } from '@/libs/units/quantities';
import { UNITS } from '@/libs/units/unit-table';

/** A sum that is defined in pounds per gallon, with the factor that the current units need. */
export function perVolumeText(figure: string, units: Units): string {
  const mass = UNITS[units.massUnit];
  const volume = UNITS[units.volumeUnit];
  const factor = formatAmount(poundsPerGallon(mass.toBase(1, 1), volume.toBase(1, 1)), 'factor');
  const sum = `sum of (${mass.symbol} × ${figure}) ÷ ${volume.symbol}`;
  return factor === '1' ? sum : `${factor} × ${sum}`;
}
