import fc from 'fast-check';

import { axesFor, axisTicks } from '@/libs/chart/axes';
import { chartData } from '@/libs/chart/chart-data';
import { nearestPoint } from '@/libs/chart/frame';
import { pathOf } from '@/libs/chart/paths';
import { thin } from '@/libs/chart/thin';
import { dayStep, ticksOf } from '@/libs/chart/ticks';
import { panned, zoomed } from '@/libs/chart/zoom';
import { outlookOf } from '@/libs/journal/outlook';
import { anyLog, anyUnits } from '@/test/support/arbitraries';
import { aLog, METRIC, readingsOn } from '@/test/support/records';

const SIZE = { width: 300, height: 180 };
const NO_EXTRAS = { forecast: null, compared: null, showTemperature: false };

function labels(log, units = METRIC, view?) {
  const data = chartData(log, NO_EXTRAS);
  return axisTicks('gravity', axesFor(data, view ?? data.days).gravity, units).map(
    ({ label }) => label,
  );
}

describe('the gravity axis', () => {
  const log = aLog({}, readingsOn({ 0: 1.06, 2: 1.045, 4: 1.03, 6: 1.029, 8: 1.028 }));

  test('hugs the readings when there is no target or style', () => {
    expect(labels(log)).toEqual(['1.030', '1.040', '1.050', '1.060']);
    expect(chartData(log, NO_EXTRAS)).toMatchObject({ targetFg: null, styleFg: null });
  });

  test('has round ticks in the current unit', () => {
    expect(labels(log, { ...METRIC, gravityUnit: 'plato' })).toEqual([
      '8°P',
      '10°P',
      '12°P',
      '14°P',
    ]);
  });

  test('reaches the target, and fits the view when zoomed', () => {
    expect(labels({ ...log, batch: { ...log.batch, targetFg: 1.01 } })[0]).toBe('1.010');
    expect(labels(log, METRIC, [5, 9])).toEqual(['1.026', '1.028', '1.030', '1.032']);
  });
});

test('a compared batch lies by its own days since brew date', () => {
  const compared = aLog({ brewDate: '2027-03-11' }, readingsOn({ 10: 1.05, 12: 1.03 }));
  const data = chartData(aLog({}, readingsOn({ 0: 1.06, 1: 1.05 })), { ...NO_EXTRAS, compared });
  expect(data.compared.xs).toEqual([0.5, 2.5]);
});

test('any log gives a chart with every reading inside it and distinct ticks', () => {
  fc.assert(
    fc.property(anyLog(2), anyUnits, (log, units) => {
      const data = chartData(log, {
        forecast: outlookOf(log),
        compared: null,
        showTemperature: true,
      });
      const { gravity } = axesFor(data, data.days);
      const ticks = axisTicks('gravity', gravity, units);
      const inside = (values, [from, to]) => values.every((value) => value > from && value < to);

      expect(inside(data.gravity.xs, data.days) && inside(data.gravity.ys, gravity)).toBe(true);
      expect(new Set(ticks.map(({ label }) => label)).size).toBe(ticks.length);
      expect(ticks.length).toBeGreaterThanOrEqual(2);
      expect(ticksOf(data.days, dayStep(data.days, SIZE.width)).length).toBeGreaterThanOrEqual(2);
      expect(pathOf('line', data.gravity, { ...SIZE, x: data.days, y: gravity })).toMatch(
        /^[ML\d. ]+$/,
      );
    }),
  );
});

describe('2,000 readings', () => {
  const xs = Array.from({ length: 2000 }, (_, index) => index / 100);
  const frame = { ...SIZE, x: [0, 20], y: [0.9, 1.2] };

  test('are thinned without losing a spike, up or down', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1999 }), fc.constantFrom(-0.01, 0.01), (at, spike) => {
        const ys = xs.map((x, index) => 1.06 - x / 400 + (index === at ? spike : 0));
        const kept = thin({ xs, ys }, frame);
        expect(kept).toContain(at);
        expect(kept.length).toBeLessThanOrEqual(SIZE.width + 4);
      }),
    );
  });

  test('get their dots back when zoomed in far enough', () => {
    const series = { xs, ys: xs.map((x) => 1.06 - x / 400) };
    expect(pathOf('dots', series, frame)).not.toContain('a');
    expect(pathOf('dots', series, { ...frame, x: [5, 5.2] })).toContain('a');
  });
});

test('a touch picks the nearest point, also among equal timestamps', () => {
  const series = { xs: [1, 5, 5], ys: [9, 2, 8] };
  const frame = { width: 100, height: 100, x: [0, 10], y: [0, 10] };
  expect(nearestPoint(series, frame, { x: 52, y: 75 })).toBe(1);
  expect(nearestPoint(series, frame, { x: 52, y: 25 })).toBe(2);
  expect(nearestPoint(series, { ...frame, x: [6, 10] }, { x: 5, y: 25 })).toBeNull();
});

test('zoom keeps the day under the fingers in place', () => {
  expect(zoomed([0, 10], 2, 0.8, [0, 10])).toEqual([4, 9]);
});

test('no run of pinches and drags leaves the data or collapses the view', () => {
  const share = fc.double({ min: -2, max: 2, noNaN: true });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.double({ min: 0, max: 50, noNaN: true }), share, share)),
      (moves) => {
        const whole = [-1, 260];
        const [from, to] = moves.reduce(
          (view, [scale, focus, by]) => panned(zoomed(view, scale, focus, whole), by, whole),
          whole,
        );
        expect(from >= -1 && to <= 260 + 1e-9 && to - from > 0.49).toBe(true);
      },
    ),
  );
});
