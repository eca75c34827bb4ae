import fc from 'fast-check';

import { describeFlag } from '@/libs/fermentation/flag-text';
import { summarise } from '@/libs/journal/summary';
import { anyLog, anyUnits } from '@/test/support/arbitraries';
import { aLog, aReading, METRIC, onDay, plain, readingsOn } from '@/test/support/records';

const US05 = { yeastId: 'fermentis-us-05' };
const flagsOf = (batch, days) => summarise(aLog(batch, readingsOn(days))).flags;

test.each([
  ['down 0.002 in exactly 48 h', { measuredOg: 1.06 }, { 5: 1.03, 7: 1.028 }, ['stalled']],
  ['down 0.003 in 48 h', { measuredOg: 1.06 }, { 5: 1.03, 7: 1.027 }, []],
  ['daily readings, day 6', { measuredOg: 1.06 }, { 5: 1.03, 6: 1.03 }, []],
  ['daily readings, day 7', { measuredOg: 1.06 }, { 5: 1.03, 6: 1.03, 7: 1.03 }, ['stalled']],
  ['flat at exactly 65 %', {}, { 0: 1.06, 5: 1.021, 7: 1.021 }, []],
  [
    'a yeast with no published range',
    { yeastId: 'lallemand-ec-1118' },
    { 0: 1.06, 5: 1.03, 7: 1.03 },
    ['stalled'],
  ],
  ['a lag to day 3', {}, { 0: 1.05, 3: 1.049 }, ['stalled not-started']],
  ['a lag to day 4', {}, { 0: 1.05, 4: 1.049 }, ['stalled']],
  ['flat wort before the OG reading', {}, { '-2': 1.049, 0: 1.05 }, []],
  [
    '0.002 above a high target',
    { targetFg: 1.026 },
    { 0: 1.06, 5: 1.028, 8: 1.028 },
    ['stalled near-target'],
  ],
  [
    'just short of the yeast',
    US05,
    { 0: 1.05, 10: 1.012, 13: 1.012 },
    ['stalled near-yeast-range'],
  ],
  [
    'just short of the yeast, far from target',
    { ...US05, targetFg: 1.005 },
    { 0: 1.05, 10: 1.012, 13: 1.012 },
    ['stalled'],
  ],
  ['10 points short of the yeast', US05, { 0: 1.05, 10: 1.016, 13: 1.016 }, ['stalled']],
  ['a mead stopped at 82 %', { targetFg: 1 }, { 0: 1.11, 28: 1.02, 260: 1.02 }, ['above-target']],
  ['exactly 0.006 above target', { targetFg: 1.006 }, { 0: 1.06, 8: 1.012, 10: 1.012 }, []],
  ['0.004 under the style', { styleId: 'american-pale-ale' }, { 0: 1.05, 9: 1.006 }, []],
  [
    '0.005 under the style',
    { styleId: 'american-pale-ale' },
    { 0: 1.05, 9: 1.005 },
    ['over-attenuated'],
  ],
  ['past the yeast', US05, { 0: 1.05, 9: 1.004 }, ['over-attenuated']],
  [
    'past a diastatic yeast',
    { yeastId: 'fermentis-be-134' },
    { 0: 1.05, 9: 1 },
    ['over-attenuated diastatic'],
  ],
  ['level for 72 h', {}, { 0: 1.05, 9: 1.011, 12: 1.01 }, ['steady steady']],
  [
    'a plateau that a measured FG has left behind',
    { measuredFg: 1.018, targetFg: 1.01 },
    { 0: 1.06, 5: 1.03, 8: 1.03 },
    [],
  ],
])('%s', (_, batch, days, expected) => {
  expect(flagsOf(batch, days).map(({ kind, calm }) => `${kind} ${calm ?? ''}`.trim())).toEqual(
    expected,
  );
});

test('48 h is elapsed time, not calendar days', () => {
  const readings = [aReading(5, 1.03), aReading(7, 1.03, { takenAt: onDay(7, '11:59') })];
  expect(summarise(aLog({ measuredOg: 1.06 }, readings)).flags).toEqual([]);
});

test.each([
  [{}, { 0: 1.05, 3: 1.049 }, 'not started yet'],
  [US05, { 0: 1.05, 10: 1.012, 13: 1.012 }, 'probably finished'],
  [{ yeastId: 'fermentis-be-134' }, { 0: 1.05, 9: 1 }, 'normal for this yeast'],
  [{ targetFg: 1 }, { 0: 1.11, 28: 1.02, 260: 1.02 }, 'Stopped above target'],
  [{}, { 0: 1.05, 7: 1.012, 9: 1.011, 11: 1.01, 14: 1.01 }, 'Gravity steady for 5 days'],
])('a banner says why: %#', (batch, days, words) => {
  const { title, reason } = describeFlag(flagsOf(batch, days)[0], METRIC);
  expect(`${title} ${reason}`).toContain(words);
});

test('a banner’s figures follow the units', () => {
  const [flag] = flagsOf({}, { 0: 1.06, 5: 1.03, 8: 1.029 });
  expect(plain(describeFlag(flag, { ...METRIC, gravityUnit: 'plato' }).figures)).toMatch(
    /^Down 0.3 °P in 3 days, at 52 %/,
  );
});

test('only an amber flag on an active batch marks its row', () => {
  const stuck = readingsOn({ 0: 1.06, 5: 1.03, 8: 1.03 });
  expect(summarise(aLog({ status: 'conditioning' }, stuck)).warning.kind).toBe('stalled');
  expect(summarise(aLog({ status: 'packaged' }, stuck)).warning).toBeUndefined();
  expect(summarise(aLog({ targetFg: 1.03 }, stuck)).warning).toBeUndefined();
});

test('every flag can be put in words, and none calls a beer safe', () => {
  fc.assert(
    fc.property(anyLog(1), anyUnits, (log, units) => {
      const level = { ...log, readings: [...log.readings, aReading(20, log.readings.at(-1).sg)] };
      const { flags } = summarise(level);
      expect(flags.length).toBeGreaterThan(0);
      for (const flag of flags)
        expect(JSON.stringify(describeFlag(flag, units))).not.toMatch(/NaN|undefined|safe/);
    }),
  );
});
