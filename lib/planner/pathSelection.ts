import { CALL_DROP_OFF, CALL_PICKUP } from '../timetable/callTable';
import type { EndpointCalls } from './endpointCalls';
import type { StopLink } from './endpoints';
import type { DatedTrip, Network, Run } from './network';
import { MAX_MINUTES, MIN_TRANSFER_MINUTES } from './limits';
import type { Walk } from './walking';

export interface Ride extends DatedTrip {
  boardingCallIndex: number;
  alightingCallIndex: number;
}

/** An itinerary in the planner's own terms. */
export interface Path {
  originLink: StopLink;
  rides: Ride[];
  destinationLink: StopLink;
  departureMinutes: number;
  arrivalMinutes: number;
  walkMeters: number;
}

export interface PathContext {
  network: Network;
  boardingCalls: EndpointCalls;
  alightingCalls: EndpointCalls;
  /** A path that leaves earlier cannot be taken, so it does not make another one a duplicate. */
  minDepartureMinutes: number;
  /** Filled on demand, keyed by a pair of patterns. */
  transfersByPatterns: Map<number, Transfer[]>;
}

interface Transfer extends Walk {
  alightingCallIndex: number;
  boardingCallIndex: number;
}

/** The best way to board one run at one call. */
interface Boarding {
  originLink: StopLink;
  departureMinutes: number;
  walkMeters: number;
  /** The shortest transfer wait so far. */
  minWaitMinutes: number;
  callIndex: number;
  previous: Boarding | null;
  previousAlightingCallIndex: number;
}

/** Lists every transfer between the patterns of two runs, whatever the times, by ascending alighting call. */
function listTransfers({ network, transfersByPatterns }: PathContext, fromRun: Run, toRun: Run): Transfer[] {
  const { stopIndexes, flags } = network;
  const key = fromRun.firstCall * stopIndexes.length + toRun.firstCall;
  const knownTransfers = transfersByPatterns.get(key);
  if (knownTransfers) return knownTransfers;

  // A linked list per stop, because a loop calls at a stop twice. Entries are call indexes plus one.
  const firstEntries = new Int32Array(network.pickupCalls.length);
  const nextEntries = new Int32Array(toRun.callCount + 1);
  for (let entry = toRun.callCount; entry > 0; entry--) {
    const call = toRun.firstCall + entry - 1;
    if (!(flags[call] & CALL_PICKUP)) continue;
    nextEntries[entry] = firstEntries[stopIndexes[call]];
    firstEntries[stopIndexes[call]] = entry;
  }

  const transfers: Transfer[] = [];
  for (let alightingCallIndex = 1; alightingCallIndex < fromRun.callCount; alightingCallIndex++) {
    const call = fromRun.firstCall + alightingCallIndex;
    if (!(flags[call] & CALL_DROP_OFF)) continue;
    const footpaths = network.getFootpaths(stopIndexes[call]);
    for (let index = 0; index < footpaths.length; index++) {
      for (let entry = firstEntries[footpaths[index].stopIndex]; entry > 0; entry = nextEntries[entry]) {
        const { walkMeters, walkMinutes } = footpaths[index];
        transfers.push({ alightingCallIndex, boardingCallIndex: entry - 1, walkMeters, walkMinutes });
      }
    }
  }
  transfersByPatterns.set(key, transfers);
  return transfers;
}

/** Negative when `first` is better: less walking, then a later departure, then a safer transfer. */
function compareBoardings(first: Boarding, second: Boarding): number {
  return (
    first.walkMeters - second.walkMeters ||
    second.departureMinutes - first.departureMinutes ||
    second.minWaitMinutes - first.minWaitMinutes
  );
}

/** Takes boardings by call index, and returns for each call index the best one before it. */
function getBestEarlierBoardings(boardings: (Boarding | null)[]): (Boarding | null)[] {
  let best: Boarding | null = null;
  return boardings.map((boarding) => {
    const bestBefore = best;
    if (boarding && (!best || compareBoardings(boarding, best) <= 0)) best = boarding;
    return bestBefore;
  });
}

function boardFirstRun({ network, boardingCalls, minDepartureMinutes }: PathContext, run: Run) {
  const boardings = new Array<Boarding | null>(run.callCount).fill(null);
  boardingCalls.byPattern.get(run.firstCall)?.forEach(({ call, link }) => {
    const callIndex = call - run.firstCall;
    const departureMinutes = network.departureMinutes[run.firstRow + callIndex] - link.walkMinutes;
    if (departureMinutes < minDepartureMinutes) return;
    boardings[callIndex] = {
      originLink: link,
      departureMinutes,
      walkMeters: link.walkMeters,
      minWaitMinutes: MAX_MINUTES,
      callIndex,
      previous: null,
      previousAlightingCallIndex: 0,
    };
  });
  return getBestEarlierBoardings(boardings);
}

function boardNextRun(context: PathContext, fromRun: Run, fromBoardings: (Boarding | null)[], toRun: Run) {
  const { arrivalMinutes, departureMinutes } = context.network;
  const boardings = new Array<Boarding | null>(toRun.callCount).fill(null);
  const transfers = listTransfers(context, fromRun, toRun);
  for (let index = 0; index < transfers.length; index++) {
    const transfer = transfers[index];
    const previous = fromBoardings[transfer.alightingCallIndex];
    if (!previous) continue;
    const callIndex = transfer.boardingCallIndex;
    const readyMinutes =
      arrivalMinutes[fromRun.firstRow + transfer.alightingCallIndex] + transfer.walkMinutes;
    const waitMinutes = departureMinutes[toRun.firstRow + callIndex] - readyMinutes;
    if (waitMinutes < MIN_TRANSFER_MINUTES) continue;

    const best = boardings[callIndex];
    const walkMeters = previous.walkMeters + transfer.walkMeters;
    if (best && best.walkMeters < walkMeters) continue;
    const boarding = {
      originLink: previous.originLink,
      departureMinutes: previous.departureMinutes,
      walkMeters,
      minWaitMinutes: Math.min(previous.minWaitMinutes, waitMinutes),
      callIndex,
      previous,
      previousAlightingCallIndex: transfer.alightingCallIndex,
    };
    if (!best || compareBoardings(boarding, best) <= 0) boardings[callIndex] = boarding;
  }
  return getBestEarlierBoardings(boardings);
}

function listRides(runs: Run[], boarding: Boarding, alightingCallIndex: number): Ride[] {
  const { tripIndex, dayOffset } = runs[runs.length - 1];
  const { previous, previousAlightingCallIndex, callIndex: boardingCallIndex } = boarding;
  const rides = previous ? listRides(runs.slice(0, -1), previous, previousAlightingCallIndex) : [];
  rides.push({ tripIndex, dayOffset, boardingCallIndex, alightingCallIndex });
  return rides;
}

/** Returns when `run` first reaches one of the destination's own stops from `minCallIndex` on, or `MAX_MINUTES`. */
export function findDestinationStopArrival(context: PathContext, run: Run, minCallIndex: number): number {
  const calls = context.alightingCalls.byPattern.get(run.firstCall);
  if (!calls) return MAX_MINUTES;
  return calls.reduce((minutes, { call, link }) => {
    const callIndex = call - run.firstCall;
    if (link.walkMeters > 0 || callIndex < minCallIndex) return minutes;
    return Math.min(minutes, context.network.arrivalMinutes[run.firstRow + callIndex]);
  }, MAX_MINUTES);
}

/**
 * Paths that ride the same `runs` are duplicates. Returns the one to keep: the earliest arrival, then the least
 * walking, then the latest departure. Returns null when `runs` do not connect the endpoints, hold one run twice,
 * only lead back to the stop where they started, or reach the destination no later without the last of them.
 */
export function selectPath(context: PathContext, runs: Run[]): Path | null {
  if (runs.some((run, index) => runs.indexOf(run) !== index)) return null;
  let boardings = boardFirstRun(context, runs[0]);
  let earlierBusArrivalMinutes = MAX_MINUTES;
  for (let index = 1; index < runs.length; index++) {
    const minCallIndex = boardings.findIndex(Boolean);
    if (minCallIndex < 0) return null;
    const minutes = findDestinationStopArrival(context, runs[index - 1], minCallIndex);
    earlierBusArrivalMinutes = Math.min(earlierBusArrivalMinutes, minutes);
    boardings = boardNextRun(context, runs[index - 1], boardings, runs[index]);
  }

  const lastRun = runs[runs.length - 1];
  let best: Path | null = null;
  for (const { call, link } of context.alightingCalls.byPattern.get(lastRun.firstCall) ?? []) {
    const callIndex = call - lastRun.firstCall;
    const boarding = boardings[callIndex];
    if (!boarding) continue;
    const arrivalMinutes = context.network.arrivalMinutes[lastRun.firstRow + callIndex] + link.walkMinutes;
    const { originLink, departureMinutes } = boarding;
    const walkMeters = boarding.walkMeters + link.walkMeters;
    const order = best
      ? arrivalMinutes - best.arrivalMinutes ||
        walkMeters - best.walkMeters ||
        best.departureMinutes - departureMinutes
      : 0;
    // Alighting calls descend, so a tie goes to the earlier call, which is a locality's more central stop.
    if (order > 0) continue;
    const rides = listRides(runs, boarding, callIndex);
    best = { originLink, rides, destinationLink: link, departureMinutes, arrivalMinutes, walkMeters };
  }
  if (!best || best.originLink.stopIndex === best.destinationLink.stopIndex) return null;
  return best.arrivalMinutes < earlierBusArrivalMinutes ? best : null;
}
