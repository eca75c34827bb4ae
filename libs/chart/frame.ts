// The functions marked 'worklet' here and beside this file also run on the UI thread, in gestures.

export type Interval = readonly [from: number, to: number];

/** Points as two lists, which cross to the UI thread cheaply. */
export interface Series {
  xs: readonly number[];
  ys: readonly number[];
}

/** The part of the data that is in view, and the size in points that it is drawn at. */
export interface Frame {
  x: Interval;
  y: Interval;
  width: number;
  height: number;
}

export function toX({ x, width }: Pick<Frame, 'x' | 'width'>, value: number): number {
  'worklet';
  return ((value - x[0]) / (x[1] - x[0])) * width;
}

export function toY({ y, height }: Pick<Frame, 'y' | 'height'>, value: number): number {
  'worklet';
  return ((y[1] - value) / (y[1] - y[0])) * height;
}

/** The span of some values, at least `leastSpan` wide, with a margin as a share of it either side. */
export function extentOf(values: readonly number[], leastSpan: number, margin: number): Interval {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const half = Math.max(high - low, leastSpan) * (0.5 + margin);
  return [(low + high) / 2 - half, (low + high) / 2 + half];
}

/** The index of the point in view that is nearest to a touch, however roughly that was aimed. */
export function nearestPoint(
  series: Series,
  frame: Frame,
  touch: { x: number; y: number },
): number | null {
  let nearest: number | null = null;
  let least = Infinity;
  series.xs.forEach((x, index) => {
    const distance = Math.hypot(
      toX(frame, x) - touch.x,
      toY(frame, series.ys[index] ?? 0) - touch.y,
    );
    if (x >= frame.x[0] && x <= frame.x[1] && distance <= least) {
      [nearest, least] = [index, distance];
    }
  });
  return nearest;
}
