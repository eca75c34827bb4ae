import { z } from 'zod/v3';

import { entrySchema, readEntry, type Entry } from '@/libs/units/entry';
import { describeLimits, type Limits } from '@/libs/units/limits';
import { unitOf, type Units } from '@/libs/units/quantities';

/** Turns what a form holds into what it means. */
export type FormSchema<Values, Output> = z.ZodType<Output, z.ZodTypeDef, Values>;

/** Fails a field, and keeps rules that span several fields from running on its missing value. */
export function refuse(context: z.RefinementCtx, message: string, path?: string[]): never {
  context.addIssue({ code: 'custom', message, fatal: true, ...(path && { path }) });
  return z.NEVER;
}

/** A number field that may be left empty. Its output is in the base unit. */
export function optionalNumber(limits: Limits, units: Units): FormSchema<Entry, number | null> {
  return entrySchema.transform((entry, context) => {
    const reading = readEntry(entry, limits, units);
    return 'error' in reading ? refuse(context, reading.error) : reading.value;
  });
}

export function requiredNumber(limits: Limits, units: Units): FormSchema<Entry, number> {
  return optionalNumber(limits, units).transform(
    (value, context) => value ?? refuse(context, askForNumber(limits, units)),
  );
}

export function askForNumber(limits: Limits, units: Units): string {
  return `Enter a number ${describeLimits(limits, unitOf(limits.quantity, units))}.`;
}
