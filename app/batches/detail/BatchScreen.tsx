import type { ReactNode } from 'react';

import { ChartCard } from '@/app/batches/chart/ChartCard';
import { PhotosSection } from '@/app/batches/photos/PhotosSection';
import { ReadingsSection } from '@/app/batches/readings/ReadingsSection';
import { WithBatch } from '@/app/batches/shared/WithBatch';
import { TastingsSection } from '@/app/batches/tastings/TastingsSection';
import type { ScreenProps } from '@/app/navigation/routes';
import { useOpen } from '@/app/navigation/use-open';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { AfterFirstPaint } from '@/components/layout/AfterFirstPaint';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Row, Stack } from '@/components/layout/Stack';
import { UnitPill } from '@/components/units/UnitPill';
import type { BatchLog } from '@/libs/records/batch-log';
import { DisplayProvider } from '@/providers/display';

import { BatchChips } from './BatchChips';
import { BatchMenu } from './BatchMenu';
import { BatchTitle } from './BatchTitle';
import { BrewDayAwake } from './BrewDayAwake';
import { FlagBanners } from './FlagBanners';
import { RecipeSections } from './RecipeSections';
import { StatusStepper } from './StatusStepper';

export function BatchScreen({ route }: ScreenProps<'Batch'>): ReactNode {
  return <WithBatch id={route.params.batchId}>{(log) => <BatchDetail log={log} />}</WithBatch>;
}

function BatchDetail({ log }: { log: BatchLog }): ReactNode {
  const open = useOpen();
  const { batch } = log;
  const batchId = batch.id;

  const header = (
    <Header exit="back">
      <IconButton
        icon="pencil-outline"
        label="Edit batch"
        onPress={() => open('EditBatch', { batchId })}
      />
      <BatchMenu log={log} />
      <UnitPill />
    </Header>
  );
  const dock = (
    <Row stretch>
      <Stack fill>
        <Button icon="plus" label="Add reading" onPress={() => open('ReadingForm', { batchId })} />
      </Stack>
      <IconButton
        kind="docked"
        icon="camera-plus-outline"
        label="Add photo"
        onPress={() => open('AddPhoto', { batchId })}
      />
      <IconButton
        kind="docked"
        icon="glass-tulip"
        label="Add tasting note"
        onPress={() => open('TastingForm', { batchId })}
      />
    </Row>
  );

  return (
    <Screen header={header} dock={dock}>
      <BrewDayAwake batch={batch} />
      <ScrollBody gap="lg">
        <Stack gap="md">
          <BatchTitle batch={batch} />
          <StatusStepper batch={batch} />
          <BatchChips log={log} />
          <FlagBanners log={log} />
          <ChartCard log={log} />
        </Stack>
        <AfterFirstPaint>
          <DisplayProvider later>
            <ReadingsSection log={log} />
            <PhotosSection batchId={batchId} photos={log.photos} />
            <TastingsSection batch={batch} tastings={log.tastings} />
            <RecipeSections batch={batch} />
          </DisplayProvider>
        </AfterFirstPaint>
      </ScrollBody>
    </Screen>
  );
}
