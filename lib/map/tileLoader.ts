import type { TileCache } from './tileCache';
import type { FetchTile } from './tileFetcher';
import { getParentTile, listChildTiles } from './tileRanges';
import { formatTileKey, type TileCoordinates } from './tileSource';

/** A large phone shows up to 35 tiles. A decoded tile of 512 by 512 pixels takes 1 MB. */
export const MAX_DECODED_TILES = 64;

interface DisposableImage {
  dispose(): void;
}

export interface DecodedTile<Image> {
  tile: TileCoordinates;
  image: Image;
}

interface TileLoaderOptions<Image> {
  cache: TileCache;
  /** Returns null when `imageBytes` is not an image. */
  decodeImage(imageBytes: Uint8Array): Image | null;
  /** Receives the tiles to draw, in drawing order. An image can be disposed as soon as the call returns. */
  onChange(decodedTiles: DecodedTile<Image>[]): void;
}

/** Loads the visible tiles from memory, then disk, then the network. Other zooms stand in for a missing tile. */
export class TileLoader<Image extends DisposableImage> {
  /** Least recently drawn first. */
  private readonly decodedByKey = new Map<string, DecodedTile<Image>>();
  private readonly readsByKey = new Map<string, Promise<boolean>>();
  private readonly loadsByKey = new Map<string, AbortController>();
  private visibleTiles: readonly TileCoordinates[] = [];
  private isDisposed = false;

  constructor(private readonly options: TileLoaderOptions<Image>) {}

  /** `fetchTile` is null without a provider or a connection. A tile that failed is tried again on the next call. */
  showTiles(tiles: readonly TileCoordinates[], fetchTile: FetchTile | null): void {
    this.visibleTiles = tiles;
    const visibleKeys = new Set(tiles.map(formatTileKey));
    for (const [key, controller] of this.loadsByKey) {
      if (visibleKeys.has(key)) continue;
      controller.abort();
      this.loadsByKey.delete(key);
    }
    for (const tile of tiles) {
      const key = formatTileKey(tile);
      if (!this.decodedByKey.has(key) && !this.loadsByKey.has(key)) void this.loadTile(tile, fetchTile);
    }
    this.publishTiles();
  }

  dispose(): void {
    this.isDisposed = true;
    for (const controller of this.loadsByKey.values()) controller.abort();
    for (const { image } of this.decodedByKey.values()) image.dispose();
    this.decodedByKey.clear();
  }

  private async loadTile(tile: TileCoordinates, fetchTile: FetchTile | null): Promise<void> {
    const key = formatTileKey(tile);
    const controller = new AbortController();
    this.loadsByKey.set(key, controller);
    try {
      if (await this.readStoredTile(tile)) return;
      void this.readStoredAncestor(tile);
      if (!fetchTile) return;
      const imageBytes = await fetchTile(tile, controller.signal);
      if (this.addTile(tile, imageBytes)) await this.options.cache.writeTile(tile, imageBytes);
    } catch {
      // The map works without the tile, and a tile that could not be stored is still drawn.
    } finally {
      if (this.loadsByKey.get(key) === controller) this.loadsByKey.delete(key);
    }
  }

  private async readStoredAncestor(tile: TileCoordinates): Promise<void> {
    let ancestor = getParentTile(tile);
    while (ancestor && !(await this.readStoredTile(ancestor))) ancestor = getParentTile(ancestor);
  }

  /** Resolves to whether the tile is now in memory. Tiles that share an ancestor share its read. */
  private readStoredTile(tile: TileCoordinates): Promise<boolean> {
    const key = formatTileKey(tile);
    if (this.decodedByKey.has(key)) return Promise.resolve(true);
    const read =
      this.readsByKey.get(key) ??
      this.options.cache
        .readTile(tile)
        .then((imageBytes) => imageBytes !== null && this.addTile(tile, imageBytes))
        .catch(() => false)
        .finally(() => this.readsByKey.delete(key));
    this.readsByKey.set(key, read);
    return read;
  }

  private addTile(tile: TileCoordinates, imageBytes: Uint8Array): boolean {
    const key = formatTileKey(tile);
    if (this.decodedByKey.has(key)) return true;
    const image = this.isDisposed ? null : this.options.decodeImage(imageBytes);
    if (!image) return false;
    this.decodedByKey.set(key, { tile, image });
    this.publishTiles();
    return true;
  }

  /** Returns the tile itself, or else its nearest decoded ancestor and its decoded children. */
  private listSubstitutes(tile: TileCoordinates): DecodedTile<Image>[] {
    let nearest: TileCoordinates | null = tile;
    while (nearest && !this.decodedByKey.has(formatTileKey(nearest))) nearest = getParentTile(nearest);
    const candidates = nearest === tile ? [tile] : [...(nearest ? [nearest] : []), ...listChildTiles(tile)];
    return candidates.flatMap((candidate) => this.decodedByKey.get(formatTileKey(candidate)) ?? []);
  }

  private publishTiles(): void {
    const drawnTiles = [...new Set(this.visibleTiles.flatMap((tile) => this.listSubstitutes(tile)))];
    drawnTiles.sort((first, second) => first.tile.zoom - second.tile.zoom);
    this.options.onChange(drawnTiles);

    // Lower zooms are renewed last, so that children, which only bridge a zoom out, are evicted before them.
    for (const decodedTile of [...drawnTiles].reverse()) {
      const key = formatTileKey(decodedTile.tile);
      this.decodedByKey.delete(key);
      this.decodedByKey.set(key, decodedTile);
    }
    for (const [key, { image }] of this.decodedByKey) {
      if (this.decodedByKey.size <= MAX_DECODED_TILES) break;
      image.dispose();
      this.decodedByKey.delete(key);
    }
  }
}
