import { SCORE_BANDS } from '@/libs/tasting/score';
import { formatGap } from '@/libs/units/format';

import type { Explanation } from './glossary';

export const JOURNAL_TERMS = {
  batchFigures: {
    title: 'A batch’s figures',
    body: () => [
      'Original gravity (OG) is how much sugar the wort starts with, and final gravity (FG) is what is left when fermentation ends. The targets come from your recipe.',
      'The target FG draws a line on the chart, guides the forecast and tells a stall from a finish.',
      'Results are optional. Gylebook takes the OG and FG from your readings and works out the alcohol by volume (ABV), unless you set them here. Colour, in SRM, runs from 2 for straw to 35 for black and tints the batch’s glass.',
    ],
  },
  reading: {
    title: 'Taking a reading',
    body: () => [
      'Choose the scale printed on your instrument. SG and Plato are for a hydrometer, and Brix is for a refractometer. The choice is for this reading only.',
      'A hydrometer reads low in a warm sample. Enter the sample’s temperature and turn the correction on to allow for that. Spin the hydrometer to shake off bubbles, and read it at the level of the liquid.',
      'A refractometer reads high once there is alcohol in the sample, so Gylebook corrects it from the batch’s OG. Turn that off if yours is a Brix hydrometer.',
      'A reading keeps what you typed and the settings it was taken with. Changing Settings later never changes it.',
    ],
  },
  checkSample: {
    title: 'Check sample',
    body: () => [
      'This reading is higher than the one before, and gravity only falls as beer ferments.',
      'Bubbles on the hydrometer, a colder sample or a change of instrument are the usual causes. If you added fruit or sugar, the rise is real.',
    ],
  },
  stalled: {
    title: 'When a ferment stops early',
    body: (units) => [
      `Gylebook warns when gravity has moved ${formatGap('gravity', 1.02, 1.022, units)} or less in 48 hours while it is short of the yeast’s usual attenuation, or well above your target FG.`,
      'First check the figure: degas the sample and measure again with a hydrometer.',
      'Then warm the fermenter towards the top of the yeast’s range and swirl it gently to lift the yeast. Give it three days.',
      'If nothing moves, pitch fresh yeast that is already fermenting in a starter. A hot mash or a lot of crystal malt or lactose leaves sugar that no beer yeast will take, and then the beer is simply done.',
      'Packaging a stalled beer can burst bottles if the yeast wakes up.',
    ],
  },
  overAttenuated: {
    title: 'When a beer ferments too far',
    body: (units) => [
      `Gylebook warns when gravity is more than ${formatGap('gravity', 1.006, 1.01, units)} below the style’s range, or attenuation is more than 5 points past the yeast’s.`,
      'A cool mash, plain sugar or a big dry hop can do it. So can wild yeast: look for a film on top, and taste for sourness or clove.',
      'Keep measuring until the gravity stops falling. A beer that is still fermenting can burst its bottles.',
    ],
  },
  steady: {
    title: 'Steady gravity',
    body: (units) => [
      `Gravity has moved ${formatGap('gravity', 1.01, 1.011, units)} or less for three days or more, which usually means that fermentation is over.`,
      'Readings alone can’t prove it. Cold yeast can wake up, and dry hops and wild cultures can start a slow second ferment.',
    ],
  },
  forecast: {
    title: 'The chart and its forecast',
    body: () => [
      'The solid line joins your readings. Touch a point for its value, pinch to zoom and drag to pan. A diamond marks a reading with a note.',
      'From three falling readings, the dashed line and its band estimate where and when gravity will level off. They lean on the yeast’s range and your target FG, and narrow as readings come in.',
      'It is only an estimate. It never changes a chip, a warning or a saved figure.',
    ],
  },
  score: {
    title: 'The 50-point score',
    body: () => [
      'Competition judges give up to 12 points for aroma, 3 for appearance, 20 for flavour, 5 for mouthfeel and 10 overall.',
      ...SCORE_BANDS.map(({ from, name, meaning }) => `From ${from}: ${name}. ${meaning}`),
    ],
  },
} satisfies Record<string, Explanation>;
