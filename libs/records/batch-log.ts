import type { Batch } from './batch';
import type { Photo } from './photo';
import type { Reading } from './reading';
import type { Tasting } from './tasting';

/** A batch with all that belongs to it. Each list runs from oldest to newest. */
export interface BatchLog {
  batch: Batch;
  readings: readonly Reading[];
  photos: readonly Photo[];
  tastings: readonly Tasting[];
}

/** A stable sort, so that records with the same key stay in the order they were entered. */
function sortedBy<T>(records: readonly T[], key: (record: T) => string): T[] {
  return [...records].sort((a, b) => (key(a) < key(b) ? -1 : key(a) > key(b) ? 1 : 0));
}

export function byTime<T extends { takenAt: string; createdAt?: string }>(
  records: readonly T[],
): T[] {
  return sortedBy(records, ({ takenAt, createdAt = '' }) => takenAt + createdAt);
}

export function byDate(tastings: readonly Tasting[]): Tasting[] {
  return sortedBy(tastings, ({ date }) => date);
}

export function newestFirst(batches: readonly Batch[]): Batch[] {
  return sortedBy(batches, ({ brewDate, createdAt }) => brewDate + createdAt).reverse();
}

/** The list with the record in place of its earlier self, or at the end if it is new. */
export function withRecord<T extends { id: string }>(records: readonly T[], record: T): T[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((old) => (old.id === record.id ? record : old))
    : [...records, record];
}

export function withoutRecord<T extends { id: string }>(records: readonly T[], id: string): T[] {
  return records.filter((record) => record.id !== id);
}
