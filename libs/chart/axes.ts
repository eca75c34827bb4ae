import { formatAmount } from '@/libs/units/format';
import { toShown, unitOf, type Quantity, type Units } from '@/libs/units/quantities';
import { UNITS } from '@/libs/units/unit-table';

import type { ChartData } from './chart-data';
import { extentOf, type Interval, type Series } from './frame';
import { visibleRange } from './thin';
import { roundStep, ticksOf } from './ticks';

export interface Axis {
  range: Interval;
  ticks: { value: number; label: string }[];
}

export interface Axes {
  gravity: Axis;
  temperature: Axis | null;
}

/** The least that each axis spans, so that a flat line doesn't turn noise into mountains. */
const LEAST_SPAN = { gravity: [1, 1.008], temperature: [0, 4] } as const;
const MOST_TICKS = 7;

/** The upright axes, fitted to what is in view and to the reference lines. */
export function axesFor(data: ChartData, view: Interval, units: Units): Axes {
  const { forecastArea: area } = data;
  const gravities = [
    ...valuesNear(data.gravity, view),
    ...valuesNear(data.compared, view),
    ...area.ys.filter(
      (_, index) => (area.xs[index] ?? 0) >= view[0] && (area.xs[index] ?? 0) <= view[1],
    ),
    ...(data.styleFg ?? []),
    ...(data.targetFg === null ? [] : [data.targetFg]),
  ];
  const degrees = [...valuesNear(data.temperature, view), ...(data.yeastTemperature ?? [])];
  return {
    gravity: axisOf('gravity', gravities, units),
    temperature: degrees.length > 0 ? axisOf('temperature', degrees, units) : null,
  };
}

function valuesNear(series: Series, view: Interval): number[] {
  const [first, last] = visibleRange(series, view);
  return series.ys.slice(first, last + 1);
}

function axisOf(
  quantity: Quantity & keyof typeof LEAST_SPAN,
  values: number[],
  units: Units,
): Axis {
  const [low, high] = LEAST_SPAN[quantity];
  const range = extentOf(
    values,
    toShown(quantity, high, units) - toShown(quantity, low, units),
    0.07,
  );
  const unit = unitOf(quantity, units);
  const { bare, symbol } = UNITS[unit];
  const ticks = ticksOf(range, roundStep(range, MOST_TICKS));
  const decimals = ticks.every(Number.isInteger) && !bare ? 0 : undefined;
  return {
    range,
    ticks: ticks.map((value) => ({
      value,
      label: formatAmount(value, unit, decimals) + (bare ? '' : symbol),
    })),
  };
}
