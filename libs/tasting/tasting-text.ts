import { daysBetween, type CalendarDate } from '@/libs/dates/calendar';
import { formatDate, formatDuration } from '@/libs/dates/format';
import type { Tasting } from '@/libs/records/tasting';

/** The beer's age at a tasting: "7 weeks from brew day". */
export function describeAge(brewDate: CalendarDate, tasted: CalendarDate): string {
  const days = daysBetween(brewDate, tasted);
  if (days === 0) return 'on brew day';
  return `${formatDuration(Math.abs(days))} ${days > 0 ? 'from' : 'before'} brew day`;
}

/** How the score moved between the last two tastings: "Up 5 since 5 Dec". */
export function describeProgress(
  tastings: readonly Tasting[],
  today: CalendarDate,
): string | undefined {
  const [before, latest] = tastings.slice(-2);
  if (!before || !latest) return undefined;
  const gain = latest.score - before.score;
  const change = gain === 0 ? 'Level' : `${gain > 0 ? 'Up' : 'Down'} ${Math.abs(gain)}`;
  return `${change} since ${formatDate(before.date, today)}`;
}
