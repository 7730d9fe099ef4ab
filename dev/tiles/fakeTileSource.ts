import { createHttpTileSource } from '../../lib/map/httpTileSource';
import type { TileSource } from '../../lib/map/tileSource';

/** The production tile source, with the fake server at `fakeServerUrl` as its provider. */
export function createFakeTileSource(fakeServerUrl: string): TileSource | null {
  return createHttpTileSource({
    urlTemplate: `${fakeServerUrl}/tiles/{z}/{x}/{y}.png`,
    attribution: 'Illustrative terrain · © OpenStreetMap contributors',
  });
}
