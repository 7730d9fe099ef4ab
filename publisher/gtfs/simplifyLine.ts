import { findNearestPointOnSegment } from '../../lib/islands/polygon';
import { getDistanceMeters, type Coordinates } from '../../lib/timetable/geometry';

/** Douglas-Peucker is quadratic at worst, so a line is first cut into spans of this many points. */
const MAX_SPAN_POINT_COUNT = 500;

/** Returns the points that Douglas-Peucker keeps after `startIndex`, up to and including `endIndex`. */
function simplifySpan(
  points: readonly Coordinates[],
  startIndex: number,
  endIndex: number,
  toleranceMeters: number,
): Coordinates[] {
  let farthestIndex = startIndex;
  let farthestMeters = toleranceMeters;
  for (let index = startIndex + 1; index < endIndex; index += 1) {
    const nearestPoint = findNearestPointOnSegment(points[index], points[startIndex], points[endIndex]);
    const meters = getDistanceMeters(points[index], nearestPoint);
    if (meters > farthestMeters) [farthestIndex, farthestMeters] = [index, meters];
  }
  if (farthestIndex === startIndex) return [points[endIndex]];
  return [
    ...simplifySpan(points, startIndex, farthestIndex, toleranceMeters),
    ...simplifySpan(points, farthestIndex, endIndex, toleranceMeters),
  ];
}

/** Keeps both ends. Every removed point lies within `toleranceMeters` of the result. */
export function simplifyLine(points: readonly Coordinates[], toleranceMeters: number): Coordinates[] {
  const line = points.slice(0, 1);
  const lastIndex = points.length - 1;
  for (let startIndex = 0; startIndex < lastIndex; startIndex += MAX_SPAN_POINT_COUNT) {
    const endIndex = Math.min(startIndex + MAX_SPAN_POINT_COUNT, lastIndex);
    line.push(...simplifySpan(points, startIndex, endIndex, toleranceMeters));
  }
  return line;
}
