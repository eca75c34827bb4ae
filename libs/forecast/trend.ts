import { daysSince, MS_PER_HOUR, type CalendarDate } from '@/libs/dates/calendar';
import type { OriginalGravity } from '@/libs/fermentation/original-gravity';
import type { Reading } from '@/libs/records/reading';
import { exceeds } from '@/libs/units/rounding';

import { median } from './quantile';

export interface Point {
  day: number;
  sg: number;
}

/** Readings of one beer differ by this much with no real change. */
export const SCATTER = 0.002;
const SITTING_MS = 6 * MS_PER_HOUR;
const MOST_POINTS = 12;
/** Midday on the brew date. */
const PITCH_DAY = 0.5;

/** The OG, then a dozen points at most that stand for the whole log, without its spikes. */
export function trendOf(
  brewDate: CalendarDate,
  og: OriginalGravity,
  ferment: readonly Reading[],
): Point[] {
  const points = spread(sittings(og.reading ? ferment.slice(1) : ferment)).map((sitting) => ({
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

function spread<T>(items: T[]): T[] {
  const step = Math.max(1, (items.length - 1) / (MOST_POINTS - 1));
  return items.filter((_, index) => Math.round(Math.round(index / step) * step) === index);
}

/** Drops points well above or below both neighbours, the worst first. */
function withoutSpikes(points: Point[]): Point[] {
  const excess = points.map(({ sg }, index) => {
    const around = [points[index - 1]?.sg ?? sg, points[index + 1]?.sg ?? sg];
    return Math.max(sg - Math.max(...around), Math.min(...around) - sg);
  });
  const worst = Math.max(...excess);
  if (!exceeds(worst, SCATTER)) return points;
  return withoutSpikes(points.filter((_, index) => index !== excess.lastIndexOf(worst)));
}
