import { groupByBatch, type Records } from '@/libs/records/records';
import { dayNumber, wallClock } from '@/libs/dates/calendar';
import type { Batch } from '@/libs/records/batch';
import { byTime, newestFirst } from '@/libs/records/batch-log';
import type { Reading } from '@/libs/records/reading';
import { symbolOf, toShown, unitOf, type Quantity, type Units } from '@/libs/units/quantities';
import { roundTo } from '@/libs/units/rounding';
import { UNITS } from '@/libs/units/unit-table';

import type { Cell } from './csv';

/** A header, then a row a reading: the newest batch first, and each batch's in time order. */
export function readingRows(
  { batches, readings }: Pick<Records, 'batches' | 'readings'>,
  units: Units,
): Cell[][] {
  const shown = (quantity: Quantity, base: number | null): Cell => {
    const { decimals } = UNITS[unitOf(quantity, units)];
    return base === null ? null : roundTo(toShown(quantity, base, units), decimals);
  };
  const columns: Record<string, (reading: Reading, batch: Batch) => Cell> = {
    Batch: (_, { name }) => name,
    'Brew date': (_, { brewDate }) => brewDate,
    'Taken (local time)': ({ takenAt }) => wallClock(takenAt).replace('T', ' '),
    Day: ({ takenAt }, { brewDate }) => dayNumber(brewDate, takenAt),
    [`Gravity (${symbolOf('gravity', units)})`]: ({ sg }) => shown('gravity', sg),
    [`Sample temperature (${symbolOf('temperature', units)})`]: ({ sampleTempC }) =>
      shown('temperature', sampleTempC),
    'As read': ({ rawValue }) => rawValue,
    'Read in': ({ rawUnit }) => UNITS[rawUnit].symbol,
    'Corrected for': ({ alcoholCorrected, corrected }) =>
      alcoholCorrected ? 'alcohol' : corrected ? 'temperature' : null,
    Note: ({ note }) => note,
  };

  const cells = Object.values(columns);
  const readingsOf = groupByBatch(readings);
  const rows = newestFirst(batches).flatMap((batch) =>
    byTime(readingsOf.get(batch.id) ?? []).map((reading) =>
      cells.map((cell) => cell(reading, batch)),
    ),
  );
  return [Object.keys(columns), ...rows];
}
