import { control, field, fill, switchUnits, tap, text } from '@/dev/browser/steps';

import { expect, test } from './fixtures';

test('acceptance 3: ABV and attenuation appear, and nothing moves', async ({ page }) => {
  await page.goto('/calculators');
  await tap(page, /^ABV/);
  const before = await field(page, 'Final gravity').boundingBox();
  await fill(page, { 'Original gravity': '1.050', 'Final gravity': '1.010' });
  await expect(text(page, '5.3 %')).toBeVisible();
  await expect(text(page, '80 %')).toBeVisible();
  expect(await field(page, 'Final gravity').boundingBox()).toEqual(before);
});

test('acceptance 5: an FG above the OG is an error with no result', async ({ page }) => {
  await page.goto('/calculators/abv');
  await fill(page, { 'Original gravity': '1.050', 'Final gravity': '1.060' });
  await expect(page.getByRole('alert')).toHaveText('FG must not exceed OG. Enter 1.050 or less.');
  await expect(page.getByRole('status')).not.toContainText(/\d/);
});

test('acceptance 6: 20 L at 68 °F takes 123 g of dextrose', async ({ page }) => {
  await page.goto('/calculators/priming');
  await switchUnits(page, '°F');
  await fill(page, { 'Beer volume': '20', 'Peak temperature': '68', 'Target CO₂': '2.4' });
  await tap(page, 'Dextrose');
  for (const shown of ['123 g', '0.86 vol', 'CO₂ to add: 31 L'])
    await expect(text(page, shown)).toBeVisible();
});

test('the result stays in view over a long grain bill, and starts a batch', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/calculators/colour');
  for (const grain of [/^Pilsner malt/, /^Pale 2-row/, /^Pale 6-row/, /^Pale ale malt/]) {
    await tap(page, 'Add grain', grain);
    await expect(field(page, 'Weight').last()).toBeFocused();
    await page.keyboard.type('1.5');
  }
  await expect(field(page, 'Batch volume')).not.toBeInViewport();
  await expect(text(page, '5 SRM')).toBeInViewport();

  await tap(page, 'Use in batch', 'Start a new batch');
  await expect(control(page, 'Save batch')).toBeVisible();
  await expect(page).toHaveURL(/srm=4\.9/);
});
