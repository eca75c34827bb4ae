import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { device } from '@/test/stand-ins/device';
import { control, dontSee, launch, see, settle, switchUnits, tap } from '@/test/support/phone';
import { aLog, aReading, aTasting, readingsOn } from '@/test/support/records';
import { store, stored } from '@/test/support/storage';

const IPA = { styleId: 'american-ipa', yeastId: 'fermentis-us-05', targetFg: 1.011 };
const FALLING = readingsOn(
  { 0: 1.062, 1: 1.057, 2: 1.043, 3: 1.032, 5: 1.021 },
  { sampleTempC: 19 },
);

async function openBatch(...logs) {
  await store(...logs);
  await launch('/batches/batch');
}

test('one reading gives no trend', async () => {
  await openBatch(aLog({}, readingsOn({ 0: 1.05 })));
  see('Add at least two readings to see a trend');
});

test('chips give a verdict in words and explain themselves', async () => {
  await openBatch(aLog(IPA, FALLING));
  expect(control('OG 1.062 in style')).toBeOnTheScreen();
  await tap(/^Attenuation 66.% still fermenting/);
  see('Apparent attenuation');
});

test('a unit switch changes every figure and touches no record', async () => {
  await openBatch(aLog(IPA, FALLING));
  const steps = [];
  device.beforeStep = (step) => steps.push(step);
  await switchUnits('Plato', '°F', 'US gal');
  see('15.2 °P', 'Target FG 2.8 °P', 'Style FG 2.1–3.6 °P', '66.2 °F', /^5.28 gal/);
  dontSee(/1\.0\d\d|°C|\d L/);
  expect(steps.filter((step) => !step.startsWith('settings'))).toEqual([]);
  await tap('Back');
  see('5.3 °P');
});

test('the forecast is a sentence beside the chart, and changes no chip', async () => {
  await openBatch(aLog(IPA, FALLING));
  see(/levelled off at 1\.0\d\d–1\.0\d\d \(.* ABV\)/, 'Forecast');
  expect(control(/^ABV 5.4/)).toBeOnTheScreen();
  expect(
    screen.getByRole('img', { name: /5 readings, from 1.062 on day 0 to 1.021 on day 5/ }),
  ).toBeOnTheScreen();
});

test('a stalled batch has a warning and no forecast', async () => {
  await openBatch(aLog(IPA, readingsOn({ 0: 1.06, 2: 1.04, 5: 1.03, 8: 1.029 })));
  dontSee('Forecast');
  await tap('What to try');
  see('When a ferment stops early');
});

test('touching a point shows its value, time and note', async () => {
  await openBatch(aLog({}, [aReading(0, 1.06, { note: 'Pitched' }), aReading(8, 1.02)]));
  await act(async () => fireGestureHandler(getByGestureTestId('chart-tap'), [{ x: 50, y: 20 }]));
  await settle();
  see(/^Day 0 · 1 Mar, 12:00.* Pitched$/);
});

test('zoom narrows the days and can be reset', async () => {
  await openBatch(aLog({ status: 'packaged' }, FALLING));
  await tap('Zoom');
  dontSee('Day 0');
  await tap('Reset zoom');
  see('Day 0');
});

test('the temperature trace comes with the yeast’s range', async () => {
  await openBatch(aLog(IPA, FALLING));
  await tap('Temp');
  see('Sample temperature', 'Yeast 18–26 °C', '20°C');
});

test('another batch can be laid over the chart', async () => {
  const other = { batchId: 'old' };
  const tastings = [
    aTasting({ ...other, score: 41 }),
    aTasting({ ...other, id: 'second', score: 33 }),
  ];
  await openBatch(
    aLog(IPA, FALLING),
    aLog({ id: 'old', name: 'Last year' }, readingsOn({ 0: 1.058, 9: 1.009 }, other), tastings),
  );
  await tap('Compare', 'Last year');
  see('This batch', '1.058', '1.009', '6.4 %', '41');
  await tap('Compare');
  dontSee('Last year');
});

test('status moves either way in one tap', async () => {
  await openBatch(aLog());
  await tap('Move on to Conditioning');
  expect(await stored('batches')).toMatchObject([{ status: 'conditioning' }]);
  await tap('Move back to Fermenting', 'Move back to Brewing');
  expect(await stored('batches')).toMatchObject([{ status: 'brewing' }]);
});

test.each([
  [{ brewDate: '2027-03-21' }, 1],
  [{ status: 'brewing' }, 1],
  [{}, 0],
])('the screen stays awake only on brew day, while in front: %j', async (batch, locks) => {
  await openBatch(aLog(batch));
  expect(device.awakeTags.size).toBe(locks);
  await tap('Settings');
  expect(device.awakeTags.size).toBe(0);
});

test.each([
  ['/batches/nothing', 'Batch not found'],
  ['/batches/batch/reading/nothing', 'Reading not found'],
  ['/batches/batch/photos/nothing', 'Photo not found'],
  ['/nowhere/%E0%A4%A', 'Page not found'],
])('%s says "%s"', async (path, words) => {
  await store(aLog());
  await launch(path);
  see(words);
  await tap('Go back');
  see('Harbour Light');
});
