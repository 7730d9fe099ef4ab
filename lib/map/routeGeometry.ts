import type { Route } from '../timetable/datasetSchema';
import {
  getDistance,
  getSegmentFraction,
  interpolatePoint,
  METERS_PER_MAP_UNIT,
  projectCoordinates,
  type Point,
} from './projection';

export type Polyline = Point[];

/** A stop this close to a route's shape lies on it. */
const SNAP_DISTANCE = 120 / METERS_PER_MAP_UNIT;
/** A longer way along the shape than this multiple of the straight line is another part of the route. */
const MAX_DETOUR_FACTOR = 3;
/** Exceeds the number of grid rows in the Azores, so that cell keys are unique. */
const CELL_KEY_STRIDE = 8192;

export function projectShape(route: Route): Polyline {
  return route.shape.map(([lat, lon]) => projectCoordinates({ lat, lon }));
}

const NEIGHBOUR_OFFSETS = [0, -1, 1].flatMap((column) =>
  [0, -1, 1].map((row) => column * CELL_KEY_STRIDE + row),
);

function getCellKey(x: number, y: number): number {
  return Math.floor(x / SNAP_DISTANCE) * CELL_KEY_STRIDE + Math.floor(y / SNAP_DISTANCE);
}

/** The grid cells that a route's lines pass through. */
class LineCoverage {
  private readonly cellKeys = new Set<number>();

  addPolyline(polyline: Polyline): void {
    for (let index = 1; index < polyline.length; index++) {
      const start = polyline[index - 1];
      const deltaX = polyline[index].x - start.x;
      const deltaY = polyline[index].y - start.y;
      const stepCount = Math.ceil((Math.abs(deltaX) + Math.abs(deltaY)) / SNAP_DISTANCE) || 1;
      for (let step = index === 1 ? 0 : 1; step <= stepCount; step++) {
        this.cellKeys.add(
          getCellKey(start.x + (deltaX * step) / stepCount, start.y + (deltaY * step) / stepCount),
        );
      }
    }
  }

  isNear({ x, y }: Point): boolean {
    const cellKey = getCellKey(x, y);
    return NEIGHBOUR_OFFSETS.some((offset) => this.cellKeys.has(cellKey + offset));
  }
}

/**
 * Returns `shape`, plus a line through each run of stops that it misses. A route has one shape, but its
 * patterns can branch, and no stop may be left without a line.
 */
export function buildRoutePolylines(shape: Polyline, patterns: readonly Polyline[]): Polyline[] {
  const polylines = shape.length > 1 ? [shape] : [];
  const coverage = new LineCoverage();
  coverage.addPolyline(shape);

  for (const stops of patterns) {
    for (let index = 0; index < stops.length; index++) {
      if (coverage.isNear(stops[index])) continue;
      const startIndex = Math.max(0, index - 1);
      while (index < stops.length && !coverage.isNear(stops[index])) index++;
      const branch = stops.slice(startIndex, index + 1);
      polylines.push(branch);
      coverage.addPolyline(branch);
    }
  }
  return polylines;
}

/** Returns the index of the segment of `shape` nearest to `point`, or null when none is within `SNAP_DISTANCE`. */
function findNearestSegment(point: Point, shape: Polyline): number | null {
  let nearestIndex: number | null = null;
  let minDistance = SNAP_DISTANCE;
  for (let index = 0; index < shape.length - 1; index++) {
    const fraction = getSegmentFraction(point, shape[index], shape[index + 1]);
    const distance = getDistance(point, interpolatePoint(shape[index], shape[index + 1], fraction));
    if (distance >= minDistance) continue;
    minDistance = distance;
    nearestIndex = index;
  }
  return nearestIndex;
}

function getLength(polyline: Polyline): number {
  return polyline.slice(1).reduce((length, point, index) => length + getDistance(polyline[index], point), 0);
}

/** Joins `stops` along `shape`, in either direction. Stops that the shape does not join get a straight line. */
export function traceStops(stops: readonly Point[], shape: Polyline): Polyline {
  const segmentIndexes = stops.map((stop) => findNearestSegment(stop, shape));
  return stops.flatMap((stop, index) => {
    const fromIndex = index > 0 ? segmentIndexes[index - 1] : null;
    const toIndex = segmentIndexes[index];
    if (fromIndex === null || toIndex === null) return [stop];

    const vertices = shape.slice(Math.min(fromIndex, toIndex) + 1, Math.max(fromIndex, toIndex) + 1);
    if (fromIndex > toIndex) vertices.reverse();
    const previousStop = stops[index - 1];
    const isDetour =
      getLength([previousStop, ...vertices, stop]) > MAX_DETOUR_FACTOR * getDistance(previousStop, stop);
    return isDetour ? [stop] : [...vertices, stop];
  });
}
