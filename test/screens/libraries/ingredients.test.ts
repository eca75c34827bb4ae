import hops from '@/assets/data/hops.json';
import yeasts from '@/assets/data/yeasts.json';
import { control, dontSee, field, fill, launch, see, switchUnits, tap } from '@/test/support/phone';
import { aLog } from '@/test/support/records';
import { store } from '@/test/support/storage';

import { swipe } from './steps';

test('hops are filtered by flavour, origin, alpha acids and use', async () => {
  await launch('/ingredients');
  see('130 hops');
  await tap('Citrus', 'Filters, 1 on', 'Origin: Any', 'Germany', 'Aroma');
  await swipe('Alpha acids from', 9);
  const wanted = hops.filter(
    ({ families, origin, usage, alphaMax }) =>
      families.includes('citrus') && origin === 'Germany' && usage === 'aroma' && alphaMax >= 6,
  );
  see('From 6 %', `Show ${wanted.length} hops`, wanted[0].name);
  await tap('Reset');
  see('Show 130 hops');
});

test('the temperature filter follows the unit and keeps its results', async () => {
  await launch('/ingredients');
  await tap('Yeast', 'Filters');
  await swipe('Temperature from', 11);
  const count = `Show ${yeasts.filter(({ tempMaxC }) => tempMaxC >= 18).length} yeasts`;
  see('From 18 °C', count);
  await switchUnits('°F');
  see('From 64.4 °F', count);
  dontSee(/\d °C/);
  await swipe('Temperature to', -9);
  await switchUnits('°C');
  see('18–35 °C', count);
});

test('hops and yeast each keep their own search and filters', async () => {
  await launch('/ingredients');
  await fill({ 'Search hops': 'ekg' });
  await tap('Yeast', 'Lager');
  see('27 yeasts');
  await tap('Hops');
  expect(field('Search hops')).toHaveDisplayValue('ekg');
  see('East Kent Goldings');
  await tap('Yeast');
  see('27 yeasts');
});

test('a hop’s page has its acids, oils and links', async () => {
  await launch('/hops/admiral');
  see('United Kingdom', '13–16.1 %', '4.8–6 %', 'orange', 'Total oil', '1.4', 'Myrcene', '43.5 %');
  await tap(/^English IPA/);
  see('12C · Pale Commonwealth Beer');
});

test('a yeast’s page has its figures and links to its equivalents', async () => {
  await launch('/yeasts/wyeast-1056');
  for (const chip of [
    'Attenuation 73–77 %',
    'Temperature 16–22 °C',
    'Flocculation Medium',
    'Alcohol tolerance 11 %',
    'Form Liquid',
  ]) {
    expect(control(chip)).toBeVisible();
  }
  await tap(/^SafAle US-05/);
  expect(control('Form Dry')).toBeVisible();
});

test('a figure that the maker leaves out says so', async () => {
  await launch(`/yeasts/${yeasts.find(({ attenMin }) => attenMin === null).id}`);
  expect(control('Attenuation Not published')).toBeVisible();
});

test('a batch’s style, hop and yeast open their pages', async () => {
  await store(aLog({ styleId: 'american-ipa', hopIds: ['citra'], yeastId: 'fermentis-us-05' }));
  await launch();
  await tap('Harbour Light', '21A American IPA');
  see('Hops that suit it');
  dontSee('African Queen');
  await tap('Show 40 more');
  see('African Queen');
  await tap('Back', 'Citra');
  see('Oil profile');
  await tap('Back', 'SafAle US-05');
  see('Fermentis US-05');
  await tap('Back');
  see('Add reading');
});
