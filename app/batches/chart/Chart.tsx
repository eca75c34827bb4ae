import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AfterFirstPaint } from '@/components/layout/AfterFirstPaint';
import { CARD_PADDING } from '@/components/layout/Card';
import { useContentWidth } from '@/components/layout/Columns';
import { axesFor } from '@/libs/chart/axes';
import type { ChartData } from '@/libs/chart/chart-data';
import { nearestPoint, toX, toY, type Interval } from '@/libs/chart/frame';
import { pathOf } from '@/libs/chart/paths';
import { spokenSummary } from '@/libs/chart/spoken-summary';
import type { BatchLog } from '@/libs/records/batch-log';
import { useUnits } from '@/providers/display';
import { useColors } from '@/providers/theme';

import { AxisLabels, axisWidth, DAY_AXIS_HEIGHT, DayLabels } from './AxisLabels';
import { Backdrop } from './Backdrop';
import { ChartGestures } from './ChartGestures';
import { layersOf } from './layers';
import { Tooltip } from './Tooltip';

interface Props {
  log: BatchLog;
  data: ChartData;
  /** The days in view. */
  view: Interval;
  onView: (view: Interval) => void;
}

/** The plot. At rest it is plain SVG; during a gesture, a twin on the UI thread takes its place. */
export function Chart({ log, data, view, onView }: Props): ReactNode {
  const units = useUnits();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [moving, setMoving] = useState(false);
  const [touchedId, setTouchedId] = useState<string>();

  const axes = axesFor(data, view, units);
  const left = axisWidth(axes.gravity, fontScale);
  const right = axes.temperature ? axisWidth(axes.temperature, fontScale) : 0;
  const whole = useContentWidth() - 2 * CARD_PADDING;
  const size = { width: whole - left - right, height: Math.max(180, Math.round(whole * 0.45)) };
  const frame = { ...size, x: view, y: axes.gravity.range };
  const layers = layersOf(data, axes, colors);

  const touchedIndex = log.readings.findIndex(({ id }) => id === touchedId);
  const touched = log.readings[touchedIndex];
  const at = {
    x: toX(frame, data.gravity.xs[touchedIndex] ?? 0),
    y: toY(frame, data.gravity.ys[touchedIndex] ?? 0),
  };

  function touch(x: number, y: number): void {
    const id = log.readings[nearestPoint(data.gravity, frame, { x, y }) ?? -1]?.id;
    setTouchedId((before) => (before === id ? undefined : id));
  }

  function settle(next: Interval): void {
    setMoving(false);
    onView(next);
  }

  return (
    <View style={{ marginLeft: left, width: size.width, height: size.height + DAY_AXIS_HEIGHT }}>
      <View
        role="img"
        accessible
        aria-label={spokenSummary(log, units)}
        style={StyleSheet.absoluteFill}
      >
        <Svg {...size}>
          <Backdrop data={data} axes={axes} {...size} />
          {!moving &&
            layers.map(({ name, shape, series, y, pen }) => (
              <Path key={name} d={pathOf(shape, series, { ...frame, y })} {...pen} />
            ))}
        </Svg>
        <AxisLabels axis={axes.gravity} side="left" width={left} height={size.height} />
        {axes.temperature && (
          <AxisLabels axis={axes.temperature} side="right" width={right} height={size.height} />
        )}
        {!moving && <DayLabels view={view} width={size.width} />}
      </View>
      <AfterFirstPaint>
        <ChartGestures
          {...size}
          view={view}
          whole={data.days}
          layers={moving ? layers : null}
          onTouch={touch}
          onMove={() => setMoving(true)}
          onSettle={settle}
        />
      </AfterFirstPaint>
      {touched && !moving && at.x >= 0 && at.x <= size.width && (
        <Tooltip reading={touched} brewDate={log.batch.brewDate} {...at} {...size} />
      )}
    </View>
  );
}
