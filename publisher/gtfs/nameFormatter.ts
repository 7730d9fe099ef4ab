import { ABBREVIATIONS } from '../../lib/search/abbreviations';
import { formatPhrase, getNameKey, listSignificantWords, type NameWord } from './nameWords';

export type NameFormatter = (name: string) => string;

/** Captures the separators, so `split` returns phrases at even indexes and separators at odd ones. */
const PHRASE_SEPARATOR_PATTERN = /( ?[(),/] ?| [-–] ?|[-–] )/;

function isUpperCase(text: string): boolean {
  return /\p{Lu}{2}/u.test(text) && !/\p{Ll}/u.test(text);
}

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ');
}

function isSpellingOf({ token, isAbbreviated }: NameWord, fullToken: string): boolean {
  if (!isAbbreviated) return token === fullToken;
  return fullToken.startsWith(token) || (ABBREVIATIONS.get(token)?.includes(fullToken) ?? false);
}

/** Returns a lookup from a phrase such as "R. PEIXE" to the only one of `fullNames` that it can stand for. */
function createFullNameLookup(fullNames: readonly string[]): (phrase: string) => string | undefined {
  const candidatesByLastToken = new Map<string, Map<string, string>>();
  for (const fullName of fullNames) {
    const nameKey = getNameKey(fullName);
    const lastToken = nameKey.slice(nameKey.lastIndexOf(' ') + 1);
    const candidates = candidatesByLastToken.get(lastToken) ?? new Map<string, string>();
    if (!candidates.has(nameKey)) candidates.set(nameKey, fullName);
    candidatesByLastToken.set(lastToken, candidates);
  }

  return (phrase) => {
    const words = listSignificantWords(phrase);
    const candidates =
      words.length > 0 ? candidatesByLastToken.get(words[words.length - 1].token) : undefined;
    if (!words.some((word) => word.isAbbreviated)) return candidates?.get(getNameKey(phrase));
    const matches = [...(candidates ?? [])].filter(([nameKey]) => {
      const tokens = nameKey.split(' ');
      return (
        tokens.length === words.length && words.every((word, index) => isSpellingOf(word, tokens[index]))
      );
    });
    return matches.length === 1 ? matches[0][1] : undefined;
  };
}

interface NameFormatterOptions {
  isPortuguese: boolean;
  /** The correct spellings of the island's towns and villages. */
  localityNames: readonly string[];
  /** A locality that one stop name writes in full resolves its abbreviation in the others. */
  stopNames: readonly string[];
}

/** Creates a function that makes upper-case names readable. Any other name only loses repeated spaces. */
export function createNameFormatter({
  isPortuguese,
  localityNames,
  stopNames,
}: NameFormatterOptions): NameFormatter {
  const feedLocalityNames = [
    ...new Set(stopNames.map((name) => collapseSpaces(name).split(PHRASE_SEPARATOR_PATTERN)[0])),
  ]
    .filter((phrase) => !listSignificantWords(phrase).some((word) => word.isAbbreviated))
    .map((phrase) =>
      isUpperCase(phrase) ? formatPhrase(phrase, { isPortuguese, isInParentheses: false }) : phrase,
    );
  const findKnownName = createFullNameLookup(localityNames);
  const findFeedName = createFullNameLookup(feedLocalityNames);

  function formatNamePhrase(phrase: string, isInParentheses: boolean): string {
    // In "ARRIFES (R. GRANDE)" the abbreviation is a street, whatever town it could also stand for.
    const isStreet = isInParentheses && phrase.startsWith('R.');
    const isAbbreviated = listSignificantWords(phrase).some((word) => word.isAbbreviated);
    const fullName = isStreet
      ? undefined
      : (findKnownName(phrase) ?? (isAbbreviated ? findFeedName(phrase) : undefined));
    return fullName ?? formatPhrase(phrase, { isPortuguese, isInParentheses });
  }

  return (rawName) => {
    const name = collapseSpaces(rawName);
    if (!isUpperCase(name)) return name;
    let isInParentheses = false;
    const parts = name.split(PHRASE_SEPARATOR_PATTERN).map((part, partIndex) => {
      if (partIndex % 2 === 0) return formatNamePhrase(part, isInParentheses);
      if (/[()]/.test(part)) isInParentheses = part.includes('(');
      return part;
    });
    return parts.join('');
  };
}
