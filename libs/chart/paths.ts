import { toX, toY, type Frame, type Interval, type Series } from './frame';
import { thin } from './thin';

export type Shape = 'line' | 'area' | 'dots' | 'diamonds';

const DOT = 'm-3.5 0a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0';
const DIAMOND = 'm0-6.5l6.5 6.5l-6.5 6.5l-6.5-6.5z';
/** With less room than this for each, dots would bury the line. */
const DOT_ROOM = 8;
const NOTHING = 'M0 0';

/** SVG path data for a series. An area's series runs right round its outline. */
export function pathOf(shape: Shape, series: Series, frame: Frame): string {
  'worklet';
  const indexes = shape === 'area' ? series.xs.map((_, index) => index) : thin(series, frame);
  if (indexes.length === 0) return NOTHING;
  if (shape === 'dots' && indexes.length > frame.width / DOT_ROOM) return NOTHING;

  const points = indexes.map((index) => {
    const x = toX(frame, series.xs[index] ?? 0);
    const y = toY(frame, series.ys[index] ?? 0);
    return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
  });
  if (shape === 'line' || shape === 'area') return `M${points.join('L')}`;
  return points.map((point) => `M${point}${shape === 'dots' ? DOT : DIAMOND}`).join('');
}

/** A line right across the plot at each value. */
export function rulesPath(values: readonly number[], frame: Frame): string {
  return values.map((value) => `M0 ${toY(frame, value)}H${frame.width}`).join('');
}

/** A band right across the plot. Its sides lie just outside, so only its top and bottom show. */
export function bandPath([low, high]: Interval, frame: Frame): string {
  return `M-2 ${toY(frame, low)}H${frame.width + 2}V${toY(frame, high)}H-2z`;
}
