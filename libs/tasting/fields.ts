/** The five parts of a judge's score sheet, in the order they are assessed. */
export const TASTING_FIELDS = [
  {
    name: 'aroma',
    label: 'Aroma',
    help: 'Swirl and sniff first. Malt, hops, fruit or spice? Anything off?',
  },
  {
    name: 'appearance',
    label: 'Appearance',
    help: 'Hold it to the light: colour, clarity, and how long the head lasts.',
  },
  {
    name: 'flavor',
    label: 'Flavour',
    help: 'Follow a sip from start to aftertaste. Does malt or bitterness win?',
  },
  {
    name: 'mouthfeel',
    label: 'Mouthfeel',
    help: 'How it feels: body, fizz, warmth, creaminess or a drying grip.',
  },
  {
    name: 'overall',
    label: 'Overall',
    help: 'Would you pour another? Note one thing to change next time.',
  },
] as const;
