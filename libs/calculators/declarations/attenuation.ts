import { declareCalculator } from '@/libs/calculators/declaration';
import { attenuationNotice, OG_AND_FG, refuseRise } from '@/libs/calculators/gravity-pair';
import { apparentAttenuation, realAttenuation } from '@/libs/formulas/attenuation';

export const attenuationCalculator = declareCalculator({
  id: 'attenuation',
  title: 'Attenuation',
  summary: 'Apparent and real',
  icon: 'trending-down',
  shows: ['gravity'],
  inputs: OG_AND_FG,
  results: {
    apparent: {
      label: 'Apparent attenuation',
      quantity: 'attenuation',
      note: 'as yeast labs quote it',
    },
    real: { label: 'Real attenuation', quantity: 'attenuation', note: 'of the extract' },
  },
  compute: ({ og, fg }, units) =>
    refuseRise(og, fg, units) ?? {
      figures: {
        apparent: apparentAttenuation(og, fg),
        real: realAttenuation(og, fg),
      },
      notice: attenuationNotice(og, fg, units),
    },
  help: () => ({
    purpose:
      'How much of the wort the yeast has fermented. Apparent attenuation is what a hydrometer sees. Real attenuation allows for alcohol being lighter than water.',
    formula: [
      'Apparent = (OG − FG) ÷ (OG − 1) × 100',
      'Extract left = 0.1808 × OG + 0.8192 × FG',
      'Real = (OG − extract left) ÷ OG × 100',
    ],
    credit:
      'The first line takes gravities as SG. The others are Karl Balling’s, and take them as Plato.',
    limits:
      'Apparent attenuation can pass 100\u00a0% in a very dry beer. Balling’s constants are for beer of ordinary strength, and are a point or two out for a strong one.',
  }),
  example: { og: 1.06, fg: 1.012 },
});
