import type { AppDependencies } from '../dependencies/appDependencies';
import { formatTileKey, type TileCoordinates } from './tileSource';

const TILE_EXTENSION = '.tile';
/** A stored tile starts with the hexadecimal SHA-256 of its image, because Skia draws a damaged image anyway. */
const CHECKSUM_LENGTH = 64;

/** One island's tiles on disk, whether they were viewed or saved for offline use. */
export interface TileCache {
  /** Resolves to null when the tile is missing. A damaged tile is deleted and counts as missing. */
  readTile(tile: TileCoordinates): Promise<Uint8Array | null>;
  writeTile(tile: TileCoordinates, imageBytes: Uint8Array): Promise<void>;
  /** Resolves to the byte length of each stored tile, by its `formatTileKey`. */
  listTiles(): Promise<Map<string, number>>;
  deleteTiles(): Promise<void>;
}

export type TileCacheDependencies = Pick<AppDependencies, 'fileStorage' | 'computeSha256' | 'createUuid'>;

export function createTileCache(
  { fileStorage, computeSha256, createUuid }: TileCacheDependencies,
  islandId: string,
): TileCache {
  const directoryPath = `tiles/${islandId}`;
  const getTilePath = (tile: TileCoordinates) => `${directoryPath}/${formatTileKey(tile)}${TILE_EXTENSION}`;

  return {
    async readTile(tile) {
      const fileBytes = await fileStorage.readBytes(getTilePath(tile));
      if (!fileBytes) return null;
      const checksum = String.fromCharCode(...fileBytes.subarray(0, CHECKSUM_LENGTH));
      const imageBytes = fileBytes.slice(CHECKSUM_LENGTH);
      if (checksum === (await computeSha256(imageBytes))) return imageBytes;
      await fileStorage.deleteFile(getTilePath(tile));
      return null;
    },

    async writeTile(tile, imageBytes) {
      const fileBytes = new Uint8Array(CHECKSUM_LENGTH + imageBytes.length);
      fileBytes.set(new TextEncoder().encode(await computeSha256(imageBytes)));
      fileBytes.set(imageBytes, CHECKSUM_LENGTH);
      // An interrupted write must not look like a stored tile. The name is unique because the map and an
      // offline download can write the same tile at once.
      const temporaryPath = `${directoryPath}/${createUuid()}.tmp`;
      await fileStorage.writeBytes(temporaryPath, fileBytes);
      await fileStorage.moveFile(temporaryPath, getTilePath(tile));
    },

    async listTiles() {
      const files = await fileStorage.listFiles(directoryPath);
      return new Map(
        files
          .filter(({ name }) => name.endsWith(TILE_EXTENSION))
          .map(({ name, byteLength }) => [name.slice(0, -TILE_EXTENSION.length), byteLength]),
      );
    },

    deleteTiles: () => fileStorage.deleteDirectory(directoryPath),
  };
}
