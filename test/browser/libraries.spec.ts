import type { Page } from '@playwright/test';

import styles from '@/assets/data/styles.json';
import { control, field, fill, switchUnits, tap, text } from '@/dev/browser/steps';
import { searchesOf, SYMBOLS } from '@/test/libs/search/cases';

import { expect, test } from './fixtures';

const rows = (page: Page) => page.getByRole('button', { name: /·.+(IBU|Alpha acids|Attenuation)/ });
const thumb = (page: Page, name: string) => page.getByRole('slider', { name });

/** Scrolls down until a row is on the screen. Returns the text of every row on the way. */
async function scrollTo(page: Page, name: string) {
  const seen = new Set<string>();
  const wanted = rows(page).filter({ has: page.getByText(name, { exact: true }) });
  await expect(async () => {
    await rows(page).last().scrollIntoViewIfNeeded();
    for (const row of await rows(page).allTextContents()) seen.add(row);
    expect([...seen].some((row) => row.startsWith(name))).toBe(true);
  }).toPass({ intervals: [100] });
  await wanted.scrollIntoViewIfNeeded();
  return seen;
}

test('acceptance 2: there are over 140 styles, and one opens with five chips and the SRM bar', async ({
  page,
}) => {
  await page.goto('/');
  await tap(page, 'Styles');
  await expect(text(page, '157 styles')).toBeVisible();
  expect((await scrollTo(page, styles.at(-1).name)).size).toBe(157);

  await fill(page, { 'Search styles': '21a' });
  await expect(control(page, /^American IPA/)).toBeInViewport();
  await tap(page, /^American IPA/);
  for (const chip of [
    'OG 1.056–1.070',
    'FG 1.008–1.014',
    'ABV 5.5–7.5 %',
    'IBU 40–70',
    'SRM 6–14',
  ]) {
    await expect(control(page, chip)).toBeInViewport();
  }
  await expect(page.getByRole('img', { name: 'Colour bar: SRM 6 to 14' })).toBeInViewport();
});

test('searches find their match first, and symbols find nothing', async ({ page }) => {
  await page.goto('/');
  for (const [list, way] of Object.entries({
    styles: 'Styles',
    hops: 'Ingredients',
    yeasts: 'Yeast',
  })) {
    await tap(page, way);
    for (const [index, [, typed, name]] of searchesOf(list).entries()) {
      await fill(page, { [`Search ${list}`]: SYMBOLS[index % SYMBOLS.length] });
      await expect(text(page, `No ${list} match`)).toBeVisible();
      await tap(page, 'Clear filters');
      await field(page, `Search ${list}`).pressSequentially(typed);
      await expect(rows(page).first()).toContainText(name);
    }
  }
});

test('the count follows a drag, and the list changes when the finger lifts', async ({
  page,
  context,
}) => {
  await page.goto('/styles');
  await tap(page, 'Filters');
  const box = await thumb(page, 'IBU from').boundingBox();
  const cdp = await context.newCDPSession(page);
  const touch = (type, ...moved: number[]) =>
    cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: moved.map((by) => ({ x: box.x + 22 + by, y: box.y + 22 })),
    });

  // The thumbs travel 306 points, so this is half the scale.
  await touch('touchStart', 0);
  for (const by of [20, 60, 110, 153]) await touch('touchMove', by);
  await expect(text(page, 'From 50 IBU')).toBeVisible();
  const bitter = styles.filter(({ ibuMax }) => ibuMax >= 50);
  await expect(control(page, `Show ${bitter.length} styles`)).toBeVisible();
  await expect(rows(page).first()).toContainText(styles[0].name);

  await touch('touchEnd');
  await expect(rows(page).first()).toContainText(bitter[0].name);

  await page.touchscreen.tap(16 + 39 + 0.9 * 306, box.y + 22);
  await expect(text(page, '50–90 IBU')).toBeVisible();
});

test('a slider works by keyboard, in the current unit', async ({ page }) => {
  await page.goto('/ingredients');
  await tap(page, 'Yeast', 'Filters');
  const [from, to] = [thumb(page, 'Temperature from'), thumb(page, 'Temperature to')];
  for (const key of ['PageUp', 'PageUp', 'ArrowRight']) await from.press(key);
  await expect(from).toHaveAttribute('aria-valuenow', '18');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Home');
  await expect(to).toHaveAttribute('aria-valuenow', '18');

  await switchUnits(page, '°F');
  await expect(from).toHaveAttribute('aria-valuetext', /^64.4\s°F$/);
  await to.press('End');
  await switchUnits(page, '°C');
  await expect(text(page, 'From 18 °C')).toBeVisible();
});

test('Back keeps the scroll, the search and the filters', async ({ page }) => {
  await page.goto('/styles');
  await tap(page, 'Filters');
  await thumb(page, 'IBU from').press('PageUp');
  await tap(page, /^Show \d+ styles/);
  await fill(page, { 'Search styles': 'ale' });
  await scrollTo(page, 'Saison');
  const row = control(page, /^Saison/);
  const place = await row.boundingBox();

  for (const goBack of [() => tap(page, 'Back'), () => page.goBack()]) {
    await row.tap();
    await expect(page).toHaveURL(/\/styles\/saison$/);
    await expect(text(page, 'Hops that suit it')).toBeAttached();
    await goBack();
    await expect.poll(() => row.boundingBox()).toEqual(place);
    await expect(field(page, 'Search styles')).toHaveValue('ale');
    await expect(control(page, 'Remove From 25 IBU')).toBeVisible();
  }
});
