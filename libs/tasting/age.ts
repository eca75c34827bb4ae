import { daysBetween, type CalendarDate } from '@/libs/dates/calendar';
import { formatDuration } from '@/libs/dates/format';

/** The beer's age at a tasting: "7 weeks from brew day". */
export function describeAge(brewDate: CalendarDate, tasted: CalendarDate): string {
  const days = daysBetween(brewDate, tasted);
  if (days === 0) return 'on brew day';
  return `${formatDuration(Math.abs(days))} ${days > 0 ? 'from' : 'before'} brew day`;
}
