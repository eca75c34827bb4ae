import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { WithBatch } from '@/app/batches/shared/WithBatch';
import type { ScreenProps } from '@/app/navigation/routes';
import { useOpen } from '@/app/navigation/use-open';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Header } from '@/components/layout/Header';
import { List } from '@/components/layout/List';
import { Screen } from '@/components/layout/Screen';
import { UnitPill } from '@/components/units/UnitPill';
import { readingLines, type ReadingLine } from '@/libs/journal/reading-lines';
import type { BatchLog } from '@/libs/records/batch-log';
import { counted, dotted } from '@/libs/text/words';
import { useCsvExport } from '@/providers/transfers';
import { SPACE } from '@/theme/space';

import { ReadingRow } from './ReadingRow';

const renderLine = ({ item }: { item: ReadingLine }): ReactElement => <ReadingRow line={item} />;

export function ReadingsScreen({ route }: ScreenProps<'Readings'>): ReactNode {
  return <WithBatch id={route.params.batchId}>{(log) => <AllReadings log={log} />}</WithBatch>;
}

function AllReadings({ log }: { log: BatchLog }): ReactNode {
  const open = useOpen();
  const exportCsv = useCsvExport(log);
  const { batch, readings } = log;
  const header = (
    <Header
      exit="back"
      title="Readings"
      subtitle={dotted(counted(readings.length, 'reading'), batch.name)}
    >
      {readings.length > 0 && (
        <IconButton icon="table-arrow-right" label="Export readings as CSV" onPress={exportCsv} />
      )}
      <UnitPill />
    </Header>
  );
  const dock = (
    <Button
      icon="plus"
      label="Add reading"
      onPress={() => open('ReadingForm', { batchId: batch.id })}
    />
  );
  return (
    <Screen header={header} dock={dock}>
      <List
        data={readingLines(log)}
        renderItem={renderLine}
        rowHeight={52}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState title="No readings yet" message="Add one to start the chart." />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACE.gutter } });
