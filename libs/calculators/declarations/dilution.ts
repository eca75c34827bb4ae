import { number, USUAL_VOLUME, WORT } from '@/libs/calculators/common-inputs';
import { declareCalculator } from '@/libs/calculators/declaration';
import { volumeAtGravity } from '@/libs/formulas/extract';
import { format } from '@/libs/units/format';
import { VOLUME } from '@/libs/units/limits';
import { exceeds } from '@/libs/units/rounding';

export const dilutionCalculator = declareCalculator({
  id: 'dilution',
  title: 'Dilute or boil down',
  summary: 'Hit your gravity',
  icon: 'cup-water',
  shows: ['gravity', 'volume'],
  inputs: {
    sg: number('Current gravity', WORT, { fromBatch: 'measuredOg' }),
    target: number('Target gravity', WORT, { fromBatch: 'targetOg' }),
    litres: number('Wort volume', VOLUME, { fromBatch: 'volume' }),
  },
  results: {
    water: { label: 'Add or boil off', quantity: 'volume' },
    volume: { label: 'Final volume', quantity: 'volume' },
  },
  compute({ sg, target, litres }, units) {
    const volume = volumeAtGravity(litres, sg, target);
    const water = {
      value: Math.abs(volume - litres),
      label: exceeds(target, sg) ? 'Water to boil off' : 'Water to add',
      note: `to reach ${format('gravity', target, units)}`,
    };
    return { figures: { water, volume } };
  },
  help: () => ({
    purpose:
      'Brings wort to the gravity you wanted: add water if it is too strong, or boil for longer if it is too weak.',
    formula: ['Final volume = volume × (current − 1) ÷ (target − 1)'],
    credit:
      'The gravity-points rule, with gravities as SG: water changes the volume and leaves the sugar as it is.',
    limits:
      'Boiling wort takes up about 4\u00a0% more room than cold, so measure both volumes at one temperature. Water also thins bitterness and colour, and a longer boil adds to them.',
  }),
  example: { sg: 1.06, target: 1.05, litres: USUAL_VOLUME },
});
