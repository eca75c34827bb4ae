import { number, WORT } from '@/libs/calculators/common-inputs';
import { declareCalculator } from '@/libs/calculators/declaration';
import { abv } from '@/libs/formulas/alcohol';
import { apparentAttenuation, realExtract } from '@/libs/formulas/attenuation';
import { alcoholCorrectedSg } from '@/libs/formulas/refractometer';
import { format, formatGap } from '@/libs/units/format';

const BRIX = { gravityUnit: 'brix' } as const;

export const refractometerCalculator = declareCalculator({
  id: 'refractometer',
  title: 'Refractometer',
  summary: 'Correct Brix for alcohol',
  icon: 'eyedropper',
  shows: ['gravity'],
  inputs: {
    og: number('Original reading', WORT, { scale: BRIX, choosesScale: true, fromBatch: 'og' }),
    read: number('Current reading', WORT, {
      scale: BRIX,
      hint: 'As the refractometer shows it. The Brix factor in Settings is applied for you.',
    }),
  },
  results: {
    sg: { label: 'Corrected gravity', quantity: 'gravity' },
    abv: { label: 'ABV', quantity: 'abv' },
    attenuation: { label: 'Attenuation', quantity: 'attenuation' },
  },
  compute({ og, read }, units) {
    const original = format('gravity', og, { ...units, ...BRIX });
    const started = format('gravity', read, { ...units, ...BRIX }) !== original;
    if (started && read > og) {
      return { refuse: 'read', because: `Brix falls as beer ferments. Enter ${original} or less.` };
    }
    const sg = started ? alcoholCorrectedSg(og, read) : og;
    if (realExtract(og, sg) < 0) {
      return {
        refuse: 'read',
        because: 'No ferment falls this far. Enter a higher reading, or check the original one.',
      };
    }
    const note = started ? `${format('gravity', read, units)} uncorrected` : 'Not fermenting yet';
    return {
      figures: {
        sg: { value: sg, note },
        abv: abv(og, sg),
        attenuation: apparentAttenuation(og, sg),
      },
      offers: [{ fg: sg }, { og, fg: sg }, { abv: abv(og, sg) }],
    };
  },
  help: (units) => ({
    purpose:
      'Alcohol bends light, so a refractometer reads high once fermentation starts. With the reading from before you pitched, this gives the true gravity.',
    formula: ['SG = 1 − 0.002349 × original + 0.006276 × current'],
    credit: `Petr Novotný’s linear formula, as the journal uses it. Both readings go in as Plato, which is Brix ÷ ${format('factor', units.brixWCF, units)}.`,
    limits: `It is typically within ${formatGap('gravity', 1.01, 1.012, units)} of a hydrometer, which is enough to hide or fake a stall. Keep to one instrument through a ferment.`,
  }),
  example: { og: { brix: 12.5 }, read: { brix: 6.5 } },
});
