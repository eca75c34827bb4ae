import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE, type Space } from '@/theme/space';

interface Props extends ViewProps {
  gap?: Space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

/** Children one above the other. */
export function Stack({ gap, fill, style, ...props }: Props): ReactNode {
  return <View {...props} style={[gap && gaps[gap], fill && styles.fill, style]} />;
}

interface RowProps extends Props {
  /** Lets children move to a new line on a narrow screen or with large text. */
  wrap?: boolean;
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
  /** Makes children equally tall, in place of centring them. */
  stretch?: boolean;
}

/** Children side by side. */
export function Row({ gap = 'sm', wrap, spread, stretch, style, ...props }: RowProps): ReactNode {
  return (
    <Stack
      {...props}
      gap={gap}
      style={[
        styles.row,
        wrap && styles.wrap,
        spread && styles.spread,
        stretch && styles.stretch,
        style,
      ]}
    />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  stretch: { alignItems: 'stretch' },
});
