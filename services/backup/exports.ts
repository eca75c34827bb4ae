import { backupGaps } from '@/libs/backup/backup-text';
import { checkSize } from '@/libs/backup/file-checks';
import { fileName } from '@/libs/backup/file-text';
import { toCsv } from '@/libs/csv/csv';
import { readingRows } from '@/libs/csv/reading-rows';
import { now } from '@/libs/dates/calendar';
import { rethrowStorageError } from '@/libs/errors/problem';
import type { BatchLog } from '@/libs/records/batch-log';
import type { Units } from '@/libs/units/quantities';
import type { Destination } from '@/services/files/user-files.types';
import type { Services } from '@/services/services';
import { encodeSettings } from '@/services/settings/settings-record';
import { bytesIn } from '@/services/sqlite/sql';

import { writeBackup, type OnProgress } from './backup-file';

// Each of these asks where to save, and resolves to null if the user cancels.

export interface SavedFile {
  name: string;
  /** A sentence for each kind of thing that could not go in. */
  gaps: string[];
}

export interface SavedBackup extends SavedFile {
  bytes: number;
}

async function save<Saved>(
  { userFiles }: Services,
  write: (destination: Destination) => Promise<Saved>,
): Promise<Saved | null> {
  const destination = await userFiles.pickDestination();
  return destination && write(destination).catch(rethrowStorageError);
}

export function saveBackup(
  services: Services,
  onProgress?: OnProgress,
): Promise<SavedBackup | null> {
  const { journal, settings, photoFiles, userFiles } = services;
  return save(services, async (destination) => {
    // The photos are most of a backup, so one that can't fit is usually refused at once.
    checkSize(await photoFiles.bytesUsed(), userFiles.largestBackup);
    const createdAt = now();
    const name = `${fileName('journal', createdAt)}.gylebook`;
    // Records are read through the open connection, so those in the write-ahead log are included.
    const saved = await journal.withRecords((records) =>
      destination.saveDatabase(name, async (db) => {
        const missing = await writeBackup(
          db,
          { ...records, createdAt, settings: encodeSettings(settings.get()) },
          ({ fileUri }) => photoFiles.read(fileUri).catch(() => null),
          onProgress,
        );
        const bytes = await bytesIn(db);
        checkSize(bytes, userFiles.largestBackup);
        return { name, bytes, gaps: backupGaps(records.unreadable, missing) };
      }),
    );
    // The backup is safe whether or not its date can be noted.
    await settings.update({ lastBackupAt: createdAt }).catch(() => undefined);
    return saved;
  });
}

/** The readings of one batch or, without `log`, of all. */
export function saveReadingsCsv(
  services: Services,
  units: Units,
  log?: BatchLog,
): Promise<SavedFile | null> {
  return save(services, async (destination) => {
    const records = log
      ? { batches: [log.batch], readings: log.readings, unreadable: 0 }
      : await services.journal.withRecords(async (all) => all);
    const name = `${fileName(`readings ${log?.batch.name ?? ''}`, now())}.csv`;
    await destination.saveText(name, toCsv(readingRows(records, units), services.decimalMark));
    return { name, gaps: backupGaps(records.unreadable, 0) };
  });
}

export function saveJournalFiles(services: Services): Promise<SavedFile | null> {
  return save(services, async (destination) => {
    const name = fileName('gylebook files', now());
    await destination.saveJournalFiles(name);
    return { name, gaps: [] };
  });
}
