import type { FieldErrors } from '@/libs/forms/visible-errors';
import type { Entry } from '@/libs/units/entry';
import { unitOf, type Units } from '@/libs/units/quantities';
import { UNITS } from '@/libs/units/unit-table';

import type { Calculator, Ingredient, Input, ListInput, NumberInput, Usual } from './declaration';

/** What a calculator's form holds, by input name. */
export type Values = Record<string, Entry | string | Ingredient[]>;

export function mapValues<From, To>(
  record: Record<string, From>,
  change: (value: From, name: string) => To,
): Record<string, To> {
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [name, change(value, name)]),
  );
}

/** @param chosen The scale that the user has picked, for an input that lets them. */
export function unitsFor(input: NumberInput, units: Units, chosen?: Partial<Units>): Units {
  return { ...units, ...input.scale, ...(input.choosesScale && chosen) };
}

export function usualValue(
  usual: Usual | undefined,
  input: NumberInput,
  units: Units,
): number | null {
  if (typeof usual !== 'object') return usual ?? null;
  const unit = unitOf(input.limits.quantity, unitsFor(input, units));
  const amount = usual[unit];
  return amount === undefined ? null : UNITS[unit].toBase(amount, units.brixWCF);
}

export function startingValues({ inputs }: Calculator, units: Units, calibTempC: number): Values {
  return mapValues(inputs, (input) => {
    if (input.kind === 'list') return [];
    if (input.kind === 'choice') return Object.keys(input.choices)[0] ?? null;
    return input.start === 'calibTempC' ? calibTempC : usualValue(input.start, input, units);
  });
}

export function newRow(
  list: ListInput,
  { name, dissolves, figures }: Ingredient<Usual>,
  units: Units,
): Ingredient<number | null> {
  const figure = (column: NumberInput, key: string): number | null =>
    usualValue(figures[key] ?? (column.start as Usual | undefined), column, units);
  return { name, dissolves, figures: mapValues(list.columns, figure) };
}

export function rowsOf(value: Values[string] | undefined): Ingredient[] {
  return Array.isArray(value) ? value : [];
}

/** Points to a mistake, or else asks for the first thing that is still empty, in a few words. */
export function nextStep(
  { inputs }: Calculator,
  values: Values,
  errors: FieldErrors,
): string | undefined {
  // An empty list has an error of its own, but no field to mark.
  if (Object.keys(errors).some((path) => inputs[path]?.kind !== 'list'))
    return 'Check your figures';

  const ask = (input: Input, value: Values[string] | undefined): string[] => {
    if (input.kind !== 'list') {
      return value === null && !('optional' in input) ? [`Enter ${inSentence(input.label)}`] : [];
    }
    if (rowsOf(value).length === 0) return [`Add a ${input.noun}`];
    return rowsOf(value).flatMap(({ figures }) => askAll(input.columns, figures));
  };
  const askAll = (asked: Calculator['inputs'], held: Values): string[] =>
    Object.entries(asked).flatMap(([name, input]) => ask(input, held[name]));
  return askAll(inputs, values)[0];
}

/** A label in the middle of a sentence. "CO₂" and "OG" keep their capitals. */
export function inSentence(label: string): string {
  return label.charAt(0).toLowerCase() + label.slice(1);
}
