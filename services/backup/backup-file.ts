import { z } from 'zod/v3';

import { APPLICATION_ID } from '@/libs/backup/file-checks';
import type { Side } from '@/libs/backup/merge';
import type { StoredRecords } from '@/libs/records/records';
import type { Instant } from '@/libs/dates/calendar';
import { Problem } from '@/libs/errors/problem';
import { instant } from '@/libs/records/common';
import type { Photo } from '@/libs/records/photo';
import { readRecords, saveRecords } from '@/services/all-records';
import { migrate } from '@/services/sqlite/migrations';
import { selectBlob } from '@/services/sqlite/select-blob';
import { inTransaction, query, type Database } from '@/services/sqlite/sql';
import { tablesIn } from '@/services/sqlite/tables';

// A backup is a journal database with two more tables, so the journal's own migrations bring an
// old one up to date. docs/storage.md describes it.
const BACKUP_TABLES = `
  CREATE TABLE backup (createdAt TEXT NOT NULL, settings TEXT NOT NULL, leftOut INTEGER NOT NULL);
  CREATE TABLE pictures (photoId TEXT PRIMARY KEY NOT NULL, jpeg BLOB NOT NULL);
  PRAGMA application_id = ${APPLICATION_ID}`;

const labelSchema = z.object({ createdAt: instant, settings: z.string(), leftOut: z.number() });

/** Told how many photos are done, as each one is. */
export type OnProgress = (progress: { done: number; of: number }) => void;

interface BackupContents extends StoredRecords {
  createdAt: Instant;
  /** The settings record, as JSON. */
  settings: string;
}

export interface BackupFile extends BackupContents, Side {
  pictureOf: (photo: Photo) => Promise<Uint8Array>;
}

/** Fills an empty database, one photo at a time. Resolves to how many had no picture. */
export async function writeBackup(
  db: Database,
  contents: BackupContents,
  pictureOf: (photo: Photo) => Promise<Uint8Array | null>,
  onProgress?: OnProgress,
): Promise<number> {
  const { createdAt, settings, unreadable, photos } = contents;
  // The readings of a damaged batch go in too: an older backup may still have the batch itself.
  await db.execAsync('PRAGMA foreign_keys = OFF');
  await migrate(db);
  return inTransaction(db, async () => {
    await db.execAsync(BACKUP_TABLES);
    await query(db, 'INSERT INTO backup VALUES (?, ?, ?)', [createdAt, settings, unreadable]);
    await saveRecords(tablesIn(db), contents);
    let missing = 0;
    for (const [index, photo] of photos.entries()) {
      const jpeg = await pictureOf(photo);
      if (jpeg?.length) await query(db, 'INSERT INTO pictures VALUES (?, ?)', [photo.id, jpeg]);
      else missing++;
      onProgress?.({ done: index + 1, of: photos.length });
    }
    return missing;
  });
}

/** Reads all but the pictures, which `pictureOf` fetches for as long as the database is open. */
export async function readBackup(db: Database): Promise<BackupFile> {
  try {
    const [check] = await query(db, 'PRAGMA quick_check(1)');
    if (check?.quick_check !== 'ok') throw new Error(String(check?.quick_check));
    await migrate(db);
    const { leftOut, ...label } = labelSchema.parse((await query(db, 'SELECT * FROM backup'))[0]);
    const records = await readRecords(tablesIn(db));
    const sizes = await query(
      db,
      "SELECT photoId, length(jpeg) AS size FROM pictures WHERE typeof(jpeg) = 'blob'",
    );
    return {
      ...label,
      ...records,
      unreadable: records.unreadable + leftOut,
      pictureSizes: new Map(sizes.map(({ photoId, size }) => [String(photoId), Number(size)])),
      pictureOf: ({ id }) => selectBlob(db, 'jpeg', 'pictures WHERE photoId = ?', id),
    };
  } catch (cause) {
    throw new Problem('That backup is damaged. Choose another copy, or an earlier backup.', {
      cause,
    });
  }
}
