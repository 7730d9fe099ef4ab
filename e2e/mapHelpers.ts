import type { Page, Request } from '@playwright/test';
import CanvasKitInit from 'canvaskit-wasm';

import { DATABASE_NAME, STORE_NAME } from '../dev/preview/indexedDbFileStorage';

/** Red, green and blue, from 0 to 255. */
type Rgb = readonly number[];

/** A colour that nothing else on the map has. */
export const SOLID_TILE_COLOR: Rgb = [128, 0, 192];
export const DOWNLOAD_TIMEOUT = { timeout: 90_000 };
const TILE_QUIET_MILLISECONDS = 1000;
/** Allows for the canvas's conversion between colour spaces. */
const COLOR_TOLERANCE = 8;
const canvasKitPromise = CanvasKitInit();

/** Runs `action`, then waits until no tile request has been open for a while. */
export async function runUntilTilesLoad(page: Page, action: () => Promise<void>): Promise<void> {
  const openRequests = new Set<Request>();
  let hasActivity = true;
  const closeRequest = (request: Request) => {
    if (openRequests.delete(request)) hasActivity = true;
  };
  page.on('request', (request) => request.url().includes('/tiles/') && openRequests.add(request));
  page.on('requestfinished', closeRequest).on('requestfailed', closeRequest);
  await action();
  while (hasActivity || openRequests.size > 0) {
    hasActivity = false;
    await page.waitForTimeout(TILE_QUIET_MILLISECONDS);
  }
}

/**
 * Answers tile requests with a `SOLID_TILE_COLOR` tile, which is quicker than drawing terrain. Requests after
 * the first `stallAfterCount` never complete. Returns the requested URLs, as a list that keeps growing.
 */
export async function serveSolidTiles(page: Page, { stallAfterCount = Infinity } = {}): Promise<string[]> {
  const canvasKit = await canvasKitPromise;
  const surface = canvasKit.MakeSurface(256, 256)!;
  surface.getCanvas().clear(canvasKit.Color(...SOLID_TILE_COLOR));
  const body = Buffer.from(surface.makeImageSnapshot().encodeToBytes()!);
  const requestedUrls: string[] = [];
  await page.route('**/tiles/**', async (route) => {
    if (requestedUrls.push(route.request().url()) > stallAfterCount) return;
    await route.fulfill({ body, contentType: 'image/png', headers: { 'access-control-allow-origin': '*' } });
  });
  return requestedUrls;
}

export function countStoredTiles(page: Page): Promise<number> {
  return page.evaluate(
    ([databaseName, storeName]) =>
      new Promise<number>((resolve) => {
        const openRequest = indexedDB.open(databaseName);
        openRequest.onsuccess = () => {
          const keysRequest = openRequest.result.transaction(storeName).objectStore(storeName).getAllKeys();
          keysRequest.onsuccess = () =>
            resolve(keysRequest.result.filter((path) => String(path).endsWith('.tile')).length);
          openRequest.result.close();
        };
      }),
    [DATABASE_NAME, STORE_NAME],
  );
}

interface Position {
  x: number;
  y: number;
}

/** Captures `clip`, which must start at the page's corner, with one pixel per point. */
export async function captureScreenshot(page: Page, clip: Position & { width: number; height: number }) {
  const canvasKit = await canvasKitPromise;
  const image = canvasKit.MakeImageFromEncoded(await page.screenshot({ scale: 'css', clip }))!;
  const imageInfo = {
    ...image.getImageInfo(),
    colorType: canvasKit.ColorType.RGBA_8888,
    colorSpace: canvasKit.ColorSpace.SRGB,
  };
  const { width, height } = imageInfo;
  const pixels = image.readPixels(0, 0, imageInfo)!;
  image.delete();

  function hasColorAt({ x, y }: Position, color: Rgb): boolean {
    const offset = 4 * (Math.round(y) * width + Math.round(x));
    return color.every((value, channel) => Math.abs(pixels[offset + channel] - value) <= COLOR_TOLERANCE);
  }

  function listPositions(color: Rgb): Position[] {
    const positions: Position[] = [];
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) if (hasColorAt({ x, y }, color)) positions.push({ x, y });
    }
    return positions;
  }

  return {
    hasColorAt,
    /** Returns the fraction of the pixels that have `color`. */
    getCoverage: (color: Rgb) => listPositions(color).length / (width * height),
    /** Returns NaN coordinates when no pixel has `color`. */
    getCentroid(color: Rgb): Position {
      const positions = listPositions(color);
      const getMean = (axis: keyof Position) =>
        positions.reduce((sum, position) => sum + position[axis], 0) / positions.length;
      return { x: getMean('x'), y: getMean('y') };
    },
  };
}
