import {
  number,
  optional,
  SERVING,
  TARGET_CO2,
  USUAL_VOLUME,
} from '@/libs/calculators/common-inputs';
import { declareCalculator } from '@/libs/calculators/declaration';
import { priming, PRIMING_FACTORS, residualCo2 } from '@/libs/formulas/carbonation';
import { dotted } from '@/libs/text/words';
import { format, formatIn } from '@/libs/units/format';
import { VOLUME } from '@/libs/units/limits';
import { exceeds } from '@/libs/units/rounding';

const SUGARS = { dextrose: 'Dextrose', sucrose: 'Sucrose', dme: 'Dry malt' };
/** The most CO₂ that an ordinary bottle is trusted with. */
const BOTTLE_LIMIT_VOL = 3;

export const primingCalculator = declareCalculator({
  id: 'priming',
  title: 'Priming sugar',
  summary: 'Sugar for your CO₂',
  icon: 'bottle-wine-outline',
  shows: ['volume', 'temperature'],
  inputs: {
    litres: number('Beer volume', VOLUME, { fromBatch: 'volume' }),
    peakC: number('Peak temperature', {
      quantity: 'temperature',
      min: 0,
      max: 45,
      why: 'No ferment peaks outside that.',
    }),
    target: TARGET_CO2,
    sugar: { kind: 'choice', label: 'Sugar', choices: SUGARS },
    bottle: optional(number('Bottle size', SERVING, { start: { ml: 500, floz: 12 } })),
  },
  results: {
    sugar: { label: 'Sugar to add', quantity: 'smallMass' },
    residual: { label: 'Residual CO₂', quantity: 'co2' },
    perBottle: { label: 'Per bottle', quantity: 'smallMass' },
  },
  compute({ litres, peakC, target, sugar, bottle }, units) {
    const { co2Litres, sugarKg } = priming(litres, peakC, target, sugar);
    const ounces = (kg: number): string | false => units.massUnit === 'lb' && formatIn('oz', kg);
    // Grams show beside ounces too: whole ones, unless a tenth would matter.
    const grams = formatIn('g', sugarKg, sugarKg < 0.02 ? 1 : 0);
    const bottleKg = bottle === null ? null : (sugarKg / litres) * bottle;
    const risky = exceeds(target, BOTTLE_LIMIT_VOL);
    const gas = formatIn(
      units.volumeUnit,
      co2Litres,
      units.volumeUnit === 'l' && co2Litres >= 10 ? 0 : 1,
    );
    const toAdd = sugarKg === 0 ? 'No sugar needed' : `CO₂ to add: ${gas}`;
    return {
      figures: {
        sugar: {
          value: sugarKg,
          label: dotted(SUGARS[sugar], ounces(sugarKg) && grams),
          text: ounces(sugarKg) || grams,
          note: risky ? 'Bottles may burst' : toAdd,
        },
        residual: residualCo2(peakC),
        perBottle:
          bottleKg === null
            ? null
            : {
                value: bottleKg,
                label: ounces(bottleKg) ? dotted('Bottle', formatIn('g', bottleKg)) : undefined,
              },
      },
      notice: risky && {
        tone: 'warning',
        title: 'Ordinary bottles may burst',
        text: `Above ${format('co2', BOTTLE_LIMIT_VOL, units)}, use heavy bottles made for wheat beer, Belgian ale or sparkling wine.`,
      },
    };
  },
  help: (units) => ({
    purpose:
      'How much sugar to add at bottling. The beer already holds some CO₂, and the warmest it has been since fermenting decides how much. Dextrose is corn sugar, sucrose is table sugar and dry malt is dry malt extract.',
    formula: [
      'Residual = 3.0378 − 0.050062 T + 0.00026555 T²',
      'Grams = (target − residual) × litres × factor',
      `Factor: dextrose ${PRIMING_FACTORS.dextrose}, sucrose ${PRIMING_FACTORS.sucrose}, dry malt ${PRIMING_FACTORS.dme}`,
    ],
    credit:
      'The residual CO₂ is Michael Hall’s fit. It takes Fahrenheit, and your figures are converted for it.',
    limits: `Sugar left by an unfinished ferment adds to this and can burst bottles. Dextrose monohydrate needs about a tenth more. The fit turns upward near ${format('temperature', 35, units)}, so the residual is held level from there.`,
  }),
  example: { litres: USUAL_VOLUME, peakC: 20 },
});
