import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { useColors } from '@/providers/theme';
import { TONES, type Tone } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/space';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small pill that only informs. */
export function Badge({ label, tone = 'neutral', icon }: Props): ReactNode {
  const { ink, ground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[ground] }]}>
      {icon && <Icon name={icon} size={13} color={ink} />}
      <Text variant="captionStrong" color={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
  },
});
