import { number, SERVING } from '@/libs/calculators/common-inputs';
import { declareCalculator } from '@/libs/calculators/declaration';
import { OG_AND_FG, refuseRise } from '@/libs/calculators/gravity-pair';
import { calories, STANDARD_SERVING_L } from '@/libs/formulas/calories';
import { format, formatGap } from '@/libs/units/format';

export const caloriesCalculator = declareCalculator({
  id: 'calories',
  title: 'Calories',
  summary: 'Energy in a serving',
  icon: 'fire',
  shows: ['gravity', 'volume'],
  inputs: { ...OG_AND_FG, serving: number('Serving', SERVING, { start: STANDARD_SERVING_L }) },
  results: {
    total: { label: 'In a serving', quantity: 'energy' },
    alcohol: { label: 'Alcohol', quantity: 'energy' },
    carbohydrate: { label: 'Carbohydrate', quantity: 'energy' },
  },
  compute({ og, fg, serving }, units) {
    const { total, alcohol, carbohydrate } = calories(og, fg, serving);
    return (
      refuseRise(og, fg, units) ?? {
        figures: {
          total: { value: total, note: `per ${format('smallVolume', serving, units)}` },
          alcohol,
          // Shown as what is left of the total, so that the parts on screen add up.
          carbohydrate: { value: carbohydrate, text: formatGap('energy', alcohol, total, units) },
        },
      }
    );
  },
  help: (units) => ({
    purpose:
      'The energy in a serving, from its alcohol and from the carbohydrate that the yeast left.',
    formula: [
      'Alcohol = 1881.22 × FG × (OG − FG) ÷ (1.775 − OG)',
      'Carbohydrate = 3550 × FG × (0.1808 × OG + 0.8192 × FG − 1.0004)',
    ],
    credit: `The usual home-brewing estimate, built on Karl Balling’s real extract. It takes SG and gives kcal per ${format('smallVolume', STANDARD_SERVING_L, units)}.`,
    limits:
      'It is an estimate, not a figure for a label or a medical diet. For a very dry beer the carbohydrate term would be negative, and counts as 0.',
  }),
  example: { og: 1.05, fg: 1.01 },
});
