import { number } from '@/libs/calculators/common-inputs';
import { declareCalculator } from '@/libs/calculators/declaration';
import { formatIn, formatRange } from '@/libs/units/format';
import { TEMPERATURE } from '@/libs/units/limits';

export const temperatureCalculator = declareCalculator({
  id: 'temperature',
  title: 'Temperature',
  summary: 'Celsius and Fahrenheit',
  icon: 'thermometer',
  shows: ['temperature'],
  inputs: { tempC: number('Temperature', TEMPERATURE, { choosesScale: true }) },
  results: {
    c: { label: 'Celsius', quantity: 'temperature' },
    f: { label: 'Fahrenheit', quantity: 'temperature' },
  },
  compute: ({ tempC }) => ({
    figures: {
      c: { value: tempC, text: formatIn('c', tempC) },
      f: { value: tempC, text: formatIn('f', tempC) },
    },
  }),
  help: (units) => ({
    purpose: 'Reads a recipe or a thermometer that uses the other scale.',
    formula: ['Fahrenheit = Celsius × 1.8 + 32'],
    credit: 'Exact, by the definition of the two scales.',
    limits: `It takes ${formatRange('temperature', TEMPERATURE.min, TEMPERATURE.max, units)}. For a difference between two temperatures, leave out the 32.`,
  }),
  example: { tempC: { c: 67, f: 152 } },
});
