import { GRAIN_MASS, MASH_TEMPERATURE, number } from '@/libs/calculators/common-inputs';
import { declareCalculator } from '@/libs/calculators/declaration';
import { grainHeatText, waterFigure } from '@/libs/calculators/mash-water';
import { BOILING_C, infusionLitres } from '@/libs/formulas/mash';
import { format } from '@/libs/units/format';
import { VOLUME } from '@/libs/units/limits';
import { exceeds } from '@/libs/units/rounding';

export const infusionCalculator = declareCalculator({
  id: 'infusion',
  title: 'Step infusion',
  summary: 'Reach the next rest',
  icon: 'stairs-up',
  shows: ['volume', 'temperature'],
  inputs: {
    grainKg: number('Grain weight', GRAIN_MASS),
    mashLitres: number('Water in the mash', VOLUME),
    mashC: number('Mash temperature', MASH_TEMPERATURE),
    targetC: number('Next rest', MASH_TEMPERATURE),
    waterC: number(
      'Water temperature',
      { ...MASH_TEMPERATURE, max: BOILING_C, why: 'Water boils there.' },
      { start: BOILING_C },
    ),
  },
  results: {
    water: { label: 'Hot water to add', quantity: 'volume', note: 'stirred in well' },
    ratio: { label: 'Ratio afterwards', quantity: 'mashRatio', note: 'liquor to grain' },
  },
  compute(step, units) {
    const above = (tempC: number): string =>
      `Enter more than ${format('temperature', tempC, units)}.`;
    if (exceeds(step.mashC, step.targetC)) {
      return { refuse: 'targetC', because: `Hot water only warms a mash. ${above(step.mashC)}` };
    }
    if (!exceeds(step.waterC, step.targetC)) {
      return {
        refuse: 'waterC',
        because: `The water must be hotter than the next rest. ${above(step.targetC)}`,
      };
    }
    const litres = infusionLitres(step);
    return {
      figures: {
        water: waterFigure(litres, units),
        ratio: (step.mashLitres + litres) / step.grainKg,
      },
    };
  },
  help: (units) => ({
    purpose:
      'How much hot water to stir in to lift a mash to its next rest, or to mash out, without heating the tun.',
    formula: [
      `Water to add = (next rest − mash temperature) × (${grainHeatText(units)} × grain + water in the mash) ÷ (water temperature − next rest)`,
    ],
    credit: `From John Palmer’s How to Brew, in ${units.massUnit === 'kg' ? 'kilograms and litres' : 'pounds and quarts'}.`,
    limits:
      'It leaves out heat lost to the tun and the air, so have a little extra ready. Water boils cooler at altitude. Check that the tun has room.',
  }),
  example: {
    grainKg: { kg: 5, lb: 10 },
    mashLitres: { l: 12, gal: 3 },
    mashC: { c: 52, f: 125 },
    targetC: { c: 67, f: 152 },
  },
});
