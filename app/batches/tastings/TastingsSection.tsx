import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useOpen } from '@/app/navigation/use-open';
import { Touchable } from '@/components/buttons/Touchable';
import { useCardStyles } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/text/Text';
import type { CalendarDate } from '@/libs/dates/calendar';
import { formatDate } from '@/libs/dates/format';
import type { Batch } from '@/libs/records/batch';
import type { Tasting } from '@/libs/records/tasting';
import { describeAge, describeProgress } from '@/libs/tasting/tasting-text';
import { TASTING_FIELDS } from '@/libs/tasting/fields';
import { dotted } from '@/libs/text/words';
import { useToday } from '@/providers/today';
import { SPACE } from '@/theme/space';

import { ScoreHeading } from './ScoreHeading';

/** Room for the longest label at the usual text size, so that all the notes line up or wrap alike. */
const LABEL_WIDTH = 80;

export function TastingsSection({
  batch,
  tastings,
}: {
  batch: Batch;
  tastings: readonly Tasting[];
}): ReactNode {
  return (
    <Section title="Tasting" aside={describeProgress(tastings, useToday())}>
      {tastings.length === 0 && (
        <Text color="muted">No notes yet. Taste it more than once to see how it ages.</Text>
      )}
      {[...tastings].reverse().map((tasting) => (
        <TastingCard key={tasting.id} tasting={tasting} brewDate={batch.brewDate} />
      ))}
    </Section>
  );
}

function TastingCard({
  tasting,
  brewDate,
}: {
  tasting: Tasting;
  brewDate: CalendarDate;
}): ReactNode {
  const open = useOpen();
  const minWidth = LABEL_WIDTH * useWindowDimensions().fontScale;
  const { id, batchId, date, score } = tasting;
  return (
    <Touchable
      onPress={() => open('TastingForm', { batchId, id })}
      style={[useCardStyles().card, styles.card]}
    >
      <ScoreHeading
        score={score}
        detail={dotted(formatDate(date, useToday()), describeAge(brewDate, date))}
      />
      {TASTING_FIELDS.filter(({ name }) => tasting[name].trim()).map(({ name, label }) => (
        <View key={name} style={styles.note}>
          <Text variant="small" color="muted" style={{ minWidth }}>
            {label}
          </Text>
          <Text variant="small" style={styles.words}>
            {tasting[name].trim()}
          </Text>
        </View>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  note: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  words: { flexGrow: 1, flexBasis: '62%' },
});
