import { GRAIN_MASS, MASH_TEMPERATURE, number } from '@/libs/calculators/common-inputs';
import { declareCalculator } from '@/libs/calculators/declaration';
import { grainHeatText, waterFigure } from '@/libs/calculators/mash-water';
import { BOILING_C, strikeTemperature } from '@/libs/formulas/mash';
import { format } from '@/libs/units/format';
import { TEMPERATURE } from '@/libs/units/limits';
import { symbolOf } from '@/libs/units/quantities';
import { exceeds } from '@/libs/units/rounding';

export const mashCalculator = declareCalculator({
  id: 'mash',
  title: 'Mash water',
  summary: 'Volume and strike heat',
  icon: 'water-outline',
  shows: ['mass', 'temperature'],
  inputs: {
    grainKg: number('Grain weight', GRAIN_MASS),
    ratio: number(
      'Liquor-to-grain ratio',
      { quantity: 'mashRatio', min: 1, max: 12 },
      { start: { lPerKg: 3, qtPerLb: 1.5 } },
    ),
    grainC: number('Grain temperature', TEMPERATURE, { start: { c: 20, f: 68 } }),
    targetC: number('Mash temperature', MASH_TEMPERATURE, { start: { c: 67, f: 152 } }),
  },
  results: {
    water: { label: 'Strike water', quantity: 'volume', note: 'before any sparge' },
    strike: { label: 'Strike temperature', quantity: 'temperature', note: 'at dough-in' },
  },
  compute({ grainKg, ratio, grainC, targetC }, units) {
    if (exceeds(grainC, targetC)) {
      const most = format('temperature', targetC, units);
      return {
        refuse: 'grainC',
        because: `The grain can’t be hotter than the mash. Enter ${most} or less.`,
      };
    }
    const strike = strikeTemperature(ratio, grainC, targetC);
    if (exceeds(strike, BOILING_C)) {
      return {
        refuse: 'ratio',
        because:
          'The water would have to be above boiling. Raise the ratio or lower the mash temperature.',
      };
    }
    return { figures: { water: waterFigure(ratio * grainKg, units), strike } };
  },
  help: (units) => ({
    purpose:
      'How much water (liquor) to mash with, and how hot it must be so that the mash settles at your target once the grain is stirred in.',
    formula: [
      'Water = ratio × grain weight',
      `Strike = (${grainHeatText(units)} ÷ ratio) × (mash − grain temperature) + mash temperature`,
    ],
    credit: `From John Palmer’s How to Brew, with the ratio in ${symbolOf('mashRatio', units)}.`,
    limits:
      'It leaves out the heat that a cold tun takes, so warm the tun first. Add any water that sits under a false bottom. Sparge water is extra.',
  }),
  example: { grainKg: { kg: 5, lb: 10 } },
});
