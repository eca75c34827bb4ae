import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useOpen } from '@/app/navigation/use-open';
import { IconButton } from '@/components/buttons/IconButton';
import type { BatchLog } from '@/libs/records/batch-log';
import { counted } from '@/libs/text/words';
import { useJournal } from '@/providers/journal';
import { useMessages } from '@/providers/messages';

export function BatchMenu({ log }: { log: BatchLog }): ReactNode {
  const navigation = useNavigation();
  const open = useOpen();
  const journal = useJournal();
  const { ask, attempt } = useMessages();
  const { batch, readings, photos, tastings } = log;

  async function remove(): Promise<void> {
    const children = `${counted(readings.length, 'reading')}, ${counted(photos.length, 'photo')} and ${counted(tastings.length, 'tasting')}`;
    const confirmed = await ask({
      title: 'Delete this batch?',
      message: `${batch.name} goes for good, with its ${children}. To hide it instead, archive it.`,
      actions: [{ label: 'Delete for good', kind: 'danger' }],
    });
    if (!confirmed) return;
    navigation.goBack();
    await attempt(journal.deleteBatch(batch.id), 'Couldn’t delete the batch. It is unchanged.');
  }

  async function show(): Promise<void> {
    const status = batch.status === 'archived' ? 'packaged' : 'archived';
    const chosen = await ask({
      title: batch.name,
      actions: [
        { label: 'Brew again', kind: 'tonal', run: () => open('NewBatch', { again: batch.id }) },
        {
          label: status === 'archived' ? 'Archive' : 'Take out of the archive',
          kind: 'tonal',
          run: () => void attempt(journal.updateBatch(batch.id, { status })),
        },
        { label: 'Delete batch', kind: 'danger', run: () => void remove() },
      ],
    });
    chosen?.run();
  }

  return <IconButton icon="dots-vertical" label="More actions" onPress={show} />;
}
