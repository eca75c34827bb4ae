import { dotted } from '@/libs/text/words';
import { format } from '@/libs/units/format';
import type { Units } from '@/libs/units/quantities';

import type { Calculator, NumberInput } from './declaration';
import { calculatorSchema } from './schema';
import { shownResults } from './shown-results';
import {
  mapValues,
  newRow,
  rowsOf,
  startingValues,
  unitsFor,
  usualValue,
  type Values,
} from './values';

interface ExampleLine {
  label: string;
  text: string;
}

/** The help sheet's example, put through the same schema and function as the form. */
export function workedExample(
  calculator: Calculator,
  units: Units,
  calibTempC: number,
): { given: ExampleLine[]; results: ExampleLine[] } {
  const values = exampleValues(calculator, units, calibTempC);
  const shown = (input: NumberInput, value: unknown): string =>
    format(input.limits.quantity, Number(value), unitsFor(input, units));

  const given = Object.entries(calculator.inputs).flatMap(([name, input]) => {
    const { label } = input;
    if (input.kind === 'number') return { label, text: shown(input, values[name]) };
    if (input.kind === 'choice') return { label, text: input.choices[String(values[name])] ?? '' };
    const columns = Object.entries(input.columns);
    return rowsOf(values[name]).map((row) => ({
      label: row.name,
      text: dotted(...columns.map(([key, column]) => shown(column, row.figures[key]))),
    }));
  });
  const answer = calculatorSchema(calculator, units).parse(values);
  return { given, results: shownResults(calculator, answer, units) };
}

function exampleValues(calculator: Calculator, units: Units, calibTempC: number): Values {
  const start = startingValues(calculator, units, calibTempC);
  return mapValues(calculator.inputs, (input, name) => {
    const given = calculator.example[name];
    if (Array.isArray(given))
      return input.kind === 'list' ? given.map((row) => newRow(input, row, units)) : null;
    return input.kind === 'number' && given !== undefined
      ? usualValue(given, input, units)
      : (start[name] ?? null);
  });
}
