import { entrySchema } from '@/libs/units/entry';

import type { FormSchema } from './fields';

/** Messages by field path, such as `targetFg` or `grains.2.mass`. */
export type FieldErrors = Readonly<Record<string, string>>;

interface FormProgress {
  /** The number field that is being typed in. */
  typingIn: string | null;
  submitted: boolean;
}

export const NO_ERRORS: FieldErrors = {};

/** The lowest and highest ways in which a half-typed number could go on. */
const ENDINGS = ['1', '01', '001', '9', '99', '999', '199', '.999'];

/**
 * The errors worth showing now. An empty field is not scolded before the form is submitted, and
 * nor is anything that more digits in the field being typed in would put right.
 */
export function visibleErrors<Values>(
  schema: FormSchema<Values, unknown>,
  values: Values,
  { typingIn, submitted }: FormProgress,
): FieldErrors {
  let errors = Object.entries(errorsOf(schema, values)).filter(
    ([path]) => submitted || !isEmpty(valueAt(values, path.split('.'))),
  );
  if (errors.length > 0 && typingIn !== null) {
    const outcomes = continuations(values, typingIn.split('.'))
      .map((continued) => errorsOf(schema, continued))
      .filter((outcome) => !(typingIn in outcome));
    errors = errors.filter(([path]) => outcomes.every((outcome) => path in outcome));
  }
  return errors.length > 0 ? Object.fromEntries(errors) : NO_ERRORS;
}

function errorsOf<Values>(schema: FormSchema<Values, unknown>, values: unknown): FieldErrors {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]).reverse());
}

function continuations(values: unknown, path: string[]): unknown[] {
  const entry = entrySchema.safeParse(valueAt(values, path)).data;
  if (!entry || typeof entry === 'number') return [];
  return ENDINGS.map((ending) => withValue(values, path, { ...entry, text: entry.text + ending }));
}

function isEmpty(value: unknown): boolean {
  return value === null || value === '';
}

function valueAt(values: unknown, path: string[]): unknown {
  return path.reduce((parent, key) => Object(parent)[key], values);
}

function withValue(parent: unknown, [key, ...rest]: string[], value: unknown): unknown {
  if (key === undefined) return value;
  return Object.assign(Array.isArray(parent) ? [] : {}, parent, {
    [key]: withValue(Object(parent)[key], rest, value),
  });
}
