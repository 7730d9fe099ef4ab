import type { Timetable } from '../timetable/timetable';
import { forEachArrivalMinute, type Arrival } from './arrivalQueue';
import { listAlightingCalls, listBoardingCalls, tightenDepartureBound } from './endpointCalls';
import type { EndpointPair } from './endpoints';
import { listLatestFirstBuses, listRunSequences, type FirstBus } from './labelledRuns';
import { MAX_MINUTES, MIN_MINUTES } from './limits';
import type { DatedTrip, Network, Run } from './network';
import { measureOriginReaches } from './originReach';
import { findDestinationStopArrival, selectPath, type Path, type PathContext } from './pathSelection';
import { addArrival, createRaptorState, type RaptorState } from './raptor';

export interface SearchOptions {
  /** Applies before duplicates are removed. See `PathContext`. */
  minDepartureMinutes: number;
  minArrivalMinutes?: number;
  maxArrivalMinutes?: number;
  /** Leaves out the results that depart earlier, without changing the others. */
  windowStartMinutes?: number;
  /** Ends the search after the minute of arrival in which it has this many paths. */
  minPathCount?: number;
  excludedTrip?: DatedTrip;
}

interface Search {
  timetable: Timetable;
  context: PathContext;
  state: RaptorState;
  excludedTrip: DatedTrip | undefined;
}

/** Breaks a tie in departure, arrival and transfers: less walking, then lower trip ids. */
function isBetterTiedPath({ trips }: Timetable, path: Path, other: Path): boolean {
  if (path.walkMeters !== other.walkMeters) return path.walkMeters < other.walkMeters;
  for (let index = 0; index < path.rides.length; index++) {
    const tripId = trips[path.rides[index].tripIndex].id;
    const otherTripId = trips[other.rides[index].tripIndex].id;
    if (tripId !== otherTripId) return tripId < otherTripId;
  }
  return false;
}

/**
 * The labels only propose run sequences. `selectPath` decides where each one is boarded and left, and a
 * sequence counts only when that gives the proposed departure and arrival.
 */
function findBestPath(search: Search, firstBuses: FirstBus[], busCount: number, arrivalMinutes: number) {
  const { timetable, context, state, excludedTrip } = search;
  const isExcluded = ({ tripIndex, dayOffset }: DatedTrip) =>
    tripIndex === excludedTrip?.tripIndex && dayOffset === excludedTrip.dayOffset;
  // `selectPath` would reject each continuation. After a night bus there are thousands: one per later bus.
  const isAtDestination = (run: Run, boardingRow: number) =>
    findDestinationStopArrival(context, run, boardingRow - run.firstRow + 1) <= arrivalMinutes;

  let best: Path | null = null;
  for (const { row, departureMinutes } of firstBuses) {
    for (const runs of listRunSequences(state, row, busCount, isAtDestination)) {
      const path = runs.some(isExcluded) ? null : selectPath(context, runs);
      if (path?.departureMinutes !== departureMinutes || path.arrivalMinutes !== arrivalMinutes) continue;
      if (!best || isBetterTiedPath(timetable, path, best)) best = path;
    }
  }
  return best;
}

/** Returns the path of `busCount` buses that arrives at `arrivalMinutes` and leaves last, after the bound. */
function findLatestPath(search: Search, busCount: number, arrivalMinutes: number): Path | null {
  const { state, context } = search;
  let firstBuses = listLatestFirstBuses(state, context.boardingCalls.all, busCount - 1, MAX_MINUTES);
  // An unconfirmed departure stays on offer, because a later arrival can confirm it.
  state.rounds[busCount - 1].isOriginImproved = firstBuses.length > 0;
  while (firstBuses.length > 0) {
    const path = findBestPath(search, firstBuses, busCount, arrivalMinutes);
    if (path) return path;
    firstBuses = listLatestFirstBuses(
      state,
      context.boardingCalls.all,
      busCount - 1,
      firstBuses[0].departureMinutes,
    );
  }
  return null;
}

/**
 * Lists the paths that are neither duplicates nor dominated, by arrival and then by transfers. A path takes
 * no longer than the direct walk, when there is one.
 */
export function searchPaths(
  timetable: Timetable,
  network: Network,
  { origin, destination, directWalk }: EndpointPair,
  options: SearchOptions,
): Path[] {
  const { minDepartureMinutes, minArrivalMinutes = MIN_MINUTES, maxArrivalMinutes = MAX_MINUTES } = options;
  const { windowStartMinutes = minDepartureMinutes, minPathCount = Infinity, excludedTrip } = options;
  const context: PathContext = {
    network,
    boardingCalls: listBoardingCalls(network, origin, minDepartureMinutes),
    alightingCalls: listAlightingCalls(network, destination),
    minDepartureMinutes,
    transfersByPatterns: new Map(),
  };
  const boardingCalls = context.boardingCalls.all;
  const initialBound = tightenDepartureBound(network, boardingCalls, windowStartMinutes - 1);
  const reaches = measureOriginReaches(network, boardingCalls);
  const state = createRaptorState(network, reaches, { departureBound: initialBound, hasTrace: false });
  const search = { timetable, context, state, excludedTrip };
  const { rounds } = state;
  const maxDurationMinutes = directWalk?.walkMinutes ?? MAX_MINUTES;
  const paths: Path[] = [];

  function visitArrivals(minutes: number, arrivals: Arrival[]): boolean {
    const { arrivalCount } = state;
    for (let index = 0; index < arrivals.length; index++) {
      addArrival(state, arrivals[index].endpointCall.call, arrivals[index].row);
    }
    if (state.arrivalCount === arrivalCount) return true;

    let departureBound = minutes - maxDurationMinutes - 1;
    for (let roundIndex = 0; roundIndex < rounds.length; roundIndex++) {
      const round = rounds[roundIndex];
      if (round.departureBound < departureBound) round.departureBound = departureBound;
      const path = round.isOriginImproved && findLatestPath(search, roundIndex + 1, minutes);
      if (!path) continue;
      paths.push(path);
      // No path still to be found arrives earlier, so this one dominates all that leave no later with no fewer buses.
      departureBound = round.departureBound = tightenDepartureBound(
        network,
        boardingCalls,
        path.departureMinutes,
      );
    }
    return paths.length < minPathCount;
  }

  const startMinutes = Math.max(initialBound + 1, minArrivalMinutes);
  forEachArrivalMinute(network, context.alightingCalls.all, startMinutes, maxArrivalMinutes, visitArrivals);
  return paths;
}
