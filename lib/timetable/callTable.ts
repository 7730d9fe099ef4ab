import { parseClockTime } from './clockTime';
import type { Dataset, TimeSource } from './datasetSchema';

/**
 * Every call of every trip, as parallel columns. The calls of trip `tripIndex` are the rows from
 * `tripOffsets[tripIndex]` up to, but excluding, `tripOffsets[tripIndex + 1]`, in sequence order.
 * Times are minutes from 00:00 of the trip's service date.
 */
export interface CallTable {
  tripOffsets: Int32Array;
  stopIndexes: Int32Array;
  /** The same array as `departureMinutes` when no call has an arrival time of its own. */
  arrivalMinutes: Int16Array;
  departureMinutes: Int16Array;
  /** A bit set of the `CALL_*` constants. */
  flags: Uint8Array;
}

export const CALL_OFFICIAL_TIME = 1;
/** Never set on a trip's last call. */
export const CALL_PICKUP = 2;
/** Never set on a trip's first call. */
export const CALL_DROP_OFF = 4;

/** Neighbouring trips tend to have equal lengths, so each trip's end is sought from the previous length. */
function findTripOffsets({ trips, stopTimes }: Pick<Dataset, 'trips' | 'stopTimes'>): Int32Array {
  const tripOffsets = new Int32Array(trips.length + 1);
  let callCount = 2;
  trips.forEach(({ id }, tripIndex) => {
    const startRow = tripOffsets[tripIndex];
    let endRow = Math.min(startRow + callCount, stopTimes.length);
    while (stopTimes[endRow - 1].tripId !== id) endRow--;
    while (endRow < stopTimes.length && stopTimes[endRow].tripId === id) endRow++;
    tripOffsets[tripIndex + 1] = endRow;
    callCount = endRow - startRow;
  });
  return tripOffsets;
}

export function createCallTable(
  dataset: Pick<Dataset, 'trips' | 'stopTimes'>,
  stopIndexById: ReadonlyMap<string, number>,
): CallTable {
  const { trips, stopTimes } = dataset;
  const rowCount = stopTimes.length;
  const tripOffsets = findTripOffsets(dataset);
  const stopIndexes = new Int32Array(rowCount);
  const departureMinutes = new Int16Array(rowCount);
  const flags = new Uint8Array(rowCount).fill(CALL_PICKUP | CALL_DROP_OFF);
  const dwellRows: number[] = [];
  // There are at most 2,880 distinct times, and a look-up is cheaper than parsing without a JIT.
  const minutesByText: Record<string, number | undefined> = Object.create(null);

  for (let row = 0; row < rowCount; row++) {
    const stopTime = stopTimes[row];
    const { departure } = stopTime;
    stopIndexes[row] = stopIndexById.get(stopTime.stopId)!;
    departureMinutes[row] = minutesByText[departure] ??= parseClockTime(departure);
    if (stopTime.arrival !== undefined) dwellRows.push(row);
    if (stopTime.pickupAllowed === false) flags[row] &= ~CALL_PICKUP;
    if (stopTime.dropOffAllowed === false) flags[row] &= ~CALL_DROP_OFF;
  }

  // Only a trip's first and last times can be official.
  for (let tripIndex = 0; tripIndex < trips.length; tripIndex++) {
    const firstRow = tripOffsets[tripIndex];
    const lastRow = tripOffsets[tripIndex + 1] - 1;
    flags[firstRow] &= ~CALL_DROP_OFF;
    flags[lastRow] &= ~CALL_PICKUP;
    if (stopTimes[firstRow].timeSource === 'official') flags[firstRow] |= CALL_OFFICIAL_TIME;
    if (stopTimes[lastRow].timeSource === 'official') flags[lastRow] |= CALL_OFFICIAL_TIME;
  }

  const arrivalMinutes = dwellRows.length > 0 ? departureMinutes.slice() : departureMinutes;
  for (const row of dwellRows) arrivalMinutes[row] = parseClockTime(stopTimes[row].arrival!);
  return { tripOffsets, stopIndexes, arrivalMinutes, departureMinutes, flags };
}

export function getTimeSource(calls: CallTable, row: number): TimeSource {
  return calls.flags[row] & CALL_OFFICIAL_TIME ? 'official' : 'estimated';
}
