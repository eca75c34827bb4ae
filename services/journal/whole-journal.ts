import { planMerge, type MergePlan } from '@/libs/backup/merge';
import type { StoredRecords } from '@/libs/records/records';
import { rethrowStorageError } from '@/libs/errors/problem';
import { readRecords, saveRecords } from '@/services/all-records';
import type { BackupFile, OnProgress } from '@/services/backup/backup-file';

import { EMPTY_JOURNAL, type JournalCore } from './journal-state';
import { reopen } from './loading';
import { removeFiles } from './photo-actions';

/** What concerns every batch at once. */
export interface WholeJournal {
  /** Reads every record from storage. Nothing changes, photo files included, until `work` ends. */
  withRecords: <Result>(work: (records: StoredRecords) => Promise<Result>) => Promise<Result>;
  /** What `merge` would do. */
  previewMerge: (backup: BackupFile) => Promise<MergePlan>;
  /** Takes a backup in, wholly or not at all. A batch may end up past its limits. */
  merge: (backup: BackupFile, onProgress?: OnProgress) => Promise<MergePlan>;
  /** Deletes every batch, draft and photo file. */
  deleteAll: () => Promise<void>;
  bytesUsed: () => Promise<{ records: number; photos: number }>;
}

export function wholeJournal(core: JournalCore): WholeJournal {
  const { repository, photoFiles, state, inTurn } = core;

  async function plan(backup: BackupFile): Promise<MergePlan> {
    const ours = await readRecords(repository);
    const pictureSizes = new Map<string, number>();
    for (const { id, fileUri } of ours.photos) {
      pictureSizes.set(id, await photoFiles.sizeOf(fileUri));
    }
    return planMerge({ ...ours, pictureSizes }, backup);
  }

  return {
    withRecords: (work) => inTurn(async () => work(await readRecords(repository))),

    previewMerge: (backup) => inTurn(() => plan(backup)),

    merge: (backup, onProgress) =>
      inTurn(async () => {
        const merge = await plan(backup);
        const written: string[] = [];
        try {
          for (const photo of merge.copy) {
            written.push(photo.fileUri);
            await photoFiles.write(photo.fileUri, await backup.pictureOf(photo));
            onProgress?.({ done: written.length, of: merge.copy.length });
          }
          await repository.transaction((tables) => saveRecords(tables, merge.save));
        } catch (error) {
          await removeFiles(core, written);
          rethrowStorageError(error);
        }
        await reopen(core);
        return merge;
      }),

    deleteAll: () =>
      inTurn(async () => {
        await repository.deleteAll();
        state.set(EMPTY_JOURNAL);
        await removeFiles(core, await photoFiles.list().catch(() => []));
      }),

    bytesUsed: () =>
      inTurn(async () => ({
        records: await repository.bytesUsed(),
        photos: await photoFiles.bytesUsed(),
      })),
  };
}
