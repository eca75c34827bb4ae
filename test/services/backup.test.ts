import fs from 'node:fs';

import { changesJournal } from '@/libs/backup/merge';
import { LIMITS } from '@/libs/records/common';
import { saveBackup, saveJournalFiles } from '@/services/backup/exports';
import { openBackup } from '@/services/backup/restore';
import { device } from '@/test/stand-ins/device';
import { Paths } from '@/test/stand-ins/expo-file-system';
import { aLog, aReading, NOW } from '@/test/support/records';
import { failing, store, stored } from '@/test/support/storage';

import {
  asTyped,
  backUp,
  backupOf,
  databaseFile,
  everything,
  fullLog,
  inDocuments,
  offer,
  restart,
  restore,
  runSql,
  start,
  storeWithPictures,
  takeSavedFile,
} from './rig';

beforeEach(() => void jest.useFakeTimers({ now: new Date(NOW) }));

async function usedPhone() {
  await storeWithPictures(fullLog('a', 'Märzen 🍺'), fullLog('b'));
  return start();
}

describe('a backup', () => {
  test('brings everything back after "delete all", and a second restore changes nothing', async () => {
    const services = await usedPhone();
    await services.journal.saveReading(
      ...asTyped(aReading(9, 1.011, { batchId: 'a', note: 'Just now' })),
    );
    // It is still only in the write-ahead log.
    expect(fs.readFileSync(databaseFile()).includes('Just now')).toBe(false);
    const before = await everything();
    const backup = await backUp(services);

    await services.journal.deleteAll();
    expect(device.photoFiles()).toEqual([]);
    expect(await restore(services, backup)).toEqual({
      changes: ['Added 2 batches, 5 readings, 4 photos and 2 tastings.'],
      gaps: [],
    });
    expect(await everything()).toEqual(before);

    const files = device.photoFiles();
    failing(/INSERT|settings write/, 'Nothing should be written');
    expect(await restore(services, backup)).toEqual({ changes: [], gaps: [] });
    expect(device.photoFiles()).toEqual(files);
    expect(Paths.cache.list()).toEqual([]);
  });

  test('handles one photo at a time, and reports each', async () => {
    const services = await usedPhone();
    const events = [];
    device.beforeStep = (step) =>
      void (/file read|INTO pictures/.test(step) && events.push(step.slice(0, 4).trim()));
    await saveBackup(services, ({ done, of }) => events.push(`${done}/${of}`));
    expect(events.join(' ')).toBe('file sql 1/4 file sql 2/4 file sql 3/4 file sql 4/4');
  });

  test('notes its date, which is no change of settings, unless it is cancelled', async () => {
    const services = await usedPhone();
    device.picksFolder = false;
    expect(await saveBackup(services)).toBeNull();
    expect(services.settings.get().lastBackupAt).toBeNull();
    device.picksFolder = true;
    expect((await saveBackup(services)).name).toBe('journal-2027-03-21-120000.gylebook');
    expect((await restart()).settings.get()).toMatchObject({ lastBackupAt: NOW, updatedAt: null });
  });

  test('says what it lacks, when it is made and when it is restored', async () => {
    const services = await usedPhone();
    runSql(`UPDATE batches SET status = '?' WHERE id = 'b'`);
    fs.rmSync(inDocuments('photos/a-1.jpg'));
    expect((await saveBackup(services)).gaps).toEqual([
      '1 damaged record had to be left out.',
      '1 photo file could not be found or read.',
    ]);
    await services.journal.deleteAll();
    expect(await restore(services, takeSavedFile())).toEqual({
      changes: ['Added 1 batch, 2 readings, 2 photos and 1 tasting.'],
      gaps: [
        '1 damaged record can’t be restored.',
        '5 records of a damaged batch can’t be restored without it.',
        '1 photo had no picture to back up.',
      ],
    });
  });

  test('is not made if it would be too large to restore', async () => {
    const services = await usedPhone();
    const userFiles = { ...services.userFiles, largestBackup: 50_000 };
    await expect(saveBackup({ ...services, userFiles })).rejects.toThrow(/too large.*up to 50\skB/);
    expect(device.savedFiles()).toEqual([]);
  });
});

describe('a restore', () => {
  test('keeps an edit made after the backup, even if the clock went back', async () => {
    const services = await usedPhone();
    await services.journal.updateBatch('a', { name: 'First' });
    await services.settings.update({ brixWCF: 1.01 });
    const backup = await backUp(services);
    jest.setSystemTime(new Date('2020-01-01'));
    await services.journal.updateBatch('a', { name: 'Second' });
    await services.settings.update({ brixWCF: 1.02 });
    await restore(services, backup);
    expect((await stored('batches'))[0].name).toBe('Second');
    expect(services.settings.get().brixWCF).toBe(1.02);
  });

  test('brings the settings to a new phone, and says if they could not be saved', async () => {
    await (await start()).settings.update({ gravityUnit: 'plato', calibTempC: 15 });
    const backup = await backupOf(fullLog('a'));
    const mend = failing(/settings write/, 'busy');
    expect((await restore(await start(), backup)).gaps).toEqual([
      expect.stringContaining('settings could not be saved'),
    ]);
    mend();
    expect((await restore(await restart(), backup)).changes).toEqual([
      'Set your units and calibration temperature.',
    ]);
    expect((await restart()).settings.get()).toMatchObject({
      gravityUnit: 'plato',
      calibTempC: 15,
    });
  });

  test('mends damaged rows and missing or cut photo files', async () => {
    const backup = await backUp(await usedPhone());
    const whole = await everything();
    runSql(`UPDATE batches SET hopIds = '[' WHERE id = 'b'; UPDATE readings SET sg = 'x' WHERE rowid = 1;
      UPDATE photos SET takenAt = '' WHERE id = 'b-photo-1'`);
    fs.rmSync(inDocuments('photos/a-1.jpg'));
    fs.truncateSync(inDocuments('photos/a-2.jpg'), 10);

    const services = await restart();
    expect((await restore(services, backup)).changes).toContain('2 missing pictures came back.');
    expect(await everything()).toEqual(whole);
    expect(services.journal.state.get().unreadable).toBe(0);
  });

  test('corrects a Brix reading from the merged OG, and keeps an edit to its note', async () => {
    const brix = aReading(10, 1.011, { rawValue: 6.5, rawUnit: 'brix', alcoholCorrected: true });
    const noted = { ...brix, note: 'Edited elsewhere', updatedAt: '2027-03-15T00:00:00.000Z' };
    const backup = await backupOf(aLog({ measuredOg: 1.048 }, [noted]));
    await store(aLog({ measuredOg: 1.048 }, [brix]));
    const services = await start();
    await services.journal.updateBatch('batch', { measuredOg: 1.06 });

    await restore(services, backup);
    // 1 − 0.002349 × 14.7 °P + 0.006276 × 6.5 / 1.04
    expect(await stored('readings')).toEqual([{ ...noted, sg: expect.closeTo(1.0046, 4) }]);
    expect(changesJournal((await openBackup(services)).plan)).toBe(false);
  });

  test('may take a batch past its limit, where all but adding still works', async () => {
    const many = (side) =>
      Array.from({ length: LIMITS.readings - 1 }, (_, n) => aReading(1, 1.04, { id: side + n }));
    const backup = await backupOf(aLog({}, many('theirs')));
    await store(aLog({}, many('ours')));
    const services = await start();
    const { journal } = services;
    await restore(services, backup);

    const [first] = many('theirs');
    await journal.saveReading(...asTyped({ ...first, note: 'Edited' }));
    const undo = await journal.deleteChild('readings', first);
    await undo();
    await expect(journal.saveReading(...asTyped(aReading(2, 1.03)))).rejects.toThrow(
      'at most 2,000',
    );
    expect(await stored('readings')).toHaveLength(3998);
  });

  test('lets nothing in the file choose where a photo is written', async () => {
    const backup = await backupOf(fullLog('c'), fullLog('d'));
    const services = await usedPhone();
    const before = await everything();
    const { gaps } = await restore(
      services,
      backup,
      `UPDATE photos SET fileUri = 'photos/a-1.jpg' WHERE id = 'c-photo-1';
       UPDATE photos SET fileUri = 'photos/../outside.jpg' WHERE id = 'c-photo-2';
       UPDATE photos SET id = '../outside' WHERE id = 'd-photo-1';
       UPDATE pictures SET photoId = '../outside' WHERE photoId = 'd-photo-1'`,
    );
    expect(gaps).toEqual(['1 damaged record can’t be restored.']);
    expect((await everything()).photos).toEqual(expect.arrayContaining(before.photos));
    expect(device.photoFiles()).toHaveLength(7);
    expect(device.photoFiles()).not.toContain(inDocuments('photos/d-2.jpg'));
    expect(fs.readdirSync(inDocuments(''))).toEqual(['SQLite', 'photos']);
  });

  test('changes nothing if the photos don’t fit', async () => {
    const backup = await backupOf(fullLog('a'));
    device.photoFolderLimit = 9000;
    await expect(restore(await start(), backup)).rejects.toThrow('Not enough storage to save');
    expect(device.photoFiles()).toEqual([]);
    expect(await stored('batches')).toEqual([]);
  });

  test.each([
    ['a text file', () => offer('Batch,Gravity'), 'not a Gylebook backup'],
    [
      'another app’s database',
      (file) => offer(file, 'PRAGMA application_id = 0'),
      'not a Gylebook backup',
    ],
    ['an empty file', () => offer(''), 'cut short'],
    ['a file cut in its header', (file) => offer(file.subarray(0, 50)), 'cut short'],
    ['a file without its last byte', (file) => offer(file.subarray(0, -1)), 'cut short'],
    ['a file whose end is zeros', (file) => offer(file.fill(0, file.length - 12_288)), 'damaged'],
    ['a file with a table missing', (file) => offer(file, 'DROP TABLE tastings'), 'damaged'],
    ['a newer version’s file', (file) => offer(file, 'PRAGMA user_version = 99'), 'newer version'],
    [
      'a file past the limit',
      (file) => {
        offer(file);
        fs.truncateSync(device.nextFile, 17e9);
      },
      /17\sGB.*too large.*16\sGB/,
    ],
  ])('refuses %s and names the cause', async (_, spoil, cause) => {
    spoil(await backupOf(fullLog('a')));
    await expect(openBackup(await start())).rejects.toThrow(cause);
    expect(await stored('batches')).toEqual([]);
    expect(Paths.cache.list()).toEqual([]);
  });
});

test('the journal’s exported files hold its latest saves and its photos', async () => {
  const services = await usedPhone();
  const before = await everything();
  await saveJournalFiles(services);
  device.kill();
  fs.rmSync(inDocuments(''), { recursive: true });
  fs.renameSync(device.savedFiles()[0], inDocuments(''));
  expect(await everything()).toEqual(before);
});
