import { z } from 'zod/v3';

import { id, instant } from './common';

/** A half-written form, kept so that it survives the app being killed. */
export const draftSchema = z.object({
  id: z.string().min(1),
  /** The batch it belongs to, if that exists yet. Deleting the batch deletes the draft. */
  batchId: id.nullable(),
  form: z.enum(['batch', 'reading', 'tasting', 'photo']),
  /** What the form was opened with. */
  params: z.record(z.string().optional()),
  /** The fields that the user has changed. */
  fields: z.record(z.unknown()),
  updatedAt: instant,
});

export type Draft = z.infer<typeof draftSchema>;

/** Says which form a draft belongs to. */
export type DraftKey = Pick<Draft, 'id' | 'batchId' | 'form' | 'params'>;

export function draftKey(form: Draft['form'], params: Draft['params']): DraftKey {
  const given = Object.entries(params).filter(([, value]) => value !== undefined);
  return {
    id: [form, ...given.map((pair) => pair.join('=')).sort()].join(' '),
    batchId: params.batchId ?? null,
    form,
    params: Object.fromEntries(given),
  };
}
