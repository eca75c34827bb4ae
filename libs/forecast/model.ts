import { GRAVITY } from '@/libs/units/limits';

import { belief, type Prior } from './prior';
import type { Point } from './trend';

/** The course of a fermentation: a quick main fall, and a slow tail of harder sugars. */
interface Shape {
  /** Days from the start to half of the main fall. */
  midpoint: number;
  steepness: number;
  tailShare: number;
}

/** One way that the fermentation may end. */
export interface Outcome {
  fg: number;
  /** The share of the whole fall that is still to come on a day. */
  left: (day: number) => number;
}

const MIDPOINTS = Array.from({ length: 22 }, (_, step) => 0.35 * 1.125 ** step);
const STEEPNESSES = [1.2, 1.7, 2.4, 3.4];
const TAIL_SHARES = [0.03, 0.1, 0.25];
const TAIL_SLOWNESS = 3;
const READING_ERROR = 0.0006;
const SHAPE_ERROR = 0.2;
const FG_STEPS = 48;
const OUTCOMES = 61;

function shareLeft({ midpoint, steepness, tailShare }: Shape, days: number): number {
  const time = days / midpoint;
  return (1 - tailShare) * 0.5 ** (time ** steepness) + tailShare * 0.5 ** (time / TAIL_SLOWNESS);
}

/** Equally likely ends for a fermentation, none of them above `now`. */
export function outcomesOf(start: Point, points: Point[], now: Point, prior: Prior): Outcome[] {
  const fall = start.sg - now.sg;
  const half = halfTime(start, points, fall);
  const fits = MIDPOINTS.flatMap((ratio) =>
    STEEPNESSES.flatMap((steepness) =>
      TAIL_SHARES.map((tailShare) =>
        fit({ midpoint: ratio * half, steepness, tailShare }, start, points, fall),
      ),
    ),
  );
  const room = Math.max(0, now.sg - GRAVITY.min);
  const cells = Array.from({ length: FG_STEPS }, (_, step) => (step + 0.5) / FG_STEPS).flatMap(
    (root) => {
      const fg = now.sg - room * root ** 2;
      const base = Math.log(root * belief(prior, fg));
      return fits.map((f) => ({
        fg,
        shape: f.shape,
        score: base + f.score - (f.precision * (fg - f.fg) ** 2) / 2,
      }));
    },
  );
  const best = cells.reduce((most, { score }) => Math.max(most, score), -Infinity);
  const total = cells.reduce((sum, { score }) => sum + Math.exp(score - best), 0);
  const outcomes: Outcome[] = [];
  let passed = 0;
  for (const { fg, shape, score } of cells) {
    passed += (Math.exp(score - best) / total) * OUTCOMES;
    while (outcomes.length + 0.5 < passed) {
      outcomes.push({ fg, left: (day) => shareLeft(shape, day - start.day) });
    }
  }
  return outcomes;
}

function halfTime(start: Point, points: Point[], fall: number): number {
  const sg = start.sg - fall / 2;
  let before = start;
  for (const point of points) {
    if (point.sg <= sg) {
      const share = (before.sg - sg) / (before.sg - point.sg);
      return before.day + share * (point.day - before.day) - start.day;
    }
    before = point;
  }
  return before.day - start.day;
}

function fit(
  shape: Shape,
  start: Point,
  points: Point[],
  fall: number,
): { shape: Shape; fg: number; precision: number; score: number } {
  let [xx, xy, yy, weights] = [0, 0, 0, 1];
  for (const { day, sg } of points) {
    const x = 1 - shareLeft(shape, day - start.day);
    const y = start.sg - sg;
    const weight = 1 / (READING_ERROR ** 2 + (SHAPE_ERROR * fall * x * (1 - x)) ** 2);
    xx += weight * x * x;
    xy += weight * x * y;
    yy += weight * y * y;
    weights *= weight;
  }
  const score = (Math.log(weights) - yy + (xy * xy) / xx) / 2;
  return { shape, fg: start.sg - xy / xx, precision: xx, score };
}
