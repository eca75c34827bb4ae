import { declareCalculator } from '@/libs/calculators/declaration';
import { attenuationNotice, OG_AND_FG, refuseRise } from '@/libs/calculators/gravity-pair';
import { abv } from '@/libs/formulas/alcohol';
import { apparentAttenuation } from '@/libs/formulas/attenuation';
import { format, formatGap } from '@/libs/units/format';

export const abvCalculator = declareCalculator({
  id: 'abv',
  title: 'ABV',
  summary: 'Strength from OG and FG',
  icon: 'percent-outline',
  shows: ['gravity'],
  inputs: OG_AND_FG,
  results: {
    abv: { label: 'Alcohol by volume', quantity: 'abv' },
    attenuation: { label: 'Apparent attenuation', quantity: 'attenuation', note: 'of the gravity' },
  },
  compute: ({ og, fg }, units) =>
    refuseRise(og, fg, units) ?? {
      figures: {
        abv: { value: abv(og, fg), note: `from a fall of ${formatGap('gravity', og, fg, units)}` },
        attenuation: apparentAttenuation(og, fg),
      },
      notice: attenuationNotice(og, fg, units),
      offers: [{ abv: abv(og, fg) }, { og, fg }],
    },
  help: (units) => ({
    purpose: 'How strong the beer is, from its gravity before fermentation (OG) and after it (FG).',
    formula: ['ABV = (OG − FG) × 131.25'],
    credit: 'The standard home-brewing rule, with gravities as SG. The journal uses the same one.',
    limits: `It tends to read low for an OG above about ${format('gravity', 1.07, units)}. Sugar or fruit added after the OG reading isn’t counted. Correct a refractometer’s FG first.`,
  }),
  example: { og: 1.05, fg: 1.01 },
});
