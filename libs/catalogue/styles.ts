import { z } from 'zod/v3';

import data from '@/assets/data/styles.json';
import { createSearch, type SearchFields } from '@/libs/search/search';

import { label, labels, lazyLibrary, rangesInOrder } from './library';

const gravity = z.number().min(0.99).max(1.2);
const amount = z.number().min(0).max(100);

const styleSchema = z
  .object({
    id: label,
    /** The BJCP code, which several styles may share, or "BA". */
    code: label,
    name: label,
    category: label,
    guide: label,
    aliases: labels,
    ogMin: gravity,
    ogMax: gravity,
    fgMin: gravity,
    fgMax: gravity,
    abvMin: amount,
    abvMax: amount,
    ibuMin: amount,
    ibuMax: amount,
    srmMin: amount,
    srmMax: amount,
    /** The guide sets no upper limit on colour; `srmMax` then only ends the drawn band. */
    srmOpenEnded: z.boolean(),
    /** A caveat on the five ranges, where one applies. */
    rangesNote: label.nullable(),
    flavorNotes: label,
    waterTips: label,
    examples: labels,
    examplesFrom: z.enum(['guide', 'model']).nullable(),
    /** Why there are no examples. */
    examplesNote: label.nullable(),
  })
  .refine(rangesInOrder)
  .refine((style) => style.examples.length > 0 || style.examplesNote !== null);

export type Style = z.infer<typeof styleSchema>;

export const styleLibrary = lazyLibrary(styleSchema, () => data);

export function styleSearchFields(style: Style): SearchFields {
  return { names: [style.name, style.code], aliases: style.aliases, details: [style.category] };
}

export const searchStyles = createSearch(styleSearchFields);

/** "BJCP 2021" or "Brewers Association 2026". */
export function guideName({ guide }: Style): string {
  return guide.replace(/^BA\b/, 'Brewers Association');
}
