import type { Page, Request } from '@playwright/test';
import CanvasKitInit from 'canvaskit-wasm';

export type Rgb = readonly [red: number, green: number, blue: number];

/** A colour that nothing else on the map has. */
export const SOLID_TILE_COLOR: Rgb = [128, 0, 192];
export const DOWNLOAD_TIMEOUT = { timeout: 90_000 };
const TILE_QUIET_MILLISECONDS = 1000;
/** Allows for the canvas's conversion between colour spaces. */
const COLOR_TOLERANCE = 20;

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
  const canvasKit = await CanvasKitInit();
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

export function parseHexColor(hexColor: string): Rgb {
  const parseChannel = (offset: number) => parseInt(hexColor.slice(offset, offset + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

export interface Screenshot {
  /** Returns the fraction of the page that has `color`. */
  getCoverage(color: Rgb): number;
  hasColorAt(position: { x: number; y: number }, color: Rgb): boolean;
}

export async function captureScreenshot(page: Page): Promise<Screenshot> {
  const canvasKit = await CanvasKitInit();
  const image = canvasKit.MakeImageFromEncoded(await page.screenshot({ scale: 'css' }))!;
  const imageInfo = {
    ...image.getImageInfo(),
    colorType: canvasKit.ColorType.RGBA_8888,
    colorSpace: canvasKit.ColorSpace.SRGB,
  };
  const pixels = image.readPixels(0, 0, imageInfo)!;
  const pixelCount = imageInfo.width * imageInfo.height;
  const hasColor = (pixelIndex: number, color: Rgb) =>
    color.every((value, channel) => Math.abs(pixels[4 * pixelIndex + channel] - value) <= COLOR_TOLERANCE);
  return {
    getCoverage(color) {
      let matchCount = 0;
      for (let pixelIndex = 0; pixelIndex < pixelCount; pixelIndex++)
        if (hasColor(pixelIndex, color)) matchCount++;
      return matchCount / pixelCount;
    },
    hasColorAt: ({ x, y }, color) => hasColor(Math.floor(y) * imageInfo.width + Math.floor(x), color),
  };
}
