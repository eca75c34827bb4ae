import { defaultSettings } from '@/libs/records/settings';
import { device } from '@/test/stand-ins/device';
import { failing } from '@/test/support/storage';

import { restart, start } from './rig';

const keep = (text: string) => device.keyValues.set('gylebook.settings', text);

test('a damaged setting falls back alone', async () => {
  keep(JSON.stringify({ theme: 'dark', brixWCF: 40, tempUnit: 'kelvin', massUnit: 'lb' }));
  expect((await start()).settings.get()).toEqual({
    ...defaultSettings('GB'),
    theme: 'dark',
    massUnit: 'lb',
  });
});

test.each(['{"theme":', 'null', '7', ''])('the record %j gives the defaults', async (text) => {
  keep(text);
  expect((await start()).settings.get()).toEqual(defaultSettings('GB'));
});

test('a failed read at the start never overwrites what is stored', async () => {
  keep('{"brixWCF":1.02}');
  const mend = failing(/settings read/, 'busy');
  const { settings } = await start();
  mend();
  await settings.update({ theme: 'dark' });
  expect((await restart()).settings.get()).toMatchObject({ brixWCF: 1.02, theme: 'dark' });
});

test('a change that could not be written is stored with the next', async () => {
  const { settings } = await start();
  const mend = failing(/settings write/, 'ENOSPC');
  await expect(settings.update({ theme: 'dark' })).rejects.toThrow('Not enough storage to save');
  mend();
  await settings.update({ tempUnit: 'f' });
  expect((await restart()).settings.get()).toMatchObject({ theme: 'dark', tempUnit: 'f' });
});
