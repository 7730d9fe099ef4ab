import { isWithinValidity } from '../timetable/calendar';
import type { Place, PlaceKind } from '../timetable/datasetSchema';
import type { LocationRef } from '../timetable/locationRef';
import type { Timetable } from '../timetable/timetable';
import { buildBusItinerary } from './buildItinerary';
import { getDayNetwork } from './dayNetworks';
import { listAlightingCalls, listBoardingCalls } from './endpointCalls';
import {
  createEndpoint,
  findDirectWalk,
  hasSharedStop,
  requireLocation,
  resolveEndpoints,
  type Endpoint,
} from './endpoints';
import {
  confirmProposal,
  proposeEarliestArrival,
  proposeLatestDeparture,
  searchAllBackward,
  searchAllForward,
} from './oneToAll';
import type { Path, PathContext } from './pathSelection';
import { searchPaths } from './rangeSearch';
import { compareLatestDepartures } from './ranking';
import { MAX_MINUTES } from './limits';
import type { DayTrip, DayTripItineraries, DayTripQuery } from './types';

const MIN_STAY_MINUTES = 60;

const DESTINATION_KINDS: readonly PlaceKind[] = ['town', 'village', 'sight'];

function buildItineraries(timetable: Timetable, outwardPath: Path, returnPath: Path): DayTripItineraries {
  return {
    outwardItinerary: buildBusItinerary(timetable, outwardPath),
    returnItinerary: buildBusItinerary(timetable, returnPath),
    stayMinutes: returnPath.departureMinutes - outwardPath.arrivalMinutes,
  };
}

/** Returns the earliest arrival at `destination` and the last return, or null when the stay is under an hour. */
export function planDayTrip(
  timetable: Timetable,
  query: DayTripQuery,
  destination: LocationRef,
): DayTripItineraries | null {
  const outwardEndpoints = resolveEndpoints(timetable, { origin: query.origin, destination });
  if (outwardEndpoints.isSamePlace || !isWithinValidity(query.date, timetable.island)) return null;
  const network = getDayNetwork(timetable, query.date);
  const [outwardPath] = searchPaths(timetable, network, outwardEndpoints, {
    minDepartureMinutes: query.departAfterMinutes,
    minPathCount: 1,
  });
  if (!outwardPath) return null;

  const returnEndpoints = resolveEndpoints(timetable, { origin: destination, destination: query.origin });
  const [returnPath] = searchPaths(timetable, network, returnEndpoints, {
    minDepartureMinutes: 0,
    windowStartMinutes: outwardPath.arrivalMinutes + MIN_STAY_MINUTES,
    maxArrivalMinutes: query.backByMinutes ?? MAX_MINUTES,
  }).sort(compareLatestDepartures);
  return returnPath ? buildItineraries(timetable, outwardPath, returnPath) : null;
}

function summarizeDayTrip(place: Place, itineraries: DayTripItineraries): DayTrip {
  const { outwardItinerary: outward, returnItinerary: back, stayMinutes } = itineraries;
  return {
    place,
    outwardDeparture: { minutes: outward.departureMinutes, timeSource: outward.departureTimeSource },
    outwardArrival: { minutes: outward.arrivalMinutes, timeSource: outward.arrivalTimeSource },
    returnDeparture: { minutes: back.departureMinutes, timeSource: back.departureTimeSource },
    returnArrival: { minutes: back.arrivalMinutes, timeSource: back.arrivalTimeSource },
    stayMinutes,
  };
}

/** A place that shares a stop with the origin is no day trip, although `planTrip` can ride to its centre. */
function isBusNeeded(origin: Endpoint, destination: Endpoint): boolean {
  return !hasSharedStop(origin.location, destination.location) && !findDirectWalk(origin, destination);
}

/**
 * Lists the towns, villages and sights that a bus reaches and leaves again at least an hour later, the longest
 * stay first. One forward and one backward search serve all of them.
 */
export function findDayTrips(timetable: Timetable, query: DayTripQuery): DayTrip[] {
  const origin = createEndpoint(timetable, requireLocation(timetable, query.origin));
  if (!isWithinValidity(query.date, timetable.island)) return [];
  const network = getDayNetwork(timetable, query.date);
  const startMinutes = query.departAfterMinutes;
  const endMinutes = query.backByMinutes ?? MAX_MINUTES;
  const boardingCalls = listBoardingCalls(network, origin, startMinutes);
  const alightingCalls = listAlightingCalls(network, origin);
  const outwardLabels = searchAllForward(network, boardingCalls, startMinutes, endMinutes - MIN_STAY_MINUTES);
  const returnLabels = searchAllBackward(
    network,
    alightingCalls,
    startMinutes + MIN_STAY_MINUTES,
    endMinutes,
  );
  const sharedContext = { network, transfersByPatterns: new Map() };

  function readDayTrip(ref: LocationRef): DayTripItineraries | null {
    const destination = createEndpoint(timetable, requireLocation(timetable, ref));
    if (!isBusNeeded(origin, destination)) return null;
    const outwardContext: PathContext = {
      ...sharedContext,
      boardingCalls,
      alightingCalls: listAlightingCalls(network, destination),
      minDepartureMinutes: startMinutes,
    };
    const outward = proposeEarliestArrival(outwardLabels, outwardContext);
    if (!outward) return null;
    const returnContext: PathContext = {
      ...sharedContext,
      boardingCalls: listBoardingCalls(network, destination, 0),
      alightingCalls,
      minDepartureMinutes: 0,
    };
    const back = proposeLatestDeparture(returnLabels, returnContext);
    if (!back || back.departureMinutes - outward.arrivalMinutes < MIN_STAY_MINUTES) return null;

    const outwardPath = confirmProposal(outwardContext, outward);
    const returnPath = confirmProposal(returnContext, back);
    if (!outwardPath || !returnPath) return planDayTrip(timetable, query, ref);
    return buildItineraries(timetable, outwardPath, returnPath);
  }

  return timetable.places
    .filter((place) => DESTINATION_KINDS.includes(place.kind))
    .flatMap((place) => {
      const itineraries = readDayTrip({ islandId: timetable.island.id, type: 'place', id: place.id });
      return itineraries ? [summarizeDayTrip(place, itineraries)] : [];
    })
    .sort((first, second) => second.stayMinutes - first.stayMinutes);
}
