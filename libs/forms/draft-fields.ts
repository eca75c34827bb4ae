import type { FormSchema } from './fields';

/** Issues that no typing can cause: the value is not of the kind that the field holds. */
const WRONG_SHAPE = ['invalid_type', 'invalid_union', 'invalid_enum_value', 'invalid_string'];

/** The fields that differ from what the form opened with. */
export function changedFields<Values extends object>(
  initial: Values,
  values: Values,
): Partial<Values> {
  const changed = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initial[name as keyof Values]),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}

/** Lays a draft over a form's values. Mistakes come back too; only unusable fields are left out. */
export function withDraftFields<Values extends object>(
  schema: FormSchema<Values, unknown>,
  initial: Values,
  fields: Record<string, unknown>,
): Values {
  const issues = schema.safeParse({ ...initial, ...fields }).error?.issues ?? [];
  const unusable = issues
    .filter(({ code }) => WRONG_SHAPE.includes(code))
    .map(({ path }) => path[0]);
  const usable = Object.entries(fields).filter(
    ([name]) => name in initial && !unusable.includes(name),
  );
  return { ...initial, ...Object.fromEntries(usable) };
}
