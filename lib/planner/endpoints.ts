import { getDistanceMeters, type Coordinates } from '../timetable/geometry';
import { formatLocationKey, isSameLocation, type LocationRef } from '../timetable/locationRef';
import { resolveLocation, type ResolvedLocation } from '../timetable/resolveLocation';
import type { Timetable } from '../timetable/timetable';
import type { DayQuery } from './types';
import { getFootpathGetter, listFootpaths, measureWalk, NO_WALK, type Walk } from './walking';

/** Where a walk from or to an endpoint starts or ends. */
export interface Anchor {
  /** Null at the position of a place that lists no stop. */
  stopIndex: number | null;
  position: Coordinates;
}

/** A stop at which an itinerary can board its first bus or leave its last. */
export interface StopLink extends Walk {
  stopIndex: number;
  anchor: Anchor;
  /** A trip is boarded or left at its link of the lowest rank. Only a locality's links differ in rank. */
  rank: number;
}

/** An origin or a destination. */
export interface Endpoint {
  location: ResolvedLocation;
  anchors: Anchor[];
  linkByStopIndex: Map<number, StopLink>;
}

export interface EndpointWalk extends Walk {
  from: Anchor;
  to: Anchor;
}

export interface EndpointPair {
  origin: Endpoint;
  destination: Endpoint;
  isSamePlace: boolean;
  /** The walk from the origin to the destination, when they are within one. */
  directWalk: EndpointWalk | null;
}

/** Throws when `timetable` does not have `ref`. */
export function requireLocation(timetable: Timetable, ref: LocationRef): ResolvedLocation {
  const location = resolveLocation(timetable, ref);
  if (location) return location;
  throw new Error(
    `Location "${formatLocationKey(ref)}" is not in the timetable of "${timetable.island.id}".`,
  );
}

export function getStopRef({ island, stops }: Timetable, stopIndex: number): LocationRef {
  return { islandId: island.id, type: 'stop', id: stops[stopIndex].id };
}

export function findNearestStopIndex(
  { stops }: Timetable,
  position: Coordinates,
  stopIndexes: readonly number[],
): number {
  const distances = stopIndexes.map((stopIndex) => getDistanceMeters(position, stops[stopIndex]));
  return stopIndexes[distances.indexOf(distances.reduce((first, second) => Math.min(first, second)))];
}

function isLocality({ kind, stopIndexes }: ResolvedLocation): boolean {
  return kind !== 'stop' && stopIndexes.length > 0;
}

/** A locality's walks to a bus start at its central stop, so that its outer stops do not widen it further. */
function listAnchors(timetable: Timetable, location: ResolvedLocation): Anchor[] {
  if (location.stopIndexes.length === 0) {
    return location.isPositionEstimated ? [] : [{ stopIndex: null, position: location }];
  }
  const stopIndexes = isLocality(location)
    ? [findNearestStopIndex(timetable, location, location.stopIndexes)]
    : location.stopIndexes;
  return stopIndexes.map((stopIndex) => ({ stopIndex, position: timetable.stops[stopIndex] }));
}

export function createEndpoint(timetable: Timetable, location: ResolvedLocation): Endpoint {
  const anchors = listAnchors(timetable, location);
  const linkByStopIndex = new Map<number, StopLink>();
  const addLink = (stopIndex: number, { walkMeters, walkMinutes }: Walk, anchor: Anchor, rank: number) => {
    if (walkMeters >= (linkByStopIndex.get(stopIndex)?.walkMeters ?? Infinity)) return;
    linkByStopIndex.set(stopIndex, { stopIndex, walkMeters, walkMinutes, anchor, rank });
  };

  for (const stopIndex of location.stopIndexes) {
    const position = timetable.stops[stopIndex];
    const rank = isLocality(location) ? getDistanceMeters(location, position) : 0;
    addLink(stopIndex, NO_WALK, { stopIndex, position }, rank);
  }
  const walkRank = isLocality(location) ? Infinity : 0;
  for (const anchor of anchors) {
    const footpaths =
      anchor.stopIndex === null
        ? listFootpaths(timetable, anchor.position)
        : getFootpathGetter(timetable)(anchor.stopIndex);
    footpaths.forEach((footpath) => addLink(footpath.stopIndex, footpath, anchor, walkRank));
  }
  return { location, anchors, linkByStopIndex };
}

function listSharedStops(first: ResolvedLocation, second: ResolvedLocation): number[] {
  return first.stopIndexes.filter((stopIndex) => second.stopIndexes.includes(stopIndex));
}

export function hasSharedStop(first: ResolvedLocation, second: ResolvedLocation): boolean {
  return listSharedStops(first, second).length > 0;
}

function listOwnStops({ linkByStopIndex }: Endpoint): Anchor[] {
  return [...linkByStopIndex.values()].filter((link) => link.walkMeters === 0).map((link) => link.anchor);
}

/**
 * Finds the shortest walk from one endpoint's anchor to an anchor or a stop of the other. Without it, a bus
 * could ride out and back to a stop that was within a walk. Two outer stops do not make localities neighbours.
 */
export function findDirectWalk(origin: Endpoint, destination: Endpoint): EndpointWalk | null {
  const walks: EndpointWalk[] = [];
  function addWalks(fromAnchors: Anchor[], toAnchors: Anchor[]): void {
    for (const from of fromAnchors) {
      for (const to of toAnchors) {
        const walk = measureWalk(from.position, to.position);
        if (walk) walks.push({ ...walk, from, to });
      }
    }
  }
  addWalks(origin.anchors, destination.anchors);
  if (isLocality(destination.location)) addWalks(origin.anchors, listOwnStops(destination));
  if (isLocality(origin.location)) addWalks(listOwnStops(origin), destination.anchors);
  return walks.sort((first, second) => first.walkMeters - second.walkMeters)[0] ?? null;
}

/**
 * A locality keeps its central stop, and the stops that are farther than it from `sharedStopIndexes`. A nearer
 * one would answer "from the edge of the town to the town" with a walk or a ride to the next stop.
 */
function narrowLocality(
  timetable: Timetable,
  location: ResolvedLocation,
  sharedStopIndexes: readonly number[],
): ResolvedLocation {
  if (!isLocality(location)) return location;
  const { stops } = timetable;
  const getSharedStopMeters = (stopIndex: number) =>
    getDistanceMeters(
      stops[stopIndex],
      stops[findNearestStopIndex(timetable, stops[stopIndex], sharedStopIndexes)],
    );
  const centralStopIndex = findNearestStopIndex(timetable, location, location.stopIndexes);
  const centralStopMeters = getSharedStopMeters(centralStopIndex);
  const stopIndexes = location.stopIndexes.filter(
    (stopIndex) => stopIndex === centralStopIndex || getSharedStopMeters(stopIndex) > centralStopMeters,
  );
  return { ...location, stopIndexes };
}

/** When the two share a stop, such as a town and a stop on its edge, a locality is narrowed first. */
export function resolveEndpoints(
  timetable: Timetable,
  query: Pick<DayQuery, 'origin' | 'destination'>,
): EndpointPair {
  let from = requireLocation(timetable, query.origin);
  let to = requireLocation(timetable, query.destination);
  const sharedStopIndexes = listSharedStops(from, to);
  if (sharedStopIndexes.length > 0) {
    from = narrowLocality(timetable, from, sharedStopIndexes);
    to = narrowLocality(timetable, to, sharedStopIndexes);
  }
  const origin = createEndpoint(timetable, from);
  const destination = createEndpoint(timetable, to);
  const isSamePlace = isSameLocation(query.origin, query.destination) || hasSharedStop(from, to);
  return { origin, destination, isSamePlace, directWalk: findDirectWalk(origin, destination) };
}
