import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout/Stack';
import { useRoomFor } from '@/components/layout/use-room';
import { Icon, type IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';

import { Segmented } from './Segmented';

/** What the name and the gutters take. With less room, the switch moves under its name. */
const BESIDE_SWITCH = 180;

interface Props<Value extends string> extends ComponentProps<typeof Segmented<Value>> {
  icon: IconName;
  name: string;
  /** The least width that fits the choices' labels. */
  switchWidth?: number;
}

/** A setting's name beside its switch. The caption spells out the current choice. */
export function SegmentedRow<Value extends string>({
  icon,
  name,
  switchWidth = 180,
  ...segmented
}: Props<Value>): ReactNode {
  const roomy = useRoomFor(switchWidth + BESIDE_SWITCH);
  return (
    <Row wrap>
      <Row gap="md" style={roomy ? styles.name : styles.nameAbove}>
        <Icon name={icon} color="primary" />
        <View>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="small" color="muted">
            {segmented.choices.find(({ value }) => value === segmented.value)?.caption}
          </Text>
        </View>
      </Row>
      <View style={[styles.control, { flexBasis: switchWidth }]}>
        <Segmented {...segmented} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { minWidth: 140 },
  nameAbove: { width: '100%' },
  control: { flexGrow: 1 },
});
