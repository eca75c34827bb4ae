import { formatRange } from '@/libs/units/format';

import type { Explanation } from './glossary';

/** The figures that describe any beer, a style or a batch. */
export const BEER_TERMS = {
  og: {
    title: 'Original gravity (OG)',
    body: (units) => [
      `How much sugar the wort holds before the yeast goes in. More sugar makes a stronger beer. Most beers start at ${formatRange('gravity', 1.04, 1.06, units)}.`,
      'A batch uses its measured OG. Without one it takes the highest reading up to the end of day 1, then the target, then the first reading. Open any reading to use it as the OG.',
    ],
  },
  fg: {
    title: 'Final gravity (FG)',
    body: (units) => [
      `The gravity at which fermentation ends. Lower tastes drier; higher tastes fuller and sweeter. Most beers finish at ${formatRange('gravity', 1.008, 1.016, units)}.`,
      'A batch shows its measured FG if you have set one, and otherwise its latest reading.',
    ],
  },
  attenuation: {
    title: 'Apparent attenuation',
    body: () => [
      'The share of the original gravity that the yeast has used up. Most ales reach 70 to 80\u00a0%. It is called apparent because alcohol is lighter than water, so the hydrometer overstates it.',
      'Styles have no attenuation range of their own. A batch is judged on the range that its style’s OG and FG imply.',
    ],
  },
  abv: {
    title: 'Alcohol by volume (ABV)',
    body: () => [
      'The share of the beer that is alcohol: the fall in specific gravity times 131.25.',
      'A batch works it out from its OG and latest gravity, or from its targets until there are two figures. An ABV that you set by hand overrides both.',
    ],
  },
  ibu: {
    title: 'Bitterness (IBU)',
    body: () => [
      'International Bitterness Units measure the bitter hop acids in a beer. A light lager has about 10, a pale ale 35 and a double IPA 80.',
      'Malt sweetness hides bitterness, so the same figure tastes softer in a bigger beer.',
    ],
  },
  srm: {
    title: 'Colour (SRM)',
    body: () => [
      'The Standard Reference Method measures how dark a beer is: 2 is straw, 10 amber, 20 brown and 35 black. Past 40 the eye sees no difference.',
      'Europe’s EBC scale is the same measure times 1.97.',
    ],
  },
  water: {
    title: 'Brewing water',
    body: () => [
      'Sulfate makes a beer taste drier and sharpens its bitterness. Chloride makes it rounder and brings out the malt. Gypsum adds the first and calcium chloride the second.',
      'Alkalinity pushes the mash pH up and dark malts pull it down, so pale beers need little and dark beers more. Aim for a mash pH of 5.2 to 5.6.',
      'Amounts are in parts per million (ppm), the same as the mg/L on your supplier’s water report.',
    ],
  },
} satisfies Record<string, Explanation>;
