import { Problem } from '@/libs/errors/problem';

import { inTransaction, pragma, type Database } from './sql';

/** Entry n takes a database from version n to n + 1. A released entry is never edited. */
const MIGRATIONS = [
  `CREATE TABLE batches (
     id TEXT PRIMARY KEY NOT NULL,
     name TEXT NOT NULL,
     styleId TEXT,
     brewDate TEXT NOT NULL,
     volumeL REAL NOT NULL,
     status TEXT NOT NULL,
     targetOg REAL,
     targetFg REAL,
     measuredOg REAL,
     ogReadingId TEXT,
     measuredFg REAL,
     abv REAL,
     srm REAL,
     hopIds TEXT NOT NULL,
     yeastId TEXT,
     ingredientText TEXT NOT NULL,
     mashNotes TEXT NOT NULL,
     processNotes TEXT NOT NULL,
     createdAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL
   );
   CREATE TABLE readings (
     id TEXT PRIMARY KEY NOT NULL,
     batchId TEXT NOT NULL REFERENCES batches (id) ON DELETE CASCADE,
     takenAt TEXT NOT NULL,
     sg REAL NOT NULL,
     rawValue REAL NOT NULL,
     rawUnit TEXT NOT NULL,
     sampleTempC REAL,
     corrected INTEGER NOT NULL,
     alcoholCorrected INTEGER NOT NULL,
     brixWCF REAL NOT NULL,
     calibTempC REAL NOT NULL,
     note TEXT NOT NULL,
     createdAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL
   );
   CREATE TABLE photos (
     id TEXT PRIMARY KEY NOT NULL,
     batchId TEXT NOT NULL REFERENCES batches (id) ON DELETE CASCADE,
     fileUri TEXT NOT NULL,
     caption TEXT NOT NULL,
     takenAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL
   );
   CREATE TABLE tastings (
     id TEXT PRIMARY KEY NOT NULL,
     batchId TEXT NOT NULL REFERENCES batches (id) ON DELETE CASCADE,
     date TEXT NOT NULL,
     score INTEGER NOT NULL,
     aroma TEXT NOT NULL,
     appearance TEXT NOT NULL,
     flavor TEXT NOT NULL,
     mouthfeel TEXT NOT NULL,
     overall TEXT NOT NULL,
     updatedAt TEXT NOT NULL
   );
   CREATE TABLE drafts (
     id TEXT PRIMARY KEY NOT NULL,
     batchId TEXT REFERENCES batches (id) ON DELETE CASCADE,
     form TEXT NOT NULL,
     params TEXT NOT NULL,
     fields TEXT NOT NULL,
     updatedAt TEXT NOT NULL
   );
   CREATE INDEX readingsByBatch ON readings (batchId);
   CREATE INDEX photosByBatch ON photos (batchId);
   CREATE INDEX tastingsByBatch ON tastings (batchId);`,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Brings a database up to the current version, wholly or not at all. */
export async function migrate(db: Database): Promise<void> {
  const version = await pragma(db, 'user_version');
  if (version === SCHEMA_VERSION) return;
  if (version > SCHEMA_VERSION) {
    throw new Problem('It was saved by a newer version of Gylebook. Update the app to open it.');
  }
  await inTransaction(db, async () => {
    for (const migration of MIGRATIONS.slice(version)) await db.execAsync(migration);
    await db.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}
