import type { SQLiteBindValue } from 'expo-sqlite';

export type Row = Record<string, SQLiteBindValue>;

/** As much of an expo-sqlite connection as the journal uses. */
export interface Database {
  execAsync: (sql: string) => Promise<void>;
  prepareAsync: (sql: string) => Promise<{
    executeAsync: (params: SQLiteBindValue[]) => Promise<{ getAllAsync: () => Promise<unknown[]> }>;
    finalizeAsync: () => Promise<void>;
  }>;
  closeAsync: () => Promise<void>;
}

// expo-sqlite's own runAsync and withTransactionAsync replace a failure's cause, such as a full
// disk, with the error from cleaning up after it. These keep the first error.

/** Runs one statement and returns its rows, if it has any. */
export async function query(
  db: Database,
  sql: string,
  params: SQLiteBindValue[] = [],
): Promise<Row[]> {
  const statement = await db.prepareAsync(sql);
  try {
    return (await (await statement.executeAsync(params)).getAllAsync()) as Row[];
  } finally {
    await statement.finalizeAsync().catch(() => undefined);
  }
}

export async function inTransaction<Result>(
  db: Database,
  work: () => Promise<Result>,
): Promise<Result> {
  await db.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and then this fails.
    await db.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export async function thenClose<Connection extends Database, Result>(
  db: Connection,
  work: (db: Connection) => Promise<Result>,
): Promise<Result> {
  try {
    return await work(db);
  } finally {
    await db.closeAsync().catch(() => undefined);
  }
}

/** The size of the pages that hold something. SQLite uses the others again. */
export async function bytesIn(db: Database): Promise<number> {
  const pages = (await pragma(db, 'page_count')) - (await pragma(db, 'freelist_count'));
  return pages * (await pragma(db, 'page_size'));
}

export async function pragma(db: Database, name: string): Promise<number> {
  const [row] = await query(db, `PRAGMA ${name}`);
  return Number(row?.[name]);
}
