import path from 'node:path';

import { test } from './harness';
import { applyColorScheme, arrangeScene, COLOR_SCHEMES, loadScenes } from './harness/scene';
import { DEFAULT_LOCALE, DEFAULT_PHONE_WIDTH } from './harness/phoneEmulation';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../build/screenshots');

for (const scene of loadScenes()) {
  test(scene.name, async ({ app, page, t, viewport, locale, fontScale }) => {
    const variantNames = [
      viewport?.width !== DEFAULT_PHONE_WIDTH && `w${viewport?.width}`,
      locale !== DEFAULT_LOCALE && locale,
      fontScale !== 1 && `x${fontScale}`,
    ].filter(Boolean);

    await arrangeScene(scene, { app, page, t });
    for (const colorScheme of COLOR_SCHEMES) {
      await applyColorScheme(page, colorScheme);
      const fileName = `${[scene.name, ...variantNames, colorScheme].join('.')}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    }
  });
}
