import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Damaged } from '@/app/library/Damaged';
import { FilterBar } from '@/app/library/filters/FilterBar';
import { FilterButton } from '@/app/library/filters/FilterButton';
import { FilterPanel } from '@/app/library/filters/FilterPanel';
import { Button } from '@/components/buttons/Button';
import { SearchField } from '@/components/controls/SearchField';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { UnitPill } from '@/components/units/UnitPill';
import { activeFilters } from '@/libs/catalogue/filter-text';
import { applyFilters } from '@/libs/catalogue/filters';
import type { Shelf } from '@/libs/catalogue/shelves';
import { useUnits } from '@/providers/display';

import { Results, type Look } from './Results';
import type { Browsing } from './use-browsing';
import { useSearch } from './use-search';

interface Props<Item> extends Look<Item> {
  /** The tab's name, for when there is nothing to search. */
  title: string;
  shelf: Shelf<Item>;
  browsing: Browsing;
  /** Sits under the header: the switch between a tab's lists. */
  children?: ReactNode;
}

/** A library's list, with its search and filters. */
export function ShelfScreen<Item extends { id: string }>({
  title,
  shelf,
  browsing,
  Entry,
  shape,
  children,
}: Props<Item>): ReactNode {
  const { noun, facets } = shelf;
  const { query, filters, clearings, setQuery, setFilters, clear } = browsing;
  const [panelOpen, setPanelOpen] = useState(false);
  const active = activeFilters(facets, filters, useUnits());
  const found = useSearch(shelf, query);
  const results = applyFilters(found, facets, filters);

  if (shelf.library().damage) {
    return (
      <Screen header={<Header title={title} />}>
        {children}
        <Damaged noun={noun} />
      </Screen>
    );
  }

  function togglePanel(): void {
    Keyboard.dismiss();
    setPanelOpen(!panelOpen);
  }

  const search = (
    <SearchField
      key={`${noun} ${clearings}`}
      label={`Search ${noun}s`}
      initialQuery={query}
      onSearch={setQuery}
    />
  );
  const header = (
    <Header middle={search}>
      <FilterButton count={active.length} open={panelOpen} onPress={togglePanel} />
      <UnitPill />
    </Header>
  );
  const empty = (
    <EmptyState
      title={`No ${noun}s match`}
      message={
        active.length > 0
          ? 'Try fewer filters or a wider range.'
          : `Search looks in ${shelf.searches}. Try fewer letters.`
      }
    >
      <Button kind="tonal" label="Clear filters" onPress={clear} />
    </EmptyState>
  );

  return (
    <Screen header={header}>
      {children}
      {panelOpen ? (
        <FilterPanel
          shelf={shelf}
          found={found}
          filters={filters}
          anyOn={active.length > 0}
          onChange={setFilters}
          onClose={togglePanel}
        />
      ) : (
        <FilterBar
          key={`${noun} filters`}
          shelf={shelf}
          filters={filters}
          active={active}
          count={results.length}
          onChange={setFilters}
        />
      )}
      <Results
        key={noun}
        items={results}
        showing={JSON.stringify([query, filters])}
        // A search puts the best match first, which breaks the groups up.
        groupOf={query.trim() ? undefined : shelf.groupOf}
        empty={empty}
        Entry={Entry}
        shape={shape}
      />
    </Screen>
  );
}
