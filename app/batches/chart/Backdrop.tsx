import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { Axes, Axis } from '@/libs/chart/axes';
import type { ChartData } from '@/libs/chart/chart-data';
import { toY, type Interval } from '@/libs/chart/frame';
import { useColors } from '@/providers/theme';

import { pensOf } from './layers';

interface Props {
  data: ChartData;
  axes: Axes;
  width: number;
  height: number;
}

/** What runs right across the plot and so never moves: the grid, the bands and the target. */
export function Backdrop({ data, axes, width, height }: Props): ReactNode {
  const colors = useColors();
  const pens = pensOf(colors);
  const level = ({ range }: Axis, value: number): number => toY({ y: range, height }, value);
  const rule = (value: number): string => `M0 ${level(axes.gravity, value)}H${width}`;
  // Its sides lie just outside the plot, so only the top and bottom edges are drawn.
  const band = (axis: Axis, [low, high]: Interval): string =>
    `M-2 ${level(axis, low)}H${width + 2}V${level(axis, high)}H-2z`;

  return (
    <>
      <Path
        d={axes.gravity.ticks.map(({ value }) => rule(value)).join('')}
        stroke={colors.divider}
      />
      <Path d={`M0.5 0V${height - 0.5}H${width}`} fill="none" stroke={colors.fieldEdge} />
      {axes.temperature && data.yeastTemperature && (
        <Path d={band(axes.temperature, data.yeastTemperature)} {...pens.yeastTemperature} />
      )}
      {data.styleFg && <Path d={band(axes.gravity, data.styleFg)} {...pens.styleFg} />}
      {data.targetFg !== null && <Path d={rule(data.targetFg)} {...pens.targetFg} />}
    </>
  );
}
