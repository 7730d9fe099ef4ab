export { expect } from '@playwright/test';

export type { AppDriver } from './appDriver';
export type { Scene, SceneContext } from './scene';
export { test } from './test';
