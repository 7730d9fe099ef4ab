import { ABBREVIATIONS } from '../../lib/search/abbreviations';
import { tokenizeText } from '../../lib/search/tokenize';

export interface NameWord {
  text: string;
  /** `text` without accents, case or punctuation. */
  token: string;
  isAbbreviated: boolean;
}

/** A word includes the full stop or ordinal indicator that abbreviates it: "STO.", "STº", "ST.ª". */
const WORD_PATTERN = /[\p{Lu}\p{Ll}\p{M}\d]+(?:\.?[ºª]|\.)?/gu;

/** Lower-case inside a name, and ignored when two names are compared. "d" is the elision in "Água d'Alto". */
const PARTICLES = new Set('a ao aos as com d da das de do dos e em na nas no nos o os para'.split(' '));
const ENGLISH_PARTICLES = new Set('and at of on the to'.split(' '));

/** Acronyms that the shape of the word does not reveal. */
const ACRONYMS = new Set('CUF EBI EBS EDA HDES SATA'.split(' '));
const ROMAN_NUMERAL_PATTERN = /^X{0,3}(IX|IV|V?I{0,3})$/;

/** The abbreviation table holds search tokens, which have no accents. */
const ACCENTED_SPELLINGS = new Map(['São', 'Praça', 'Fábrica'].map((word) => [tokenizeText(word)[0], word]));

function toNameWord(text: string): NameWord {
  return { text, token: tokenizeText(text).join(''), isAbbreviated: /\p{L}[.ºª]$|\.[ºª]$/u.test(text) };
}

function isParticle(word: NameWord | undefined): boolean {
  return word !== undefined && !word.isAbbreviated && PARTICLES.has(word.token);
}

function splitWords(text: string): NameWord[] {
  return (text.match(WORD_PATTERN) ?? []).map(toNameWord);
}

export function listSignificantWords(text: string): NameWord[] {
  return splitWords(text).filter((word) => !isParticle(word));
}

/** Equal for two spellings of a name that differ in accents, case, punctuation or particles. */
export function getNameKey(text: string): string {
  return listSignificantWords(text)
    .map((word) => word.token)
    .join(' ');
}

function capitalizeWord(text: string): string {
  return ACCENTED_SPELLINGS.get(text) ?? text.charAt(0).toUpperCase() + text.slice(1).toLowerCase();
}

function isAcronymOrCode({ text, isAbbreviated }: NameWord): boolean {
  if (/\d/.test(text) || ROMAN_NUMERAL_PATTERN.test(text) || ACRONYMS.has(text)) return true;
  return !isAbbreviated && /^([A-Z]{1,2}|[^AEIOUYÀ-Ý]+)$/.test(text);
}

/** Returns undefined when the abbreviation is ambiguous in its position. */
function expandAbbreviation(
  words: NameWord[],
  wordIndex: number,
  isInParentheses: boolean,
): string | undefined {
  const { token } = words[wordIndex];
  const [previousWord, nextWord] = [words[wordIndex - 1], words.at(wordIndex + 1)];
  // A single letter elsewhere is a person's initial, as in "Rua Armando R. Carvalho".
  const isInitial = wordIndex > 0 && !isParticle(previousWord) && !previousWord.isAbbreviated;
  if (token.length === 1 && (isInitial || !nextWord)) return undefined;

  const expansions = ABBREVIATIONS.get(token) ?? [];
  if (expansions.length === 1) return expansions[0];
  if (token === 'r' && (isInParentheses || isParticle(nextWord))) return 'rua';
  // "São" precedes a masculine name that starts with a consonant.
  if (token === 's' && /^[^aeiouh].*(o|ue|el|te|as|os)$/.test(nextWord?.token ?? '')) return 'sao';
  return undefined;
}

/** Converts one upper-case phrase to title case. Portuguese abbreviations are expanded when unambiguous. */
export function formatPhrase(
  phrase: string,
  context: { isPortuguese: boolean; isInParentheses: boolean },
): string {
  const words = splitWords(phrase);
  let wordIndex = -1;
  return phrase.replace(WORD_PATTERN, (text: string, offset: number) => {
    wordIndex += 1;
    const word = words[wordIndex];
    const isInnerWord = wordIndex > 0 && wordIndex < words.length - 1;
    if (isInnerWord && (context.isPortuguese ? isParticle(word) : ENGLISH_PARTICLES.has(word.token))) {
      return text.toLowerCase();
    }
    const expansion =
      context.isPortuguese &&
      word.isAbbreviated &&
      expandAbbreviation(words, wordIndex, context.isInParentheses);
    if (expansion) {
      const isJoinedToNextWord = /[\p{L}\d]/u.test(phrase.charAt(offset + text.length));
      return capitalizeWord(expansion) + (isJoinedToNextWord ? ' ' : '');
    }
    const isPossessiveSuffix = text === 'S' && /['’]/.test(phrase.charAt(offset - 1));
    if (isPossessiveSuffix) return 's';
    return isAcronymOrCode(word) && !isParticle(word) ? text : capitalizeWord(text);
  });
}
