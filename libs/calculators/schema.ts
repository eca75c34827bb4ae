import { z } from 'zod/v3';

import { optionalNumber, refuse, requiredNumber, type FormSchema } from '@/libs/forms/fields';
import type { Units } from '@/libs/units/quantities';

import type { Answer, Calculator, Input, ListInput } from './declaration';
import { mapValues, unitsFor, type Values } from './values';

/**
 * Reads a calculator's form and works out its answer. A refusal becomes an error under its field.
 *
 * @param scale The scale that the user has picked, for an input that lets them.
 */
export function calculatorSchema(
  calculator: Calculator,
  units: Units,
  scale?: Partial<Units>,
): FormSchema<Values, Answer> {
  const fields = mapValues(calculator.inputs, (input) => inputSchema(input, units, scale));
  return z.object(fields).transform((inputs, context) => {
    const outcome = calculator.compute(inputs, units);
    return 'refuse' in outcome ? refuse(context, outcome.because, [outcome.refuse]) : outcome;
  });
}

function inputSchema(input: Input, units: Units, scale?: Partial<Units>): z.ZodTypeAny {
  if (input.kind === 'choice') return z.string().refine((value) => value in input.choices);
  if (input.kind === 'list') return listSchema(input, units);
  return (input.optional ? optionalNumber : requiredNumber)(
    input.limits,
    unitsFor(input, units, scale),
  );
}

function listSchema({ columns, noun }: ListInput, units: Units): z.ZodTypeAny {
  const row = z
    .object({
      name: z.string(),
      dissolves: z.boolean().optional(),
      figures: z.object(mapValues(columns, (column) => inputSchema(column, units))),
    })
    .transform(({ figures, ...ingredient }) => ({ ...ingredient, ...figures }));
  return z.array(readOnce(row)).min(1, `Add a ${noun}.`);
}

/** A keystroke changes one row of a list, so the others are not read again. */
function readOnce(schema: z.ZodTypeAny): z.ZodTypeAny {
  const known = new Map<string, z.SafeParseReturnType<unknown, unknown>>();
  return z.unknown().transform((value, context) => {
    const key = JSON.stringify(value);
    const read = known.get(key) ?? schema.safeParse(value);
    known.set(key, read);
    for (const { message, path } of read.error?.issues ?? [])
      refuse(context, message, path.map(String));
    return read.data;
  });
}
