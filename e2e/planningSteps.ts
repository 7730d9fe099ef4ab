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

/** Fills in both places on the Plan screen and opens Results. */
export async function planBetween(page: Page, originName: string, destinationName: string) {
  await page.getByRole('button', { name: /^From:/ }).click();
  await selectSearchResult(page, originName);
  await page.getByRole('button', { name: /^To:/ }).click();
  await selectSearchResult(page, destinationName);
  await page.getByRole('button', { name: 'Plan', exact: true }).click();
}

/** Screens under the top one stay in the document, so text is looked up among the visible elements. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
