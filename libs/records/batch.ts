import { z } from 'zod/v3';

import { calendarDate, id, instant, LIMITS, measure, note, text } from './common';

export const STATUSES = [
  'planned',
  'brewing',
  'fermenting',
  'conditioning',
  'packaged',
  'archived',
] as const;

export type Status = (typeof STATUSES)[number];

export const batchSchema = z.object({
  id,
  name: text(LIMITS.name, z.string().trim().min(1, 'Give the batch a name.')),
  styleId: id.nullable(),
  brewDate: calendarDate,
  volumeL: measure.positive(),
  status: z.enum(STATUSES),
  targetOg: measure.nullable(),
  targetFg: measure.nullable(),
  measuredOg: measure.nullable(),
  /** The reading that "Use as OG" took the measured OG from. */
  ogReadingId: id.nullable(),
  measuredFg: measure.nullable(),
  /** Set by hand or from a calculator; it overrides the computed figure. */
  abv: measure.nullable(),
  srm: measure.nullable(),
  hopIds: z.array(id),
  yeastId: id.nullable(),
  ingredientText: note,
  mashNotes: note,
  processNotes: note,
  createdAt: instant,
  updatedAt: instant,
});

export type Batch = z.infer<typeof batchSchema>;

/** Whether the beer has left the fermenter. */
export function isFinished({ status }: Batch): boolean {
  return status === 'packaged' || status === 'archived';
}

/** Whether the beer is in the making, between the plan and the bottle. */
export function isActive({ status }: Batch): boolean {
  return status === 'brewing' || status === 'fermenting' || status === 'conditioning';
}
