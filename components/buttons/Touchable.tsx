import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SIZE } from '@/theme/space';

import { expectDoubleTap, isSecondTap } from './double-tap';
import { spaceKeyProps } from './space-key';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** A double tap counts as one, whatever its second half would land on. */
  once?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of all that can be tapped: large enough for a thumb, and it shows a press. */
export function Touchable({
  role = 'button',
  onPress,
  once,
  style,
  disabled,
  ...props
}: Props): ReactNode {
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      onPress={(event) => {
        if (isSecondTap(event)) return;
        if (once) expectDoubleTap(event);
        onPress();
      }}
      {...spaceKeyProps(role, onPress)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touch, minHeight: SIZE.touch },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
