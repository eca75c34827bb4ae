import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useOpen } from '@/app/navigation/use-open';
import { TextButton } from '@/components/buttons/TextButton';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/text/Text';
import { readingLines } from '@/libs/journal/reading-lines';
import type { BatchLog } from '@/libs/records/batch-log';
import { formatCount } from '@/libs/text/words';

import { ReadingRow } from './ReadingRow';

/** Enough to see the trend, and few enough that the photos and tastings stay within reach. */
const LATEST = 6;

export function ReadingsSection({ log }: { log: BatchLog }): ReactNode {
  const open = useOpen();
  const count = log.readings.length;
  if (count === 0) {
    return (
      <Section title="Readings">
        <Text color="muted">
          None yet. Take the first before you pitch the yeast: it becomes the OG.
        </Text>
      </Section>
    );
  }
  return (
    <Section
      title="Readings"
      aside={count > LATEST ? `Latest ${LATEST} of ${formatCount(count)}` : String(count)}
      gap="xs"
    >
      <View>
        {readingLines(log)
          .slice(0, LATEST)
          .map((line) => (
            <ReadingRow key={line.reading.id} line={line} />
          ))}
      </View>
      <TextButton
        label="All readings and export"
        onPress={() => open('Readings', { batchId: log.batch.id })}
      />
    </Section>
  );
}
