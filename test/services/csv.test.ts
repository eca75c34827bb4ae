import fc from 'fast-check';

import { fileName, formatBytes } from '@/libs/backup/file-text';
import { toCsv } from '@/libs/csv/csv';
import { saveReadingsCsv } from '@/services/backup/exports';
import { device } from '@/test/stand-ins/device';
import { aLog, aReading, METRIC, NOW, plain, US } from '@/test/support/records';
import { store } from '@/test/support/storage';

import { fullLog, runSql, start, takeSavedFile } from './rig';

const LOG = aLog({ name: '=Märzen' }, [
  aReading(0, 1.048, { sampleTempC: -1.5, note: 'Said "cold", twice' }),
  aReading(10, 1.011, {
    rawValue: 6.5,
    rawUnit: 'brix',
    alcoholCorrected: true,
    note: '-2 points',
  }),
]);

async function exported(units) {
  await saveReadingsCsv(await start(), units, LOG);
  return takeSavedFile().toString().split('\r\n');
}

afterEach(() => jest.restoreAllMocks());

test('a batch’s readings have units in their headers, and text stays text', async () => {
  expect(await exported(METRIC)).toEqual([
    '\ufeff"Batch","Brew date","Taken (local time)","Day","Gravity (SG)","Sample temperature (°C)","As read","Read in","Corrected for","Note"',
    `"'=Märzen","2027-03-01","2027-03-01 12:00",0,1.048,-1.5,1.048,"SG",,"Said ""cold"", twice"`,
    `"'=Märzen","2027-03-01","2027-03-11 12:00",10,1.011,,6.5,"°Bx","alcohol","'-2 points"`,
    '',
  ]);
});

test('it follows the units, the time zone and a decimal comma', async () => {
  device.locale.decimalSeparator = ',';
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-13 * 60);
  const [header, first] = await exported({ ...US, gravityUnit: 'plato' });
  expect(header).toContain('"Gravity (°P)";"Sample temperature (°F)"');
  expect(first).toContain(';"2027-03-02 01:00";1;11,9;29,3;1,048;"SG";');
});

test('the export of all batches says if a record was left out', async () => {
  await store(fullLog('a'), fullLog('b'));
  runSql(`UPDATE readings SET sg = 'x' WHERE rowid = 1`);
  const { gaps } = await saveReadingsCsv(await start(), METRIC);
  expect(gaps).toEqual(['1 damaged record had to be left out.']);
  expect(
    takeSavedFile()
      .toString()
      .match(/^"[ab]"/gm),
  ).toEqual(['"b"', '"b"', '"a"']);
});

test('any text is one cell that reads as typed and is never a formula', () => {
  const lead = fc.constantFrom('', '=', '+', '-', '@', ' =', '\t=', '\r\n@', '＝', '"');
  fc.assert(
    fc.property(lead, fc.string({ minLength: 1 }), (first, rest) => {
      const text = first + rest;
      const [, quoted] = /^\ufeff"((?:[^"]|"")*)"\r\n$/.exec(toCsv([[text]], '.'));
      const cell = quoted.replaceAll('""', '"');
      expect([text, `'${text}`]).toContain(cell);
      expect(cell.trimStart()).not.toMatch(/^[=+\-@＝]/);
    }),
  );
});

test('a file’s name is safe whatever its batch is called', () => {
  expect(fileName('readings ../Märzen 🍺: "№/1"', NOW)).toBe('readings-marzen-1-2027-03-21-120000');
});

test.each([
  [0, '0 kB'],
  [57_344, '57 kB'],
  [999_700, '1 MB'],
  [3_240_000, '3.2 MB'],
  [16e9, '16 GB'],
])('%d bytes show as %s', (bytes, text) => expect(plain(formatBytes(bytes))).toBe(text));
