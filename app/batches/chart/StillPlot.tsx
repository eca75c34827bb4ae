import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Axes } from '@/libs/chart/axes';
import type { ChartData } from '@/libs/chart/chart-data';
import type { Frame } from '@/libs/chart/frame';
import { pathOf } from '@/libs/chart/paths';
import { spokenSummary } from '@/libs/chart/spoken-summary';
import type { BatchLog } from '@/libs/records/batch-log';
import { useUnits } from '@/providers/display';

import { AxisLabels, DayLabels } from './AxisLabels';
import { Backdrop } from './Backdrop';
import type { Layer } from './layers';

interface Props {
  log: BatchLog;
  data: ChartData;
  axes: Axes;
  frame: Frame;
  /** Null during a gesture, when `MovingPlot` draws them and the days. */
  layers: Layer[] | null;
}

export function StillPlot({ log, data, axes, frame, layers }: Props): ReactNode {
  const units = useUnits();
  const { width, height } = frame;
  return (
    <View
      role="img"
      accessible
      aria-label={spokenSummary(log, units)}
      style={StyleSheet.absoluteFill}
    >
      <Svg width={width} height={height}>
        <Backdrop data={data} axes={axes} frame={frame} />
        {layers?.map(({ name, shape, series, y, pen }) => (
          <Path key={name} d={pathOf(shape, series, { ...frame, y })} {...pen} />
        ))}
      </Svg>
      <AxisLabels quantity="gravity" range={axes.gravity} height={height} />
      {axes.temperature && (
        <AxisLabels quantity="temperature" range={axes.temperature} height={height} />
      )}
      {layers && <DayLabels view={frame.x} width={width} />}
    </View>
  );
}
