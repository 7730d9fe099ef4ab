/** The stops of one trip, in call order. A stop can repeat. */
type StopSequence = readonly number[];

/**
 * Returns the index in `stopOrder` of each call of `sequence`, or null when `sequence` is not a subsequence.
 * Where a loop repeats a stop, the calls take the first rows that fit and are as close together as possible.
 */
export function alignSequence(stopOrder: StopSequence, sequence: StopSequence): number[] | null {
  const rowIndexes: number[] = [];
  let rowIndex = -1;
  for (const stop of sequence) {
    rowIndex = stopOrder.indexOf(stop, rowIndex + 1);
    if (rowIndex === -1) return null;
    rowIndexes.push(rowIndex);
  }
  for (let callIndex = sequence.length - 2; callIndex >= 0; callIndex--) {
    rowIndexes[callIndex] = stopOrder.lastIndexOf(sequence[callIndex], rowIndexes[callIndex + 1] - 1);
  }
  return rowIndexes;
}

/** Returns a shortest common supersequence. Where the two diverge, the stops of `first` come first. */
function mergeSequences(first: StopSequence, second: StopSequence): number[] {
  // commonLengths[i][j] is the length of the longest common subsequence of first[i..] and second[j..].
  const commonLengths = Array.from({ length: first.length + 1 }, () => new Uint16Array(second.length + 1));
  for (let firstIndex = first.length - 1; firstIndex >= 0; firstIndex--) {
    const lengths = commonLengths[firstIndex];
    const nextLengths = commonLengths[firstIndex + 1];
    for (let secondIndex = second.length - 1; secondIndex >= 0; secondIndex--) {
      lengths[secondIndex] =
        first[firstIndex] === second[secondIndex]
          ? nextLengths[secondIndex + 1] + 1
          : Math.max(nextLengths[secondIndex], lengths[secondIndex + 1]);
    }
  }

  const merged: number[] = [];
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < first.length && secondIndex < second.length) {
    if (first[firstIndex] === second[secondIndex]) {
      merged.push(first[firstIndex++]);
      secondIndex++;
    } else if (commonLengths[firstIndex + 1][secondIndex] >= commonLengths[firstIndex][secondIndex + 1]) {
      merged.push(first[firstIndex++]);
    } else {
      merged.push(second[secondIndex++]);
    }
  }
  return [...merged, ...first.slice(firstIndex), ...second.slice(secondIndex)];
}

/** Returns one stop order of which every sequence is a subsequence. */
export function mergeStopOrder(sequences: readonly StopSequence[]): StopSequence {
  const pendingSequences = [...sequences].sort((first, second) => second.length - first.length);
  let stopOrder: StopSequence = [];
  while (pendingSequences.length > 0) {
    // A sequence that shares no stop has no known position yet, so it waits for one that connects it.
    const connectedIndex = pendingSequences.findIndex((sequence) =>
      sequence.some((stop) => stopOrder.includes(stop)),
    );
    const [sequence] = pendingSequences.splice(Math.max(0, connectedIndex), 1);
    if (!alignSequence(stopOrder, sequence)) stopOrder = mergeSequences(stopOrder, sequence);
  }
  return stopOrder;
}
