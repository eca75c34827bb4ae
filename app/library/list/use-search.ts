import { useEffect } from 'react';

import type { Shelf } from '@/libs/catalogue/shelves';
import { inSlices } from '@/libs/state/rest';

/** The items that match a query. The index is built once the list is up, before anyone types. */
export function useSearch<Item>({ library, search }: Shelf<Item>, query: string): readonly Item[] {
  const { items } = library();
  useEffect(() => void inSlices(items, search.prepare), [items, search]);
  return search(items, query);
}
