import type { ReactNode } from 'react';

import { NotFound } from '@/components/feedback/NotFound';
import type { BatchLog } from '@/libs/records/batch-log';
import { useBatchLog } from '@/providers/journal';

import { JournalGate } from './JournalGate';

interface Props {
  id: string;
  children: (log: BatchLog) => ReactNode;
}

/** Gives a screen its batch, or stands in for the screen when there is none. */
export function WithBatch({ id, children }: Props): ReactNode {
  const log = useBatchLog(id);
  return (
    <JournalGate key={id}>
      {log === null ? <NotFound what="Batch" /> : log && children(log)}
    </JournalGate>
  );
}
