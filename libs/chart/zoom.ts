import type { Interval } from './frame';

/** The narrowest view, in days. */
const LEAST_DAYS = 0.5;

export function middleOf(fingers: readonly { x: number }[]): number {
  'worklet';
  return fingers.reduce((sum, { x }) => sum + x, 0) / fingers.length;
}

function placed(from: number, span: number, whole: Interval): Interval {
  'worklet';
  if (span >= whole[1] - whole[0]) return whole;
  const start = Math.min(Math.max(from, whole[0]), whole[1] - span);
  return [start, start + span];
}

/** Magnifies a view about `focus`, a share of its width, and keeps it inside the whole. */
export function zoomed(view: Interval, scale: number, focus: number, whole: Interval): Interval {
  'worklet';
  const before = view[1] - view[0];
  const span = Math.max(before / scale, LEAST_DAYS);
  return placed(view[0] + (before - span) * focus, span, whole);
}

/** Moves a view by a share of its width, and keeps it inside the whole. */
export function panned(view: Interval, by: number, whole: Interval): Interval {
  'worklet';
  const span = view[1] - view[0];
  return placed(view[0] + by * span, span, whole);
}
