import { batchSchema } from '@/libs/records/batch';
import { draftSchema } from '@/libs/records/draft';
import { photoSchema } from '@/libs/records/photo';
import { readingSchema } from '@/libs/records/reading';
import { tastingSchema } from '@/libs/records/tasting';
import type { Repository } from '@/services/repository';

const SCHEMAS = {
  batches: batchSchema,
  readings: readingSchema,
  photos: photoSchema,
  tastings: tastingSchema,
  drafts: draftSchema,
};

/**
 * The repository in memory. `GYLEBOOK_TEST_REPOSITORY=memory` runs the acceptance tests on it.
 * Tests that inject storage faults need the real one.
 */
export function createMemoryRepository(): Repository {
  let rows = [];
  let settings;

  const table = (name) => ({
    list: async (batchIds) => ({
      records: rows
        .filter((row) => row.name === name && (batchIds?.includes(row.record.batchId) ?? true))
        .map(({ record }) => ({ ...record })),
      unreadable: 0,
    }),
    get: async (id) => (await table(name).list(undefined)).records.find((r) => r.id === id) ?? null,
    async save(fields) {
      const record = SCHEMAS[name].parse(fields);
      if (record.batchId && !(await tables.batches.get(record.batchId)))
        throw new Error('No such batch');
      const at = rows.findIndex((row) => row.name === name && row.record.id === record.id);
      rows = at < 0 ? [...rows, { name, record }] : rows.with(at, { name, record });
    },
    async saveAll(records) {
      for (const record of records) await table(name).save(record);
    },
    async delete(id) {
      const isChild = ({ record }) => name === 'batches' && record.batchId === id;
      rows = rows.filter((row) => !(row.name === name && row.record.id === id) && !isChild(row));
    },
  });
  const tables = Object.fromEntries(Object.keys(SCHEMAS).map((name) => [name, table(name)]));

  return {
    ...tables,
    settings: {
      get: async (defaults) => settings ?? defaults,
      save: async (next) => void (settings = next),
    },
    deleteBatchWithChildren: tables.batches.delete,
    deleteAll: async () => void (rows = []),
    bytesUsed: async () => JSON.stringify(rows).length,
    async transaction(work) {
      const before = rows;
      return work(tables).catch((error) => {
        rows = before;
        throw error;
      });
    },
  };
}
