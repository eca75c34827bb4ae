import fc from 'fast-check';

import { HOPS, STYLES, YEASTS } from '@/libs/catalogue/shelves';
import { labAndCode } from '@/libs/catalogue/yeasts';
import { createSearch } from '@/libs/search/search';

import { SEARCHES, SYMBOLS } from './cases';

const SHELVES = { styles: STYLES, hops: HOPS, yeasts: YEASTS };
const find = ({ search, library }, query: string) => search(library().items, query);
const ids = (items) => items.map(({ id }) => id);

test.each([
  ...SEARCHES,
  ['styles', 'koelsch', 'Kölsch'],
  ['styles', ' 21 A ', 'American IPA'],
  ['styles', '1a', 'American Light Lager'],
  ['styles', 'Ko\u0308lsch', 'Kölsch'],
  ['hops', 'citra', 'Citra'],
  ['hops', 'Citra®', 'Citra'],
  ['hops', 'Mosaic™', 'Mosaic'],
  ['hops', 'sladek', 'Sládek'],
  ['hops', 'E.K.G.', 'East Kent Goldings'],
  ['yeasts', 'US–05', 'SafAle US-05'],
  ['yeasts', 'wlp 001', 'California Ale'],
  ['yeasts', 'w3470', 'SafLager W-34/70'],
])('in %s, "%s" finds %s first', (list, query, name) => {
  expect(find(SHELVES[list], query)[0]?.name).toBe(name);
});

test('a word is found inside a longer one, after the names that start with it', () => {
  const names = find(STYLES, 'bock').map(({ name }) => name);
  expect(names.indexOf('Doppelbock')).toBeGreaterThan(names.indexOf('Helles Bock'));
  expect(names).toContain('Helles Bock');
});

test('every yeast with a code comes first for its lab and code', () => {
  const coded = YEASTS.library().items.filter(({ code }) => code);
  expect(coded.map((yeast) => find(YEASTS, labAndCode(yeast))[0].id)).toEqual(ids(coded));
});

describe.each(Object.entries(SHELVES))('%s', (_, shelf) => {
  const { items } = shelf.library();
  const anItem = fc.constantFrom(...items);

  test.each(SYMBOLS)('"%s" finds only names that hold it', (symbol) => {
    expect(find(shelf, symbol)).toEqual(items.filter(({ name }) => name.includes(symbol)));
  });

  test('every name finds itself first', () => {
    const names = items.map(({ name }) => name);
    expect(names.map((name) => find(shelf, name)[0].name)).toEqual(names);
  });

  test('an item stays in the results at each keystroke of its name or an alias', () => {
    const lost = items.flatMap((item) =>
      [item.name, ...item.aliases]
        .flatMap((name) => [...name].map((_, last) => name.slice(0, last + 1)))
        .filter((typed) => shelf.search([item], typed).length === 0),
    );
    expect(lost).toEqual([]);
  });

  test('case, accents and spacing change nothing', () => {
    fc.assert(
      fc.property(anItem, fc.constantFrom('  ', '-', ', ', '\u00a0'), ({ name }, gap) => {
        const plain = name.normalize('NFD').replace(/\p{M}/gu, '');
        expect(ids(find(shelf, ` ${plain.toUpperCase().replaceAll(' ', gap)} `))).toEqual(
          ids(find(shelf, name)),
        );
      }),
    );
  });

  test('the words of a name find it in any order', () => {
    const shuffled = anItem.chain((item) => {
      const words = item.name.split(' ');
      return fc.tuple(fc.constant(item), fc.shuffledSubarray(words, { minLength: words.length }));
    });
    fc.assert(
      fc.property(shuffled, ([item, words]) => find(shelf, words.join(' ')).includes(item)),
    );
  });

  test('any text at all gives items of the list, each once', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ maxLength: 3 }), fc.string({ unit: 'binary' })), (query) => {
        const found = find(shelf, query);
        expect(items.filter((item) => found.includes(item))).toHaveLength(found.length);
      }),
    );
  });
});

test('prepared items are not indexed again by a search', () => {
  const fieldsOf = jest.fn(({ name }) => ({ names: [name] }));
  const search = createSearch(fieldsOf);
  const items = [{ name: 'Fuggle' }, { name: 'Saaz' }];
  search.prepare(items);
  expect(fieldsOf).toHaveBeenCalledTimes(2);
  expect(search(items, 'sa')).toEqual([{ name: 'Saaz' }]);
  expect(fieldsOf).toHaveBeenCalledTimes(2);
});
