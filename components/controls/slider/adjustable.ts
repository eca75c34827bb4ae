import type { ViewProps } from 'react-native';

import type { Adjustment } from './adjustable.types';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Props that let a screen reader's swipes move a slider's thumb. A phone takes only whole numbers
 * for a range, so it is given the value's text alone.
 */
export function adjustable({ move }: Adjustment): ViewProps {
  return {
    accessible: true,
    // iOS gets its "adjustable" trait only from this spelling, and not from role="slider".
    accessibilityRole: 'adjustable',
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      move(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
