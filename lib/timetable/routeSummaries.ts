import { getIsoWeekday, getWeekdayDayType, ISO_WEEKDAYS } from './calendar';
import type { Route, Service } from './datasetSchema';
import { defineLazyIndex, type Timetable } from './timetable';

export interface RouteDirection {
  directionId: 0 | 1;
  /** The headsign and the end points are those of the trip with the most calls. */
  headsign: string;
  originName: string;
  destinationName: string;
  /** Ascending, over all services. */
  tripIndexes: number[];
}

export interface RouteSummary {
  route: Route;
  /** One entry for a one-way line, otherwise two. */
  directions: RouteDirection[];
  /** The ISO weekdays with service, ascending. Empty when the route runs only on holidays. */
  weekdays: number[];
}

/** Orders digit runs by value, so that "2" precedes "10" and "N2" precedes "N10". */
function compareNaturally(first: string, second: string): number {
  const [firstKey, secondKey] = [first, second].map((text) =>
    text.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(12, '0')),
  );
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}

/** Added dates count, because a feed without weekday rules lists every date as one. */
function listServiceWeekdays({ dayType, operatingWeekdays, exceptions }: Service): readonly number[] {
  const addedDates = operatingWeekdays ? exceptions.filter(({ added }) => added) : [];
  const addedWeekdays = addedDates.map(({ date }) => getIsoWeekday(date));
  return ISO_WEEKDAYS.filter(
    (weekday) =>
      getWeekdayDayType(weekday) === dayType &&
      ((operatingWeekdays?.includes(weekday) ?? true) || addedWeekdays.includes(weekday)),
  );
}

function createDirection({ trips, stops, calls }: Timetable, tripIndexes: number[]): RouteDirection {
  const { tripOffsets, stopIndexes } = calls;
  const countCalls = (tripIndex: number) => tripOffsets[tripIndex + 1] - tripOffsets[tripIndex];
  const longestTripIndex = tripIndexes.reduce((longest, tripIndex) =>
    countCalls(tripIndex) > countCalls(longest) ? tripIndex : longest,
  );
  return {
    directionId: trips[longestTripIndex].directionId,
    headsign: trips[longestTripIndex].headsign,
    originName: stops[stopIndexes[tripOffsets[longestTripIndex]]].name,
    destinationName: stops[stopIndexes[tripOffsets[longestTripIndex + 1] - 1]].name,
    tripIndexes,
  };
}

/** Lists the routes that have a trip, in the natural order of their short names. */
export const listRouteSummaries = defineLazyIndex((timetable): readonly RouteSummary[] => {
  const { routes, services, trips } = timetable;
  const weekdaysByServiceId = new Map(services.map((service) => [service.id, listServiceWeekdays(service)]));
  const groups = new Map(
    routes.map((route) => [
      route.id,
      { route, tripIndexesByDirection: [[], []] as number[][], serviceIds: new Set<string>() },
    ]),
  );
  trips.forEach(({ routeId, directionId, serviceId }, tripIndex) => {
    const group = groups.get(routeId)!;
    group.tripIndexesByDirection[directionId].push(tripIndex);
    group.serviceIds.add(serviceId);
  });

  return Array.from(groups.values())
    .filter(({ serviceIds }) => serviceIds.size > 0)
    .map(({ route, tripIndexesByDirection, serviceIds }) => {
      const serviceWeekdays = Array.from(serviceIds).flatMap((id) => weekdaysByServiceId.get(id)!);
      return {
        route,
        directions: tripIndexesByDirection
          .filter((tripIndexes) => tripIndexes.length > 0)
          .map((tripIndexes) => createDirection(timetable, tripIndexes)),
        weekdays: ISO_WEEKDAYS.filter((weekday) => serviceWeekdays.includes(weekday)),
      };
    })
    .sort((first, second) => compareNaturally(first.route.shortName, second.route.shortName));
});

export function findRouteSummary(timetable: Timetable, routeId: string): RouteSummary | undefined {
  return listRouteSummaries(timetable).find(({ route }) => route.id === routeId);
}
