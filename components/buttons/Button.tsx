import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { useColors } from '@/providers/theme';
import { TONES } from '@/theme/colors';
import { RADIUS, SIZE, SPACE } from '@/theme/space';

import { Touchable } from './Touchable';

const KINDS = {
  main: { ink: 'onPrimary', ground: 'primary' },
  tonal: TONES.info,
  danger: TONES.error,
  plain: { ink: 'text', ground: 'surface' },
} as const;

interface Props {
  label: string;
  icon?: IconName;
  kind?: keyof typeof KINDS;
  /** 44 high in place of 56, for an action inside a section. */
  compact?: boolean;
  disabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, icon, kind = 'main', compact, style, ...props }: Props): ReactNode {
  const { ink, ground } = KINDS[kind];
  return (
    <Touchable
      once
      {...props}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: useColors()[ground] },
        style,
      ]}
    >
      {icon && <Icon name={icon} color={ink} size={compact ? 20 : 22} />}
      <Text
        variant={compact ? 'bodyStrong' : 'heading'}
        color={ink}
        centred
        maxFontSizeMultiplier={1.6}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  compact: { minHeight: SIZE.touch, borderRadius: RADIUS.control },
});
