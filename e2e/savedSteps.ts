import type { Page } from '@playwright/test';

/** Drags the saved item named `label` to the left, and keeps the pointer down. */
export async function dragSavedItem(page: Page, label: string, distance: number): Promise<void> {
  const row = page.getByRole('button', { name: new RegExp(`^${label},`) });
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width * 0.75, y + height * 0.6);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.75 - distance, y + height * 0.6, { steps: 12 });
}
