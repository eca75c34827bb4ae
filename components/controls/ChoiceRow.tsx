import type { ReactNode } from 'react';

import { Touchable } from '@/components/buttons/Touchable';
import { Stack } from '@/components/layout/Stack';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { themedStyles } from '@/providers/theme';
import { SPACE } from '@/theme/space';

interface Props {
  label: string;
  caption?: string;
  /** A small picture before the label. */
  leading?: ReactNode;
  chosen: boolean;
  onPress: () => void;
}

/** One row of a list to choose from. */
export function ChoiceRow({ label, caption, leading, chosen, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.row, chosen && styles.chosen]}
    >
      {leading}
      <Stack fill>
        <Text variant="bodyStrong" color={chosen ? 'primary' : 'text'}>
          {label}
        </Text>
        {caption ? (
          <Text variant="small" color="muted">
            {caption}
          </Text>
        ) : null}
      </Stack>
      {chosen && <Icon name="check" color="primary" />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 52,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.sm,
  },
  chosen: { backgroundColor: colors.primaryTint },
}));
