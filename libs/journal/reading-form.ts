import { z } from 'zod/v3';

import type { Instant } from '@/libs/dates/calendar';
import { correctedSg, fermentationHasStarted } from '@/libs/fermentation/corrections';
import {
  isChosenOg,
  originalGravity,
  type OriginalGravity,
} from '@/libs/fermentation/original-gravity';
import { askForNumber, type FormSchema } from '@/libs/forms/fields';
import type { Batch } from '@/libs/records/batch';
import { withoutRecord, type BatchLog } from '@/libs/records/batch-log';
import { instant, note } from '@/libs/records/common';
import type { Reading } from '@/libs/records/reading';
import { asTypeable, entrySchema, readEntry, type Entry } from '@/libs/units/entry';
import { formatAmount } from '@/libs/units/format';
import {
  describeLimits,
  GRAVITY,
  HYDROMETER_TEMPERATURE,
  isWithin,
  TEMPERATURE,
  type Limits,
} from '@/libs/units/limits';
import { GRAVITY_UNITS, type GravityUnit, type Units } from '@/libs/units/quantities';
import { UNITS } from '@/libs/units/unit-table';

const valuesSchema = z.object({
  gravity: entrySchema,
  takenAt: instant,
  sampleTemp: entrySchema,
  correctTemp: z.boolean(),
  /** Null leaves it to the app: on for a refractometer once fermentation has started. */
  correctAlcohol: z.boolean().nullable(),
  originalBrix: entrySchema,
  note,
});

export type ReadingValues = z.infer<typeof valuesSchema>;

export interface ReadingOutput {
  fields: Omit<Reading, 'id' | 'batchId' | 'createdAt' | 'updatedAt'>;
  /** A new measured OG for the batch: the one that the form had to ask for, or this reading. */
  measuredOg: number | null;
  isOg: boolean;
}

export interface ReadingContext {
  batch: Batch;
  /** The batch's OG without the reading in hand. */
  og: OriginalGravity | null;
  /** The reading in hand was chosen as the OG, so changing it changes the OG. */
  isOg: boolean;
  /** The current units, with the instrument's scale and this reading's Brix factor. */
  units: Units;
  calibTempC: number;
}

/** A saved reading keeps the Brix factor and calibration temperature that it was taken with. */
export function readingContext(
  { batch, readings }: BatchLog,
  id: string,
  units: Units,
  calibTempC: number,
): ReadingContext {
  const saved = readings.find((reading) => reading.id === id);
  return {
    batch,
    og: originalGravity(batch, withoutRecord(readings, id)),
    isOg: saved !== undefined && isChosenOg(batch, saved),
    units: { ...units, brixWCF: saved?.brixWCF ?? units.brixWCF },
    calibTempC: saved?.calibTempC ?? calibTempC,
  };
}

/**
 * The scale that the gravity field shows. A unit switch converts between SG and Plato, which mean
 * the same. It never converts to or from Brix, because that would change the instrument.
 */
export function shownScale(gravity: Entry, units: Units): GravityUnit {
  const preferred = units.gravityUnit;
  const read = readEntry(gravity, GRAVITY, units);
  const typedIn = GRAVITY_UNITS.find((unit) => 'typed' in read && unit === read.typed?.unit);
  return typedIn && (typedIn === 'brix' || preferred === 'brix') ? typedIn : preferred;
}

/** Which corrections the form offers, and which are on. */
interface CorrectionState {
  refractometer: boolean;
  /** A refractometer sample with alcohol in it. */
  skewed: boolean;
  alcohol: boolean;
  temperature: boolean;
}

export function correctionState(values: ReadingValues, context: ReadingContext): CorrectionState {
  const read = readEntry(values.gravity, GRAVITY, context.units);
  const { value: sg = null, typed = undefined } = 'error' in read ? {} : read;
  const brix = (typed?.unit ?? context.units.gravityUnit) === 'brix';
  const started =
    sg !== null &&
    fermentationHasStarted(context.batch, context.og, { sg, takenAt: values.takenAt });
  // Turning the alcohol correction off says that the instrument is a Brix hydrometer.
  const refractometer = brix && values.correctAlcohol !== false;
  const skewed = brix && !context.isOg && (started || values.correctAlcohol !== null);
  return {
    refractometer,
    skewed,
    alcohol: skewed && values.correctAlcohol !== false,
    temperature: values.correctTemp && !refractometer,
  };
}

export function readingFormSchema(
  context: ReadingContext,
): FormSchema<ReadingValues, ReadingOutput> {
  const { og, isOg, units, calibTempC } = context;
  return valuesSchema.transform((values, issues) => {
    const fail = (name: keyof ReadingValues, message: string): null => {
      issues.addIssue({ code: 'custom', path: [name], message });
      return null;
    };
    const read = (
      name: 'sampleTemp' | 'originalBrix',
      limits: Limits,
      ask: string | false,
    ): number | null => {
      const entry = readEntry(values[name], limits, { ...units, gravityUnit: 'brix' });
      if ('error' in entry) return fail(name, entry.error);
      return entry.value ?? (ask ? fail(name, ask) : null);
    };

    const { alcohol, temperature } = correctionState(values, context);
    const gravity = readEntry(values.gravity, GRAVITY, units);
    const typed = 'error' in gravity ? undefined : gravity.typed;
    const rawUnit = GRAVITY_UNITS.find((unit) => unit === typed?.unit);
    if (!typed) fail('gravity', 'error' in gravity ? gravity.error : askForNumber(GRAVITY, units));

    const sampleTempC = read(
      'sampleTemp',
      TEMPERATURE,
      temperature && 'Enter the sample’s temperature, or turn the correction off.',
    );
    if (
      temperature &&
      sampleTempC !== null &&
      !isWithin(sampleTempC, 'c', HYDROMETER_TEMPERATURE)
    ) {
      const range = describeLimits(HYDROMETER_TEMPERATURE, units.tempUnit);
      fail(
        'sampleTemp',
        `The correction works ${range}. Measure again in that range, or turn it off.`,
      );
    }
    const measuredOg =
      alcohol && !og
        ? read('originalBrix', GRAVITY, 'Enter the Brix from before fermentation began.')
        : null;
    if (!typed || !rawUnit) return z.NEVER;
    if (measuredOg !== null && measuredOg <= UNITS.brix.toBase(typed.amount, units.brixWCF)) {
      fail('originalBrix', 'The original Brix must be higher than this reading.');
    }

    const measurement = {
      rawValue: typed.amount,
      rawUnit,
      sampleTempC,
      corrected: temperature,
      alcoholCorrected: alcohol,
      brixWCF: units.brixWCF,
      calibTempC,
    };
    const sg = correctedSg(measurement, og?.sg ?? measuredOg);
    const fields = { ...measurement, sg, takenAt: values.takenAt, note: values.note };
    return { fields, measuredOg: isOg ? sg : measuredOg, isOg };
  });
}

export function blankReading(takenAt: Instant): ReadingValues {
  return {
    gravity: null,
    takenAt,
    sampleTemp: null,
    correctTemp: false,
    correctAlcohol: null,
    originalBrix: null,
    note: '',
  };
}

export function readingValues(reading: Reading, context: ReadingContext): ReadingValues {
  const values = {
    gravity: { text: asTypeable(rawDigits(reading), context.units), unit: reading.rawUnit },
    takenAt: reading.takenAt,
    sampleTemp: reading.sampleTempC,
    correctTemp: reading.corrected,
    correctAlcohol: reading.alcoholCorrected || null,
    originalBrix: null,
    note: reading.note,
  };
  const { refractometer, skewed } = correctionState(values, context);
  const turnedOff = refractometer && !reading.alcoholCorrected && (skewed || reading.corrected);
  return turnedOff ? { ...values, correctAlcohol: false } : values;
}

/** What was typed, with every digit kept: "1.050", "1.0485". */
export function rawDigits({ rawValue, rawUnit }: Reading): string {
  const typedDecimals = String(rawValue).split('.')[1]?.length ?? 0;
  return typedDecimals > UNITS[rawUnit].decimals
    ? String(rawValue)
    : formatAmount(rawValue, rawUnit);
}

/** The same reading as the batch's measured OG. Wort holds no alcohol to correct for. */
export function asOriginalGravity({ fields }: ReadingOutput): ReadingOutput {
  const wort = { ...fields, alcoholCorrected: false };
  const sg = correctedSg(wort, null);
  return { fields: { ...wort, sg }, measuredOg: sg, isOg: true };
}
