import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '@/components/buttons/Touchable';
import { useAnnouncement } from '@/components/feedback/use-announcement';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { useMessages } from '@/providers/messages';
import { useSlice } from '@/providers/services';
import { themedStyles } from '@/providers/theme';
import { RADIUS, SPACE } from '@/theme/space';

/** Long enough to dry a hand and reach for Undo. */
const SHOWN_MS = { plain: 5000, withAction: 10_000 };
const ABOVE_TAB_BAR_AND_DOCK = 148;

/** Draws the message that `toast` sends. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { openToast, toast } = useMessages();
  const shown = useSlice(openToast, (open) => open);

  useAnnouncement(shown?.text);
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => toast(null), SHOWN_MS[shown.action ? 'withAction' : 'plain']);
    return () => clearTimeout(timer);
  }, [shown, toast]);

  if (!shown) return null;
  const { text, action } = shown;
  return (
    <View style={[styles.frame, { bottom: insets.bottom + ABOVE_TAB_BAR_AND_DOCK }]}>
      <View role="alert" style={styles.toast}>
        <Text color="onInverse" style={styles.text}>
          {text}
        </Text>
        {action && (
          <Touchable
            onPress={() => {
              toast(null);
              action.run();
            }}
            style={styles.button}
          >
            <Text variant="bodyStrong" color="primaryOnInverse">
              {action.label}
            </Text>
          </Touchable>
        )}
        <Touchable aria-label="Dismiss" onPress={() => toast(null)} style={styles.button}>
          <Icon name="close" size={20} color="onInverse" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    padding: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inverse,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  text: { flex: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.sm },
}));
