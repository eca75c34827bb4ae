import { formatAmount } from '@/libs/units/format';
import { toShown, unitOf, type Quantity, type Units } from '@/libs/units/quantities';
import { UNITS } from '@/libs/units/unit-table';

import type { ChartData } from './chart-data';
import { extentOf, type Interval, type Series } from './frame';
import { visibleRange } from './thin';
import { roundStep, ticksOf } from './ticks';

/** What the upright axes span, in SG and °C. A unit switch moves their ticks and nothing else. */
export interface Axes {
  gravity: Interval;
  temperature: Interval | null;
}

/** The least that each axis spans, so that a flat line doesn't turn noise into mountains. */
const LEAST_SPAN = { gravity: 0.008, temperature: 4 };
const MARGIN = 0.07;
const MOST_TICKS = 7;

/** Fits the axes to what is in view and to the reference lines. */
export function axesFor(data: ChartData, view: Interval): Axes {
  const { xs, ys } = data.forecastArea;
  const inView = (day = NaN): boolean => day >= view[0] && day <= view[1];
  const gravities = [
    ...valuesNear(data.gravity, view),
    ...valuesNear(data.compared, view),
    ...ys.filter((_, index) => inView(xs[index])),
    ...(data.styleFg ?? []),
    ...(data.targetFg === null ? [] : [data.targetFg]),
  ];
  const degrees = [...valuesNear(data.temperature, view), ...(data.yeastTemperature ?? [])];
  return {
    gravity: extentOf(gravities, LEAST_SPAN.gravity, MARGIN),
    temperature: degrees.length > 0 ? extentOf(degrees, LEAST_SPAN.temperature, MARGIN) : null,
  };
}

function valuesNear(series: Series, view: Interval): number[] {
  const [first, last] = visibleRange(series, view);
  return series.ys.slice(first, last + 1);
}

/** Ticks that are round in the current unit, each with the stored value that it stands at. */
export function axisTicks(
  quantity: Quantity,
  [low, high]: Interval,
  units: Units,
): { value: number; label: string }[] {
  const unit = unitOf(quantity, units);
  const { bare, symbol, toBase } = UNITS[unit];
  const shown = [toShown(quantity, low, units), toShown(quantity, high, units)] as const;
  const amounts = ticksOf(shown, roundStep(shown, MOST_TICKS));
  const decimals = amounts.every(Number.isInteger) && !bare ? 0 : undefined;
  return amounts.map((amount) => ({
    value: toBase(amount, units.brixWCF),
    label: formatAmount(amount, unit, decimals) + (bare ? '' : symbol),
  }));
}
