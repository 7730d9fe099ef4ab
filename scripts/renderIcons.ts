import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { lightColors } from '../lib/theme/colors';
import { findChromiumPath } from './findChromiumPath';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../assets');
const IMAGE_SIZE = 1024;
/** An Android launcher can mask everything outside the central 66 of an adaptive icon's 108 units. */
const ADAPTIVE_ICON_SCALE = 0.64;

interface IconVariant {
  fileName: string;
  scale: number;
  /** Transparent when unset. */
  background?: string;
  isMonochrome?: boolean;
}

const ICON_VARIANTS: IconVariant[] = [
  { fileName: 'icon.png', scale: 1, background: lightColors.heroBackground },
  { fileName: 'adaptive-icon.png', scale: ADAPTIVE_ICON_SCALE },
  { fileName: 'adaptive-icon-monochrome.png', scale: ADAPTIVE_ICON_SCALE, isMonochrome: true },
  // iOS also shows this one, on its own background, as the dark icon.
  { fileName: 'splash-icon.png', scale: 1 },
];

async function renderIcons(): Promise<void> {
  const markSvg = await readFile(path.join(ASSETS_DIRECTORY, 'source/mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const { fileName, scale, background, isMonochrome } of ICON_VARIANTS) {
      await page.setContent(`
        <style>
          body { margin: 0; background: ${background ?? 'none'} }
          svg { display: block; scale: ${scale}; filter: ${isMonochrome ? 'brightness(0)' : 'none'} }
        </style>
        ${markSvg}`);
      await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: !background });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
