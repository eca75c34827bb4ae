import { formatRange } from '@/libs/units/format';

import type { Explanation } from './glossary';

export const INGREDIENT_TERMS = {
  alphaAcids: {
    title: 'Alpha acids',
    body: () => [
      'The resins that turn bitter in the boil, as a share of the hop’s weight. A hop with twice the alpha gives the same bitterness from half the amount.',
      'Each harvest differs, so work out bitterness from the figure on your packet.',
    ],
  },
  betaAcids: {
    title: 'Beta acids',
    body: () => [
      'Resins that barely dissolve in the boil. They turn bitter only as they oxidise, so they matter in old hops and in beer that is kept a long time.',
    ],
  },
  hopOils: {
    title: 'Hop oils',
    body: () => [
      'The oils carry a hop’s aroma. Total oil is in millilitres for each 100 grams of hops: under 1 is delicate and over 2 is intense.',
      'Myrcene boils off within minutes, so it shows most in a whirlpool or dry hop. Humulene and caryophyllene leave more behind in the kettle.',
      'The figures are the middle of each published range.',
    ],
  },
  hopUse: {
    title: 'Aroma and bittering hops',
    body: () => [
      'Bittering hops are rich in alpha acids and go in at the start of the boil. Aroma hops go in near its end, or into the fermenter, to keep their oils. Dual-purpose hops do both jobs well.',
    ],
  },
  yeastAttenuation: {
    title: 'A yeast’s attenuation',
    body: () => [
      'The share of the original gravity that this strain usually ferments. Under 72\u00a0% leaves a fuller, sweeter beer; over 78\u00a0% a dry one.',
      'A hot mash lowers it and plain sugar raises it. Choose the yeast in a batch, and Gylebook uses this range to spot a stall.',
    ],
  },
  yeastTemperature: {
    title: 'Fermentation temperature',
    body: (units) => [
      `The range that the maker advises. Most ales ferment at ${formatRange('temperature', 18, 22, units)} and most lagers at ${formatRange('temperature', 9, 14, units)}.`,
      'The cool end tastes cleaner and the warm end fruitier. Measure the beer itself: a busy ferment runs a few degrees warmer than the room.',
    ],
  },
  flocculation: {
    title: 'Flocculation',
    body: () => [
      'How readily the yeast clumps and sinks once its work is done.',
      'High clears quickly, but may settle early and need a swirl to finish. Low stays hazy for weeks unless you chill or fine the beer.',
    ],
  },
  alcoholTolerance: {
    title: 'Alcohol tolerance',
    body: () => [
      'The strength, as ABV, at which the yeast gives up. To get near it, pitch plenty of healthy yeast into well-aerated wort.',
    ],
  },
  yeastForm: {
    title: 'Dry and liquid yeast',
    body: () => [
      'Dry yeast keeps for a couple of years and can go straight into the wort. Liquid yeast comes in more strains, but needs the fridge, fades within months and often wants a starter.',
    ],
  },
  phenolic: {
    title: 'Phenolic yeast',
    body: () => [
      'A phenolic strain gives clove, pepper or smoke. That belongs in German wheat beers and many Belgian ales, and is a fault in most other styles.',
    ],
  },
} satisfies Record<string, Explanation>;
