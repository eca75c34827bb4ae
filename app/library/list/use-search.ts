import { useEffect } from 'react';

import type { Shelf } from '@/libs/catalogue/shelves';

/** Items indexed at a time: few enough not to hold up a touch. */
const SLICE = 100;
/** Long enough for the list to be painted first, and for a touch to get in between slices. */
const REST_MS = 50;

/** The items that match a query. The index is built once the list is up, before anyone types. */
export function useSearch<Item>({ library, search }: Shelf<Item>, query: string): readonly Item[] {
  const { items } = library();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function prepareFrom(start: number): void {
      timer = setTimeout(() => {
        search.prepare(items.slice(start, start + SLICE));
        if (start + SLICE < items.length) prepareFrom(start + SLICE);
      }, REST_MS);
    }
    prepareFrom(0);
    return () => clearTimeout(timer);
  }, [items, search]);
  return search(items, query);
}
