import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CARD_PADDING } from '@/components/layout/Card';
import { Text } from '@/components/text/Text';
import { axisTicks } from '@/libs/chart/axes';
import { toX, toY, type Interval } from '@/libs/chart/frame';
import { dayStep, ticksOf } from '@/libs/chart/ticks';
import { useUnits } from '@/providers/display';

export const DAY_AXIS_HEIGHT = 24;
const AXIS_WIDTH = 40;
const DAY_LABEL_WIDTH = 64;
const LARGEST_TEXT = 1.3;
const GAP = 5;

/** The room that an upright axis takes beside the plot. */
export function useAxisWidth(): number {
  return Math.round(AXIS_WIDTH * Math.min(useWindowDimensions().fontScale, LARGEST_TEXT));
}

interface AxisProps {
  /** Gravity is on the left and temperature on the right. */
  quantity: 'gravity' | 'temperature';
  range: Interval;
  height: number;
}

export function AxisLabels({ quantity, range, height }: AxisProps): ReactNode {
  const units = useUnits();
  // A long label, such as "12.5°Bx", runs on into the card's padding.
  const width = useAxisWidth() + CARD_PADDING;
  const side = quantity === 'gravity' ? 'left' : 'right';
  return axisTicks(quantity, range, units).map(({ value, label }, index) => (
    <Text
      key={index}
      variant="caption"
      color={side === 'left' ? 'muted' : 'temperature'}
      maxFontSizeMultiplier={LARGEST_TEXT}
      style={[styles[side], { width, [side]: -width, top: toY({ y: range, height }, value) - 8 }]}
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
