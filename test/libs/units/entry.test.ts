import fc from 'fast-check';

import { entryText, readEntry } from '@/libs/units/entry';
import { describeLimits, GRAVITY, TEMPERATURE, VOLUME } from '@/libs/units/limits';
import { unitOf } from '@/libs/units/quantities';
import { anyUnits } from '@/test/support/arbitraries';
import { METRIC, plain, US } from '@/test/support/records';

const PLATO = { ...METRIC, gravityUnit: 'plato' };
const GERMAN = { ...METRIC, groupMark: '.' };

function read(text, limits, units = METRIC) {
  const result = readEntry({ text, unit: unitOf(limits.quantity, units) }, limits, units);
  return 'error' in result ? plain(result.error) : result.value;
}

describe('gravity', () => {
  test.each([
    '1.048',
    '1,048',
    ' 1.048 ',
    '1048',
    '1.048 SG',
    'SG 1.048',
    '1 048',
    '１．０４８',
    '١٫٠٤٨',
    '+1.048',
    '1.048\n',
  ])('%j is 1.048', (text) => {
    expect(read(text, GRAVITY)).toBe(1.048);
    expect(read(text, GRAVITY, GERMAN)).toBe(1.048);
  });

  test.each(['.998', '998', '0,998'])('%j is 0.998', (text) =>
    expect(read(text, GRAVITY)).toBe(0.998),
  );

  test('half a point typed without the mark keeps clean digits', () => {
    expect(String(read('1048.1', GRAVITY))).toBe('1.0481');
  });

  test.each([
    ['12', 'Did you mean 1.012 or 12 °P?'],
    ['48', 'Did you mean 1.048?'],
    ['1.48', 'Did you mean 1.048?'],
    ['12.5', 'Did you mean 12.5 °P?'],
  ])('SG %s gives the range and a guess', (text, guess) => {
    expect(read(text, GRAVITY)).toBe(`Enter a number from 0.990 to 1.200. ${guess}`);
  });

  test.each([
    '1.0.48',
    '1e0',
    '0x1',
    'abc',
    '1.05abc',
    '-',
    '.',
    'Infinity',
    '1.04 1.05',
    '1.048 L',
  ])('%j is refused', (text) =>
    expect(read(text, GRAVITY)).toMatch(/^Enter a number from 0.990 to 1.200/),
  );

  test('Plato is checked in Plato', () => {
    expect(read('45', GRAVITY, PLATO)).toBeCloseTo(1.2055, 4);
    expect(read('45.1', GRAVITY, PLATO)).toBe('Enter a number from 0.0 to 45.0 °P.');
    expect(read('-0.5', GRAVITY, PLATO)).toMatch(/enter it as SG/);
  });

  test('an SG typed under Plato is not taken for one degree', () => {
    for (const text of ['1.048', '1,048', '1048'])
      expect(read(text, GRAVITY, PLATO)).toMatch(/^That looks like SG/);
    expect(read('1.0', GRAVITY, PLATO)).toBeCloseTo(1.0039, 4);
  });

  test('a named unit wins over the field’s own', () => {
    expect(read('12 °P', GRAVITY)).toBeCloseTo(1.04838, 5);
    expect(read('1.048 sg', GRAVITY, PLATO)).toBe(1.048);
    expect(read('68ºF', TEMPERATURE)).toBe(20);
  });
});

describe('volume', () => {
  test.each([
    ['19,5', 19.5],
    ['19.5 litres', 19.5],
    ['1,000.5', 1000.5],
    ['1.000,5', 1000.5],
    ['1 000', 1000],
    ['0,750', 0.75],
  ])('%j is %d L', (text, litres) => expect(read(text, VOLUME)).toBe(litres));

  test('the device’s own grouping mark is ambiguous, and the other is a decimal mark', () => {
    expect(read('1,000', VOLUME)).toBe('This could mean 1000 or 1. Type one of those.');
    expect(read('1.250', VOLUME, GERMAN)).toBe('This could mean 1250 or 1,25. Type one of those.');
    expect(read('1,250', VOLUME, GERMAN)).toBe(1.25);
  });

  test('the range is given in the unit typed', () => {
    for (const text of ['0', '-5', '2001'])
      expect(read(text, VOLUME)).toBe('Enter a number above 0 and at most 2000 L.');
    expect(read('529', VOLUME, US)).toBe('Enter a number above 0 and at most 528.34 gal.');
  });
});

test.each([
  ['', null],
  ['  ', null],
  ['0', 0],
  ['-0', 0],
  ['−2', -2],
])('temperature %j is %j', (text, value) => expect(read(text, TEMPERATURE)).toBe(value));

describe('a unit switch', () => {
  test('converts what is shown and keeps what is saved', () => {
    const entry = { text: '1.048', unit: 'sg' };
    expect(entryText(entry, GRAVITY, PLATO)).toBe('11.9');
    expect(readEntry(entry, GRAVITY, PLATO).value).toBe(1.048);
  });

  test('does not check an untouched value again', () => {
    expect(entryText(0.998, GRAVITY, PLATO)).toBe('−0.5');
    expect(readEntry(0.998, GRAVITY, PLATO)).toEqual({ value: 0.998 });
  });

  test('mends digits that were typed under the wrong unit', () => {
    const entry = { text: '152', unit: 'c' };
    expect(entryText(entry, TEMPERATURE, US)).toBe('152');
    expect(readEntry(entry, TEMPERATURE, US).value).toBeCloseTo(66.67, 2);
  });

  test('never changes the value of a valid entry', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 52_834 }), anyUnits, (hundredths, units) => {
        const entry = { text: String(hundredths / 100), unit: 'gal' };
        expect(readEntry(entry, VOLUME, units).value).toBe((hundredths / 100) * 3.785411784);
      }),
    );
  });
});

const anyLimits = fc.constantFrom(GRAVITY, TEMPERATURE, VOLUME);

test('any text gives a message or a finite number', () => {
  const nearNumbers = fc.string({ unit: fc.constantFrom(...'0123456789.,- eP°') });
  fc.assert(
    fc.property(
      fc.oneof(nearNumbers, fc.string({ unit: 'binary' })),
      anyLimits,
      anyUnits,
      (text, limits, units) => {
        const result = read(text, limits, units) ?? 0;
        if (typeof result === 'string') expect(result).not.toMatch(/NaN|undefined|Infinity/);
        else expect(Number.isFinite(result)).toBe(true);
      },
    ),
    { numRuns: 2000 },
  );
});

test('the top of a range can be typed as the message gives it', () => {
  fc.assert(
    fc.property(anyLimits, anyUnits, (limits, units) => {
      const top = describeLimits(limits, unitOf(limits.quantity, units)).split(' ').at(-1);
      expect(read(top, limits, units)).toEqual(expect.any(Number));
    }),
  );
});

test('what a field shows can be typed back in on the same device', () => {
  const grain = { quantity: 'mass', min: 0, max: 500 };
  expect(entryText(4.536, grain, GERMAN)).toBe('4,536');
  expect(read('4,536', grain, GERMAN)).toBe(4.536);
  expect(read('1.040', { quantity: 'factor', min: 0.9, max: 1.2 }, GERMAN)).toBe(1.04);
});
