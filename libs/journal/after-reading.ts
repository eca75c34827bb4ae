import { dayNumber } from '@/libs/dates/calendar';
import type { BatchLog } from '@/libs/records/batch-log';
import type { Reading } from '@/libs/records/reading';
import { capitalised } from '@/libs/text/words';
import { format } from '@/libs/units/format';
import type { Units } from '@/libs/units/quantities';

import type { BatchFields } from './batch-form';

/** A change to the batch that the user is asked about. */
interface Offer {
  title: string;
  message: string;
  accept: string;
  decline: string;
  change: Partial<BatchFields>;
}

/** What to offer once a new reading has been added to `before`. */
export function offersAfterReading(
  before: BatchLog,
  added: Pick<Reading, 'takenAt'>,
  units: Units,
): Offer[] {
  const { batch, readings } = before;
  const offers: Offer[] = [];

  const pastBrewDay = ({ takenAt }: Pick<Reading, 'takenAt'>): boolean =>
    dayNumber(batch.brewDate, takenAt) > 0;
  const first = batch.status === 'planned' && readings.length === 0;
  const brewed = batch.status === 'brewing' && pastBrewDay(added) && !readings.some(pastBrewDay);
  if (first || brewed) {
    offers.push({
      title: 'Move to Fermenting?',
      message: `${batch.name} has its first reading${first ? '' : ' since brew day'}.`,
      accept: 'Move to Fermenting',
      decline: `Keep as ${capitalised(batch.status)}`,
      change: { status: 'fermenting' },
    });
  }

  const newest = readings.every(({ takenAt }) => takenAt <= added.takenAt);
  const outdated = [
    batch.measuredFg !== null && `measured FG of ${format('gravity', batch.measuredFg, units)}`,
    batch.abv !== null && `ABV of ${format('abv', batch.abv, units)}`,
  ].filter(Boolean);
  if (newest && outdated.length > 0) {
    offers.push({
      title: 'Follow the new reading?',
      message: `The batch still shows its saved ${outdated.join(' and ')}. Clear that to work from this reading.`,
      accept: 'Clear and follow',
      decline: 'Keep as saved',
      change: { measuredFg: null, abv: null },
    });
  }
  return offers;
}
