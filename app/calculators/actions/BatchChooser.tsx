import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useBatchChoices } from '@/app/batches/shared/use-batch-choices';
import { Glass } from '@/components/beer/Glass';
import { ChoiceRow } from '@/components/controls/ChoiceRow';
import { SearchField } from '@/components/controls/SearchField';
import { Text } from '@/components/text/Text';
import { colourOf } from '@/libs/journal/summary';
import type { BatchLog } from '@/libs/records/batch-log';
import { useBatches, useJournal } from '@/providers/journal';
import { SPACE } from '@/theme/space';

/** Up to this many batches are quicker to look through than to search. */
const FEW = 6;

/** The batches as a step inside a sheet. A picker of its own would be a second overlay. */
export function BatchChooser({ onChoose }: { onChoose: (log: BatchLog) => void }): ReactNode {
  const journal = useJournal();
  const batches = useBatches();
  const choices = useBatchChoices();
  const [query, setQuery] = useState('');
  const colours = new Map(batches.map((batch) => [batch.id, colourOf(batch)]));

  async function choose(id: string): Promise<void> {
    await journal.loadLogs([id]);
    const log = journal.state.get().logs.get(id);
    if (log) onChoose(log);
  }

  return (
    <>
      {batches.length > FEW && (
        <View style={styles.inset}>
          <SearchField label="Search batches" onSearch={setQuery} />
        </View>
      )}
      <FlatList
        role="radiogroup"
        aria-label="Batches"
        data={choices(query)}
        keyExtractor={({ value }) => value}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item: { value, label, caption } }) => (
          <ChoiceRow
            label={label}
            caption={caption}
            leading={<Glass srm={colours.get(value)} />}
            chosen={false}
            onPress={() => void choose(value)}
          />
        )}
        ListEmptyComponent={
          <Text color="muted" style={styles.inset}>
            No batches match. Try fewer letters.
          </Text>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.sm },
  list: { paddingBottom: SPACE.gutter },
});
