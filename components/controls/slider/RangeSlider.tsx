import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useContentWidth } from '@/components/layout/Columns';
import type { Span } from '@/libs/catalogue/filters';
import { movedBy, movedTo, type End, type Scale } from '@/libs/catalogue/slider-scale';
import { SIZE } from '@/theme/space';

import { adjustable } from './adjustable';
import { KNOB, Thumb } from './Thumb';
import { Track } from './Track';

/** A drag is the slider's after this far sideways, and the page's after this far upright. */
const SLOP = { x: 4, y: 12 };
const ENDS = [0, 1] as const;

interface Props {
  label: string;
  scale: Scale;
  thumbs: Span;
  /** An amount as a screen reader says it. */
  spoken: (amount: number) => string;
  /** Paints the rail from left to right, in place of the accent. */
  colours?: readonly string[];
  /** Called at each stop that a drag passes. */
  onSlide: (thumbs: Span) => void;
  /** Called when the finger lifts, and for a tap, a key or a screen reader's swipe. */
  onChange: (thumbs: Span) => void;
}

/** Two thumbs on a rail across the content width. A drag moves them on the UI thread. */
export function RangeSlider({
  label,
  scale,
  thumbs,
  spoken,
  colours,
  onSlide,
  onChange,
}: Props): ReactNode {
  const width = useContentWidth();
  const { min, max } = scale;
  // The knobs sit either side of their amounts, so they never overlap and either can be picked up.
  const perPoint = (max - min) / (width - 2 * KNOB);

  const drawn = useSharedValue(thumbs);
  const held = useSharedValue({ end: 0 as End, grip: 0, stops: thumbs });
  const [low, high] = thumbs;
  useEffect(() => drawn.set([low, high]), [drawn, low, high]);
  const lower = useDerivedValue(() => (drawn.get()[0] - min) / perPoint);
  const upper = useDerivedValue(() => (drawn.get()[1] - min) / perPoint + KNOB);

  /** Takes the nearer thumb: where it was touched, or by its centre from further off. */
  function pickUp({ x }: { x: number }): void {
    'worklet';
    const end = x < (lower.get() + upper.get() + KNOB) / 2 ? 0 : 1;
    const offCentre = x - (end === 0 ? lower : upper).get() - KNOB / 2;
    held.set({ end, grip: Math.abs(offCentre) <= SIZE.touch / 2 ? offCentre : 0, stops: thumbs });
  }

  function amountAt(x: number): number {
    'worklet';
    const { end, grip } = held.get();
    return min + (x - grip - (end + 0.5) * KNOB) * perPoint;
  }

  function follow({ x }: { x: number }): void {
    'worklet';
    const { end, grip, stops: before } = held.get();
    drawn.set(movedTo(thumbs, end, amountAt(x), { min, max, step: perPoint }));
    const stops = movedTo(thumbs, end, amountAt(x), scale);
    if (stops[end] === before[end]) return;
    held.set({ end, grip, stops });
    scheduleOnRN(onSlide, stops);
  }

  function drop({ x }: { x: number }): void {
    'worklet';
    const stops = movedTo(thumbs, held.get().end, amountAt(x), scale);
    drawn.set(stops);
    scheduleOnRN(onChange, stops);
  }

  const drag = Gesture.Pan()
    .withTestId(`${label} slider`)
    .maxPointers(1)
    .activeOffsetX([-SLOP.x, SLOP.x])
    .failOffsetY([-SLOP.y, SLOP.y])
    .onBegin(pickUp)
    .onUpdate(follow)
    .onEnd(drop);
  const tap = Gesture.Tap().maxDistance(SLOP.y).onStart(drop);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View collapsable={false} style={[styles.slider, { width }]}>
        <Track lower={lower} upper={upper} colours={colours} />
        {ENDS.map((end) => (
          <Thumb
            key={end}
            left={end === 0 ? lower : upper}
            aria-label={`${label} ${end === 0 ? 'from' : 'to'}`}
            aria-valuetext={spoken(thumbs[end])}
            {...adjustable({
              min,
              max,
              now: thumbs[end],
              move: (stops) => onChange(movedBy(thumbs, end, stops, scale)),
            })}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: SIZE.touch, justifyContent: 'center', cursor: 'pointer' },
});
