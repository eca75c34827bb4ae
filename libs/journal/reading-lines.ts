import type { CalendarDate } from '@/libs/dates/calendar';
import { samplesToCheck } from '@/libs/fermentation/figures';
import type { BatchLog } from '@/libs/records/batch-log';
import type { Reading } from '@/libs/records/reading';

import { summarise } from './summary';

/** A reading with what its row says about it. */
export interface ReadingLine {
  reading: Reading;
  brewDate: CalendarDate;
  previousSg: number | null;
  isOg: boolean;
  /** It is higher than the one before. */
  check: boolean;
}

/** Newest first. */
export function readingLines(log: BatchLog): ReadingLine[] {
  const { figures } = summarise(log);
  const toCheck = samplesToCheck(figures);
  const lines = log.readings.map((reading, index) => ({
    reading,
    brewDate: log.batch.brewDate,
    previousSg: log.readings[index - 1]?.sg ?? null,
    isOg: reading === figures.og?.reading && reading.sg === figures.og.sg,
    check: toCheck.has(reading.id),
  }));
  return lines.reverse();
}
