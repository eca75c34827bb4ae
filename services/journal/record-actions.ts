import { now } from '@/libs/dates/calendar';
import type { BatchFields } from '@/libs/journal/batch-form';
import type { ReadingOutput } from '@/libs/journal/reading-form';
import { withReading } from '@/libs/journal/with-reading';
import { withoutRecord, withRecord } from '@/libs/records/batch-log';
import type { TastingFields } from '@/libs/tasting/tasting-form';

import { changeLog, commitLog, needRoom, type LogChange } from './commit-log';
import { withoutBatch, type JournalCore } from './journal-state';
import { logOf } from './loading';
import { removeFiles } from './photo-actions';

/** Names a reading, photo or tasting. A form picks a new one's id, so saving twice makes one. */
interface ChildKey {
  id: string;
  batchId: string;
}

/** Each save can end the draft of the form that it came from. */
export interface RecordActions {
  createBatch: (id: string, fields: BatchFields, draftId?: string) => Promise<void>;
  updateBatch: (id: string, fields: Partial<BatchFields>, draftId?: string) => Promise<void>;
  /** Deletes the batch with its readings, tastings, drafts, photos and their files. */
  deleteBatch: (id: string) => Promise<void>;
  saveReading: (key: ChildKey, reading: ReadingOutput, draftId?: string) => Promise<void>;
  saveTasting: (key: ChildKey, fields: TastingFields, draftId?: string) => Promise<void>;
  /** Resolves to a function that puts the record back. */
  deleteChild: (
    kind: 'readings' | 'tastings',
    key: ChildKey,
    draftId?: string,
  ) => Promise<() => Promise<void>>;
}

export function recordActions(core: JournalCore): RecordActions {
  const { repository, state, inTurn } = core;
  const change = async (batchId: string, edit: LogChange, draftId?: string): Promise<void> => {
    await inTurn(() => changeLog(core, batchId, edit, draftId));
  };

  return {
    createBatch(id, fields, draftId) {
      const batch = { ...fields, id, ogReadingId: null, createdAt: now(), updatedAt: now() };
      const log = { batch, readings: [], photos: [], tastings: [] };
      return inTurn(() => commitLog(core, undefined, log, draftId));
    },

    updateBatch: (id, fields, draftId) =>
      change(id, ({ batch }) => ({ batch: { ...batch, ...fields } }), draftId),

    deleteBatch: (id) =>
      inTurn(async () => {
        const photos = (await logOf(core, id))?.photos ?? [];
        await repository.deleteBatchWithChildren(id);
        state.set(withoutBatch(state.get(), id));
        await removeFiles(
          core,
          photos.map(({ fileUri }) => fileUri),
        );
      }),

    saveReading: (key, reading, draftId) =>
      change(
        key.batchId,
        (log) => {
          const after = withReading(log, key.id, reading);
          if (after.readings.length > log.readings.length) needRoom(log, 'readings');
          return after;
        },
        draftId,
      ),

    saveTasting: (key, fields, draftId) =>
      change(
        key.batchId,
        ({ tastings }) => ({
          tastings: withRecord(tastings, { ...fields, ...key, updatedAt: now() }),
        }),
        draftId,
      ),

    async deleteChild(kind, { id, batchId }, draftId) {
      const without: LogChange = (log) => ({ [kind]: withoutRecord<ChildKey>(log[kind], id) });
      const before = await inTurn(() => changeLog(core, batchId, without, draftId));
      const record = before[kind].find((child) => child.id === id);
      return () =>
        change(batchId, (log) =>
          record ? { [kind]: withRecord<ChildKey>(log[kind], record) } : {},
        );
    },
  };
}
