import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Interval } from '@/libs/chart/frame';
import { middleOf, panned, zoomed } from '@/libs/chart/zoom';

import type { Layer } from './layers';
import { MovingPlot } from './MovingPlot';

/** A drag belongs to the chart once it has gone this far sideways, and to the page if upright. */
const DRAG_SLOP = 10;

interface Props {
  width: number;
  height: number;
  view: Interval;
  whole: Interval;
  /** What to draw while a gesture lasts. */
  layers: Layer[] | null;
  onTouch: (x: number, y: number) => void;
  onMove: () => void;
  onSettle: (view: Interval) => void;
}

/** Touch, pinch and drag over the plot. React hears only of a gesture's start and its end. */
export function ChartGestures({
  width,
  height,
  view,
  whole,
  layers,
  onTouch,
  onMove,
  onSettle,
}: Props): ReactNode {
  const live = useSharedValue(view);
  const focus = useSharedValue(0.5);
  const running = useSharedValue(0);
  const [from, to] = view;
  useEffect(() => live.set([from, to]), [from, live, to]);

  function start(): void {
    'worklet';
    running.set(running.get() + 1);
    scheduleOnRN(onMove);
  }

  function end(): void {
    'worklet';
    running.set(running.get() - 1);
    if (running.get() === 0) scheduleOnRN(onSettle, live.get());
  }

  const pinch = Gesture.Pinch()
    .withTestId('chart-pinch')
    // Not the event's focalX, which a browser measures from the page and a phone from the view.
    .onTouchesDown(({ allTouches }) => {
      'worklet';
      focus.set(middleOf(allTouches) / width);
    })
    .onStart(start)
    .onChange(({ scaleChange }) => {
      'worklet';
      live.set(zoomed(live.get(), scaleChange, focus.get(), whole));
    })
    .onEnd(end);

  const drag = Gesture.Pan()
    .enabled(view !== whole)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .averageTouches(true)
    .onStart(start)
    .onChange(({ changeX }) => {
      'worklet';
      live.set(panned(live.get(), -changeX / width, whole));
    })
    .onEnd(end);

  const tap = Gesture.Tap()
    .withTestId('chart-tap')
    .maxDistance(DRAG_SLOP)
    .runOnJS(true)
    .onEnd(({ x, y }) => onTouch(x, y));

  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(pinch, drag), tap)}
      touchAction="pan-y"
    >
      <View aria-hidden collapsable={false} style={styles.surface}>
        {layers && (
          <MovingPlot layers={layers} live={live} view={view} width={width} height={height} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
