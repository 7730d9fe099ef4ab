import { forEachArrivalMinute, type Arrival } from './arrivalQueue';
import { type EndpointCalls } from './endpointCalls';
import { listLatestFirstBuses } from './labelledRuns';
import { MAX_BUS_COUNT, MAX_MINUTES, MIN_MINUTES } from './limits';
import { mirrorCall, mirrorNetwork, mirrorRow } from './mirrorNetwork';
import { getRunAtRow, NO_ROW, type Network, type Run } from './network';
import { createFullReach, type Reach } from './originReach';
import { selectPath, type Path, type PathContext } from './pathSelection';
import { compareItineraries, compareLatestDepartures } from './ranking';
import { addArrival, createRaptorState, type RaptorState } from './raptor';

/** The labels of one range search from or to a fixed endpoint, for every other stop at once. */
interface OneToAllLabels {
  state: RaptorState;
  /** Indexed by the trace's `arrivalIndexes`. */
  arrivals: { minutes: number; row: number }[];
}

/** The best times that the labels allow, and runs that achieve them. */
interface Proposal {
  departureMinutes: number;
  arrivalMinutes: number;
  /** Null when the labels do not record them. */
  runs: Run[] | null;
}

function searchAll(
  network: Network,
  calls: EndpointCalls['all'],
  startMinutes: number,
  endMinutes: number,
  isUsable: (arrival: Arrival) => boolean,
): OneToAllLabels {
  const reaches = new Array<Reach>(MAX_BUS_COUNT).fill(createFullReach(network));
  const labels: OneToAllLabels = {
    state: createRaptorState(network, reaches, { departureBound: startMinutes - 1, hasTrace: true }),
    arrivals: [],
  };
  forEachArrivalMinute(network, calls, startMinutes, endMinutes, (minutes, arrivals) => {
    arrivals.filter(isUsable).forEach(({ endpointCall, row }) => {
      labels.arrivals[labels.state.arrivalCount] = { minutes, row };
      addArrival(labels.state, endpointCall.call, row);
    });
    return true;
  });
  return labels;
}

/** Finds, for every stop, the last departure from `startMinutes` on that reaches `alightingCalls` by `endMinutes`. */
export function searchAllBackward(
  network: Network,
  alightingCalls: EndpointCalls,
  startMinutes: number,
  endMinutes: number,
): OneToAllLabels {
  return searchAll(network, alightingCalls.all, startMinutes, endMinutes, () => true);
}

/** Finds, for every stop, the first arrival by `endMinutes` that leaves `boardingCalls` from `startMinutes` on. */
export function searchAllForward(
  network: Network,
  boardingCalls: EndpointCalls,
  startMinutes: number,
  endMinutes: number,
): OneToAllLabels {
  const mirroredCalls = boardingCalls.all.map((boardingCall) => ({
    ...boardingCall,
    call: mirrorCall(network, boardingCall.call),
  }));
  const isUsable = ({ endpointCall, row }: Arrival) => mirrorRow(network, row) <= endpointCall.lastRow;
  return searchAll(mirrorNetwork(network), mirroredCalls, -endMinutes, -startMinutes, isUsable);
}

/** Reads the label of `call` in the searched network's own direction of time. */
function readLabel({ state, arrivals }: OneToAllLabels, roundIndex: number, call: number) {
  const { latestRows, trace } = state.rounds[roundIndex];
  const { nextBusRows, arrivalIndexes } = trace!;
  const arrival = arrivals[arrivalIndexes[call]];
  // The trace names the bus, the next bus and the last bus, so it covers a `MAX_BUS_COUNT` of up to 3.
  const rows = [latestRows[call], nextBusRows[call], arrival.row].slice(0, roundIndex + 1);
  return { endMinutes: arrival.minutes, runs: rows.map((row) => getRunAtRow(state.network, row)) };
}

/** Proposes the latest departure from `context.boardingCalls`, and its earliest arrival. */
export function proposeLatestDeparture(labels: OneToAllLabels, context: PathContext): Proposal | null {
  const { state } = labels;
  const proposals = state.rounds.flatMap(({ latestRows }, roundIndex) => {
    const firstBuses = listLatestFirstBuses(state, context.boardingCalls.all, roundIndex, MAX_MINUTES);
    return firstBuses.map(({ call, row, departureMinutes }): Proposal => {
      // The trace records only the latest run of a call.
      if (row !== latestRows[call]) return { departureMinutes, arrivalMinutes: MIN_MINUTES, runs: null };
      const { endMinutes, runs } = readLabel(labels, roundIndex, call);
      return { departureMinutes, arrivalMinutes: endMinutes, runs };
    });
  });
  return proposals.sort(compareLatestDepartures)[0] ?? null;
}

/** Proposes the earliest arrival at `context.alightingCalls`, with the fewest buses and the latest departure. */
export function proposeEarliestArrival(labels: OneToAllLabels, context: PathContext): Proposal | null {
  const { network, alightingCalls } = context;
  let best: (Proposal & { transferCount: number }) | null = null;
  for (const [roundIndex, { latestRows, departureBound }] of labels.state.rounds.entries()) {
    for (const { call, link } of alightingCalls.all) {
      const mirroredCall = mirrorCall(network, call);
      if (latestRows[mirroredCall] === NO_ROW) continue;
      const arrivalMinutes =
        network.arrivalMinutes[mirrorRow(network, latestRows[mirroredCall])] + link.walkMinutes;
      if (-arrivalMinutes <= departureBound || arrivalMinutes > (best?.arrivalMinutes ?? Infinity)) continue;

      const { endMinutes, runs } = readLabel(labels, roundIndex, mirroredCall);
      const times = { departureMinutes: -endMinutes, arrivalMinutes, transferCount: roundIndex };
      if (!best || compareItineraries(times, best) < 0) best = { ...times, runs: runs.reverse() };
    }
  }
  return best;
}

/** Returns null in the rare case that the proposed times belong to a duplicate that `selectPath` drops. */
export function confirmProposal(context: PathContext, proposal: Proposal): Path | null {
  const path = proposal.runs && selectPath(context, proposal.runs);
  return path && compareLatestDepartures(path, proposal) === 0 ? path : null;
}
