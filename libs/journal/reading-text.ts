import { dayNumber, type CalendarDate } from '@/libs/dates/calendar';
import { formatMoment } from '@/libs/dates/format';
import type { Reading } from '@/libs/records/reading';
import { dotted } from '@/libs/text/words';
import { format, withSymbol } from '@/libs/units/format';
import type { Units } from '@/libs/units/quantities';

import { rawDigits } from './reading-form';

/** "Day 5 · 7 Jan, 08:10". */
export function describeTime(
  { takenAt }: Reading,
  brewDate: CalendarDate,
  today: CalendarDate,
): string {
  const day = String(dayNumber(brewDate, takenAt)).replace('-', '−');
  return dotted(`Day ${day}`, formatMoment(takenAt, today));
}

/** The sample's temperature and, for a corrected reading, what the instrument showed. */
export function describeSample(reading: Reading, units: Units): string | null {
  const degrees =
    reading.sampleTempC === null ? null : format('temperature', reading.sampleTempC, units);
  if (!reading.corrected && !reading.alcoholCorrected) return degrees;
  const read = `Read ${withSymbol(rawDigits(reading), reading.rawUnit)}`;
  return `${degrees ? `${read} at ${degrees}` : read}, corrected`;
}
