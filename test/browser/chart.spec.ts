import { control, tap, text } from '@/dev/browser/steps';
import { onChart } from '@/dev/browser/touch';
import { contrast } from '@/test/support/contrast';

import { expect, test } from './fixtures';
import { addReadings, newBatch } from './journal-steps';

const chart = (page) => page.getByRole('img', { name: /^Fermentation chart/ });
const firstDay = async (page) =>
  Number((await chart(page).getByText(/^Day /).innerText()).slice(4));

test.beforeEach(async ({ page }) => {
  await newBatch(page, { 'Target FG': '1.010' });
  await addReadings(page, { 0: '1.060', 6: '1.030', 12: '1.012' });
  await expect(text(page, 'Readings')).toBeVisible();
});

test('a touch shows a point’s value and time', async ({ page }) => {
  await chart(page).tap({ force: true });
  await expect(page.getByText(/^Day 6 · 7\sMar.*12:00$/)).toHaveCount(2);
});

test('pinch zooms, drag pans and the view can be reset', async ({ page }) => {
  await onChart(page, 'pinch');
  await expect(control(page, 'Reset zoom')).toBeVisible();
  const zoomedFrom = await firstDay(page);
  expect(zoomedFrom).toBeGreaterThan(1);

  await onChart(page, 'drag');
  await expect.poll(() => firstDay(page)).toBeGreaterThan(zoomedFrom);

  await tap(page, 'Reset zoom');
  await expect.poll(() => firstDay(page)).toBe(0);
});

test('an upright drag on a zoomed chart scrolls the page', async ({ page }) => {
  await tap(page, 'Zoom');
  const [before, day] = [await chart(page).boundingBox(), await firstDay(page)];
  await onChart(page, 'scroll');
  await expect.poll(async () => (await chart(page).boundingBox()).y).toBeLessThan(before.y - 100);
  expect(await firstDay(page)).toBe(day);
});

test('acceptance 11: the chart is legible in the dark theme', async ({ page }) => {
  await tap(page, 'Settings', 'Dark', 'Batches');
  const ground = 'rgb(22, 30, 39)';
  await expect(chart(page).locator('../..')).toHaveCSS('background-color', ground);

  const styleOf = (parts, name) =>
    parts.evaluateAll((all, key) => all.map((part) => getComputedStyle(part)[key]), name);
  const labels = await styleOf(chart(page).getByText(/\d/), 'color');
  const [, ...linesPastTheGrid] = await styleOf(chart(page).locator('path[stroke]'), 'stroke');
  expect(Math.min(labels.length, linesPastTheGrid.length)).toBeGreaterThan(3);
  for (const label of labels) expect(contrast(label, ground)).toBeGreaterThan(4.5);
  for (const line of linesPastTheGrid) expect(contrast(line, ground)).toBeGreaterThan(3);
});
