import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Columns } from '@/components/layout/Columns';
import { Text } from '@/components/text/Text';
import { countsOf, KINDS, recordsOf } from '@/libs/records/records';
import { capitalised, formatCount } from '@/libs/text/words';
import { DASH } from '@/libs/units/format';
import { useBatches, useJournalState } from '@/providers/journal';
import { themedStyles } from '@/providers/theme';
import { RADIUS, SPACE } from '@/theme/space';

/** How many of each kind of record the journal holds. */
export function CountTiles(): ReactNode {
  const styles = useStyles();
  const logs = useJournalState('logs');
  const batches = useBatches();
  const counts = countsOf({ ...recordsOf([...logs.values()]), batches });
  // Just after a start, the logs are still being read.
  const complete = logs.size === batches.length;
  return (
    <Columns count={4} minWidth={76}>
      {KINDS.map((kind) => (
        <View key={kind} accessible style={styles.tile}>
          <Text variant="caption" color="muted">
            {capitalised(kind)}
          </Text>
          <Text variant="figure">
            {complete || kind === 'batches' ? formatCount(counts[kind]) : DASH}
          </Text>
        </View>
      ))}
    </Columns>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
}));
