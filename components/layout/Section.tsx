import type { ReactNode } from 'react';

import { Text } from '@/components/text/Text';
import type { Space } from '@/theme/space';

import { Row, Stack } from './Stack';

interface Props {
  title: string;
  /** A count or a few words at the far end of the title. */
  aside?: string;
  gap?: Space;
  children: ReactNode;
}

export function Section({ title, aside, gap = 'sm', children }: Props): ReactNode {
  return (
    <Stack gap={gap}>
      <Row spread wrap>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        {aside ? (
          <Text variant="small" color="muted">
            {aside}
          </Text>
        ) : null}
      </Row>
      {children}
    </Stack>
  );
}
