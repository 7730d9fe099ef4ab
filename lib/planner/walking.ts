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

/** Exceeds the number of cells that circle the globe. */
const CELL_COLUMN_COUNT = 2 ** 17;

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

/** Cells are `MAX_WALK_DEGREES` square. The keys of one row of cells are consecutive. */
function getCellKey(lat: number, lon: number): number {
  return Math.floor(lat / MAX_WALK_DEGREES) * CELL_COLUMN_COUNT + Math.floor(lon / MAX_WALK_DEGREES);
}

const getStopIndexesByCell = defineLazyIndex(({ stops }) => {
  const stopIndexesByCell = new Map<number, number[]>();
  stops.forEach(({ lat, lon }, stopIndex) => {
    const key = getCellKey(lat, lon);
    const stopIndexes = stopIndexesByCell.get(key);
    if (stopIndexes) stopIndexes.push(stopIndex);
    else stopIndexesByCell.set(key, [stopIndex]);
  });
  return stopIndexesByCell;
});

/** Lists the stops within a walk of `position`. The walk from a stop to itself is zero. */
export function listFootpaths(timetable: Timetable, position: Coordinates): Footpath[] {
  const { stops } = timetable;
  const { lat, lon } = position;
  const stopIndexesByCell = getStopIndexesByCell(timetable);
  const longitudeScale = Math.cos(lat * RADIANS_PER_DEGREE);
  const maxLongitudeDegrees = Math.min(180, MAX_WALK_DEGREES / longitudeScale);
  const maxSquaredDegrees = MAX_WALK_DEGREES ** 2;

  const footpaths: Footpath[] = [];
  for (const rowOffset of [-CELL_COLUMN_COUNT, 0, CELL_COLUMN_COUNT]) {
    const lastKey = getCellKey(lat, lon + maxLongitudeDegrees) + rowOffset;
    for (let key = getCellKey(lat, lon - maxLongitudeDegrees) + rowOffset; key <= lastKey; key++) {
      stopIndexesByCell.get(key)?.forEach((stopIndex) => {
        const stop = stops[stopIndex];
        const northDegrees = stop.lat - lat;
        const eastDegrees = (stop.lon - lon) * longitudeScale;
        if (northDegrees * northDegrees + eastDegrees * eastDegrees > maxSquaredDegrees) return;
        const walk = stop === position ? NO_WALK : measureWalk(position, stop);
        if (walk) footpaths.push({ stopIndex, walkMeters: walk.walkMeters, walkMinutes: walk.walkMinutes });
      });
    }
  }
  // A copy has no spare capacity.
  return footpaths.slice();
}

/** Returns the footpaths of a stop, including the one to itself. */
export type FootpathGetter = (stopIndex: number) => readonly Footpath[];

/** Each stop's footpaths are measured on first use, because one query visits only a part of the stops. */
export const getFootpathGetter = defineLazyIndex((timetable): FootpathGetter => {
  const footpathsByStop = new Array<Footpath[] | null>(timetable.stops.length).fill(null);
  return (stopIndex) => (footpathsByStop[stopIndex] ??= listFootpaths(timetable, timetable.stops[stopIndex]));
});
