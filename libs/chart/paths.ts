import { toX, toY, type Frame, type Series } from './frame';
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
