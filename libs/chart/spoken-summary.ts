import { dayNumber } from '@/libs/dates/calendar';
import type { BatchLog } from '@/libs/records/batch-log';
import type { Reading } from '@/libs/records/reading';
import { counted } from '@/libs/text/words';
import { format } from '@/libs/units/format';
import type { Units } from '@/libs/units/quantities';

/** The chart in a sentence, for a screen reader. */
export function spokenSummary({ batch, readings }: BatchLog, units: Units): string {
  const point = ({ sg, takenAt }: Reading): string =>
    `${format('gravity', sg, units)} on day ${dayNumber(batch.brewDate, takenAt)}`;
  const ends = [...readings.slice(0, 1), ...readings.slice(-1)].map(point).join(' to ');
  const target =
    batch.targetFg === null ? '' : ` The target FG is ${format('gravity', batch.targetFg, units)}.`;
  return `Fermentation chart of ${counted(readings.length, 'reading')}, from ${ends}.${target}`;
}
