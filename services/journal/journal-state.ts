import type { Batch } from '@/libs/records/batch';
import { newestFirst, withoutRecord, withRecord, type BatchLog } from '@/libs/records/batch-log';
import type { Draft } from '@/libs/records/draft';
import type { Writable } from '@/libs/state/observable';
import type { Queue } from '@/libs/state/queue';
import type { PhotoFiles } from '@/services/photos/photo-files.types';
import type { Repository } from '@/services/repository';

/** The journal as the screens see it: a copy in memory of what is safely stored. */
export interface JournalState {
  /** Why the journal could not be read, if it could not. */
  failure: { cause: unknown } | null;
  /** Newest first. */
  batches: readonly Batch[];
  /** By batch id. The first screenful is here from the start, and the rest follows. */
  logs: ReadonlyMap<string, BatchLog>;
  drafts: readonly Draft[];
  /** How many stored rows are damaged. */
  unreadable: number;
}

export const EMPTY_JOURNAL: JournalState = {
  failure: null,
  batches: [],
  logs: new Map(),
  drafts: [],
  unreadable: 0,
};

/** What the parts of the journal share. */
export interface JournalCore {
  repository: Repository;
  photoFiles: PhotoFiles;
  state: Writable<JournalState>;
  /** Every read and change takes its turn here, so each starts from the result of the last. */
  inTurn: Queue;
}

export function withLog(state: JournalState, log: BatchLog): JournalState {
  const { batch } = log;
  return {
    ...state,
    batches: state.batches.includes(batch)
      ? state.batches
      : newestFirst(withRecord(state.batches, batch)),
    logs: new Map(state.logs).set(batch.id, log),
  };
}

export function withoutBatch(state: JournalState, id: string): JournalState {
  const logs = new Map(state.logs);
  logs.delete(id);
  return {
    ...state,
    batches: withoutRecord(state.batches, id),
    logs,
    drafts: state.drafts.filter(({ batchId }) => batchId !== id),
  };
}

export function withoutDraft(state: JournalState, id: string | undefined): JournalState {
  return id === undefined ? state : { ...state, drafts: withoutRecord(state.drafts, id) };
}
