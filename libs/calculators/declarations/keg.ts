import { number, TARGET_CO2 } from '@/libs/calculators/common-inputs';
import { declareCalculator } from '@/libs/calculators/declaration';
import { kegPressure } from '@/libs/formulas/carbonation';
import { format, formatRange } from '@/libs/units/format';

export const kegCalculator = declareCalculator({
  id: 'keg',
  title: 'Keg pressure',
  summary: 'Regulator setting',
  icon: 'gauge',
  shows: ['pressure', 'temperature'],
  inputs: {
    tempC: number('Beer temperature', { quantity: 'temperature', min: -2, max: 30 }),
    target: TARGET_CO2,
  },
  results: { pressure: { label: 'Set the regulator to', quantity: 'pressure' } },
  compute({ tempC, target }, units) {
    const value = kegPressure(tempC, target);
    const note =
      value === 0
        ? 'No pressure needed at this temperature'
        : `for ${format('co2', target, units)} at ${format('temperature', tempC, units)}`;
    return { figures: { pressure: { value, note } } };
  },
  help: (units) => ({
    purpose:
      'The pressure that carbonates a keg to your target over a week or two, and then holds it there. It shows in bar with kilograms and in psi with pounds.',
    formula: [
      'P = −16.6999 − 0.0101059 T + 0.00116512 T² + 0.173354 T V + 4.24267 V − 0.0684226 V²',
    ],
    credit:
      'The usual fit to the brewers’ carbonation table, as published by The Brewery. It takes Fahrenheit and volumes and gives psi, and your figures are converted for it.',
    limits: `The table covers ${formatRange('temperature', 0, 26.67, units)} and ${formatRange('co2', 2, 3, units)} at sea level; higher up you need a little more. Never go past the pressure that your keg and lines are rated for.`,
  }),
  example: { tempC: { c: 4, f: 40 } },
});
