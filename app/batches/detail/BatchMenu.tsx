import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useOpen } from '@/app/navigation/use-open';
import { IconButton } from '@/components/buttons/IconButton';
import type { Status } from '@/libs/records/batch';
import type { BatchLog } from '@/libs/records/batch-log';
import { capitalised, counted } from '@/libs/text/words';
import { useJournal } from '@/providers/journal';
import { useMessages } from '@/providers/messages';

export function BatchMenu({ log }: { log: BatchLog }): ReactNode {
  const navigation = useNavigation();
  const open = useOpen();
  const journal = useJournal();
  const { ask, attempt, toast } = useMessages();
  const { batch, readings, photos, tastings } = log;

  async function remove(): Promise<void> {
    const children = `${counted(readings.length, 'reading')}, ${counted(photos.length, 'photo')} and ${counted(tastings.length, 'tasting')}`;
    const confirmed = await ask({
      title: 'Delete this batch?',
      message: `${batch.name} goes for good, with its ${children}. To hide it instead, archive it.`,
      actions: [{ label: 'Delete for good', kind: 'danger' }],
    });
    if (!confirmed) return;
    if (navigation.isFocused()) navigation.goBack();
    await attempt(journal.deleteBatch(batch.id), 'Couldn’t delete the batch. It is unchanged.');
  }

  async function moveTo(status: Status): Promise<void> {
    const set = (next: Status): Promise<boolean> =>
      attempt(journal.updateBatch(batch.id, { status: next }));
    if (!(await set(status))) return;
    toast({
      text: `Moved to ${capitalised(status)}`,
      action: { label: 'Undo', run: () => void set(batch.status) },
    });
  }

  async function show(): Promise<void> {
    const status = batch.status === 'archived' ? 'packaged' : 'archived';
    const chosen = await ask({
      title: batch.name,
      actions: [
        { label: 'Brew again', kind: 'tonal', run: () => open('NewBatch', { again: batch.id }) },
        {
          label: 'All readings and export',
          kind: 'tonal',
          run: () => open('Readings', { batchId: batch.id }),
        },
        {
          label: status === 'archived' ? 'Archive' : 'Move back to Packaged',
          kind: 'tonal',
          run: () => void moveTo(status),
        },
        { label: 'Delete batch', kind: 'danger', run: () => void remove() },
      ],
    });
    chosen?.run();
  }

  return <IconButton icon="dots-vertical" label="More actions" onPress={show} />;
}
