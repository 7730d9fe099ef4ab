import type { Href } from 'expo-router';

import type { DayQuery, DayTripQuery, PlanQuery } from '../planner/types';
import type { ServiceDate } from '../timetable/calendar';
import type { Departure } from '../timetable/departures';
import { formatLocationKey, type LocationRef } from '../timetable/locationRef';
import type { SearchTarget } from './linkSchemas';

// Each function builds the link that the matching schema in linkSchemas.ts parses.

function formatDayQuery({ origin, destination, date }: DayQuery) {
  return { from: formatLocationKey(origin), to: formatLocationKey(destination), date };
}

function formatPlanQuery(query: PlanQuery) {
  return { ...formatDayQuery(query), time: String(query.timeMinutes), mode: query.mode };
}

/** `isReturn` marks the way back of a trip, for which the screen offers no further return. */
export function formatResultsParams(query: PlanQuery, { isReturn = false } = {}) {
  return { ...formatPlanQuery(query), isReturn: String(isReturn) };
}

export function createSearchLink(target: SearchTarget): Href {
  return { pathname: '/search', params: target };
}

export function createResultsLink(query: PlanQuery, options?: { isReturn?: boolean }): Href {
  return { pathname: '/results', params: formatResultsParams(query, options) };
}

export function createItineraryLink(
  query: PlanQuery,
  itineraryId: string,
  options?: { isReturn?: boolean },
): Href {
  return { pathname: '/itinerary', params: { ...formatResultsParams(query, options), itineraryId } };
}

/** `legIndex` is the bus leg whose alighting stop the card shows. */
export function createDriverCardLink(query: PlanQuery, itineraryId: string, legIndex: number): Href {
  return {
    pathname: '/driver',
    params: { ...formatPlanQuery(query), itineraryId, legIndex: String(legIndex) },
  };
}

export function createSavedTripLink(savedTripId: string): Href {
  return { pathname: '/saved-trip', params: { savedTripId } };
}

export function createRouteLink(islandId: string, routeId: string): Href {
  return { pathname: '/routes/detail', params: { islandId, routeId } };
}

/** Opens Route detail above the current screen, without the tab bar, on the timetable of `departure`. */
export function createDepartureRouteLink({ route, directionId, serviceDate }: Departure): Href {
  return {
    pathname: '/route',
    params: {
      islandId: route.islandId,
      routeId: route.id,
      directionId: String(directionId),
      date: serviceDate,
    },
  };
}

/** Without `date`, the screen shows today. */
export function createStopLink(islandId: string, stopId: string, date?: ServiceDate): Href {
  return { pathname: '/stop', params: { islandId, stopId, ...(date && { date }) } };
}

export function createDayTripsLink(origin: LocationRef, date: ServiceDate): Href {
  return { pathname: '/day-trips', params: { from: formatLocationKey(origin), date } };
}

export function createDayTripLink(query: DayTripQuery, destination: LocationRef): Href {
  const deadline = query.backByMinutes === null ? {} : { backBy: String(query.backByMinutes) };
  const params = {
    ...formatDayQuery({ ...query, destination }),
    time: String(query.departAfterMinutes),
    ...deadline,
  };
  return { pathname: '/day-trip', params };
}

export function createIslandMapLink(islandId: string): Href {
  return { pathname: '/map', params: { subject: 'island', islandId } };
}

export function createRouteMapLink(islandId: string, routeId: string): Href {
  return { pathname: '/map', params: { subject: 'route', islandId, routeId } };
}

export function createStopMapLink(islandId: string, stopId: string): Href {
  return { pathname: '/map', params: { subject: 'stop', islandId, stopId } };
}

export function createItineraryMapLink(query: PlanQuery, itineraryId: string): Href {
  return { pathname: '/map', params: { subject: 'itinerary', ...formatPlanQuery(query), itineraryId } };
}
