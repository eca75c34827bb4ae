import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { themedStyles, useColors } from '@/providers/theme';
import { RADIUS } from '@/theme/space';

import { KNOB } from './Thumb';

interface Props {
  /** Each knob's left edge. */
  lower: DerivedValue<number>;
  upper: DerivedValue<number>;
  colours?: readonly string[];
}

/** A coloured rail. A grey cover slides in from each end, so a drag needs no layout. */
export function Track({ lower, upper, colours }: Props): ReactNode {
  const styles = useStyles();
  const { primary } = useColors();
  const below = useAnimatedStyle(() => ({ transform: [{ translateX: lower.get() + KNOB / 2 }] }));
  const above = useAnimatedStyle(() => ({ transform: [{ translateX: upper.get() + KNOB / 2 }] }));
  return (
    <View style={styles.rail}>
      {(colours ?? [primary]).map((backgroundColor) => (
        <View key={backgroundColor} style={[styles.colour, { backgroundColor }]} />
      ))}
      <Animated.View style={[styles.cover, styles.below, below]} />
      <Animated.View style={[styles.cover, above]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  rail: { flexDirection: 'row', height: 6, overflow: 'hidden', borderRadius: RADIUS.pill },
  colour: { flex: 1 },
  cover: {
    position: 'absolute',
    left: 0,
    width: '100%',
    height: '100%',
    backgroundColor: colors.divider,
  },
  below: { left: '-100%' },
}));
