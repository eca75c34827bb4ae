// The files in test/frozen/ are what released versions wrote. Never make them again.
import fs from 'node:fs';

import { device } from '@/test/stand-ins/device';

import { databaseFile, everything, inDocuments, restore, start } from './rig';

const frozen = (name: string) => `${__dirname}/../frozen/v1/${name}`;
const { settings, ...journal } = JSON.parse(fs.readFileSync(frozen('expected.json'), 'utf8'));

test('a version 1 database and settings record open whole', async () => {
  fs.cpSync(frozen('gylebook.db'), databaseFile());
  fs.cpSync(frozen('photos'), inDocuments('photos'), { recursive: true });
  device.keyValues.set('gylebook.settings', fs.readFileSync(frozen('settings.txt'), 'utf8'));
  expect((await start()).settings.get()).toEqual(settings);
  expect(await everything()).toEqual(journal);
});

test('a version 1 backup restores whole', async () => {
  const services = await start();
  expect((await restore(services, fs.readFileSync(frozen('backup.gylebook')))).gaps).toEqual([]);
  expect(services.settings.get()).toEqual({ ...settings, lastBackupAt: null });
  expect(await everything()).toEqual({ ...journal, drafts: [] });
});
