import {
  EARTH_RADIUS_METERS,
  getDistanceMeters,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from '../timetable/geometry';
import { defineLazyIndex, type Timetable } from '../timetable/timetable';

const DETOUR_FACTOR = 1.3;
const MAX_WALK_METERS = 800;
/** 4.5 km/h. */
const WALK_METERS_PER_MINUTE = 75;

/** Bounds the haversine distance of a walk, with a margin for the flat approximation of longitude. */
const MAX_WALK_DEGREES = (1.01 * MAX_WALK_METERS) / DETOUR_FACTOR / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE;

export interface Walk {
  /** Rounded up to whole meters. Zero only when there is no walk. */
  walkMeters: number;
  walkMinutes: number;
}

export interface Footpath extends Walk {
  stopIndex: number;
}

export const NO_WALK: Walk = { walkMeters: 0, walkMinutes: 0 };

/** Returns null when the positions are farther apart than the longest walk. */
export function measureWalk(from: Coordinates, to: Coordinates): Walk | null {
  const meters = getDistanceMeters(from, to) * DETOUR_FACTOR;
  if (meters > MAX_WALK_METERS) return null;
  return { walkMeters: Math.ceil(meters) || 1, walkMinutes: Math.ceil(meters / WALK_METERS_PER_MINUTE) };
}

function getLatitudeBand(position: Coordinates): number {
  return Math.floor(position.lat / MAX_WALK_DEGREES);
}

const getStopIndexesByBand = defineLazyIndex(({ stops }) => {
  const stopIndexesByBand = new Map<number, number[]>();
  stops.forEach((stop, stopIndex) => {
    const band = getLatitudeBand(stop);
    const stopIndexes = stopIndexesByBand.get(band);
    if (stopIndexes) stopIndexes.push(stopIndex);
    else stopIndexesByBand.set(band, [stopIndex]);
  });
  return stopIndexesByBand;
});

/** Lists the stops within a walk of `position`, nearest first. The walk from a stop to itself is zero. */
export function listFootpaths(timetable: Timetable, position: Coordinates): Footpath[] {
  const { stops } = timetable;
  const stopIndexesByBand = getStopIndexesByBand(timetable);
  const maxLongitudeDegrees = MAX_WALK_DEGREES / Math.cos(position.lat * RADIANS_PER_DEGREE);
  const minLon = position.lon - maxLongitudeDegrees;
  const maxLon = position.lon + maxLongitudeDegrees;
  const centreBand = getLatitudeBand(position);

  const footpaths: Footpath[] = [];
  for (let band = centreBand - 1; band <= centreBand + 1; band++) {
    const stopIndexes = stopIndexesByBand.get(band) ?? [];
    for (let index = 0; index < stopIndexes.length; index++) {
      const stopIndex = stopIndexes[index];
      const stop = stops[stopIndex];
      if (stop.lon < minLon || stop.lon > maxLon) continue;
      const walk = stop === position ? NO_WALK : measureWalk(position, stop);
      if (walk) footpaths.push({ stopIndex, walkMeters: walk.walkMeters, walkMinutes: walk.walkMinutes });
    }
  }
  return footpaths.sort((first, second) => first.walkMeters - second.walkMeters);
}

/** Returns the footpaths of a stop, nearest first. The first one leads to the stop itself. */
export type FootpathGetter = (stopIndex: number) => readonly Footpath[];

/** Each stop's footpaths are measured on first use, because one query visits only a part of the stops. */
export const getFootpathGetter = defineLazyIndex((timetable): FootpathGetter => {
  const footpathsByStop = new Array<Footpath[] | null>(timetable.stops.length).fill(null);
  return (stopIndex) => (footpathsByStop[stopIndex] ??= listFootpaths(timetable, timetable.stops[stopIndex]));
});
