import type { Forecast } from '@/libs/forecast/forecast';
import { describeForecast } from '@/libs/forecast/forecast-text';
import type { GravityUnit } from '@/libs/units/quantities';

const ESTIMATE: Forecast = {
  kind: 'estimate',
  fg: { low: 1.009, mid: 1.011, high: 1.013 },
  abv: { low: 4.86, mid: 5.12, high: 5.38 },
  finishDay: { low: 6.9, mid: 8, high: 10.2 },
  curve: [],
};

function text(forecast: Forecast, today: string, gravityUnit: GravityUnit = 'sg') {
  const units = {
    gravityUnit,
    tempUnit: 'c',
    volumeUnit: 'l',
    massUnit: 'kg',
    brixWCF: 1,
    groupMark: ',',
  } as const;
  const { title, sentence } = describeForecast(forecast, '2025-01-06', units, today);
  return `${title}: ${sentence}`.replaceAll('\u00a0', ' ');
}

test('gives the FG, ABV and dates as ranges', () => {
  expect(text(ESTIMATE, '2025-01-10')).toBe(
    'Likely finish: It should level off at 1.009–1.013 (4.9–5.4 % ABV) around 12–16 Jan.',
  );
});

test('follows the gravity unit', () => {
  expect(text(ESTIMATE, '2025-01-10', 'plato')).toContain('2.3–3.3 °P');
});

test('asks for a reading once the last date has passed', () => {
  expect(text(ESTIMATE, '2025-01-16')).toContain('should level off');
  expect(text(ESTIMATE, '2025-01-17')).toBe(
    'Time to measure: It probably levelled off at 1.009–1.013 (4.9–5.4 % ABV) around 12–16 Jan, so take a reading to check.',
  );
});

test.each([
  ['too-early', 'three falling readings'],
  ['stalled', 'stopped early'],
  ['rising', 'gone up'],
  ['steady', 'stopped falling'],
  ['measured', 'measured FG'],
] as const)('says why there is none when %s', (why, reason) => {
  expect(text({ kind: 'none', why }, '2025-01-10')).toContain(reason);
});
