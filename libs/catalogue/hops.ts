import { z } from 'zod/v3';

import data from '@/assets/data/hops.json';
import { createSearch, type SearchFields } from '@/libs/search/search';

import { label, labels, lazyLibrary, rangesInOrder } from './library';

const percent = z.number().min(0).max(100);

const hopSchema = z
  .object({
    id: label,
    name: label,
    aliases: labels,
    origin: label,
    usage: z.enum(['aroma', 'bittering', 'dual']),
    alphaMin: percent,
    alphaMax: percent,
    betaMin: percent,
    betaMax: percent,
    /** mL per 100 g. This and the oils are the midpoints of published ranges. */
    totalOil: z.number().positive(),
    oils: z.object({
      myrcene: percent,
      humulene: percent,
      caryophyllene: percent,
      farnesene: percent,
    }),
    descriptors: labels.min(1),
    /** The broad groups that the descriptors fall in. */
    families: labels.min(1),
    styleIds: labels,
    substituteIds: labels,
  })
  .refine(rangesInOrder);

export type Hop = z.infer<typeof hopSchema>;

export const HOP_USES: Record<Hop['usage'], string> = {
  aroma: 'aroma',
  bittering: 'bittering',
  dual: 'dual purpose',
};

export const hopLibrary = lazyLibrary(hopSchema, () => data);

export function hopSearchFields(hop: Hop): SearchFields {
  return {
    names: [hop.name],
    aliases: hop.aliases,
    details: [hop.origin, ...hop.descriptors, ...hop.families],
  };
}

export const searchHops = createSearch(hopSearchFields);
