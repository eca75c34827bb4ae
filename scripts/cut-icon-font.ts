// Cuts Material Design Icons down to those that the source names. The whole family is 1.3 MB.
import fs from 'node:fs';
import subsetFont from 'subset-font';

const FAMILY = 'node_modules/@mdi/font';

const source = ['app', 'components', 'libs']
  .flatMap((folder) =>
    fs.readdirSync(folder, { recursive: true }).map((name) => `${folder}/${name}`),
  )
  .filter((file) => /\.tsx?$/.test(file))
  .map((file) => fs.readFileSync(file, 'utf8'))
  .join();
const quoted = new Set(source.match(/(?<=['"])[a-z0-9-]+(?=['"])/g));

const css = fs.readFileSync(`${FAMILY}/css/materialdesignicons.css`, 'utf8');
const glyphs = [...css.matchAll(/\.mdi-([a-z0-9-]+)::before \{\s+content: "\\(\w+)"/g)]
  .map(([, name = '', hex = '']) => [name, parseInt(hex, 16)] as const)
  .filter(([name]) => quoted.has(name));

fs.writeFileSync(
  'assets/fonts/Icons.json',
  `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`,
);
void subsetFont(
  fs.readFileSync(`${FAMILY}/fonts/materialdesignicons-webfont.ttf`),
  String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint)),
  { targetFormat: 'truetype' },
).then((font) => fs.writeFileSync('assets/fonts/Icons.ttf', font));
