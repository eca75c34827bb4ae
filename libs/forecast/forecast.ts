import type { Flag, FlagContext } from '@/libs/fermentation/flags';
import { abv } from '@/libs/formulas/alcohol';
import { exceeds } from '@/libs/units/rounding';

import { daysToLevel, decayDays, fallToCome, type Span } from './model';
import { priorOf } from './prior';
import { trendOf, type Trend } from './trend';

export type { Span };

export type NoForecast = 'too-early' | 'stalled' | 'rising' | 'steady' | 'measured';

/** Gravities are SG, and days are counted as `daysSince` counts them. */
export type Forecast =
  | { kind: 'estimate'; fg: Span; abv: Span; finishDay: Span; curve: (Span & { day: number })[] }
  | { kind: 'none'; why: NoForecast };

/** Before this share of the expected fall, the pace says little about the end. */
const LEAST_PROGRESS = 1 / 3;
/** A slowing seen for only hours, so far short of the expected fall, is not the end. */
const LULL = { days: 0.9, progress: 0.6 };
const CURVE_POINTS = 24;
/** The curve runs past the likely finish by this share of the whole time, or by a day. */
const RUN_ON = 0.25;

export function forecastOf(context: FlagContext, flags: readonly Flag[]): Forecast {
  const { og, ferment } = context.figures;
  if (context.batch.measuredFg !== null) return { kind: 'none', why: 'measured' };
  const stopped = flags.map(whyStopped).find((why) => why !== null);
  if (stopped) return { kind: 'none', why: stopped };
  if (!og || !exceeds(og.sg, 1)) return { kind: 'none', why: 'too-early' };

  const trend = trendOf(context.batch.brewDate, og, ferment);
  if (typeof trend === 'string') return { kind: 'none', why: trend };
  const prior = priorOf(context, og.sg);
  const toCome = fallToCome(trend, prior);
  const expected = og.sg - prior.highestFg;
  const lull = trend.paceDays < LULL.days && trend.fall + toCome.mid < LULL.progress * expected;
  if (lull || trend.fall < LEAST_PROGRESS * expected) return { kind: 'none', why: 'too-early' };
  return estimate(og.sg, trend, toCome);
}

function whyStopped(flag: Flag): NoForecast | null {
  if (flag.kind === 'over-attenuated') return null;
  if (flag.calm === 'not-started') return 'too-early';
  return flag.calm ? 'steady' : 'stalled';
}

function estimate(og: number, trend: Trend, toCome: Span): Forecast {
  const { now, elapsed } = trend;
  const gravityAfter = (share: number): Span => ({
    low: now.sg - share * toCome.high,
    mid: now.sg - share * toCome.mid,
    high: now.sg - share * toCome.low,
  });
  const fg = gravityAfter(1);
  const decay = decayDays(trend, toCome);
  const wait = daysToLevel(toCome, decay);
  const length = wait.mid + Math.max(1, RUN_ON * (elapsed + wait.mid));
  return {
    kind: 'estimate',
    fg,
    abv: { low: abv(og, fg.high), mid: abv(og, fg.mid), high: abv(og, fg.low) },
    finishDay: { low: now.day + wait.low, mid: now.day + wait.mid, high: now.day + wait.high },
    curve: Array.from({ length: CURVE_POINTS }, (_, step) => {
      const days = (length * step) / (CURVE_POINTS - 1);
      return { day: now.day + days, ...gravityAfter(1 - Math.exp(-days / decay)) };
    }),
  };
}
