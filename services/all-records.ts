import type { Records, StoredRecords } from '@/libs/records/records';

import type { Tables } from './repository';

export async function readRecords(tables: Tables): Promise<StoredRecords> {
  const batches = await tables.batches.list();
  const readings = await tables.readings.list();
  const photos = await tables.photos.list();
  const tastings = await tables.tastings.list();
  return {
    batches: batches.records,
    readings: readings.records,
    photos: photos.records,
    tastings: tastings.records,
    unreadable: batches.unreadable + readings.unreadable + photos.unreadable + tastings.unreadable,
  };
}

/** Call it within a transaction. */
export async function saveRecords(tables: Tables, records: Records): Promise<void> {
  await tables.batches.saveAll(records.batches);
  await tables.readings.saveAll(records.readings);
  await tables.photos.saveAll(records.photos);
  await tables.tastings.saveAll(records.tastings);
}
