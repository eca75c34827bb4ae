import { counted } from '@/libs/text/words';

import { dateOf, daysBetween, wallClock, type CalendarDate, type Instant } from './calendar';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
/** A date this close to today is clear without its year. */
const YEARLESS_DAYS = 180;

let clockFormat: Intl.DateTimeFormat | undefined;

/** "7 Jan", or "7 Jan 2025" when it is far from today. */
export function formatDate(date: CalendarDate, today: CalendarDate): string {
  const [year, month = 1, day] = date.split('-').map(Number);
  const short = `${day}\u00a0${MONTHS[month - 1]}`;
  return Math.abs(daysBetween(date, today)) > YEARLESS_DAYS ? `${short} ${year}` : short;
}

/** "10–13 Jan" or "30 Jan – 2 Feb". */
export function formatDateRange(from: CalendarDate, to: CalendarDate, today: CalendarDate): string {
  const end = formatDate(to, today);
  if (from === to) return end;
  const sameMonth = from.slice(0, 7) === to.slice(0, 7);
  return sameMonth ? `${Number(from.slice(8))}–${end}` : `${formatDate(from, today)} – ${end}`;
}

/** "7 Jan, 08:10", on the 12- or 24-hour clock of the device's locale. */
export function formatMoment(moment: Instant, today: CalendarDate): string {
  // A formatter keeps the time zone it was made in, so it is given wall-clock time as UTC.
  clockFormat ??= new Intl.DateTimeFormat(undefined, {
    timeStyle: 'short',
    timeZone: 'UTC',
  });
  const time = clockFormat.format(new Date(`${wallClock(moment)}:00Z`));
  return `${formatDate(dateOf(moment), today)}, ${time}`;
}

/** "today", "yesterday", "5 days ago" or "in 2 days". */
export function formatAgo(date: CalendarDate, today: CalendarDate): string {
  const days = daysBetween(date, today);
  if (days < 0) return `in ${formatDuration(-days)}`;
  return ['today', 'yesterday'][days] ?? `${formatDuration(days)} ago`;
}

/** "9 days", "7 weeks", "5 months" or "2 years". */
export function formatDuration(days: number): string {
  if (days < 21) return counted(days, 'day');
  if (days < 112) return counted(Math.round(days / 7), 'week');
  if (days < 730) return counted(Math.round(days / 30.44), 'month');
  return counted(Math.round(days / 365.25), 'year');
}
