import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Captioned } from '@/components/text/Captioned';
import { Icon } from '@/components/text/Icon';
import { themedStyles } from '@/providers/theme';
import { RADIUS, SPACE } from '@/theme/space';

interface Props {
  label: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, caption, value, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Captioned label={label} caption={caption} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={value ? styles.thumbOn : styles.thumb}>
          {value && <Icon name="check" size={16} color="primary" />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  track: {
    justifyContent: 'center',
    width: 52,
    height: 32,
    borderWidth: 2,
    borderColor: colors.fieldEdge,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 16,
    height: 16,
    margin: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fieldEdge,
  },
  thumbOn: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    margin: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onPrimary,
  },
}));
