import { daysSince } from '@/libs/dates/calendar';
import type { Forecast } from '@/libs/forecast/forecast';
import { summarise } from '@/libs/journal/summary';
import type { BatchLog } from '@/libs/records/batch-log';
import type { Reading } from '@/libs/records/reading';

import { extentOf, type Interval, type Series } from './frame';

/** All that the chart draws, in days since the brew date, SG and °C. */
export interface ChartData {
  /** One point for each reading, in the same order. */
  gravity: Series;
  /** The readings that have a note. */
  noted: Series;
  forecastLine: Series;
  forecastArea: Series;
  compared: Series;
  temperature: Series;
  targetFg: number | null;
  styleFg: Interval | null;
  yeastTemperature: Interval | null;
  /** The view when it is not zoomed. */
  days: Interval;
}

interface Options {
  forecast: Forecast | null;
  compared: BatchLog | null;
  showTemperature: boolean;
}

const NO_POINTS: Series = { xs: [], ys: [] };
/** The axis starts at day 0 unless that would squeeze the readings into less than this of it. */
const LEAST_FILL = 0.25;

export function chartData(
  log: BatchLog,
  { forecast, compared, showTemperature }: Options,
): ChartData {
  const { style, yeast } = summarise(log);
  const curve = forecast?.kind === 'estimate' ? forecast.curve : [];
  const back = [...curve].reverse();

  const traces = {
    gravity: seriesOf(log, ({ sg }) => sg),
    forecastLine: { xs: curve.map(({ day }) => day), ys: curve.map(({ mid }) => mid) },
    compared: compared ? seriesOf(compared, ({ sg }) => sg) : NO_POINTS,
  };
  return {
    ...traces,
    noted: seriesOf(log, ({ sg, note }) => (note.trim() ? sg : null)),
    forecastArea: {
      xs: [...curve, ...back].map(({ day }) => day),
      ys: [...curve.map(({ high }) => high), ...back.map(({ low }) => low)],
    },
    temperature: showTemperature ? seriesOf(log, ({ sampleTempC }) => sampleTempC) : NO_POINTS,
    targetFg: log.batch.targetFg,
    styleFg: style ? [style.fgMin, style.fgMax] : null,
    yeastTemperature: showTemperature && yeast ? [yeast.tempMinC, yeast.tempMaxC] : null,
    days: wholeView(
      Object.values(traces).flatMap(({ xs }) => [...xs.slice(0, 1), ...xs.slice(-1)]),
    ),
  };
}

/** A point for each reading that has a value. */
export function seriesOf(
  { batch, readings }: BatchLog,
  valueOf: (reading: Reading) => number | null,
): Series {
  const series = { xs: [] as number[], ys: [] as number[] };
  for (const reading of readings) {
    const value = valueOf(reading);
    if (value === null) continue;
    series.xs.push(daysSince(batch.brewDate, reading.takenAt));
    series.ys.push(value);
  }
  return series;
}

function wholeView(days: number[]): Interval {
  const [first, last] = [Math.min(...days), Math.max(...days)];
  const fromBrewDay = first > 0 && last - first >= last * LEAST_FILL;
  return extentOf([fromBrewDay ? 0 : first, last], 1, 0.04);
}
