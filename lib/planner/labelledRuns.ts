import { CALL_DROP_OFF } from '../timetable/callTable';
import type { EndpointCall } from './endpointCalls';
import { MIN_TRANSFER_MINUTES } from './limits';
import { getRunAtRow, NO_ROW, type Network, type Run } from './network';
import type { RaptorState, Round } from './raptor';

// Reads runs back out of RAPTOR's labels, going forward from the origin.

/** A first bus from which the labels reach the destination. */
export interface FirstBus {
  call: number;
  row: number;
  /** From the origin, so the walk to the stop is included. */
  departureMinutes: number;
}

/** Lists the first buses of a round that share the latest departure after its bound and before `endMinutes`. */
export function listLatestFirstBuses(
  { network, rounds }: RaptorState,
  boardingCalls: EndpointCall[],
  roundIndex: number,
  endMinutes: number,
): FirstBus[] {
  const { departureMinutes: rowMinutes, firstRows, callCounts } = network;
  const { latestRows, departureBound } = rounds[roundIndex];
  let firstBuses: FirstBus[] = [];
  let latestMinutes = departureBound + 1;
  for (let index = boardingCalls.length - 1; index >= 0; index--) {
    const { call, link, lastRow } = boardingCalls[index];
    let row = latestRows[call];
    if (row === NO_ROW) continue;
    if (row > lastRow) row = lastRow;
    for (; row >= firstRows[call]; row -= callCounts[call]) {
      const departureMinutes = rowMinutes[row] - link.walkMinutes;
      if (departureMinutes < latestMinutes) break;
      if (departureMinutes >= endMinutes) continue;
      if (departureMinutes > latestMinutes) firstBuses = [];
      latestMinutes = departureMinutes;
      firstBuses.push({ call, row, departureMinutes });
    }
  }
  return firstBuses;
}

/** Maps each run of `round` that can follow `run`, boarded at `boardingRow`, to its first boardable row. */
function listNextRuns(network: Network, round: Round, run: Run, boardingRow: number): Map<Run, number> {
  const { stopIndexes, arrivalMinutes, departureMinutes, pickupCalls, firstRows, callCounts } = network;
  const { latestArrivals, latestDepartures, latestRows } = round;

  const readyMinutesByStop = new Map<number, number>();
  for (let callIndex = boardingRow - run.firstRow + 1; callIndex < run.callCount; callIndex++) {
    const call = run.firstCall + callIndex;
    const minutes = arrivalMinutes[run.firstRow + callIndex];
    if (minutes > latestArrivals[stopIndexes[call]] || !(network.flags[call] & CALL_DROP_OFF)) continue;
    const footpaths = network.getFootpaths(stopIndexes[call]);
    for (let index = 0; index < footpaths.length; index++) {
      const { stopIndex, walkMinutes } = footpaths[index];
      const readyMinutes = minutes + walkMinutes + MIN_TRANSFER_MINUTES;
      if (readyMinutes > latestDepartures[stopIndex]) continue;
      if (readyMinutes < (readyMinutesByStop.get(stopIndex) ?? Infinity)) {
        readyMinutesByStop.set(stopIndex, readyMinutes);
      }
    }
  }

  const boardingRowByRun = new Map<Run, number>();
  readyMinutesByStop.forEach((readyMinutes, stopIndex) => {
    const calls = pickupCalls[stopIndex];
    for (let index = 0; index < calls.length; index++) {
      const call = calls[index];
      for (let row = latestRows[call]; row >= firstRows[call]; row -= callCounts[call]) {
        if (departureMinutes[row] < readyMinutes) break;
        const nextRun = getRunAtRow(network, row);
        if (row < (boardingRowByRun.get(nextRun) ?? Infinity)) boardingRowByRun.set(nextRun, row);
      }
    }
  });
  return boardingRowByRun;
}

/**
 * Lists every sequence of `busCount` runs that boards at `boardingRow` and that the labels allow. It never
 * continues from a run for which `isLastRun` is true.
 */
export function listRunSequences(
  state: RaptorState,
  boardingRow: number,
  busCount: number,
  isLastRun: (run: Run, boardingRow: number) => boolean,
): Run[][] {
  const run = getRunAtRow(state.network, boardingRow);
  if (busCount === 1) return [[run]];
  if (isLastRun(run, boardingRow)) return [];
  const sequences: Run[][] = [];
  listNextRuns(state.network, state.rounds[busCount - 2], run, boardingRow).forEach((nextBoardingRow) => {
    listRunSequences(state, nextBoardingRow, busCount - 1, isLastRun).forEach((nextRuns) => {
      sequences.push([run].concat(nextRuns));
    });
  });
  return sequences;
}
