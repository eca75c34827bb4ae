import { z } from 'zod/v3';

/** A bundled, read-only list. A damaged one is empty and says why. */
export interface Library<Item> {
  items: readonly Item[];
  /** Undefined for an id that the library doesn't hold, or no longer holds. */
  find: (id: string | null | undefined) => Item | undefined;
  damage: string | null;
}

/** Validates a data file when it is first needed, once a launch. It never throws. */
export function lazyLibrary<Item extends { id: string }>(
  schema: z.ZodType<Item>,
  read: () => unknown,
): () => Library<Item> {
  let library: Library<Item> | undefined;
  return () => (library ??= validate(schema, read));
}

function validate<Item extends { id: string }>(
  schema: z.ZodType<Item>,
  read: () => unknown,
): Library<Item> {
  try {
    const items = z.array(schema).min(1).parse(read());
    const byId = new Map(items.map((item) => [item.id, item]));
    if (byId.size < items.length) throw new Error('Two records share an id.');
    return { items, find: (id) => (id ? byId.get(id) : undefined), damage: null };
  } catch (error) {
    return { items: [], find: () => undefined, damage: String(error) };
  }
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
