import { CALL_DROP_OFF, CALL_PICKUP } from '../timetable/callTable';
import type { Network } from './network';

/** Maps a call of `network` to the same call of its mirror, and back. */
export function mirrorCall(network: Network, call: number): number {
  return network.stopIndexes.length - 1 - call;
}

/** Maps a row of `network` to the same row of its mirror, and back. */
export function mirrorRow(network: Network, row: number): number {
  return network.runIndexes.length - 1 - row;
}

function mirrorTimes(times: Int16Array): Int16Array {
  const mirroredTimes = new Int16Array(times.length);
  for (let row = 0, mirroredRow = times.length - 1; mirroredRow >= 0; row++, mirroredRow--) {
    mirroredTimes[mirroredRow] = -times[row];
  }
  return mirroredTimes;
}

/**
 * Reverses time: every bus runs from its last call to its first, at negated times. A backward search of the
 * mirror is a forward search of `network`. `runs` is shared, so its calls and rows are those of `network`.
 */
export function mirrorNetwork(network: Network): Network {
  const { firstCalls, callCounts, firstRows, lastRows } = network;
  const mirrorCalls = (calls: number[]) => calls.map((call) => mirrorCall(network, call));
  return {
    stopIndexes: network.stopIndexes.slice().reverse(),
    flags: network.flags
      .map((bits) => (bits & CALL_PICKUP ? CALL_DROP_OFF : 0) | (bits & CALL_DROP_OFF ? CALL_PICKUP : 0))
      .reverse(),
    firstCalls: firstCalls.map((first, call) => mirrorCall(network, first + callCounts[call] - 1)).reverse(),
    callCounts: callCounts.slice().reverse(),
    firstRows: lastRows.map((row) => mirrorRow(network, row)).reverse(),
    lastRows: firstRows.map((row) => mirrorRow(network, row)).reverse(),
    minElapsedMinutes: mirrorTimes(network.minElapsedMinutes),
    arrivalMinutes: mirrorTimes(network.departureMinutes),
    departureMinutes: mirrorTimes(network.arrivalMinutes),
    runIndexes: network.runIndexes.slice().reverse(),
    pickupCalls: network.dropOffCalls.map(mirrorCalls),
    dropOffCalls: network.pickupCalls.map(mirrorCalls),
    getFootpaths: network.getFootpaths,
    runs: network.runs,
  };
}
