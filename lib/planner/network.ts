import { CALL_DROP_OFF, CALL_PICKUP } from '../timetable/callTable';
import { MINUTES_PER_DAY } from '../timetable/clockTime';
import { getPatterns, type Pattern } from '../timetable/patterns';
import type { Timetable } from '../timetable/timetable';
import { getFootpathGetter, type FootpathGetter } from './walking';

/** A trip on one service date. */
export interface DatedTrip {
  tripIndex: number;
  /** 0 for the query's date, and -1 for a night trip of the date before it. */
  dayOffset: number;
}

/** A dated trip in a `Network`. Its call `callIndex` is `firstCall + callIndex` and `firstRow + callIndex`. */
export interface Run extends DatedTrip {
  firstCall: number;
  firstRow: number;
  callCount: number;
}

/**
 * The buses of one date, in RAPTOR's layout.
 *
 * A "call" is the index of one position in one pattern; the calls of a pattern are consecutive.
 * A "row" is the index of one run's time at one call; the rows of a run are consecutive, and so are the runs
 * of a pattern. Each run of a pattern is strictly later than the one before it at every call, so the rows of
 * a call are in time order: `firstRows[call]`, then every `callCounts[call]` rows up to `lastRows[call]`.
 */
export interface Network {
  // Indexed by call.
  stopIndexes: Int32Array;
  flags: Uint8Array;
  /** The first call of the same pattern. */
  firstCalls: Int32Array;
  /** The length of the call's pattern. */
  callCounts: Int32Array;
  firstRows: Int32Array;
  lastRows: Int32Array;
  /** Sums each hop's fastest time from the pattern's first call, so a difference bounds a ride from below. */
  minElapsedMinutes: Int16Array;
  // Indexed by row. Times are minutes from 00:00 of the date.
  arrivalMinutes: Int16Array;
  departureMinutes: Int16Array;
  runIndexes: Int32Array;
  // Indexed by stop index.
  pickupCalls: number[][];
  dropOffCalls: number[][];
  getFootpaths: FootpathGetter;
  runs: Run[];
}

export const NO_ROW = -1;

interface DayPattern {
  pattern: Pattern;
  trips: DatedTrip[];
}

/** Splits `trips` into as many day patterns as it takes for no trip to meet or overtake another. */
function splitOvertakingTrips({ calls }: Timetable, pattern: Pattern, trips: DatedTrip[]): DayPattern[] {
  const { tripOffsets, arrivalMinutes, departureMinutes } = calls;
  const getStartMinutes = ({ tripIndex, dayOffset }: DatedTrip) =>
    departureMinutes[tripOffsets[tripIndex]] + dayOffset * MINUTES_PER_DAY;

  function isAlwaysLater(trip: DatedTrip, previousTrip: DatedTrip): boolean {
    const shift = (trip.dayOffset - previousTrip.dayOffset) * MINUTES_PER_DAY;
    const endRow = tripOffsets[trip.tripIndex + 1];
    let previousRow = tripOffsets[previousTrip.tripIndex];
    for (let row = tripOffsets[trip.tripIndex]; row < endRow; row++, previousRow++) {
      // Arrival never follows departure, so the first comparison settles nearly every call.
      if (arrivalMinutes[row] + shift > departureMinutes[previousRow]) continue;
      if (arrivalMinutes[row] + shift <= arrivalMinutes[previousRow]) return false;
      if (departureMinutes[row] + shift <= departureMinutes[previousRow]) return false;
    }
    return true;
  }

  const dayPatterns: DayPattern[] = [];
  for (const trip of trips.sort((first, second) => getStartMinutes(first) - getStartMinutes(second))) {
    const dayPattern = dayPatterns.find((other) => isAlwaysLater(trip, other.trips[other.trips.length - 1]));
    if (dayPattern) dayPattern.trips.push(trip);
    else dayPatterns.push({ pattern, trips: [trip] });
  }
  return dayPatterns;
}

export function isNightTrip({ calls }: Timetable, tripIndex: number): boolean {
  return calls.arrivalMinutes[calls.tripOffsets[tripIndex + 1] - 1] >= MINUTES_PER_DAY;
}

function listDayPatterns(
  timetable: Timetable,
  serviceIds: ReadonlySet<string>,
  previousServiceIds: ReadonlySet<string>,
): DayPattern[] {
  return getPatterns(timetable).flatMap((pattern) => {
    const trips: DatedTrip[] = [];
    pattern.tripIndexes.forEach((tripIndex) => {
      const { serviceId } = timetable.trips[tripIndex];
      if (serviceIds.has(serviceId)) trips.push({ tripIndex, dayOffset: 0 });
      if (previousServiceIds.has(serviceId) && isNightTrip(timetable, tripIndex)) {
        trips.push({ tripIndex, dayOffset: -1 });
      }
    });
    return splitOvertakingTrips(timetable, pattern, trips);
  });
}

function listCallsByStop(stopCount: number, stopIndexes: Int32Array, flags: Uint8Array, flag: number) {
  const callsByStop = Array.from({ length: stopCount }, (): number[] => []);
  for (let call = 0; call < flags.length; call++) {
    if (flags[call] & flag) callsByStop[stopIndexes[call]].push(call);
  }
  // A copy has no spare capacity.
  return callsByStop.map((calls) => calls.slice());
}

function copyRunTimes(source: Int16Array, sourceRow: number, target: Int16Array, run: Run): void {
  const times = source.subarray(sourceRow, sourceRow + run.callCount);
  const shift = run.dayOffset * MINUTES_PER_DAY;
  target.set(shift === 0 ? times : times.map((minutes) => minutes + shift), run.firstRow);
}

function fillMinElapsedMinutes(network: Network): void {
  const { firstCalls, firstRows, lastRows, callCounts, minElapsedMinutes, arrivalMinutes, departureMinutes } =
    network;
  for (let call = 0; call < firstCalls.length; call++) {
    if (call === firstCalls[call]) continue;
    const lastRow = lastRows[call];
    const stride = callCounts[call];
    let minHopMinutes = arrivalMinutes[lastRow] - departureMinutes[lastRow - 1];
    for (let row = firstRows[call]; row < lastRow && minHopMinutes > 0; row += stride) {
      const hopMinutes = arrivalMinutes[row] - departureMinutes[row - 1];
      if (hopMinutes < minHopMinutes) minHopMinutes = hopMinutes;
    }
    minElapsedMinutes[call] = minElapsedMinutes[call - 1] + minHopMinutes;
  }
}

/** Uses the trips of `serviceIds`, and the night trips of `previousServiceIds`. */
export function buildNetwork(
  timetable: Timetable,
  serviceIds: ReadonlySet<string>,
  previousServiceIds: ReadonlySet<string>,
): Network {
  const dayPatterns = listDayPatterns(timetable, serviceIds, previousServiceIds);
  let totalCallCount = 0;
  let totalRowCount = 0;
  for (const { pattern, trips } of dayPatterns) {
    totalCallCount += pattern.stopIndexes.length;
    totalRowCount += pattern.stopIndexes.length * trips.length;
  }

  const stopIndexes = new Int32Array(totalCallCount);
  const flags = new Uint8Array(totalCallCount);
  const firstCalls = new Int32Array(totalCallCount);
  const callCounts = new Int32Array(totalCallCount);
  const firstRows = new Int32Array(totalCallCount);
  const lastRows = new Int32Array(totalCallCount);
  const { calls } = timetable;
  const hasDwellTimes = calls.arrivalMinutes !== calls.departureMinutes;
  const departureMinutes = new Int16Array(totalRowCount);
  const arrivalMinutes = hasDwellTimes ? new Int16Array(totalRowCount) : departureMinutes;
  const runIndexes = new Int32Array(totalRowCount);
  const runs: Run[] = [];

  let firstCall = 0;
  let firstRow = 0;
  for (const { pattern, trips } of dayPatterns) {
    const callCount = pattern.stopIndexes.length;
    stopIndexes.set(pattern.stopIndexes, firstCall);
    flags.set(pattern.flags, firstCall);
    firstCalls.fill(firstCall, firstCall, firstCall + callCount);
    callCounts.fill(callCount, firstCall, firstCall + callCount);
    for (let callIndex = 0; callIndex < callCount; callIndex++) {
      firstRows[firstCall + callIndex] = firstRow + callIndex;
      lastRows[firstCall + callIndex] = firstRow + callIndex + (trips.length - 1) * callCount;
    }
    for (const { tripIndex, dayOffset } of trips) {
      const run = { tripIndex, dayOffset, firstCall, firstRow, callCount };
      const sourceRow = calls.tripOffsets[tripIndex];
      if (hasDwellTimes) copyRunTimes(calls.arrivalMinutes, sourceRow, arrivalMinutes, run);
      copyRunTimes(calls.departureMinutes, sourceRow, departureMinutes, run);
      runIndexes.fill(runs.length, firstRow, firstRow + callCount);
      runs.push(run);
      firstRow += callCount;
    }
    firstCall += callCount;
  }

  const network = {
    stopIndexes,
    flags,
    firstCalls,
    callCounts,
    firstRows,
    lastRows,
    minElapsedMinutes: new Int16Array(totalCallCount),
    arrivalMinutes,
    departureMinutes,
    runIndexes,
    pickupCalls: listCallsByStop(timetable.stops.length, stopIndexes, flags, CALL_PICKUP),
    dropOffCalls: listCallsByStop(timetable.stops.length, stopIndexes, flags, CALL_DROP_OFF),
    getFootpaths: getFootpathGetter(timetable),
    runs,
  };
  fillMinElapsedMinutes(network);
  return network;
}

/** Returns the last row of `call` whose time is at most `minutes`. It precedes `firstRows[call]` when none is. */
export function findLatestRow(network: Network, times: Int16Array, call: number, minutes: number): number {
  const firstRow = network.firstRows[call];
  const stride = network.callCounts[call];
  let low = 0;
  let high = (network.lastRows[call] - firstRow) / stride + 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (times[firstRow + middle * stride] <= minutes) low = middle + 1;
    else high = middle;
  }
  return firstRow + (low - 1) * stride;
}

export function getRunAtRow(network: Network, row: number): Run {
  return network.runs[network.runIndexes[row]];
}
