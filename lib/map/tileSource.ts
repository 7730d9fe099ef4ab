/** A Web Mercator tile in the XYZ scheme. */
export interface TileCoordinates {
  zoom: number;
  x: number;
  y: number;
}

export interface TileSource {
  attribution: string;
  /** Resolves to the encoded raster image. Rejects with `TileRateLimitError` when the provider throttles. */
  fetchTile(tile: TileCoordinates, signal: AbortSignal): Promise<Uint8Array>;
}

export class TileRateLimitError extends Error {
  /** `retryAfterMilliseconds` is null when the provider names no delay. */
  constructor(readonly retryAfterMilliseconds: number | null) {
    super('The tile provider responded with status 429');
    this.name = 'TileRateLimitError';
  }
}

/** Serializes as `<zoom>-<x>-<y>`, for map keys and file names. */
export function formatTileKey({ zoom, x, y }: TileCoordinates): string {
  return `${zoom}-${x}-${y}`;
}
