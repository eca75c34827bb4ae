// Records with nothing set but what the caller gives, for sample journals, benchmarks and tests.
import type { Batch } from '@/libs/records/batch';
import type { Reading } from '@/libs/records/reading';

export const SAVED = '2027-03-01T08:00:00.000Z';

export function plainBatch(fields: Partial<Batch> & Pick<Batch, 'brewDate'>): Batch {
  return {
    id: 'batch',
    name: 'Harbour Light',
    styleId: null,
    volumeL: 20,
    status: 'fermenting',
    targetOg: null,
    targetFg: null,
    measuredOg: null,
    ogReadingId: null,
    measuredFg: null,
    abv: null,
    srm: null,
    hopIds: [],
    yeastId: null,
    ingredientText: '',
    mashNotes: '',
    processNotes: '',
    createdAt: SAVED,
    updatedAt: SAVED,
    ...fields,
  };
}

export function plainReading(
  sg: number,
  fields: Partial<Reading> & Pick<Reading, 'id' | 'takenAt'>,
): Reading {
  return {
    batchId: 'batch',
    sg,
    rawValue: sg,
    rawUnit: 'sg',
    sampleTempC: null,
    corrected: false,
    alcoholCorrected: false,
    brixWCF: 1.04,
    calibTempC: 20,
    note: '',
    createdAt: SAVED,
    updatedAt: SAVED,
    ...fields,
  };
}
