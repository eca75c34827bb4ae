// npm run screenshots [-- width]: draws every scene, light and dark, into build/screenshots/.
import { chromium, type Browser } from '@playwright/test';
import fs from 'node:fs';
import sharp from 'sharp';

import type { Scheme } from '@/theme/colors';

import { CHROMIUM, PHONE } from './browser/chromium';
import { tourScenes } from './browser/scenes';
import { serve } from './browser/serve';

const viewport = { ...PHONE.viewport, width: Number(process.argv[2] ?? PHONE.viewport.width) };
const FOLDER = `build/screenshots/${viewport.width}`;

/** The README's pictures. */
const STRIPS = {
  journal: [
    'light/batches',
    'light/batch',
    'light/add-reading',
    'dark/batch-stalled',
    'dark/batch-tastings',
  ],
  reference: [
    'light/styles',
    'dark/style',
    'light/hops',
    'dark/calculators',
    'light/calculator-priming',
  ],
};

async function drawScenes(browser: Browser, baseURL: string, colorScheme: Scheme): Promise<void> {
  const page = await browser.newPage({ ...PHONE, viewport, colorScheme, baseURL });
  await tourScenes(page, `${FOLDER}/${colorScheme}.gylebook`, (name) =>
    page.screenshot({ path: `${FOLDER}/${colorScheme}/${name}.png` }),
  );
}

async function drawStrip(name: string, scenes: string[]): Promise<void> {
  const gap = 24;
  const step = viewport.width * PHONE.deviceScaleFactor + gap;
  const size = {
    width: scenes.length * step + gap,
    height: viewport.height * PHONE.deviceScaleFactor + 2 * gap,
  };
  await sharp({ create: { ...size, channels: 3, background: '#858B93' } })
    .composite(
      scenes.map((scene, index) => ({
        input: `${FOLDER}/${scene}.png`,
        left: gap + index * step,
        top: gap,
      })),
    )
    .webp({ quality: 80 })
    .toFile(`docs/images/${name}.webp`);
}

async function main(): Promise<void> {
  fs.rmSync(FOLDER, { recursive: true, force: true });
  fs.mkdirSync(FOLDER, { recursive: true });
  const [site, browser] = await Promise.all([serve('dist'), chromium.launch(CHROMIUM)]);
  await Promise.all([
    drawScenes(browser, site.url, 'light'),
    drawScenes(browser, site.url, 'dark'),
  ]);
  await browser.close();
  site.close();
  if (viewport.width !== PHONE.viewport.width) return;
  for (const [name, scenes] of Object.entries(STRIPS)) await drawStrip(name, scenes);
}

void main();
