import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AfterFirstPaint } from '@/components/layout/AfterFirstPaint';
import { CARD_PADDING } from '@/components/layout/Card';
import { useContentWidth } from '@/components/layout/Columns';
import { axesFor } from '@/libs/chart/axes';
import type { ChartData } from '@/libs/chart/chart-data';
import { nearestPoint, toX, toY, type Interval } from '@/libs/chart/frame';
import type { BatchLog } from '@/libs/records/batch-log';
import { useColors } from '@/providers/theme';

import { DAY_AXIS_HEIGHT, useAxisWidth } from './AxisLabels';
import { ChartGestures } from './ChartGestures';
import { layersOf } from './layers';
import { StillPlot } from './StillPlot';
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
  const colors = useColors();
  const left = useAxisWidth();
  const whole = useContentWidth() - 2 * CARD_PADDING;
  const [moving, setMoving] = useState(false);
  const [touchedId, setTouchedId] = useState<string>();

  const axes = axesFor(data, view);
  const right = axes.temperature ? left : 0;
  const size = { width: whole - left - right, height: Math.max(180, Math.round(whole * 0.45)) };
  const frame = { ...size, x: view, y: axes.gravity };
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
      <StillPlot log={log} data={data} axes={axes} frame={frame} layers={moving ? null : layers} />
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
