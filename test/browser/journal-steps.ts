import type { Page } from '@playwright/test';

import { chooseFile, control, fill, tap } from '@/dev/browser/steps';
import { addDays } from '@/libs/dates/calendar';

export { jpeg } from '@/test/support/jpeg';

const BREW_DATE = '2026-03-01';

/** Starts the app and ends on a new, fermenting batch. */
export async function newBatch(page: Page, fields = {}) {
  await page.goto('/');
  await tap(page, 'New batch', /^Status: /, 'Fermenting');
  await fill(page, { Name: 'Harbour Light', 'Brew date': BREW_DATE, ...fields });
  await tap(page, 'Save batch');
  await control(page, 'Add reading').waitFor();
}

/** Takes `{ day: gravity }`. */
export async function addReadings(page: Page, days: Record<number, string>) {
  for (const [day, gravity] of Object.entries(days)) {
    await tap(page, 'Add reading');
    await fill(page, { Gravity: gravity, Taken: `${addDays(BREW_DATE, Number(day))}T12:00` });
    await tap(page, 'Save reading');
  }
}

export async function addPhoto(page: Page, caption: string, buffer: Buffer) {
  await tap(page, 'Add photo');
  await chooseFile(page, 'Library', { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await fill(page, { Caption: caption });
  await tap(page, 'Save photo');
  await control(page, `Photo: ${caption}`).waitFor();
}

/** The bytes of each file in the app's photo folder. */
export async function storedPhotos(page: Page) {
  const files = await page.evaluate(async () => {
    const folder = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('photos', { create: true });
    return Array.fromAsync(folder.values(), async (handle) => (await handle.getFile()).bytes());
  });
  return files.map((bytes) => Buffer.from(bytes));
}
