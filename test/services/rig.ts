// The app's services on the stand-in device, with no screens.
import Sqlite from 'better-sqlite3';
import fs from 'node:fs';
import path from 'node:path';

import type { BatchLog } from '@/libs/records/batch-log';
import { readRecords } from '@/services/all-records';
import { saveBackup } from '@/services/backup/exports';
import { openBackup } from '@/services/backup/restore';
import { photoFiles } from '@/services/photos/photo-files';
import { openServices, settleIn, type Services } from '@/services/services';
import { createSqliteRepository } from '@/services/sqlite/sqlite-repository';
import { device } from '@/test/stand-ins/device';
import { aLog, aPhoto, aTasting, readingsOn } from '@/test/support/records';
import { store } from '@/test/support/storage';

export const inDocuments = (name: string) => path.join(device.root, 'documents', name);
export const databaseFile = () => inDocuments('SQLite/gylebook.db');

/** Starts the services and lets them settle, as the app does. */
export async function start() {
  const services = await openServices(createSqliteRepository());
  await settleIn(services);
  return services;
}

export function restart() {
  device.kill();
  return start();
}

/** A batch with two readings, two photos and a tasting. */
export const fullLog = (id: string, name = id): BatchLog => ({
  ...aLog({ id, name }, readingsOn({ 0: 1.05, 5: 1.02 }, { batchId: id }), [
    aTasting({ id: `${id}-tasting`, batchId: id }),
  ]),
  photos: [1, 2].map((n) =>
    aPhoto({ id: `${id}-photo-${n}`, batchId: id, fileUri: `photos/${id}-${n}.jpg` }),
  ),
});

/** Stores batches, each photo with a file of its own content. */
export async function storeWithPictures(...logs: BatchLog[]) {
  await store(...logs);
  for (const { id, fileUri } of logs.flatMap(({ photos }) => photos)) {
    await photoFiles.write(fileUri, Buffer.from(`\xff\xd8\0${id}`.repeat(500), 'latin1'));
  }
}

/** Everything stored, with each photo's bytes in place of its path. */
export async function everything() {
  const repository = createSqliteRepository();
  const { unreadable, photos, ...others } = await readRecords(repository);
  const pictured = photos.map(({ fileUri, ...photo }) => {
    const file = inDocuments(fileUri);
    return { ...photo, picture: fs.existsSync(file) ? fs.readFileSync(file, 'base64') : null };
  });
  const kinds = { ...others, photos: pictured, drafts: (await repository.drafts.list()).records };
  const byId = (records) => records.toSorted((a, b) => a.id.localeCompare(b.id));
  const sorted = Object.entries(kinds).map(([kind, records]) => [kind, byId(records)]);
  return { unreadable, ...Object.fromEntries(sorted) };
}

export function runSql(sql: string, file = databaseFile()) {
  new Sqlite(file).exec(sql).close();
}

/** Takes the one file that the app has saved out of the user's folder. */
export function takeSavedFile() {
  const [file] = device.savedFiles();
  const bytes = fs.readFileSync(file);
  fs.rmSync(file);
  return bytes;
}

export async function backUp(services: Services) {
  await saveBackup(services);
  return takeSavedFile();
}

/** A backup of these batches from another phone. It leaves this one as new. */
export async function backupOf(...logs: BatchLog[]) {
  await storeWithPictures(...logs);
  const bytes = await backUp(await start());
  device.reset();
  return bytes;
}

/** Makes these bytes, changed by `sql` if it is given, the file that the user picks next. */
export function offer(bytes: Uint8Array | string, sql?: string) {
  device.nextFile = path.join(device.root, 'offered');
  fs.writeFileSync(device.nextFile, bytes);
  if (sql) runSql(sql, device.nextFile);
}

export async function restore(services: Services, bytes: Uint8Array, sql?: string) {
  offer(bytes, sql);
  const backup = await openBackup(services);
  return backup.restore(backup.settings?.newer ?? false).finally(backup.close);
}

/** What the reading form hands to the journal. */
export const asTyped = (reading) => [reading, { fields: reading, measuredOg: null }] as const;
