import CanvasKitInit, { type CanvasKit } from 'canvaskit-wasm';
import type { FastifyInstance } from 'fastify';

import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '../../lib/map/tileRanges';
import { formatTileKey, type TileCoordinates } from '../../lib/map/tileSource';
import { drawTilePixels, TILE_PIXELS } from './tilePixels';

const tileSchema = {
  type: 'object',
  properties: {
    zoom: { type: 'integer', minimum: MIN_TILE_ZOOM, maximum: MAX_TILE_ZOOM },
    x: { type: 'integer', minimum: 0 },
    y: { type: 'integer', minimum: 0 },
  },
};

function drawTilePng(canvasKit: CanvasKit, tile: TileCoordinates): Buffer {
  const imageInfo = {
    width: TILE_PIXELS,
    height: TILE_PIXELS,
    alphaType: canvasKit.AlphaType.Opaque,
    colorType: canvasKit.ColorType.RGBA_8888,
    colorSpace: canvasKit.ColorSpace.SRGB,
  };
  const image = canvasKit.MakeImage(imageInfo, drawTilePixels(tile), TILE_PIXELS * 4);
  const bytes = image?.encodeToBytes();
  image?.delete();
  if (!bytes) throw new Error(`CanvasKit could not encode tile ${formatTileKey(tile)}`);
  return Buffer.from(bytes);
}

/** Serves `/tiles/{z}/{x}/{y}.png`. Each tile is drawn once and kept in memory. */
export async function registerTileRoutes(server: FastifyInstance): Promise<void> {
  const canvasKit = await CanvasKitInit();
  const pngByTileKey = new Map<string, Buffer>();
  server.get<{ Params: TileCoordinates }>(
    '/tiles/:zoom/:x/:y.png',
    { schema: { params: tileSchema } },
    async ({ params: tile }, reply) => {
      const png = pngByTileKey.get(formatTileKey(tile)) ?? drawTilePng(canvasKit, tile);
      pngByTileKey.set(formatTileKey(tile), png);
      return reply.type('image/png').send(png);
    },
  );
}
