const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SEPARATORS = /[^a-z0-9\u00df-\u1fff\u3040-\ud7ff]+/;

/**
 * Splits `text` into lower-case words without accents or punctuation. Compatibility decomposition turns
 * ordinal indicators into letters, so "Stº" gives "sto". Letters of other scripts stay part of a word.
 */
export function tokenizeText(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .split(SEPARATORS)
    .filter((token) => token !== '');
}

/** Names that differ only in accents, case or punctuation give the same text. */
export function normalizeName(name: string): string {
  return tokenizeText(name).join(' ');
}

/** Words that a visitor may omit or confuse: "Lajes de Pico" and "Lajes Pico" both mean "Lajes do Pico". */
export const CONNECTIVES: ReadonlySet<string> = new Set(['da', 'das', 'de', 'do', 'dos', 'of', 'the']);

/** Omits connectives, unless `text` has no other word: "do" is also a prefix of "Doze Ribeiras". */
export function tokenizeQuery(text: string): string[] {
  const tokens = tokenizeText(text);
  const significantTokens = tokens.filter((token) => !CONNECTIVES.has(token));
  return significantTokens.length > 0 ? significantTokens : tokens;
}
