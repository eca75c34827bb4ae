import { screen } from '@testing-library/react-native';

import { addReading, chip, openBatch } from '@/test/support/journal-steps';
import {
  dontSee,
  field,
  fill,
  launch,
  pickDate,
  relaunch,
  see,
  shownTexts,
  switchUnits,
  tap,
} from '@/test/support/phone';
import { aLog, aReading, onDay, readingsOn } from '@/test/support/records';
import { store, stored } from '@/test/support/storage';

test('a reading takes two taps and its digits from the list', async () => {
  await store(aLog({}, readingsOn({ 0: 1.062 })));
  await launch();
  await tap('Add reading to Harbour Light');
  expect(field('Gravity')).toHaveProp('autoFocus', true);
  await fill({ Gravity: '1021' });
  see('Saves as 1.021 · 66 % · 5.4 % ABV');
  await tap('Save reading');
  see('5.4 %', '1.021');
  expect((await stored('readings'))[1]).toMatchObject({
    sg: 1.021,
    sampleTempC: null,
    takenAt: onDay(20),
  });
});

test('a gravity that is no number saves nothing', async () => {
  await openBatch();
  await addReading('1.05abc');
  see('Enter a number from 0.990 to 1.200.');
  expect(await stored('readings')).toEqual([]);
});

test.each([
  ['Move to Fermenting', 'fermenting'],
  ['Keep as Planned', 'planned'],
])('a planned batch’s first reading asks: %s', async (answer, status) => {
  await openBatch({ status: 'planned' });
  await addReading('1.050');
  await tap(answer);
  expect(await stored('batches')).toMatchObject([{ status }]);
  await addReading('1.040');
  dontSee('Move to Fermenting?');
});

test('the form’s scale keeps the digits, while a unit switch converts them', async () => {
  await openBatch();
  await tap('Add reading');
  await fill({ Gravity: '12' });
  await tap('Plato');
  expect(field('Gravity')).toHaveDisplayValue('12');
  see('Saves as 1.048', 'SG · °C');

  await tap('SG');
  await fill({ Gravity: '1.050' });
  await switchUnits('Plato');
  expect(field('Gravity')).toHaveDisplayValue('12.4');
  await tap('Save reading');
  expect(await stored('readings')).toMatchObject([{ sg: 1.05, rawUnit: 'sg' }]);
});

test('a reading for yesterday is sorted in, and a rise is marked', async () => {
  await openBatch({}, readingsOn({ 0: 1.064, 20: 1.012 }));
  await addReading('1.107', onDay(19));
  expect(shownTexts().flatMap((text) => /^Day (\d+) ·/.exec(text)?.[1] ?? [])).toEqual([
    '20',
    '19',
    '0',
  ]);
  chip(/^Latest 1.012/);
  chip(/^ABV 6.8/);
  expect(screen.getAllByLabelText('Check sample')).toHaveLength(1);
});

test('a date before the brew or in the future is pointed out, and still saves', async () => {
  await openBatch();
  await tap('Add reading');
  await fill({ Gravity: '1.050' });
  await pickDate('Taken', onDay(30));
  see('This is in the future');
  await pickDate('Taken', onDay(-2));
  see('This is before the brew date');
  await tap(/^Change the brew date to 27.Feb/, 'Save reading');
  see(/^Day 0 · 27 Feb/);
});

test('any reading can be made the OG', async () => {
  await openBatch({ targetOg: 1.05 }, readingsOn({ 3: 1.058, 9: 1.012 }));
  chip(/^OG 1.050 target/);
  await tap(/^Day 3/, 'Use as OG');
  see('Use 1.058 as the OG?');
  await tap('Set the OG');
  chip(/^OG 1.058$/);
});

test('a newer reading offers to clear the figures that it outdates', async () => {
  await openBatch({ measuredFg: 1.014, abv: 5 }, readingsOn({ 0: 1.05, 9: 1.014 }));
  await addReading('1.030', onDay(3));
  dontSee('Follow the new reading?');
  await addReading('1.010');
  await tap('Clear and follow');
  chip(/^ABV 5.3/);
  expect(await stored('batches')).toMatchObject([{ measuredFg: null, abv: null }]);
});

test('a deleted reading comes back with Undo', async () => {
  await openBatch({}, [aReading(3, 1.03, { note: 'Dry hopped' })]);
  await tap(/^Day 3/, 'Delete reading');
  expect(await stored('readings')).toEqual([]);
  await tap('Undo');
  see('Dry hopped');
  expect(await stored('readings')).toMatchObject([{ id: 'batch-3-1.03', takenAt: onDay(3) }]);
});

test('2,000 readings are listed a screenful at a time, and one more is refused', async () => {
  await openBatch(
    {},
    Array.from({ length: 2000 }, (_, n) => aReading(1, 1.05, { id: `r${n}` })),
  );
  await tap(/^All readings/);
  expect(shownTexts().filter((text) => text === '1.050').length).toBeLessThan(100);
  await addReading('1.010');
  see('A batch holds at most 2,000 readings. Delete one to add another.');
  expect(await stored('readings')).toHaveLength(2000);
});

test('mending the reading that was made the OG mends the OG', async () => {
  await openBatch({ brewDate: '2027-03-21' });
  await addReading('15.2', undefined, 'Brix');
  await tap(/^Day 0/, 'Use as OG', 'Set the OG', /^Day 0/);
  await fill({ Gravity: '12.5' });
  await tap('Save reading');
  chip(/^OG 1.048/);
  expect(await stored('readings')).toMatchObject([{ alcoholCorrected: false }]);
});

test('Undo keeps the order of readings taken in the same minute', async () => {
  await openBatch({ measuredOg: 1.05 });
  await addReading('1.021');
  await addReading('1.012');
  await tap('1.021', 'Delete reading', 'Undo');
  await relaunch('/batches/batch');
  chip(/^Latest 1.012/);
});

test('a brewing batch is offered Fermenting at its first reading after brew day', async () => {
  await openBatch({ status: 'brewing' });
  await addReading('1.050', onDay(0));
  dontSee('Move to Fermenting?');
  await addReading('1.040', onDay(1));
  await tap('Move to Fermenting');
  expect(await stored('batches')).toMatchObject([{ status: 'fermenting' }]);
});
