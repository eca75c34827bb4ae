import fs from 'node:fs';

import { LIMITS } from '@/libs/records/common';
import { draftKey } from '@/libs/records/draft';
import { device } from '@/test/stand-ins/device';
import { aLog, aPhoto, aReading } from '@/test/support/records';
import { cameraPhoto, failing, store, stored } from '@/test/support/storage';

import {
  asTyped,
  databaseFile,
  fullLog,
  inDocuments,
  restart,
  runSql,
  start,
  storeWithPictures,
} from './rig';

test('saves made at the same moment all arrive, and memory matches storage', async () => {
  await store(aLog());
  const { journal } = await start();
  await Promise.all([
    ...[3, 1, 2].map((day) => journal.saveReading(...asTyped(aReading(day, 1.03)))),
    journal.updateBatch('batch', { name: 'Renamed' }),
    journal.updateBatch('batch', { volumeL: 9 }),
  ]);
  const log = journal.state.get().logs.get('batch');
  expect(log.batch).toMatchObject({ name: 'Renamed', volumeL: 9 });
  expect(log.readings).toHaveLength(3);
  expect((await restart()).journal.state.get()).toEqual(journal.state.get());
});

test('a save ends its draft, and a failed save keeps it', async () => {
  await store(aLog());
  const { journal } = await start();
  const key = draftKey('reading', { batchId: 'batch' });
  await journal.saveDraft(key, { note: 'half' });
  const save = () => journal.saveReading(...asTyped(aReading(1, 1.04)), key.id);

  const mend = failing(/INSERT INTO readings/, 'database or disk is full');
  await expect(save()).rejects.toThrow('Not enough storage to save');
  mend();
  expect(await stored('drafts')).toHaveLength(1);
  await save();
  expect(await stored('drafts')).toEqual([]);
});

test('a full batch refuses another photo and keeps no file of it', async () => {
  const photos = Array.from({ length: LIMITS.photos }, (_, n) => aPhoto({ id: `p${n}` }));
  await store({ ...aLog(), photos });
  const { journal } = await start();
  await expect(journal.addPhoto('batch', (await cameraPhoto()).uri, '')).rejects.toThrow(
    'at most 200 photos',
  );
  expect(device.photoFiles()).toEqual([]);
});

test('a bad row is counted, hides no other, and outlives saves beside it', async () => {
  await store(fullLog('a'), fullLog('b'));
  runSql(
    `UPDATE batches SET hopIds = '{' WHERE id = 'b'; UPDATE readings SET sg = 'x' WHERE id = 'a-0-1.05'`,
  );
  const { journal } = await start();
  expect(journal.state.get()).toMatchObject({ unreadable: 2, batches: [{ id: 'a' }] });
  expect(journal.state.get().logs.get('a').readings).toHaveLength(1);
  await journal.saveReading(...asTyped(aReading(9, 1.01, { batchId: 'a' })));
  expect((await restart()).journal.state.get().unreadable).toBe(2);
});

describe('a start', () => {
  beforeEach(async () => {
    await storeWithPictures(fullLog('a'));
    fs.writeFileSync(inDocuments('photos/stray.jpg'), 'half');
    runSql('PRAGMA wal_checkpoint(TRUNCATE)');
    device.kill();
  });

  test('clears a photo file that no record names', async () => {
    await start();
    expect(device.photoFiles()).toEqual(['photos/a-1.jpg', 'photos/a-2.jpg'].map(inDocuments));
  });

  test.each([
    ['a photo row is damaged', () => runSql(`UPDATE photos SET takenAt = '' WHERE rowid = 1`)],
    ['the photos can’t be listed', () => failing(/FROM photos ORDER/, 'disk I/O error')],
    ['the database won’t open', () => failing(/^sql open/, 'disk I/O error')],
  ])('clears nothing if %s', async (_, damage) => {
    damage();
    await start();
    expect(device.photoFiles()).toHaveLength(3);
  });

  test.each([
    ['is no database', () => fs.writeFileSync(databaseFile(), 'scrambled'.repeat(999))],
    ['is from a newer version', () => runSql('PRAGMA user_version = 99')],
    ['can’t be migrated', () => runSql('PRAGMA user_version = 0')],
  ])('leaves a file that %s as it is', async (_, damage) => {
    damage();
    const bytes = fs.readFileSync(databaseFile());
    expect((await start()).journal.state.get().failure).not.toBeNull();
    expect(fs.readFileSync(databaseFile()).equals(bytes)).toBe(true);
    expect(device.photoFiles()).toHaveLength(3);
  });
});
