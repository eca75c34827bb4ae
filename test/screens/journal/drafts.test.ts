import {
  control,
  dontSee,
  field,
  fill,
  launch,
  relaunch,
  see,
  settle,
  tap,
} from '@/test/support/phone';
import { aLog, NOW } from '@/test/support/records';
import { store, stored } from '@/test/support/storage';

const TWO_DAYS = 48 * 3_600_000;

beforeEach(() => store(aLog({ measuredOg: 1.05 })));

test('a half-written batch comes back, mistakes and all', async () => {
  await launch('/batches/new');
  await fill({ Name: 'Half', 'Target OG': '10', 'Mash notes': 'Mash at' });
  await relaunch();
  see('Unfinished batch', 'Half');
  await tap('Continue');
  expect(field('Target OG')).toHaveDisplayValue('10');
  await fill({ 'Target OG': '1044' });
  await tap('Save batch');
  expect((await stored('batches'))[1]).toMatchObject({ name: 'Half', mashNotes: 'Mash at' });
  expect(await stored('drafts')).toEqual([]);
});

test('a half-written reading keeps its scale and the time it was taken', async () => {
  await launch('/batches/batch/reading');
  await tap('Brix');
  await fill({ Gravity: '6.5' });
  await relaunch();
  await settle(TWO_DAYS);
  await tap('Add reading to Harbour Light');
  see('Picked up where you left off');
  expect(control('Brix')).toBeChecked();
  await tap('Save reading');
  expect(await stored('readings')).toMatchObject([
    { rawValue: 6.5, rawUnit: 'brix', alcoholCorrected: true, takenAt: NOW },
  ]);
});

test('a half-written tasting comes back, and can be started over', async () => {
  await launch('/batches/batch/tasting');
  await fill({ Aroma: 'Toffee' });
  await relaunch();
  await tap('Continue');
  expect(field('Aroma')).toHaveDisplayValue('Toffee');
  await tap('Start over');
  expect(field('Aroma')).toHaveDisplayValue('');
  await tap('Cancel');
  dontSee('Unfinished tasting');
});

test('an old draft of an edit doesn’t undo what has changed since', async () => {
  await launch('/batches/batch/edit');
  await fill({ 'Mash notes': 'Stuck sparge' });
  await store(aLog({ status: 'packaged', brewDate: '2027-02-27' }));
  await relaunch();
  await tap('Continue', 'Save batch');
  expect(await stored('batches')).toMatchObject([
    { mashNotes: 'Stuck sparge', status: 'packaged', brewDate: '2027-02-27' },
  ]);
});

test('a discarded draft comes back with Undo', async () => {
  await launch('/batches/new');
  await fill({ Name: 'Half' });
  await relaunch();
  await tap('Discard draft');
  expect(await stored('drafts')).toEqual([]);
  await tap('Undo');
  see('Unfinished batch');
});
