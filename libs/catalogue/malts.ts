import { z } from 'zod/v3';

import data from '@/assets/data/malts.json';
import { createSearch } from '@/libs/search/search';

import { label, lazyLibrary } from './library';

const maltSchema = z.object({
  id: label,
  name: label,
  kind: z.enum(['base', 'crystal', 'specialty', 'roasted', 'adjunct', 'extract', 'sugar']),
  lovibond: z.number().min(0),
  /** Gravity points from a pound in a US gallon, at 100 % efficiency. */
  ppg: z.number().positive(),
});

type Malt = z.infer<typeof maltSchema>;

export const maltLibrary = lazyLibrary(maltSchema, () => data);

export const searchMalts = createSearch(({ name, kind }: Malt) => ({
  names: [name],
  details: kind === 'crystal' ? [kind, 'caramel'] : [kind],
}));
