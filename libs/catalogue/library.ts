import { z } from 'zod/v3';

import { oncePer } from '@/libs/state/once-per';

/** A bundled, read-only list. A damaged one has no items and says why. */
export interface Library<Item> {
  readonly items: readonly Item[];
  readonly damage: string | null;
  /** Undefined for an id that the library doesn't hold, or whose record is damaged. */
  find: (id: string | null | undefined) => Item | undefined;
}

/**
 * Validates each record when it is first needed, once a launch, so the batch list waits only for
 * the few that it names. It never throws.
 */
export function lazyLibrary<Item extends { id: string }>(
  schema: z.ZodType<Item>,
  read: () => unknown,
): () => Library<Item> {
  let library: Library<Item> | undefined;
  return () => (library ??= libraryOf(schema, recordsIn(read)));
}

function recordsIn(read: () => unknown): object[] {
  try {
    return (read() as unknown[]).map(Object);
  } catch {
    return [];
  }
}

function libraryOf<Item>(schema: z.ZodType<Item>, records: { id?: unknown }[]): Library<Item> {
  const byId = new Map(records.map((record) => [record.id, record]));
  const check = oncePer((record: object) => schema.safeParse(record));
  const checkAll = oncePer((all: object[]) => {
    const results = all.map(check);
    const repeated = byId.size < all.length ? 'Two records share an id.' : null;
    const damage =
      all.length === 0
        ? 'It holds no records.'
        : (results.find(({ error }) => error)?.error?.message ?? repeated);
    return { damage, items: damage ? [] : results.flatMap(({ data }) => (data ? [data] : [])) };
  });
  return {
    get items() {
      return checkAll(records).items;
    },
    get damage() {
      return checkAll(records).damage;
    },
    find(id) {
      const record = byId.get(id);
      return record && check(record).data;
    },
  };
}

export const label = z.string().min(1);
export const labels = z.array(label);

/** A refinement: every `…Min` field of the record is at most its `…Max`. */
export function rangesInOrder(record: Record<string, unknown>): boolean {
  return Object.keys(record).every(
    (key) =>
      !key.includes('Min') || Number(record[key]) <= Number(record[key.replace('Min', 'Max')]),
  );
}
