import type { MapSubject } from '../navigation/linkSchemas';
import type { ItineraryDetail, RouteLabel, Waypoint } from '../planner/types';
import { normalizeName } from '../search/tokenize';
import type { ServiceDate } from '../timetable/calendar';
import type { ScheduledTime } from '../timetable/clockTime';
import type { Route, Stop } from '../timetable/datasetSchema';
import { getDistanceMeters, type Coordinates } from '../timetable/geometry';
import { buildGridRows } from '../timetable/grid/gridRows';
import { findRouteSummary } from '../timetable/routeSummaries';
import { getStopGroup, listStopGroups } from '../timetable/stopGroups';
import type { Timetable } from '../timetable/timetable';

/** Includes the stop itself. */
const NEAREST_STOP_COUNT = 10;

/** What a map link asks for, resolved against a timetable. Both the free list and the full map show it. */
export type MapContent =
  | { subject: 'island' }
  // `stops` are in the order of the route's first direction.
  | { subject: 'route'; route: Route; stops: Stop[] }
  | { subject: 'stop'; stop: Stop }
  | { subject: 'itinerary'; detail: ItineraryDetail; date: ServiceDate };

export type NetworkSubject = Exclude<MapSubject, { subject: 'itinerary' }>;

export interface StopEntry extends Coordinates {
  /** Null at a place that is reached on foot. */
  stopId: string | null;
  name: string;
  /** Set in an itinerary. */
  time?: ScheduledTime;
  /** Set where an itinerary boards a bus. */
  boardedRoute?: RouteLabel;
}

/** Returns the stop that stands for the same-name group of `stopId`, or null for an unknown id. */
export function findGroupStop(timetable: Timetable, stopId: string): Stop | null {
  const stopIndex = timetable.stopIndexById.get(stopId);
  return stopIndex === undefined ? null : getStopGroup(timetable, stopIndex).stop;
}

/** Returns null when `timetable` does not have the route or stop of `link`. */
export function resolveMapContent(timetable: Timetable, link: NetworkSubject): MapContent | null {
  if (link.subject === 'island') return { subject: 'island' };
  if (link.subject === 'stop') {
    const stop = findGroupStop(timetable, link.stopId);
    return stop && { subject: 'stop', stop };
  }
  const summary = findRouteSummary(timetable, link.routeId);
  if (!summary) return null;
  const { stops } = buildGridRows(timetable, summary.directions[0].tripIndexes);
  return { subject: 'route', route: summary.route, stops };
}

/** Returns the date for a link to a stop: an itinerary's own, and otherwise none, which means today. */
export function getContentDate(content: MapContent): ServiceDate | undefined {
  return content.subject === 'itinerary' ? content.date : undefined;
}

/** Five decimals locate a stop to a metre. Map apps accept this form in any language. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

function toStopEntry({ id, name, lat, lon }: Stop): StopEntry {
  return { stopId: id, name, lat, lon };
}

function toWaypointEntry({ stopId, name, lat, lon, minutes, timeSource }: Waypoint): StopEntry {
  return { stopId, name, lat, lon, time: { minutes, timeSource } };
}

function listItineraryEntries({ legs }: ItineraryDetail): StopEntry[] {
  return legs.flatMap((leg, legIndex) => {
    if (leg.type === 'bus') {
      const laterCalls = [...leg.intermediateCalls, leg.to].map(toWaypointEntry);
      return [{ ...toWaypointEntry(leg.from), boardedRoute: leg.route }, ...laterCalls];
    }
    // Any other end of a walk or a wait is a stop of a bus leg.
    const endpoints = [
      ...(legIndex === 0 ? [leg.from] : []),
      ...(legIndex === legs.length - 1 ? [leg.to] : []),
    ];
    return endpoints.map(toWaypointEntry);
  });
}

function listSortedEntries(timetable: Timetable, getSortKey: (stop: Stop) => string | number): StopEntry[] {
  return listStopGroups(timetable)
    .map(({ stop }) => ({ stop, sortKey: getSortKey(stop) }))
    .sort((first, second) => Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey))
    .map(({ stop }) => toStopEntry(stop));
}

/** Lists an itinerary's or a route's stops in travel order, an island's by name, and a stop's neighbours by distance. */
export function listStopEntries(timetable: Timetable, content: MapContent): StopEntry[] {
  switch (content.subject) {
    case 'itinerary':
      return listItineraryEntries(content.detail);
    case 'route':
      return content.stops.map(toStopEntry);
    case 'stop':
      return listSortedEntries(timetable, (stop) => getDistanceMeters(content.stop, stop)).slice(
        0,
        NEAREST_STOP_COUNT,
      );
    case 'island':
      return listSortedEntries(timetable, ({ name }) => normalizeName(name));
  }
}
