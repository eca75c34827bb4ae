import type { SQLiteBindValue, SQLiteDatabase } from 'expo-sqlite';

export type Row = Record<string, SQLiteBindValue>;

// expo-sqlite's own runAsync and withTransactionAsync replace a failure's cause, such as a full
// disk, with the error from cleaning up after it. These two keep the first error.

/** Runs one statement and returns its rows, if it has any. */
export async function query(
  db: SQLiteDatabase,
  sql: string,
  params: SQLiteBindValue[] = [],
): Promise<Row[]> {
  const statement = await db.prepareAsync(sql);
  try {
    return await (await statement.executeAsync<Row>(params)).getAllAsync();
  } finally {
    await statement.finalizeAsync().catch(() => undefined);
  }
}

export async function inTransaction<Result>(
  db: SQLiteDatabase,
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
