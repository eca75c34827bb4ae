import type { ReactNode } from 'react';

import { Badge } from '@/components/chips/Badge';
import { Row, Stack } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';

interface Props {
  picture: ReactNode;
  /** What kind of thing this is. */
  badge: string;
  name: string;
  caption: string;
}

/** Past this many letters a name would take more than two lines of the large type. */
const LONG_NAME = 30;

export function PageTitle({ picture, badge, name, caption }: Props): ReactNode {
  return (
    <Row gap="gutter">
      {picture}
      <Stack fill gap="xs">
        <Row>
          <Badge label={badge} />
        </Row>
        <Text
          role="heading"
          variant={name.length > LONG_NAME ? 'title' : 'display'}
          maxFontSizeMultiplier={1.4}
        >
          {name}
        </Text>
        <Text variant="small" color="muted">
          {caption}
        </Text>
      </Stack>
    </Row>
  );
}
