// Writes sample journals as backup files, which the app's own Restore then loads.
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { recordsOf } from '@/libs/records/records';
import { dateOf, now } from '@/libs/dates/calendar';
import type { BatchLog } from '@/libs/records/batch-log';
import { writeBackup } from '@/services/backup/backup-file';
import { thenClose } from '@/services/sqlite/sql';
import { connectTo } from '@/test/stand-ins/sqlite-connection';

import { showcaseJournal } from './sample-journal';

const SIDE = 720;
const DIFFERENT_PICTURES = 12;
const BEERS = [
  ['#FFD36B', '#D9820B'],
  ['#F6A623', '#A63E00'],
  ['#D9731A', '#6B1A05'],
  ['#FFE699', '#E9A21B'],
];

/** A close-up of a beer: its colour, a head of foam and rising bubbles. */
function drawBeer(variant: number): Promise<Uint8Array> {
  let seed = 1 + variant * 7919;
  const upTo = (most: number): number => ((seed = (seed * 48271) % 2147483647) / 2147483647) * most;
  const many = (count: number, draw: () => string): string =>
    Array.from({ length: count }, draw).join('');
  const circle = (y: number, radius: number, opacity = 1): string =>
    `<circle cx="${upTo(SIDE)}" cy="${y}" r="${radius}" opacity="${opacity}"/>`;

  const [pale, deep] = BEERS[variant % BEERS.length] ?? [];
  const head = 130 + ((variant * 2) % 3) * 70;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">
    <radialGradient id="beer" cx="0.4" cy="0.95" r="0.9">
      <stop stop-color="${pale}"/><stop offset="1" stop-color="${deep}"/>
    </radialGradient>
    <linearGradient id="foam" gradientUnits="userSpaceOnUse" x2="0" y2="${head + 30}">
      <stop stop-color="#FFF6E3"/><stop offset="1" stop-color="#F2DAAE"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#beer)"/>
    <g fill="#FFF" fill-opacity="0.25" stroke="#FFF6DC" stroke-width="2">
      ${many(150, () => circle(head + upTo(SIDE), 2 + upTo(3) ** 2, 0.2 + upTo(0.5)))}
    </g>
    <g fill="url(#foam)">
      <rect width="100%" height="${head}"/>${many(110, () => circle(head - upTo(10), 8 + upTo(22)))}
    </g>
    <g fill="#FFFCF4" stroke="#DDBE88" stroke-width="1.5">
      ${many(170, () => circle(upTo(head), 2 + upTo(3) ** 2, 0.2 + upTo(0.5)))}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 80 }).toBuffer();
}

/** Writes a backup of these batches, with a drawn picture for each photo and no settings. */
export async function writeSampleBackup(file: string, logs: BatchLog[]): Promise<void> {
  mkdirSync(path.dirname(file), { recursive: true });
  rmSync(file, { force: true });

  const pictures: Promise<Uint8Array>[] = [];
  let drawn = 0;
  const nextPicture = (): Promise<Uint8Array> => {
    const variant = drawn++ % DIFFERENT_PICTURES;
    return (pictures[variant] ??= drawBeer(variant));
  };
  const contents = { ...recordsOf(logs), unreadable: 0, createdAt: now(), settings: '{}' };
  await thenClose(connectTo(file), (db) => writeBackup(db, contents, nextPicture));
}

if (require.main === module) {
  const file = 'build/sample.gylebook';
  void writeSampleBackup(file, showcaseJournal(dateOf(now()))).then(() =>
    console.log(`Wrote ${file}. Load it with Settings, Restore a backup.`),
  );
}
