import type { Page } from '@playwright/test';

const TILE_QUIET_MILLISECONDS = 1000;

/** Runs `action`, then waits until no tile request has been open for a while. */
export async function runUntilTilesLoad(page: Page, action: () => Promise<void>): Promise<void> {
  let openRequestCount = 0;
  let hasActivity = true;
  const trackRequest = (countDelta: number) => (request: { url(): string }) => {
    if (!request.url().includes('/tiles/')) return;
    openRequestCount += countDelta;
    hasActivity = true;
  };
  page
    .on('request', trackRequest(1))
    .on('requestfinished', trackRequest(-1))
    .on('requestfailed', trackRequest(-1));
  await action();
  while (hasActivity || openRequestCount > 0) {
    hasActivity = false;
    await page.waitForTimeout(TILE_QUIET_MILLISECONDS);
  }
}
