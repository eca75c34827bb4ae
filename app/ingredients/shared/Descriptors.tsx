import type { ReactNode } from 'react';

import { Badge } from '@/components/chips/Badge';
import { Row } from '@/components/layout/Stack';

export function Descriptors({ words }: { words: readonly string[] }): ReactNode {
  return (
    <Row wrap>
      {words.map((word) => (
        <Badge key={word} tone="info" label={word} />
      ))}
    </Row>
  );
}
