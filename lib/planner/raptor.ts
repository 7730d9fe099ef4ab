import { CALL_PICKUP } from '../timetable/callTable';
import { MAX_MINUTES, MIN_MINUTES, MIN_TRANSFER_MINUTES } from './limits';
import { NO_ROW, type Network } from './network';
import type { Reach } from './originReach';

// Range RAPTOR (Delling, Pajor and Werneck, 2012), run backward from the destination. The caller adds the
// arrivals at the destination in time order. Labels are kept between arrivals and only ever move later, so
// each one is the latest that still reaches the destination by the last arrival added.

/** `rounds[index]` holds the labels for reaching the destination with `index + 1` buses. */
export interface Round {
  reach: Reach;
  /** False in the last round, which therefore has no stop labels. */
  hasPrecedingBus: boolean;
  /** Only departures from the origin after this time are of use. Labels up to it can be out of date. */
  departureBound: number;
  /** Set when the label of a boarding call of the origin improves. The caller clears it. */
  isOriginImproved: boolean;
  /** By call: the latest row that can be ridden onward. Every earlier run of the pattern can be too. */
  latestRows: Int32Array;
  /** By stop: the latest bus that can be boarded. */
  latestDepartures: Int16Array;
  /**
   * By stop: the latest arrival of a preceding bus that makes a transfer, there or after a walk. It is rounded
   * up to the minute before the next bus arrives, so that an improvement which gains no bus is ignored.
   */
  latestArrivals: Int16Array;
  /** Null unless the state was created with `hasTrace`. */
  trace: Trace | null;
}

/** Records where each label of a round came from. */
interface Trace {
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

/** Has one round for each of `reaches`. */
export function createRaptorState(
  network: Network,
  reaches: Reach[],
  { departureBound, hasTrace }: { departureBound: number; hasTrace: boolean },
): RaptorState {
  const callCount = network.stopIndexes.length;
  const stopCount = network.pickupCalls.length;
  const rounds = reaches.map((reach, roundIndex): Round => ({
    reach,
    hasPrecedingBus: roundIndex < reaches.length - 1,
    departureBound,
    isOriginImproved: false,
    latestRows: new Int32Array(callCount).fill(NO_ROW),
    latestDepartures: new Int16Array(stopCount).fill(MIN_MINUTES),
    latestArrivals: new Int16Array(stopCount).fill(MIN_MINUTES),
    trace: hasTrace ? createTrace(callCount, stopCount) : null,
  }));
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
  const { departureBound, hasPrecedingBus, latestRows, latestDepartures, trace } = round;
  const { callDurations, isOriginCall } = round.reach;
  const firstCall = firstCalls[alightingCall];

  for (let call = alightingCall - 1, row = alightingRow - 1; call >= firstCall; call--, row--) {
    if (latestRows[call] >= row) return;
    latestRows[call] = row;
    if (trace !== null) {
      trace.arrivalIndexes[call] = state.arrivalCount;
      trace.nextBusRows[call] = nextBusRow;
    }

    const minutes = departureMinutes[row];
    if (minutes - callDurations[call] <= departureBound) return;
    if (isOriginCall[call] === 1) round.isOriginImproved = true;
    if (!hasPrecedingBus) continue;
    const stopIndex = stopIndexes[call];
    if (minutes <= latestDepartures[stopIndex] || (flags[call] & CALL_PICKUP) === 0) continue;
    latestDepartures[stopIndex] = minutes;
    if (trace !== null) trace.departureRows[stopIndex] = row;
    const queue = state.improvedDepartures;
    if (queue.isQueued[stopIndex] === 1) continue;
    queue.isQueued[stopIndex] = 1;
    queue.stopIndexes[queue.size++] = stopIndex;
  }
}

/** Turns the improved departures of `round` into the arrivals that the bus of `precedingRound` must make. */
function relaxFootpaths(state: RaptorState, round: Round, precedingRound: Round): void {
  const { latestDepartures, latestArrivals, trace } = round;
  const { boardingDurations, getTransferWalks } = round.reach;
  const { departureBound } = precedingRound;
  const { alightingDurations } = precedingRound.reach;
  const { stopIndexes: boardingStopIndexes, isQueued: isBoardingQueued } = state.improvedDepartures;
  const { stopIndexes: queuedStopIndexes, isQueued } = state.improvedArrivals;
  let queueSize = 0;

  // Late departures were queued first. Taking them first spares their neighbours a second improvement.
  for (let queueIndex = 0, endIndex = state.improvedDepartures.size; queueIndex < endIndex; queueIndex++) {
    const boardingStopIndex = boardingStopIndexes[queueIndex];
    isBoardingQueued[boardingStopIndex] = 0;
    const departureMinutes = latestDepartures[boardingStopIndex];
    if (departureMinutes - boardingDurations[boardingStopIndex] <= departureBound) continue;

    const readyMinutes = departureMinutes - MIN_TRANSFER_MINUTES;
    const walks = getTransferWalks(boardingStopIndex);
    for (let index = walks.length - 1; index >= 0; index--) {
      const { stopIndex, walkMinutes } = walks[index];
      const minutes = readyMinutes - walkMinutes;
      if (minutes <= latestArrivals[stopIndex]) continue;
      latestArrivals[stopIndex] = minutes;
      if (minutes - alightingDurations[stopIndex] <= departureBound) continue;
      if (trace !== null) trace.arrivalRows[stopIndex] = trace.departureRows[boardingStopIndex];
      if (isQueued[stopIndex] === 1) continue;
      isQueued[stopIndex] = 1;
      queuedStopIndexes[queueSize++] = stopIndex;
    }
  }
  state.improvedDepartures.size = 0;
  state.improvedArrivals.size = queueSize;
}

/**
 * At each call of a stop with an improved arrival in `round`, scans in `precedingRound` the latest run that now
 * makes the transfer. Then rounds the stop's label up, as `Round.latestArrivals` describes.
 */
function scanPatterns(state: RaptorState, round: Round, precedingRound: Round): void {
  const { improvedArrivals } = state;
  const { callCounts, firstRows, lastRows, arrivalMinutes } = state.network;
  const { latestArrivals, trace } = round;
  const { latestRows } = precedingRound;
  const { dropOffCalls } = precedingRound.reach;
  const { stopIndexes: queuedStopIndexes, isQueued } = improvedArrivals;

  for (let queueIndex = 0, endIndex = improvedArrivals.size; queueIndex < endIndex; queueIndex++) {
    const stopIndex = queuedStopIndexes[queueIndex];
    isQueued[stopIndex] = 0;
    const minutes = latestArrivals[stopIndex];
    const nextBusRow = trace === null ? NO_ROW : trace.arrivalRows[stopIndex];
    const calls = dropOffCalls[stopIndex];
    let firstMissedMinutes = MAX_MINUTES;
    for (let index = calls.length - 1; index >= 0; index--) {
      const call = calls[index];
      // A run that is left at `call` is labelled at the call before it. From that label, one row on is the
      // same run at `call`, and each further `runStride` rows is the next run.
      const labelRow = latestRows[call - 1];
      const runStride = callCounts[call];
      const lastRow = lastRows[call];
      let row = labelRow === NO_ROW ? firstRows[call] : labelRow + 1 + runStride;
      if (row > lastRow) continue;
      let rowMinutes = arrivalMinutes[row];
      if (rowMinutes <= minutes) {
        do {
          row += runStride;
          rowMinutes = row > lastRow ? MAX_MINUTES : arrivalMinutes[row];
        } while (rowMinutes <= minutes);
        // `row` is now the first run that misses the transfer.
        scanRun(state, precedingRound, call, row - runStride, nextBusRow);
      }
      if (rowMinutes < firstMissedMinutes) firstMissedMinutes = rowMinutes;
    }
    latestArrivals[stopIndex] = firstMissedMinutes - 1;
  }
  improvedArrivals.size = 0;
}

/** Updates the labels for a last bus that is left at `call` and `row`. */
export function addArrival(state: RaptorState, call: number, row: number): void {
  const { rounds } = state;
  if (rounds[0].latestRows[call - 1] >= row - 1) return;
  scanRun(state, rounds[0], call, row, NO_ROW);
  for (let roundIndex = 0; state.improvedDepartures.size > 0; roundIndex++) {
    relaxFootpaths(state, rounds[roundIndex], rounds[roundIndex + 1]);
    scanPatterns(state, rounds[roundIndex], rounds[roundIndex + 1]);
  }
  state.arrivalCount++;
}
