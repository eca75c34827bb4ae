import { roundTo } from '@/libs/units/rounding';

import type { Interval } from './frame';

const DAY_LABEL_ROOM = 36;

/** The smallest of 1, 2 or 5 times a power of ten that cuts a span into at most `most` parts. */
export function roundStep([from, to]: Interval, most: number): number {
  'worklet';
  const least = (to - from) / most;
  const power = 10 ** Math.floor(Math.log10(least));
  return power * ([1, 2, 5].find((multiple) => power * multiple >= least) ?? 10);
}

/** The multiples of `step` inside an interval. */
export function ticksOf([from, to]: Interval, step: number): number[] {
  const first = Math.ceil(from / step);
  const length = Math.floor(to / step) - first + 1;
  return Array.from({ length }, (_, index) => roundTo((first + index) * step, 6));
}

/** The step between day labels on a plot of this width. */
export function dayStep(view: Interval, width: number): number {
  'worklet';
  return roundStep(view, width / DAY_LABEL_ROOM);
}
