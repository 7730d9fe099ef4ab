import { getTimeSource } from '../timetable/callTable';
import { MINUTES_PER_DAY } from '../timetable/clockTime';
import type { TimeSource } from '../timetable/datasetSchema';
import type { ResolvedLocation } from '../timetable/resolveLocation';
import type { Timetable } from '../timetable/timetable';
import { requireLocation } from './endpoints';
import { parseItineraryId } from './itineraryId';
import { getDatedTrip } from './transfers';
import type { BusLeg, DayQuery, Itinerary, ItineraryDetail, Leg, LegDetail, Waypoint } from './types';

function describeBusLeg(timetable: Timetable, leg: BusLeg, from: Waypoint, to: Waypoint): LegDetail {
  const { calls, stops, trips, routeById } = timetable;
  const { tripIndex, dayOffset } = getDatedTrip(timetable, leg);
  const intermediateCalls: Waypoint[] = [];
  for (let callIndex = leg.boardingCallIndex + 1; callIndex < leg.alightingCallIndex; callIndex++) {
    const row = calls.tripOffsets[tripIndex] + callIndex;
    const { id: stopId, name, lat, lon } = stops[calls.stopIndexes[row]];
    const minutes = calls.arrivalMinutes[row] + dayOffset * MINUTES_PER_DAY;
    intermediateCalls.push({ stopId, name, lat, lon, minutes, timeSource: getTimeSource(calls, row) });
  }
  const { id, shortName, color } = routeById.get(leg.routeId)!;
  const { headsign } = trips[tripIndex];
  return { type: 'bus', from, to, route: { id, shortName, color }, headsign, intermediateCalls };
}

/** A walk or a transfer starts or ends at the time of the bus beside it. Its other times are estimated. */
function getBoundaryTimeSource(previousLeg: Leg | undefined, nextLeg: Leg | undefined): TimeSource {
  if (previousLeg?.type === 'bus') return previousLeg.arrivalTimeSource;
  return nextLeg?.type === 'bus' ? nextLeg.departureTimeSource : 'estimated';
}

/** `legs[index]` of the result describes `itinerary.legs[index]`. */
export function describeItinerary(
  timetable: Timetable,
  query: DayQuery,
  itinerary: Itinerary,
): ItineraryDetail {
  const { stops, stopIndexById } = timetable;
  const origin = requireLocation(timetable, query.origin);
  const destination = requireLocation(timetable, query.destination);

  function createWaypoint(
    stopId: string | null,
    place: ResolvedLocation,
    minutes: number,
    timeSource: TimeSource,
  ) {
    const { name, lat, lon } = stopId === null ? place : stops[stopIndexById.get(stopId)!];
    return { stopId, name, lat, lon, minutes, timeSource };
  }

  const legs = itinerary.legs.map((leg, index, allLegs): LegDetail => {
    const departureTimeSource = getBoundaryTimeSource(allLegs[index - 1], leg);
    const arrivalTimeSource = getBoundaryTimeSource(leg, allLegs[index + 1]);
    const from = createWaypoint(leg.fromStopId, origin, leg.departureMinutes, departureTimeSource);
    const to = createWaypoint(leg.toStopId, destination, leg.arrivalMinutes, arrivalTimeSource);
    if (leg.type === 'bus') return describeBusLeg(timetable, leg, from, to);
    if (leg.type === 'walk') return { type: 'walk', from, to, distanceMeters: leg.distanceMeters };
    return { type: 'transfer', from, to };
  });

  const isFallback = parseItineraryId(itinerary.id)?.startStopIndex !== null;
  return {
    originName: isFallback ? legs[0].from.name : origin.name,
    destinationName: destination.name,
    transferCount: itinerary.transferCount,
    isEstimated: itinerary.isEstimated,
    legs,
  };
}
