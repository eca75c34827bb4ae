import { query, type Database } from './sql';

/** One blob. `from` is the rest of the query, with a mark for `id`. */
export async function selectBlob(
  db: Database,
  column: string,
  from: string,
  id: string,
): Promise<Uint8Array> {
  const [row] = await query(db, `SELECT ${column} FROM ${from}`, [id]);
  return row?.[column] as Uint8Array;
}
