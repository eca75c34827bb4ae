import { z } from 'zod/v3';

import { calendarDate, id, instant, note } from './common';

export const MAX_SCORE = 50;

export const tastingSchema = z.object({
  id,
  batchId: id,
  date: calendarDate,
  score: z.number().int().min(1).max(MAX_SCORE),
  aroma: note,
  appearance: note,
  flavor: note,
  mouthfeel: note,
  overall: note,
  updatedAt: instant,
});

export type Tasting = z.infer<typeof tastingSchema>;
