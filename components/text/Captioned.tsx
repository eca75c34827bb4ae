import type { ReactNode } from 'react';

import { Stack } from '@/components/layout/Stack';
import type { ColorRole } from '@/theme/colors';

import { Text } from './Text';

interface Props {
  label: string;
  caption?: string;
  color?: ColorRole;
}

/** The words of a row: a label over a quieter line. */
export function Captioned({ label, caption, color }: Props): ReactNode {
  return (
    <Stack fill>
      <Text variant="bodyStrong" color={color}>
        {label}
      </Text>
      {caption ? (
        <Text variant="small" color="muted">
          {caption}
        </Text>
      ) : null}
    </Stack>
  );
}
