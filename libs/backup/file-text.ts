import { wallClock, type Instant } from '@/libs/dates/calendar';
import { roundTo } from '@/libs/units/rounding';

const SIZES = ['kB', 'MB', 'GB'];
const LONGEST_SUBJECT = 40;

/** "48 kB", "3.2 MB" or "16 GB", in the thousands that phones count in. */
export function formatBytes(bytes: number): string {
  let [amount, size] = [bytes / 1000, 0];
  for (; amount >= 999.5 && size < SIZES.length - 1; size++) amount /= 1000;
  return `${roundTo(amount, size > 0 && amount < 100 ? 1 : 0)}\u00a0${SIZES[size]}`;
}

/** "journal-2027-01-07-081005": safe in any folder, and never an earlier file's name. */
export function fileName(subject: string, moment: Instant): string {
  const words = subject.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  const stamp = wallClock(moment).replace('T', '-').replace(':', '') + moment.slice(17, 19);
  return `${words.slice(0, LONGEST_SUBJECT)} ${stamp}`.toLowerCase().replace(/\W+/g, '-');
}
