import type { ReactNode } from 'react';

import { Row, Stack } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import { MAX_SCORE } from '@/libs/records/tasting';
import { scoreBand } from '@/libs/tasting/score';
import { dotted } from '@/libs/text/words';

import { ScoreRing } from './ScoreRing';

/** A score's ring and judging band, over a line of detail. */
export function ScoreHeading({
  score,
  detail,
}: {
  score: number | null;
  detail: string;
}): ReactNode {
  return (
    <Row gap="md">
      <ScoreRing score={score} />
      <Stack fill>
        <Text variant="heading">
          {score === null
            ? `Score it out of ${MAX_SCORE}`
            : dotted(scoreBand(score).name, `${score}\u00a0of\u00a0${MAX_SCORE}`)}
        </Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </Stack>
    </Row>
  );
}
