import { useEffect } from 'react';

import { searchBatches } from '@/libs/journal/batch-search';
import type { Batch } from '@/libs/records/batch';
import type { BatchLog } from '@/libs/records/batch-log';
import type { Journal } from '@/services/journal/journal';
import type { JournalState } from '@/services/journal/journal-state';

import { useServices, useSlice } from './services';

/** The journal's actions. Using them never causes a render. */
export function useJournal(): Journal {
  return useServices().journal;
}

export function useJournalState<Key extends keyof JournalState>(key: Key): JournalState[Key] {
  return useSlice(useJournal().state, (state) => state[key]);
}

/** Every batch, newest first. */
export function useBatches(): readonly Batch[] {
  return useJournalState('batches');
}

/** Null if there is no such batch; undefined for the moment that its log takes to read. */
export function useBatchLog(id: string | null | undefined): BatchLog | null | undefined {
  const journal = useJournal();
  const log = useSlice(journal.state, ({ logs, batches }) => {
    if (!id) return null;
    return logs.get(id) ?? (batches.some((batch) => batch.id === id) ? undefined : null);
  });
  useEffect(() => {
    if (id && log === undefined) void journal.loadLogs([id]);
  }, [id, journal, log]);
  return log;
}

/** The batches that match a query, best first. With no query, all of them, newest first. */
export function useBatchSearch(query: string): readonly Batch[] {
  const batches = useBatches();
  const logs = useSlice(useJournal().state, (state) => (query ? state.logs : null));
  return logs ? searchBatches(batches, logs, query) : batches;
}
