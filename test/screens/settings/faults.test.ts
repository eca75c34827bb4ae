import fs from 'node:fs';
import path from 'node:path';

import * as fileText from '@/libs/backup/file-text';
import { databaseFile, fullLog, runSql } from '@/test/services/rig';
import { device } from '@/test/stand-ins/device';
import { addPhoto, newBatch } from '@/test/support/journal-steps';
import { control, field, launch, see, tap } from '@/test/support/phone';
import { aLog } from '@/test/support/records';
import { failing, store, stored } from '@/test/support/storage';

test('a really full database keeps the form, which saves once there is room', async () => {
  await launch();
  const [database] = device.connections;
  database.pragma(`max_page_count = ${database.pragma('page_count', { simple: true })}`);
  const notes = 'Stir. '.repeat(3000).trim();
  await newBatch({ 'Mash notes': notes });
  see('Not enough storage to save');
  expect(field('Mash notes').props.value).toBe(notes);
  expect(await stored('batches')).toEqual([]);

  database.pragma('max_page_count = 1000');
  await tap('Save batch');
  expect(await stored('batches')).toMatchObject([{ mashNotes: notes }]);
});

test('a full photo folder keeps the form, which saves once there is room', async () => {
  await store(aLog());
  await launch('/batches/batch');
  device.photoFolderLimit = 100;
  await addPhoto('Library', 'Mash in');
  see('Not enough storage to save');
  expect(device.photoFiles()).toEqual([]);

  device.photoFolderLimit = Infinity;
  await tap('Save photo');
  expect(await stored('photos')).toMatchObject([{ caption: 'Mash in' }]);
  expect(device.photoFiles()).toHaveLength(1);
});

test('a database that won’t open is explained and can be exported as it is', async () => {
  const scrambled = 'scrambled'.repeat(999);
  fs.mkdirSync(path.dirname(databaseFile()));
  fs.writeFileSync(databaseFile(), scrambled);
  await launch();
  await tap('Try again', 'Export the file');
  see('Your journal won’t open', /^Saved gylebook-files/);
  expect(fs.readFileSync(`${device.savedFiles()[0]}/SQLite/gylebook.db`, 'utf8')).toBe(scrambled);
  await tap('Settings');
  expect(control(/^Delete all batches/)).toBeDisabled();
});

test('a journal that failed to open once opens on another try', async () => {
  await store(aLog());
  const mend = failing(/^sql open/, 'disk I/O error');
  await launch();
  see('Your journal won’t open');
  mend();
  await tap('Try again');
  see('Harbour Light');
});

test('one bad row is mentioned and hides no other', async () => {
  await store(aLog(), fullLog('b'));
  runSql(`UPDATE batches SET brewDate = 'soon' WHERE id = 'b'`);
  await launch();
  see('1 record could not be read', 'Harbour Light');
});

test('a crash in Settings leaves the other tabs working', async () => {
  jest.mocked(console.error).mockImplementation(() => {});
  const crash = jest.spyOn(fileText, 'formatBytes').mockImplementation(() => {
    throw new Error('A bug');
  });
  await store(aLog());
  await launch('/settings');
  see('This screen ran into a problem');
  await tap('Batches');
  see('Harbour Light');
  crash.mockRestore();
  await tap('Settings', 'Try again');
  see('Storage used');
});
