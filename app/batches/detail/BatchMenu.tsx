import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useOpen } from '@/app/navigation/use-open';
import { IconButton } from '@/components/buttons/IconButton';
import type { BatchLog } from '@/libs/records/batch-log';
import { counted } from '@/libs/text/words';
import { useJournal } from '@/providers/journal';
import { useMessages } from '@/providers/messages';
import { useCsvExport } from '@/providers/transfers';

/** iOS would present the folder picker on the fading dialog, and take it away with it. */
const DIALOG_GONE_MS = 600;

export function BatchMenu({ log }: { log: BatchLog }): ReactNode {
  const navigation = useNavigation();
  const open = useOpen();
  const journal = useJournal();
  const { ask, attempt } = useMessages();
  const exportCsv = useCsvExport(log);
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
    const csv = {
      label: 'Export readings as CSV',
      kind: 'tonal',
      run: () => void setTimeout(exportCsv, DIALOG_GONE_MS),
    } as const;
    const chosen = await ask({
      title: batch.name,
      actions: [
        { label: 'Brew again', kind: 'tonal', run: () => open('NewBatch', { again: batch.id }) },
        ...(readings.length > 0 ? [csv] : []),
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
