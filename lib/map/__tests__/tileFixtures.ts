import { MemoryFileStorage } from '../../../tests/harness/memoryFileStorage';
import { nodeCrypto } from '../../../tests/harness/nodeCrypto';
import { createTileCache } from '../tileCache';
import { formatTileKey, type TileCoordinates } from '../tileSource';

export function createTestCache() {
  const fileStorage = new MemoryFileStorage();
  const dependencies = { ...nodeCrypto, fileStorage };
  return { dependencies, fileStorage, cache: createTileCache(dependencies, 'pico') };
}

/** A test tile's image is the text of its key. */
export function encodeTile(tile: TileCoordinates): Uint8Array {
  return new TextEncoder().encode(formatTileKey(tile));
}

export function createTestSource() {
  const fetchTile = jest.fn(async (tile: TileCoordinates, _signal: AbortSignal) => encodeTile(tile));
  return { attribution: 'Test tiles', fetchTile };
}

export function listRowTiles(tileCount: number, zoom = 12): TileCoordinates[] {
  return Array.from({ length: tileCount }, (_, x) => ({ zoom, x, y: 0 }));
}
