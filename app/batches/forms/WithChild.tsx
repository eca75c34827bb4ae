import { useState, type ReactNode } from 'react';

import { WithBatch } from '@/app/batches/shared/WithBatch';
import { NotFound } from '@/components/feedback/NotFound';
import type { BatchLog } from '@/libs/records/batch-log';

interface Props<Child> {
  batchId: string;
  /** The record to edit. Without it the form makes a new one. */
  id?: string;
  what: string;
  among: (log: BatchLog) => readonly Child[];
  children: (log: BatchLog, saved: Child | undefined) => ReactNode;
}

/** Gives a form its batch, and the reading or tasting that it edits. */
export function WithChild<Child extends { id: string }>(props: Props<Child>): ReactNode {
  return (
    <WithBatch id={props.batchId}>
      {(log) => <HeldChild key={props.id} {...props} log={log} />}
    </WithBatch>
  );
}

function HeldChild<Child extends { id: string }>({
  log,
  id,
  what,
  among,
  children,
}: Props<Child> & { log: BatchLog }): ReactNode {
  // Held, so that the form stays as it is while it slides away after a delete.
  const [saved] = useState(() => among(log).find((child) => child.id === id));
  return id && !saved ? <NotFound what={what} /> : children(log, saved);
}
