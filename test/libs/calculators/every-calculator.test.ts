import fc from 'fast-check';

import { CALCULATORS } from '@/libs/calculators/all';
import { calculatorSchema } from '@/libs/calculators/schema';
import { shownResults } from '@/libs/calculators/shown-results';
import { feedsBatch } from '@/libs/calculators/to-batch';
import { mapValues, startingValues, unitsFor } from '@/libs/calculators/values';
import { workedExample } from '@/libs/calculators/worked-example';
import { toShown, unitOf, type Units } from '@/libs/units/quantities';
import { UNITS } from '@/libs/units/unit-table';
import { METRIC, US } from '@/test/support/records';

const US_PLATO: Units = { ...US, gravityUnit: 'plato' };
const STEPS = 997;

/** Any value that an input takes, the ends of its range included, in base units. */
function anyValue(input) {
  if (input.kind === 'choice') return fc.constantFrom(...Object.keys(input.choices));
  if (input.kind === 'list') {
    const row = fc.record({
      name: fc.constant('Row'),
      dissolves: fc.boolean(),
      figures: anyValues(input.columns),
    });
    return fc.array(row, { minLength: 1, maxLength: 3 });
  }
  const { min, aboveMin } = input.limits;
  // Brix has a range of its own, which ends a little short of SG's.
  const max = input.scale ? UNITS.brix.toBase(45, METRIC.brixWCF) : input.limits.max;
  const number = fc
    .integer({ min: aboveMin ? 1 : 0, max: STEPS })
    .map((step) => min + ((max - min) * step) / STEPS);
  return input.optional ? fc.option(number, { freq: 2 }) : number;
}

const anyValues = (inputs) => fc.record(mapValues(inputs, anyValue));

/** The same values, as they would be typed in some units. */
function typed(inputs, values, units: Units) {
  return mapValues(inputs, (input, name) => {
    const value = values[name];
    if (input.kind === 'list')
      return value.map((row) => ({ ...row, figures: typed(input.columns, row.figures, units) }));
    if (typeof value !== 'number') return value;
    const own = unitsFor(input, units);
    const { quantity } = input.limits;
    return { text: toShown(quantity, value, own).toFixed(13), unit: unitOf(quantity, own) };
  });
}

const answerTo = (calculator, values, units: Units) =>
  calculatorSchema(calculator, units).safeParse(typed(calculator.inputs, values, units));

const POSSIBLE = {
  gravity: [0.95, 1.22],
  temperature: [-10, 105],
  percent: [0, 100],
  abv: [0, 35],
};
const CEILINGS = { strike: 100, real: 100 };

test('there are sixteen, each with its own id', () => {
  expect(new Set(CALCULATORS.map(({ id }) => id)).size).toBe(16);
});

describe.each(CALCULATORS)('$title', (calculator) => {
  test('values in range give a possible answer, or say what to change', () => {
    let answered = 0;
    fc.assert(
      fc.property(anyValues(calculator.inputs), (values) => {
        const { data, error } = answerTo(calculator, values, METRIC);
        if (error) {
          expect(error.issues).toHaveLength(1);
          expect(calculator.inputs).toHaveProperty(error.issues[0].path);
          expect(error.issues[0].message).toMatch(/\. (Enter|Raise|Check) /);
          return;
        }
        answered++;
        expect(Boolean(data.offers)).toBe(feedsBatch(calculator));
        const results = shownResults(calculator, data, METRIC);
        const words = results.map(({ label, text, note }) => [label, text, note]);
        expect(JSON.stringify([words, data.shares])).not.toMatch(/NaN|Infinity|undefined|\de[+-]/);
        for (const { name, quantity, value } of results.filter(({ value }) => value !== null)) {
          const [least, most] = POSSIBLE[quantity] ?? [0, Number.MAX_VALUE];
          expect(value).toBeGreaterThanOrEqual(least);
          expect(value).toBeLessThanOrEqual((CEILINGS[name] ?? most) + 1e-6);
        }
      }),
    );
    expect(answered).toBeGreaterThan(20);
  });

  test('metric and US input agree', () => {
    fc.assert(
      fc.property(anyValues(calculator.inputs), (values) => {
        const [metric, us] = [METRIC, US].map((units) =>
          shownResults(calculator, answerTo(calculator, values, units).data, units).map(
            ({ value }) => value && Math.asinh(value),
          ),
        );
        expect(us).toEqual(
          metric.map((value) => (value === null ? null : expect.closeTo(value, 6))),
        );
      }),
    );
  });

  test.each([METRIC, US])('starts with round figures in $massUnit', (units) => {
    const start = startingValues(calculator, units, 20);
    expect(Object.keys(start)).toEqual(Object.keys(calculator.inputs));
    for (const [name, input] of Object.entries(calculator.inputs)) {
      if (typeof input.start !== 'object') continue;
      const shown = toShown(input.limits.quantity, start[name], units);
      expect(start[name]).not.toBeNull();
      expect(shown * 2).toBeCloseTo(Math.round(shown * 2), 9);
    }
  });

  test.each([
    [METRIC, /\d\s(°F|gal|lb|oz|psi|qt)\b/],
    [US_PLATO, /\d\s(°C|L|mL|kg|bar)\b/],
  ])('help and its worked example follow the units (%#)', (units, foreign) => {
    const example = workedExample(calculator, units, 20);
    for (const { text } of example.results) expect(text).toMatch(/[1-9]/);
    const inUnits = [
      calculator.help(units),
      example.given,
      calculator.id === 'temperature' || example.results,
    ];
    expect(JSON.stringify(inUnits)).not.toMatch(foreign);
  });
});
