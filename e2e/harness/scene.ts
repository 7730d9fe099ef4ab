import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AppDriver } from './appDriver';

const SCENES_DIRECTORY = path.resolve(__dirname, '../scenes');
/** Longer than the app's transitions, which scripts drive and the page does not report. */
const TRANSITION_MILLISECONDS = 400;

export const COLOR_SCHEMES = ['light', 'dark'] as const;

export interface SceneContext {
  app: AppDriver;
  page: Page;
  /** Scenes run in every language, so they find controls by translated text. */
  t: TFunction;
}

/** One screen in one state. Screenshots and the accessibility scan both cover every scene. */
export interface Scene {
  /** Kebab-case, starting with the feature. It becomes the file name. */
  name: string;
  /** A taller viewport, to show a scrolling screen whole. */
  height?: number;
  /** Opens the app, and resolves when the state is visible. */
  arrange(context: SceneContext): Promise<void>;
}

/** Collects the `scenes` export of each e2e/scenes/*.scenes.ts. */
export function loadScenes(): Scene[] {
  return readdirSync(SCENES_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.scenes.ts'))
    .flatMap((fileName) => (require(path.join(SCENES_DIRECTORY, fileName)) as { scenes: Scene[] }).scenes);
}

export async function arrangeScene(scene: Scene, context: SceneContext): Promise<void> {
  const { page } = context;
  if (scene.height) await page.setViewportSize({ width: page.viewportSize()!.width, height: scene.height });
  await scene.arrange(context);
}

export async function applyColorScheme(
  page: Page,
  colorScheme: (typeof COLOR_SCHEMES)[number],
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(TRANSITION_MILLISECONDS);
}
