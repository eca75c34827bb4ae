import { editTime } from '@/libs/records/edit-time';
import { notAmong, type Stamped } from '@/libs/records/records';
import { Problem } from '@/libs/errors/problem';
import { followOriginalGravity } from '@/libs/fermentation/corrections';
import { byDate, byTime, type BatchLog } from '@/libs/records/batch-log';
import { roomProblem } from '@/libs/records/room';
import type { Table } from '@/services/repository';

import { withLog, withoutDraft, type JournalCore } from './journal-state';
import { logOf } from './loading';

export type LogChange = (log: BatchLog) => Partial<BatchLog>;

/** Applies a change to an existing batch and returns the log as it was. Call it within a turn. */
export async function changeLog(
  core: JournalCore,
  batchId: string,
  change: LogChange,
  draftId?: string,
): Promise<BatchLog> {
  const before = await logOf(core, batchId);
  if (!before) throw new Problem('This batch has been deleted.');
  await commitLog(core, before, { ...before, ...change(before) }, draftId);
  return before;
}

/** Limits hold only for adding. A batch that a restore took past one can still be edited. */
export function needRoom(log: BatchLog, kind: 'readings' | 'photos'): void {
  const problem = roomProblem(log, kind);
  if (problem) throw new Problem(problem);
}

/**
 * The one way that a batch's records change. It stores what differs between two logs in one
 * transaction, which also ends the form's draft, and only then shows the result.
 */
export async function commitLog(
  { repository, state }: JournalCore,
  before: BatchLog | undefined,
  wanted: BatchLog,
  draftId?: string,
): Promise<void> {
  const [batch = wanted.batch] = stamped(before && [before.batch], [wanted.batch]);
  const photos = stamped(before?.photos, byTime(wanted.photos));
  const tastings = stamped(before?.tastings, byDate(wanted.tastings));
  // Following the OG comes after the stamps. It is no edit, and must not outrank one in a merge.
  const readings = followOriginalGravity(batch, stamped(before?.readings, byTime(wanted.readings)));

  const after = await repository.transaction(async (tables): Promise<BatchLog> => {
    if (draftId !== undefined) await tables.drafts.delete(draftId);
    if (batch !== before?.batch) await tables.batches.save(batch);
    return {
      batch,
      readings: await storeChanges(tables.readings, before?.readings, readings),
      photos: await storeChanges(tables.photos, before?.photos, photos),
      tastings: await storeChanges(tables.tastings, before?.tastings, tastings),
    };
  });
  state.set(withoutDraft(withLog(state.get(), after), draftId));
}

/** Gives each changed record a fresh `updatedAt`. */
function stamped<Item extends Stamped>(
  before: readonly Item[] = [],
  wanted: readonly Item[],
): Item[] {
  const stored = new Map(before.map((record) => [record.id, record]));
  return wanted.map((record) => {
    const previous = stored.get(record.id);
    // A new record has just been stamped, and one put back by Undo is as it was.
    if (!previous || previous === record) return record;
    return { ...record, updatedAt: editTime(previous.updatedAt) };
  });
}

/** Saves each new or changed record, and deletes those that are gone. */
async function storeChanges<Item extends Stamped>(
  table: Table<Item>,
  before: readonly Item[] = [],
  wanted: readonly Item[],
): Promise<readonly Item[]> {
  const changed = notAmong(before, wanted);
  if (changed.length === 0 && wanted.length === before.length) return before;

  const kept = new Set(wanted.map(({ id }) => id));
  for (const { id } of before) if (!kept.has(id)) await table.delete(id);
  await table.saveAll(changed);
  return wanted;
}
