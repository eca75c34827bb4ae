// Runs each operation once to count its storage and file steps, then again with a fault at each.
import fs from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import { draftKey } from '@/libs/records/draft';
import { saveBackup } from '@/services/backup/exports';
import type { Services } from '@/services/services';
import { device } from '@/test/stand-ins/device';
import { File, Paths } from '@/test/stand-ins/expo-file-system';
import { aBatch, aReading, aTasting, NOW } from '@/test/support/records';

import {
  asTyped,
  backupOf,
  everything,
  fullLog,
  inDocuments,
  restart,
  restore,
  start,
  storeWithPictures,
} from './rig';

const DRAFT = draftKey('reading', { batchId: 'a' });
const snapshot = () => new File(Paths.cache, 'snapshot.jpg');
let backup: Buffer;

beforeAll(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  const edited = fullLog('a');
  edited.batch = { ...edited.batch, name: 'Edited elsewhere', updatedAt: NOW };
  await (await start()).settings.update({ theme: 'dark' });
  backup = await backupOf(edited, fullLog('c'));
});

async function usedPhone() {
  await storeWithPictures(fullLog('a'), fullLog('b'));
  snapshot().write('a new picture');
  const services = await start();
  await services.journal.saveDraft(DRAFT, { note: 'half' });
  return services;
}

async function phoneWithCutPhoto() {
  const services = await usedPhone();
  fs.truncateSync(inDocuments('photos/a-1.jpg'), 9);
  return services;
}

/** Its name, how many steps it has, the operation, and the phone that it starts from. */
const OPERATIONS: [string, number, (services: Services) => Promise<unknown>, (() => unknown)?][] = [
  ['save a new batch', 3, ({ journal }) => journal.createBatch('new', aBatch())],
  ['save an edit', 3, ({ journal }) => journal.updateBatch('a', { name: 'Renamed' })],
  [
    'save a reading',
    4,
    ({ journal }) => journal.saveReading(...asTyped(aReading(9, 1.01, { batchId: 'a' })), DRAFT.id),
  ],
  [
    'save a tasting',
    3,
    ({ journal }) => journal.saveTasting({ id: 'new', batchId: 'a' }, aTasting()),
  ],
  ['add a photo', 7, ({ journal }) => journal.addPhoto('a', snapshot().uri, 'New', DRAFT.id)],
  ['delete a photo', 4, ({ journal }) => journal.deletePhoto(fullLog('a').photos[0])],
  ['delete a batch', 3, ({ journal }) => journal.deleteBatch('a')],
  ['delete all', 12, ({ journal }) => journal.deleteAll()],
  ['migrate', 21, start, () => null],
  ['back up', 46, (services) => saveBackup(services)],
  ['restore', 60, (services) => restore(services, backup), phoneWithCutPhoto],
];

const FAULTS = {
  'an error'() {
    throw new Error('disk I/O error');
  },
  'a sudden stop'() {
    device.kill();
    // A dead app takes no further step, so none of its cleaning up happens.
    device.beforeStep = FAULTS['an error'];
    FAULTS['an error']();
  },
};

async function attempt(prepare, operate, faultAt = 0, fault = () => {}) {
  device.reset();
  const services = await prepare();
  const steps: string[] = [];
  device.beforeStep = (step) => void (steps.push(step) === faultAt && fault());
  const succeeded = await operate(services).then(
    () => true,
    () => false,
  );
  device.beforeStep = () => {};

  const reopened = await restart();
  const state = await everything();
  // An added photo's id is random.
  state.photos = new Set(state.photos.map(({ id: _, ...photo }) => photo));
  return { steps, succeeded, state, reopened, shown: services?.journal.state.get() };
}

describe.each(
  OPERATIONS.map(([name, points, operate, prepare = usedPhone]) => ({
    name,
    points,
    operate,
    prepare,
  })),
)('$name', ({ name, points, operate, prepare }) => {
  test.each(Object.entries(FAULTS))(
    `survives %s at each of its ${points} steps`,
    async (kind, fault) => {
      const { state: before } = await attempt(prepare, async () => {});
      const { state: after, steps, succeeded } = await attempt(prepare, operate);
      expect(succeeded).toBe(true);
      expect(isDeepStrictEqual(before, after)).toBe(['migrate', 'back up'].includes(name));

      for (const [index, step] of steps.entries()) {
        const run = await attempt(prepare, operate, index + 1, fault);
        const { journal, settings } = run.reopened;
        // What the user was told is what happened.
        expect({ step, ...run.state }).toEqual({ step, ...(run.succeeded ? after : before) });
        expect(journal.state.get().failure).toBeNull();
        expect(device.photoFiles()).toHaveLength(run.state.photos.size);
        expect(fs.readdirSync(Paths.cache.path).join()).not.toContain('transfer');
        if (!run.succeeded)
          expect(settings.get()).toMatchObject({ theme: 'system', lastBackupAt: null });
        if (kind === 'an error' && run.shown?.failure === null)
          expect(run.shown).toEqual(journal.state.get());
      }
      // docs/storage.md gives the sum of these counts.
      expect(steps).toHaveLength(points);
    },
  );
});
