import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon, type IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { SPACE } from '@/theme/space';

import { FieldBox } from './FieldFrame';

interface Props {
  label: string;
  text: string;
  /** Whether the text is only a placeholder. */
  empty?: boolean;
  icon: IconName;
  onPress: () => void;
}

/** A field that opens something to choose from. */
export function FieldButton({ label, text, empty, icon, onPress }: Props): ReactNode {
  return (
    <Touchable aria-label={`${label}: ${text}`} onPress={onPress}>
      <FieldBox>
        <Text color={empty ? 'muted' : 'text'} style={styles.text}>
          {text}
        </Text>
        <Icon name={icon} size={20} color="muted" />
      </FieldBox>
    </Touchable>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, paddingVertical: SPACE.xs, fontSize: 16 } });
