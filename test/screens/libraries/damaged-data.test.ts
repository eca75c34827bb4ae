import hops from '@/assets/data/hops.json';
import styles from '@/assets/data/styles.json';
import yeasts from '@/assets/data/yeasts.json';
import { dontSee, fill, launch, see, tap } from '@/test/support/phone';
import { aLog } from '@/test/support/records';
import { store, stored } from '@/test/support/storage';

let mockDamagedFile: unknown;

// The real check runs on the real file, with a broken record added to the one that a test names.
jest.mock('@/libs/catalogue/library', () => {
  const real = jest.requireActual('@/libs/catalogue/library');
  function lazyLibrary(schema, read) {
    const sound = real.lazyLibrary(schema, read);
    const damaged = real.lazyLibrary(schema, () => [...read(), { id: 'cut-short' }]);
    return () => (read() === mockDamagedFile ? damaged() : sound());
  }
  return { ...real, lazyLibrary };
});

const LISTS = [
  { noun: 'style', file: styles, way: 'Styles' },
  { noun: 'hop', file: hops, way: 'Ingredients' },
  { noun: 'yeast', file: yeasts, way: 'Yeast' },
];
const LINKS = { styleId: 'american-ipa', hopIds: ['citra', 'mosaic'], yeastId: 'fermentis-us-05' };

test.each(LISTS)(
  'a damaged $noun file spoils only its own list, and a batch keeps its links',
  async (damaged) => {
    mockDamagedFile = damaged.file;
    await store(aLog(LINKS));
    await launch();
    for (const { noun, file, way } of LISTS) {
      await tap(way);
      see(file === damaged.file ? `The ${noun} library can’t be read` : `${file.length} ${noun}s`);
    }

    await tap('Batches', 'Harbour Light', 'Edit batch');
    await fill({ Name: 'Harbour Dark' });
    await tap('Save batch');
    expect(await stored('batches')).toMatchObject([{ name: 'Harbour Dark', ...LINKS }]);
  },
);

test('a link into a damaged library says what is wrong', async () => {
  mockDamagedFile = styles;
  await launch('/styles/american-ipa');
  see('The style library can’t be read');
});

test('a sound page leaves out its links into a damaged library', async () => {
  mockDamagedFile = styles;
  await launch('/hops/citra');
  see('Oil profile', 'Substitutes');
  dontSee('Recommended styles');
});
