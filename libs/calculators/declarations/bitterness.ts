import { BATCH_VOLUME, number } from '@/libs/calculators/common-inputs';
import { declareCalculator } from '@/libs/calculators/declaration';
import { HOP_ADDITIONS } from '@/libs/calculators/ingredient-lists';
import { tinsethIbu } from '@/libs/formulas/bitterness';
import { sumOf } from '@/libs/formulas/sum';
import { counted } from '@/libs/text/words';
import { formatIn } from '@/libs/units/format';
import { GRAVITY } from '@/libs/units/limits';

/** Roughly where wort stops taking up more bitterness. */
const SATURATED_IBU = 100;

export const bitternessCalculator = declareCalculator({
  id: 'bitterness',
  title: 'Bitterness',
  summary: 'IBU from hop additions',
  icon: 'hops',
  shows: ['volume', 'smallMass'],
  inputs: {
    litres: BATCH_VOLUME,
    sg: number('Boil gravity', { ...GRAVITY, min: 1 }, { fromBatch: 'og' }),
    hops: HOP_ADDITIONS,
  },
  results: {
    ibu: { label: 'Total bitterness', quantity: 'ibu', note: 'Tinseth estimate' },
    weight: { label: 'Hops in all', quantity: 'smallMass' },
  },
  compute({ litres, sg, hops }) {
    const shares = hops.map((hop) => tinsethIbu(hop, litres, sg));
    const ibu = sumOf(shares, (share) => share);
    return {
      figures: {
        ibu,
        weight: { value: sumOf(hops, ({ kg }) => kg), note: counted(hops.length, 'addition') },
      },
      shares: shares.map((share) => formatIn('ibu', share, 1)),
      notice: ibu > SATURATED_IBU && {
        tone: 'info',
        title: 'The beer will measure less',
        text: `Wort takes up little more bitterness past about ${SATURATED_IBU} IBU.`,
      },
    };
  },
  help: () => ({
    purpose:
      'How bitter the beer will be, in International Bitterness Units. Give the volume after the boil and the average gravity during it; the OG is close enough.',
    formula: [
      'Utilisation = 1.65 × 0.000125^(SG − 1) × (1 − e^(−0.04 × minutes)) ÷ 4.15',
      'IBU = utilisation × alpha acids added, in parts per million',
    ],
    credit: 'Glenn Tinseth’s formula, for whole hops. Pellets give about a tenth more.',
    limits:
      'Alpha acids start at the middle of the variety’s range, so type the figure on your packet. Whirlpool and dry hops count as 0 here, though they add some bitterness.',
  }),
  example: {
    sg: 1.05,
    hops: [
      { name: 'Magnum', figures: { kg: { g: 20, oz: 0.75 }, alpha: 13 } },
      { name: 'Cascade', figures: { kg: { g: 30, oz: 1 }, alpha: 6, minutes: 10 } },
    ],
  },
});
