import type { SQLiteBindValue } from 'expo-sqlite';
import { z } from 'zod/v3';

import { batchSchema } from '@/libs/records/batch';
import { draftSchema } from '@/libs/records/draft';
import { photoSchema } from '@/libs/records/photo';
import { readingSchema } from '@/libs/records/reading';
import { tastingSchema } from '@/libs/records/tasting';
import type { ChildTable, Listing, Tables } from '@/services/repository';

import { query, type Database, type Row } from './sql';

const ROWS_PER_STATEMENT = 50;

type RunSql = (sql: string, params?: SQLiteBindValue[]) => Promise<Row[]>;

export function sqlTables(run: RunSql): Tables {
  return {
    batches: sqlTable('batches', batchSchema, run),
    readings: sqlTable('readings', readingSchema, run),
    photos: sqlTable('photos', photoSchema, run),
    tastings: sqlTable('tastings', tastingSchema, run),
    drafts: sqlTable('drafts', draftSchema, run),
  };
}

export function tablesIn(db: Database): Tables {
  return sqlTables((sql, params) => query(db, sql, params));
}

/** A table with a column for each field of a schema. Lists and maps are stored as JSON. */
function sqlTable<Schema extends z.SomeZodObject>(
  name: string,
  schema: Schema,
  run: RunSql,
): ChildTable<z.infer<Schema>> {
  const columns = Object.keys(schema.shape);
  const columnsOf = (...kinds: (abstract new (...args: never[]) => unknown)[]): string[] =>
    columns.filter((column) => kinds.some((kind) => schema.shape[column] instanceof kind));
  const booleans = columnsOf(z.ZodBoolean);
  const json = columnsOf(z.ZodArray, z.ZodRecord);

  // Not INSERT OR REPLACE, which would delete the old row and with it a batch's children.
  const upsert = (rows: readonly unknown[]): string =>
    `INSERT INTO ${name} (${columns.join()}) VALUES ${rows.map(() => `(${marks(columns)})`).join()}
    ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`;

  function encode(record: z.infer<Schema>): SQLiteBindValue[] {
    const fields = schema.parse(record);
    return columns.map((column) =>
      json.includes(column) ? JSON.stringify(fields[column]) : fields[column],
    );
  }

  async function saveAll(records: readonly z.infer<Schema>[]): Promise<void> {
    for (let from = 0; from < records.length; from += ROWS_PER_STATEMENT) {
      const rows = records.slice(from, from + ROWS_PER_STATEMENT);
      await run(upsert(rows), rows.flatMap(encode));
    }
  }

  function decode(row: Row): z.infer<Schema>[] {
    const fields: Record<string, unknown> = row;
    try {
      for (const column of booleans) fields[column] = row[column] === 1;
      for (const column of json) fields[column] = JSON.parse(String(row[column]));
      return [schema.parse(fields)];
    } catch {
      return [];
    }
  }

  async function select(
    where = '',
    params: readonly string[] = [],
  ): Promise<Listing<z.infer<Schema>>> {
    const rows = await run(`SELECT * FROM ${name} ${where} ORDER BY rowid`, [...params]);
    const records = rows.flatMap(decode);
    return { records, unreadable: rows.length - records.length };
  }

  return {
    list: (batchIds) => select(batchIds && `WHERE batchId IN (${marks(batchIds)})`, batchIds),
    get: async (id) => (await select('WHERE id = ?', [id])).records[0] ?? null,
    save: (record) => saveAll([record]),
    saveAll,
    async delete(id) {
      await run(`DELETE FROM ${name} WHERE id = ?`, [id]);
    },
  };
}

function marks(values: readonly unknown[]): string {
  return values.map(() => '?').join();
}
