import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { dateOf, now, type Instant } from '@/libs/dates/calendar';
import { formatDate } from '@/libs/dates/format';
import type { Batch } from '@/libs/records/batch';
import { useJournal } from '@/providers/journal';
import { useMessages } from '@/providers/messages';
import { useToday } from '@/providers/today';
import { useOpen } from '@/app/navigation/use-open';

/** Points out a reading dated before the brew or in the future. Either still saves. */
export function DateNotice({ batch, takenAt }: { batch: Batch; takenAt: Instant }): ReactNode {
  const open = useOpen();
  const journal = useJournal();
  const { attempt } = useMessages();
  const today = useToday();
  const brewDate = dateOf(takenAt);
  const early = brewDate < batch.brewDate;
  if (!early && takenAt <= now()) return null;

  const action = early
    ? {
        label: `Change the brew date to ${formatDate(brewDate, today)}`,
        onPress: () => void attempt(journal.updateBatch(batch.id, { brewDate })),
      }
    : { label: 'Change the brew date', onPress: () => open('EditBatch', { batchId: batch.id }) };
  return (
    <Banner
      tone="info"
      icon="calendar-alert"
      title={early ? 'This is before the brew date' : 'This is in the future'}
      lines={[
        `The brew date is ${formatDate(batch.brewDate, today)}. You can still save the reading.`,
      ]}
      actions={[action]}
    />
  );
}
