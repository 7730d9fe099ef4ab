import { addServiceDays, isWithinValidity, type ServiceDate } from '../timetable/calendar';
import { CALL_DROP_OFF, CALL_PICKUP } from '../timetable/callTable';
import { getActiveServiceIds } from '../timetable/serviceCalendar';
import type { Timetable } from '../timetable/timetable';
import { buildBusItinerary, buildBusLeg, buildWalkItinerary, measureTransferWalk } from './buildItinerary';
import { getStopRef, resolveEndpoints, type EndpointPair } from './endpoints';
import { parseItineraryId, type ItineraryKey } from './itineraryId';
import type { Ride } from './pathSelection';
import { MIN_TRANSFER_MINUTES } from './limits';
import type { DayQuery, Itinerary } from './types';

function isScheduledRide(timetable: Timetable, date: ServiceDate, ride: Ride): boolean {
  const { tripIndex, dayOffset, boardingCallIndex, alightingCallIndex } = ride;
  const { tripOffsets, flags } = timetable.calls;
  if (tripIndex >= timetable.trips.length) return false;
  const firstRow = tripOffsets[tripIndex];
  return (
    boardingCallIndex < alightingCallIndex &&
    firstRow + alightingCallIndex < tripOffsets[tripIndex + 1] &&
    (flags[firstRow + boardingCallIndex] & CALL_PICKUP) !== 0 &&
    (flags[firstRow + alightingCallIndex] & CALL_DROP_OFF) !== 0 &&
    getActiveServiceIds(timetable, addServiceDays(date, dayOffset)).has(timetable.trips[tripIndex].serviceId)
  );
}

function rebuildBusItinerary(
  timetable: Timetable,
  { origin, destination }: EndpointPair,
  date: ServiceDate,
  { rides, startStopIndex }: ItineraryKey,
): Itinerary | null {
  if (!rides.every((ride) => isScheduledRide(timetable, date, ride))) return null;
  const legs = rides.map((ride) => buildBusLeg(timetable, ride));
  for (let index = 1; index < legs.length; index++) {
    const walk = measureTransferWalk(timetable, legs[index - 1], legs[index]);
    const gapMinutes = legs[index].departureMinutes - legs[index - 1].arrivalMinutes;
    if (!walk || gapMinutes < walk.walkMinutes + MIN_TRANSFER_MINUTES) return null;
  }
  const { stopIndexById } = timetable;
  const originLink = origin.linkByStopIndex.get(stopIndexById.get(legs[0].fromStopId)!);
  const destinationLink = destination.linkByStopIndex.get(stopIndexById.get(legs[legs.length - 1].toStopId)!);
  if (!originLink || !destinationLink) return null;
  return buildBusItinerary(timetable, { originLink, rides, destinationLink }, startStopIndex);
}

/**
 * Rebuilds, without a search, any itinerary that the planner gave for the date and locations of `query`.
 * `itineraryId` can come from a link, so the result is null unless it names buses that run and connect.
 */
export function findItinerary(timetable: Timetable, query: DayQuery, itineraryId: string): Itinerary | null {
  const key = parseItineraryId(itineraryId);
  if (!key || !isWithinValidity(query.date, timetable.island)) return null;
  const { startStopIndex, departureMinutes } = key;
  if (query.origin.islandId !== query.destination.islandId) return null;
  if (startStopIndex !== null && startStopIndex >= timetable.stops.length) return null;

  const origin = startStopIndex === null ? query.origin : getStopRef(timetable, startStopIndex);
  const endpoints = resolveEndpoints(timetable, { origin, destination: query.destination });
  if (endpoints.isSamePlace) return null;
  const { directWalk } = endpoints;
  const itinerary =
    key.rides.length > 0
      ? rebuildBusItinerary(timetable, endpoints, query.date, key)
      : directWalk && buildWalkItinerary(timetable, directWalk, departureMinutes, startStopIndex);
  return itinerary?.id === itineraryId ? itinerary : null;
}
