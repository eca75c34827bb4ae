import fc from 'fast-check';

import { STATUSES } from '@/libs/records/batch';
import { byTime } from '@/libs/records/batch-log';
import { GRAVITY_UNITS, MASS_UNITS, TEMP_UNITS, VOLUME_UNITS } from '@/libs/units/quantities';

import { aLog, aReading } from './records';

export const anyUnits = fc.record({
  gravityUnit: fc.constantFrom(...GRAVITY_UNITS),
  tempUnit: fc.constantFrom(...TEMP_UNITS),
  volumeUnit: fc.constantFrom(...VOLUME_UNITS),
  massUnit: fc.constantFrom(...MASS_UNITS),
  brixWCF: fc.constantFrom(1, 1.04, 1.1),
  groupMark: fc.constantFrom(',', '.'),
});

const anySg = fc.integer({ min: 990, max: 1200 }).map((points) => points / 1000);

/** Any batch that the forms allow, however unlike a real ferment. */
export const anyLog = (leastReadings = 0) =>
  fc
    .tuple(
      fc.record({
        status: fc.constantFrom(...STATUSES),
        styleId: fc.constantFrom(null, 'american-ipa', 'session-ipa', 'retired'),
        yeastId: fc.constantFrom(null, 'fermentis-us-05', 'lallemand-ec-1118', 'fermentis-be-134'),
        targetOg: fc.option(anySg, { freq: 2 }),
        targetFg: fc.option(anySg, { freq: 2 }),
        measuredOg: fc.option(anySg, { freq: 2 }),
      }),
      fc.array(
        fc.tuple(
          fc.integer({ min: -3, max: 12 }),
          anySg,
          fc.option(fc.integer({ min: -10, max: 105 })),
        ),
        {
          minLength: leastReadings,
        },
      ),
    )
    .map(([batch, points]) =>
      aLog(
        batch,
        byTime(
          points.map(([day, sg, sampleTempC], index) =>
            aReading(day, sg, { id: `r${index}`, sampleTempC }),
          ),
        ),
      ),
    );
