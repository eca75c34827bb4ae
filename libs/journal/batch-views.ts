import { STATUSES, type Batch } from '@/libs/records/batch';

export const VIEWS = ['all', ...STATUSES] as const;
export type BatchView = (typeof VIEWS)[number];

/** The batches under a status tab. "All" leaves out the archived ones. */
export function inView(batches: readonly Batch[], view: BatchView): Batch[] {
  return batches.filter(({ status }) => (view === 'all' ? status !== 'archived' : status === view));
}
