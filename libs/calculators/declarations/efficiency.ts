import { BATCH_VOLUME, number, optional, WORT } from '@/libs/calculators/common-inputs';
import { declareCalculator } from '@/libs/calculators/declaration';
import { perVolumeText } from '@/libs/calculators/formula-text';
import { GRAINS_BY_YIELD } from '@/libs/calculators/ingredient-lists';
import { expectedOg, mashEfficiency } from '@/libs/formulas/extract';
import { format } from '@/libs/units/format';
import { exceeds } from '@/libs/units/rounding';

export const efficiencyCalculator = declareCalculator({
  id: 'efficiency',
  title: 'OG and efficiency',
  summary: 'Gravity from the grain bill',
  icon: 'barley',
  shows: ['gravity', 'mass'],
  inputs: {
    litres: BATCH_VOLUME,
    planned: number(
      'Planned efficiency',
      { quantity: 'percent', min: 10, max: 100 },
      { start: 72 },
    ),
    bill: GRAINS_BY_YIELD,
    measured: optional(
      number('Measured OG', WORT, {
        fromBatch: 'measuredOg',
        hint: 'Optional. Shows the efficiency that you really got.',
      }),
    ),
  },
  results: {
    og: { label: 'Expected OG', quantity: 'gravity' },
    efficiency: { label: 'Mash efficiency', quantity: 'percent' },
  },
  compute({ litres, planned, bill, measured }, units) {
    const at = (efficiency: number): number => expectedOg(bill, litres, efficiency);
    const og = at(planned);
    if (exceeds(og, WORT.max)) {
      const most = format('gravity', WORT.max, units);
      return {
        refuse: 'litres',
        because: `The OG would pass ${most}. Enter a larger volume or less grain.`,
      };
    }
    const efficiency = measured === null ? null : mashEfficiency(bill, litres, measured);
    if (
      measured !== null &&
      efficiency !== null &&
      (exceeds(measured, at(100)) || exceeds(at(0), measured))
    ) {
      const range = `${format('gravity', at(0), units)} to ${format('gravity', at(100), units)}`;
      return {
        refuse: 'measured',
        because: `This bill can only give ${range}. Check the reading, the volume and the weights.`,
      };
    }
    const mashed = bill.some(({ dissolves }) => !dissolves);
    return {
      figures: {
        og: {
          value: og,
          note: mashed ? `at ${format('percent', planned, units)} efficiency` : undefined,
        },
        efficiency: {
          value: efficiency,
          note: !mashed ? 'nothing mashed' : measured === null ? 'needs your OG' : 'from your OG',
        },
      },
      offers: [{ og }],
    };
  },
  help: (units) => ({
    purpose:
      'The OG that a grain bill should give, and how much of the grain’s sugar your mash really got. Yield is in PPG, the usual measure on malt sheets: a potential of 1.037 is 37.',
    formula: [
      `Points = ${perVolumeText('PPG', units)}`,
      'SG = 1 + (grain points × efficiency + sugar points) ÷ 1000',
      'Efficiency = (measured points − sugar points) ÷ grain points',
    ],
    credit:
      'The gravity-points method, as in John Palmer’s How to Brew. Extracts and sugars dissolve whole, so efficiency doesn’t apply to them.',
    limits:
      'The yields offered are typical ones, so use your maltster’s if you have them. Count wort left in the kettle as part of the volume. Efficiency falls with a very large grain bill.',
  }),
  example: {
    bill: [
      { name: 'Pale ale malt', figures: { kg: { kg: 4.5, lb: 9.5 }, ppg: 37 } },
      { name: 'Table sugar', dissolves: true, figures: { kg: { kg: 0.25, lb: 0.5 }, ppg: 46 } },
    ],
    measured: 1.057,
  },
});
