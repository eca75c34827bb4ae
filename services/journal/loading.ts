import { inView } from '@/libs/journal/batch-views';
import type { Batch } from '@/libs/records/batch';
import { byDate, byTime, newestFirst, type BatchLog } from '@/libs/records/batch-log';
import { groupByBatch } from '@/libs/records/records';
import type { Repository } from '@/services/repository';

import { EMPTY_JOURNAL, type JournalCore, type JournalState } from './journal-state';

const FIRST_SCREENFUL = 12;
const BATCHES_PER_READ = 25;

export interface JournalLoading {
  /** Reads the batches and enough logs for the first screen. A failure shows in the state. */
  open: () => Promise<void>;
  /** Makes sure that these batches' logs are in the state. */
  loadLogs: (ids: readonly string[]) => Promise<void>;
  /** Reads the remaining logs a few at a time, so that saves can come between. */
  loadAllLogs: () => Promise<void>;
}

export function journalLoading(core: JournalCore): JournalLoading {
  const { repository, state, inTurn } = core;
  const loadLogs = (ids: readonly string[]): Promise<void> =>
    inTurn(() => show(core, withLogsOf(ids, state.get(), repository)));

  return {
    open: () => inTurn(() => reopen(core)),
    loadLogs,
    async loadAllLogs() {
      const ids = idsOf(state.get().batches);
      for (let from = 0; from < ids.length; from += BATCHES_PER_READ) {
        await loadLogs(ids.slice(from, from + BATCHES_PER_READ));
      }
    },
  };
}

/** Starts the state afresh from storage. Call it only within a turn. */
export function reopen(core: JournalCore): Promise<void> {
  return show(core, firstScreenful(core.repository));
}

function show({ state }: JournalCore, read: Promise<JournalState>): Promise<void> {
  return read.then(state.set, (cause: unknown) =>
    state.set({ ...state.get(), failure: { cause } }),
  );
}

async function firstScreenful(repository: Repository): Promise<JournalState> {
  const stored = await repository.batches.list();
  const drafts = (await repository.drafts.list()).records;
  const batches = newestFirst(stored.records);
  const shown = inView(batches, 'all').slice(0, FIRST_SCREENFUL);
  const opened = { ...EMPTY_JOURNAL, batches, drafts, unreadable: stored.unreadable };
  return withLogsOf(idsOf(shown), opened, repository);
}

/** A batch's log, read from storage if need be. Call it only within a turn. */
export async function logOf(
  { repository, state }: JournalCore,
  id: string,
): Promise<BatchLog | undefined> {
  if (!state.get().logs.has(id)) state.set(await withLogsOf([id], state.get(), repository));
  return state.get().logs.get(id);
}

async function withLogsOf(
  ids: readonly string[],
  state: JournalState,
  repository: Repository,
): Promise<JournalState> {
  const batches = state.batches.filter(({ id }) => !state.logs.has(id) && ids.includes(id));
  if (batches.length === 0) return state;

  const readings = await repository.readings.list(idsOf(batches));
  const photos = await repository.photos.list(idsOf(batches));
  const tastings = await repository.tastings.list(idsOf(batches));

  const readingsOf = groupByBatch(byTime(readings.records));
  const photosOf = groupByBatch(byTime(photos.records));
  const tastingsOf = groupByBatch(byDate(tastings.records));
  const logs = new Map(state.logs);
  for (const batch of batches) {
    logs.set(batch.id, {
      batch,
      readings: readingsOf.get(batch.id) ?? [],
      photos: photosOf.get(batch.id) ?? [],
      tastings: tastingsOf.get(batch.id) ?? [],
    });
  }
  const unreadable =
    state.unreadable + readings.unreadable + photos.unreadable + tastings.unreadable;
  return { ...state, logs, unreadable };
}

function idsOf(batches: readonly Batch[]): string[] {
  return batches.map(({ id }) => id);
}
