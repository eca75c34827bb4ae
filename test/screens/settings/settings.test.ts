import { MIT_PACKAGES } from '@/app/settings/about/licences';
import { draftKey } from '@/libs/records/draft';
import { dependencies, version } from '@/package.json';
import { fullLog, start, storeWithPictures } from '@/test/services/rig';
import { device } from '@/test/stand-ins/device';
import { control, dontSee, fill, launch, relaunch, see, tap } from '@/test/support/phone';
import { failing, stored } from '@/test/support/storage';

test('units, theme and start screen hold after a restart', async () => {
  await launch('/settings');
  await tap('Plato', '°F', 'US gal', 'lb', 'Dark', /^Start screen/, /^Settings/);
  await relaunch();
  for (const choice of ['Plato', '°F', 'US gal', 'lb', 'Dark'])
    expect(control(choice)).toBeChecked();
  see('US gallons', '68 °F');
});

test('the Brix factor has a range and a reset', async () => {
  await launch('/settings');
  await tap(/^Brix factor/);
  await fill({ 'Brix factor': '4' });
  await tap('Save');
  see(/^Enter .*from 0.9 to 1.2/);
  await fill({ 'Brix factor': '1,02' });
  await tap('Save');
  await relaunch('/settings');
  see('1.02');
  await tap(/^Brix factor/, 'Reset to 1.04', 'Save');
  see('1.04');
});

test.each(['50', '60', '86'])(
  'a calibration of %s °F is kept as the sheet closes',
  async (typed) => {
    await launch('/settings');
    await tap('°F', /^Calibration/);
    see('From 50 to 86 °F', /usually 68 °F or 60 °F/);
    await fill({ 'Calibration temperature': typed });
    await tap('Close');
    await relaunch('/settings');
    see(`${typed} °F`);
  },
);

test('a failed settings write is shown', async () => {
  await launch('/settings');
  failing(/settings write/, 'busy');
  await tap('Dark');
  see(/^Couldn’t save that setting/);
});

test('deleting all batches takes a typed word, and clears photos and drafts', async () => {
  await storeWithPictures(fullLog('a'), fullLog('b'));
  await (await start()).journal.saveDraft(draftKey('batch', {}), { name: 'Half' });
  await launch('/settings');
  see(/^Photos 24 kB/);
  await tap(/^Delete all batches/);
  await fill({ 'Type DELETE to confirm': 'delet' });
  await tap('Delete for good');
  expect(await stored('batches')).toHaveLength(2);

  await fill({ 'Type DELETE to confirm': 'Delete ' });
  const mend = failing(/DELETE FROM drafts/, 'disk I/O error');
  await tap('Delete for good');
  see('Nothing was deleted.');
  mend();
  await tap('Delete for good');
  see(/^Photos 0 kB/);
  expect([await stored('batches'), await stored('drafts'), device.photoFiles()]).toEqual([
    [],
    [],
    [],
  ]);
  await tap('Batches');
  see('No batches yet');
});

test('About has the version, privacy statement, credits and a licence for each package', async () => {
  await launch('/settings');
  await tap(/^About Gylebook/);
  see(`Version ${version}`, 'Gylebook sends nothing', /On iOS it includes/);
  see(/Copyright 2021, Beer Judge Certification Program, Inc\./, /^Based on Brewers Association/);
  dontSee(/permission of the BJCP/);
  await tap(/^Licences/);
  see(...Object.values(MIT_PACKAGES));
  expect(Object.values(MIT_PACKAGES).join(', ').split(', ').sort()).toEqual(
    Object.keys(dependencies).sort(),
  );
});
