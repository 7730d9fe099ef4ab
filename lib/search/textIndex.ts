import { ABBREVIATIONS } from './abbreviations';
import { CONNECTIVES, tokenizeText } from './tokenize';
import { TRANSLATIONS } from './translations';

// A document has a name and aliases, which are its labels. A set of one label's words is a bit mask in
// which bit n stands for word n.

const MAX_LABEL_WORD_COUNT = 31;

export interface TextDocument {
  name: string;
  aliases: readonly string[];
}

interface Label {
  documentIndex: number;
  /** Null for the document's name. */
  alias: string | null;
  /** The words that are not connectives. */
  significantWordMask: number;
}

export interface Posting {
  labelIndex: number;
  wordMask: number;
  isTranslation: boolean;
}

/** An inverted index. */
export interface TextIndex<Document extends TextDocument> {
  documents: readonly Document[];
  /** In document order, each name before its aliases. */
  labels: readonly Label[];
  /** Sorted, so that the terms with a given prefix are contiguous. */
  terms: readonly string[];
  postingsByTerm: ReadonlyMap<string, readonly Posting[]>;
}

/** Among matches of equal quality, the order of `documents` is the order of the results. */
export function createTextIndex<Document extends TextDocument>(
  documents: readonly Document[],
): TextIndex<Document> {
  const labels: Label[] = [];
  const postingsByTerm = new Map<string, Posting[]>();

  function addPosting(term: string, posting: Posting): void {
    const postings = postingsByTerm.get(term);
    if (postings) postings.push(posting);
    else postingsByTerm.set(term, [posting]);
  }

  function addLabel(documentIndex: number, text: string, alias: string | null): void {
    const words = tokenizeText(text).slice(0, MAX_LABEL_WORD_COUNT);
    let significantWordMask = 0;
    words.forEach((word, wordIndex) => {
      const posting = { labelIndex: labels.length, wordMask: 1 << wordIndex, isTranslation: false };
      addPosting(word, posting);
      ABBREVIATIONS.get(word)?.forEach((term) => addPosting(term, posting));
      TRANSLATIONS.get(word)?.forEach((term) => addPosting(term, { ...posting, isTranslation: true }));
      if (!CONNECTIVES.has(word)) significantWordMask |= posting.wordMask;
    });
    labels.push({ documentIndex, alias, significantWordMask });
  }

  documents.forEach(({ name, aliases }, documentIndex) => {
    addLabel(documentIndex, name, null);
    aliases.forEach((alias) => addLabel(documentIndex, alias, alias));
  });
  return { documents, labels, terms: Array.from(postingsByTerm.keys()).sort(), postingsByTerm };
}
