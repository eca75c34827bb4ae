import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Glass } from '@/components/beer/Glass';
import { Stack } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import type { ShownResult } from '@/libs/calculators/shown-results';
import { shadesOf } from '@/libs/catalogue/srm-colours';
import { useColors } from '@/providers/theme';
import { TONES } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/space';

const KINDS = {
  headline: { size: 40, line: 48, padding: SPACE.md, noted: true, accent: 'primary' },
  second: { size: 26, line: 48, padding: SPACE.md, noted: true, accent: 'text' },
  stacked: { size: 18, line: 24, padding: 6, noted: false, accent: 'text' },
} as const;

/** The chips never scroll away, so large text may take only so much of the screen. */
const MAX_SCALE = 1.3;
/** A tabular digit's width, and a unit's size, against the figure's font size. */
const DIGIT_WIDTH = 0.64;
const UNIT_SIZE = 0.65;
const GLASS = { height: 68, room: 58 };

interface Props extends ShownResult {
  kind: keyof typeof KINDS;
  width: number;
  warning?: boolean;
}

/** One result. A long figure shrinks to fit, so the chip's size never depends on its value. */
export function ResultChip({
  label,
  text,
  note,
  value,
  quantity,
  kind,
  width,
  warning,
}: Props): ReactNode {
  const colors = useColors();
  const scale = Math.min(useWindowDimensions().fontScale, MAX_SCALE);
  const { size, line, padding, noted, accent } = KINDS[kind];
  const { ink, ground } = TONES[warning ? 'warning' : 'neutral'];
  const figureInk = warning || value === null ? ink : accent;

  const withGlass = quantity === 'srm';
  const unit = kind === 'stacked' ? '' : text.replace(/^\S+/, '');
  const digits = text.slice(0, text.length - unit.length);
  const room = width - 2 * SPACE.md - (withGlass ? GLASS.room : 0);
  const length = digits.length + unit.length * UNIT_SIZE;
  const fontSize = Math.min(size * scale, room / (DIGIT_WIDTH * length));

  return (
    <View
      accessible
      style={[styles.chip, { width, paddingVertical: padding, backgroundColor: colors[ground] }]}
    >
      <Stack fill>
        <Text
          variant="caption"
          color={ink}
          numberOfLines={kind === 'second' ? 2 : 1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
        <Text
          variant="hero"
          color={figureInk}
          numberOfLines={1}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: line * scale, height: line * scale }}
        >
          {digits}
          <Text
            variant="hero"
            color={figureInk}
            allowFontScaling={false}
            style={{ fontSize: fontSize * UNIT_SIZE, lineHeight: line * scale }}
          >
            {unit}
          </Text>
        </Text>
        {noted && (
          <Text
            variant={warning ? 'captionStrong' : 'caption'}
            color={ink}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_SCALE}
          >
            {note ?? '\u00a0'}
          </Text>
        )}
      </Stack>
      {withGlass && (
        <View style={styles.glass}>
          <Glass srm={value === null ? undefined : shadesOf(value)} height={GLASS.height} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
  },
  // Takes the spare height, so figures stay level when a neighbour's label wraps.
  label: { flexGrow: 1 },
  glass: { justifyContent: 'center' },
});
