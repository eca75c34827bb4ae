import { useState } from 'react';

import { NO_FILTERS, type Filters } from '@/libs/catalogue/filters';

export interface Browsing {
  query: string;
  filters: Filters;
  /** Goes up each time that everything is cleared, which empties the search field. */
  clearings: number;
  setQuery: (query: string) => void;
  setFilters: (filters: Filters) => void;
  clear: () => void;
}

/** The search and filters of one list. */
export function useBrowsing(): Browsing {
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [clearings, setClearings] = useState(0);

  function clear(): void {
    setQuery('');
    setFilters(NO_FILTERS);
    setClearings((before) => before + 1);
  }

  return { query, filters, clearings, setQuery, setFilters, clear };
}
