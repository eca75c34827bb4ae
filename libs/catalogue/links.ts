import type { Library } from './library';

/** The records behind a list of ids. One that the library lacks is left out, so no link is dead. */
export function findEach<Item>(library: Library<Item>, ids: readonly string[]): Item[] {
  return library.damage ? [] : ids.map(library.find).filter((item) => item !== undefined);
}

/** The hops or yeasts recommended for a style. The most versatile come first. */
export function suitedTo<Item extends { styleIds: readonly string[] }>(
  { items }: Library<Item>,
  styleId: string,
): Item[] {
  return items
    .filter(({ styleIds }) => styleIds.includes(styleId))
    .sort((a, b) => b.styleIds.length - a.styleIds.length);
}
