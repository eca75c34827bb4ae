import { device } from '@/test/stand-ins/device';
import { addReading, chip, openBatch } from '@/test/support/journal-steps';
import {
  control,
  dontSee,
  field,
  fill,
  relaunch,
  see,
  switchUnits,
  tap,
} from '@/test/support/phone';
import { onDay } from '@/test/support/records';
import { stored } from '@/test/support/storage';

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
