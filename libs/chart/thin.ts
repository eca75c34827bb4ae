import type { Frame, Interval, Series } from './frame';

/** Points closer together than this, sideways, can't be told apart. */
const COLUMN_WIDTH = 2;

/** The first and last index in view, plus a neighbour either side for the line to run out to. */
export function visibleRange({ xs }: Series, view: Interval): Interval {
  'worklet';
  let first = 0;
  let last = xs.length - 1;
  while ((xs[first + 1] ?? Infinity) < view[0]) first++;
  while ((xs[last - 1] ?? -Infinity) > view[1]) last--;
  return [first, last];
}

/** The indexes worth drawing: both ends, and each column's lowest and highest, so no spike is lost. */
export function thin(series: Series, frame: Frame): number[] {
  'worklet';
  const { xs, ys } = series;
  const [first, last] = visibleRange(series, frame.x);
  // Columns are fixed to the data, not the view, so the line doesn't shimmer as it is dragged.
  const perColumn = ((frame.x[1] - frame.x[0]) * COLUMN_WIDTH) / frame.width;
  const kept = last < first ? [] : [first];

  for (let index = first + 1; index < last;) {
    const column = Math.floor((xs[index] ?? 0) / perColumn);
    let low = index;
    let high = index;
    for (; index < last && Math.floor((xs[index] ?? 0) / perColumn) === column; index++) {
      if ((ys[index] ?? 0) < (ys[low] ?? 0)) low = index;
      if ((ys[index] ?? 0) > (ys[high] ?? 0)) high = index;
    }
    kept.push(Math.min(low, high));
    if (low !== high) kept.push(Math.max(low, high));
  }
  if (last > first) kept.push(last);
  return kept;
}
