import { addServiceDays, isWithinValidity, type ServiceDate } from '../timetable/calendar';
import { getHolidayLabel } from '../timetable/serviceCalendar';
import type { Timetable } from '../timetable/timetable';
import { buildBusItinerary } from './buildItinerary';
import { getDayNetwork, getNetworkKey } from './dayNetworks';
import { resolveEndpoints, type EndpointPair } from './endpoints';
import type { Path } from './pathSelection';
import { searchPaths } from './rangeSearch';
import { compareLatestDepartures } from './ranking';
import { MIN_TRANSFER_MINUTES } from './limits';
import type { DayQuery, DaySummary, Itinerary } from './types';

/** Lists the paths that leave on `date` or on one of its night trips. */
export function searchDayPaths(
  timetable: Timetable,
  endpoints: EndpointPair,
  date: ServiceDate,
  minPathCount?: number,
): Path[] {
  if (endpoints.isSamePlace || !isWithinValidity(date, timetable.island)) return [];
  const network = getDayNetwork(timetable, date);
  return searchPaths(timetable, network, endpoints, { minDepartureMinutes: 0, minPathCount });
}

/** Lists the whole date's bus itineraries, in the order of `planTrip`. */
export function listDayItineraries(timetable: Timetable, query: DayQuery): Itinerary[] {
  const paths = searchDayPaths(timetable, resolveEndpoints(timetable, query), query.date);
  return paths.map((path) => buildBusItinerary(timetable, path));
}

/** Summarizes the `dayCount` dates from `query.date`, without those outside the validity window. */
export function listDaySummaries(timetable: Timetable, query: DayQuery, dayCount: number): DaySummary[] {
  const endpoints = resolveEndpoints(timetable, query);
  const countByNetworkKey = new Map<string, number>();
  return Array.from({ length: dayCount }, (_, dayOffset) => addServiceDays(query.date, dayOffset))
    .filter((date) => isWithinValidity(date, timetable.island))
    .map((date) => {
      const key = getNetworkKey(timetable, date);
      const itineraryCount = countByNetworkKey.get(key) ?? searchDayPaths(timetable, endpoints, date).length;
      countByNetworkKey.set(key, itineraryCount);
      return { date, itineraryCount, holidayLabel: getHolidayLabel(timetable, date) };
    });
}

/**
 * Lists the date's bus itineraries from `query.destination` back to `query.origin`, in departure order.
 * Of those that leave in the same minute, only the earliest arrival is listed.
 */
export function findReturnItineraries(timetable: Timetable, query: DayQuery): Itinerary[] {
  return listDayItineraries(timetable, {
    origin: query.destination,
    destination: query.origin,
    date: query.date,
  })
    .sort(compareLatestDepartures)
    .filter(({ departureMinutes }, index, sorted) => departureMinutes !== sorted[index - 1]?.departureMinutes)
    .reverse();
}

/** Selects the `returnItineraries` that leave at least a transfer time after `outwardItinerary` arrives. */
export function selectCatchableReturns(
  returnItineraries: readonly Itinerary[],
  outwardItinerary: Pick<Itinerary, 'arrivalMinutes'>,
): Itinerary[] {
  const readyMinutes = outwardItinerary.arrivalMinutes + MIN_TRANSFER_MINUTES;
  return returnItineraries.filter(({ departureMinutes }) => departureMinutes >= readyMinutes);
}

/** True when the pair has a walk-only itinerary, so that no bus is needed in either direction. */
export function isWithinWalk(timetable: Timetable, query: Pick<DayQuery, 'origin' | 'destination'>): boolean {
  return resolveEndpoints(timetable, query).directWalk !== null;
}
