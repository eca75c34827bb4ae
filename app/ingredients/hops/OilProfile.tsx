import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Card } from '@/components/layout/Card';
import { Row, Stack } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import { formatShare, oilShares, type OilShare } from '@/libs/catalogue/hop-oils';
import type { Hop } from '@/libs/catalogue/hops';
import { capitalised } from '@/libs/text/words';
import { formatAmount } from '@/libs/units/format';
import { useColors } from '@/providers/theme';
import type { ColorRole } from '@/theme/colors';
import { RADIUS } from '@/theme/space';

const INKS: Record<OilShare['oil'], ColorRole> = {
  myrcene: 'primary',
  humulene: 'temperature',
  caryophyllene: 'compared',
  farnesene: 'text',
  other: 'fieldEdge',
};

const RING = { size: 124, stroke: 14, gap: 2, maxScale: 2 };
const CENTRE = RING.size / 2;
const RING_RADIUS = CENTRE - RING.stroke / 2;
const ROUND = 2 * Math.PI * RING_RADIUS;
/** With less room than this, at the usual text size, the legend goes under the ring. */
const LEGEND_WIDTH = 160;

/** A ring of the oils' shares round the total, and a legend that gives each figure. */
export function OilProfile({ hop }: { hop: Hop }): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const size = RING.size * Math.min(fontScale, RING.maxScale);
  const shares = oilShares(hop);
  const total = formatAmount(hop.totalOil, 'ml', 1);
  return (
    <Card gap="gutter" style={styles.card}>
      <View
        role="img"
        accessible
        aria-label={`Total oil ${total} mL per 100 g`}
        style={[styles.ring, { width: size, height: size }]}
      >
        <Svg
          width={size}
          height={size}
          viewBox={`0 0 ${RING.size} ${RING.size}`}
          style={StyleSheet.absoluteFill}
        >
          {shares.map(({ oil, percent, after }) => (
            <Circle
              key={oil}
              cx={CENTRE}
              cy={CENTRE}
              r={RING_RADIUS}
              fill="none"
              stroke={colors[INKS[oil]]}
              strokeWidth={RING.stroke}
              strokeDasharray={[Math.max(1, (percent / 100) * ROUND - RING.gap), ROUND]}
              transform={`rotate(${after * 3.6 - 90} ${CENTRE} ${CENTRE})`}
            />
          ))}
        </Svg>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={RING.maxScale}>
          Total oil
        </Text>
        <Text variant="figureLarge" maxFontSizeMultiplier={RING.maxScale}>
          {total}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={RING.maxScale}>
          mL/100 g
        </Text>
      </View>
      <Stack gap="sm" style={[styles.legend, { flexBasis: LEGEND_WIDTH * fontScale }]}>
        {shares.map(({ oil, smell, percent }) => (
          <Row key={oil} accessible>
            <View style={[styles.key, { backgroundColor: colors[INKS[oil]] }]} />
            <Stack fill>
              <Row spread>
                <Text variant="smallStrong">{capitalised(oil)}</Text>
                <Text variant="smallStrong">{formatShare(percent)}</Text>
              </Row>
              <Text variant="caption" color="muted">
                {smell}
              </Text>
            </Stack>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  ring: { alignItems: 'center', justifyContent: 'center' },
  legend: { flexGrow: 1, flexShrink: 1 },
  key: { width: 6, height: 28, borderRadius: RADIUS.pill },
});
