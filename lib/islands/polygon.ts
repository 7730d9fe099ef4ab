import { type Coordinates, getDistanceMeters, RADIANS_PER_DEGREE } from '../timetable/geometry';

/** Applies the even-odd rule. The last vertex of `polygon` connects to the first. */
export function isInsidePolygon(point: Coordinates, polygon: readonly Coordinates[]): boolean {
  let isInside = false;
  let start = polygon[polygon.length - 1];
  for (const end of polygon) {
    const spansLatitude = start.lat > point.lat !== end.lat > point.lat;
    if (spansLatitude) {
      const crossingLon =
        start.lon + ((point.lat - start.lat) / (end.lat - start.lat)) * (end.lon - start.lon);
      if (point.lon < crossingLon) isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}

/** Uses an equirectangular projection at `point`, which is accurate at the scale of an island. */
export function findNearestPointOnSegment(
  point: Coordinates,
  start: Coordinates,
  end: Coordinates,
): Coordinates {
  const longitudeScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  const segmentX = (end.lon - start.lon) * longitudeScale;
  const segmentY = end.lat - start.lat;
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  if (squaredLength === 0) return start;

  const dotProduct = (point.lon - start.lon) * longitudeScale * segmentX + (point.lat - start.lat) * segmentY;
  const fraction = Math.min(1, Math.max(0, dotProduct / squaredLength));
  return { lat: start.lat + fraction * segmentY, lon: start.lon + fraction * (end.lon - start.lon) };
}

/** Returns 0 inside `polygon`, and otherwise the distance to its nearest edge. */
export function getDistanceToPolygonMeters(point: Coordinates, polygon: readonly Coordinates[]): number {
  if (isInsidePolygon(point, polygon)) return 0;
  const edgeDistances = polygon.map((start, index) =>
    getDistanceMeters(point, findNearestPointOnSegment(point, start, polygon[(index + 1) % polygon.length])),
  );
  return Math.min(...edgeDistances);
}
