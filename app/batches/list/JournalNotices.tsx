import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useOpen } from '@/app/navigation/use-open';
import { Banner } from '@/components/feedback/Banner';
import { Stack } from '@/components/layout/Stack';
import type { Draft } from '@/libs/records/draft';
import { counted } from '@/libs/text/words';
import { useBatches, useJournal, useJournalState } from '@/providers/journal';
import { useMessages } from '@/providers/messages';
import { SPACE } from '@/theme/space';

/** What needs saying above the list: forms left unfinished, and rows that could not be read. */
export function JournalNotices(): ReactNode {
  const drafts = useJournalState('drafts').filter(({ form }) => form !== 'photo');
  const unreadable = useJournalState('unreadable');
  if (drafts.length === 0 && unreadable === 0) return null;
  return (
    <Stack gap="sm" style={styles.notices}>
      {unreadable > 0 && (
        <Banner
          tone="warning"
          title={`${counted(unreadable, 'record')} could not be read`}
          lines={[
            'Everything else is here, and nothing was deleted. Restoring a backup may mend it.',
          ]}
        />
      )}
      {drafts.map((draft) => (
        <DraftNotice key={draft.id} draft={draft} />
      ))}
    </Stack>
  );
}

function DraftNotice({ draft }: { draft: Draft }): ReactNode {
  const open = useOpen();
  const journal = useJournal();
  const { attempt, toast } = useMessages();
  const { form, batchId, params, fields } = draft;
  const name = useBatches().find(({ id }) => id === batchId)?.name ?? fields.name;

  function resume(): void {
    if (batchId === null) open('NewBatch', params);
    else if (form === 'batch') open('EditBatch', { batchId });
    else open(form === 'reading' ? 'ReadingForm' : 'TastingForm', { ...params, batchId });
  }

  async function discard(): Promise<void> {
    if (!(await attempt(journal.deleteDraft(draft.id)))) return;
    const run = (): void => void attempt(journal.saveDraft(draft, fields));
    toast({ text: 'Draft discarded', action: { label: 'Undo', run } });
  }

  return (
    <Banner
      tone="info"
      icon="history"
      title={`Unfinished ${form}`}
      lines={[typeof name === 'string' && name]}
      actions={[
        { label: 'Continue', onPress: resume },
        { label: 'Discard draft', onPress: discard },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
});
