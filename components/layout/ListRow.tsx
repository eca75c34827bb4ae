import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { themedStyles } from '@/providers/theme';
import { RADIUS, SIZE, SPACE } from '@/theme/space';

interface Props {
  /** Fills the 56-point tile at the start of the row. */
  thumbnail: ReactNode;
  /** Figures at the end of the row. */
  trailing?: ReactNode;
  /** A button of its own beside the row. */
  action?: ReactNode;
  /** An amber stripe on the edge. Say why in the row too. */
  flagged?: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A full-width row of a list. */
export function ListRow({
  thumbnail,
  trailing,
  action,
  flagged,
  onPress,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={[styles.main, action ? styles.besideAction : null]}>
        <View style={styles.thumbnail}>{thumbnail}</View>
        <View style={styles.text}>{children}</View>
        {trailing}
      </Touchable>
      {action ? <View style={styles.action}>{action}</View> : null}
      {flagged && <View style={styles.stripe} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.row,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 10,
  },
  besideAction: { paddingRight: SPACE.sm },
  action: { paddingRight: SPACE.md },
  thumbnail: {
    width: SIZE.thumbnail,
    height: SIZE.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: 2 },
  stripe: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: SIZE.stripe,
    backgroundColor: colors.warning,
  },
}));
