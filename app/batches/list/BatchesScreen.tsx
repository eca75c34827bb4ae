import type { ReactNode } from 'react';

import { JournalGate } from '@/app/batches/shared/JournalGate';
import { useOpen } from '@/app/navigation/use-open';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { UnitPill } from '@/components/units/UnitPill';
import { useBatches } from '@/providers/journal';

import { BatchList } from './BatchList';
import { JournalNotices } from './JournalNotices';

export function BatchesScreen(): ReactNode {
  const empty = useBatches().length === 0;
  return <JournalGate>{empty ? <FirstBatch /> : <BatchList />}</JournalGate>;
}

function FirstBatch(): ReactNode {
  const open = useOpen();
  const header = (
    <Header title="Batches">
      <UnitPill />
    </Header>
  );
  return (
    <Screen header={header}>
      <JournalNotices />
      <ScrollBody>
        <EmptyState
          glass="full"
          title="No batches yet"
          message="Plan a beer, log its gravity and watch it ferment. It all stays on this device."
        >
          <Button icon="plus" label="New batch" onPress={() => open('NewBatch')} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
