import { daysSince } from '@/libs/dates/calendar';
import type { Flag, FlagContext } from '@/libs/fermentation/flags';
import { abv } from '@/libs/formulas/alcohol';
import { exceeds } from '@/libs/units/rounding';

import { outcomesOf, type Outcome } from './model';
import { priorOf } from './prior';
import { spanOf, type Span } from './quantile';
import { SCATTER, trendOf, type Point } from './trend';

export type { Span };

export type NoForecast = 'too-early' | 'stalled' | 'rising' | 'steady' | 'measured';

/** Gravities are SG, and days are counted as `daysSince` counts them. */
export type Forecast =
  | { kind: 'estimate'; fg: Span; abv: Span; finishDay: Span; curve: (Span & { day: number })[] }
  | { kind: 'none'; why: NoForecast };

/** Gravity has levelled off once it is this close to its final value. */
export const LEVEL = 0.001;
/** Before this share of the expected fall, a forecast would only repeat the prior. */
const LEAST_PROGRESS = 0.15;
const CURVE_POINTS = 24;

export function forecastOf(context: FlagContext, flags: readonly Flag[]): Forecast {
  const { brewDate } = context.batch;
  const { og, latest, ferment } = context.figures;
  const reading = ferment.at(-1);
  if (latest !== null && latest !== reading?.sg) return { kind: 'none', why: 'measured' };
  const stopped = flags.map(whyStopped).find((why) => why !== null);
  if (stopped) return { kind: 'none', why: stopped };
  if (!og || !reading || !exceeds(og.sg, 1)) return { kind: 'none', why: 'too-early' };

  const [start, ...points] = trendOf(brewDate, og, ferment);
  const [before, last] = points.slice(-2);
  if (!start || !before || !last) return { kind: 'none', why: 'too-early' };
  if (exceeds(last.sg - before.sg, SCATTER)) return { kind: 'none', why: 'rising' };

  const spike = exceeds(Math.abs(reading.sg - last.sg), SCATTER);
  const now = { day: daysSince(brewDate, reading.takenAt), sg: spike ? last.sg : reading.sg };
  const prior = priorOf(context, og.sg);
  const leastFall = Math.max(SCATTER, LEAST_PROGRESS * (og.sg - prior.fg));
  if (!exceeds(og.sg - now.sg, leastFall)) return { kind: 'none', why: 'too-early' };
  return estimate(og.sg, now, outcomesOf(start, points, now, prior));
}

function whyStopped(flag: Flag): NoForecast | null {
  if (flag.kind === 'over-attenuated') return null;
  if (flag.calm === 'not-started') return 'too-early';
  return flag.calm ? 'steady' : 'stalled';
}

function estimate(og: number, now: Point, outcomes: Outcome[]): Forecast {
  const paths = outcomes.map(({ fg, left }) => {
    const scale = (now.sg - fg) / (left(now.day) || 1);
    return { fg, above: (day: number) => scale * left(day) };
  });
  const fg = spanOf(paths.map((path) => path.fg));
  const finishDay = spanOf(
    paths.map(({ above }) => {
      let wait = 0;
      while (above(now.day + wait) > LEVEL) wait = wait * 1.1 + 0.1;
      return now.day + wait;
    }),
  );
  const length = 1.25 * (finishDay.mid - now.day) + 1;
  const curve = Array.from({ length: CURVE_POINTS }, (_, step) => {
    const day = now.day + (length * step) / (CURVE_POINTS - 1);
    return { day, ...spanOf(paths.map((p) => (step ? p.fg + p.above(day) : now.sg))) };
  });
  return {
    kind: 'estimate',
    fg,
    abv: { low: abv(og, fg.high), mid: abv(og, fg.mid), high: abv(og, fg.low) },
    finishDay,
    curve,
  };
}
