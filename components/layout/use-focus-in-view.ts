import { useRef, type RefObject } from 'react';
import { TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

/** Room under a field for its error. */
const CLEARANCE = 48;

/** Props that keep the field being typed in above the keyboard when that shrinks a scroll view. */
export function useFocusInView(scroll: RefObject<ScrollView | null>): ScrollViewProps {
  const offset = useRef(0);
  const holdsFocus = useRef(false);

  function reveal(): void {
    const field = TextInput.State.currentlyFocusedInput();
    const view = scroll.current;
    if (!field || !view || !holdsFocus.current) return;
    view.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
      field.measureInWindow((_fieldX, fieldTop, _fieldWidth, fieldHeight) => {
        const hidden = fieldTop + fieldHeight + CLEARANCE - (top + height);
        const by = Math.min(hidden, fieldTop - top);
        if (by > 0) view.scrollTo({ y: offset.current + by, animated: false });
      });
    });
  }

  return {
    onLayout: reveal,
    onFocus() {
      holdsFocus.current = true;
      reveal();
    },
    onBlur() {
      holdsFocus.current = false;
    },
    onScroll({ nativeEvent }) {
      offset.current = nativeEvent.contentOffset.y;
    },
  };
}
