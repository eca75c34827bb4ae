import type { ReactNode } from 'react';

import { useJournalState } from '@/providers/journal';

import { JournalFault } from './JournalFault';

/** Shows its screen only while the journal can be read. */
export function JournalGate({ children }: { children: ReactNode }): ReactNode {
  const failure = useJournalState('failure');
  return failure ? <JournalFault cause={failure.cause} /> : children;
}
