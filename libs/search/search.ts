import { oncePer } from '@/libs/state/once-per';

import { foldWords, spellOutUmlauts } from './fold';

/** What an item can be found by, from the strongest match to the weakest. */
export interface SearchFields {
  names: readonly string[];
  aliases?: readonly string[];
  details?: readonly string[];
}

export interface Search<Item> {
  /** Filters items by a query, best match first. An empty query returns the items themselves. */
  (items: readonly Item[], query: string): readonly Item[];
  /** Indexes items ahead of time, so that the first keystroke doesn't have to. */
  prepare: (items: readonly Item[]) => void;
}

interface NameIndex {
  /** Each name with its words run together, between spaces: " safaleus05 ". */
  whole: string;
  /** Each name from each word on, so that "us05" and "us 05" both find "US-05". */
  tails: string;
}

interface ItemIndex {
  names: NameIndex;
  aliases: NameIndex;
  /** Names and aliases word by word, for a match inside a word: "bock" in "Doppelbock". */
  words: string;
  /** All of the above and the details. */
  everything: string;
  /** The names as written, for a query that is only punctuation. */
  literal: string;
}

/** The shortest query word that may match inside a longer word. */
const INFIX_LENGTH = 3;
/** In free text, a word with punctuation inside it, such as "W-34/70", is found as a name is. */
const LONGEST_CODE = 30;

/** A search that is blind to case, accents, punctuation and word order. Items are indexed once. */
export function createSearch<Item extends object>(
  fieldsOf: (item: Item) => SearchFields,
): Search<Item> {
  const indexOf = oncePer((item: Item) => indexItem(fieldsOf(item)));

  function search(items: readonly Item[], query: string): readonly Item[] {
    const literal = query.trim();
    if (literal === '') return items;
    const words = foldWords(literal);
    if (words.length === 0) return items.filter((item) => indexOf(item).literal.includes(literal));

    const rank = ranker(words);
    const byRank: Item[][] = [];
    for (const item of items) {
      const place = rank(indexOf(item));
      if (place >= 0) (byRank[place] ??= []).push(item);
    }
    return byRank.flat();
  }
  search.prepare = (items: readonly Item[]): void => items.forEach(indexOf);
  return search;
}

function indexItem({ names, aliases = [], details = [] }: SearchFields): ItemIndex {
  const spelledOut = names.map(spellOutUmlauts).filter((name) => !names.includes(name));
  const nameWords = names.map(foldWords);
  const aliasWords = [...aliases, ...spelledOut].map(foldWords);
  const nameIndex = indexNames(nameWords);
  const aliasIndex = indexNames([...nameWords, ...aliasWords]);
  const prose = details.join(' ');
  const codes = prose
    .split(/\s/)
    .filter((word) => word.length <= LONGEST_CODE && /\w\W\w/.test(word));
  return {
    names: nameIndex,
    aliases: aliasIndex,
    words: [...nameWords, ...aliasWords].flat().join(' '),
    everything: `${aliasIndex.tails} ${foldWords(prose).join(' ')}${indexNames(codes.map(foldWords)).tails}`,
    literal: names.join(' '),
  };
}

function indexNames(names: string[][]): NameIndex {
  const tails = names.flatMap((words) => words.map((_, from) => words.slice(from).join('')));
  return {
    whole: ` ${names.map((words) => words.join('')).join(' ')} `,
    tails: ` ${tails.join(' ')}`,
  };
}

/** Gives an item's place among the results, lower being better, or −1 for no match. */
function ranker(words: string[]): (index: ItemIndex) => number {
  const start = ` ${words.join('')}`;
  const exact = `${start} `;
  const wordStarts = words.map((word) => ` ${word}`);
  const startsEvery = (text: string): boolean => wordStarts.every((word) => text.includes(word));

  return ({ names, aliases, words: inner, everything }) => {
    const found = (text: string): boolean =>
      words.every(
        (word) =>
          text.includes(` ${word}`) || (word.length >= INFIX_LENGTH && inner.includes(word)),
      );
    if (!found(everything) && !everything.includes(start)) return -1;

    if (names.whole.includes(exact)) return 0;
    const inNames = startsEvery(names.tails);
    const sameWordsReordered = inNames && names.whole.indexOf(' ', 1) === start.length;
    if (sameWordsReordered) return 0;
    if (aliases.whole.includes(exact)) return 1;
    if (names.whole.includes(start)) return 2;
    if (inNames) return 3;
    if (startsEvery(aliases.tails)) return 4;
    return found(aliases.tails) ? 5 : 6;
  };
}
