// Fails the build when a bundled data file breaks its schema or links to a missing record.
import { hopLibrary } from '@/libs/catalogue/hops';
import type { Library } from '@/libs/catalogue/library';
import { maltLibrary } from '@/libs/catalogue/malts';
import { styleLibrary } from '@/libs/catalogue/styles';
import { yeastLibrary } from '@/libs/catalogue/yeasts';

const libraries = {
  styles: styleLibrary(),
  hops: hopLibrary(),
  yeasts: yeastLibrary(),
  malts: maltLibrary(),
};
const { styles, hops, yeasts } = libraries;

function deadLinks(from: string, ids: string[], library: Library<unknown>): string[] {
  return ids.filter((id) => !library.find(id)).map((id) => `${from} links to missing ${id}`);
}

const faults = [
  ...Object.entries(libraries).flatMap(([name, { damage }]) =>
    damage ? `${name}: ${damage}` : [],
  ),
  ...[...hops.items, ...yeasts.items].flatMap(({ id, styleIds }) =>
    deadLinks(id, styleIds, styles),
  ),
  ...hops.items.flatMap(({ id, substituteIds }) => deadLinks(id, substituteIds, hops)),
  ...yeasts.items.flatMap(({ id, equivalentIds }) => deadLinks(id, equivalentIds, yeasts)),
];

if (faults.length > 0) {
  console.error(faults.join('\n'));
  process.exit(1);
}
const counts = Object.entries(libraries).map(([name, { items }]) => `${items.length} ${name}`);
console.log(`Data is sound: ${counts.join(', ')}.`);
