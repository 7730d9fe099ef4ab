import type { ItineraryDetail, Waypoint } from '../planner/types';
import { normalizeName } from '../search/tokenize';
import { getDistanceMeters } from '../timetable/geometry';
import type { LocationRef } from '../timetable/locationRef';
import { getPatternCallsByStop } from '../timetable/patterns';
import { getStopGroup } from '../timetable/stopGroups';
import { defineLazyIndex, type Timetable } from '../timetable/timetable';
import type { NamedPosition, SavedPlace } from './savedItemSchemas';

/** How far a position can be corrected between versions and still denote the same stop or locality. */
const MAX_SHIFT_METERS = { stop: 400, place: 1500 };

type LocationType = LocationRef['type'];
type Candidate = NamedPosition & { id: string };

function groupByName(candidates: Candidate[]): Map<string, Candidate[]> {
  const groups = new Map<string, Candidate[]>();
  for (const candidate of candidates) {
    const nameKey = normalizeName(candidate.name);
    const group = groups.get(nameKey);
    if (group) group.push(candidate);
    else groups.set(nameKey, [candidate]);
  }
  return groups;
}

const getCandidatesByName = defineLazyIndex((timetable) => {
  const callsByStop = getPatternCallsByStop(timetable);
  const servedStops = timetable.stops.filter((_, stopIndex) => callsByStop[stopIndex].length > 0);
  return { stop: groupByName(servedStops), place: groupByName(timetable.places) };
});

/** Names are compared without accents, case or punctuation. */
export function isSameNamedPosition(
  first: NamedPosition,
  second: NamedPosition,
  type: LocationType,
): boolean {
  return (
    getDistanceMeters(first, second) <= MAX_SHIFT_METERS[type] &&
    (first.name === second.name || normalizeName(first.name) === normalizeName(second.name))
  );
}

/**
 * Finds the nearest served stop, or locality, whose name and position agree with `saved`. Ids play no part:
 * a later version can renumber a stop, or give its id to another village.
 */
export function relinkLocation(
  timetable: Timetable,
  saved: NamedPosition,
  type: LocationType,
): LocationRef | null {
  const [nearest] = (getCandidatesByName(timetable)[type].get(normalizeName(saved.name)) ?? [])
    .filter((candidate) => isSameNamedPosition(candidate, saved, type))
    .sort((first, second) => getDistanceMeters(first, saved) - getDistanceMeters(second, saved));
  return nearest ? { islandId: timetable.island.id, type, id: nearest.id } : null;
}

export function relinkSavedPlace(timetable: Timetable, place: SavedPlace): LocationRef | null {
  if (place.islandId !== timetable.island.id) return null;
  return relinkLocation(timetable, place, place.placeId === undefined ? 'stop' : 'place');
}

/** Any member of a same-name stop group matches the group. */
export function isSavedPlaceAt(timetable: Timetable, place: SavedPlace, location: LocationRef): boolean {
  const linked = relinkSavedPlace(timetable, place);
  if (linked?.type !== location.type || linked.islandId !== location.islandId) return false;
  if (linked.type === 'place') return linked.id === location.id;
  const { stopIndexes } = getStopGroup(timetable, timetable.stopIndexById.get(linked.id)!);
  return stopIndexes.some((stopIndex) => timetable.stops[stopIndex].id === location.id);
}

/**
 * Gives each stop of `snapshot` its id in `timetable`, or null when it has none, so that a stale id never
 * opens another village's stop.
 */
export function relinkSnapshot(timetable: Timetable | null, snapshot: ItineraryDetail): ItineraryDetail {
  function relinkWaypoint(waypoint: Waypoint): Waypoint {
    const location =
      timetable && waypoint.stopId !== null ? relinkLocation(timetable, waypoint, 'stop') : null;
    return { ...waypoint, stopId: location?.id ?? null };
  }
  const legs = snapshot.legs.map((leg) => ({
    ...leg,
    from: relinkWaypoint(leg.from),
    to: relinkWaypoint(leg.to),
    ...(leg.type === 'bus' && { intermediateCalls: leg.intermediateCalls.map(relinkWaypoint) }),
  }));
  return { ...snapshot, legs };
}
