import { addServiceDays, isWithinValidity, type ServiceDate } from '../timetable/calendar';
import { CALL_DROP_OFF, CALL_PICKUP } from '../timetable/callTable';
import type { Stop } from '../timetable/datasetSchema';
import { getDistanceMeters, type Coordinates } from '../timetable/geometry';
import type { LocationRef } from '../timetable/locationRef';
import { getPatternCallsByStop } from '../timetable/patterns';
import type { Timetable } from '../timetable/timetable';
import { buildBusItinerary, buildWalkItinerary } from './buildItinerary';
import { searchDayPaths } from './dayItineraries';
import { getDayNetwork, getNetworkKey } from './dayNetworks';
import {
  createEndpoint,
  findNearestStopIndex,
  requireLocation,
  resolveEndpoints,
  type EndpointPair,
} from './endpoints';
import type { Network } from './network';
import type { Path } from './pathSelection';
import { searchPaths } from './rangeSearch';
import { compareItineraries, compareLatestDepartures } from './ranking';
import { MIN_MINUTES } from './limits';
import type { DatedItinerary, PlanQuery, PlanResult } from './types';

export const MAX_ITINERARY_COUNT = 8;

// These affect only the speed of "arrive by", which repeats its search each time that it widens the window.
const INITIAL_WINDOW_MINUTES = 180;
const MIN_WINDOW_GROWTH_FACTOR = 1.5;
const MAX_WINDOW_GROWTH_FACTOR = 4;

/** Returns the factor by which a window with `foundCount` paths must grow to hold `pathCount`, and one to spare. */
function estimateWindowGrowth(foundCount: number, pathCount: number): number {
  const factor = (pathCount + 1) / foundCount;
  return Math.min(Math.max(factor, MIN_WINDOW_GROWTH_FACTOR), MAX_WINDOW_GROWTH_FACTOR);
}

/** Widens a window of departures before `deadlineMinutes` until it holds `pathCount` paths or the whole day. */
function searchLatestPaths(
  timetable: Timetable,
  network: Network,
  endpoints: EndpointPair,
  deadlineMinutes: number,
  pathCount: number,
): Path[] {
  let windowMinutes = INITIAL_WINDOW_MINUTES;
  for (;;) {
    const startMinutes = deadlineMinutes - windowMinutes;
    const isWholeDay = startMinutes <= 0;
    const paths = searchPaths(timetable, network, endpoints, {
      minDepartureMinutes: MIN_MINUTES,
      minArrivalMinutes: 0,
      maxArrivalMinutes: deadlineMinutes,
      windowStartMinutes: isWholeDay ? MIN_MINUTES : startMinutes,
    }).sort(compareLatestDepartures);
    if (isWholeDay || paths.length >= pathCount) return paths.slice(0, pathCount);
    windowMinutes = Math.ceil(windowMinutes * estimateWindowGrowth(paths.length, pathCount));
  }
}

function searchQueryPaths(timetable: Timetable, endpoints: EndpointPair, query: PlanQuery): Path[] {
  const network = getDayNetwork(timetable, query.date);
  const pathCount = MAX_ITINERARY_COUNT - (endpoints.directWalk ? 1 : 0);
  if (query.mode === 'arriveBy') {
    return searchLatestPaths(timetable, network, endpoints, query.timeMinutes, pathCount);
  }
  const options = { minDepartureMinutes: query.timeMinutes, minPathCount: pathCount };
  return searchPaths(timetable, network, endpoints, options).slice(0, pathCount);
}

function findNextAvailable(
  timetable: Timetable,
  endpoints: EndpointPair,
  queryDate: ServiceDate,
): DatedItinerary | null {
  const emptyNetworkKeys = new Set<string>();
  for (
    let date = addServiceDays(queryDate, 1);
    date <= timetable.island.validTo;
    date = addServiceDays(date, 1)
  ) {
    const key = getNetworkKey(timetable, date);
    if (emptyNetworkKeys.has(key)) continue;
    const [path] = searchDayPaths(timetable, endpoints, date, 1);
    if (path) return { date, itinerary: buildBusItinerary(timetable, path) };
    emptyNetworkKeys.add(key);
  }
  return null;
}

/** Prefers the stops that have a call with `callFlag`, because the user is offered a plan with the result. */
function findNearestServedStop(timetable: Timetable, position: Coordinates, callFlag: number): Stop {
  const patternCallsByStop = getPatternCallsByStop(timetable);
  const stopIndexes = [...timetable.stops.keys()];
  const servedStopIndexes = stopIndexes.filter((stopIndex) =>
    patternCallsByStop[stopIndex].some(({ pattern, callIndex }) => pattern.flags[callIndex] & callFlag),
  );
  const candidates = servedStopIndexes.length > 0 ? servedStopIndexes : stopIndexes;
  return timetable.stops[findNearestStopIndex(timetable, position, candidates)];
}

/** Returns the `noStopNearby` result for `ref`, or null when it has a stop within a walk. */
export function explainMissingStop(
  timetable: Timetable,
  ref: LocationRef,
  endpoint: 'origin' | 'destination',
): Extract<PlanResult, { status: 'noStopNearby' }> | null {
  const { location, linkByStopIndex } = createEndpoint(timetable, requireLocation(timetable, ref));
  if (linkByStopIndex.size > 0) return null;
  const nearestStop = findNearestServedStop(
    timetable,
    location,
    endpoint === 'origin' ? CALL_PICKUP : CALL_DROP_OFF,
  );
  const distanceMeters = Math.round(getDistanceMeters(location, nearestStop));
  return { status: 'noStopNearby', itineraries: [], endpoint, nearestStop, distanceMeters };
}

function explainEmptyResult(timetable: Timetable, endpoints: EndpointPair, query: PlanQuery): PlanResult {
  const missingStopResult =
    explainMissingStop(timetable, query.origin, 'origin') ??
    explainMissingStop(timetable, query.destination, 'destination');
  if (missingStopResult) return missingStopResult;

  const nextAvailable = findNextAvailable(timetable, endpoints, query.date);
  const [closestPath] =
    query.mode === 'arriveBy'
      ? searchDayPaths(timetable, endpoints, query.date, 1)
      : searchDayPaths(timetable, endpoints, query.date).sort(compareLatestDepartures);
  if (!closestPath) return { status: 'noneOnDate', itineraries: [], nextAvailable };
  const closestItinerary = buildBusItinerary(timetable, closestPath);
  return { status: 'noneAtThisTime', itineraries: [], closestItinerary, nextAvailable };
}

/** Throws when both locations are on one island and `timetable` does not have one of them. */
export function planTrip(timetable: Timetable, query: PlanQuery): PlanResult {
  if (query.origin.islandId !== query.destination.islandId) {
    return { status: 'differentIslands', itineraries: [] };
  }
  const endpoints = resolveEndpoints(timetable, query);
  if (endpoints.isSamePlace) return { status: 'samePlace', itineraries: [] };
  if (!isWithinValidity(query.date, timetable.island)) return { status: 'outsideValidity', itineraries: [] };

  const paths = searchQueryPaths(timetable, endpoints, query);
  const itineraries = paths.map((path) => buildBusItinerary(timetable, path));
  const { directWalk } = endpoints;
  if (directWalk) {
    const departureMinutes = query.timeMinutes - (query.mode === 'arriveBy' ? directWalk.walkMinutes : 0);
    itineraries.unshift(buildWalkItinerary(timetable, directWalk, departureMinutes));
  }
  if (itineraries.length === 0) return explainEmptyResult(timetable, endpoints, query);
  return { status: 'ok', itineraries: itineraries.sort(compareItineraries) };
}
