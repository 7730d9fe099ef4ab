import type { Page } from '@playwright/test';

/** Types `text` into the open Place search and taps the first result whose label starts with `resultLabel`. */
export async function selectSearchResult(page: Page, text: string, resultLabel = text) {
  await page.getByRole('textbox').fill(text);
  await page
    .getByRole('button', { name: new RegExp(`^${resultLabel}`) })
    .first()
    .click();
}

export function getItineraryCards(page: Page) {
  return page.getByTestId('itinerary-card').filter({ visible: true });
}
