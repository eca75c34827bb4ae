import type { ReactNode } from 'react';

import { Glass } from '@/components/beer/Glass';
import { TextButton } from '@/components/buttons/TextButton';
import { Banner } from '@/components/feedback/Banner';
import { Card } from '@/components/layout/Card';
import { Row, Stack } from '@/components/layout/Stack';
import { Captioned } from '@/components/text/Captioned';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import type { BatchChange } from '@/libs/calculators/to-batch';
import { colourOf } from '@/libs/journal/summary';
import type { Batch } from '@/libs/records/batch';
import { capitalised } from '@/libs/text/words';

interface Props {
  batch: Batch;
  change: BatchChange;
  onChooseAgain: () => void;
}

/** What a batch holds now, beside what it would hold. */
export function ChangePreview({ batch, change, onChooseAgain }: Props): ReactNode {
  return (
    <>
      <Row gap="md">
        <Glass srm={colourOf(batch)} />
        <Captioned label={batch.name} caption={capitalised(batch.status)} />
        <TextButton label="Change" onPress={onChooseAgain} />
      </Row>
      {change.lines.map(({ label, from, to }) => (
        <Card key={label}>
          <Row gap="md">
            <Stack fill>
              <Text variant="caption" color="muted">
                {label} now
              </Text>
              <Text variant="figureLarge" color="muted">
                {from}
              </Text>
            </Stack>
            <Icon name="arrow-right" color="muted" />
            <Stack fill>
              <Text variant="caption" color="muted">
                Will be
              </Text>
              <Text variant="figureLarge" color="primary">
                {to}
              </Text>
            </Stack>
          </Row>
        </Card>
      ))}
      {change.error && <Banner tone="error" title="FG must not exceed OG" lines={[change.error]} />}
      {change.caveat && (
        <Text variant="small" color="muted">
          {change.caveat}
        </Text>
      )}
    </>
  );
}
