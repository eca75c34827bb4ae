import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { STATUSES, type Batch, type Status } from '@/libs/records/batch';
import { capitalised } from '@/libs/text/words';
import { useJournal } from '@/providers/journal';
import { useMessages } from '@/providers/messages';
import { themedStyles } from '@/providers/theme';
import { RADIUS, SPACE } from '@/theme/space';

/** The batch's status between its two neighbours, each one tap away. */
export function StatusStepper({ batch }: { batch: Batch }): ReactNode {
  const styles = useStyles();
  const index = STATUSES.indexOf(batch.status);
  return (
    <View style={styles.track}>
      <Step batchId={batch.id} to={STATUSES[index - 1]} way="left" />
      <View aria-live="polite" style={styles.current}>
        <Text variant="smallStrong" color="primary" maxFontSizeMultiplier={1.3}>
          {capitalised(batch.status)}
        </Text>
      </View>
      <Step batchId={batch.id} to={STATUSES[index + 1]} way="right" />
    </View>
  );
}

interface StepProps {
  batchId: string;
  to: Status | undefined;
  way: 'left' | 'right';
}

function Step({ batchId, to, way }: StepProps): ReactNode {
  const styles = useStyles();
  const journal = useJournal();
  const { attempt } = useMessages();
  if (!to) return <View style={styles.step} />;
  return (
    <Touchable
      once
      aria-label={`Move ${way === 'left' ? 'back' : 'on'} to ${capitalised(to)}`}
      onPress={() => void attempt(journal.updateBatch(batchId, { status: to }))}
      style={[styles.step, way === 'right' && styles.forward]}
    >
      <Icon name={`chevron-${way}`} size={18} color="muted" />
      <Text
        variant="caption"
        color="muted"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {capitalised(to)}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  step: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 2 },
  forward: { flexDirection: 'row-reverse' },
  current: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryTint,
  },
}));
