import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/text/Text';
import { MAX_SCORE } from '@/libs/records/tasting';
import { DASH } from '@/libs/units/format';
import { useColors } from '@/providers/theme';

const SIZE = 60;
const RADIUS = 26;
/** A full circle, clockwise from the top. */
const RING = `M${SIZE / 2} ${SIZE / 2 - RADIUS}a${RADIUS} ${RADIUS} 0 0 1 0 ${2 * RADIUS}a${RADIUS} ${RADIUS} 0 0 1 0 ${-2 * RADIUS}`;
const LENGTH = 2 * Math.PI * RADIUS;

/** Decoration for a score that is also given in words beside it. */
export function ScoreRing({ score }: { score: number | null }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Path d={RING} fill="none" stroke={colors.divider} strokeWidth={6} />
        {score !== null && (
          <Path
            d={RING}
            fill="none"
            stroke={colors.primary}
            strokeWidth={6}
            strokeLinecap="round"
            strokeDasharray={[(LENGTH * score) / MAX_SCORE, LENGTH]}
          />
        )}
      </Svg>
      <Text variant="figure" maxFontSizeMultiplier={1.3}>
        {score ?? DASH}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', width: SIZE, height: SIZE },
});
