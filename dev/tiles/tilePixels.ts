import { getTileBox, getTileSize, METERS_PER_MAP_UNIT } from '../../lib/map/projection';
import type { TileCoordinates } from '../../lib/map/tileSource';
import { getElevationMeters, getInlandMeters, SHELF_WIDTH_METERS } from './terrain';

type Rgb = readonly [red: number, green: number, blue: number];

/** A tile of 256 points at twice the density. */
export const TILE_PIXELS = 512;
/** The terrain is sampled every few pixels and interpolated between samples. */
const SAMPLE_STEP = 4;
/** One extra sample on each side gives slopes that agree across tile edges. */
const GRID_SIZE = TILE_PIXELS / SAMPLE_STEP + 3;

const DEEP_SEA: Rgb = [207, 226, 230];
const SHALLOW_SEA: Rgb = [227, 240, 241];
const WATER_LINE: Rgb = [178, 208, 216];
const COAST_LINE: Rgb = [160, 180, 160];
const LOWLAND: Rgb = [243, 242, 224];
const UPLAND: Rgb = [207, 224, 188];
const SUMMIT: Rgb = [224, 214, 198];
const SHADOW: Rgb = [118, 142, 126];
const HIGHLIGHT: Rgb = [255, 254, 244];
const CONTOUR_LINE: Rgb = [140, 152, 110];

/** Grids of `GRID_SIZE` by `GRID_SIZE` samples, in metres. Slopes are in metres per pixel. */
interface TerrainGrids {
  inland: Float32Array;
  elevation: Float32Array;
  slopeX: Float32Array;
  slopeY: Float32Array;
}

function sampleTerrain(tile: TileCoordinates): TerrainGrids {
  const { left, top } = getTileBox(tile);
  const unitsPerSample = (getTileSize(tile.zoom) / TILE_PIXELS) * SAMPLE_STEP;
  const [inland, elevation, slopeX, slopeY] = [0, 1, 2, 3].map(() => new Float32Array(GRID_SIZE ** 2));
  for (let index = 0; index < inland.length; index++) {
    const point = {
      x: left + ((index % GRID_SIZE) - 1) * unitsPerSample,
      y: top + (Math.floor(index / GRID_SIZE) - 1) * unitsPerSample,
    };
    inland[index] = getInlandMeters(point);
    elevation[index] = getElevationMeters(point, inland[index]);
  }
  for (let index = GRID_SIZE; index < inland.length - GRID_SIZE; index++) {
    slopeX[index] = (elevation[index + 1] - elevation[index - 1]) / (2 * SAMPLE_STEP);
    slopeY[index] = (elevation[index + GRID_SIZE] - elevation[index - GRID_SIZE]) / (2 * SAMPLE_STEP);
  }
  return { inland, elevation, slopeX, slopeY };
}

function interpolateGrid(grid: Float32Array, pixelX: number, pixelY: number): number {
  const index = (Math.floor(pixelY / SAMPLE_STEP) + 1) * GRID_SIZE + Math.floor(pixelX / SAMPLE_STEP) + 1;
  const weightX = (pixelX % SAMPLE_STEP) / SAMPLE_STEP;
  const upper = grid[index] + (grid[index + 1] - grid[index]) * weightX;
  const lower = grid[index + GRID_SIZE] + (grid[index + GRID_SIZE + 1] - grid[index + GRID_SIZE]) * weightX;
  return upper + ((lower - upper) * (pixelY % SAMPLE_STEP)) / SAMPLE_STEP;
}

/** Paints `source` over `color`. `opacity` is clamped to the range from 0 to 1. */
function blendColor(color: Float32Array, source: Rgb, opacity: number): void {
  if (!(opacity > 0)) return;
  for (let channel = 0; channel < 3; channel++) {
    color[channel] += (source[channel] - color[channel]) * Math.min(1, opacity);
  }
}

/** Returns the anti-aliased coverage of a pixel whose centre is `distancePixels` from a thin line. */
function getLineCoverage(distancePixels: number): number {
  return Math.min(1, 1.3 - Math.abs(distancePixels));
}

function paintSea(color: Float32Array, offshoreMeters: number, metersPerPixel: number): void {
  blendColor(color, DEEP_SEA, 1);
  blendColor(color, SHALLOW_SEA, (1 - offshoreMeters / SHELF_WIDTH_METERS) ** 5);
  const offshorePixels = offshoreMeters / metersPerPixel;
  if (offshorePixels > 30 || offshoreMeters > 0.9 * SHELF_WIDTH_METERS) return;
  blendColor(color, WATER_LINE, 0.55 * getLineCoverage(offshorePixels - 9));
  blendColor(color, WATER_LINE, 0.3 * getLineCoverage(offshorePixels - 22));
}

/** Returns the unpremultiplied RGBA pixels of a shaded relief map with contour lines. */
export function drawTilePixels(tile: TileCoordinates): Uint8Array {
  const { inland, elevation, slopeX, slopeY } = sampleTerrain(tile);
  const metersPerPixel = (getTileSize(tile.zoom) * METERS_PER_MAP_UNIT) / TILE_PIXELS;
  const contourIntervalMeters = Math.max(5, 200 / 2 ** (tile.zoom - 10));
  const pixels = new Uint8Array(TILE_PIXELS ** 2 * 4).fill(255);
  const color = new Float32Array(3);

  function paintLand(pixelX: number, pixelY: number): void {
    const elevationMeters = interpolateGrid(elevation, pixelX, pixelY);
    blendColor(color, LOWLAND, 1);
    blendColor(color, UPLAND, elevationMeters / 450);
    blendColor(color, SUMMIT, (elevationMeters - 900) / 700);

    const riseX = interpolateGrid(slopeX, pixelX, pixelY);
    const riseY = interpolateGrid(slopeY, pixelX, pixelY);
    // The light comes from the north-west.
    const light = Math.tanh((1.6 * (riseX + riseY)) / metersPerPixel);
    blendColor(color, light > 0 ? HIGHLIGHT : SHADOW, 0.5 * Math.abs(light));

    const contourMeters = Math.round(elevationMeters / contourIntervalMeters) * contourIntervalMeters;
    const contourPixels = (elevationMeters - contourMeters) / Math.sqrt(riseX * riseX + riseY * riseY);
    if (contourMeters > 0) blendColor(color, CONTOUR_LINE, 0.2 * getLineCoverage(contourPixels));
  }

  for (let pixelY = 0, offset = 0; pixelY < TILE_PIXELS; pixelY++) {
    for (let pixelX = 0; pixelX < TILE_PIXELS; pixelX++, offset += 4) {
      const inlandMeters = interpolateGrid(inland, pixelX, pixelY);
      if (inlandMeters > 0) paintLand(pixelX, pixelY);
      else paintSea(color, -inlandMeters, metersPerPixel);
      blendColor(color, COAST_LINE, getLineCoverage(inlandMeters / metersPerPixel));
      for (let channel = 0; channel < 3; channel++) pixels[offset + channel] = Math.round(color[channel]);
    }
  }
  return pixels;
}
