import type { IslandGazetteer } from '../islands';
import type { Place, Stop } from '../timetable/datasetSchema';
import { getDistanceMeters } from '../timetable/geometry';
import { listStopGroups } from '../timetable/stopGroups';
import { defineLazyIndex, type Timetable } from '../timetable/timetable';
import type { TextDocument } from './textIndex';
import type { KnownPlaceResult, LocationResult, SearchResult } from './types';

export interface CatalogEntry<Result extends SearchResult = SearchResult> extends TextDocument {
  result: Result;
}

interface LocationEntry extends CatalogEntry<LocationResult> {
  /** The number of calls at the location's stops, over all services. */
  callCount: number;
}

/** Stops are last, so a locality precedes its same-name stop. */
const KIND_RANKS: Record<SearchResult['kind'], number> = {
  town: 0,
  airport: 1,
  port: 2,
  village: 3,
  sight: 4,
  hospital: 5,
  hamlet: 6,
  stop: 7,
};

function compareKinds(first: CatalogEntry, second: CatalogEntry): number {
  return KIND_RANKS[first.result.kind] - KIND_RANKS[second.result.kind];
}

function countCallsByStop({ stops, calls: { stopIndexes } }: Timetable): Int32Array {
  const callCounts = new Int32Array(stops.length);
  for (let row = 0; row < stopIndexes.length; row++) callCounts[stopIndexes[row]]++;
  return callCounts;
}

function findNearestPlaceName(places: readonly Place[], stop: Stop): string | null {
  let nearestName: string | null = null;
  let nearestDistanceMeters = Infinity;
  for (const place of places) {
    const distanceMeters = getDistanceMeters(stop, place);
    if (distanceMeters < nearestDistanceMeters && place.name !== stop.name) {
      nearestName = place.name;
      nearestDistanceMeters = distanceMeters;
    }
  }
  return nearestName;
}

/** Lists a timetable's places and stop groups by kind, and the most served first within a kind. */
export const getLocationCatalog = defineLazyIndex((timetable): readonly LocationEntry[] => {
  const { island, places, stops, stopIndexById } = timetable;
  const callCounts = countCallsByStop(timetable);
  const sumCalls = (stopIndexes: number[]) => stopIndexes.reduce((sum, index) => sum + callCounts[index], 0);
  const createResult = (id: string, name: string, kind: LocationResult['kind']): LocationResult => ({
    availability: 'downloaded',
    location: { islandId: island.id, type: kind === 'stop' ? 'stop' : 'place', id },
    name,
    islandId: island.id,
    islandName: island.name,
    type: kind === 'stop' ? 'stop' : 'locality',
    kind,
    alias: null,
    nearestPlaceName: null,
  });

  const placeEntries = places.map(({ id, name, aliases, kind, stopIds }) => ({
    name,
    aliases,
    callCount: sumCalls(stopIds.map((stopId) => stopIndexById.get(stopId)!)),
    result: createResult(id, name, kind),
  }));

  const stopGroups = listStopGroups(timetable);
  const groupCountByName = new Map<string, number>();
  stopGroups.forEach(({ stop }) =>
    groupCountByName.set(stop.name, (groupCountByName.get(stop.name) ?? 0) + 1),
  );
  const stopEntries = stopGroups.map(({ stop, stopIndexes }) => {
    const result = createResult(stop.id, stop.name, 'stop');
    if (groupCountByName.get(stop.name)! > 1) result.nearestPlaceName = findNearestPlaceName(places, stop);
    const aliases = stopIndexes.flatMap((stopIndex) => stops[stopIndex].aliases);
    return { name: stop.name, aliases, callCount: sumCalls(stopIndexes), result };
  });

  return [...placeEntries, ...stopEntries].sort(
    (first, second) => compareKinds(first, second) || second.callCount - first.callCount,
  );
});

export function createKnownPlaceCatalog(island: IslandGazetteer): CatalogEntry<KnownPlaceResult>[] {
  const entries = island.knownPlaces.map(({ name, aliases, kind }): CatalogEntry<KnownPlaceResult> => ({
    name,
    aliases,
    result: {
      availability: island.covered ? 'notDownloaded' : 'notCovered',
      name,
      islandId: island.id,
      islandName: island.name,
      type: 'locality',
      kind,
      alias: null,
    },
  }));
  return entries.sort(compareKinds);
}
