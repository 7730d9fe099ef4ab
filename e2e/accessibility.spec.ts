import type { Page } from '@playwright/test';
import type axeCore from 'axe-core';

import { expect, test } from './harness';
import { applyColorScheme, arrangeScene, COLOR_SCHEMES, loadScenes } from './harness/scene';

/** Exists in the page once the script has been added. */
declare const axe: typeof axeCore;

const FAILING_IMPACTS = ['serious', 'critical'];

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await page.evaluate(() => axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(String(impact)))
    .flatMap(({ id, nodes }) => nodes.map(({ failureSummary, html }) => `${id}: ${failureSummary}\n${html}`));
}

for (const scene of loadScenes()) {
  test(`${scene.name} has no serious accessibility violation`, async ({ app, page, t }) => {
    await arrangeScene(scene, { app, page, t });
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
    for (const colorScheme of COLOR_SCHEMES) {
      await applyColorScheme(page, colorScheme);
      expect(await findSeriousViolations(page), `violations in the ${colorScheme} theme`).toEqual([]);
    }
  });
}
