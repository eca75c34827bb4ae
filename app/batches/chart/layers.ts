import type { PathProps } from 'react-native-svg';

import type { Axes } from '@/libs/chart/axes';
import type { ChartData } from '@/libs/chart/chart-data';
import type { Interval, Series } from '@/libs/chart/frame';
import type { Shape } from '@/libs/chart/paths';
import type { Colors } from '@/theme/colors';

type Pen = Pick<
  PathProps,
  'fill' | 'fillOpacity' | 'stroke' | 'strokeWidth' | 'strokeDasharray' | 'strokeLinejoin'
>;
export type PenName =
  | 'gravity'
  | 'dots'
  | 'noted'
  | 'forecastLine'
  | 'forecastArea'
  | 'compared'
  | 'temperature'
  | 'targetFg'
  | 'styleFg'
  | 'yeastTemperature';

/** How each thing is drawn, on the chart and in its legend alike. No two differ by colour alone. */
export function pensOf(colors: Colors): Record<PenName, Pen> {
  const line = (stroke: string, strokeWidth: number, strokeDasharray?: string): Pen => ({
    fill: 'none',
    stroke,
    strokeWidth,
    strokeDasharray,
    strokeLinejoin: 'round',
  });
  return {
    gravity: line(colors.primary, 2.5),
    dots: { ...line(colors.primary, 2), fill: colors.surface },
    noted: { ...line(colors.surface, 1), fill: colors.primary },
    forecastLine: line(colors.primary, 1.5, '3 4'),
    forecastArea: { fill: colors.primary, fillOpacity: 0.16 },
    compared: line(colors.compared, 2, '9 3 2 3'),
    temperature: line(colors.temperature, 1.25),
    targetFg: line(colors.text, 1.25, '6 4'),
    styleFg: { ...line(colors.good, 0.75), fill: colors.good, fillOpacity: 0.12 },
    yeastTemperature: { fill: colors.temperature, fillOpacity: 0.09 },
  };
}

/** Something that moves when the chart is zoomed or dragged. */
export interface Layer {
  name: string;
  shape: Shape;
  series: Series;
  /** The range of the axis that it is read against. */
  y: Interval;
  pen: Pen;
}

/** From the back to the front. */
export function layersOf(data: ChartData, axes: Axes, colors: Colors): Layer[] {
  const pens = pensOf(colors);
  const layer = (name: PenName, shape: Shape, series: Series, y = axes.gravity): Layer => ({
    name,
    // A line through one point would draw nothing.
    shape: shape === 'line' && series.xs.length === 1 ? 'dots' : shape,
    series,
    y,
    pen: pens[name],
  });
  return [
    layer('forecastArea', 'area', data.forecastArea),
    layer('temperature', 'line', data.temperature, axes.temperature ?? undefined),
    layer('compared', 'line', data.compared),
    layer('forecastLine', 'line', data.forecastLine),
    layer('gravity', 'line', data.gravity),
    layer('dots', 'dots', data.gravity),
    layer('noted', 'diamonds', data.noted),
  ].filter(({ series }) => series.xs.length > 0);
}
