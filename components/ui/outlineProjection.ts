import type { BundledIsland } from '../../lib/islands';
import { RADIANS_PER_DEGREE, type Coordinates } from '../../lib/timetable/geometry';

type Projection = (coordinates: Coordinates) => { x: number; y: number };

interface Frame {
  width: number;
  height: number;
  padding: number;
}

/** Returns an equirectangular projection that centres the bounds in `frame` at the largest scale that fits. */
export function createOutlineProjection(
  { minLat: south, maxLat: north, minLon: west, maxLon: east }: BundledIsland['bounds'],
  { width, height, padding }: Frame,
): Projection {
  const longitudeRatio = Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);
  const scale = Math.min(
    (width - 2 * padding) / ((east - west) * longitudeRatio),
    (height - 2 * padding) / (north - south),
  );
  return ({ lat, lon }) => ({
    x: width / 2 + (lon - (west + east) / 2) * longitudeRatio * scale,
    y: height / 2 - (lat - (south + north) / 2) * scale,
  });
}

/** Returns SVG path data for an open line through `points`. */
export function createPolylinePath(points: readonly Coordinates[], project: Projection): string {
  return points
    .map(project)
    .map(({ x, y }, pointIndex) => `${pointIndex === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}
