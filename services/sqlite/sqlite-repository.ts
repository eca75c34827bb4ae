import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { rethrowStorageError } from '@/libs/errors/problem';
import { createQueue } from '@/libs/state/queue';
import type { Repository } from '@/services/repository';
import { settingsRecord } from '@/services/settings/settings-record';

import { claimDatabase } from './claim-database';
import { migrate } from './migrations';
import { inTransaction, query } from './sql';
import { sqlTables } from './tables';

const DATABASE_NAME = 'gylebook.db';

/** The database opens at the first call, and again at the next one if that failed. */
export function createSqliteRepository(): Repository {
  let database: SQLiteDatabase | undefined;
  // One connection, one call at a time: nothing can slip into another call's transaction.
  const inTurn = createQueue();

  const withDatabase = <Result>(work: (db: SQLiteDatabase) => Promise<Result>): Promise<Result> =>
    inTurn(async () => work((database ??= await openDatabase()))).catch(rethrowStorageError);

  const tables = sqlTables((sql, params) => withDatabase((db) => query(db, sql, params)));

  return {
    ...tables,
    settings: settingsRecord,
    transaction: (work) =>
      withDatabase((db) =>
        inTransaction(db, () => work(sqlTables((sql, params) => query(db, sql, params)))),
      ),
    // Foreign keys take the children along, within the one statement's own transaction.
    deleteBatchWithChildren: tables.batches.delete,
  };
}

async function openDatabase(): Promise<SQLiteDatabase> {
  await claimDatabase();
  const db = await openDatabaseAsync(DATABASE_NAME);
  try {
    await db.execAsync(
      'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON',
    );
    await migrate(db);
    return db;
  } catch (error) {
    await db.closeAsync().catch(() => undefined);
    throw error;
  }
}
