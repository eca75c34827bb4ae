import { hopLibrary, searchHops, type Hop } from '@/libs/catalogue/hops';
import { findEach } from '@/libs/catalogue/links';
import { maltLibrary, searchMalts } from '@/libs/catalogue/malts';
import { capitalised, dotted } from '@/libs/text/words';
import { formatIn } from '@/libs/units/format';
import { roundTo } from '@/libs/units/rounding';

import { GRAIN_MASS, number } from './common-inputs';
import type { ListInput } from './declaration';

type Found = ReturnType<ListInput['search']>[number];

/** What the libraries lack comes first until there is a query, and then takes the query as its name. */
function withOwn(found: Found[], query: string, own: Omit<Found, 'figures'>[]): Found[] {
  const typed = query.trim();
  const blanks = own.map((blank) => ({ ...blank, name: typed || blank.name, figures: {} }));
  return typed ? [...found, ...blanks] : [...blanks, ...found];
}

function malts(query: string, figure: 'lovibond' | 'ppg'): Found[] {
  return searchMalts(maltLibrary().items, query).map((malt) => ({
    name: malt.name,
    caption: dotted(capitalised(malt.kind), formatIn(figure, malt[figure])),
    dissolves: malt.kind === 'extract' || malt.kind === 'sugar',
    figures: { [figure]: malt[figure] },
  }));
}

function hopAddition({ name, origin, alphaMin, alphaMax }: Hop): Found {
  const alpha = roundTo((alphaMin + alphaMax) / 2, 1);
  return {
    name,
    caption: dotted(origin, `about ${formatIn('percent', alpha)} alpha`),
    figures: { alpha },
  };
}

export const GRAINS_BY_COLOUR = {
  kind: 'list',
  label: 'Grain bill',
  noun: 'grain',
  columns: {
    kg: number('Weight', GRAIN_MASS),
    lovibond: number('Colour', { quantity: 'grainColour', min: 0, max: 700 }),
  },
  search: (query) =>
    withOwn(malts(query, 'lovibond'), query, [
      { name: 'Other grain', caption: 'Your own grain: type its colour' },
    ]),
} satisfies ListInput;

export const GRAINS_BY_YIELD = {
  ...GRAINS_BY_COLOUR,
  columns: {
    kg: GRAINS_BY_COLOUR.columns.kg,
    ppg: number('Yield', {
      quantity: 'extractYield',
      min: 2,
      max: 47,
      why: 'A potential of 1.037 is 37.',
    }),
  },
  search: (query) =>
    withOwn(malts(query, 'ppg'), query, [
      { name: 'Other grain', caption: 'Your own grain: type its yield' },
      {
        name: 'Other extract or sugar',
        caption: 'Your own extract or sugar: not mashed',
        dissolves: true,
      },
    ]),
} satisfies ListInput;

export const HOP_ADDITIONS = {
  kind: 'list',
  label: 'Hop additions',
  noun: 'hop',
  columns: {
    kg: number('Weight', { quantity: 'smallMass', min: 0, max: 20, aboveMin: true }),
    alpha: number('Alpha acids', { quantity: 'percent', min: 0, max: 70 }),
    minutes: number('Boil time', { quantity: 'boilTime', min: 0, max: 240 }, { start: 60 }),
  },
  search: (query) =>
    withOwn(searchHops(hopLibrary().items, query).map(hopAddition), query, [
      { name: 'Other hop', caption: 'Your own hop: type its alpha acids' },
    ]),
  fromBatch: ({ hopIds }) => findEach(hopLibrary(), hopIds).map(hopAddition),
} satisfies ListInput;
