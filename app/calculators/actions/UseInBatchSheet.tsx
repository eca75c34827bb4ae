import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openInFront, useOpen } from '@/app/navigation/use-open';
import { Button } from '@/components/buttons/Button';
import { Segmented } from '@/components/controls/Segmented';
import { Banner } from '@/components/feedback/Banner';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Stack } from '@/components/layout/Stack';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/text/Text';
import type { Offer } from '@/libs/calculators/declaration';
import { batchChange, offerLabel, offerText, seedOf } from '@/libs/calculators/to-batch';
import { explain } from '@/libs/errors/problem';
import type { BatchLog } from '@/libs/records/batch-log';
import { useUnits } from '@/providers/display';
import { useBatches, useJournal } from '@/providers/journal';
import { useMessages } from '@/providers/messages';
import { SPACE } from '@/theme/space';

import { BatchChooser } from './BatchChooser';
import { ChangePreview } from './ChangePreview';

interface Props {
  offers: Offer[];
  onClose: () => void;
}

/** Which figure, which batch, then the old and new value: all in one sheet. */
export function UseInBatchSheet({ offers, onClose }: Props): ReactNode {
  const journal = useJournal();
  const units = useUnits();
  const open = useOpen();
  const { toast } = useMessages();
  const noBatches = useBatches().length === 0;
  const [label, setLabel] = useState<string>();
  const [log, setLog] = useState<BatchLog | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  const offer = offers.find((one) => offerLabel(one) === label) ?? offers[0] ?? {};
  const change = log && batchChange(log, offer, units);

  function save(): void {
    if (!log || !change) return;
    const { id: batchId, name } = log.batch;
    journal.updateBatch(batchId, change.fields).then(
      () => {
        onClose();
        toast({
          text: `${offerLabel(offer)} saved to ${name}`,
          action: { label: 'Open', run: () => openInFront('Batch', { batchId }) },
        });
      },
      // A toast would be hidden behind the sheet.
      (error: unknown) => setFailure(explain(error, 'Couldn’t save that. Nothing was changed.')),
    );
  }

  function startBatch(): void {
    onClose();
    open('NewBatch', seedOf(offer));
  }

  function chooseAgain(): void {
    setFailure(null);
    setLog(null);
  }

  const dock = change ? (
    <Button label="Save to batch" disabled={change.error !== null} onPress={save} />
  ) : (
    <Button
      label="Start a new batch"
      icon="plus"
      kind={noBatches ? 'main' : 'tonal'}
      onPress={startBatch}
    />
  );

  return (
    <Sheet title="Use in batch" ownScroll dock={dock} onClose={onClose}>
      <Stack gap="md" style={styles.top}>
        {offers.length > 1 && (
          <Segmented
            label="Use as"
            choices={offers.map(offerLabel).map((value) => ({ value, label: value }))}
            value={offerLabel(offer)}
            onChange={setLabel}
          />
        )}
        {!log && (
          <Text color="muted">
            {noBatches
              ? `You have no batches yet. Start one with ${offerText(offer, units)}.`
              : `Choose a batch for ${offerText(offer, units)}.`}
          </Text>
        )}
      </Stack>
      {log && change && (
        <ScrollBody gap="md">
          <ChangePreview batch={log.batch} change={change} onChooseAgain={chooseAgain} />
          {failure && <Banner tone="error" title={failure} />}
        </ScrollBody>
      )}
      {!log && !noBatches && <BatchChooser onChoose={setLog} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.sm },
});
