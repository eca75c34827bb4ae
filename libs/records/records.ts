import type { Batch } from '@/libs/records/batch';
import type { BatchLog } from '@/libs/records/batch-log';

export const KINDS = ['batches', 'readings', 'photos', 'tastings'] as const;
export type Kind = (typeof KINDS)[number];

export interface Stamped {
  id: string;
  updatedAt: string;
}

/** The records of any number of batches, by kind. */
export interface Records extends Omit<BatchLog, 'batch'> {
  batches: readonly Batch[];
}

/** All that could be read from a journal or a backup, and how many rows could not. */
export interface StoredRecords extends Records {
  unreadable: number;
}

export type Counts = Record<Kind, number>;

export function countEach(count: (kind: Kind) => number): Counts {
  return Object.fromEntries(KINDS.map((kind) => [kind, count(kind)])) as Counts;
}

export function countsOf(records: Records): Counts {
  return countEach((kind) => records[kind].length);
}

export function total(counts: Counts): number {
  return KINDS.reduce((sum, kind) => sum + counts[kind], 0);
}

export function recordsOf(logs: readonly BatchLog[]): Records {
  return {
    batches: logs.map(({ batch }) => batch),
    readings: logs.flatMap(({ readings }) => readings),
    photos: logs.flatMap(({ photos }) => photos),
    tastings: logs.flatMap(({ tastings }) => tastings),
  };
}

export function groupByBatch<Child extends { batchId: string }>(
  children: readonly Child[],
): Map<string, Child[]> {
  const groups = new Map<string, Child[]>();
  for (const child of children) {
    const group = groups.get(child.batchId);
    if (group) group.push(child);
    else groups.set(child.batchId, [child]);
  }
  return groups;
}

/** Records are immutable, so one that is not the stored object itself is new or changed. */
export function notAmong<Item>(stored: readonly Item[], wanted: readonly Item[]): Item[] {
  const unchanged = new Set(stored);
  return wanted.filter((record) => !unchanged.has(record));
}
