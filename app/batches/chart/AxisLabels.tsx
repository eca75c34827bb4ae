import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/text/Text';
import type { Axis } from '@/libs/chart/axes';
import { toX, toY, type Interval } from '@/libs/chart/frame';
import { dayStep, ticksOf } from '@/libs/chart/ticks';

export const DAY_AXIS_HEIGHT = 24;
const DAY_LABEL_WIDTH = 64;
const LARGEST_TEXT = 1.3;
const CHARACTER_WIDTH = 7;
const GAP = 5;

/** The room that an upright axis needs for its longest label. */
export function axisWidth({ ticks }: Axis, fontScale: number): number {
  const characters = Math.max(...ticks.map(({ label }) => label.length));
  return Math.ceil(characters * CHARACTER_WIDTH * Math.min(fontScale, LARGEST_TEXT)) + 2 + GAP;
}

interface AxisProps {
  axis: Axis;
  /** Gravity is on the left and temperature on the right. */
  side: 'left' | 'right';
  width: number;
  height: number;
}

export function AxisLabels({ axis, side, width, height }: AxisProps): ReactNode {
  return axis.ticks.map(({ value, label }, index) => (
    <Text
      key={index}
      variant="caption"
      color={side === 'left' ? 'muted' : 'temperature'}
      maxFontSizeMultiplier={LARGEST_TEXT}
      style={[
        styles[side],
        { width, [side]: -width, top: toY({ y: axis.range, height }, value) - 8 },
      ]}
    >
      {label}
    </Text>
  ));
}

export function DayLabels({ view, width }: { view: Interval; width: number }): ReactNode {
  return ticksOf(view, dayStep(view, width)).map((day, index) => (
    <DayLabel key={day} day={day} named={index === 0} x={toX({ x: view, width }, day)} />
  ));
}

export function DayLabel({
  day,
  named,
  x = 0,
}: {
  day: number;
  named?: boolean;
  x?: number;
}): ReactNode {
  return (
    <Text
      variant="caption"
      color="muted"
      centred
      maxFontSizeMultiplier={LARGEST_TEXT}
      style={[styles.day, { left: x - DAY_LABEL_WIDTH / 2 }]}
    >
      {`${named ? 'Day ' : ''}${day}`.replace('-', '−')}
    </Text>
  );
}

const styles = StyleSheet.create({
  left: { position: 'absolute', paddingRight: GAP, textAlign: 'right' },
  right: { position: 'absolute', paddingLeft: GAP },
  day: { position: 'absolute', bottom: 2, width: DAY_LABEL_WIDTH },
});
