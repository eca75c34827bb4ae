import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ScrollBody } from '@/components/layout/ScrollBody';

/** Stands in for a library whose data file failed its check. */
export function Damaged({ noun }: { noun: string }): ReactNode {
  return (
    <ScrollBody>
      <EmptyState
        title={`The ${noun} library can’t be read`}
        message="Its data is damaged, and updating Gylebook will replace it. Your batches are safe, and the rest of the app still works."
      />
    </ScrollBody>
  );
}
