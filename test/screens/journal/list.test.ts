import * as forecast from '@/libs/forecast/forecast';
import { fill, launch, see, settle, shownTexts, tap } from '@/test/support/phone';
import { aLog, aReading, aTasting, readingsOn } from '@/test/support/records';
import { store } from '@/test/support/storage';

const NAMES = ['Spring Pils', 'Harbour Light', 'Old Faithful', 'Cellar Relic'];
const listed = () => shownTexts().filter((text) => NAMES.includes(text));

beforeEach(() =>
  store(
    aLog({ hopIds: ['east-kent-goldings'] }, [
      ...readingsOn({ 0: 1.06, 5: 1.03 }),
      aReading(8, 1.029, { note: 'Cold garage' }),
    ]),
    aLog({ id: 'relic', name: 'Cellar Relic', status: 'archived', brewDate: '2025-01-01' }),
    aLog({
      id: 'pils',
      name: 'Spring Pils',
      status: 'planned',
      brewDate: '2027-04-01',
      styleId: 'kolsch',
      targetOg: 1.047,
      targetFg: 1.01,
    }),
    aLog(
      {
        id: 'old',
        name: 'Old Faithful',
        status: 'packaged',
        brewDate: '2026-12-01',
        mashNotes: 'Decoction',
        ingredientText: 'W-34/70 and US05',
      },
      [],
      [aTasting({ batchId: 'old', score: 41, aroma: 'Marmalade' })],
    ),
  ),
);

test('runs from newest to oldest, and hides the archive until asked', async () => {
  await launch();
  expect(listed()).toEqual(['Spring Pils', 'Harbour Light', 'Old Faithful']);
  see('All 3', 'Fermenting 1', 'Archived 1');
  await tap('Archived 1');
  expect(listed()).toEqual(['Cellar Relic']);
  await tap('Brewing 0');
  see('Nothing here');
  await tap('Show all');
  expect(listed()).toHaveLength(3);
});

test('rows show what needs attention, and run no forecast', async () => {
  const forecastOf = jest.spyOn(forecast, 'forecastOf');
  await launch();
  see('Fermenting · day 20', 'Stalled', '1.029', '4.1 %', '≈ 4.9 %', 'target', '41 / 50');
  expect(forecastOf).not.toHaveBeenCalled();
  await tap('Harbour Light');
  expect(forecastOf).toHaveBeenCalledTimes(1);
});

test('the day count moves on at midnight', async () => {
  await launch();
  await settle(13 * 3_600_000);
  see('Fermenting · day 21');
});

test('search covers name, style, ingredients and every note', async () => {
  await launch();
  const expected = {
    'light harb': 'Harbour Light',
    kölsch: 'Spring Pils',
    ekg: 'Harbour Light',
    decoction: 'Old Faithful',
    '3470': 'Old Faithful',
    'US-05': 'Old Faithful',
    garage: 'Harbour Light',
    marmalade: 'Old Faithful',
  };
  for (const [query, name] of Object.entries(expected)) {
    await fill({ 'Search batches': query });
    expect(listed()).toEqual([name]);
  }
  await fill({ 'Search batches': 'relic' });
  await tap('Show archived');
  expect(listed()).toEqual(['Cellar Relic']);
  await fill({ 'Search batches': '.*' });
  see('No batches match');
});

test('a second tap on the tab goes back to the list', async () => {
  await launch('/batches/batch');
  await tap('Batches');
  expect(listed()).toHaveLength(3);
});

test('a batch’s page closes when the batch is deleted from another tab', async () => {
  await launch('/styles/kolsch');
  await tap(
    'Spring Pils',
    'Batches',
    'Spring Pils',
    'More actions',
    'Delete batch',
    'Delete for good',
    'Styles',
  );
  see('Start batch in this style');
});
