import { z } from 'zod/v3';

import type { CalendarDate } from '@/libs/dates/calendar';
import { refuse, type FormSchema } from '@/libs/forms/fields';
import { MAX_SCORE, tastingSchema, type Tasting } from '@/libs/records/tasting';
import { parseNumber } from '@/libs/units/parse-number';

export type TastingFields = Omit<Tasting, 'id' | 'batchId' | 'updatedAt'>;
type TastingValues = Omit<TastingFields, 'score'> & { score: string };

/** Reads "41" or "41/50". Null for anything but a whole score in range. */
export function readScore(text: string): number | null {
  const typed = parseNumber(text.replace(new RegExp(`/\\s*${MAX_SCORE}\\s*$`), ''), '');
  return typed?.suffix ? null : (tastingSchema.shape.score.safeParse(typed?.amount).data ?? null);
}

export const tastingFormSchema: FormSchema<TastingValues, TastingFields> = tastingSchema
  .omit({ id: true, batchId: true, updatedAt: true })
  .extend({
    score: z
      .string()
      .transform(
        (text, context) =>
          readScore(text) ?? refuse(context, `Enter a whole number from 1 to ${MAX_SCORE}.`),
      ),
  });

export function blankTasting(date: CalendarDate): TastingValues {
  return { date, score: '', aroma: '', appearance: '', flavor: '', mouthfeel: '', overall: '' };
}

export function tastingValues(tasting: Tasting): TastingValues {
  const { date, score, aroma, appearance, flavor, mouthfeel, overall } = tasting;
  return { date, score: String(score), aroma, appearance, flavor, mouthfeel, overall };
}
