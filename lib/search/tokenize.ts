const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SEPARATORS = /[^a-z0-9\u00df-\u1fff\u3040-\ud7ff]+/;

/**
 * Splits `text` into lower-case words without accents or punctuation. Compatibility decomposition turns
 * ordinal indicators into letters, so "Stº" gives "sto". Letters of other scripts stay part of a word.
 */
export function tokenize(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .split(SEPARATORS)
    .filter((token) => token !== '');
}
