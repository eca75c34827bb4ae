import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/text/Text';
import { describeSpan } from '@/libs/catalogue/filter-text';
import type { RangeFacet, Span } from '@/libs/catalogue/filters';
import { extentOf } from '@/libs/catalogue/slider-scale';
import { useUnits } from '@/providers/display';
import { themedStyles } from '@/providers/theme';
import { RADIUS, SPACE } from '@/theme/space';

/** The room for the words either side of the rail, at the usual text size. */
const SIDE = 92;
/** Below this width, at the user's text size, the words need the whole line. */
const RAIL_WIDTH = 300;
/** The shortest band, as a percentage of the rail, so that a single figure still shows. */
const LEAST_BAND = 7;

interface Props<Item> {
  facet: RangeFacet<Item>;
  item: Item;
  among: readonly Item[];
}

/** An item's range, drawn as a band within the range of its whole library. */
export function Meter<Item>({ facet, item, among }: Props<Item>): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  const { width, fontScale } = useWindowDimensions();
  const span = facet.spanOf(item);
  const railed = span && width / fontScale >= RAIL_WIDTH;
  const side = railed && { minWidth: SIDE * fontScale };

  function band([from, to]: Span): { left: `${number}%`; width: `${number}%` } {
    const [least, greatest] = extentOf(among, facet);
    const share = 100 / (greatest - least);
    const length = Math.max(LEAST_BAND, (to - from) * share);
    return { left: `${Math.min(100 - length, (from - least) * share)}%`, width: `${length}%` };
  }

  return (
    <View style={styles.meter}>
      <Text variant="small" color="muted" style={side}>
        {facet.label}
      </Text>
      {railed && (
        <View style={styles.rail}>
          <View style={[styles.band, band(span)]} />
        </View>
      )}
      <Text
        variant={span ? 'smallStrong' : 'small'}
        color={span ? 'text' : 'muted'}
        style={[styles.figure, side]}
      >
        {describeSpan(facet.quantity, span, units)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  meter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.xs,
  },
  rail: { flex: 1, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  band: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  figure: { textAlign: 'right' },
}));
