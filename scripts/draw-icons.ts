// Draws the app icons, the splash picture and the favicon from assets/images/glass.svg.
import fs from 'node:fs';
import sharp from 'sharp';

import { PALETTES } from '@/theme/colors';

const FOLDER = 'assets/images';

interface Picture {
  name: string;
  size: number;
  /** The glass's height, as a share of the picture's. */
  scale: number;
  /** The corner radius of a blue ground, as a share of the size. Without it there is no ground. */
  corner?: number;
  oneColour?: boolean;
}

const PICTURES: Picture[] = [
  { name: 'icon', size: 1024, scale: 0.7, corner: 0 },
  // Android may crop an adaptive icon to a circle 61 % as wide.
  { name: 'icon-adaptive', size: 1024, scale: 0.48 },
  { name: 'icon-monochrome', size: 1024, scale: 0.48, oneColour: true },
  { name: 'splash', size: 1024, scale: 0.62, corner: 0.5 },
];
const FAVICON: Picture = { name: 'favicon', size: 32, scale: 0.82, corner: 0.22 };
const PAGE = 'public/index.html';

async function draw({ size, scale, corner, oneColour }: Picture): Promise<Buffer> {
  const glass = sharp(`${FOLDER}/glass.svg`).resize(Math.round(size * scale));
  const input = await (oneColour ? glass.linear(0, 255) : glass).png().toBuffer();
  const ground =
    corner === undefined
      ? ''
      : `<rect width="100%" height="100%" rx="${size * corner}" fill="${PALETTES.light.primary}"/>`;
  const picture = sharp(
    Buffer.from(`<svg width="${size}" height="${size}">${ground}</svg>`),
  ).composite([{ input }]);
  // The App Store refuses an icon with an alpha channel.
  return (corner === 0 ? picture.removeAlpha() : picture).png().toBuffer();
}

async function main(): Promise<void> {
  for (const picture of PICTURES)
    fs.writeFileSync(`${FOLDER}/${picture.name}.png`, await draw(picture));
  const favicon = (await draw(FAVICON)).toString('base64');
  fs.writeFileSync(PAGE, fs.readFileSync(PAGE, 'utf8').replace(/(?<=png;base64,)[^"]*/, favicon));
}

void main();
