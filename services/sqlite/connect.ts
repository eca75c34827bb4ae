import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { claimDatabase } from './claim-database';

/** Opens the journal's database as it is, with nothing set or migrated. */
export async function connectToJournal(): Promise<SQLiteDatabase> {
  await claimDatabase();
  return openDatabaseAsync('gylebook.db');
}
