import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import styles from '@/assets/data/styles.json';
import {
  control,
  dontSee,
  field,
  fill,
  launch,
  see,
  settle,
  switchUnits,
  tap,
} from '@/test/support/phone';
import { aLog } from '@/test/support/records';
import { store, stored } from '@/test/support/storage';

import { swipe, thumb } from './steps';

test('acceptance 2: there are over 140 styles, and one opens with five chips and the SRM bar', async () => {
  await launch();
  await tap('Styles');
  see('157 styles', 'Standard American Beer', '1C');
  await tap(/^Cream Ale/);
  for (const chip of ['OG 1.042–1.055', 'FG 1.006–1.012', 'ABV 4.2–5.6 %', 'IBU 8–20', 'SRM 2–5']) {
    expect(control(chip)).toBeVisible();
  }
  expect(screen.getByLabelText('Colour bar: SRM 2 to 5')).toBeVisible();
});

test('a style’s chips follow the unit and explain their terms', async () => {
  await launch('/styles/american-ipa');
  await switchUnits('Plato');
  see('13.8–17.1 °P');
  await tap(/^IBU/);
  see('Bitterness (IBU)');
});

test('a batch started from a style has that style, and is listed on its page', async () => {
  await store(aLog({ name: 'Night Shift', styleId: 'oatmeal-stout' }));
  await launch('/styles/american-ipa');
  dontSee('Your batches');
  await tap('Start batch in this style');
  await fill({ Name: 'Harbour Light' });
  await tap('Save batch');
  expect(await stored('batches')).toContainEqual(
    expect.objectContaining({ name: 'Harbour Light', styleId: 'american-ipa' }),
  );
  await tap('Back');
  see('Your batches', 'Harbour Light');
  dontSee('Night Shift');
});

test('filters narrow the list, show as chips and come off one by one', async () => {
  await launch('/styles');
  await tap('Filters', 'Category: Any', 'Amber Malty European Lager');
  see('Show 4 styles');
  await swipe('IBU from', 5);
  expect(thumb('IBU from')).toHaveAccessibilityValue({ text: /^25\sIBU$/ });
  await tap(/^Show \d styles?$/);
  expect(control('Filters, 2 on')).toBeVisible();
  see('Rauchbier');
  dontSee('Märzen');

  await tap('Remove Amber Malty European Lager');
  see(`${styles.filter(({ ibuMax }) => ibuMax >= 25).length} styles`);
  await tap('Remove From 25 IBU');
  see('157 styles');
});

test('a drag moves the nearer thumb', async () => {
  await launch('/styles');
  await tap('Filters');
  // The rail is 608 wide and each knob 26, so 278 points are half the scale.
  await act(async () =>
    fireGestureHandler(getByGestureTestId('IBU slider'), [
      { state: State.BEGAN, x: 600 },
      { state: State.ACTIVE, x: 590 },
      { x: 400 },
      { state: State.END, x: 600 - 278 },
    ]),
  );
  await settle();
  see('Up to 50 IBU', `Show ${styles.filter(({ ibuMin }) => ibuMin <= 50).length} styles`);
});

test('"Clear filters" empties the search as well', async () => {
  await launch('/styles');
  await tap('Category', 'Belgian Ale');
  await fill({ 'Search styles': 'stout' });
  see('No styles match', '0 styles');
  await tap('Clear filters');
  see('157 styles');
  expect(field('Search styles')).toHaveDisplayValue('');
});

test('Back retraces the links and finds the search and filters as they were', async () => {
  await launch('/styles');
  await tap('Category', 'British Bitter');
  await fill({ 'Search styles': 'best' });
  await tap(/^Best Bitter/, 'East Kent Goldings');
  see('Oil profile');
  await tap(/^Fuggle/, 'Back', 'Back');
  see('Commercial examples');
  await tap('Back');
  expect(field('Search styles')).toHaveDisplayValue('best');
  expect(control('Remove British Bitter')).toBeVisible();
  see('1 style');
});

test.each([
  ['/styles/gone', 'Style not found'],
  ['/hops/gone', 'Hop not found'],
  ['/yeasts/gone', 'Yeast not found'],
])('%s says "%s"', async (path, words) => {
  await launch(path);
  see(words);
  dontSee('Start batch in this style');
});
