import { z } from 'zod';

export const MAX_LABEL_LENGTH = 60;
/** Bounds a label's size, since one character can carry any number of combining marks. */
const MAX_LABEL_CODE_UNITS = 1200;

/**
 * One user-perceived character: a flag, or a code point with its marks, skin tones, tags and joined emoji.
 * Hermes has no `Intl.Segmenter`.
 */
const GRAPHEME_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200C|\u200D\p{Extended_Pictographic}?)*/gu;

const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}\p{Cc}]/u;

function normalizeLabel(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

function splitGraphemes(label: string): string[] {
  return label.match(GRAPHEME_PATTERN) ?? [];
}

export function countLabelCharacters(text: string): number {
  return splitGraphemes(normalizeLabel(text)).length;
}

export function findLabelProblem(text: string): 'empty' | 'tooLong' | null {
  const label = normalizeLabel(text);
  if (!VISIBLE_CHARACTER_PATTERN.test(label)) return 'empty';
  const isTooLong = label.length > MAX_LABEL_CODE_UNITS || splitGraphemes(label).length > MAX_LABEL_LENGTH;
  return isTooLong ? 'tooLong' : null;
}

export const labelSchema = z
  .string()
  .overwrite(normalizeLabel)
  .refine((label) => !findLabelProblem(label), `label must have 1 to ${MAX_LABEL_LENGTH} characters`);

/** Shortens a generated name, so that it is always a valid label. */
export function createDefaultLabel(name: string): string {
  const graphemes = splitGraphemes(normalizeLabel(name));
  if (graphemes.length <= MAX_LABEL_LENGTH) return graphemes.join('');
  return `${graphemes.slice(0, MAX_LABEL_LENGTH - 1).join('')}…`;
}
