import { now } from '@/libs/dates/calendar';
import { byTime, withRecord, type BatchLog } from '@/libs/records/batch-log';

import type { ReadingOutput } from './reading-form';

/** The log with what the reading form gave: a new reading, or a change to the one with this id. */
export function withReading(
  log: BatchLog,
  id: string,
  { fields, measuredOg, isOg }: ReadingOutput,
): BatchLog {
  const { batch, readings } = log;
  const createdAt = readings.find((saved) => saved.id === id)?.createdAt ?? now();
  return {
    ...log,
    batch: measuredOg === null ? batch : { ...batch, measuredOg, ogReadingId: isOg ? id : null },
    readings: byTime(
      withRecord(readings, { ...fields, id, batchId: batch.id, createdAt, updatedAt: now() }),
    ),
  };
}
