import { fillFromBatch } from '@/libs/calculators/from-batch';
import { batchChange, seedOf, usableOffers } from '@/libs/calculators/to-batch';
import { startingValues } from '@/libs/calculators/values';
import { aLog, METRIC, plain, readingsOn } from '@/test/support/records';

import { calculator, run } from './run';

describe('using a result in a batch', () => {
  test.each([
    ['planned', { targetOg: 1.05, targetFg: 1.01 }],
    ['brewing', { measuredOg: 1.05, measuredFg: 1.01 }],
    ['archived', { measuredOg: 1.05, measuredFg: 1.01 }],
  ])('a %s batch takes gravities as %j', (status, fields) => {
    expect(batchChange(aLog({ status }), { og: 1.05, fg: 1.01 }, METRIC).fields).toEqual(fields);
  });

  test.each([
    [aLog({ status: 'planned', targetOg: 1.04 }), { fg: 1.05 }],
    [aLog({ status: 'planned', targetFg: 1.05 }), { og: 1.04 }],
    [aLog({ measuredOg: 1.04 }), { fg: 1.05 }],
    [aLog({ measuredFg: 1.05 }), { og: 1.04 }],
    [aLog({}, readingsOn({ 0: 1.04 })), { fg: 1.05 }],
  ])('FG never ends up above OG (%#)', (log, offer) => {
    expect(batchChange(log, offer, METRIC).error).toMatch('FG 1.050 above OG 1.040');
  });

  test('new gravities say that an ABV set by hand stays', () => {
    expect(plain(batchChange(aLog({ abv: 6 }), { fg: 1.01 }, METRIC).caveat)).toMatch(
      'stays 6.0 %',
    );
  });

  test('a figure that the batch form would refuse is not offered', () => {
    expect(usableOffers(run('hydrometer', { read: '1.200', sampleC: '60' }).answer)).toEqual([]);
  });

  test('a new batch takes gravities as targets', () => {
    expect(seedOf({ og: 1.05, srm: 9 })).toEqual({ targetOg: '1.05', srm: '9' });
  });
});

describe('filling from a batch', () => {
  const fill = (id: string, log, values = startingValues(calculator(id), METRIC, 20)) =>
    fillFromBatch(calculator(id), values, log, METRIC);

  test('a lone reading is the OG and not the FG too', () => {
    expect(fill('abv', aLog({}, readingsOn({ 0: 1.05 })))).toEqual({
      values: { og: 1.05, fg: null },
      report: 'Filled original gravity from Harbour Light',
    });
  });

  test('a target is never passed off as a measurement', () => {
    expect(fill('dilution', aLog({ targetOg: 1.05 })).values).toEqual({
      sg: null,
      target: 1.05,
      litres: 20,
    });
  });

  test('a figure outside the field’s range is left out', () => {
    expect(fill('refractometer', aLog({ measuredOg: 0.995 })).report).toMatch('no figures');
  });

  test('hops come with their alpha acids, once', () => {
    const log = aLog({ hopIds: ['admiral', 'no-longer-listed'] });
    expect(fill('bitterness', log, fill('bitterness', log).values).values.hops).toEqual([
      { name: 'Admiral', figures: { kg: null, alpha: 14.6, minutes: 60 } },
    ]);
  });
});

test('an OG below the latest reading is refused, and a very dark colour shows as 40+', () => {
  const log = aLog({}, readingsOn({ 0: 1.06, 4: 1.03 }));
  expect(batchChange(log, { og: 1.012 }, METRIC).error).toMatch(/FG 1.030 above OG 1.012/);
  expect(plain(batchChange(log, { srm: 52 }, METRIC).lines[0].to)).toBe('40+ SRM');
});
