import { CALL_PICKUP } from '../timetable/callTable';
import type { Network } from './network';

// Range RAPTOR (Delling, Pajor and Werneck, 2012), run backward from the destination. The caller adds the
// arrivals at the destination in time order. Labels are kept between arrivals and only ever move later, so
// each one is the latest that still reaches the destination by the last arrival added.

export const MAX_BUS_COUNT = 3;
export const MIN_TRANSFER_MINUTES = 3;

/** Earlier and later than every time in a network and its mirror. */
export const MIN_MINUTES = -10_000;
export const MAX_MINUTES = 10_000;
export const NO_ROW = -1;
/** As a label, no row can improve on it. */
export const MAX_ROW = 0x3fffffff;

/** `rounds[index]` holds the labels for reaching the destination with `index + 1` buses. */
export interface Round {
  /** Only departures from the origin after this time are of use. Labels up to it can be out of date. */
  departureBound: number;
  // Indexed by call.
  /** The latest row that can be ridden onward from the call. Every earlier run of the pattern can too. */
  latestRows: Int32Array;
  /** The `arrivalIndex` that set `latestRows`. */
  arrivalIndexes: Int32Array;
  /** A row of the next bus after `latestRows`. */
  nextBusRows: Int32Array;
  // Indexed by stop index.
  /** The latest bus that can be boarded at the stop. */
  latestDepartures: Int16Array;
  latestDepartureRows: Int32Array;
  /** The latest arrival of a preceding bus that makes a transfer, at the stop or after a walk. */
  latestArrivals: Int16Array;
  latestArrivalNextBusRows: Int32Array;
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
  /** Counts the calls of `addArrival`. */
  arrivalIndex: number;
  improvedDepartures: StopQueue;
  improvedArrivals: StopQueue;
}

function createStopQueue(stopCount: number): StopQueue {
  return { stopIndexes: new Int32Array(stopCount), isQueued: new Uint8Array(stopCount), size: 0 };
}

export function createRaptorState(network: Network, departureBound: number): RaptorState {
  const callCount = network.stopIndexes.length;
  const stopCount = network.pickupCalls.length;
  const rounds = Array.from({ length: MAX_BUS_COUNT }, (_, roundIndex): Round => {
    // No bus precedes the last round, so its stop labels start at a value that is never improved.
    const initialMinutes = roundIndex === MAX_BUS_COUNT - 1 ? MAX_MINUTES : MIN_MINUTES;
    return {
      departureBound,
      latestRows: new Int32Array(callCount).fill(NO_ROW),
      arrivalIndexes: new Int32Array(callCount),
      nextBusRows: new Int32Array(callCount),
      latestDepartures: new Int16Array(stopCount).fill(initialMinutes),
      latestDepartureRows: new Int32Array(stopCount),
      latestArrivals: new Int16Array(stopCount).fill(initialMinutes),
      latestArrivalNextBusRows: new Int32Array(stopCount),
    };
  });
  return {
    network,
    rounds,
    arrivalIndex: 0,
    improvedDepartures: createStopQueue(stopCount),
    improvedArrivals: createStopQueue(stopCount),
  };
}

/** Returns the last row of `call` that arrives by `minutes`. It precedes `firstRows[call]` when none does. */
export function findLatestRow(network: Network, call: number, minutes: number): number {
  const { arrivalMinutes } = network;
  const firstRow = network.firstRows[call];
  const stride = network.callCounts[call];
  let low = 0;
  let high = (network.lastRows[call] - firstRow) / stride + 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (arrivalMinutes[firstRow + middle * stride] <= minutes) low = middle + 1;
    else high = middle;
  }
  return firstRow + (low - 1) * stride;
}

/** Labels the calls of one run before `alightingCall`, up to the first that has this run or a later one. */
function scanRun(
  state: RaptorState,
  round: Round,
  alightingCall: number,
  alightingRow: number,
  nextBusRow: number,
): void {
  const { network, arrivalIndex, improvedDepartures: queue } = state;
  const { stopIndexes, departureMinutes } = network;
  const { departureBound, latestRows, arrivalIndexes, nextBusRows, latestDepartures } = round;
  const firstCall = network.firstCalls[alightingCall];

  for (let call = alightingCall - 1, row = alightingRow - 1; call >= firstCall; call--, row--) {
    if (latestRows[call] >= row) return;
    latestRows[call] = row;
    arrivalIndexes[call] = arrivalIndex;
    nextBusRows[call] = nextBusRow;

    const minutes = departureMinutes[row];
    if (minutes <= departureBound) return;
    const stopIndex = stopIndexes[call];
    if (minutes <= latestDepartures[stopIndex] || !(network.flags[call] & CALL_PICKUP)) continue;
    latestDepartures[stopIndex] = minutes;
    round.latestDepartureRows[stopIndex] = row;
    if (queue.isQueued[stopIndex]) continue;
    queue.isQueued[stopIndex] = 1;
    queue.stopIndexes[queue.size++] = stopIndex;
  }
}

/** Turns the improved departures of `round` into the arrivals that a preceding bus must make. */
function relaxFootpaths(state: RaptorState, round: Round, departureBound: number): void {
  const { getFootpaths } = state.network;
  const { improvedDepartures, improvedArrivals: queue } = state;
  const { latestArrivals, latestArrivalNextBusRows } = round;

  while (improvedDepartures.size > 0) {
    const boardingStopIndex = improvedDepartures.stopIndexes[--improvedDepartures.size];
    improvedDepartures.isQueued[boardingStopIndex] = 0;
    const readyMinutes = round.latestDepartures[boardingStopIndex] - MIN_TRANSFER_MINUTES;
    if (readyMinutes <= departureBound) continue;

    const nextBusRow = round.latestDepartureRows[boardingStopIndex];
    const footpaths = getFootpaths(boardingStopIndex);
    for (let index = footpaths.length - 1; index >= 0; index--) {
      const { stopIndex, walkMinutes } = footpaths[index];
      const minutes = readyMinutes - walkMinutes;
      if (minutes <= latestArrivals[stopIndex] || minutes <= departureBound) continue;
      latestArrivals[stopIndex] = minutes;
      latestArrivalNextBusRows[stopIndex] = nextBusRow;
      if (queue.isQueued[stopIndex]) continue;
      queue.isQueued[stopIndex] = 1;
      queue.stopIndexes[queue.size++] = stopIndex;
    }
  }
}

/** Scans each pattern from the improved arrivals of `previousRound`, where a later run now connects. */
function scanPatterns(state: RaptorState, previousRound: Round, round: Round): void {
  const { network, improvedArrivals } = state;
  const { dropOffCalls, callCounts, firstRows, lastRows, arrivalMinutes } = network;
  const { latestArrivals, latestArrivalNextBusRows } = previousRound;
  const { latestRows } = round;
  const { stopIndexes: queuedStopIndexes, isQueued } = improvedArrivals;

  for (let queueIndex = improvedArrivals.size - 1; queueIndex >= 0; queueIndex--) {
    const stopIndex = queuedStopIndexes[queueIndex];
    isQueued[stopIndex] = 0;
    const minutes = latestArrivals[stopIndex];
    const calls = dropOffCalls[stopIndex];
    let nextArrivalMinutes = MAX_MINUTES;
    for (let index = calls.length - 1; index >= 0; index--) {
      const call = calls[index];
      const labelRow = latestRows[call - 1];
      const lastRow = lastRows[call];
      if (labelRow + 1 >= lastRow) continue;
      const stride = callCounts[call];
      let row = labelRow === NO_ROW ? firstRows[call] : labelRow + 1 + stride;
      if (arrivalMinutes[row] <= minutes) {
        if (labelRow === NO_ROW) row = findLatestRow(network, call, minutes);
        while (row < lastRow && arrivalMinutes[row + stride] <= minutes) row += stride;
        scanRun(state, round, call, row, latestArrivalNextBusRows[stopIndex]);
        if (row === lastRow) continue;
        row += stride;
      }
      if (arrivalMinutes[row] < nextArrivalMinutes) nextArrivalMinutes = arrivalMinutes[row];
    }
    // No other bus arrives before `nextArrivalMinutes`, so a smaller improvement need not queue the stop again.
    latestArrivals[stopIndex] = nextArrivalMinutes - 1;
  }
  improvedArrivals.size = 0;
}

/** Updates the labels for a last bus that is left at `call` and `row`. */
export function addArrival(state: RaptorState, call: number, row: number): void {
  const { rounds } = state;
  scanRun(state, rounds[0], call, row, NO_ROW);
  for (let roundIndex = 1; state.improvedDepartures.size > 0; roundIndex++) {
    relaxFootpaths(state, rounds[roundIndex - 1], rounds[roundIndex].departureBound);
    scanPatterns(state, rounds[roundIndex - 1], rounds[roundIndex]);
  }
  state.arrivalIndex++;
}
