import type { Search } from '@/libs/search/search';

import type { ChoiceFacet, Facet, RangeFacet } from './filters';
import { HOP_USES, hopLibrary, searchHops, type Hop } from './hops';
import type { Library } from './library';
import { SRM_TOP } from './srm-colours';
import { searchStyles, styleLibrary, type Style } from './styles';
import { FLOCCULATIONS, searchYeasts, YEAST_TYPES, yeastLibrary, type Yeast } from './yeasts';

/** A library as it is browsed: what it is called, and how it is searched, filtered and grouped. */
export interface Shelf<Item> {
  /** One item: "style". */
  noun: string;
  library: () => Library<Item>;
  search: Search<Item>;
  /** What the search looks in. */
  searches: string;
  /** The first is also offered above the list, a tap away. */
  facets: readonly [ChoiceFacet<Item>, ...Facet<Item>[]];
  groupOf?: (item: Item) => string;
}

export const STYLES: Shelf<Style> = {
  noun: 'style',
  library: styleLibrary,
  search: searchStyles,
  searches: 'names, codes and categories',
  facets: [
    { control: 'picker', label: 'Category', valuesOf: (style) => [style.category] },
    {
      control: 'slider',
      label: 'ABV',
      prefix: 'ABV',
      term: 'abv',
      quantity: 'abv',
      step: 0.5,
      spanOf: (style) => [style.abvMin, style.abvMax],
    },
    {
      control: 'slider',
      label: 'IBU',
      term: 'ibu',
      quantity: 'ibu',
      step: 5,
      spanOf: (style) => [style.ibuMin, style.ibuMax],
    },
    {
      control: 'slider',
      label: 'SRM',
      term: 'srm',
      quantity: 'srm',
      step: 1,
      top: SRM_TOP,
      spanOf: (style) => [style.srmMin, style.srmOpenEnded ? Infinity : style.srmMax],
    },
  ],
  groupOf: (style) => style.category,
};

export const ALPHA_ACIDS: RangeFacet<Hop> = {
  control: 'slider',
  label: 'Alpha acids',
  prefix: 'Alpha',
  term: 'alphaAcids',
  quantity: 'percent',
  step: 0.5,
  spanOf: (hop) => [hop.alphaMin, hop.alphaMax],
};

export const HOPS: Shelf<Hop> = {
  noun: 'hop',
  library: hopLibrary,
  search: searchHops,
  searches: 'names, origins and flavours',
  facets: [
    {
      control: 'chips',
      label: 'Flavour',
      needsAll: true,
      order: ['citrus', 'tropical', 'floral', 'pine/resin', 'spicy', 'herbal'],
      valuesOf: (hop) => hop.families,
    },
    { control: 'picker', label: 'Origin', valuesOf: (hop) => [hop.origin] },
    ALPHA_ACIDS,
    { control: 'chips', label: 'Use', term: 'hopUse', valuesOf: (hop) => [HOP_USES[hop.usage]] },
  ],
};

export const ATTENUATION: RangeFacet<Yeast> = {
  control: 'slider',
  label: 'Attenuation',
  prefix: 'Attenuation',
  term: 'yeastAttenuation',
  quantity: 'attenuation',
  step: 1,
  spanOf: ({ attenMin, attenMax }) =>
    attenMin === null || attenMax === null ? null : [attenMin, attenMax],
};

export const TEMPERATURE: RangeFacet<Yeast> = {
  control: 'slider',
  label: 'Temperature',
  term: 'yeastTemperature',
  quantity: 'temperature',
  step: 1,
  spanOf: (yeast) => [yeast.tempMinC, yeast.tempMaxC],
};

export const YEASTS: Shelf<Yeast> = {
  noun: 'yeast',
  library: yeastLibrary,
  search: searchYeasts,
  searches: 'names, labs, codes and flavours',
  facets: [
    { control: 'chips', label: 'Type', order: YEAST_TYPES, valuesOf: (yeast) => [yeast.type] },
    {
      control: 'chips',
      label: 'Flocculation',
      term: 'flocculation',
      order: FLOCCULATIONS,
      nameAlone: (level) => `${level} flocculation`,
      valuesOf: (yeast) => [yeast.flocculation],
    },
    ATTENUATION,
    TEMPERATURE,
    { control: 'chips', label: 'Form', term: 'yeastForm', valuesOf: (yeast) => [yeast.form] },
  ],
};
