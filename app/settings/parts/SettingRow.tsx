import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Captioned } from '@/components/text/Captioned';
import { Icon, type IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { SIZE, SPACE } from '@/theme/space';

interface Props {
  icon: IconName;
  label: string;
  caption: string;
  /** What it is set to. */
  value?: string;
  danger?: boolean;
  disabled?: boolean;
  /** Without this the row only informs. */
  onPress?: () => void;
}

export function SettingRow({
  icon,
  label,
  caption,
  value,
  danger,
  disabled,
  onPress,
}: Props): ReactNode {
  const content = (
    <>
      <Icon name={icon} color={danger ? 'error' : 'primary'} />
      <Captioned label={label} caption={caption} color={danger ? 'error' : 'text'} />
      {value ? (
        <Text variant="bodyStrong" color={onPress ? 'primary' : 'text'} maxFontSizeMultiplier={1.3}>
          {value}
        </Text>
      ) : null}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={disabled} onPress={onPress} style={[styles.row, styles.opens]}>
      {content}
      <Icon name="chevron-right" size={20} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.button,
    paddingVertical: SPACE.sm,
  },
  // The chevron's glyph has a margin of its own. This puts its point on the gutter.
  opens: { marginRight: -SPACE.xs },
});
