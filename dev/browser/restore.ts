import type { Page } from '@playwright/test';

import { chooseFile, control, tap, text } from './steps';

const LARGE_JOURNAL = { timeout: 180_000 };

/** Restores a backup file through Settings. It starts on any tab and ends on the Batches tab. */
export async function restoreBackup(page: Page, file: string): Promise<void> {
  await tap(page, 'Settings', /^Restore a backup/);
  await chooseFile(page, 'Choose a file', file);
  await control(page, 'Restore').waitFor(LARGE_JOURNAL);
  await tap(page, 'Restore');
  await text(page, 'Backup restored').waitFor(LARGE_JOURNAL);
  await tap(page, 'Done', 'Batches');
}

/** Makes a backup through Settings, where it ends. Resolves to the downloaded file's path. */
export async function downloadBackup(page: Page): Promise<string> {
  await tap(page, 'Settings', /^Back up to a file/);
  const [download] = await Promise.all([
    page.waitForEvent('download', LARGE_JOURNAL),
    tap(page, 'Save backup'),
  ]);
  await tap(page, 'Done');
  return download.path();
}
