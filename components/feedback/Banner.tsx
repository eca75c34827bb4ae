import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TextButton } from '@/components/buttons/TextButton';
import { CARD_PADDING } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import { Icon, type IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { useColors } from '@/providers/theme';
import { TONES, type Tone } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/space';

import { useAnnouncement } from './use-announcement';

interface Props {
  tone: Tone;
  icon?: IconName;
  title: string;
  /** Lines under the title. Empty ones are left out. */
  lines?: readonly (string | null | false)[];
  actions?: readonly { label: string; onPress: () => void }[];
}

const ICONS: Partial<Record<Tone, IconName>> = {
  warning: 'alert',
  error: 'alert-circle',
  good: 'check-circle',
};

/** As tall as a line of the title, on which it stays centred as text grows. */
const ICON_SIZE = 21;

export function Banner({ tone, icon, title, lines = [], actions = [] }: Props): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  useAnnouncement(tone === 'error' ? title : undefined);
  const { ink, ground } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[ground] }]}
    >
      <View style={[styles.icon, { height: ICON_SIZE * fontScale }]}>
        <Icon name={icon ?? ICONS[tone] ?? 'information'} color={ink} size={ICON_SIZE} />
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong" color={ink}>
          {title}
        </Text>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} variant="small" color={ink}>
            {line}
          </Text>
        ))}
        {actions.length > 0 && (
          <Row wrap style={styles.actions}>
            {actions.map((action) => (
              <TextButton key={action.label} {...action} color={ink} />
            ))}
          </Row>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
  },
  icon: { justifyContent: 'center' },
  text: { flex: 1, gap: 2 },
  // The buttons keep their full height for the thumb, and lend the spare part to the padding.
  actions: { marginTop: -SPACE.sm, marginBottom: -SPACE.md, rowGap: 0, columnGap: SPACE.gutter },
});
