import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';

import type { BatchLog } from '@/libs/records/batch-log';
import { createSqliteRepository } from '@/services/sqlite/sqlite-repository';
import { device } from '@/test/stand-ins/device';
import { File, Paths } from '@/test/stand-ins/expo-file-system';

import { jpeg } from './jpeg';

/** Puts batches on the device, as an earlier run of the app would have. */
export function store(...logs: BatchLog[]) {
  return createSqliteRepository().transaction(async (tables) => {
    for (const { batch, ...children } of logs) {
      await tables.batches.save(batch);
      for (const [kind, records] of Object.entries(children)) {
        for (const record of records) await tables[kind].save(record);
      }
    }
  });
}

/** What is really stored, read through a connection of its own. */
export async function stored(kind: 'batches' | 'readings' | 'photos' | 'tastings' | 'drafts') {
  return (await createSqliteRepository()[kind].list()).records;
}

/** A photo in the cache folder, where the picker leaves it. */
export async function cameraPhoto(width = 80, height = 60, orientation = 1) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  writeFileSync(file.path, await jpeg(width, height, orientation));
  return { uri: file.uri };
}

/** Makes every step whose name matches fail, until the returned function is called. */
export function failing(steps: RegExp, message: string) {
  device.beforeStep = (step) => {
    if (steps.test(step)) throw new Error(message);
  };
  return () => void (device.beforeStep = () => {});
}
