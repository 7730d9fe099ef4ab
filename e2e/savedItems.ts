import type { Page } from '@playwright/test';

import type { Dataset } from '../lib/timetable/datasetSchema';
import { createPlaceRef } from '../tests/builders/datasetBuilder';
import { buildSavedTrip, type SavedTripOptions } from '../tests/builders/savedItemBuilder';

/** Defaults to the 10:00 from Madalena to Lajes do Pico, on the harness's date. */
export function buildPicoTrip(pico: Dataset, options: Partial<SavedTripOptions> = {}) {
  return buildSavedTrip(pico, {
    label: 'Whale museum day',
    origin: createPlaceRef('madalena'),
    destination: createPlaceRef('lajes-do-pico'),
    time: '09:30',
    ...options,
  });
}

/** Drags the saved item named `label` to the left, and keeps the pointer down. */
export async function dragSavedItem(page: Page, label: string, distance: number): Promise<void> {
  const row = page.getByRole('button', { name: new RegExp(`^${label},`) });
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width * 0.75, y + height * 0.6);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.75 - distance, y + height * 0.6, { steps: 12 });
}
