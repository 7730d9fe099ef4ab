/**
 * Tests whether at most one insertion, deletion, substitution or adjacent transposition turns `token` into
 * a prefix of `term`.
 */
export function isPrefixWithinOneEdit(token: string, term: string): boolean {
  let mismatchIndex = 0;
  while (mismatchIndex < token.length && token[mismatchIndex] === term[mismatchIndex]) mismatchIndex++;

  const suffix = token.slice(mismatchIndex + 1);
  const isSubstitution = term.startsWith(suffix, mismatchIndex + 1);
  const isInsertion = term.startsWith(suffix, mismatchIndex);
  if (isSubstitution || isInsertion) return true;
  if (token[mismatchIndex] !== term[mismatchIndex + 1]) return false;

  const isDeletion = term.startsWith(suffix, mismatchIndex + 2);
  const isTransposition =
    suffix[0] === term[mismatchIndex] && term.startsWith(suffix.slice(1), mismatchIndex + 2);
  return isDeletion || isTransposition;
}
