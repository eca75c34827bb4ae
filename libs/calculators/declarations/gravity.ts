import { number } from '@/libs/calculators/common-inputs';
import { declareCalculator, type Figure } from '@/libs/calculators/declaration';
import { format } from '@/libs/units/format';
import { GRAVITY } from '@/libs/units/limits';
import type { GravityUnit } from '@/libs/units/quantities';

export const gravityCalculator = declareCalculator({
  id: 'gravity',
  title: 'Brix, SG, Plato',
  summary: 'One gravity, three scales',
  icon: 'swap-horizontal',
  shows: ['gravity'],
  inputs: { sg: number('Gravity', GRAVITY, { choosesScale: true }) },
  results: {
    sg: { label: 'SG', quantity: 'gravity', note: 'specific gravity' },
    plato: { label: 'Plato', quantity: 'gravity' },
    brix: { label: 'Brix', quantity: 'gravity' },
  },
  compute({ sg }, units) {
    const on = (gravityUnit: GravityUnit): Figure => ({
      value: sg,
      text: format('gravity', sg, { ...units, gravityUnit }),
    });
    return {
      figures: { sg: on('sg'), plato: on('plato'), brix: on('brix') },
      offers: [{ og: sg }, { fg: sg }],
    };
  },
  help: (units) => ({
    purpose:
      'The same gravity on all three scales. SG is density against water, Plato is the percentage of sugar by weight, and Brix is what a refractometer shows for wort.',
    formula: [
      'SG = 1 + Plato ÷ (258.6 − 227.1 × Plato ÷ 258.2)',
      `Brix = Plato × ${format('factor', units.brixWCF, units)}`,
    ],
    credit:
      'The brewer’s “259 rule” with its full constants. The Brix factor is the one in Settings.',
    limits:
      'Brix holds for unfermented wort only. Once there is alcohol in the sample, use the Refractometer calculator.',
  }),
  example: { sg: { sg: 1.05, plato: 12, brix: 12 } },
});
