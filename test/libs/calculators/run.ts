import { CALCULATORS } from '@/libs/calculators/all';
import { calculatorSchema } from '@/libs/calculators/schema';
import { shownResults } from '@/libs/calculators/shown-results';
import { mapValues, startingValues, unitsFor } from '@/libs/calculators/values';
import { unitOf } from '@/libs/units/quantities';
import { METRIC, plain } from '@/test/support/records';

export const calculator = (id: string) => CALCULATORS.find((one) => one.id === id);

/** Types into a calculator that has just opened, and reads what it shows. */
export function run(id: string, texts: Record<string, unknown>, units = METRIC) {
  const declared = calculator(id);
  const entry = (input, text) => {
    if (input.kind === 'choice') return text;
    if (input.kind === 'number')
      return { text, unit: unitOf(input.limits.quantity, unitsFor(input, units)) };
    return text.map(({ dissolves, ...row }) => ({
      name: 'Row',
      dissolves,
      figures: mapValues(row, (figure, key) => entry(input.columns[key], figure)),
    }));
  };
  const typed = mapValues(texts, (text, name) => entry(declared.inputs[name], text));
  const { data, error } = calculatorSchema(declared, units).safeParse({
    ...startingValues(declared, units, 20),
    ...typed,
  });
  const results = shownResults(declared, data, units);
  return {
    answer: data,
    texts: results.map(({ text }) => plain(text)),
    label: plain(results[0].label),
    note: plain(results[0].note ?? ''),
    errors: (error?.issues ?? []).map(
      ({ path, message }) => `${path.join('.')}: ${plain(message)}`,
    ),
  };
}
