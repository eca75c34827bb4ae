import { plainBatch, plainReading, SAVED } from '@/dev/plain-records';
import { addDays } from '@/libs/dates/calendar';
import type { Batch } from '@/libs/records/batch';
import { byTime, type BatchLog } from '@/libs/records/batch-log';
import type { Photo } from '@/libs/records/photo';
import type { Reading } from '@/libs/records/reading';
import type { Tasting } from '@/libs/records/tasting';
import type { Units } from '@/libs/units/quantities';

/** When every screen test takes place: day 20 of the usual batch. */
export const NOW = '2027-03-21T12:00:00.000Z';
export const BREW_DATE = '2027-03-01';

export const METRIC: Units = {
  gravityUnit: 'sg',
  tempUnit: 'c',
  volumeUnit: 'l',
  massUnit: 'kg',
  brixWCF: 1.04,
  groupMark: ',',
};
export const US: Units = { ...METRIC, tempUnit: 'f', volumeUnit: 'gal', massUnit: 'lb' };

/** Swaps no-break spaces for plain ones, so that expectations can be typed. */
export const plain = (text: string) => text.replaceAll('\u00a0', ' ');

export const onDay = (day: number, time = '12:00') => `${addDays(BREW_DATE, day)}T${time}:00.000Z`;

export const aBatch = (fields: Partial<Batch> = {}) =>
  plainBatch({ brewDate: BREW_DATE, ...fields });

export const aReading = (day: number, sg: number, fields: Partial<Reading> = {}) =>
  plainReading(sg, {
    id: `${fields.batchId ?? 'batch'}-${day}-${sg}`,
    takenAt: onDay(day),
    ...fields,
  });

/** Readings from `{ day: sg }`. */
export const readingsOn = (days: Record<number, number>, fields: Partial<Reading> = {}) =>
  byTime(Object.entries(days).map(([day, sg]) => aReading(Number(day), sg, fields)));

export const aTasting = (fields: Partial<Tasting> = {}): Tasting => ({
  id: 'tasting',
  batchId: 'batch',
  date: '2027-03-20',
  score: 36,
  aroma: '',
  appearance: '',
  flavor: '',
  mouthfeel: '',
  overall: '',
  updatedAt: SAVED,
  ...fields,
});

export const aPhoto = (fields: Partial<Photo> = {}): Photo => ({
  id: 'photo',
  batchId: 'batch',
  fileUri: 'photos/photo.jpg',
  caption: '',
  takenAt: SAVED,
  updatedAt: SAVED,
  ...fields,
});

export const aLog = (
  batch: Partial<Batch> = {},
  readings: Reading[] = [],
  tastings: Tasting[] = [],
): BatchLog => ({
  batch: aBatch(batch),
  readings,
  photos: [],
  tastings,
});
