import type { ReactNode } from 'react';

import { WithBatch } from '@/app/batches/shared/WithBatch';
import type { ScreenProps } from '@/app/navigation/routes';
import { fieldsOf } from '@/libs/journal/batch-form';
import { draftKey } from '@/libs/records/draft';
import { useJournal } from '@/providers/journal';

import { BatchForm } from './BatchForm';

export function EditBatchScreen({ route }: ScreenProps<'EditBatch'>): ReactNode {
  const journal = useJournal();
  const { batchId } = route.params;
  const draft = draftKey('batch', { batchId });
  return (
    <WithBatch id={batchId}>
      {({ batch }) => (
        <BatchForm
          title="Edit batch"
          draft={draft}
          initial={() => fieldsOf(batch)}
          write={(fields) => journal.updateBatch(batchId, fields, draft.id)}
        />
      )}
    </WithBatch>
  );
}
