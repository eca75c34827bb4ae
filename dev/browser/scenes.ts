// Every screen and state, and the way to it from a fresh start with the showcase journal.
import type { Page } from '@playwright/test';

import { writeSampleBackup } from '@/dev/sample-backup';
import { sensorLog, showcaseJournal } from '@/dev/sample-journal';
import { CALCULATORS } from '@/libs/calculators/all';

import { restoreBackup } from './restore';
import { chooseFile, field, fill, tap, text } from './steps';

type Step = (page: Page, backup: string) => Promise<unknown>;
type Scene = readonly [path: string, ...steps: Step[]];

const TODAY = '2027-01-07';

const taps =
  (...names: (string | RegExp)[]): Step =>
  (page) =>
    tap(page, ...names);
const types =
  (texts: Record<string, string>): Step =>
  (page) =>
    fill(page, texts);
const scrollTo =
  (words: string): Step =>
  (page) =>
    text(page, words).evaluate((node) => node.scrollIntoView());
const touchChart: Step = (page) =>
  page
    .getByRole('img', { name: /^Fermentation/ })
    .tap({ force: true, position: { x: 110, y: 100 } });
const addRow = (button: string, search: string, name: string, weight: string): Step[] => [
  taps(button),
  types({ [search]: name }),
  (page) => page.getByRole('radio', { name }).first().tap(),
  (page) => field(page, 'Weight').last().fill(weight),
];

const IPA = '/batches/harbour-light';
const BITTER = '/batches/copper-kettle';
const GRAVITIES = types({ 'Original gravity': '1.050', 'Final gravity': '1.010' });

const EMPTY: Record<string, Scene> = {
  'batches-empty': ['/batches'],
  'use-in-batch-empty': ['/calculators/abv', GRAVITIES, taps('Use in batch')],
};

const FULL: Record<string, Scene> = {
  batches: ['/batches'],
  'batches-no-match': ['/batches', types({ 'Search batches': 'gose' })],
  batch: [IPA],
  'batch-temperature': [IPA, taps('Temp'), touchChart],
  'batch-compared': [IPA, taps('Compare', /^Copper Kettle/), scrollTo('Likely finish')],
  'batch-stalled': ['/batches/night-shift'],
  'batch-steady': ['/batches/hedgerow'],
  'batch-planned': ['/batches/spring-pils'],
  'batch-long-name': ['/batches/long-wait'],
  'batch-2000-readings': ['/batches/log-2000', taps('Temp')],
  'batch-tastings': [BITTER, scrollTo('Photos')],
  'batch-menu': [IPA, taps('More actions')],
  'batch-delete': [IPA, taps('More actions', 'Delete batch')],
  'batch-help': ['/batches/night-shift', taps('What to try')],
  units: [IPA, taps(/^Units: /)],
  readings: ['/batches/hedgerow/readings'],
  photos: [`${BITTER}/photos`],
  photo: [BITTER, taps('Photo: High krausen')],
  'photo-caption': [BITTER, taps('Photo: Mash in', 'Edit caption')],
  'add-photo': [`${BITTER}/photos/new`],
  'edit-batch': [`${IPA}/edit`],
  'style-picker': ['/batches/new', taps(/^Style: /), types({ 'Search styles': 'stout' })],
  'status-picker': ['/batches/new', taps(/^Status: /)],
  'edit-tasting': [BITTER, taps(/^Excellent/)],
  'edit-reading': [IPA, taps(/Dry hopped/)],
  'add-reading': [`${IPA}/reading`, taps('Brix'), types({ Gravity: '9.2' })],
  'new-batch-errors': [
    '/batches/new',
    types({ Volume: '1,000', 'Target OG': '48' }),
    taps('Save batch'),
  ],
  'batches-drafts': ['/batches'],
  'not-found': ['/batches/none'],
  styles: ['/styles'],
  'styles-filters': ['/styles', taps(/^Filters/)],
  'styles-no-match': ['/styles', types({ 'Search styles': 'zzz' })],
  style: ['/styles/american-ipa'],
  'style-links': ['/styles/american-ipa', scrollTo('Commercial examples')],
  hops: ['/ingredients'],
  'hops-filters': ['/ingredients', taps(/^Filters/)],
  hop: ['/hops/citra'],
  yeasts: ['/ingredients', taps('Yeast')],
  'yeasts-filters': ['/ingredients', taps('Yeast', /^Filters/)],
  yeast: ['/yeasts/fermentis-be-134'],
  calculators: ['/calculators'],
  ...Object.fromEntries(CALCULATORS.map(({ id }) => [`calculator-${id}`, [`/calculators/${id}`]])),
  'calculator-abv': ['/calculators/abv', GRAVITIES],
  'calculator-priming': [
    '/calculators/priming',
    types({ 'Beer volume': '20', 'Peak temperature': '20' }),
  ],
  'calculator-colour': [
    '/calculators/colour',
    ...addRow('Add grain', 'Search grains', 'Maris Otter', '4.5'),
    ...addRow('Add grain', 'Search grains', 'Chocolate', '0.15'),
  ],
  'calculator-help': ['/calculators/priming', taps(/^Help/)],
  'use-in-batch': ['/calculators/abv', GRAVITIES, taps('Use in batch', /^Harbour Light/)],
  settings: ['/settings'],
  'settings-journal': ['/settings', scrollTo('Back up to a file')],
  'settings-brix': ['/settings', taps(/^Brix factor/)],
  'settings-backup': ['/settings', taps(/^Back up to a file/)],
  'settings-restore': [
    '/settings',
    taps(/^Restore a backup/),
    (page, backup) => chooseFile(page, 'Choose a file', backup),
  ],
  'settings-delete': ['/settings', taps(/^Delete all batches/)],
  about: ['/settings/about'],
};

/** Goes to each scene in turn and calls `look` there. It writes its sample backup to `backup`. */
export async function tourScenes(
  page: Page,
  backup: string,
  look: (name: string) => Promise<unknown>,
): Promise<void> {
  async function show(scenes: Record<string, Scene>): Promise<void> {
    for (const [name, [path, ...steps]] of Object.entries(scenes)) {
      await page.goto(path);
      await page.getByRole('main').waitFor();
      for (const step of steps) await step(page, backup);
      // Lets a fade end, and the parts that are drawn after the first paint arrive.
      await page.waitForTimeout(500);
      await page.waitForFunction(
        'document.getAnimations().every((fade) => fade.playState !== "running")',
      );
      await look(name);
    }
  }

  await page.clock.setSystemTime(`${TODAY}T09:30Z`);
  await show(EMPTY);
  const sensor = sensorLog(TODAY, 2000);
  await writeSampleBackup(backup, [
    ...showcaseJournal(TODAY),
    { ...sensor, batch: { ...sensor.batch, status: 'archived' } },
  ]);
  await page.goto('/');
  await restoreBackup(page, backup);
  await show(FULL);
}
