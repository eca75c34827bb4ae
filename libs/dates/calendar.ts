/** A day as `YYYY-MM-DD`. It belongs to no time zone and never shifts. */
export type CalendarDate = string;
/** A moment as an ISO 8601 string in UTC, so that text order is time order. */
export type Instant = string;

export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

export function now(): Instant {
  return new Date().toISOString();
}

/** What the device's own clock and calendar show at a moment, as `YYYY-MM-DDTHH:mm`. */
export function wallClock(moment: Date | Instant): string {
  const date = new Date(moment);
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 16);
}

/** The day on the device's own calendar at a moment. */
export function dateOf(moment: Date | Instant): CalendarDate {
  return wallClock(moment).slice(0, 10);
}

/** Local midday: a moment safely inside the day, for pickers that want a `Date`. */
export function middayOf(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return Math.round((Date.parse(to) - Date.parse(from)) / MS_PER_DAY);
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return new Date(Date.parse(date) + days * MS_PER_DAY).toISOString().slice(0, 10);
}

/** The batch's day number at a moment. The brew date is day 0. */
export function dayNumber(brewDate: CalendarDate, moment: Instant): number {
  return daysBetween(brewDate, dateOf(moment));
}

/** Days, with their fraction, from the start of the brew date to a moment. */
export function daysSince(brewDate: CalendarDate, moment: Instant): number {
  return (Date.parse(moment) - Date.parse(`${brewDate}T00:00:00`)) / MS_PER_DAY;
}

export function hoursBetween(from: Instant, to: Instant): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_HOUR;
}

/** Drops the seconds, which no picker shows: 08:10 and 08:10 two days on are 48 h apart. */
export function toMinute(moment: Date): Instant {
  return new Date(Math.floor(moment.getTime() / 60_000) * 60_000).toISOString();
}
