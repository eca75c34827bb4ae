import { defaultSettings } from '@/libs/records/settings';
import type { Repository } from '@/services/repository';
import { createSqliteRepository } from '@/services/sqlite/sqlite-repository';
import { createMemoryRepository } from '@/test/stand-ins/memory-repository';
import { aBatch, aPhoto, aReading, aTasting, NOW } from '@/test/support/records';

const aDraft = (fields) => ({
  form: 'batch',
  params: {},
  fields: { a: [1] },
  updatedAt: NOW,
  ...fields,
});
const CHILDREN = {
  readings: (fields) => aReading(1, 1.04838123456789, { corrected: true, ...fields }),
  photos: aPhoto,
  tastings: aTasting,
  drafts: aDraft,
};

describe.each([
  ['SQLite', createSqliteRepository],
  ['in-memory', createMemoryRepository],
])('the %s repository', (_, create) => {
  let repository: Repository;
  beforeEach(() => void (repository = create()));

  const ids = async (kind, batchIds?) =>
    (await repository[kind].list(batchIds)).records.map(({ id }) => id);

  async function saveFamily(id: string) {
    await repository.batches.save(aBatch({ id }));
    for (const [kind, make] of Object.entries(CHILDREN)) {
      await repository[kind].save(make({ id, batchId: id }));
    }
  }

  test('gives a batch back exactly as it was saved', async () => {
    const batch = aBatch({ name: "Märzen 🍺 '); DROP TABLE-- <b>", hopIds: ['a', 'b'], abv: 0 });
    await repository.batches.save(batch);
    expect(await repository.batches.get(batch.id)).toEqual(batch);
    expect(await repository.batches.list()).toEqual({ records: [batch], unreadable: 0 });
  });

  test.each(Object.entries(CHILDREN))('saves, gets and deletes %s', async (kind, make) => {
    const record = make({ id: 'child', batchId: 'batch' });
    await expect(repository[kind].save(record)).rejects.toBeDefined();
    await repository.batches.save(aBatch());
    await repository[kind].save(record);
    expect(await repository[kind].get('child')).toEqual(record);
    await repository[kind].delete('child');
    await repository[kind].delete('child');
    expect(await repository[kind].get('child')).toBeNull();
  });

  test('replaces a record in its place, and keeps its children', async () => {
    await saveFamily('b');
    await saveFamily('a');
    await repository.batches.save(aBatch({ id: 'b', name: 'Renamed' }));
    expect(await ids('batches')).toEqual(['b', 'a']);
    expect((await repository.batches.get('b')).name).toBe('Renamed');
    expect(await ids('readings', ['b'])).toEqual(['b']);
    expect(await ids('readings', [])).toEqual([]);
  });

  test('saves many at once, in order', async () => {
    const batches = Array.from({ length: 123 }, (_batch, n) => aBatch({ id: `${999 - n}` }));
    await repository.batches.saveAll(batches);
    expect((await repository.batches.list()).records).toEqual(batches);
  });

  test('refuses a record that it could not read back', async () => {
    await expect(repository.batches.save(aBatch({ volumeL: NaN }))).rejects.toBeDefined();
    expect(await ids('batches')).toEqual([]);
  });

  test('deletes a batch with its children and no others', async () => {
    await saveFamily('a');
    await saveFamily('b');
    await repository.deleteBatchWithChildren('a');
    for (const kind of ['batches', ...Object.keys(CHILDREN)])
      expect(await ids(kind)).toEqual(['b']);
  });

  test('deletes everything but the settings, and frees the room', async () => {
    const settings = { ...defaultSettings('US'), brixWCF: 1.02 };
    expect(await repository.settings.get(settings)).toEqual(settings);
    await repository.settings.save(settings);
    await saveFamily('a');
    await repository.batches.save(aBatch({ mashNotes: 'x'.repeat(20_000) }));
    await repository.drafts.save(aDraft({ id: 'new', batchId: null }));
    const before = await repository.bytesUsed();
    await repository.deleteAll();
    for (const kind of ['batches', ...Object.keys(CHILDREN)]) expect(await ids(kind)).toEqual([]);
    expect(await repository.settings.get(defaultSettings('GB'))).toEqual(settings);
    expect(await repository.bytesUsed()).toBeLessThan(before - 15_000);
  });

  test('keeps all of a transaction or none', async () => {
    const save = (batchId) =>
      repository.transaction(async ({ batches, tastings }) => {
        await batches.save(aBatch());
        await tastings.save(aTasting({ batchId }));
        return 'done';
      });
    await expect(save('missing')).rejects.toBeDefined();
    expect(await ids('batches')).toEqual([]);
    expect(await save('batch')).toBe('done');
    expect(await ids('tastings')).toEqual(['tasting']);
  });
});
