import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SIZE, SPACE, type Space } from '@/theme/space';

import { Row } from './Stack';

/** The width inside a screen's gutters. It is known before layout, so nothing jumps. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, SIZE.column) - 2 * SPACE.gutter;
}

interface Props {
  /** Columns when there is room. They halve until each has `minWidth` at the user's text size. */
  count?: number;
  minWidth?: number;
  gap?: Space;
  /** Between lines, if not `gap`: fields that wrap keep the spacing of their form. */
  rowGap?: Space;
  /** Whether a short last line stretches across. */
  fillLastLine?: boolean;
  children: ReactNode;
}

/** An even grid across a screen's content width. */
export function Columns({
  count = 2,
  minWidth = 136,
  gap = 'sm',
  rowGap = gap,
  fillLastLine = true,
  children,
}: Props): ReactNode {
  const room = useContentWidth() + SPACE[gap];
  const least = minWidth * useWindowDimensions().fontScale + SPACE[gap];
  let columns = count;
  while (columns > 1 && room / columns < least) columns = Math.ceil(columns / 2);

  // Wider than one more column would allow; growing then shares out the rest of the line.
  const basis = { flexBasis: `${100 / (columns + 1) + 0.1}%` } as const;
  const cap = !fillLastLine && { maxWidth: room / columns - SPACE[gap] };
  return (
    <Row gap={gap} wrap stretch style={{ rowGap: SPACE[rowGap] }}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} style={[styles.cell, basis, cap]}>
          {child}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexShrink: 1 } });
