import type { Coordinates } from '../timetable/geometry';
import { clampNumber, getVisibleBox, type Camera, type Size } from './camera';
import {
  expandBox,
  getBoundingBox,
  getTileAt,
  getTileBox,
  getTileSize,
  METERS_PER_MAP_UNIT,
  projectCoordinates,
  type Box,
  type Point,
} from './projection';
import type { TileCoordinates } from './tileSource';

export const MIN_TILE_ZOOM = 8;
export const MAX_TILE_ZOOM = 16;
export const MAX_OFFLINE_ZOOM = 15;
/** Up to this zoom, an offline map includes one tile of sea on every side, which fills the overview. */
const MAX_SEA_MARGIN_ZOOM = 11;
/** Harbours lie outside the simplified outline. */
const COAST_MARGIN = 400 / METERS_PER_MAP_UNIT;
/** In screen points. */
const PREFETCH_MARGIN = 64;

function listTilesInBox(box: Box, zoom: number): TileCoordinates[] {
  const first = getTileAt({ x: box.left, y: box.top }, zoom);
  const last = getTileAt({ x: box.right, y: box.bottom }, zoom);
  const tiles: TileCoordinates[] = [];
  for (let y = first.y; y <= last.y; y++) {
    for (let x = first.x; x <= last.x; x++) tiles.push({ zoom, x, y });
  }
  return tiles;
}

/** Lists the tiles that cover the view, nearest to its centre first. */
export function listVisibleTiles(camera: Camera, viewSize: Size): TileCoordinates[] {
  const zoom = clampNumber(Math.round(camera.zoom), MIN_TILE_ZOOM, MAX_TILE_ZOOM);
  const centre = getTileAt(camera, zoom);
  const getOffset = ({ x, y }: TileCoordinates) => Math.hypot(x - centre.x, y - centre.y);
  return listTilesInBox(getVisibleBox(camera, viewSize, PREFETCH_MARGIN), zoom).sort(
    (first, second) => getOffset(first) - getOffset(second),
  );
}

/** Returns null at `MIN_TILE_ZOOM`. */
export function getParentTile({ zoom, x, y }: TileCoordinates): TileCoordinates | null {
  return zoom > MIN_TILE_ZOOM ? { zoom: zoom - 1, x: x >> 1, y: y >> 1 } : null;
}

export function listChildTiles({ zoom, x, y }: TileCoordinates): TileCoordinates[] {
  return [0, 1, 2, 3].map((index) => ({ zoom: zoom + 1, x: 2 * x + (index & 1), y: 2 * y + (index >> 1) }));
}

/** Lists the x of each vertex of `polygon` between `top` and `bottom`, and of each crossing of those lines. */
function listXInBand(polygon: readonly Point[], top: number, bottom: number): number[] {
  const xValues: number[] = [];
  let start = polygon[polygon.length - 1];
  for (const end of polygon) {
    if (end.y >= top && end.y <= bottom) xValues.push(end.x);
    for (const y of [top, bottom]) {
      if (start.y < y !== end.y < y)
        xValues.push(start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x));
    }
    start = end;
  }
  return xValues;
}

/** In each row, lists the tiles from the west coast to the east coast. */
function listIslandTiles(polygon: readonly Point[], zoom: number): TileCoordinates[] {
  const margin = zoom <= MAX_SEA_MARGIN_ZOOM ? getTileSize(zoom) : COAST_MARGIN;
  const islandBox = expandBox(getBoundingBox(polygon), margin);
  const westColumn = listTilesInBox({ ...islandBox, right: islandBox.left }, zoom);
  return westColumn.flatMap((westTile) => {
    const { top, bottom } = getTileBox(westTile);
    const xValues = listXInBand(polygon, top - margin, bottom + margin);
    const left = Math.min(...xValues) - margin;
    const right = Math.max(...xValues) + margin;
    return listTilesInBox({ left, right, top, bottom: top }, zoom);
  });
}

/** Lists the tiles of an island's offline map, lowest zoom first. Open sea is skipped. */
export function listOfflineTiles(outline: readonly Coordinates[]): TileCoordinates[] {
  const polygon = outline.map(projectCoordinates);
  const tiles: TileCoordinates[] = [];
  for (let zoom = MIN_TILE_ZOOM; zoom <= MAX_OFFLINE_ZOOM; zoom++)
    tiles.push(...listIslandTiles(polygon, zoom));
  return tiles;
}
