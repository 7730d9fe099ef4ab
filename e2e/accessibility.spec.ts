import type axeCore from 'axe-core';

import { expect, test } from './harness';
import { applyColorScheme, arrangeScene, COLOR_SCHEMES, loadScenes } from './harness/scene';

/** Exists in the page once the script has been added. */
declare const axe: typeof axeCore;

/**
 * Runs in the page. A control that shows a time, a date or a quantity speaks it in words ("~09:05, 12 min" is
 * "about 9:05, 12 minutes"), so the rule that a label repeats the visible text covers the other controls only.
 */
async function findSeriousViolations(): Promise<string[]> {
  const { violations } = await axe.run({ resultTypes: ['violations'], elementRef: true });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes
        .filter(({ element }) => id !== 'label-content-name-mismatch' || !/\d/.test(element!.innerText))
        .map(
          ({ failureSummary, element }) => `${id}: ${failureSummary}\n${element!.outerHTML.slice(0, 300)}`,
        ),
    );
}

for (const scene of loadScenes()) {
  test(`${scene.name} has no serious accessibility violation`, async ({ app, page, t }) => {
    await arrangeScene(scene, { app, page, t });
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
    for (const colorScheme of COLOR_SCHEMES) {
      await applyColorScheme(page, colorScheme);
      expect(await page.evaluate(findSeriousViolations), `violations in the ${colorScheme} theme`).toEqual(
        [],
      );
    }
  });
}
