/** The list, what a brewer types, and the name that must come first. */
export const SEARCHES = [
  ['styles', 'kolsch', 'Kölsch'],
  ['styles', 'KÖLSCH', 'Kölsch'],
  ['styles', '21a', 'American IPA'],
  ['styles', 'neipa', 'Hazy IPA'],
  ['styles', 'ipa hazy', 'Hazy IPA'],
  ['hops', 'mittelfruh', 'Hallertau Mittelfrüh'],
  ['hops', 'ekg', 'East Kent Goldings'],
  ['yeasts', 'us05', 'SafAle US-05'],
  ['yeasts', 'US-05', 'SafAle US-05'],
  ['yeasts', 'us 05', 'SafAle US-05'],
  ['yeasts', '34/70', 'SafLager W-34/70'],
  ['yeasts', '1056', 'American Ale'],
] as const;

/** These mean something in a regular expression or in SQL, and nothing in a search. */
export const SYMBOLS = ['(', '\\', '%', '.*'];

export const searchesOf = (list: string) => SEARCHES.filter(([name]) => name === list);
