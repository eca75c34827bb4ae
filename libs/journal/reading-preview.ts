import { figuresOf, samplesToCheck } from '@/libs/fermentation/figures';
import { abv } from '@/libs/formulas/alcohol';
import { apparentAttenuation } from '@/libs/formulas/attenuation';
import type { BatchLog } from '@/libs/records/batch-log';
import type { Reading } from '@/libs/records/reading';
import { dotted } from '@/libs/text/words';
import { format } from '@/libs/units/format';
import { GRAVITY } from '@/libs/units/limits';
import type { Units } from '@/libs/units/quantities';

import type { ReadingOutput } from './reading-form';
import { withReading } from './with-reading';

interface ReadingPreview {
  /** "Saves as 1.021 · 66 % attenuation · 5.4 % ABV". */
  line: string;
  /** Something about the result that deserves a second look. */
  doubt: string | null;
  before: Reading | undefined;
}

/** What saving a reading would mean for its batch. */
export function previewReading(
  log: BatchLog,
  id: string,
  output: ReadingOutput,
  units: Units,
): ReadingPreview {
  const { fields: reading } = output;
  const { batch, readings } = withReading(log, id, output);
  const isThis = (other: Reading): boolean => other.id === id;
  const figures = figuresOf(batch, readings);
  const og = figures.og?.sg ?? 0;
  const fermented = reading.sg < og && figures.ferment.some(isThis);

  const tooLow = reading.alcoholCorrected && reading.sg < GRAVITY.min;
  const risen = samplesToCheck(figures).has(id) ? 'This one is higher, so check the sample.' : null;
  return {
    line: dotted(
      `Saves as ${format('gravity', reading.sg, units)}`,
      fermented && format('attenuation', apparentAttenuation(og, reading.sg), units),
      fermented && `${format('abv', abv(og, reading.sg), units)} ABV`,
    ),
    doubt: tooLow
      ? 'This is lower than beer goes. If you used a hydrometer, turn the correction off.'
      : risen,
    before: readings[readings.findIndex(isThis) - 1],
  };
}
