import { dayNumber } from '@/libs/dates/calendar';
import type { Batch } from '@/libs/records/batch';
import type { Reading } from '@/libs/records/reading';
import { exceeds } from '@/libs/units/rounding';

/** The OG is read on the brew date or, after a late boil, the day after. */
export const LAST_OG_DAY = 1;
/** A reading further than this from the expected OG is runnings or beer, not the OG. */
export const OG_WINDOW = 0.015;

export interface OriginalGravity {
  sg: number;
  source: 'measured' | 'reading' | 'target';
  /** The reading at which fermentation begins, if there is one. Those before it are wort. */
  reading: Reading | null;
}

/** @param readings Oldest first. */
export function originalGravity(
  batch: Batch,
  readings: readonly Reading[],
): OriginalGravity | null {
  const early = highestEarlyReading(batch, readings);
  if (batch.measuredOg !== null) {
    return {
      sg: batch.measuredOg,
      source: 'measured',
      reading: readings.find((reading) => isChosenOg(batch, reading)) ?? early,
    };
  }
  if (!early && batch.targetOg !== null) {
    return { sg: batch.targetOg, source: 'target', reading: null };
  }
  const reading = early ?? readings.find(({ alcoholCorrected }) => !alcoholCorrected);
  return reading ? { sg: reading.sg, source: 'reading', reading } : null;
}

/** The readings of beer: the OG reading and all after it. */
export function fermentReadings(
  readings: readonly Reading[],
  og: OriginalGravity | null,
): readonly Reading[] {
  return og?.reading ? readings.slice(readings.indexOf(og.reading)) : readings;
}

/** The choice lapses when the measured OG is changed by hand. */
export function isChosenOg(batch: Batch, { id, sg }: Reading): boolean {
  return id === batch.ogReadingId && sg === batch.measuredOg;
}

function highestEarlyReading(batch: Batch, readings: readonly Reading[]): Reading | null {
  const expected = batch.measuredOg ?? batch.targetOg;
  let highest: Reading | null = null;
  for (const reading of readings) {
    if (dayNumber(batch.brewDate, reading.takenAt) > LAST_OG_DAY) break;
    const plausible = expected === null || !exceeds(Math.abs(reading.sg - expected), OG_WINDOW);
    if (plausible && !reading.alcoholCorrected && (!highest || reading.sg > highest.sg)) {
      highest = reading;
    }
  }
  return highest;
}
