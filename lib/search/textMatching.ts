import { ABBREVIATIONS } from './abbreviations';
import { isPrefixWithinOneEdit } from './editDistance';
import type { TextDocument, TextIndex } from './textIndex';

/** A lower value is a better match. */
const MATCH_QUALITY = {
  /** The query has every word of the label, in full. */
  exact: 0,
  /** The query matches the label's first word. */
  leadingWord: 1,
  otherWord: 2,
  /** The match depends on an English or German translation of a word. */
  translation: 3,
} as const;

const MIN_TYPO_TOKEN_LENGTH = 5;

export interface TextMatch<Document> {
  document: Document;
  /** Null when the document's name matches at least as well as any alias. */
  alias: string | null;
  quality: number;
}

interface TextQuery {
  /** Not empty. */
  tokens: readonly string[];
  allowTypos: boolean;
  limit: number;
}

/** Each array is indexed by label. */
interface LabelHits {
  tokenCounts: Uint8Array;
  wordMasks: Int32Array;
  untranslatedWordMasks: Int32Array;
  wholeWordMasks: Int32Array;
}

function listTermsWithPrefix(terms: readonly string[], prefix: string): string[] {
  let startIndex = 0;
  let endIndex = terms.length;
  while (startIndex < endIndex) {
    const middleIndex = (startIndex + endIndex) >>> 1;
    if (terms[middleIndex] < prefix) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  while (endIndex < terms.length && terms[endIndex].startsWith(prefix)) endIndex++;
  return terms.slice(startIndex, endIndex);
}

function listMatchingTerms(terms: readonly string[], token: string, allowTypos: boolean): string[] {
  // One changed digit is another number, not a misspelling.
  if (!allowTypos || token.length < MIN_TYPO_TOKEN_LENGTH || /\d/.test(token)) {
    return listTermsWithPrefix(terms, token);
  }
  // An edit of the first letter matches unrelated words, such as "Botelho" for "hotel".
  return listTermsWithPrefix(terms, token[0]).filter((term) => isPrefixWithinOneEdit(token, term));
}

function collectHits(index: TextIndex<TextDocument>, { tokens, allowTypos }: TextQuery): LabelHits {
  const labelCount = index.labels.length;
  const tokenCounts = new Uint8Array(labelCount);
  const wordMasks = new Int32Array(labelCount);
  const untranslatedWordMasks = new Int32Array(labelCount);
  const wholeWordMasks = new Int32Array(labelCount);

  function addHits(term: string, tokenIndex: number, isWholeWord: boolean): void {
    for (const { labelIndex, wordMask, isTranslation } of index.postingsByTerm.get(term) ?? []) {
      // A label stays a candidate only while every earlier token has matched it.
      if (tokenCounts[labelIndex] < tokenIndex) continue;
      tokenCounts[labelIndex] = tokenIndex + 1;
      wordMasks[labelIndex] |= wordMask;
      if (!isTranslation) untranslatedWordMasks[labelIndex] |= wordMask;
      if (isWholeWord) wholeWordMasks[labelIndex] |= wordMask;
    }
  }

  tokens.forEach((token, tokenIndex) => {
    for (const term of listMatchingTerms(index.terms, token, allowTypos)) {
      const isWholeWord = term === token || (allowTypos && isPrefixWithinOneEdit(term, token));
      addHits(term, tokenIndex, isWholeWord);
    }
    ABBREVIATIONS.get(token)?.forEach((term) => addHits(term, tokenIndex, true));
  });
  return { tokenCounts, wordMasks, untranslatedWordMasks, wholeWordMasks };
}

function countWords(wordMask: number): number {
  let wordCount = 0;
  for (let remainingMask = wordMask; remainingMask !== 0; remainingMask &= remainingMask - 1) wordCount++;
  return wordCount;
}

function getQuality(hits: LabelHits, labelIndex: number, significantWordMask: number): number {
  const untranslatedWordMask = hits.untranslatedWordMasks[labelIndex];
  if (countWords(untranslatedWordMask) < hits.tokenCounts[labelIndex]) return MATCH_QUALITY.translation;
  if ((significantWordMask & ~hits.wholeWordMasks[labelIndex]) === 0) return MATCH_QUALITY.exact;
  return untranslatedWordMask & 1 ? MATCH_QUALITY.leadingWord : MATCH_QUALITY.otherWord;
}

/** Finds the documents with a label in which every token starts a word, by quality and then document order. */
export function matchText<Document extends TextDocument>(
  index: TextIndex<Document>,
  query: TextQuery,
): TextMatch<Document>[] {
  const hits = collectHits(index, query);
  const tokenCount = query.tokens.length;
  const matches: TextMatch<Document>[] = [];

  for (let labelIndex = 0; labelIndex < index.labels.length; labelIndex++) {
    if (hits.tokenCounts[labelIndex] < tokenCount) continue;
    // Two tokens cannot both stand for one word: "S. Sebastião" does not match "Sebastião".
    if (countWords(hits.wordMasks[labelIndex]) < tokenCount) continue;

    const { documentIndex, alias, significantWordMask } = index.labels[labelIndex];
    const document = index.documents[documentIndex];
    const match = { document, alias, quality: getQuality(hits, labelIndex, significantWordMask) };
    const previousMatch = matches[matches.length - 1];
    if (previousMatch?.document !== document) matches.push(match);
    else if (match.quality < previousMatch.quality) matches[matches.length - 1] = match;
  }

  return Object.values(MATCH_QUALITY)
    .flatMap((quality) => matches.filter((match) => match.quality === quality).slice(0, query.limit))
    .slice(0, query.limit);
}
