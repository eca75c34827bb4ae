/** The five parts of a judge's score sheet, in the order they are assessed. */
export const TASTING_FIELDS = [
  {
    name: 'aroma',
    label: 'Aroma',
    help: 'Swirl and sniff: malt, hops, fruit, anything off?',
  },
  {
    name: 'appearance',
    label: 'Appearance',
    help: 'Hold it to the light: colour, clarity and head.',
  },
  {
    name: 'flavor',
    label: 'Flavour',
    help: 'From first sip to aftertaste, do malt or hops win?',
  },
  {
    name: 'mouthfeel',
    label: 'Mouthfeel',
    help: 'How it feels: body, fizz, warmth or a drying grip.',
  },
  {
    name: 'overall',
    label: 'Overall',
    help: 'Would you pour another? What would you change?',
  },
] as const;
