import { nanoid } from 'nanoid/non-secure';
import { z } from 'zod/v3';

import { formatCount } from '@/libs/text/words';

export const LIMITS = { name: 60, caption: 200, note: 20_000, readings: 2000, photos: 200 };

export function newId(): string {
  return nanoid();
}

export const id = z.string().min(1).max(64);
export const calendarDate = z.string().date('Choose a date.');
export const instant = z.string().datetime({ precision: 3, message: 'Choose a date and time.' });
export const measure = z.number().finite();

/** Text of at most `max` characters, where an emoji counts as one. */
export function text(max: number, base = z.string()): z.ZodEffects<z.ZodString> {
  return base.superRefine((value, context) => {
    const over = value.length > max ? [...value].length - max : 0;
    if (over > 0) {
      const message = `Use at most ${formatCount(max)} characters. This is ${formatCount(over)} over.`;
      context.addIssue({ code: 'custom', message });
    }
  });
}

export const note = text(LIMITS.note);
