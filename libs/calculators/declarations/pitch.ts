import { BATCH_VOLUME, number, WORT } from '@/libs/calculators/common-inputs';
import { declareCalculator } from '@/libs/calculators/declaration';
import { cellsToPitch } from '@/libs/formulas/pitch';
import { format, formatIn } from '@/libs/units/format';

export const pitchCalculator = declareCalculator({
  id: 'pitch',
  title: 'Yeast pitch',
  summary: 'Cells and packs to pitch',
  icon: 'flask-outline',
  shows: ['gravity', 'volume'],
  inputs: {
    litres: BATCH_VOLUME,
    og: number('Original gravity', WORT, { fromBatch: 'og' }),
    rate: number(
      'Pitch rate',
      { quantity: 'pitchRate', min: 0.05, max: 3 },
      {
        start: 0.75,
        presets: { Ale: 0.75, Hybrid: 1, 'Strong ale': 1.25, Lager: 1.5, 'Strong lager': 2 },
      },
    ),
    pack: number(
      'Cells in a pack',
      { quantity: 'cells', min: 1, max: 10_000 },
      { start: 100, hint: 'See the packet. Most hold 100 to 200 billion when fresh.' },
    ),
  },
  results: {
    cells: { label: 'Yeast cells', quantity: 'cells', note: 'alive at pitching' },
    packs: { label: 'Packs', quantity: 'factor' },
  },
  compute({ litres, og, rate, pack }) {
    const cells = cellsToPitch(rate, litres, og);
    const packs = cells / pack;
    return {
      figures: {
        cells,
        packs: { value: packs, text: formatIn('factor', packs, 1), note: 'with no starter' },
      },
    };
  },
  help: (units) => ({
    purpose: `How much yeast a wort needs for a clean, complete ferment. Lagers need more, and so does strong wort, from about ${format('gravity', 1.06, units)}.`,
    formula: ['Million cells = rate × millilitres of wort × degrees Plato'],
    credit: 'The ale and lager rates are George Fix’s.',
    limits:
      'The rates are for reused yeast; fresh packs, dry yeast and kveik manage with less. Liquid yeast loses cells with every month in the fridge, so lower the count for an old pack.',
  }),
  example: { og: 1.05 },
});
