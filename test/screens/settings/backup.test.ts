import fs from 'node:fs';

import {
  backupOf,
  everything,
  fullLog,
  offer,
  start,
  storeWithPictures,
  takeSavedFile,
} from '@/test/services/rig';
import { device } from '@/test/stand-ins/device';
import { Paths } from '@/test/stand-ins/expo-file-system';
import { control, dontSee, fill, launch, see, settle, tap } from '@/test/support/phone';
import { failing, store, stored } from '@/test/support/storage';

test('back up, delete all and restore', async () => {
  await storeWithPictures(fullLog('a', 'Harbour Light'));
  const before = await everything();
  await launch('/settings');
  see('No backup made on this device yet');
  await tap(/^Back up to a file/, 'Save backup');
  see('Backup saved');
  await tap('Done');
  see(/^Last backup 21 Mar/);
  await tap(/^Delete all batches/);
  await fill({ 'Type DELETE to confirm': 'DELETE' });
  await tap('Delete for good');

  offer(takeSavedFile());
  await tap(/^Restore a backup/, 'Choose a file');
  see(
    /^Backup of 21 Mar/,
    '1 batch',
    '2 photos',
    '2 to add',
    /deleted since this backup comes back/,
  );
  expect(await stored('batches')).toEqual([]);
  await tap('Restore');
  see('Backup restored');
  expect(await everything()).toEqual(before);

  await tap('Done', /^Restore a backup/, 'Choose a file');
  see('Nothing here is new to your journal');
  await tap('Done', 'Batches');
  see('Harbour Light');
  expect(Paths.cache.list()).toEqual([]);
});

test('a backup that is cancelled, has no room or has a gap is never called whole', async () => {
  await storeWithPictures(fullLog('a'));
  await launch('/settings');
  device.picksFolder = false;
  await tap(/^Back up to a file/, 'Save backup');
  dontSee(/^Backup saved/, /^Couldn’t/);

  device.picksFolder = true;
  const mend = failing(/file create/, 'ENOSPC');
  await tap('Save backup');
  see('Not enough storage to save', /^No backup was made/);

  mend();
  fs.rmSync(device.photoFiles()[0]);
  await tap('Save backup');
  see('Backup saved, with gaps', '1 photo file could not be found or read.');
});

test('a wrong file and a failed restore are explained, and can be tried again', async () => {
  const backup = await backupOf(fullLog('a'));
  await launch('/settings');
  await tap(/^Restore a backup/, 'Choose a file');
  dontSee('Nothing was changed');
  offer(backup.subarray(0, 5000));
  await tap('Choose a file');
  see(/^That backup is cut short/);

  offer(backup);
  device.photoFolderLimit = 100;
  await tap('Choose a file', 'Restore');
  see('Nothing was changed', 'Not enough storage to save');
  device.photoFolderLimit = Infinity;
  await tap('Restore');
  see('Backup restored');
});

test('a backup’s older settings are restored only if asked for', async () => {
  await (await start()).settings.update({ brixWCF: 1.02 });
  offer(await backupOf(fullLog('a')));
  await launch('/settings');
  await tap('Dark', /^Restore a backup/, 'Choose a file');
  see('Changes your theme and Brix factor');
  expect(control(/^Restore settings too/)).not.toBeChecked();
  await tap(/^Restore settings too/, 'Restore', 'Done');
  see('1.02');
});

test('readings export for one batch from its menu and its list, and for all from Settings', async () => {
  const batchesInFile = () =>
    takeSavedFile()
      .toString()
      .match(/^"[ab]"/gm)
      .join('');
  await store(fullLog('a'), fullLog('b'));
  await launch('/batches/a/readings');
  await tap('Export readings as CSV');
  see(/^Saved readings-a-2027-03-21.*\.csv$/);
  expect(batchesInFile()).toBe('"a""a"');
  await tap('Back', 'More actions', 'All readings and export', 'Export readings as CSV');
  await settle(900);
  expect(batchesInFile()).toBe('"a""a"');
  await tap('Settings', /^Export readings as CSV/);
  expect(batchesInFile()).toBe('"b""b""a""a"');
});
