import { abv } from '@/libs/formulas/alcohol';
import { apparentAttenuation } from '@/libs/formulas/attenuation';
import type { Batch } from '@/libs/records/batch';
import type { Reading } from '@/libs/records/reading';
import { exceeds } from '@/libs/units/rounding';

import { fermentReadings, originalGravity, type OriginalGravity } from './original-gravity';

export interface Figures {
  og: OriginalGravity | null;
  /** The measured FG, or else the latest reading. */
  latest: number | null;
  attenuation: number | null;
  abv: { value: number; source: 'hand' | 'gravities' | 'target' } | null;
  /** The readings that flags and the forecast look at. */
  ferment: readonly Reading[];
}

/** @param readings Oldest first. */
export function figuresOf(batch: Batch, readings: readonly Reading[]): Figures {
  const og = originalGravity(batch, readings);
  const last = readings.at(-1);
  const latest = batch.measuredFg ?? last?.sg ?? null;
  const loneFigure = batch.measuredFg === null && last === og?.reading && latest === og?.sg;
  const pair = og && latest !== null && !loneFigure ? ([og.sg, latest] as const) : null;
  return {
    og,
    latest,
    attenuation: pair && apparentAttenuation(...pair),
    abv: abvOf(batch, pair),
    ferment: fermentReadings(readings, og),
  };
}

function abvOf(batch: Batch, pair: readonly [og: number, fg: number] | null): Figures['abv'] {
  if (batch.abv !== null) return { value: batch.abv, source: 'hand' };
  if (pair) return { value: abv(...pair), source: 'gravities' };
  if (batch.targetOg === null || batch.targetFg === null) return null;
  return { value: abv(batch.targetOg, batch.targetFg), source: 'target' };
}

/** The ids of readings higher than the one before. Wort rises in the boil, so it is left out. */
export function samplesToCheck({ ferment }: Figures): Set<string> {
  const risen = ferment.filter(({ sg }, index) => exceeds(sg, ferment[index - 1]?.sg ?? sg));
  return new Set(risen.map(({ id }) => id));
}
