import { daysSince, MS_PER_HOUR, type CalendarDate } from '@/libs/dates/calendar';
import type { OriginalGravity } from '@/libs/fermentation/original-gravity';
import type { Reading } from '@/libs/records/reading';
import { exceeds } from '@/libs/units/rounding';

import { median } from './statistics';

interface Point {
  day: number;
  sg: number;
}

/** All that the forecast takes from the readings. Gravities are SG and times are days. */
export interface Trend {
  /** The latest reading or, where that is a spike, what the readings just before it show. */
  now: Point;
  elapsed: number;
  fall: number;
  /** How long the first half of `fall` took. */
  halfTime: number;
  /** The fall per day over the last `paceDays`. */
  pace: number;
  paceDays: number;
}

/** Readings of one beer differ by this much with no real change. */
export const SCATTER = 0.002;
/** The pace is taken over at least this share of the time so far, to see past the scatter. */
const PACE_SHARE = 0.2;
const SITTING_MS = 6 * MS_PER_HOUR;
const MOST_POINTS = 32;
/** Midday on the brew date. */
const PITCH_DAY = 0.5;

export function trendOf(
  brewDate: CalendarDate,
  og: OriginalGravity,
  ferment: readonly Reading[],
): Trend | 'too-early' | 'rising' {
  const points = pointsOf(brewDate, og, ferment);
  const [start, ...later] = points;
  const [before, last] = later.slice(-2);
  const reading = ferment.at(-1);
  if (!start || !before || !last || !reading) return 'too-early';

  const elapsed = last.day - start.day;
  const paceDays = Math.max(last.day - before.day, PACE_SHARE * elapsed);
  const from = crossing(points, ({ day }) => last.day - paceDays - day) ?? start;
  if (exceeds(last.sg - Math.min(before.sg, from.sg), SCATTER)) return 'rising';

  const fall = start.sg - last.sg;
  const halfway = crossing(points, ({ sg }) => sg - (start.sg - fall / 2));
  if (!halfway || !exceeds(fall, SCATTER)) return 'too-early';

  const pace = Math.max(0, from.sg - last.sg) / paceDays;
  const day = daysSince(brewDate, reading.takenAt);
  const spike = exceeds(Math.abs(last.sg - pace * (day - last.day) - reading.sg), SCATTER);
  const now = { day, sg: spike ? last.sg : reading.sg };
  return { now, elapsed, fall, halfTime: halfway.day - start.day, pace, paceDays };
}

/** Where on the line through the points a distance first comes down to zero. */
function crossing(points: Point[], distance: (point: Point) => number): Point | undefined {
  const index = points.findIndex((point) => distance(point) <= 0);
  const [from, to] = [points[index - 1], points[index]];
  if (!from || !to) return undefined;
  const share = distance(from) / (distance(from) - distance(to));
  return { day: from.day + share * (to.day - from.day), sg: from.sg + share * (to.sg - from.sg) };
}

/** The OG, then a few points that stand for the whole log, without its spikes. */
function pointsOf(
  brewDate: CalendarDate,
  og: OriginalGravity,
  ferment: readonly Reading[],
): Point[] {
  const points = evenFew(sittings(og.reading ? ferment.slice(1) : ferment)).map((sitting) => ({
    day: daysSince(brewDate, (sitting[sitting.length >> 1] ?? sitting[0]).takenAt),
    sg: median(sitting.map(({ sg }) => sg)),
  }));
  // An OG with no reading has no time, and the brew date may have been left later than the log.
  const day = og.reading
    ? daysSince(brewDate, og.reading.takenAt)
    : Math.min(PITCH_DAY, (points[0]?.day ?? Infinity) - 1);
  return withoutSpikes([{ day, sg: og.sg }, ...points.filter((point) => point.day > day)]);
}

type Sitting = [Reading, ...Reading[]];

/** Repeats, and a sensor's readings over a few hours, are one piece of evidence. */
function sittings(readings: readonly Reading[]): Sitting[] {
  const groups: Sitting[] = [];
  let end = Infinity;
  // Newest first, so that the last sitting is a full one and can outvote a spike.
  for (const reading of [...readings].reverse()) {
    const time = Date.parse(reading.takenAt);
    if (end - time < SITTING_MS) {
      groups.at(-1)?.push(reading);
    } else {
      groups.push([reading]);
      end = time;
    }
  }
  return groups.reverse();
}

function evenFew<T>(items: T[]): T[] {
  const step = Math.max(1, (items.length - 1) / (MOST_POINTS - 1));
  return items.filter((_, index) => Math.round(Math.round(index / step) * step) === index);
}

/** Drops points well above or below both neighbours, the worst first. */
function withoutSpikes(points: Point[]): Point[] {
  const excess = points.map(({ sg }, index) => {
    const around = [points[index - 1]?.sg ?? sg, points[index + 1]?.sg ?? sg];
    // One later reading can't show that a low one was wrong: it may itself be a rise.
    const dip = index < points.length - 2 ? Math.min(...around) - sg : 0;
    return Math.max(sg - Math.max(...around), dip);
  });
  const worst = Math.max(...excess);
  if (!exceeds(worst, SCATTER)) return points;
  return withoutSpikes(points.filter((_, index) => index !== excess.lastIndexOf(worst)));
}
