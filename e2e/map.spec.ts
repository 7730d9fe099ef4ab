import type { Page } from '@playwright/test';

import { lightColors } from '../lib/theme/colors';
import { parseHexColor } from '../lib/theme/hexColor';
import { getItineraryMapUrl } from '../tests/harness/mapLinks';
import { expect, test } from './harness';
import {
  captureScreenshot,
  countStoredTiles,
  DOWNLOAD_TIMEOUT,
  serveSolidTiles,
  SOLID_TILE_COLOR,
} from './mapHelpers';

const WITH_PASS = { passOwned: true };
const PICO_MAP_URL = '/map?subject=island&islandId=pico';
const GRACIOSA_MAP_URL = '/map?subject=island&islandId=graciosa';
const MADALENA_MAP_URL = '/map?subject=stop&islandId=pico&stopId=madalena';
/** The ring of the selected stop, which nothing else on the canvas shares. */
const SELECTION_COLOR = parseHexColor(lightColors.primary);

function getInteractiveMap(page: Page) {
  return page.getByRole('img', { name: /^Interactive map of/ });
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

/** Returns a screenshot of the map above the sheet. */
async function captureMap(page: Page) {
  const attributionBox = await page.getByText('© OpenStreetMap contributors').boundingBox();
  return captureScreenshot(page, {
    x: 0,
    y: 0,
    width: page.viewportSize()!.width,
    height: attributionBox!.y,
  });
}

async function expectTileCoverage(page: Page): Promise<void> {
  await expect.poll(async () => (await captureMap(page)).getCoverage(SOLID_TILE_COLOR)).toBeGreaterThan(0.75);
}

/** Waits until the selected stop's marker rests, and returns its centre. */
async function findSelectedStop(page: Page): Promise<{ x: number; y: number }> {
  let position = { x: NaN, y: NaN };
  await expect(async () => {
    const previousPosition = position;
    position = (await captureMap(page)).getCentroid(SELECTION_COLOR);
    expect(Math.hypot(position.x - previousPosition.x, position.y - previousPosition.y)).toBeLessThan(0.5);
  }).toPass({ intervals: [300] });
  return position;
}

async function expectSelectedStopAt(page: Page, expectedPosition: { x: number; y: number }): Promise<void> {
  await expect(async () => {
    const { x, y } = await findSelectedStop(page);
    expect(Math.hypot(x - expectedPosition.x, y - expectedPosition.y), `marker at ${x}, ${y}`).toBeLessThan(
      4,
    );
  }).toPass({ timeout: 20_000 });
}

test('acceptance 9: without the pass, View on map shows the unlock card and no interactive map', async ({
  app,
  page,
}) => {
  const requestedTileUrls = await serveSolidTiles(page);
  const mapUrl = getItineraryMapUrl(app.getPublishedDataset('pico'), 'madalena', 'lajes-do-pico');
  await app.open({ url: mapUrl.replace('/map', '/itinerary') });
  await getButton(page, 'View on map').click();

  await expect(page.getByRole('heading', { name: 'Unlock full map' })).toBeVisible();
  await expect(getButton(page, 'Share the coordinates of Madalena')).toBeVisible();
  await expect(getInteractiveMap(page)).toHaveCount(0);
  expect(requestedTileUrls).toEqual([]);
});

test('acceptance 10: after a purchase and a reinstall, Restore makes the interactive map available', async ({
  app,
  page,
}) => {
  await serveSolidTiles(page);
  await app.open({ url: PICO_MAP_URL });
  await getButton(page, 'Get the pass').click();
  await expect(getInteractiveMap(page)).toBeVisible();

  await app.reinstall();
  await getButton(page, /^Pico/).click();
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByRole('heading', { name: 'Unlock full map' })).toBeVisible();
  await getButton(page, 'Restore purchase').click();
  await expect(page.getByText('Full map unlocked')).toBeVisible();

  await page.getByRole('tab', { name: 'Routes' }).click();
  await getButton(page, 'Map of Pico').click();
  await expect(getInteractiveMap(page)).toBeVisible();
  await expectTileCoverage(page);
});

test('a saved map shows its tiles offline after a restart, at a zoom that was never viewed', async ({
  app,
  page,
}) => {
  test.slow();
  await serveSolidTiles(page);
  await app.open({ islands: ['graciosa'], settings: WITH_PASS, url: '/more' });
  await getButton(page, 'Save map for offline').click();
  await expect(page.getByText('Saved for offline use')).toBeVisible(DOWNLOAD_TIMEOUT);

  await page.unrouteAll();
  await app.setOnline(false);
  await app.restart(GRACIOSA_MAP_URL);
  await expect(page.getByText('Graciosa map saved for offline use')).toBeVisible();
  await expectTileCoverage(page);

  const [stop] = app.getPublishedDataset('graciosa').stops;
  await app.restart(`/map?subject=stop&islandId=graciosa&stopId=${stop.id}`);
  await expectTileCoverage(page);
});

test('viewed tiles are available offline', async ({ app, page }) => {
  const requestedTileUrls = await serveSolidTiles(page);
  await app.open({ settings: WITH_PASS, url: PICO_MAP_URL });
  await expectTileCoverage(page);
  await expect.poll(async () => new Set(requestedTileUrls).size - (await countStoredTiles(page))).toBe(0);

  await page.unrouteAll();
  await app.setOnline(false);
  await app.restart(MADALENA_MAP_URL);
  await expectTileCoverage(page);
});

test('with no tiles, the sea, the land, the lines and the stops are still drawn', async ({ app, page }) => {
  await app.open({ settings: WITH_PASS, url: MADALENA_MAP_URL, isOnline: false });
  const stopPosition = await findSelectedStop(page);
  const map = await captureMap(page);
  const routeColor = app.getPublishedDataset('pico').routes.find(({ id }) => id === '2')!.color;

  expect(map.hasColorAt(stopPosition, parseHexColor(lightColors.surface))).toBe(true);
  expect(map.getCoverage(parseHexColor(`#${routeColor}`))).toBeGreaterThan(0.001);
  expect(map.getCoverage(parseHexColor(lightColors.mapSea))).toBeGreaterThan(0.1);
  expect(map.getCoverage(parseHexColor(lightColors.mapLand))).toBeGreaterThan(0.1);
});

test.describe('gestures', () => {
  test.beforeEach(({ app }) => app.open({ settings: WITH_PASS, url: MADALENA_MAP_URL, isOnline: false }));

  test('a drag moves the map, and the recentre button brings it back', async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.reload();
    const start = await findSelectedStop(page);
    await page.mouse.move(200, 150);
    await page.mouse.down();
    await page.mouse.move(100, 150, { steps: 20 });
    await page.mouse.up();
    const { x, y } = await findSelectedStop(page);
    expect(start.x - x).toBeGreaterThan(70);
    expect(start.x - x).toBeLessThan(101);
    expect(y).toBeCloseTo(start.y, 0);

    await getButton(page, 'Recentre the map').click();
    await expectSelectedStopAt(page, start);
  });

  test('a flick carries the map on after the finger lifts', async ({ page, context }) => {
    const start = await findSelectedStop(page);
    const session = await context.newCDPSession(page);
    // Explicit timestamps fix the velocity at 0.25 points per millisecond, however slow the machine is.
    const startSeconds = Date.now() / 1000;
    for (let step = 0; step <= 16; step++) {
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : step === 16 ? 'touchEnd' : 'touchMove',
        touchPoints: step === 16 ? [] : [{ x: 200 - 4 * step, y: 150 }],
        timestamp: startSeconds + 0.016 * step,
      });
    }
    expect(start.x - (await findSelectedStop(page)).x).toBeGreaterThan(70);
  });

  test('a double tap zooms in about the tapped point', async ({ page }) => {
    const { x, y } = await findSelectedStop(page);
    await page.mouse.dblclick(x + 40, y - 30);
    await expectSelectedStopAt(page, { x: x - 40, y: y + 30 });
  });

  test('a pinch zooms about the fingers', async ({ page, context }) => {
    const { x, y } = await findSelectedStop(page);
    const session = await context.newCDPSession(page);
    const dispatchTouches = (type: 'touchStart' | 'touchMove', spread: number) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [-1, 1].map((side) => ({ id: side + 1, x: x + 30, y: y + side * spread })),
      });
    await dispatchTouches('touchStart', 40);
    for (let spread = 45; spread <= 120; spread += 5) await dispatchTouches('touchMove', spread);
    const zoomedPosition = await findSelectedStop(page);

    expect(zoomedPosition.x).toBeLessThan(x - 20);
    expect(Math.abs(zoomedPosition.y - y)).toBeLessThan(12);
  });

  test('a tap on the sea closes a stop, and a tap on the stop opens its departures', async ({ page }) => {
    await findSelectedStop(page);
    await page.mouse.move(200, 150);
    await page.mouse.down();
    await page.mouse.move(200, 120, { steps: 10 });
    await page.mouse.up();
    const { x, y } = await findSelectedStop(page);
    await page.mouse.click(30, 180);
    await expect(page.getByRole('heading', { name: 'Pico' })).toBeVisible();

    await page.mouse.click(x, y);
    await expect(page.getByRole('heading', { name: 'Madalena' })).toBeVisible();
    await expect(getButton(page, 'All departures')).toBeVisible();
  });
});
