import { z } from 'zod/v3';

import { formatShare, oilShares } from '@/libs/catalogue/hop-oils';
import { hopLibrary } from '@/libs/catalogue/hops';
import { label, lazyLibrary, rangesInOrder } from '@/libs/catalogue/library';
import { findEach } from '@/libs/catalogue/links';
import { formatSrmRange } from '@/libs/catalogue/srm-colours';
import { styleLibrary } from '@/libs/catalogue/styles';
import { plain } from '@/test/support/records';

const schema = z
  .object({ id: label, ibuMin: z.number(), ibuMax: z.number() })
  .refine(rangesInOrder);
const mild = { id: 'mild', ibuMin: 10, ibuMax: 25 };

test.each([
  ['cut short', () => JSON.parse('[{"id":')],
  ['empty', () => []],
  ['not a list', () => mild],
  ['missing a field', () => [mild, { id: 'stout' }]],
  ['holding a range backwards', () => [{ ...mild, ibuMin: 30 }]],
  ['holding an id twice', () => [mild, mild]],
])('a file that is %s gives an empty library that says why', (_, read) => {
  const library = lazyLibrary(schema, read)();
  expect(library).toMatchObject({ items: [], damage: expect.stringMatching(/\w/) });
  expect(findEach(library, ['mild'])).toEqual([]);
});

test('a batch keeps the use of a sound record in a damaged file', () => {
  const { find } = lazyLibrary(schema, () => [mild, { id: 'stout' }, null])();
  expect([find('mild'), find('stout'), find(undefined)]).toEqual([mild, undefined, undefined]);
});

test('a link to a missing record is left out', () => {
  expect(findEach(lazyLibrary(schema, () => [mild])(), ['gone', 'mild'])).toEqual([mild]);
});

test('the styles of a category stand together, so that it is headed once', () => {
  const categories = styleLibrary().items.map(({ category }) => category);
  expect(categories.filter((name, index) => name !== categories[index - 1])).toEqual([
    ...new Set(categories),
  ]);
});

test('every hop’s oils make a whole ring', () => {
  for (const hop of hopLibrary().items) {
    const { after, percent } = oilShares(hop).at(-1);
    expect([hop.id, after + percent]).toEqual([hop.id, expect.closeTo(100)]);
  }
  expect([0.5, 43.5].map(formatShare).map(plain)).toEqual(['< 1 %', '43.5 %']);
});

test.each([
  [6, 14, false, '6–14'],
  [3.5, 5, false, '4–5'],
  [30, 40, false, '30–40'],
  [1, 100, false, '1–40+'],
  [20, 40, true, '20–40+'],
  [40, 40, true, '40+'],
  [9, 9, false, '9'],
])('SRM %d to %d, open-ended %s, reads %s', (min, max, openEnded, text) => {
  expect(formatSrmRange(min, max, openEnded)).toBe(text);
});
