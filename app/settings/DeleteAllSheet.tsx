import type { ReactNode } from 'react';
import { z } from 'zod/v3';

import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { Form } from '@/components/forms/Form';
import { TextField } from '@/components/forms/TextField';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/text/Text';
import { useJournal } from '@/providers/journal';
import { useMessages } from '@/providers/messages';

import { CountTiles } from './parts/CountTiles';
import { useTask } from './parts/use-task';

const WORD = 'DELETE';
const schema = z.object({ word: z.string() });

interface Props {
  /** Says when the last backup was made. */
  lastBackup: string;
  onClose: () => void;
}

export function DeleteAllSheet({ lastBackup, onClose }: Props): ReactNode {
  const journal = useJournal();
  const { toast } = useMessages();
  const { failure, run } = useTask();
  const form = useSchemaForm(schema, { word: '' });

  const deleteAll = (): void =>
    run(async () => {
      await journal.deleteAll();
      onClose();
      toast({ text: 'All batches deleted' });
    }, 'Couldn’t delete the batches');

  const dock = (
    <Button
      kind="danger"
      label="Delete for good"
      disabled={form.values.word.trim().toUpperCase() !== WORD}
      onPress={deleteAll}
    />
  );
  return (
    <Sheet title="Delete all batches?" dock={dock} onClose={onClose}>
      {failure ? <Banner tone="error" title={failure} lines={['Nothing was deleted.']} /> : null}
      <CountTiles />
      <Text color="muted">
        All of this goes, with any unfinished drafts, and only a backup can bring it back.{' '}
        <Text variant="bodyStrong">{lastBackup}.</Text>
      </Text>
      <Form form={form}>
        <TextField
          name="word"
          label={`Type ${WORD} to confirm`}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Form>
    </Sheet>
  );
}
