import { z } from 'zod/v3';

import { styleLibrary } from '@/libs/catalogue/styles';
import type { CalendarDate } from '@/libs/dates/calendar';
import { optionalNumber, requiredNumber, type FormSchema } from '@/libs/forms/fields';
import { batchSchema, type Batch } from '@/libs/records/batch';
import type { Entry } from '@/libs/units/entry';
import { format } from '@/libs/units/format';
import { ABV, acceptsBase, GRAVITY, SRM, VOLUME, type Limits } from '@/libs/units/limits';
import type { Units } from '@/libs/units/quantities';
import { exceeds } from '@/libs/units/rounding';
import { LITRES_PER_GALLON } from '@/libs/units/unit-table';

/** What the user decides about a batch. */
export type BatchFields = Omit<Batch, 'id' | 'ogReadingId' | 'createdAt' | 'updatedAt'>;

type NumberName = 'volumeL' | 'targetOg' | 'targetFg' | 'measuredOg' | 'measuredFg' | 'abv' | 'srm';
export type BatchValues = Omit<BatchFields, NumberName> & Record<NumberName, Entry>;

const storedFields = batchSchema.omit({
  id: true,
  ogReadingId: true,
  createdAt: true,
  updatedAt: true,
});
const NO_RESULTS = { measuredOg: null, measuredFg: null, abv: null, srm: null };

export function batchFormSchema(units: Units): FormSchema<BatchValues, BatchFields> {
  const gravity = optionalNumber(GRAVITY, units);
  return storedFields
    .extend({
      volumeL: requiredNumber(VOLUME, units),
      targetOg: gravity,
      targetFg: gravity,
      measuredOg: gravity,
      measuredFg: gravity,
      abv: optionalNumber(ABV, units),
      srm: optionalNumber(SRM, units),
    })
    .superRefine((fields, context) => {
      for (const pair of ['target', 'measured'] as const) {
        const message = gravityOrderError(fields[`${pair}Og`], fields[`${pair}Fg`], units);
        if (message)
          context.addIssue({ code: z.ZodIssueCode.custom, path: [`${pair}Fg`], message });
      }
    });
}

/** The error for an FG above its OG, or null when the pair is in order or incomplete. */
export function gravityOrderError(
  og: number | null,
  fg: number | null,
  units: Units,
): string | null {
  if (og === null || fg === null || !exceeds(fg, og)) return null;
  return `FG must not exceed OG. Enter ${format('gravity', og, units)} or less.`;
}

/** What a style's page or a calculator starts a batch with. Figures are text, in base units. */
export type BatchSeed = Partial<
  Record<'styleId' | 'targetOg' | 'targetFg' | 'abv' | 'srm', string>
>;

export function blankBatch(today: CalendarDate, units: Units, seed: BatchSeed): BatchFields {
  // A seed can come from a link, so a figure out of range is dropped.
  const figure = (text: string | undefined, limits: Limits): number | null =>
    text && acceptsBase(Number(text), limits) ? Number(text) : null;
  return {
    name: '',
    styleId: styleLibrary().find(seed.styleId)?.id ?? null,
    brewDate: today,
    volumeL: units.volumeUnit === 'gal' ? 5 * LITRES_PER_GALLON : 20,
    status: 'planned',
    targetOg: figure(seed.targetOg, GRAVITY),
    targetFg: figure(seed.targetFg, GRAVITY),
    ...NO_RESULTS,
    abv: figure(seed.abv, ABV),
    srm: figure(seed.srm, SRM),
    hopIds: [],
    yeastId: null,
    ingredientText: '',
    mashNotes: '',
    processNotes: '',
  };
}

export function fieldsOf(batch: Batch): BatchFields {
  return storedFields.parse(batch);
}

/** A new plan with the recipe and notes of an earlier batch, and none of its results. */
export function brewAgain(batch: Batch, today: CalendarDate): BatchFields {
  const [, stem = batch.name, count = '1'] = /^(.*) #(\d+)$/.exec(batch.name) ?? [];
  const numbered = batchSchema.shape.name.safeParse(`${stem} #${Number(count) + 1}`).data;
  return {
    ...fieldsOf(batch),
    ...NO_RESULTS,
    name: numbered ?? batch.name,
    brewDate: today,
    status: 'planned',
  };
}
