import { now } from '@/libs/dates/calendar';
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
  for (const kind of ['readings', 'photos'] as const) {
    const grows = before && wanted[kind].length > before[kind].length;
    const problem = grows && roomProblem(before, kind);
    if (problem) throw new Problem(problem);
  }

  const readings = followOriginalGravity(wanted.batch, byTime(wanted.readings));
  const after = await repository.transaction(async (tables): Promise<BatchLog> => {
    if (draftId !== undefined) await tables.drafts.delete(draftId);
    const [batch = wanted.batch] = await storeChanges(tables.batches, before && [before.batch], [
      wanted.batch,
    ]);
    return {
      batch,
      readings: await storeChanges(tables.readings, before?.readings, readings),
      photos: await storeChanges(tables.photos, before?.photos, byTime(wanted.photos)),
      tastings: await storeChanges(tables.tastings, before?.tastings, byDate(wanted.tastings)),
    };
  });
  state.set(withoutDraft(withLog(state.get(), after), draftId));
}

/** Saves each new or changed record with a fresh `updatedAt`, and deletes those that are gone. */
async function storeChanges<Item extends { id: string; updatedAt: string }>(
  table: Table<Item>,
  before: readonly Item[] = [],
  wanted: readonly Item[],
): Promise<readonly Item[]> {
  const unchanged = new Set(before);
  if (wanted.length === before.length && wanted.every((record) => unchanged.has(record)))
    return before;

  const kept = new Set(wanted.map(({ id }) => id));
  for (const { id } of before) if (!kept.has(id)) await table.delete(id);

  const after = wanted.map((record) =>
    unchanged.has(record) ? record : { ...record, updatedAt: now() },
  );
  for (const record of after) if (!unchanged.has(record)) await table.save(record);
  return after;
}
