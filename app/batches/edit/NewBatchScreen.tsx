import { useState, type ReactNode } from 'react';

import { JournalGate } from '@/app/batches/shared/JournalGate';
import type { ScreenProps } from '@/app/navigation/routes';
import { openInFront } from '@/app/navigation/use-open';
import { blankBatch, brewAgain } from '@/libs/journal/batch-form';
import { newId } from '@/libs/records/common';
import { draftKey } from '@/libs/records/draft';
import { useUnits } from '@/providers/display';
import { useBatches, useJournal } from '@/providers/journal';
import { useToday } from '@/providers/today';

import { BatchForm } from './BatchForm';

export function NewBatchScreen({ route: { params = {} } }: ScreenProps<'NewBatch'>): ReactNode {
  const journal = useJournal();
  const units = useUnits();
  const today = useToday();
  const source = useBatches().find((batch) => batch.id === params.again);
  const [batchId] = useState(newId);
  const draft = draftKey('batch', params);
  return (
    <JournalGate>
      <BatchForm
        title={source ? 'Brew again' : 'New batch'}
        draft={draft}
        initial={() => (source ? brewAgain(source, today) : blankBatch(today, units, params))}
        write={(fields) => journal.createBatch(batchId, fields, draft.id)}
        onSaved={() => openInFront('Batch', { batchId })}
      />
    </JournalGate>
  );
}
