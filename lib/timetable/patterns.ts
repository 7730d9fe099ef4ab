import { defineLazyIndex } from './timetable';

/** The trips, of any route or service, that call at the same stops with the same call flags. */
export interface Pattern {
  stopIndexes: Int32Array;
  flags: Uint8Array;
  /** Ascending. */
  tripIndexes: number[];
}

/** For a trip of `pattern`, this call is row `tripOffsets[tripIndex] + callIndex` of the call table. */
export interface PatternCall {
  pattern: Pattern;
  callIndex: number;
}

export const getPatterns = defineLazyIndex(({ trips, calls }): Pattern[] => {
  const patternByKey = new Map<string, Pattern>();
  for (let tripIndex = 0; tripIndex < trips.length; tripIndex++) {
    const startRow = calls.tripOffsets[tripIndex];
    const endRow = calls.tripOffsets[tripIndex + 1];
    const stopIndexes = calls.stopIndexes.subarray(startRow, endRow);
    const flags = calls.flags.subarray(startRow, endRow);
    const key = `${stopIndexes.join()};${flags.join('')}`;
    const pattern = patternByKey.get(key);
    if (pattern) pattern.tripIndexes.push(tripIndex);
    else patternByKey.set(key, { stopIndexes, flags, tripIndexes: [tripIndex] });
  }
  return [...patternByKey.values()];
});

/** Indexed by stop index. A loop that visits a stop twice has two entries. */
export const getPatternCallsByStop = defineLazyIndex((timetable): PatternCall[][] => {
  const patternCallsByStop = timetable.stops.map((): PatternCall[] => []);
  for (const pattern of getPatterns(timetable)) {
    pattern.stopIndexes.forEach((stopIndex, callIndex) => {
      patternCallsByStop[stopIndex].push({ pattern, callIndex });
    });
  }
  return patternCallsByStop;
});
