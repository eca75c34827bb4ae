// The constants here and in prior.ts were fitted to real logs. See docs/forecast.md.
import { GRAVITY } from '@/libs/units/limits';

import type { Prior } from './prior';
import { plausibility } from './statistics';
import { SCATTER, type Trend } from './trend';

export interface Span {
  low: number;
  mid: number;
  high: number;
}

/** How sharply a pace is marked down for having been taken over a long gap. */
const SLOWING = 1.5;
/** Even a level beer creeps down by about this share of its fall. */
const CREEP = 0.015;
/** How far the real fall strays from the expected one, as a natural logarithm. */
const SPREAD = 0.65;
/** No prior can ask for much more than the pace kept up for twice as long again, and a tail. */
const REACH = { times: 2, tail: 0.1 };
/** The share of outcomes left out at each end of the range. */
const LEFT_OUT = 0.05;
const UNREADABLE = 0.0005;
const STEPS = 400;
/** An early finish comes in this share of the time, and a late one drags on for these days. */
const FINISH = { early: 0.25, lateDays: 3 };

/** How much further gravity will fall: each amount is weighed by the pace and by the prior. */
export function fallToCome(trend: Trend, prior: Prior): Span {
  const { now, pace, elapsed, fall } = trend;
  const room = now.sg - GRAVITY.min;
  if (room < UNREADABLE) return { low: 0, mid: 0, high: 0 };

  const expected = fallAtPace(trend);
  const reach = REACH.times * pace * elapsed + REACH.tail * fall;
  // The steps are squared so that they lie closest where the amounts are small.
  const amountAt = (step: number): number => room * ((step + 0.5) / STEPS) ** 2;
  let total = 0;
  const totals = Array.from({ length: STEPS }, (_, step) => {
    const amount = amountAt(step);
    const byPace = plausibility(Math.log(amount / expected) / SPREAD) / (step + 0.5);
    total += byPace * Math.exp(-((amount / reach) ** 2)) * prior.belief(now.sg - amount);
    return total;
  });
  const quantile = (share: number): number => {
    const amount = amountAt(totals.findIndex((sum) => sum >= share * total));
    return amount < UNREADABLE ? 0 : amount;
  };
  return { low: quantile(LEFT_OUT), mid: quantile(0.5), high: quantile(1 - LEFT_OUT) };
}

/** What the readings alone suggest: today's pace, kept up for as long as the first half took. */
function fallAtPace({ pace, paceDays, elapsed, halfTime, fall }: Trend): number {
  return pace * (1 - paceDays / elapsed) ** SLOWING * halfTime + CREEP * fall;
}

/** The fall dies away exponentially, with this time constant. More to come takes longer. */
export function decayDays(trend: Trend, toCome: Span): number {
  const { halfTime, pace } = trend;
  const amount = Math.max(toCome.mid, UNREADABLE);
  const slowest = Math.max(halfTime, amount / pace);
  return Math.min(slowest, halfTime * Math.sqrt(amount / fallAtPace(trend)));
}

/** Days until the fall still to come is lost in the scatter. */
export function daysToLevel(toCome: Span, decay: number): Span {
  const days = (amount: number): number => decay * Math.log(Math.max(1, amount / SCATTER));
  return {
    low: days(toCome.low) * FINISH.early,
    mid: days(toCome.mid),
    high: days(toCome.high) + FINISH.lateDays,
  };
}
