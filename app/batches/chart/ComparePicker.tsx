import type { ReactNode } from 'react';

import { useBatchChoices } from '@/app/batches/shared/use-batch-choices';
import { Chip } from '@/components/chips/Chip';
import { Picker } from '@/components/controls/picker/Picker';
import type { BatchLog } from '@/libs/records/batch-log';
import { useBatches } from '@/providers/journal';

interface Props {
  batchId: string;
  compared: BatchLog | null;
  onPick: (id: string | null) => void;
}

/** Lays another batch over the chart, or takes it off again. */
export function ComparePicker({ batchId, compared, onPick }: Props): ReactNode {
  const alone = useBatches().length < 2;
  const choices = useBatchChoices();
  if (alone) return null;
  if (compared) return <Chip selected label="Compare" onPress={() => onPick(null)} />;
  return (
    <Picker
      title="Compare with"
      choices={(query) => choices(query).filter(({ value }) => value !== batchId)}
      chosen={[]}
      onPick={onPick}
    >
      {(open) => <Chip raised icon="compare-horizontal" label="Compare" onPress={open} />}
    </Picker>
  );
}
