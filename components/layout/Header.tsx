import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { Text } from '@/components/text/Text';
import { SPACE } from '@/theme/space';

import { Row, Stack } from './Stack';
import { useTightBars } from './use-room';

interface Props {
  /** The way out. A tab's first screen has none, and a larger title. */
  exit?: 'back' | 'cancel';
  title?: string;
  subtitle?: string;
  /** Stands in place of the title: a search field. */
  middle?: ReactNode;
  /** Icon buttons and the unit pill. */
  children?: ReactNode;
}

/** Any narrower, and a title that grew with the text size would break in the middle of a word. */
const GROWING_TITLE_WIDTH = 360;

const EXITS = {
  back: { icon: 'arrow-left', label: 'Back' },
  cancel: { icon: 'close', label: 'Cancel' },
} as const;

export function Header({ exit, title, subtitle, middle, children }: Props): ReactNode {
  const navigation = useNavigation();
  const tight = useTightBars();
  const { width } = useWindowDimensions();
  return (
    <Row gap="xs" style={[styles.bar, exit && styles.withExit, tight && styles.closedUp]}>
      {exit && (
        <IconButton
          {...EXITS[exit]}
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
      )}
      <Stack fill style={styles.middle}>
        {middle}
        {title ? (
          <Text
            role="heading"
            variant={exit ? 'title' : 'display'}
            numberOfLines={2}
            maxFontSizeMultiplier={width < GROWING_TITLE_WIDTH ? 1 : 1.3}
            style={tight && exit && styles.smallTitle}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.xs },
  withExit: { paddingLeft: 6 },
  closedUp: { gap: 0 },
  smallTitle: { fontSize: 17, lineHeight: 21 },
  middle: { marginRight: SPACE.xs },
});
