import fc from 'fast-check';

import { fermentationHasStarted, followOriginalGravity } from '@/libs/fermentation/corrections';
import { figuresOf, samplesToCheck } from '@/libs/fermentation/figures';
import { originalGravity } from '@/libs/fermentation/original-gravity';
import { styleFit } from '@/libs/fermentation/style-fit';
import { summarise } from '@/libs/journal/summary';
import { anyLog } from '@/test/support/arbitraries';
import { aBatch, aLog, aReading, onDay, readingsOn } from '@/test/support/records';

const figures = (batch, days) => figuresOf(aBatch(batch), readingsOn(days));

test.each([
  ['the measured OG', { measuredOg: 1.055, targetOg: 1.05 }, { 0: 1.06 }, 1.055, 'measured'],
  ['the highest reading to the end of day 1', {}, { 0: 1.04, 1: 1.05, 2: 1.07 }, 1.05, 'reading'],
  [
    'not first runnings, far from the target',
    { targetOg: 1.05 },
    { 0: 1.085, 1: 1.052 },
    1.052,
    'reading',
  ],
  ['a reading exactly 0.015 from the target', { targetOg: 1.05 }, { 0: 1.035 }, 1.035, 'reading'],
  ['the target, with no early reading', { targetOg: 1.06 }, { 5: 1.03 }, 1.06, 'target'],
  ['the first reading, with nothing else', {}, { 4: 1.03, 6: 1.04 }, 1.03, 'reading'],
])('the OG is %s', (_, batch, days, sg, source) => {
  expect(figures(batch, days).og).toMatchObject({ sg, source });
});

test('a spike on day 3 is a sample to check, not the OG', () => {
  const result = figures({}, { 0: 1.064, 3: 1.107, 9: 1.012 });
  expect(result.og.sg).toBe(1.064);
  expect(result.abv.value).toBeCloseTo(6.825);
  expect([...samplesToCheck(result)]).toEqual(['batch-3-1.107']);
});

test('wort from before the OG reading takes no part', () => {
  const result = figures({}, { 0: 1.04, 1: 1.05, 5: 1.02 });
  expect(result.ferment.map(({ sg }) => sg)).toEqual([1.05, 1.02]);
  expect(samplesToCheck(result).size).toBe(0);
  expect(
    figures({ measuredOg: 1.06, ogReadingId: 'batch-3-1.06' }, { 0: 1.06, 3: 1.06, 5: 1.02 })
      .ferment,
  ).toHaveLength(2);
});

test.each([
  ['set by hand', { abv: 7, measuredOg: 1.05, measuredFg: 1.01 }, {}, { value: 7, source: 'hand' }],
  [
    'from a measured FG',
    { measuredFg: 1.01 },
    { 0: 1.05, 3: 1.03 },
    { value: expect.closeTo(5.25), source: 'gravities' },
  ],
  [
    'from the targets',
    { targetOg: 1.05, targetFg: 1.01 },
    { 0: 1.052 },
    { value: expect.closeTo(5.25), source: 'target' },
  ],
  ['missing for one lone reading', {}, { 0: 1.05 }, null],
  ['missing for an OG alone', { measuredOg: 1.05 }, {}, null],
  [
    'from a measured OG and one early reading',
    { measuredOg: 1.05 },
    { 1: 1.04 },
    { value: expect.closeTo(1.3125), source: 'gravities' },
  ],
])('ABV is %s', (_, batch, days, abv) => expect(figures(batch, days).abv).toEqual(abv));

test('no batch has a negative or unreal figure', () => {
  fc.assert(
    fc.property(anyLog(), (log) => {
      const { abv, attenuation } = summarise(log).figures;
      for (const figure of [abv?.value ?? 0, attenuation ?? 0]) {
        expect(figure).toBeGreaterThanOrEqual(0);
        expect(figure).toBeLessThan(Infinity);
      }
    }),
  );
});

describe('against American IPA', () => {
  const fit = (batch, days) => {
    const log = aLog({ styleId: 'american-ipa', ...batch }, readingsOn(days));
    return styleFit(log.batch, summarise(log));
  };

  test('a chip is judged at the precision shown', () => {
    expect(fit({}, { 0: 1.0704 }).og).toBe('inside');
    expect(fit({}, { 0: 1.0705 }).og).toBe('above');
  });

  test('only a fermenting batch is excused as unfinished', () => {
    const days = { 0: 1.06, 3: 1.03 };
    expect(fit({}, { ...days, 6: 1.03 }).latest).toBe('above');
    expect(fit({}, days)).toEqual({
      og: 'inside',
      latest: 'unfinished',
      attenuation: 'unfinished',
      abv: 'unfinished',
    });
    expect(fit({ status: 'packaged' }, days)).toMatchObject({
      latest: 'above',
      attenuation: 'below',
      abv: 'below',
    });
    expect(fit({}, { 0: 1.07, 9: 1.002 })).toMatchObject({
      latest: 'below',
      attenuation: 'above',
      abv: 'above',
    });
  });

  test('with no style there is no verdict', () =>
    expect(fit({ styleId: null }, { 0: 1.06 }).og).toBeNull());
});

test.each([
  ['no OG, day 1', {}, {}, onDay(1), 1.03, false],
  ['no OG, day 2', {}, {}, onDay(2), 1.03, true],
  ['a target only, day 0', { targetOg: 1.05 }, {}, onDay(0), 1.04, false],
  ['later and lower than the OG reading', {}, { 0: 1.05 }, onDay(1), 1.045, true],
  ['earlier than the OG reading', {}, { 0: 1.05 }, onDay(0, '09:00'), 1.04, false],
  ['later but higher', {}, { 0: 1.04 }, onDay(1), 1.05, false],
  ['a measured OG, day 1', { measuredOg: 1.05 }, {}, onDay(1), 1.045, true],
  ['a measured OG, before the boil', { measuredOg: 1.05 }, {}, onDay(0), 1.041, false],
  [
    'far below a measured OG, brew date left at today',
    { measuredOg: 1.05 },
    {},
    onDay(0),
    1.025,
    true,
  ],
])('whether fermentation has started: %s', (_, fields, days, takenAt, sg, started) => {
  const batch = aBatch(fields);
  expect(
    fermentationHasStarted(batch, originalGravity(batch, readingsOn(days)), { takenAt, sg }),
  ).toBe(started);
});

test('an alcohol-corrected reading follows the OG and never becomes it', () => {
  const brix = aReading(1, 1.5, { rawValue: 6.5, rawUnit: 'brix', alcoholCorrected: true });
  expect(originalGravity(aBatch(), [brix])).toBeNull();
  expect(followOriginalGravity(aBatch({ measuredOg: 1.04846 }), [brix])[0].sg).toBeCloseTo(
    1.011,
    4,
  );
  expect(followOriginalGravity(aBatch(), [brix])[0]).toBe(brix);
});

test.each([
  ['wort that has not moved', 1.07, 17.7, 1.07],
  ['wort above its target', 1.05, 15, 1.0586],
])('the alcohol correction leaves %s alone', (_, targetOg, rawValue, sg) => {
  const brix = aReading(3, 1, { rawValue, rawUnit: 'brix', alcoholCorrected: true });
  expect(followOriginalGravity(aBatch({ targetOg }), [brix])[0].sg).toBeCloseTo(sg, 3);
});
