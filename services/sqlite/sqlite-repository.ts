import { KINDS } from '@/libs/records/records';
import { rethrowStorageError } from '@/libs/errors/problem';
import { createQueue } from '@/libs/state/queue';
import type { Repository } from '@/services/repository';
import { settingsRecord } from '@/services/settings/settings-record';

import { connectToJournal } from './connect';
import { migrate } from './migrations';
import { bytesIn, inTransaction, query, type Database } from './sql';
import { sqlTables, tablesIn } from './tables';

const DELETE_ALL = [...KINDS, 'drafts'].map((table) => `DELETE FROM ${table}`).join(';');

/** The database opens at the first call, and again at the next one if that failed. */
export function createSqliteRepository(): Repository {
  let database: Database | undefined;
  // One connection, one call at a time: nothing can slip into another call's transaction.
  const inTurn = createQueue();

  const withDatabase = <Result>(work: (db: Database) => Promise<Result>): Promise<Result> =>
    inTurn(async () => work((database ??= await openDatabase()))).catch(rethrowStorageError);

  const tables = sqlTables((sql, params) => withDatabase((db) => query(db, sql, params)));

  return {
    ...tables,
    settings: settingsRecord,
    transaction: (work) => withDatabase((db) => inTransaction(db, () => work(tablesIn(db)))),
    // Foreign keys take the children along, within the one statement's own transaction.
    deleteBatchWithChildren: tables.batches.delete,
    deleteAll: () => withDatabase((db) => inTransaction(db, () => db.execAsync(DELETE_ALL))),
    bytesUsed: () => withDatabase(bytesIn),
  };
}

async function openDatabase(): Promise<Database> {
  const db = await connectToJournal();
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
