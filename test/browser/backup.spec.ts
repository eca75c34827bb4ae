import Sqlite from 'better-sqlite3';
import fs from 'node:fs';

import { downloadBackup, restoreBackup } from '@/dev/browser/restore';
import { chooseFile, control, fill, tap, text } from '@/dev/browser/steps';
import { writeSampleBackup } from '@/dev/sample-backup';
import { showcaseJournal } from '@/dev/sample-journal';
import { runOnPhone } from '@/test/stand-ins/run-on-phone';

import { expect, test } from './fixtures';

const FROM_A_PHONE = 'test/frozen/v1/backup.gylebook';

/** Every record and picture in a backup. Paths are left out: each device picks its own. */
function contentsOf(file: string) {
  const db = new Sqlite(fs.readFileSync(file));
  return ['batches', 'readings', 'photos', 'tastings', 'pictures'].flatMap((table) =>
    db
      .prepare(`SELECT * FROM ${table} ORDER BY 1`)
      .all()
      .map(({ fileUri: _, jpeg, ...row }) => ({ ...row, jpeg: jpeg?.toString('base64') })),
  );
}

test('a backup survives "delete all", a reload and a trip through a phone', async ({
  page,
}, info) => {
  const [sample, viaPhone] = [info.outputPath('sample'), info.outputPath('via-phone')];
  await writeSampleBackup(sample, showcaseJournal('2027-01-07'));
  await page.goto('/');
  await restoreBackup(page, sample);
  const backup = await downloadBackup(page);
  expect(contentsOf(backup)).toEqual(contentsOf(sample));

  await tap(page, /^Delete all batches/);
  await fill(page, { 'Type DELETE to confirm': 'delete' });
  await tap(page, 'Delete for good');
  await expect(text(page, /^Photos 0\skB/)).toBeVisible();
  await restoreBackup(page, backup);
  await page.reload();
  expect(contentsOf(await downloadBackup(page))).toEqual(contentsOf(sample));

  runOnPhone('test/services/phone-round-trip.ts', backup, viaPhone);
  expect(contentsOf(viaPhone)).toEqual(contentsOf(sample));
});

test('a phone’s backup restores with its settings', async ({ page }) => {
  await page.goto('/');
  await restoreBackup(page, FROM_A_PHONE);
  await expect(text(page, 'Märzen 🍺')).toBeVisible();
  expect(contentsOf(await downloadBackup(page))).toEqual(contentsOf(FROM_A_PHONE));
  await expect(control(page, 'Plato')).toBeChecked();
});

test('each bad file is named, and a good one still restores after them', async ({ page }) => {
  const good = () => fs.readFileSync(FROM_A_PHONE);
  const choose = (buffer) =>
    chooseFile(page, 'Choose a file', {
      name: 'a.gylebook',
      mimeType: 'application/octet-stream',
      buffer,
    });
  await page.goto('/settings');
  await tap(page, /^Restore a backup/);
  for (const [buffer, cause] of [
    [Buffer.from('Batch,Gravity'), /not a Gylebook backup/],
    [good().subarray(0, 30_000), /cut short/],
    [good().fill(7, 8192), /is damaged/],
    [good().fill(9, 63, 64), /newer version/],
  ]) {
    await choose(buffer);
    await expect(text(page, cause)).toBeVisible();
  }
  // Marked as having a write-ahead log, as some SQLite tools leave a file.
  await choose(good().fill(2, 18, 20));
  await tap(page, 'Restore');
  await expect(text(page, 'Backup restored')).toBeVisible();
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE', timezoneId: 'Europe/Berlin' });

  test('readings download with semicolons, decimal commas and local times', async ({ page }) => {
    await page.goto('/');
    await restoreBackup(page, FROM_A_PHONE);
    const download = page.waitForEvent('download');
    await tap(page, 'Settings', /^Export readings as CSV/);
    expect(fs.readFileSync(await (await download).path(), 'utf8')).toContain(
      '"Märzen 🍺";"2027-03-01";"2027-03-04 13:00";3;9,5;32;9,5;"°P"',
    );
  });
});
