import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { NotFound } from '@/components/feedback/NotFound';
import type { BatchLog } from '@/libs/records/batch-log';
import { useBatchLog } from '@/providers/journal';

import { JournalGate } from './JournalGate';

interface Props {
  id: string;
  children: (log: BatchLog) => ReactNode;
}

/** Gives a screen its batch, or stands in for the screen when there is none. */
export function WithBatch(props: Props): ReactNode {
  return (
    <JournalGate>
      <FoundBatch key={props.id} {...props} />
    </JournalGate>
  );
}

function FoundBatch({ id, children }: Props): ReactNode {
  const log = useBatchLog(id);
  const [existed] = useState(log !== null);
  if (log === null) return existed ? <StepBack /> : <NotFound what="Batch" />;
  return log && children(log);
}

/** A screen whose batch was deleted from elsewhere closes when the user comes back to it. */
function StepBack(): null {
  useFocusEffect(useNavigation().goBack);
  return null;
}
