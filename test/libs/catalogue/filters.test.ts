import fc from 'fast-check';

import { activeFilters } from '@/libs/catalogue/filter-text';
import { applyFilters, NO_FILTERS, valuesAmong } from '@/libs/catalogue/filters';
import { HOPS, STYLES, YEASTS } from '@/libs/catalogue/shelves';
import { extentOf } from '@/libs/catalogue/slider-scale';
import { METRIC, plain, US } from '@/test/support/records';

const left = ({ library, facets }, filters) =>
  applyFilters(library().items, facets, { ...NO_FILTERS, ...filters });
const idsLeft = (shelf, filters) => left(shelf, filters).map(({ id }) => id);

test.each([
  [[6, 6.5], true],
  [[4, 5.5], true],
  [[7.5, Infinity], true],
  [[-Infinity, 5], false],
  [[8, 9], false],
])('ABV %j overlaps 5.5–7.5: %s', (ABV, matches) => {
  expect(idsLeft(STYLES, { spans: { ABV } }).includes('american-ipa')).toBe(matches);
});

test('a colour with no upper limit overlaps any darker range', () => {
  const dark = idsLeft(STYLES, { spans: { SRM: [60, Infinity] } });
  expect(dark).toContain('smoke-porter');
  expect(dark).not.toContain('irish-stout');
});

test('an unpublished attenuation is listed, but never read as 0', () => {
  const unpublished = (yeasts) => yeasts.filter(({ attenMin }) => attenMin === null);
  expect(unpublished(left(YEASTS, {}))).toHaveLength(5);
  expect(unpublished(left(YEASTS, { spans: { Attenuation: [-Infinity, 70] } }))).toEqual([]);
});

test('a hop needs every chosen flavour, and a yeast any chosen type', () => {
  const both = idsLeft(HOPS, { choices: { Flavour: ['citrus', 'pine/resin'] } });
  expect(both).toContain('admiral');
  expect(both).not.toContain('triskel');
  expect(left(YEASTS, { choices: { Type: ['lager', 'wheat'] } })).toHaveLength(27 + 15);
});

test('only the values in the data are offered, in their natural order', () => {
  const flocculation = YEASTS.facets.find(({ label }) => label === 'Flocculation');
  const some = left(YEASTS, { choices: { Flocculation: ['high', 'low'] } });
  expect(valuesAmong(some, flocculation)).toEqual(['low', 'high']);
});

test('chips name each filter in the current unit', () => {
  const filters = {
    spans: { Temperature: [10, 20], Attenuation: [80, Infinity] },
    choices: { Flocculation: ['high'] },
  };
  const labels = (units) =>
    activeFilters(YEASTS.facets, filters, units).map(({ label }) => plain(label));
  expect(labels(METRIC)).toEqual(['High flocculation', 'Attenuation from 80 %', '10–20 °C']);
  expect(labels(US)).toContain('50–68 °F');
});

describe.each([STYLES, HOPS, YEASTS])('any $noun filters', (shelf) => {
  const { facets, search } = shelf;
  const { items } = shelf.library();
  const aSpan = (facet) => {
    const [min, max] = extentOf(items, facet).map(Math.round);
    return fc
      .tuple(fc.integer({ min, max }), fc.nat(max - min))
      .map(([from, width]) => [from, from + width]);
  };
  const someValues = (facet) => fc.subarray(valuesAmong(items, facet), { maxLength: 2 });
  const some = (sliders: boolean, arbitrary) =>
    fc.record(
      Object.fromEntries(
        facets
          .filter(({ control }) => (control === 'slider') === sliders)
          .map((facet) => [facet.label, arbitrary(facet)]),
      ),
      { requiredKeys: [] },
    );
  const anyFilters = fc.record({ spans: some(true, aSpan), choices: some(false, someValues) });

  test('leave the items that pass each filter by itself', () => {
    fc.assert(
      fc.property(anyFilters, (filters) => {
        const alone = Object.entries(filters).flatMap(([kind, values]) =>
          Object.entries(values).map(([label, value]) =>
            idsLeft(shelf, { [kind]: { [label]: value } }),
          ),
        );
        expect(idsLeft(shelf, filters)).toEqual(
          idsLeft(shelf, {}).filter((id) => alone.every((ids) => ids.includes(id))),
        );
      }),
    );
  });

  test('give the same list before a search as after it', () => {
    fc.assert(
      fc.property(anyFilters, fc.stringMatching(/^[a-z]{0,2}$/), (filters, query) => {
        expect(applyFilters(search(items, query), facets, filters)).toEqual(
          search(left(shelf, filters), query),
        );
      }),
    );
  });

  test('come off one chip at a time, which brings the whole list back', () => {
    fc.assert(
      fc.property(anyFilters, (filters) => {
        for (let on = activeFilters(facets, filters, METRIC).length; on > 0; on--) {
          const chips = activeFilters(facets, filters, METRIC);
          expect(chips).toHaveLength(on);
          filters = chips[0].without;
        }
        expect(left(shelf, filters)).toBe(items);
      }),
    );
  });
});
