import { BATCH_VOLUME } from '@/libs/calculators/common-inputs';
import { declareCalculator } from '@/libs/calculators/declaration';
import { perVolumeText } from '@/libs/calculators/formula-text';
import { GRAINS_BY_COLOUR } from '@/libs/calculators/ingredient-lists';
import { formatSrm } from '@/libs/catalogue/srm-colours';
import { maltColourUnits, moreySrm, srmToEbc } from '@/libs/formulas/colour';
import { formatIn, withSymbol } from '@/libs/units/format';

export const colourCalculator = declareCalculator({
  id: 'colour',
  title: 'Colour',
  summary: 'SRM from the grain bill',
  icon: 'palette-outline',
  shows: ['volume', 'mass'],
  inputs: { litres: BATCH_VOLUME, grains: GRAINS_BY_COLOUR },
  results: {
    srm: { label: 'Beer colour', quantity: 'srm' },
    ebc: { label: 'In EBC', quantity: 'ebc', note: 'European scale' },
  },
  compute({ litres, grains }) {
    const mcu = maltColourUnits(grains, litres);
    const srm = moreySrm(mcu);
    return {
      figures: {
        srm: {
          value: srm,
          text: withSymbol(formatSrm(srm), 'srm'),
          note: `${formatIn('factor', mcu, 1)} MCU`,
        },
        ebc: srmToEbc(srm),
      },
      offers: [{ srm }],
    };
  },
  help: (units) => ({
    purpose:
      'The colour of the finished beer, from each grain’s weight and its colour in degrees Lovibond (°L). These add up to malt colour units (MCU).',
    formula: [
      `MCU = ${perVolumeText('°L', units)}`,
      'SRM = 1.4922 × MCU^0.6859',
      'EBC = 1.97 × SRM',
    ],
    credit: 'Dan Morey’s formula. For a malt sold in EBC, °L = (EBC ÷ 1.97 + 0.76) ÷ 1.3546.',
    limits:
      'It was fitted up to about 50 SRM. Anything past 40 looks black and shows as 40+. A long boil, fruit and oxidation add colour that it can’t see.',
  }),
  example: {
    grains: [
      { name: 'Pale ale malt', figures: { kg: { kg: 4.5, lb: 9 }, lovibond: 3.5 } },
      { name: 'Crystal 60L', figures: { kg: { kg: 0.5, lb: 1 }, lovibond: 60 } },
    ],
  },
});
