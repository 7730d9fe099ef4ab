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

export function createCallTable(
  { trips, stopTimes }: Pick<Dataset, 'trips' | 'stopTimes'>,
  stopIndexById: ReadonlyMap<string, number>,
): CallTable {
  const rowCount = stopTimes.length;
  const tripOffsets = new Int32Array(trips.length + 1);
  const stopIndexes = new Int32Array(rowCount);
  const arrivalMinutes = new Int16Array(rowCount);
  const departureMinutes = new Int16Array(rowCount);
  const flags = new Uint8Array(rowCount);
  // There are at most 2,880 distinct times, and a look-up is cheaper than parsing without a JIT.
  const minutesByText: Record<string, number | undefined> = Object.create(null);

  let tripCount = 0;
  let tripId: string | null = null;
  for (let row = 0; row < rowCount; row++) {
    const stopTime = stopTimes[row];
    const { departure, arrival } = stopTime;
    if (stopTime.tripId !== tripId) {
      tripId = stopTime.tripId;
      tripOffsets[tripCount++] = row;
    }
    const minutes = (minutesByText[departure] ??= parseClockTime(departure));
    stopIndexes[row] = stopIndexById.get(stopTime.stopId)!;
    departureMinutes[row] = minutes;
    arrivalMinutes[row] = arrival === undefined ? minutes : parseClockTime(arrival);
    flags[row] =
      (stopTime.timeSource === 'official' ? CALL_OFFICIAL_TIME : 0) |
      (stopTime.pickupAllowed === false ? 0 : CALL_PICKUP) |
      (stopTime.dropOffAllowed === false ? 0 : CALL_DROP_OFF);
  }
  tripOffsets[tripCount] = rowCount;

  for (let tripIndex = 0; tripIndex < tripCount; tripIndex++) {
    flags[tripOffsets[tripIndex]] &= ~CALL_DROP_OFF;
    flags[tripOffsets[tripIndex + 1] - 1] &= ~CALL_PICKUP;
  }
  return { tripOffsets, stopIndexes, arrivalMinutes, departureMinutes, flags };
}

export function getTimeSource(calls: CallTable, row: number): TimeSource {
  return calls.flags[row] & CALL_OFFICIAL_TIME ? 'official' : 'estimated';
}

export function isPickupAllowed(calls: CallTable, row: number): boolean {
  return (calls.flags[row] & CALL_PICKUP) !== 0;
}
