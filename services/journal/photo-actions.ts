import { now } from '@/libs/dates/calendar';
import { rethrowStorageError } from '@/libs/errors/problem';
import { withoutRecord } from '@/libs/records/batch-log';
import { newId } from '@/libs/records/common';
import { newPhotoPath, type Photo } from '@/libs/records/photo';

import { changeLog, needRoom, type LogChange } from './commit-log';
import type { JournalCore } from './journal-state';

/**
 * A file is written before its record and removed after it. An interruption can so leave a stray
 * file, which `sweepPhotoFiles` clears, but never a record without its photo.
 */
export interface PhotoActions {
  addPhoto: (
    batchId: string,
    temporaryUri: string,
    caption: string,
    draftId?: string,
  ) => Promise<void>;
  setCaption: (photo: Photo, caption: string) => Promise<void>;
  deletePhoto: (photo: Photo) => Promise<void>;
  /** Removes files that no record names. It removes nothing unless every record could be read. */
  sweepPhotoFiles: () => Promise<void>;
}

export function photoActions(core: JournalCore): PhotoActions {
  const { repository, photoFiles, inTurn } = core;
  return {
    addPhoto: (batchId, temporaryUri, caption, draftId) =>
      inTurn(async () => {
        const fileUri = newPhotoPath();
        const photo = { id: newId(), batchId, fileUri, caption, takenAt: now(), updatedAt: now() };
        const add: LogChange = (log) => {
          needRoom(log, 'photos');
          return { photos: [...log.photos, photo] };
        };
        try {
          await photoFiles.store(temporaryUri, fileUri);
          await changeLog(core, batchId, add, draftId);
        } catch (error) {
          await removeFiles(core, [fileUri]);
          rethrowStorageError(error);
        }
      }),

    setCaption: ({ id, batchId }, caption) =>
      inTurn(async () => {
        const recaption = (photo: Photo): Photo =>
          photo.id === id ? { ...photo, caption } : photo;
        await changeLog(core, batchId, ({ photos }) => ({ photos: photos.map(recaption) }));
      }),

    deletePhoto: ({ id, batchId, fileUri }) =>
      inTurn(async () => {
        await changeLog(core, batchId, ({ photos }) => ({ photos: withoutRecord(photos, id) }));
        await removeFiles(core, [fileUri]);
      }),

    sweepPhotoFiles: () =>
      inTurn(async () => {
        const { records, unreadable } = await repository.photos.list();
        if (unreadable > 0) return;
        const named = new Set(records.map(({ fileUri }) => fileUri));
        await removeFiles(
          core,
          (await photoFiles.list()).filter((path) => !named.has(path)),
        );
      }),
  };
}

/** Removes files that no record names any more. One that won't go is left to the next sweep. */
export async function removeFiles(
  { photoFiles }: JournalCore,
  paths: readonly string[],
): Promise<void> {
  for (const path of paths) await photoFiles.remove(path).catch(() => undefined);
}
