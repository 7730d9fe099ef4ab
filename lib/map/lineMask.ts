import { getVisibleBox, toScreenPoint, type Camera, type Size } from './camera';
import { getDistance, getScale, type Box, type Point } from './projection';
import type { Polyline } from './routeGeometry';

/** In screen points. */
const CELL_SIZE = 4;

/** A coarse raster of the lines on screen, for keeping labels off them. */
export class LineMask {
  private readonly columnCount: number;
  private readonly cells: Uint8Array;

  constructor(
    private readonly camera: Camera,
    private readonly viewSize: Size,
  ) {
    this.columnCount = Math.ceil(viewSize.width / CELL_SIZE);
    this.cells = new Uint8Array(this.columnCount * Math.ceil(viewSize.height / CELL_SIZE));
  }

  /** Sets the cells under `polylines`, which are in map units, to `cost`. */
  addPolylines(polylines: readonly Polyline[], cost: number): void {
    const { left, top, right, bottom } = getVisibleBox(this.camera, this.viewSize, 0);
    const minSpan = (3 * CELL_SIZE) / getScale(this.camera.zoom);
    for (const polyline of polylines) {
      let start = polyline[0];
      for (let index = 1; index < polyline.length; index++) {
        const end = polyline[index];
        // Zoomed out, most segments are shorter than a cell. Merging them keeps the work in step with the pixels.
        const span = Math.abs(end.x - start.x) + Math.abs(end.y - start.y);
        if (span < minSpan && index < polyline.length - 1) continue;
        const isBesideView = (start.x < left && end.x < left) || (start.x > right && end.x > right);
        const isAboveOrBelowView = (start.y < top && end.y < top) || (start.y > bottom && end.y > bottom);
        if (!isBesideView && !isAboveOrBelowView) this.addSegment(start, end, cost);
        start = end;
      }
    }
  }

  /** Sums the cells under `screenBox`, which must be inside the view. */
  getCost({ left, top, right, bottom }: Box): number {
    let cost = 0;
    for (let row = Math.floor(top / CELL_SIZE); row * CELL_SIZE < bottom; row++) {
      for (let column = Math.floor(left / CELL_SIZE); column * CELL_SIZE < right; column++) {
        cost += this.cells[row * this.columnCount + column];
      }
    }
    return cost;
  }

  private addSegment(mapStart: Point, mapEnd: Point, cost: number): void {
    const { camera, viewSize } = this;
    const start = toScreenPoint(mapStart, camera, viewSize);
    const end = toScreenPoint(mapEnd, camera, viewSize);
    const stepCount = Math.ceil(getDistance(start, end) / CELL_SIZE) || 1;
    for (let step = 0; step <= stepCount; step++) {
      const x = start.x + ((end.x - start.x) * step) / stepCount;
      const y = start.y + ((end.y - start.y) * step) / stepCount;
      if (x < 0 || x >= viewSize.width || y < 0 || y >= viewSize.height) continue;
      this.cells[Math.floor(y / CELL_SIZE) * this.columnCount + Math.floor(x / CELL_SIZE)] = cost;
    }
  }
}
