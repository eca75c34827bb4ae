import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { themedStyles } from '@/providers/theme';
import { RADIUS, SIZE } from '@/theme/space';

export const KNOB = 26;

interface Props extends ViewProps {
  /** The knob's left edge. */
  left: DerivedValue<number>;
}

export function Thumb({ left, ...props }: Props): ReactNode {
  const styles = useStyles();
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: left.get() }] }));
  return (
    <Animated.View {...props} style={[styles.target, moved]}>
      <View style={styles.knob} />
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    position: 'absolute',
    left: (KNOB - SIZE.touch) / 2,
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  knob: {
    width: KNOB,
    height: KNOB,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.raised,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
}));
