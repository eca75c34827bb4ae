import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import type { ColorRole } from '@/theme/colors';
import { SPACE } from '@/theme/space';

import { Touchable } from './Touchable';

interface Props {
  label: string;
  color?: ColorRole;
  onPress: () => void;
}

/** A quiet action: a few words and a chevron. */
export function TextButton({ label, color = 'primary', onPress }: Props): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text variant="smallStrong" color={color}>
        {label}
      </Text>
      <Icon name="chevron-right" size={18} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: SPACE.md,
  },
});
