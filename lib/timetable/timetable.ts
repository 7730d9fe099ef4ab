import { createCallTable, type CallTable } from './callTable';
import type { Dataset, Place, Route, Trip } from './datasetSchema';

/** A dataset in memory. Stops and trips are addressed by their index in `stops` and `trips`. */
export interface Timetable extends Omit<Dataset, 'formatVersion' | 'stopTimes'> {
  calls: CallTable;
  stopIndexById: ReadonlyMap<string, number>;
  routeById: ReadonlyMap<string, Route>;
  placeById: ReadonlyMap<string, Place>;
  /** The indexes built so far, keyed by their build function. See `defineLazyIndex`. */
  lazyIndexes: Map<unknown, unknown>;
}

/** `JSON.parse` allocates a string for each occurrence of a value, and these three repeat on every trip. */
function shareTripStrings(trips: Trip[]): Trip[] {
  const sharedStrings = new Map<string, string>();
  const shareString = (text: string) => sharedStrings.get(text) ?? sharedStrings.set(text, text).get(text)!;
  return trips.map(({ id, routeId, directionId, headsign, serviceId }) => ({
    id,
    routeId: shareString(routeId),
    directionId,
    headsign: shareString(headsign),
    serviceId: shareString(serviceId),
  }));
}

/** `dataset` must be valid. The result does not retain `dataset.stopTimes`. */
export function createTimetable(dataset: Dataset): Timetable {
  const { island, provenance, stops, places, routes, services, trips } = dataset;
  const stopIndexById = new Map(stops.map((stop, stopIndex) => [stop.id, stopIndex]));
  return {
    island,
    provenance,
    stops,
    places,
    routes,
    services,
    trips: shareTripStrings(trips),
    calls: createCallTable(dataset, stopIndexById),
    stopIndexById,
    routeById: new Map(routes.map((route) => [route.id, route])),
    placeById: new Map(places.map((place) => [place.id, place])),
    lazyIndexes: new Map(),
  };
}

/** Returns a getter that calls `buildIndex` once per timetable, on first use. */
export function defineLazyIndex<Index>(
  buildIndex: (timetable: Timetable) => Index,
): (timetable: Timetable) => Index {
  return (timetable) => {
    if (!timetable.lazyIndexes.has(buildIndex)) timetable.lazyIndexes.set(buildIndex, buildIndex(timetable));
    return timetable.lazyIndexes.get(buildIndex) as Index;
  };
}

export const getTripIndexById = defineLazyIndex(
  ({ trips }): ReadonlyMap<string, number> => new Map(trips.map((trip, tripIndex) => [trip.id, tripIndex])),
);
