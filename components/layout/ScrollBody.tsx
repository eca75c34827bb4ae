import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE, type Space } from '@/theme/space';

import { useFocusInView } from './use-focus-in-view';

interface Props {
  gap?: Space;
  children: ReactNode;
}

/** A screen's scrolling content, inside the gutters. */
export function ScrollBody({ gap = 'gutter', children }: Props): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const focusInView = useFocusInView(scroll);
  useScrollToTop(scroll);
  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap: SPACE[gap] }]}
      {...focusInView}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.lg,
  },
});
