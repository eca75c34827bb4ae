import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { Text } from '@/components/text/Text';
import { themedStyles } from '@/providers/theme';
import { RADIUS, SPACE } from '@/theme/space';

interface Props {
  /** How many filters are on. */
  count: number;
  open: boolean;
  onPress: () => void;
}

export function FilterButton({ count, open, onPress }: Props): ReactNode {
  const styles = useStyles();
  const closedLabel = count > 0 ? `Filters, ${count} on` : 'Filters';
  return (
    <View style={styles.frame}>
      <IconButton
        icon="tune-variant"
        kind={open || count > 0 ? 'tonal' : 'plain'}
        label={open ? 'Hide filters' : closedLabel}
        onPress={onPress}
      />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="captionStrong" color="onPrimary" centred maxFontSizeMultiplier={1.2}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { marginRight: SPACE.xs },
  count: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 18,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
