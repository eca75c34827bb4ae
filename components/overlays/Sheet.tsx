import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/buttons/IconButton';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import { themedStyles } from '@/providers/theme';
import { RADIUS, SIZE, SPACE } from '@/theme/space';

import { Overlay } from './Overlay';

interface Props {
  title: string;
  /** Set when the children are a list that scrolls by itself. */
  ownScroll?: boolean;
  /** Buttons that stay in view under the content. */
  dock?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A panel at the bottom of the screen, shown for as long as it is rendered. Never open another
 * sheet or a dialog from one: iOS presents a single modal at a time.
 */
export function Sheet({ title, ownScroll, dock, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A link, or a browser's Back, can take the screen away from under its sheet.
  if (!useIsFocused()) return null;
  return (
    <Overlay label={title} place="flex-end" onClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <Row spread style={styles.head}>
          <Text role="heading" aria-level={2} variant="title" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
        {ownScroll ? children : <ScrollBody gap="md">{children}</ScrollBody>}
        {dock ? <View style={styles.dock}>{dock}</View> : null}
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: {
    width: '100%',
    maxWidth: SIZE.column,
    maxHeight: '88%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.divider}, 0 -4px 24px ${colors.shadow}`,
  },
  head: { paddingLeft: SPACE.gutter, padding: SPACE.sm },
  title: { paddingVertical: SPACE.sm },
  dock: { gap: SPACE.sm, padding: SPACE.gutter, paddingTop: SPACE.sm },
}));
