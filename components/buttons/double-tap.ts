import type { GestureResponderEvent } from 'react-native';

// A button often puts something else under the finger: after Save, a tab; after Delete, its
// confirmation. The second half of a double tap must not land on that.

const WITHIN = { ms: 280, points: 24 };

let last: { x: number; y: number; at: number } | null = null;

export function expectDoubleTap(event: GestureResponderEvent | undefined): void {
  last = event?.nativeEvent
    ? { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY, at: event.timeStamp }
    : null;
}

export function isSecondTap(event: GestureResponderEvent | undefined): boolean {
  // A press by keyboard or screen reader has no place, and is never a slip.
  if (!last || !event?.nativeEvent?.pageX) return false;
  const apart = Math.hypot(event.nativeEvent.pageX - last.x, event.nativeEvent.pageY - last.y);
  return event.timeStamp - last.at < WITHIN.ms && apart < WITHIN.points;
}
