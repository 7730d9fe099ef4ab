import type { PlaceKind } from './datasetSchema';
import type { Coordinates } from './geometry';
import type { LocationRef } from './locationRef';
import { getStopGroup } from './stopGroups';
import type { Timetable } from './timetable';

export interface ResolvedLocation extends Coordinates {
  name: string;
  kind: PlaceKind | 'stop';
  /** A stop's same-name group, or a place's listed stops. Empty for a place that lists none. */
  stopIndexes: readonly number[];
  isPositionEstimated: boolean;
}

/** Returns null when `ref` names another island, or an id that `timetable` does not have. */
export function resolveLocation(timetable: Timetable, ref: LocationRef): ResolvedLocation | null {
  if (ref.islandId !== timetable.island.id) return null;

  if (ref.type === 'stop') {
    const stopIndex = timetable.stopIndexById.get(ref.id);
    if (stopIndex === undefined) return null;
    const { name, lat, lon } = timetable.stops[stopIndex];
    const { stopIndexes } = getStopGroup(timetable, stopIndex);
    return { name, lat, lon, kind: 'stop', stopIndexes, isPositionEstimated: false };
  }

  const place = timetable.placeById.get(ref.id);
  if (!place) return null;
  const { name, lat, lon, kind, isPositionEstimated = false } = place;
  const stopIndexes = place.stopIds.map((stopId) => timetable.stopIndexById.get(stopId)!);
  return { name, lat, lon, kind, stopIndexes, isPositionEstimated };
}
