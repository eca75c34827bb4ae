import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { navigationRef } from '@/app/navigation/use-open';
import { device } from '@/test/stand-ins/device';
import { newBatch } from '@/test/support/journal-steps';
import {
  control,
  dontSee,
  field,
  fill,
  launch,
  pickDate,
  relaunch,
  see,
  settle,
  switchUnits,
  tap,
} from '@/test/support/phone';
import { aBatch, aLog, aTasting, readingsOn } from '@/test/support/records';
import { failing, store, stored } from '@/test/support/storage';

async function pick(label: string, search: string, query: string, choice: string) {
  await tap(new RegExp(`^${label}: `));
  await fill({ [search]: query });
  await tap(choice);
}

test('every field is saved, and is there after a restart', async () => {
  await launch();
  await tap('New batch');
  await fill({
    Name: '  Harbour Light ',
    Volume: '19,5',
    'Target OG': '1062',
    'Target FG': '1,011',
  });
  await fill({
    'Other ingredients': 'Oats',
    'Mash notes': 'An hour',
    'Process notes': 'Whirlpool',
    Colour: '8',
  });
  await pick('Style', 'Search styles', '21a', 'American IPA');
  await pick('Hops', 'Search hops', 'ekg', 'East Kent Goldings');
  await pick('Hops', 'Search hops', 'citra', 'Citra');
  await pick('Yeast', 'Search yeasts', 'us 05', 'SafAle US-05');
  await tap(/^Status: /, 'Brewing');
  await pickDate('Brew date', '2027-02-21T00:52');
  await tap('Save batch');

  expect(await stored('batches')).toMatchObject([
    {
      name: 'Harbour Light',
      styleId: 'american-ipa',
      brewDate: '2027-02-21',
      volumeL: 19.5,
      status: 'brewing',
      targetOg: 1.062,
      targetFg: 1.011,
      srm: 8,
      hopIds: ['east-kent-goldings', 'citra'],
      yeastId: 'fermentis-us-05',
    },
  ]);
  await relaunch();
  await tap('Harbour Light');
  see(
    '21A American IPA',
    '19.5 L · 21 Feb',
    'Citra',
    'SafAle US-05',
    'Oats',
    'An hour',
    'Whirlpool',
  );

  await tap('Edit batch');
  expect(field('Volume')).toHaveDisplayValue('19.5');
  expect((await pickDate('Brew date', '2027-02-21T12:00')).getDate()).toBe(21);
  await tap('Remove Citra', /^Style: /, 'No style', 'Save batch');
  expect(await stored('batches')).toMatchObject([
    { volumeL: 19.5, styleId: null, hopIds: ['east-kent-goldings'] },
  ]);
});

test.each([
  [{ Name: '   ' }, 'Give the batch a name.'],
  [{ Name: 'x'.repeat(61) }, 'Use at most 60 characters. This is 1 over.'],
  [{ Volume: '1,000' }, 'This could mean 1000 or 1. Type one of those.'],
  [{ Volume: '' }, 'Enter a number above 0 and at most 2000 L.'],
  [{ 'Target OG': '1.050', 'Target FG': '1.060' }, 'FG must not exceed OG. Enter 1.050 or less.'],
  [
    { 'Measured OG': '1.050', 'Measured FG': '1.060' },
    'FG must not exceed OG. Enter 1.050 or less.',
  ],
  [{ 'Mash notes': 'x'.repeat(20_005) }, 'Use at most 20,000 characters. This is 5 over.'],
])('a wrong field says what to type, and nothing is saved: %#', async (fields, message) => {
  await launch();
  await newBatch(fields);
  see(message);
  expect(await stored('batches')).toEqual([]);
});

test('a name is only ever text', async () => {
  const name = "Märzen 🍺 '); DROP TABLE-- <b>";
  await store(aLog());
  await launch();
  await newBatch({ Name: name });
  await relaunch();
  for (const query of [name, 'marzen', '🍺']) {
    await fill({ 'Search batches': query });
    see(name, 'All 1');
  }
});

test('a US device starts in its own units, and an untouched volume never drifts', async () => {
  device.locale.regionCode = 'US';
  await launch();
  see('SG · °F');
  await newBatch({ Volume: '5.25' });
  const [{ volumeL }] = await stored('batches');

  await switchUnits('L');
  await tap('Edit batch');
  expect(field('Volume')).toHaveDisplayValue('19.87');
  await fill({ Name: 'Renamed' });
  await tap('Save batch');
  await switchUnits('US gal');

  see(/^5.25 gal/);
  expect(await stored('batches')).toMatchObject([{ name: 'Renamed', volumeL }]);
});

test('an open form converts in place and saves what was typed', async () => {
  await launch('/batches/new');
  await fill({ Name: 'Pils', 'Target OG': '1.048' });
  await switchUnits('Plato');
  expect(field('Target OG')).toHaveDisplayValue('11.9');
  await tap('Save batch');
  expect(await stored('batches')).toMatchObject([{ targetOg: 1.048 }]);
});

test('ids that the libraries no longer hold are kept', async () => {
  const links = { styleId: 'old-style', hopIds: ['old-hop'], yeastId: 'old-yeast' };
  await store(aLog(links));
  await launch('/batches/batch');
  await tap('Edit batch');
  await fill({ Name: 'Renamed' });
  await tap('Save batch');
  expect(await stored('batches')).toMatchObject([{ name: 'Renamed', ...links }]);
});

describe('leaving', () => {
  test('an untouched form asks nothing, even after a unit switch', async () => {
    await launch('/batches/new');
    await switchUnits('US gal');
    await tap('Cancel');
    see('No batches yet');
  });

  test('a changed form asks first, by its own button or the system’s', async () => {
    await launch('/batches/new');
    await fill({ Name: 'Half' });
    await tap('Cancel', 'Keep editing');
    expect(field('Name')).toHaveDisplayValue('Half');

    await act(async () => navigationRef.goBack());
    see('Discard changes?');
    await tap('Discard');
    see('No batches yet');
    expect(await stored('drafts')).toEqual([]);
  });
});

test('a double tap on Save makes one batch', async () => {
  await launch('/batches/new');
  await fill({ Name: 'Once' });
  const save = control('Save batch');
  await act(async () => [fireEvent.press(save), fireEvent.press(save)]);
  await settle();
  await tap('Back');
  see('All 1');
  expect(await stored('batches')).toHaveLength(1);
});

test.each([
  ['database or disk is full', 'Not enough storage to save'],
  ['disk I/O error', 'Couldn’t save. Try again.'],
])('after "%s" the form is kept and saves later', async (error, message) => {
  await launch();
  const mend = failing(/^sql INSERT/, error);
  await newBatch({ Name: 'Patient' });
  see(message);
  expect(screen.getByDisplayValue('Patient')).toBeOnTheScreen();
  mend();
  await tap('Save batch');
  dontSee(message);
  expect(await stored('batches')).toMatchObject([{ name: 'Patient' }]);
});

test('Brew again copies the recipe and none of the results', async () => {
  const recipe = {
    styleId: 'saison',
    targetOg: 1.05,
    hopIds: ['saaz'],
    mashNotes: 'Cool mash',
    volumeL: 23,
  };
  const results = { status: 'packaged', measuredOg: 1.052, measuredFg: 1.004, abv: 6.3, srm: 5 };
  await store(aLog({ ...recipe, ...results }, readingsOn({ 0: 1.052 }), [aTasting()]));
  await launch('/batches/batch');
  await tap('More actions', 'Brew again', 'Save batch');
  see('Harbour Light #2', 'Planned');

  const [first, second] = await stored('batches');
  expect(first).toEqual(aBatch({ ...recipe, ...results }));
  expect(second).toMatchObject({
    ...recipe,
    brewDate: '2027-03-21',
    measuredOg: null,
    measuredFg: null,
    abv: null,
    srm: null,
  });
  expect([...(await stored('readings')), ...(await stored('tastings'))]).toHaveLength(2);
  await tap('Back');
  see('Harbour Light');
});

test('a picker works with a screen reader on', async () => {
  const reader = jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  await launch('/batches/new');
  reader.mockResolvedValue(false);
  await pick('Style', 'Search styles', 'kolsch', 'Kölsch');
  expect(control('Style: Kölsch')).toBeOnTheScreen();
});
