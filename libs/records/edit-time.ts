import { now, type Instant } from '@/libs/dates/calendar';

/**
 * The `updatedAt` for an edit. It is later than the one it replaces even if the clock has gone
 * back, or else restoring an older backup would undo the edit.
 */
export function editTime(previous: Instant | null): Instant {
  const clock = now();
  return previous === null || clock > previous
    ? clock
    : new Date(Date.parse(previous) + 1).toISOString();
}
