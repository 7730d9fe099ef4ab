import type { TileCache } from './tileCache';
import { createTileFetcher, MAX_CONCURRENT_REQUESTS } from './tileFetcher';
import { formatTileKey, type TileCoordinates, type TileSource } from './tileSource';

/**
 * The size estimate averages the stored tiles with this many tiles of the typical size. The first stored tiles
 * are mostly sea, and alone would give far too low a figure.
 */
const PRIOR_TILE_COUNT = 100;
const TYPICAL_TILE_BYTES = 60_000;

export interface OfflineMapStatus {
  tileCount: number;
  /** How many of the `tileCount` tiles are stored. */
  savedTileCount: number;
  /** Includes viewed tiles that are not part of the offline map. */
  storedBytes: number;
  estimatedRemainingBytes: number;
}

export interface OfflineMap {
  tiles: readonly TileCoordinates[];
  cache: TileCache;
}

interface OfflineDownloadOptions {
  source: TileSource;
  signal: AbortSignal;
  onProgress(status: OfflineMapStatus): void;
}

export function isMapComplete({ savedTileCount, tileCount }: OfflineMapStatus): boolean {
  return savedTileCount === tileCount;
}

/** Rounds down, so that only a complete map reaches 100. */
export function getSavedPercent({ savedTileCount, tileCount }: OfflineMapStatus): number {
  return Math.floor((100 * savedTileCount) / tileCount);
}

interface CacheTotals {
  missingCount: number;
  storedCount: number;
  storedBytes: number;
}

function toStatus(
  tileCount: number,
  { missingCount, storedCount, storedBytes }: CacheTotals,
): OfflineMapStatus {
  const averageTileBytes =
    (storedBytes + PRIOR_TILE_COUNT * TYPICAL_TILE_BYTES) / (storedCount + PRIOR_TILE_COUNT);
  const estimatedRemainingBytes = Math.round(missingCount * averageTileBytes);
  return { tileCount, savedTileCount: tileCount - missingCount, storedBytes, estimatedRemainingBytes };
}

async function scanCache({ tiles, cache }: OfflineMap) {
  const byteLengthByTileKey = await cache.listTiles();
  const missingTiles = tiles.filter((tile) => !byteLengthByTileKey.has(formatTileKey(tile)));
  const totals: CacheTotals = {
    missingCount: missingTiles.length,
    storedCount: byteLengthByTileKey.size,
    storedBytes: [...byteLengthByTileKey.values()].reduce((sum, byteLength) => sum + byteLength, 0),
  };
  return { missingTiles, totals };
}

/** The status follows from the stored files alone, so it is right after a crash too. */
export async function getOfflineMapStatus(offlineMap: OfflineMap): Promise<OfflineMapStatus> {
  const { totals } = await scanCache(offlineMap);
  return toStatus(offlineMap.tiles.length, totals);
}

/**
 * Stores the missing tiles, so a second call resumes the first. Resolves when they are stored or `signal`
 * aborts, and rejects with the first failure. No write is in progress once it has settled.
 */
export async function downloadOfflineMap(
  offlineMap: OfflineMap,
  { source, signal, onProgress }: OfflineDownloadOptions,
): Promise<void> {
  const { missingTiles, totals } = await scanCache(offlineMap);
  const fetchTile = createTileFetcher(source);
  const errors: unknown[] = [];
  let nextIndex = 0;

  async function runWorker(): Promise<void> {
    while (nextIndex < missingTiles.length && errors.length === 0) {
      const tile = missingTiles[nextIndex++];
      const imageBytes = await fetchTile(tile, signal);
      await offlineMap.cache.writeTile(tile, imageBytes);
      totals.missingCount--;
      totals.storedCount++;
      totals.storedBytes += imageBytes.length;
      onProgress(toStatus(offlineMap.tiles.length, totals));
    }
  }

  await Promise.all(
    Array.from({ length: MAX_CONCURRENT_REQUESTS }, () => runWorker().catch((error) => errors.push(error))),
  );
  if (errors.length > 0 && !signal.aborted) throw errors[0];
}
