import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';

import { isSecondTap } from '@/components/buttons/double-tap';
import { useColors } from '@/providers/theme';

interface Props {
  /** What a screen reader calls it. */
  label: string;
  place: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/** A panel over a dimmed screen. It only ever fades, so there is no motion to reduce. */
export function Overlay({ label, place, onClose, children }: Props): ReactNode {
  return (
    <Modal
      aria-label={label}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { justifyContent: place, backgroundColor: useColors().scrim }]}
      >
        {children}
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(event) => isSecondTap(event) || onClose()}
          style={styles.outside}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center' },
  outside: { position: 'absolute', inset: 0, zIndex: -1 },
});
