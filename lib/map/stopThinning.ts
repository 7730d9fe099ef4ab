import { MAX_ZOOM } from './camera';
import { getZoom, type Point } from './projection';

/** The least distance between two drawn stops, in screen points. */
export const STOP_SPACING = 15;

/**
 * Returns, for each of `points`, the zoom from which it is drawn: where it is `STOP_SPACING` from every point
 * before it. Earlier points therefore have priority, and zooming in never hides a point.
 */
export function computeMinZooms(points: readonly Point[]): number[] {
  const indexesByX = points
    .map((_point, index) => index)
    .sort((first, second) => points[first].x - points[second].x);
  const minZooms = new Array<number>(points.length);

  indexesByX.forEach((pointIndex, rank) => {
    const { x, y } = points[pointIndex];
    let minSquaredDistance = Infinity;
    for (let step = -1; step <= 1; step += 2) {
      for (let otherRank = rank + step; otherRank >= 0 && otherRank < points.length; otherRank += step) {
        const otherIndex = indexesByX[otherRank];
        const deltaX = points[otherIndex].x - x;
        // Every further point in this direction is at least as far away in x alone.
        if (deltaX * deltaX >= minSquaredDistance) break;
        if (otherIndex > pointIndex) continue;
        const deltaY = points[otherIndex].y - y;
        minSquaredDistance = Math.min(minSquaredDistance, deltaX * deltaX + deltaY * deltaY);
      }
    }
    minZooms[pointIndex] = Math.min(MAX_ZOOM - 1, getZoom(STOP_SPACING / Math.sqrt(minSquaredDistance)));
  });
  return minZooms;
}

const GOLDEN_RATIO_CONJUGATE = 0.618033988749895;

/**
 * Returns a priority from 0 to 1 that spreads consecutive indexes evenly. With priority in line order, each stop
 * would be hidden by the one before it, and a line would show only its first stop.
 */
export function getScatteredPriority(index: number): number {
  return (index * GOLDEN_RATIO_CONJUGATE) % 1;
}
