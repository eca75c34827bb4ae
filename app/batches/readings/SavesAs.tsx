import type { ReactNode } from 'react';

import { Card } from '@/components/layout/Card';
import { Text } from '@/components/text/Text';
import { dateOf } from '@/libs/dates/calendar';
import { formatAgo } from '@/libs/dates/format';
import type { ReadingOutput } from '@/libs/journal/reading-form';
import { previewReading } from '@/libs/journal/reading-preview';
import type { BatchLog } from '@/libs/records/batch-log';
import { format } from '@/libs/units/format';
import { useUnits } from '@/providers/display';
import { useToday } from '@/providers/today';

interface Props {
  log: BatchLog;
  /** The reading in hand. */
  id: string;
  output: ReadingOutput | undefined;
}

/** The live result of the reading form, beside the reading before it. */
export function SavesAs({ log, id, output }: Props): ReactNode {
  const units = useUnits();
  const today = useToday();
  const preview = output && previewReading(log, id, output, units);
  const before = preview ? preview.before : log.readings.findLast((reading) => reading.id !== id);
  const last =
    before &&
    `The one before was ${format('gravity', before.sg, units)}, ${formatAgo(dateOf(before.takenAt), today)}.`;
  return (
    <Card gap="xs" aria-live="polite">
      <Text variant="bodyStrong" color={preview ? 'primary' : 'muted'}>
        {preview?.line ?? 'Type what the instrument shows'}
      </Text>
      <Text variant="small" color="muted">
        {[last ?? 'This is the batch’s first reading.', preview?.doubt].filter(Boolean).join(' ')}
      </Text>
    </Card>
  );
}
