import { dayNumber, type Instant } from '@/libs/dates/calendar';
import { temperatureCorrectedSg } from '@/libs/formulas/hydrometer';
import { alcoholCorrectedSg } from '@/libs/formulas/refractometer';
import type { Batch } from '@/libs/records/batch';
import type { Reading } from '@/libs/records/reading';
import { exceeds } from '@/libs/units/rounding';
import { UNITS } from '@/libs/units/unit-table';

import { LAST_OG_DAY, OG_WINDOW, originalGravity, type OriginalGravity } from './original-gravity';

/** What was read, and how it is to be corrected. */
type Measurement = Omit<
  Reading,
  'id' | 'batchId' | 'takenAt' | 'sg' | 'note' | 'createdAt' | 'updatedAt'
>;

/** Always starts from what was typed, so a reading can never be corrected twice. */
export function correctedSg(measurement: Measurement, og: number | null): number {
  const { rawValue, rawUnit, brixWCF, sampleTempC, calibTempC } = measurement;
  const read = UNITS[rawUnit].toBase(rawValue, brixWCF);
  if (measurement.alcoholCorrected && og !== null) return alcoholCorrectedSg(og, read);
  if (measurement.corrected && sampleTempC !== null) {
    return temperatureCorrectedSg(read, sampleTempC, calibTempC);
  }
  return read;
}

/** Whether a refractometer sample holds alcohol, which makes it read high. */
export function fermentationHasStarted(
  batch: Batch,
  og: OriginalGravity | null,
  sample: { takenAt: Instant; sg: number },
): boolean {
  const day = dayNumber(batch.brewDate, sample.takenAt);
  if (!og || og.source === 'target') return day > LAST_OG_DAY;
  if (!exceeds(og.sg, sample.sg)) return false;
  if (og.reading) return sample.takenAt >= og.reading.takenAt;
  // A measured OG has no time. On brew day a slightly lower sample is wort from before the boil.
  return day > 0 || exceeds(og.sg - sample.sg, OG_WINDOW);
}

/** Works the alcohol-corrected readings out again. Those that don't change keep their identity. */
export function followOriginalGravity(batch: Batch, readings: readonly Reading[]): Reading[] {
  const og = originalGravity(batch, readings);
  return readings.map((reading) => {
    const sg = og && reading.alcoholCorrected ? correctedSg(reading, og.sg) : reading.sg;
    return sg === reading.sg ? reading : { ...reading, sg };
  });
}
