import { screen } from '@testing-library/react-native';

import { searchesOf, SYMBOLS } from '@/test/libs/search/cases';
import { fill, launch, see, tap } from '@/test/support/phone';

describe.each([
  { list: 'styles', taps: ['Styles'], row: /IBU$/, picker: /^Style: /, label: 'Search styles' },
  {
    list: 'hops',
    taps: ['Ingredients'],
    row: 'Alpha acids',
    picker: /^Hops: /,
    label: 'Search hops',
  },
  {
    list: 'yeasts',
    taps: ['Ingredients', 'Yeast'],
    row: 'Attenuation',
    picker: /^Yeast: /,
    label: 'Search yeasts',
  },
])('searching $list', ({ list, taps, row, picker, label }) => {
  async function tryEach(field: string, first, nothing: string | RegExp) {
    for (const [, typed, name] of searchesOf(list)) {
      await fill({ [field]: typed });
      expect(first()).toHaveTextContent(name, { exact: false });
    }
    for (const symbol of SYMBOLS) {
      await fill({ [field]: symbol });
      see(nothing);
    }
  }

  test('in the library', async () => {
    await launch();
    await tap(...taps);
    await tryEach(
      `Search ${list}`,
      () => screen.getAllByRole('button', { name: row })[0],
      `No ${list} match`,
    );
  });

  test('in a batch’s picker', async () => {
    await launch('/batches/new');
    await tap(picker);
    await tryEach(label, () => screen.getAllByRole('radio')[0], /^Nothing matches/);
  });
});
