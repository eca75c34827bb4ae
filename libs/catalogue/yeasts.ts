import { z } from 'zod/v3';

import data from '@/assets/data/yeasts.json';
import { createSearch, type SearchFields } from '@/libs/search/search';

import { label, labels, lazyLibrary, rangesInOrder } from './library';

export const YEAST_TYPES = ['ale', 'lager', 'wheat', 'wine', 'other'] as const;
export const FLOCCULATIONS = ['low', 'medium', 'high'] as const;

/** Null where the maker doesn't publish the figure. */
const published = z.number().positive().max(100).nullable();

const yeastSchema = z
  .object({
    id: label,
    name: label,
    lab: label,
    code: label.nullable(),
    aliases: labels,
    type: z.enum(YEAST_TYPES),
    form: z.enum(['dry', 'liquid']),
    flocculation: z.enum(FLOCCULATIONS),
    attenMin: published,
    attenMax: published,
    tempMinC: z.number(),
    tempMaxC: z.number(),
    alcoholTolerance: published,
    /** Ferments dextrins, so it can pass its stated attenuation. Null where unknown. */
    diastatic: z.boolean().nullable(),
    phenolic: z.boolean().nullable(),
    descriptors: labels,
    notes: label,
    styleIds: labels,
    equivalentIds: labels,
  })
  .refine(rangesInOrder);

export type Yeast = z.infer<typeof yeastSchema>;

export const yeastLibrary = lazyLibrary(yeastSchema, () => data);

/** "Wyeast 1056", or the lab alone for a strain with no code. */
export function labAndCode({ lab, code }: Yeast): string {
  return code ? `${lab} ${code}` : lab;
}

/** A name that tells the strain apart from other labs' strains: "SafAle US-05", "1056 American Ale". */
export function yeastTitle({ name, code }: Yeast): string {
  return code && !name.includes(code) ? `${code} ${name}` : name;
}

export function yeastSearchFields(yeast: Yeast): SearchFields {
  return {
    names: [yeast.name, yeast.code ?? ''],
    aliases: [labAndCode(yeast), ...yeast.aliases],
    details: [yeast.type, yeast.form, ...yeast.descriptors],
  };
}

export const searchYeasts = createSearch(yeastSearchFields);
