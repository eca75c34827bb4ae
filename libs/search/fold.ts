/** Letters that Unicode doesn't decompose into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd' };
const PUNCTUATION = /[\s!-/:-@[-`{-~\u00a0-\u00bf\u2000-\u206f]+/;

/** The words of a text, in lower case and without accents or punctuation. */
export function foldWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      // Hop names are often pasted with a trade mark, which would decompose into "TM".
      .replace(/™/g, '')
      .normalize('NFKD')
      .replace(/[\u0300-\u036f'’]/g, '')
      .replace(/[ßæœøłđ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
      .split(PUNCTUATION)
      .filter(Boolean)
  );
}

/** The German way to write an umlaut without one: "Koelsch", "Maerzen". */
export function spellOutUmlauts(text: string): string {
  return text.replace(/[äöü]/gi, '$&e');
}
