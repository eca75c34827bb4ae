import type { KeyboardEvent } from 'react';
import type { ViewProps } from 'react-native';

import type { Adjustment } from './adjustable.types';

const STOPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 5,
  PageDown: -5,
  End: Infinity,
  Home: -Infinity,
};

/** Props that let the keyboard move a slider's thumb. A browser's screen reader sends keys too. */
export function adjustable({
  min,
  max,
  now,
  move,
}: Adjustment): ViewProps & { onKeyDown: (event: KeyboardEvent) => void } {
  return {
    role: 'slider',
    tabIndex: 0,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': now,
    onKeyDown(event) {
      const stops = STOPS[event.key];
      if (!stops) return;
      event.preventDefault();
      move(stops);
    },
  };
}
