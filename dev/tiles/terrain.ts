import { ISLANDS } from '../../lib/islands';
import {
  expandBox,
  getBoundingBox,
  getSegmentFraction,
  isInsideBox,
  METERS_PER_MAP_UNIT,
  projectCoordinates,
  type Point,
} from '../../lib/map/projection';

// An invented landscape: the bundled outlines, a cone for each main volcano, and noise.

/** The sea is uniform beyond this distance from the coast. */
export const SHELF_WIDTH_METERS = 5000;
/** Harbour stops lie outside the simplified outlines, so the land is widened. */
const COAST_OFFSET_METERS = 230;

const VOLCANOES = [
  { lat: 38.468, lon: -28.399, heightMeters: 2000, radiusMeters: 3600 },
  { lat: 38.43, lon: -28.21, heightMeters: 500, radiusMeters: 4500 },
  { lat: 38.586, lon: -28.714, heightMeters: 800, radiusMeters: 3400 },
  { lat: 38.73, lon: -27.319, heightMeters: 800, radiusMeters: 3400 },
  { lat: 37.86, lon: -25.79, heightMeters: 550, radiusMeters: 3400 },
  { lat: 37.763, lon: -25.48, heightMeters: 700, radiusMeters: 3600 },
  { lat: 37.81, lon: -25.21, heightMeters: 850, radiusMeters: 4000 },
  { lat: 36.98, lon: -25.09, heightMeters: 400, radiusMeters: 2000 },
  { lat: 39.027, lon: -27.97, heightMeters: 300, radiusMeters: 1400 },
].map((volcano) => ({ ...volcano, ...projectCoordinates(volcano) }));

const COASTS = ISLANDS.map(({ outline }) => {
  const polygon = outline.map(projectCoordinates);
  return {
    polygon,
    shelfBox: expandBox(getBoundingBox(polygon), (1.1 * SHELF_WIDTH_METERS) / METERS_PER_MAP_UNIT),
  };
});

/** Returns a repeatable value from -1 to 1 for a pair of integers. */
function hashCell(column: number, row: number): number {
  let hash = Math.imul(column, 374761393) + Math.imul(row, 668265263);
  hash = Math.imul(hash ^ (hash >>> 13), 1274126177);
  return (hash ^ (hash >>> 16)) / 2 ** 31;
}

function smoothFraction(fraction: number): number {
  return fraction * fraction * (3 - 2 * fraction);
}

function getValueNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const weightX = smoothFraction(x - column);
  const weightY = smoothFraction(y - row);
  const upper = hashCell(column, row) * (1 - weightX) + hashCell(column + 1, row) * weightX;
  const lower = hashCell(column, row + 1) * (1 - weightX) + hashCell(column + 1, row + 1) * weightX;
  return upper * (1 - weightY) + lower * weightY;
}

/** Sums rotated octaves of noise, from `wavelengthMeters` down. The result is roughly from -1 to 1. */
function getFractalNoise(point: Point, wavelengthMeters: number, octaveCount: number): number {
  let x = (point.x * METERS_PER_MAP_UNIT) / wavelengthMeters;
  let y = (point.y * METERS_PER_MAP_UNIT) / wavelengthMeters;
  let sum = 0;
  for (let octave = 0, amplitude = 0.7; octave < octaveCount; octave++, amplitude *= 0.45) {
    const rotatedX = 1.6 * x + 1.2 * y;
    y = 1.6 * y - 1.2 * x;
    x = rotatedX;
    sum += amplitude * getValueNoise(x / 2, y / 2);
  }
  return sum;
}

/** Positive inside `polygon`. */
function getSignedDistanceMeters(point: Point, polygon: readonly Point[]): number {
  let minSquaredDistance = Infinity;
  let isInside = false;
  let start = polygon[polygon.length - 1];
  for (const end of polygon) {
    const fraction = getSegmentFraction(point, start, end);
    const deltaX = start.x + (end.x - start.x) * fraction - point.x;
    const deltaY = start.y + (end.y - start.y) * fraction - point.y;
    minSquaredDistance = Math.min(minSquaredDistance, deltaX * deltaX + deltaY * deltaY);
    const spansY = start.y > point.y !== end.y > point.y;
    if (spansY && point.x < start.x + ((point.y - start.y) / (end.y - start.y)) * (end.x - start.x)) {
      isInside = !isInside;
    }
    start = end;
  }
  return Math.sqrt(minSquaredDistance) * METERS_PER_MAP_UNIT * (isInside ? 1 : -1);
}

/** Returns the distance from the coast: positive on land, and at least `-SHELF_WIDTH_METERS` at sea. */
export function getInlandMeters(point: Point): number {
  let inlandMeters = -SHELF_WIDTH_METERS;
  for (const { polygon, shelfBox } of COASTS) {
    if (!isInsideBox(point, shelfBox)) continue;
    const offsetMeters = COAST_OFFSET_METERS + 170 * getFractalNoise(point, 650, 5);
    inlandMeters = Math.max(inlandMeters, getSignedDistanceMeters(point, polygon) + offsetMeters);
  }
  return inlandMeters;
}

export function getElevationMeters(point: Point, inlandMeters: number): number {
  if (inlandMeters <= 0) return 0;
  const ridges = 1 - 2 * Math.sqrt(getFractalNoise(point, 2600, 6) ** 2 + 0.01);
  let elevationMeters = 240 + 110 * ridges;
  for (const volcano of VOLCANOES) {
    const distanceMeters =
      Math.sqrt((point.x - volcano.x) ** 2 + (point.y - volcano.y) ** 2) * METERS_PER_MAP_UNIT;
    elevationMeters += volcano.heightMeters * Math.exp(-((distanceMeters / volcano.radiusMeters) ** 1.3));
  }
  return elevationMeters * Math.tanh(inlandMeters / 2200);
}
