import fc from 'fast-check';

import { changesJournal, planMerge } from '@/libs/backup/merge';
import { KINDS } from '@/libs/records/records';
import { aBatch, aPhoto, aReading, aTasting, onDay } from '@/test/support/records';

/** Some of five records, each at one of three edits. The same edit is the same on both sides. */
const some = (make) =>
  fc
    .uniqueArray(fc.tuple(fc.nat(4), fc.nat(2)), { selector: ([n]) => n })
    .map((picks) =>
      picks.map(([n, edit]) => ({ ...make(n, edit), id: `${n}`, updatedAt: onDay(edit) })),
    );

const anySide = fc
  .record({
    batches: fc
      .nat(2)
      .map((edit) => [
        aBatch({ measuredOg: edit ? 1.04 + edit / 100 : null, updatedAt: onDay(edit) }),
      ]),
    readings: some((n, edit) =>
      aReading(
        n,
        1.05 + edit / 1000,
        n > 1 ? { rawUnit: 'brix', rawValue: 7 + edit, alcoholCorrected: true } : {},
      ),
    ),
    photos: some((n, edit) => aPhoto({ caption: `${edit}`, fileUri: `photos/${n}.jpg` })),
    tastings: some((_, edit) => aTasting({ score: 30 + edit })),
    lost: fc.nat(4).map(String),
  })
  .map(({ lost, ...records }) => ({
    ...records,
    pictureSizes: new Map(records.photos.filter(({ id }) => id !== lost).map(({ id }) => [id, 9])),
  }));

function merged(ours, theirs) {
  const { save, copy } = planMerge(ours, theirs);
  const side = {
    ...ours,
    pictureSizes: new Map([...ours.pictureSizes, ...copy.map(({ id }) => [id, 9])]),
  };
  for (const kind of KINDS) {
    side[kind] = Object.values(
      Object.fromEntries([...ours[kind], ...save[kind]].map((record) => [record.id, record])),
    );
  }
  return side;
}

const forAnyTwo = (check) => fc.assert(fc.property(anySide, anySide, check));

test('a merge loses no record, edit or picture of either side', () =>
  forAnyTwo((ours, theirs) => {
    const result = merged(ours, theirs);
    for (const side of [ours, theirs]) {
      for (const id of side.pictureSizes.keys()) expect(result.pictureSizes.has(id)).toBe(true);
      for (const kind of KINDS) {
        for (const { id, updatedAt } of side[kind]) {
          expect(result[kind].find((record) => record.id === id).updatedAt >= updatedAt).toBe(true);
        }
      }
    }
  }));

test('merging again changes nothing', () =>
  forAnyTwo((ours, theirs) => {
    expect(changesJournal(planMerge(merged(ours, theirs), theirs))).toBe(false);
  }));

test('two phones that restore each other’s backups end up alike', () =>
  forAnyTwo((one, other) => {
    const pathless = (side) => ({
      ...side,
      photos: side.photos.map((photo) => ({ ...photo, fileUri: '' })),
    });
    expect(pathless(merged(one, other))).toEqual(pathless(merged(other, one)));
  }));
