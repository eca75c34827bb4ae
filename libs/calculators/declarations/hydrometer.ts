import { number } from '@/libs/calculators/common-inputs';
import { declareCalculator } from '@/libs/calculators/declaration';
import { temperatureCorrectedSg } from '@/libs/formulas/hydrometer';
import { CALIBRATION_TEMPERATURE } from '@/libs/records/settings';
import { format, formatChange, formatRange } from '@/libs/units/format';
import { GRAVITY, HYDROMETER_TEMPERATURE } from '@/libs/units/limits';

export const hydrometerCalculator = declareCalculator({
  id: 'hydrometer',
  title: 'Hydrometer',
  summary: 'Correct a warm sample',
  icon: 'thermometer-lines',
  shows: ['gravity', 'temperature'],
  inputs: {
    read: number('Reading', GRAVITY),
    sampleC: number('Sample temperature', HYDROMETER_TEMPERATURE),
    calibrationC: number('Calibrated at', CALIBRATION_TEMPERATURE, {
      start: 'calibTempC',
      hint: 'Printed on the hydrometer’s scale.',
    }),
  },
  results: { sg: { label: 'Corrected gravity', quantity: 'gravity' } },
  compute({ read, sampleC, calibrationC }, units) {
    const sg = temperatureCorrectedSg(read, sampleC, calibrationC);
    return {
      figures: {
        sg: { value: sg, note: `${formatChange('gravity', read, sg, units)} on the reading` },
      },
      offers: [{ og: sg }, { fg: sg }],
    };
  },
  help: (units) => ({
    purpose:
      'A hydrometer is right at one temperature only. It reads low in a warmer sample and high in a colder one.',
    formula: [
      'SG = reading × f(sample) ÷ f(calibration)',
      'f(T) = 1.00130346 − 1.34722124e-4 T + 2.04052596e-6 T² − 2.32820948e-9 T³',
    ],
    credit:
      'The standard cubic for the density of water. It takes Fahrenheit, and your figures are converted for it.',
    limits: `It covers ${formatRange('temperature', 0, 60, units)}, but a sample above about ${format('temperature', 40, units)} cools as you read it. Don’t use it on a refractometer reading.`,
  }),
  example: { read: 1.05, sampleC: { c: 40, f: 104 } },
});
