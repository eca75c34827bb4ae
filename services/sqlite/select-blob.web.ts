import { query, type Database } from './sql';

/**
 * In a browser a blob is a view of SQLite's whole memory, all of which is copied out of its worker
 * along with it. Read as hex, a photo costs only its own size.
 */
export async function selectBlob(
  db: Database,
  column: string,
  from: string,
  id: string,
): Promise<Uint8Array> {
  const [row] = await query(db, `SELECT hex(${column}) AS hex FROM ${from}`, [id]);
  const hex = row?.hex as string;
  return new Uint8Array(hex.length / 2).map((_, at) => parseInt(hex.slice(2 * at, 2 * at + 2), 16));
}
