import type { ScrollViewProps } from 'react-native';

const KEYBOARD_SCROLLABLE: ScrollViewProps = { tabIndex: 0 };

/** A browser keeps the focused field in view itself, but scrolls by key only what can take focus. */
export function useFocusInView(): ScrollViewProps {
  return KEYBOARD_SCROLLABLE;
}
