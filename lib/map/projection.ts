import { RADIANS_PER_DEGREE, type Coordinates } from '../timetable/geometry';
import type { TileCoordinates } from './tileSource';

// Map units are Web Mercator points at REFERENCE_ZOOM, counted from a tile corner in the middle of the Azores.
// Skia stores 32-bit floats. Counted from the world's corner, a position would be a whole point off at the
// highest zoom; counted from this origin, it is within a twentieth of a point.

export interface Point {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const TILE_SIZE = 256;
const REFERENCE_ZOOM = 14;
const WORLD_SIZE = TILE_SIZE * 2 ** REFERENCE_ZOOM;
const ORIGIN: Point = { x: (54 / 128) * WORLD_SIZE, y: (49 / 128) * WORLD_SIZE };

/** At 38° N. Within 3% across the Azores. */
export const METERS_PER_MAP_UNIT = 7.5;

export function projectCoordinates({ lat, lon }: Coordinates): Point {
  const mercatorY = Math.log(Math.tan(Math.PI / 4 + (lat * RADIANS_PER_DEGREE) / 2));
  return {
    x: (0.5 + lon / 360) * WORLD_SIZE - ORIGIN.x,
    y: (0.5 - mercatorY / (2 * Math.PI)) * WORLD_SIZE - ORIGIN.y,
  };
}

/** Returns screen points per map unit. */
export function getScale(zoom: number): number {
  'worklet';
  return 2 ** (zoom - REFERENCE_ZOOM);
}

/** The inverse of `getScale`. */
export function getZoom(scale: number): number {
  'worklet';
  return REFERENCE_ZOOM + Math.log2(scale);
}

/** Returns the side of a tile, in map units. */
export function getTileSize(zoom: number): number {
  return TILE_SIZE / getScale(zoom);
}

export function getTileBox({ zoom, x, y }: TileCoordinates): Box {
  const size = getTileSize(zoom);
  const left = x * size - ORIGIN.x;
  const top = y * size - ORIGIN.y;
  return { left, top, right: left + size, bottom: top + size };
}

export function getTileAt(point: Point, zoom: number): TileCoordinates {
  const size = getTileSize(zoom);
  return { zoom, x: Math.floor((point.x + ORIGIN.x) / size), y: Math.floor((point.y + ORIGIN.y) / size) };
}

/** `points` must not be empty. */
export function getBoundingBox(points: readonly Point[]): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x);
    box.bottom = Math.max(box.bottom, y);
  }
  return box;
}

export function expandBox({ left, top, right, bottom }: Box, margin: number): Box {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function isInsideBox({ x, y }: Point, box: Box): boolean {
  'worklet';
  return x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Returns how far along the segment, from 0 to 1, its nearest position to `point` lies. */
export function getSegmentFraction(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return 0;
  const dotProduct = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  return Math.min(1, Math.max(0, dotProduct / squaredLength));
}
