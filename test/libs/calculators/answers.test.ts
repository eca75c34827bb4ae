import { METRIC, US } from '@/test/support/records';

import { run } from './run';

const STEP = { grainKg: '5', mashLitres: '12', mashC: '52', targetC: '67' };
const PALE = { kg: '5', ppg: '37' };

test.each([
  ['abv', { og: '1.039', fg: '0.999' }, METRIC, ['5.3 %', '103 %']],
  ['abv', { og: '1090', fg: '1,020' }, METRIC, ['9.2 %', '78 %']],
  ['attenuation', { og: '1.060', fg: '1.010' }, METRIC, ['83 %', '68 %']],
  ['attenuation', { og: '1.000', fg: '1.000' }, METRIC, ['–', '–']],
  ['gravity', { sg: '12 P' }, METRIC, ['1.048', '12.0 °P', '12.5 °Bx']],
  ['gravity', { sg: '.998' }, METRIC, ['0.998', '−0.5 °P', '−0.5 °Bx']],
  ['hydrometer', { read: '1.050', sampleC: '40' }, METRIC, ['1.056']],
  ['refractometer', { og: '12.5', read: '6.5' }, METRIC, ['1.011', '4.9 %', '77 %']],
  ['refractometer', { og: '17', read: '17' }, { ...METRIC, brixWCF: 1 }, ['1.070', '0.0 %', '0 %']],
  ['refractometer', { og: '1.050 SG', read: '12.9' }, METRIC, ['1.050', '0.0 %', '0 %']],
  ['calories', { og: '1.050', fg: '1.010' }, US, ['165 kcal', '105 kcal', '60 kcal']],
  [
    'calories',
    { og: '1.050', fg: '1.010', serving: '710' },
    METRIC,
    ['330 kcal', '210 kcal', '120 kcal'],
  ],
  ['mash', { grainKg: '8', ratio: '1', grainC: '70', targetC: '104' }, US, ['2 gal', '110.8 °F']],
  [
    'infusion',
    { grainKg: '8', mashLitres: '8 qt', mashC: '104', targetC: '140', waterC: '210' },
    US,
    ['1.23 gal', '1.62 qt/lb'],
  ],
  ['temperature', { tempC: '−10' }, METRIC, ['−10 °C', '14 °F']],
  [
    'efficiency',
    {
      litres: '5.5',
      bill: [
        { kg: '9', ppg: '36' },
        { kg: '1', ppg: '32' },
      ],
      measured: '1.050',
    },
    US,
    ['1.047', '77.2 %'],
  ],
  [
    'efficiency',
    { bill: [{ kg: '5', ppg: '44', dissolves: true }], measured: '1.045' },
    US,
    ['1.044', '–'],
  ],
  ['colour', { litres: '5.5', grains: [{ kg: '1', lovibond: '30' }] }, US, ['5 SRM', '9 EBC']],
  [
    'bitterness',
    { sg: '1.050', hops: [{ kg: '28', alpha: '6.4', minutes: '45' }] },
    METRIC,
    ['19 IBU', '28 g'],
  ],
  ['pitch', { litres: '21', og: '1.050', rate: '1.5' }, METRIC, ['390 billion', '3.9']],
  [
    'priming',
    { litres: '20', peakC: '20', sugar: 'sucrose' },
    METRIC,
    ['117 g', '0.86 vol', '2.9 g'],
  ],
  [
    'priming',
    { litres: '20', peakC: '20', sugar: 'dme', bottle: '' },
    METRIC,
    ['163 g', '0.86 vol', '–'],
  ],
  ['keg', { tempC: '40', target: '2.5' }, US, ['12.3 psi']],
  ['keg', { tempC: '0', target: '1.5' }, METRIC, ['0.00 bar']],
])('%s with %j', (id, typed, units, shown) => {
  expect(run(id, typed, units)).toMatchObject({ texts: shown, errors: [] });
});

test.each([
  ['calories', { og: '1.050', fg: '1.060' }, /^fg: FG must not exceed OG/],
  ['hydrometer', { read: '1.050', sampleC: '61' }, /^sampleC: .* 0 to 60 °C/],
  ['refractometer', { og: '12', read: '13' }, /^read: .*12.0 °Bx or less/],
  ['refractometer', { og: '12', read: '2' }, /^read: No ferment falls this far/],
  ['mash', { grainKg: '5', ratio: '1', grainC: '0', targetC: '76' }, /^ratio: .*above boiling/],
  ['mash', { grainKg: '5', grainC: '68' }, /^grainC: .*67 °C or less/],
  ['infusion', { ...STEP, targetC: '50' }, /^targetC: .*more than 52 °C/],
  ['infusion', { ...STEP, waterC: '67' }, /^waterC: .*more than 67 °C/],
  ['infusion', { ...STEP, waterC: '101' }, /^waterC: .*to 100 °C/],
  ['dilution', { sg: '1.050', target: '1.000', litres: '20' }, /^target: .*above 1.000/],
  ['efficiency', { bill: [PALE], measured: '1.090' }, /^measured: .*1.000 to 1.077/],
  ['efficiency', { bill: [PALE], litres: '2' }, /^litres: The OG would pass 1.200/],
  ['efficiency', { bill: [PALE, { kg: '1', ppg: '1.037' }] }, /^bill.1.figures.ppg: .*1.037 is 37/],
])('%s refuses %j', (id, typed, error) => {
  expect(run(id, typed)).toMatchObject({
    answer: undefined,
    errors: [expect.stringMatching(error)],
  });
});

test('dilution adds water to strong wort and boils down weak wort', () => {
  expect(run('dilution', { sg: '1.060', target: '1.050', litres: '20' })).toMatchObject({
    label: 'Water to add',
    texts: ['4 L', '24 L'],
  });
  expect(run('dilution', { sg: '1.040', target: '1.050', litres: '20' })).toMatchObject({
    label: 'Water to boil off',
    texts: ['4 L', '16 L'],
  });
});

test('priming sugar in ounces shows grams as well', () => {
  expect(run('priming', { litres: '20 L', peakC: '68' }, US)).toMatchObject({
    label: 'Dextrose · 123 g',
    texts: ['4.34 oz', '0.86 vol', '0.08 oz'],
  });
});

test('only a priming target above 3.0 vol warns of bursting', () => {
  const noticeAt = (target: string) =>
    run('priming', { litres: '20', peakC: '20', target }).answer.notice;
  expect(noticeAt('3.0')).toBe(false);
  expect(noticeAt('3.05')).toMatchObject({ tone: 'warning', title: 'Ordinary bottles may burst' });
});
