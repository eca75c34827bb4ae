import { screen } from '@testing-library/react-native';

import { device } from '@/test/stand-ins/device';
import { addReading } from '@/test/support/journal-steps';
import {
  control,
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

async function openBatch(batch = {}, readings = []) {
  await store(aLog(batch, readings));
  await launch('/batches/batch');
}

const chip = (name: RegExp) => expect(control(name)).toBeOnTheScreen();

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

describe('temperature correction', () => {
  test('is applied once, with the calibration of the day', async () => {
    await openBatch();
    await tap('Add reading', 'Correct for temperature');
    await fill({ Gravity: '1.050', 'Sample temperature': '40' });
    await tap('Save reading');
    see('1.056', 'Read 1.050 at 40 °C, corrected');
    const [{ sg }] = await stored('readings');

    device.keyValues.set('gylebook.settings', JSON.stringify({ calibTempC: 15.6 }));
    await relaunch('/batches/batch');
    await tap(/^Day 20/);
    await fill({ Note: 'Hot sample' });
    await tap('Save reading');
    expect(await stored('readings')).toMatchObject([
      { sg, rawValue: 1.05, calibTempC: 20, note: 'Hot sample' },
    ]);
  });

  test('asks for a missing temperature and refuses 61 °C, which saves uncorrected', async () => {
    await openBatch();
    await tap('Add reading', 'Correct for temperature');
    await fill({ Gravity: '1.050' });
    await tap('Save reading');
    see('Enter the sample’s temperature, or turn the correction off.');
    await fill({ 'Sample temperature': '61' });
    await tap('Save reading');
    see(/^The correction works from 0 to 60 °C/);
    await tap('Correct for temperature', 'Save reading');
    expect(await stored('readings')).toMatchObject([
      { sg: 1.05, sampleTempC: 61, corrected: false },
    ]);
  });

  test('a cold sample gets its minus sign without a minus key', async () => {
    await openBatch();
    await tap('Add reading');
    await fill({ Gravity: '1.010', 'Sample temperature': '2' });
    await tap('Change the sign of sample temperature', 'Save reading');
    expect(await stored('readings')).toMatchObject([{ sampleTempC: -2 }]);
  });
});

describe('a refractometer', () => {
  test('is corrected by default once fermentation has started, and follows a new OG', async () => {
    await openBatch();
    await addReading('12.5', onDay(0), 'Brix');
    await tap('Add reading', 'Brix');
    await fill({ Gravity: '6.5' });
    see('Alcohol skews a refractometer', /^Saves as 1.011/);
    await tap('Save reading');
    see('1.048', '1.011', 'Read 6.5 °Bx, corrected');
    dontSee(/stalled/);

    await tap('Edit batch');
    await fill({ 'Measured OG': '1.060' });
    await tap('Save batch');
    expect((await stored('readings'))[1]).toMatchObject({
      rawValue: 6.5,
      sg: expect.closeTo(1.0046, 4),
    });
  });

  test('is not corrected for wort, before the boil or after it past midnight', async () => {
    await openBatch();
    await addReading('10.5', onDay(0, '22:00'), 'Brix');
    await addReading('13.0', onDay(1, '00:30'), 'Brix');
    await addReading('6.5', onDay(10), 'Brix');
    chip(/^OG 1.050/);
    chip(/^ABV 5.3/);
    expect((await stored('readings')).map((reading) => reading.alcoholCorrected)).toEqual([
      false,
      false,
      true,
    ]);
  });

  test('can be turned off for a Brix hydrometer, and stays off', async () => {
    await openBatch({ measuredOg: 1.048 });
    await tap('Add reading', 'Brix');
    await fill({ Gravity: '6.5' });
    await tap('Correct for alcohol', 'Save reading', /^Day 20/);
    await fill({ Note: 'Glass spindle' });
    await tap('Save reading');
    chip(/^Latest 1.025/);
  });

  test('asks for the original Brix when the batch has no OG', async () => {
    await openBatch();
    await addReading('6.5', undefined, 'Brix');
    see('Enter the Brix from before fermentation began.');
    await fill({ 'Original Brix': '5' });
    await tap('Save reading');
    see('The original Brix must be higher than this reading.');
    await fill({ 'Original Brix': '12.5' });
    await tap('Save reading');
    chip(/^OG 1.048/);
    chip(/^Latest 1.011/);
  });

  test('never gets a hydrometer’s temperature correction', async () => {
    await openBatch({ brewDate: '2027-03-21' });
    await tap('Add reading', 'Correct for temperature', 'Brix');
    await fill({ Gravity: '12.5', 'Sample temperature': '50' });
    await tap('Save reading');
    expect(await stored('readings')).toMatchObject([
      { corrected: false, sg: expect.closeTo(1.0485, 4) },
    ]);
  });

  test('stays a refractometer through a unit switch', async () => {
    await openBatch({ measuredOg: 1.04846 });
    await tap('Add reading', 'Brix');
    await fill({ Gravity: '6.5' });
    await switchUnits('Plato');
    expect(field('Gravity')).toHaveDisplayValue('6.5');
    expect(control('Brix')).toBeChecked();
    see(/^Saves as 2.8 °P/);
  });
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

test('a Brix hydrometer can be corrected for temperature', async () => {
  await openBatch({ measuredOg: 1.048 });
  await tap('Add reading', 'Brix');
  await fill({ Gravity: '6.5', 'Sample temperature': '40' });
  await tap(
    'Correct for alcohol',
    'Correct for temperature',
    'Save reading',
    /^Day 20/,
    'Save reading',
  );
  chip(/^Latest 1.031/);
});
