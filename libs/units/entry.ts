import { z } from 'zod/v3';

import { formatDigits } from './format';
import type { Limits } from './limits';
import { unitOf, type Units } from './quantities';
import { readAmount, type Amount } from './read-amount';
import { UNITS, type Unit } from './unit-table';

/**
 * What a number field holds: nothing, a stored value that the user has not touched, or text with
 * the unit it was typed in. A unit switch changes none of these, only how they are shown, so no
 * number of switches can cause drift.
 */
export const entrySchema = z.union([
  z.null(),
  z.number(),
  z.object({ text: z.string(), unit: z.custom<Unit>((unit) => String(unit) in UNITS) }),
]);

export type Entry = z.infer<typeof entrySchema>;

type EntryReading = { error: string } | { value: number | null; typed?: Amount };

/** The entry's value in its base unit. */
export function readEntry(entry: Entry, limits: Limits, units: Units): EntryReading {
  if (entry === null || typeof entry === 'number') return { value: entry };
  if (entry.text.trim() === '') return { value: null };

  let typed = readAmount(entry.text, entry.unit, limits, units.groupMark);
  // Text that was wrong in its own unit has no quantity to convert. Its digits stay and are read
  // in the unit now beside them, so "68" typed under °C is mended by switching to °F.
  if ('error' in typed) {
    typed = readAmount(entry.text, unitOf(limits.quantity, units), limits, units.groupMark);
  }
  if ('error' in typed) return typed;
  return { value: UNITS[typed.unit].toBase(typed.amount, units.brixWCF), typed };
}

/** Where a point stands between thousands, "4.536" could not be typed back in. */
export function asTypeable(digits: string, { groupMark }: Units): string {
  return groupMark === '.' ? digits.replace('.', ',') : digits;
}

/** What the field shows under the current units. */
export function entryText(entry: Entry, limits: Limits, units: Units): string {
  if (entry === null) return '';
  if (typeof entry === 'number')
    return asTypeable(formatDigits(limits.quantity, entry, units), units);
  if (entry.unit === unitOf(limits.quantity, units)) return entry.text;

  const typed = readAmount(entry.text, entry.unit, limits, units.groupMark);
  if ('error' in typed) return entry.text;
  return entryText(UNITS[typed.unit].toBase(typed.amount, units.brixWCF), limits, units);
}
