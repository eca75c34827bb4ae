import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/providers/theme';
import { SIZE, SPACE } from '@/theme/space';

interface Props {
  header: ReactNode;
  /** The main actions, under the thumb and above the keyboard. */
  dock?: ReactNode;
  /** Usually a `ScrollBody` or a list. */
  children: ReactNode;
}

/** The frame of every screen. It owns the safe area, the keyboard and the centred column. */
export function Screen({ header, dock, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const overTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottom = overTabBar ? 0 : insets.bottom;
  return (
    // Android draws edge to edge and no longer resizes for the keyboard, so it pads as iOS does.
    // The keyboard covers the bottom inset, which the offset takes back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View role="main" style={[styles.column, { paddingBottom: bottom }]}>
        {header}
        <View style={styles.body}>{children}</View>
        {dock ? <View style={styles.dock}>{dock}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  body: { flex: 1 },
  dock: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingVertical: 10 },
}));
