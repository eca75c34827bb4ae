import type { Style } from '@/libs/catalogue/styles';
import type { Yeast } from '@/libs/catalogue/yeasts';
import { dayNumber, hoursBetween } from '@/libs/dates/calendar';
import type { Batch } from '@/libs/records/batch';
import type { Reading } from '@/libs/records/reading';
import { exceeds } from '@/libs/units/rounding';

import type { Figures } from './figures';

const FLAT = { hours: 48, change: 0.002 };
const STEADY = { hours: 72, change: 0.001 };
const LAG = { attenuation: 10, lastDay: 3 };
const NEAR_TARGET = 0.002;
const FAR_FROM_TARGET = 0.006;
const USUAL_ATTENUATION = 65;
const NEAR_YEAST_MINIMUM = 8;
const BELOW_STYLE = 0.004;
const PAST_YEAST_MAXIMUM = 5;

/** Two readings at least 48 h apart with next to no change between them. */
export interface Plateau {
  from: Reading;
  to: Reading;
}

export type Flag =
  | {
      kind: 'stalled';
      calm: 'not-started' | 'near-target' | 'near-yeast-range' | null;
      plateau: Plateau;
      attenuation: number;
      /** The yeast's least attenuation, or null when the usual figure stood in for it. */
      yeastMinimum: number | null;
      expected: number;
    }
  | {
      kind: 'over-attenuated';
      calm: 'diastatic' | null;
      sg: number;
      attenuation: number | null;
      /** Each is set when it is a limit that was passed. */
      styleMinimum: number | null;
      yeastMaximum: number | null;
    }
  | { kind: 'above-target'; calm: null; plateau: Plateau; sg: number; targetFg: number }
  | { kind: 'steady'; calm: 'steady'; days: number; sg: number };

export interface FlagContext {
  batch: Pick<Batch, 'brewDate' | 'targetFg' | 'measuredFg'>;
  figures: Figures;
  style: Pick<Style, 'fgMin'> | undefined;
  yeast: Pick<Yeast, 'attenMin' | 'attenMax' | 'diastatic'> | undefined;
}

/** Every flag that applies. One with no `calm` reason is a warning. */
export function flagsOf(context: FlagContext): Flag[] {
  const readings = unlessOutdated(context.figures);
  const plateau = plateauOf(readings);
  const stopped = plateau && (stalled(context, plateau) ?? aboveTarget(context, plateau));
  const flags = [stopped, overAttenuated(context)].filter((flag) => flag !== null);
  return flags.length > 0 ? flags : steady(readings);
}

/** Readings that a measured FG has left behind say nothing about whether gravity is moving now. */
function unlessOutdated({ ferment, latest }: Figures): readonly Reading[] {
  const last = ferment.at(-1);
  return last && latest !== null && exceeds(Math.abs(last.sg - latest), FLAT.change) ? [] : ferment;
}

/** Looks back past daily readings, which are never 48 h apart and would hide a stall. */
function plateauOf(readings: readonly Reading[]): Plateau | null {
  const to = readings.at(-1);
  if (!to) return null;
  const from = readings.findLast(({ takenAt }) => hoursBetween(takenAt, to.takenAt) >= FLAT.hours);
  return from && !exceeds(Math.abs(from.sg - to.sg), FLAT.change) ? { from, to } : null;
}

function stalled({ batch, figures, yeast }: FlagContext, plateau: Plateau): Flag | null {
  const { attenuation, latest } = figures;
  const yeastMinimum = yeast?.attenMin ?? null;
  const expected = yeastMinimum ?? USUAL_ATTENUATION;
  if (attenuation === null || latest === null || !exceeds(expected, attenuation)) return null;

  const flag = { kind: 'stalled', plateau, attenuation, yeastMinimum, expected } as const;
  const day = dayNumber(batch.brewDate, plateau.to.takenAt);
  if (exceeds(LAG.attenuation, attenuation) && day <= LAG.lastDay) {
    return { ...flag, calm: 'not-started' };
  }
  if (batch.targetFg !== null) {
    if (!exceeds(latest - batch.targetFg, NEAR_TARGET)) return { ...flag, calm: 'near-target' };
    if (exceeds(latest - batch.targetFg, FAR_FROM_TARGET)) return { ...flag, calm: null };
  }
  const closeEnough = Math.max(USUAL_ATTENUATION, expected - NEAR_YEAST_MINIMUM);
  return { ...flag, calm: exceeds(closeEnough, attenuation) ? null : 'near-yeast-range' };
}

function aboveTarget({ batch, figures }: FlagContext, plateau: Plateau): Flag | null {
  const { targetFg } = batch;
  const sg = figures.latest;
  if (targetFg === null || sg === null || !exceeds(sg - targetFg, FAR_FROM_TARGET)) return null;
  return { kind: 'above-target', calm: null, plateau, sg, targetFg };
}

function overAttenuated({ figures, style, yeast }: FlagContext): Flag | null {
  const { latest: sg, attenuation } = figures;
  if (sg === null) return null;
  const maximum = yeast?.attenMax ?? null;
  const pastMaximum = maximum === null || attenuation === null ? 0 : attenuation - maximum;
  const styleMinimum = style && exceeds(style.fgMin - sg, BELOW_STYLE) ? style.fgMin : null;
  const yeastMaximum = exceeds(pastMaximum, PAST_YEAST_MAXIMUM) ? maximum : null;
  if (styleMinimum === null && yeastMaximum === null) return null;
  const calm = yeast?.diastatic && exceeds(pastMaximum, 0) ? 'diastatic' : null;
  return { kind: 'over-attenuated', calm, sg, attenuation, styleMinimum, yeastMaximum };
}

function steady(readings: readonly Reading[]): Flag[] {
  const last = readings.at(-1);
  if (!last) return [];
  let [since, low, high] = [last, last.sg, last.sg];
  for (const reading of [...readings].reverse()) {
    low = Math.min(low, reading.sg);
    high = Math.max(high, reading.sg);
    if (exceeds(high - low, STEADY.change)) break;
    since = reading;
  }
  const hours = hoursBetween(since.takenAt, last.takenAt);
  if (hours < STEADY.hours) return [];
  return [{ kind: 'steady', calm: 'steady', days: Math.floor(hours / 24), sg: last.sg }];
}
