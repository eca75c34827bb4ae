import type { ReactNode } from 'react';

import { Touchable } from '@/components/buttons/Touchable';
import { Captioned } from '@/components/text/Captioned';
import { Icon } from '@/components/text/Icon';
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
      <Captioned label={label} caption={caption} color={chosen ? 'primary' : 'text'} />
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
