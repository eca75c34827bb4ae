import { useState, type ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { Form } from '@/components/forms/Form';
import { TextField } from '@/components/forms/TextField';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { Sheet } from '@/components/overlays/Sheet';
import { explain } from '@/libs/errors/problem';
import { captionFormSchema } from '@/libs/journal/photo-form';
import type { Photo } from '@/libs/records/photo';
import { useJournal } from '@/providers/journal';

/** Edits a caption. Closing the sheet saves it too, so a stray tap loses nothing. */
export function CaptionSheet({ photo, onClose }: { photo: Photo; onClose: () => void }): ReactNode {
  const journal = useJournal();
  const form = useSchemaForm(captionFormSchema, { caption: photo.caption });
  const [failure, setFailure] = useState<string | null>(null);

  const save = (): void =>
    void form.submit(({ caption }) =>
      journal
        .setCaption(photo, caption)
        .then(onClose, (error: unknown) => setFailure(explain(error, 'Couldn’t save. Try again.'))),
    );
  const nothingToSave = form.values.caption === photo.caption || failure !== null;

  return (
    <Sheet
      title="Edit caption"
      onClose={nothingToSave ? onClose : save}
      dock={<Button label="Save caption" onPress={save} />}
    >
      <Form form={form}>
        <TextField name="caption" label="Caption" autoFocus onSubmitEditing={save} />
      </Form>
      {failure ? <Banner tone="error" title={failure} /> : null}
    </Sheet>
  );
}
