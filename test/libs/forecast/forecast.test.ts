import fc from 'fast-check';

import type { Row } from '@/bench/forecast/logs';
import { dayOf, replay } from '@/bench/forecast/replay';
import { flagsOf, type FlagContext } from '@/libs/fermentation/flags';
import { forecastOf } from '@/libs/forecast/forecast';
import type { Batch } from '@/libs/records/batch';

/** "0:50 2:31" is 1.050 at the start and 1.031 two days on. */
const log = (text: string): Row[] =>
  text.split(' ').map((pair) => {
    const [day = 0, points = 0] = pair.split(':').map(Number);
    return { hours: day * 24, sg: 1 + points / 1000 };
  });

/** A sensor's log of a beer on its way from 1.060 to 1.012. */
const sensor = (count: number, days: number): Row[] =>
  Array.from({ length: count }, (_, index) => {
    const day = (days * index) / (count - 1);
    return { hours: day * 24, sg: 1.012 + 0.048 * 0.5 ** ((day / 2) ** 1.5) };
  });

function forecast(rows: Row[], fields?: Partial<Batch>, yeast?: FlagContext['yeast']) {
  const context = { ...replay(rows, fields), yeast };
  return forecastOf(context, flagsOf(context));
}

function estimate(...input: Parameters<typeof forecast>) {
  const result = forecast(...input);
  if (result.kind === 'none') throw new Error(`No forecast: ${result.why}`);
  return result;
}

const pointsOff = (sg: number, truth: number) => Math.abs(sg - truth) * 1000;
const rated = (attenMin: number, attenMax: number) => ({ attenMin, attenMax, diastatic: false });

describe('an estimate', () => {
  test.each([5, 2000])('from %i readings holds the true FG, ABV and finish', (count) => {
    const { fg, abv, finishDay } = estimate(sensor(count, 4));
    expect(pointsOff(fg.mid, 1.012)).toBeLessThan(2);
    for (const [span, truth] of [
      [fg, 1.012],
      [abv, 6.3],
      [finishDay, 6],
    ] as const) {
      expect(span.low).toBeLessThan(truth);
      expect(span.high).toBeGreaterThan(truth);
    }
  });

  test('narrows as the fall slows', () => {
    const early = estimate(sensor(4, 3)).fg;
    const late = estimate(sensor(9, 8)).fg;
    expect(late.high - late.low).toBeLessThan((early.high - early.low) / 2);
  });

  test('leans on the target FG and on the yeast while gravity falls fast', () => {
    const rows = log('0:60 1:50 2:36 3:24');
    const usual = estimate(rows).fg.mid;
    expect(estimate(rows, { targetFg: 1.004 }).fg.mid).toBeLessThan(usual - 0.004);
    expect(estimate(rows, {}, rated(88, 96)).fg.mid).toBeLessThan(usual - 0.004);
    expect(estimate(rows, {}, rated(66, 72)).fg.mid).toBeGreaterThan(usual + 0.002);
  });

  test.each([
    ['a target far too low', { targetFg: 0.998 }, undefined],
    ['a target far too high', { targetFg: 1.03 }, undefined],
    ['a yeast rated far too high', {}, rated(95, 100)],
    ['a yeast rated far too low', {}, rated(45, 50)],
  ])('follows slowing readings against %s', (_, fields, yeast) => {
    const { fg } = estimate(log('0:60 1:38 2:26 3:20 4:17.5 5:16.7'), fields, yeast);
    expect(pointsOff(fg.mid, 1.016)).toBeLessThan(2);
  });

  test.each([{ measuredOg: 1.06 }, { targetOg: 1.06 }])(
    'starts from %j with no OG reading',
    (og) => {
      expect(estimate(log('2:36 4:20'), og)).toEqual(estimate(log('0:60 2:36 4:20')));
    },
  );

  test('is the same when the brew date is later than the readings', () => {
    const rows = log('0:60 2:36 4:20');
    const late = estimate(rows, { brewDate: '2025-01-16' });
    expect(late.fg).toEqual(estimate(rows).fg);
    expect(late.finishDay.mid).toBeCloseTo(estimate(rows).finishDay.mid - 10);
  });

  test.each([
    ['a high spike', '0:60 2:36 3:58 4:20 5:17'],
    ['a low spike', '0:60 2:36 3:2 4:20 5:17'],
    ['repeats at one time', '0:60 0:60 2:36 4:20 4:20 5:17 5:17'],
    ['wort from before the boil', '-0.2:48 0:60 2:36 4:20 5:17'],
  ])('is unmoved by %s', (_, text) => {
    expect(estimate(log(text))).toEqual(estimate(log('0:60 2:36 4:20 5:17')));
  });

  test.each([1.1, 0.995])('outvotes a sensor’s last reading of %f', (sg) => {
    const { fg } = estimate([...sensor(96, 4), { hours: 97, sg }]);
    expect(pointsOff(fg.mid, 1.012)).toBeLessThan(2);
  });

  test('keeps to the time scale of a 260-day mead', () => {
    const { fg, finishDay, curve } = estimate(log('0:110 30:70 90:35 180:15 260:10'), {
      targetFg: 1,
    });
    expect(pointsOff(fg.mid, 1.007)).toBeLessThan(3);
    expect(finishDay.mid).toBeGreaterThan(270);
    expect(curve.at(-1)?.day).toBeLessThan(400);
  });
});

test.each([
  ['too-early', 'one reading', '0:50', {}],
  ['too-early', 'two readings', '0:50 4:15', {}],
  ['too-early', 'three readings at one time', '0:50 0:30 0:15', {}],
  ['too-early', 'a fall that has barely begun', '0:50 1:47 2:43', {}],
  ['too-early', 'a lag', '0:50 1:50 2:50', {}],
  ['too-early', 'a lull of a few hours', '0:84 0.4:63 0.7:61 1:61', {}],
  ['stalled', 'a stall', '0:60 2:35 4:30 6:30', {}],
  ['stalled', 'a stop above target', '0:110 18:40 28:20 34:20', { targetFg: 1 }],
  ['rising', 'a rise', '0:50 2:30 4:15 5:22', {}],
  ['steady', 'three level days', '0:50 2:25 5:11 8:11', {}],
  ['steady', 'a stop at a high target', '0:60 2:35 4:30 6:30', { targetFg: 1.03 }],
  ['measured', 'a measured FG', '0:50 2:30 4:15', { measuredFg: 1.01 }],
  ['measured', 'the last reading as the measured FG', '0:50 2:30 4:15', { measuredFg: 1.015 }],
])('says %s for %s', (why, _, text, fields) => {
  expect(forecast(log(text), fields)).toEqual({ kind: 'none', why });
});

test('a batch with no readings is too early', () => {
  expect(forecast([], { targetOg: 1.05 })).toEqual({ kind: 'none', why: 'too-early' });
});

test('any log gives none, or ordered finite ranges and a curve that never rises', () => {
  const step = fc.record({
    hours: fc.oneof(fc.constant(0), fc.nat(72), fc.nat(2000)),
    fall: fc.integer({ min: -6, max: 30 }),
  });
  const gravity = fc.integer({ min: 990, max: 1200 }).map((value) => value / 1000);
  const fields = fc.record({
    targetFg: fc.option(gravity),
    measuredOg: fc.option(gravity, { freq: 2 }),
  });
  let estimates = 0;

  fc.assert(
    fc.property(gravity, fc.array(step, { minLength: 3 }), fields, (og, steps, batch) => {
      let row = { hours: -24, sg: og };
      const rows = steps.map(({ hours, fall }) => {
        row = { hours: row.hours + hours, sg: Math.max(0.99, row.sg - fall / 1000) };
        return row;
      });
      const result = forecast(rows, batch);
      if (result.kind === 'none') return;
      estimates += 1;

      const { fg, abv, finishDay, curve } = result;
      const disordered = [fg, abv, finishDay, ...curve].filter(
        ({ low, mid, high }) => !(Number.isFinite(low + high) && low <= mid && mid <= high),
      );
      const risen = curve.filter((point, index) => {
        const { low, mid, high } = curve[index - 1] ?? point;
        return point.low > low || point.mid > mid || point.high > high;
      });
      expect([...disordered, ...risen]).toEqual([]);
      expect(fg.low).toBeGreaterThanOrEqual(0.99);
      expect(curve[0]?.day).toBeCloseTo(dayOf(row.hours));
      expect(curve.at(-1)?.day).toBeGreaterThan(finishDay.mid);
    }),
    { numRuns: 1000 },
  );
  expect(estimates).toBeGreaterThan(200);
});
