/** A Web Mercator tile in the XYZ scheme. */
export interface TileCoordinates {
  zoom: number;
  x: number;
  y: number;
}

export interface TileSource {
  attribution: string;
  /** Resolves to the encoded raster image. */
  fetchTile(tile: TileCoordinates, signal: AbortSignal): Promise<Uint8Array>;
}
