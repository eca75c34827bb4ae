import { useId, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Rect } from 'react-native-svg';

import { useContentWidth } from '@/components/layout/Columns';
import { Text } from '@/components/text/Text';
import {
  formatSrm,
  formatSrmRange,
  SRM_TOP,
  srmColour,
  swatchOf,
} from '@/libs/catalogue/srm-colours';
import { useColors } from '@/providers/theme';

const HEIGHT = 36;
/** The swatches stand in from each edge, so that the ring round the band is never cut off. */
const INSET = { x: 2, y: 6 };
const TICKS = [1, 10, 20, 30, Infinity];
const LABEL = { height: 20, letterWidth: 9, maxScale: 1.6 };

interface Props {
  min: number;
  /** The same as `min` for a marker on one colour. */
  max: number;
  /** The band has no upper limit. */
  openEnded?: boolean;
}

/** Beer's colours from SRM 1 to 40+, across the content width, with a band ringed and labelled. */
export function SrmBar({ min, max, openEnded }: Props): ReactNode {
  const colors = useColors();
  const clip = useId();
  const width = useContentWidth();
  const scale = Math.min(useWindowDimensions().fontScale, LABEL.maxScale);

  const bar = { ...INSET, width: width - 2 * INSET.x, height: HEIGHT - 2 * INSET.y, rx: 6 };
  const step = bar.width / SRM_TOP;
  const startOf = (srm: number): number => bar.x + (swatchOf(srm) - 1) * step;
  const from = startOf(min);
  const to = startOf(openEnded ? SRM_TOP : max) + step;
  const ring = { x: from - 1, y: 2, width: to - from + 2, height: HEIGHT - 4, fill: 'none' };
  const rx = Math.min(8, ring.width / 2);

  function place(label: string, centre: number): { left: number; width: number } {
    const room = (label.length + 0.5) * LABEL.letterWidth * scale;
    return { left: Math.max(0, Math.min(width - room, centre - room / 2)), width: room };
  }

  const band = formatSrmRange(min, max, openEnded);
  const bandAt = place(band, (from + to) / 2);
  const taken = [Math.min(from, bandAt.left), Math.max(to, bandAt.left + bandAt.width)] as const;
  const ticks = TICKS.map((srm) => ({
    label: formatSrm(srm),
    at: place(formatSrm(srm), startOf(srm) + step / 2),
  })).filter(({ at }) => at.left + at.width < taken[0] || at.left > taken[1]);

  return (
    <View
      role="img"
      accessible
      aria-label={`Colour bar: SRM ${band.replace('–', ' to ')}`}
      style={{ width, height: HEIGHT + LABEL.height * scale }}
    >
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <ClipPath id={clip}>
            <Rect {...bar} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clip})`}>
          {Array.from({ length: SRM_TOP }, (_, index) => (
            // Each runs under the next, so that no seam shows between them.
            <Rect
              key={index}
              x={startOf(index + 1)}
              width={step + 1}
              height={HEIGHT}
              fill={srmColour(index + 1)}
            />
          ))}
        </G>
        <Rect {...bar} fill="none" stroke={colors.text} strokeOpacity={0.14} />
        <Rect {...ring} rx={rx} stroke={colors.background} strokeWidth={4.5} />
        <Rect {...ring} rx={rx} stroke={colors.text} strokeWidth={2} />
      </Svg>
      {[...ticks, { label: band, at: bandAt }].map(({ label, at }) => (
        <Text
          key={at.left}
          variant={at === bandAt ? 'smallStrong' : 'caption'}
          color={at === bandAt ? 'text' : 'muted'}
          centred
          maxFontSizeMultiplier={LABEL.maxScale}
          style={[styles.label, at]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', top: HEIGHT, lineHeight: LABEL.height },
});
