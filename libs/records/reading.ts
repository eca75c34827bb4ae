import { z } from 'zod/v3';

import { GRAVITY_UNITS } from '@/libs/units/quantities';

import { id, instant, measure, note } from './common';

export const readingSchema = z.object({
  id,
  batchId: id,
  takenAt: instant,
  /** The result, with every correction applied. The fields below are enough to work it out again. */
  sg: measure,
  rawValue: measure,
  rawUnit: z.enum(GRAVITY_UNITS),
  sampleTempC: measure.nullable(),
  /** Corrected for the sample's temperature. */
  corrected: z.boolean(),
  alcoholCorrected: z.boolean(),
  brixWCF: measure.positive(),
  calibTempC: measure,
  note,
  /** Orders readings that were taken in the same minute. */
  createdAt: instant,
  updatedAt: instant,
});

export type Reading = z.infer<typeof readingSchema>;
