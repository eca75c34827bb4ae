import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { toX, type Interval } from '@/libs/chart/frame';
import { pathOf } from '@/libs/chart/paths';
import { dayStep, ticksOf } from '@/libs/chart/ticks';

import { DayLabel } from './AxisLabels';
import type { Layer } from './layers';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Moving {
  /** The days in view, as the gesture changes them. */
  live: SharedValue<Interval>;
  width: number;
}

interface Props extends Moving {
  layers: Layer[];
  /** The view that the gesture started from. */
  view: Interval;
  height: number;
}

/** The traces and day labels, worked out again on the UI thread for each frame of a gesture. */
export function MovingPlot({ layers, live, view, width, height }: Props): ReactNode {
  // Labels are made for half a view either side, and again only when the gesture outruns them.
  const [labelled, setLabelled] = useState(view);
  const spare = (labelled[1] - labelled[0]) / 2;
  const from = labelled[0] - spare;
  const to = labelled[1] + spare;
  const step = dayStep(labelled, width);
  useAnimatedReaction(
    () => live.get()[0] < from || live.get()[1] > to || dayStep(live.get(), width) !== step,
    (outrun, already) => {
      if (outrun && !already) scheduleOnRN(setLabelled, live.get());
    },
  );

  return (
    <>
      <Svg width={width} height={height}>
        {layers.map((layer) => (
          <MovingPath key={layer.name} layer={layer} live={live} width={width} height={height} />
        ))}
      </Svg>
      {ticksOf([from, to], step).map((day) => (
        <MovingLabel key={day} day={day} live={live} width={width} />
      ))}
    </>
  );
}

function MovingPath({
  layer,
  live,
  width,
  height,
}: Moving & { layer: Layer; height: number }): ReactNode {
  const { shape, series, y, pen } = layer;
  const path = useAnimatedProps(() => ({
    d: pathOf(shape, series, { x: live.get(), y, width, height }),
  }));
  return <AnimatedPath animatedProps={path} {...pen} />;
}

function MovingLabel({ day, live, width }: Moving & { day: number }): ReactNode {
  const place = useAnimatedStyle(() => ({
    transform: [{ translateX: toX({ x: live.get(), width }, day) }],
  }));
  return (
    <Animated.View style={[styles.label, place]}>
      <DayLabel day={day} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', left: 0, bottom: 0 } });
