import fc from 'fast-check';

import { format, formatChange, formatRange } from '@/libs/units/format';
import { platoToSg, sgToPlato } from '@/libs/units/gravity-scales';
import { roundTo } from '@/libs/units/rounding';
import { UNITS } from '@/libs/units/unit-table';
import { METRIC, plain, US } from '@/test/support/records';

const PLATO = { ...METRIC, gravityUnit: 'plato' };

test.each([
  ['gravity', 1.05, METRIC, '1.050'],
  ['gravity', 1.0485, METRIC, '1.049'],
  ['gravity', 1.05, PLATO, '12.4 °P'],
  ['gravity', 1.05, { ...METRIC, gravityUnit: 'brix' }, '12.9 °Bx'],
  ['gravity', 0.998, PLATO, '−0.5 °P'],
  ['gravity', 0.9999, PLATO, '0.0 °P'],
  ['gravity', null, METRIC, '–'],
  ['temperature', 20, US, '68 °F'],
  ['volume', 20, US, '5.28 gal'],
  ['abv', (1.039 - 0.999) * 131.25, METRIC, '5.3 %'],
])('%s %d shows as expected', (quantity, value, units, shown) => {
  expect(plain(format(quantity, value, units))).toBe(shown);
});

test('12.0 °P is 1.04838', () => {
  expect(platoToSg(12)).toBeCloseTo(1.04838, 5);
  expect(sgToPlato(1.04838)).toBeCloseTo(12, 2);
});

test('a range that starts below zero is not read as a subtraction', () => {
  expect(plain(formatRange('gravity', 0.998, 1.008, PLATO))).toBe('−0.5 to 2.1 °P');
  expect(plain(formatRange('temperature', 18, 26, METRIC))).toBe('18–26 °C');
  expect(plain(formatRange('attenuation', 80, 80, METRIC))).toBe('80 %');
});

test('a change is the difference of the figures as shown', () => {
  expect(formatChange('gravity', 1.0304, 1.0295, METRIC)).toBe('±0.000');
  expect(formatChange('gravity', 1.032, 1.021, METRIC)).toBe('−0.011');
});

test('every half rounds away from zero', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 200_000 }),
      fc.integer({ min: 0, max: 3 }),
      (whole, decimals) => {
        const half = Number(`${whole}.5e-${decimals}`);
        const up = Number(`${whole + 1}e-${decimals}`);
        expect([roundTo(half, decimals), roundTo(-half, decimals)]).toEqual([up, -up]);
      },
    ),
  );
});

test('every unit converts there and back', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.values(UNITS)),
      fc.double({ min: 1, max: 45, noNaN: true }),
      (unit, amount) => {
        expect(unit.fromBase(unit.toBase(amount, 1.04), 1.04)).toBeCloseTo(amount, 9);
      },
    ),
  );
});
