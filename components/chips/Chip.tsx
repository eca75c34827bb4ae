import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Row } from '@/components/layout/Stack';
import { Icon, type IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { useColors } from '@/providers/theme';
import { RADIUS, SPACE } from '@/theme/space';

interface Props {
  label: string;
  icon?: IconName;
  /** Given, it makes the chip a toggle. */
  selected?: boolean;
  /** Shows a cross: a tap takes the chip away. */
  removable?: boolean;
  /** For a chip on a card. */
  raised?: boolean;
  onPress: () => void;
}

/** A pill that can be tapped: a link, a toggle or something to remove. */
export function Chip({ label, icon, selected, removable, raised, onPress }: Props): ReactNode {
  const colors = useColors();
  const on = selected || removable;
  const ink = on ? 'primary' : 'text';
  const ground = on ? colors.primaryTint : raised ? colors.raised : colors.surface;
  const leading = selected ? 'check' : icon;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={removable ? `Remove ${label}` : label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: ground }]}>
        {leading && <Icon name={leading} size={16} color={ink} />}
        <Text variant="smallStrong" color={ink}>
          {label}
        </Text>
        {removable && <Icon name="close" size={16} color={ink} />}
      </View>
    </Touchable>
  );
}

/** Chips that wrap. Their touch targets already space the lines. */
export function Chips({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap style={styles.chips}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACE.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: 36,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sheet,
  },
  chips: { rowGap: 0 },
});
