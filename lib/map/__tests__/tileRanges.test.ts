import { findIsland, getDistanceToIslandMeters, ISLANDS } from '../../islands';
import type { Coordinates } from '../../timetable/geometry';
import { MIN_ZOOM, toMapPoint } from '../camera';
import { getTileAt, projectCoordinates } from '../projection';
import { MAX_DECODED_TILES } from '../tileLoader';
import {
  getParentTile,
  listChildTiles,
  listOfflineTiles,
  listVisibleTiles,
  MAX_OFFLINE_ZOOM,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
} from '../tileRanges';
import { formatTileKey } from '../tileSource';

const VIEW_SIZE = { width: 430, height: 932 };
const PICO = findIsland('pico')!;
const PICO_CENTRE = projectCoordinates(PICO.centre);

function getOfflineTileKey(coordinates: Coordinates): string {
  return formatTileKey(getTileAt(projectCoordinates(coordinates), MAX_OFFLINE_ZOOM));
}

describe('listVisibleTiles', () => {
  it('covers the corners of the view and starts at its centre', () => {
    const camera = { ...PICO_CENTRE, zoom: 12.4 };
    const tiles = listVisibleTiles(camera, VIEW_SIZE);
    expect(tiles[0]).toEqual(getTileAt(camera, 12));
    for (const corner of [
      { x: 0, y: 0 },
      { x: 430, y: 932 },
    ]) {
      expect(tiles).toContainEqual(getTileAt(toMapPoint(corner, camera, VIEW_SIZE), 12));
    }
  });

  it('requests no zoom above MAX_TILE_ZOOM', () => {
    expect(listVisibleTiles({ ...PICO_CENTRE, zoom: 17 }, VIEW_SIZE)[0].zoom).toBe(MAX_TILE_ZOOM);
  });

  it('the smallest tiles of a large phone fit the decoded tile limit', () => {
    expect(listVisibleTiles({ ...PICO_CENTRE, zoom: 12.5 }, VIEW_SIZE).length).toBeLessThan(
      MAX_DECODED_TILES,
    );
  });
});

it('a tile is the parent of each of its four children', () => {
  const tile = { zoom: 10, x: 431, y: 393 };
  expect(new Set(listChildTiles(tile).map(formatTileKey)).size).toBe(4);
  expect(listChildTiles(tile).map(getParentTile)).toEqual([tile, tile, tile, tile]);
});

it('a tile of the lowest zoom has no parent', () => {
  expect(getParentTile({ zoom: MIN_TILE_ZOOM, x: 107, y: 98 })).toBeNull();
});

describe('listOfflineTiles', () => {
  it.each(ISLANDS)('covers the land and harbours of $name, each tile once', (island) => {
    const tiles = listOfflineTiles(island.outline);
    const tileKeys = new Set(tiles.map(formatTileKey));
    const { minLat, maxLat, minLon, maxLon } = island.bounds;
    const samples: Coordinates[] = [...island.outline];
    for (let lat = minLat; lat <= maxLat; lat += 0.007) {
      for (let lon = minLon; lon <= maxLon; lon += 0.009) samples.push({ lat, lon });
    }
    const coastalSamples = samples.filter((sample) => getDistanceToIslandMeters(island, sample) < 300);
    expect(coastalSamples.map(getOfflineTileKey).filter((key) => !tileKeys.has(key))).toEqual([]);
    expect(tileKeys.size).toBe(tiles.length);
  });

  it('skips the open sea in the corners of the bounding box', () => {
    const tileKeys = listOfflineTiles(PICO.outline).map(formatTileKey);
    expect(tileKeys).not.toContain(getOfflineTileKey({ lat: PICO.bounds.maxLat, lon: PICO.bounds.maxLon }));
    expect(tileKeys).not.toContain(getOfflineTileKey({ lat: PICO.bounds.minLat, lon: PICO.bounds.minLon }));
  });

  it('has an ancestor for the top of the widest view', () => {
    const topPoint = toMapPoint({ x: 0, y: 100 }, { ...PICO_CENTRE, zoom: MIN_ZOOM }, VIEW_SIZE);
    expect(listOfflineTiles(PICO.outline)).toContainEqual(getTileAt(topPoint, MIN_TILE_ZOOM));
  });
});
