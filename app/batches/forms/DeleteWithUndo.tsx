import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { capitalised } from '@/libs/text/words';
import { useJournal } from '@/providers/journal';
import { useMessages } from '@/providers/messages';

import type { RecordForm } from './use-record-form';

interface Props {
  kind: 'reading' | 'tasting';
  record: { id: string; batchId: string };
  draftId: string;
  finish: RecordForm<object, unknown>['finish'];
}

/** Deletes the record that a form is editing, closes the form and offers Undo. */
export function DeleteWithUndo({ kind, record, draftId, finish }: Props): ReactNode {
  const journal = useJournal();
  const { toast, attempt } = useMessages();

  const remove = (): Promise<void> =>
    finish(
      () => journal.deleteChild(`${kind}s`, record, draftId),
      (undo) =>
        toast({
          text: `${capitalised(kind)} deleted`,
          action: { label: 'Undo', run: () => void attempt(undo()) },
        }),
    );

  return (
    <Button
      compact
      kind="danger"
      icon="trash-can-outline"
      label={`Delete ${kind}`}
      onPress={remove}
    />
  );
}
