import { CALL_PICKUP } from '../timetable/callTable';
import { findLatestRow, NO_ROW, type Network } from './network';
import type { FootpathGetter } from './walking';

// Range RAPTOR (Delling, Pajor and Werneck, 2012), run backward from the destination. The caller adds the
// arrivals at the destination in time order. Labels are kept between arrivals and only ever move later, so
// each one is the latest that still reaches the destination by the last arrival added.

const MAX_BUS_COUNT = 3;
export const MIN_TRANSFER_MINUTES = 3;

/** Earlier and later than every time in a network and its mirror. */
export const MIN_MINUTES = -10_000;
export const MAX_MINUTES = 10_000;
/** As a label, no row can improve on it. */
export const MAX_ROW = 0x3fffffff;

/** `rounds[index]` holds the labels for reaching the destination with `index + 1` buses. */
export interface Round {
  /** Only departures from the origin after this time are of use. Labels up to it can be out of date. */
  departureBound: number;
  /** By call: the latest row that can be ridden onward. Every earlier run of the pattern can be too. */
  latestRows: Int32Array;
  /** By stop: the latest bus that can be boarded. */
  latestDepartures: Int16Array;
  /**
   * By stop: the latest arrival of a preceding bus that makes a transfer, there or after a walk. It is rounded
   * up to the minute before the next bus arrives, so that an improvement which gains no bus is ignored.
   */
  latestArrivals: Int16Array;
  distances: OriginDistances;
  /** The network's footpaths, or those of them that can improve `latestArrivals`. */
  getFootpaths: FootpathGetter;
  /** Null unless the state was created with `hasTrace`. */
  trace: Trace | null;
}

/**
 * Lower bounds on the minutes from leaving the origin to each kind of label. A label that is not at least that
 * far after the departure bound is of no use. All zero in a search without an origin.
 */
export interface OriginDistances {
  callMinutes: Int16Array;
  departureMinutes: Int16Array;
  arrivalMinutes: Int16Array;
}

/** Records where each label of a round came from. */
export interface Trace {
  /** By call: the `arrivalCount` at the time of the label. */
  arrivalIndexes: Int32Array;
  /** By call: a row of the bus that follows. */
  nextBusRows: Int32Array;
  /** By stop: a row of the bus behind `latestDepartures`, and of the one behind `latestArrivals`. */
  departureRows: Int32Array;
  arrivalRows: Int32Array;
}

/** A set of stop indexes, in `stopIndexes` up to `size`. */
interface StopQueue {
  stopIndexes: Int32Array;
  isQueued: Uint8Array;
  size: number;
}

export interface RaptorState {
  network: Network;
  rounds: Round[];
  /** Counts the arrivals that improved a label. */
  arrivalCount: number;
  improvedDepartures: StopQueue;
  improvedArrivals: StopQueue;
}

function createStopQueue(stopCount: number): StopQueue {
  return { stopIndexes: new Int32Array(stopCount), isQueued: new Uint8Array(stopCount), size: 0 };
}

function createTrace(callCount: number, stopCount: number): Trace {
  return {
    arrivalIndexes: new Int32Array(callCount),
    nextBusRows: new Int32Array(callCount),
    departureRows: new Int32Array(stopCount),
    arrivalRows: new Int32Array(stopCount),
  };
}

export function createRaptorState(
  network: Network,
  { departureBound, hasTrace }: { departureBound: number; hasTrace: boolean },
): RaptorState {
  const callCount = network.stopIndexes.length;
  const stopCount = network.pickupCalls.length;
  const rounds = Array.from({ length: MAX_BUS_COUNT }, (_, roundIndex): Round => {
    // No bus precedes the last round, so its stop labels start at a value that is never improved.
    const initialMinutes = roundIndex === MAX_BUS_COUNT - 1 ? MAX_MINUTES : MIN_MINUTES;
    return {
      departureBound,
      latestRows: new Int32Array(callCount).fill(NO_ROW),
      latestDepartures: new Int16Array(stopCount).fill(initialMinutes),
      latestArrivals: new Int16Array(stopCount).fill(initialMinutes),
      distances: {
        callMinutes: new Int16Array(callCount),
        departureMinutes: new Int16Array(stopCount),
        arrivalMinutes: new Int16Array(stopCount),
      },
      getFootpaths: network.getFootpaths,
      trace: hasTrace ? createTrace(callCount, stopCount) : null,
    };
  });
  return {
    network,
    rounds,
    arrivalCount: 0,
    improvedDepartures: createStopQueue(stopCount),
    improvedArrivals: createStopQueue(stopCount),
  };
}

/** Labels the calls of one run before `alightingCall`, up to the first that has this run or a later one. */
function scanRun(
  state: RaptorState,
  round: Round,
  alightingCall: number,
  alightingRow: number,
  nextBusRow: number,
): void {
  const { stopIndexes, departureMinutes, firstCalls, flags } = state.network;
  const { departureBound, latestRows, latestDepartures, trace } = round;
  const callDistances = round.distances.callMinutes;
  const firstCall = firstCalls[alightingCall];

  for (let call = alightingCall - 1, row = alightingRow - 1; call >= firstCall; call--, row--) {
    if (latestRows[call] >= row) return;
    latestRows[call] = row;
    if (trace !== null) {
      trace.arrivalIndexes[call] = state.arrivalCount;
      trace.nextBusRows[call] = nextBusRow;
    }

    const minutes = departureMinutes[row];
    if (minutes - callDistances[call] <= departureBound) return;
    const stopIndex = stopIndexes[call];
    if (minutes <= latestDepartures[stopIndex] || !(flags[call] & CALL_PICKUP)) continue;
    latestDepartures[stopIndex] = minutes;
    if (trace !== null) trace.departureRows[stopIndex] = row;
    const queue = state.improvedDepartures;
    if (queue.isQueued[stopIndex]) continue;
    queue.isQueued[stopIndex] = 1;
    queue.stopIndexes[queue.size++] = stopIndex;
  }
}

/** Turns the improved departures of `round` into the arrivals that a preceding bus must make. */
function relaxFootpaths(state: RaptorState, round: Round, departureBound: number): void {
  const { latestDepartures, latestArrivals, getFootpaths, trace } = round;
  const { departureMinutes: departureDistances, arrivalMinutes: arrivalDistances } = round.distances;
  const { stopIndexes: boardingStopIndexes, isQueued: isBoardingQueued } = state.improvedDepartures;
  const { stopIndexes: queuedStopIndexes, isQueued } = state.improvedArrivals;
  let queueSize = 0;

  // Late departures were queued first. Taking them first spares their neighbours a second improvement.
  for (let queueIndex = 0, endIndex = state.improvedDepartures.size; queueIndex < endIndex; queueIndex++) {
    const boardingStopIndex = boardingStopIndexes[queueIndex];
    isBoardingQueued[boardingStopIndex] = 0;
    const departureMinutes = latestDepartures[boardingStopIndex];
    if (departureMinutes - departureDistances[boardingStopIndex] <= departureBound) continue;

    const readyMinutes = departureMinutes - MIN_TRANSFER_MINUTES;
    const footpaths = getFootpaths(boardingStopIndex);
    for (let index = footpaths.length - 1; index >= 0; index--) {
      const { stopIndex, walkMinutes } = footpaths[index];
      const minutes = readyMinutes - walkMinutes;
      if (minutes <= latestArrivals[stopIndex]) continue;
      latestArrivals[stopIndex] = minutes;
      if (minutes - arrivalDistances[stopIndex] <= departureBound) continue;
      if (trace !== null) trace.arrivalRows[stopIndex] = trace.departureRows[boardingStopIndex];
      if (isQueued[stopIndex]) continue;
      isQueued[stopIndex] = 1;
      queuedStopIndexes[queueSize++] = stopIndex;
    }
  }
  state.improvedDepartures.size = 0;
  state.improvedArrivals.size = queueSize;
}

/** Scans each pattern from the improved arrivals of `previousRound`, where a later run now connects. */
function scanPatterns(state: RaptorState, previousRound: Round, round: Round): void {
  const { network, improvedArrivals } = state;
  const { dropOffCalls, callCounts, firstRows, lastRows, arrivalMinutes } = network;
  const { latestArrivals, trace } = previousRound;
  const { latestRows } = round;
  const { stopIndexes: queuedStopIndexes, isQueued } = improvedArrivals;

  for (let queueIndex = 0, endIndex = improvedArrivals.size; queueIndex < endIndex; queueIndex++) {
    const stopIndex = queuedStopIndexes[queueIndex];
    isQueued[stopIndex] = 0;
    const minutes = latestArrivals[stopIndex];
    const calls = dropOffCalls[stopIndex];
    let nextArrivalMinutes = MAX_MINUTES;
    for (let index = calls.length - 1; index >= 0; index--) {
      const call = calls[index];
      // A run that is left at `call` is ridden from the call before it.
      const labelRow = latestRows[call - 1];
      if (labelRow === MAX_ROW) continue;
      const lastRow = lastRows[call];
      const stride = callCounts[call];
      let nextRow = labelRow === NO_ROW ? firstRows[call] : labelRow + 1 + stride;
      if (nextRow > lastRow) continue;
      let nextMinutes = arrivalMinutes[nextRow];
      if (nextMinutes <= minutes) {
        if (labelRow === NO_ROW) nextRow = findLatestRow(network, arrivalMinutes, call, minutes);
        do {
          nextRow += stride;
          nextMinutes = nextRow > lastRow ? MAX_MINUTES : arrivalMinutes[nextRow];
        } while (nextMinutes <= minutes);
        scanRun(state, round, call, nextRow - stride, trace === null ? NO_ROW : trace.arrivalRows[stopIndex]);
      }
      if (nextMinutes < nextArrivalMinutes) nextArrivalMinutes = nextMinutes;
    }
    latestArrivals[stopIndex] = nextArrivalMinutes - 1;
  }
  improvedArrivals.size = 0;
}

/** Updates the labels for a last bus that is left at `call` and `row`. */
export function addArrival(state: RaptorState, call: number, row: number): void {
  const { rounds } = state;
  if (rounds[0].latestRows[call - 1] >= row - 1) return;
  scanRun(state, rounds[0], call, row, NO_ROW);
  for (let roundIndex = 1; state.improvedDepartures.size > 0; roundIndex++) {
    relaxFootpaths(state, rounds[roundIndex - 1], rounds[roundIndex].departureBound);
    scanPatterns(state, rounds[roundIndex - 1], rounds[roundIndex]);
  }
  state.arrivalCount++;
}
