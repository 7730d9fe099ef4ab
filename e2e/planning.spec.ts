import { createResultsUrl } from '../tests/harness/resultsUrl';
import { expect, test } from './harness';
import { getItineraryCards, getVisibleText, planBetween } from './planningSteps';

test('acceptance 1: tapping Pico on first launch downloads it and opens Plan', async ({ app, page }) => {
  await app.open({ islands: [] });

  await page.getByRole('button', { name: /^Pico, UTC Pico/ }).click();

  await expect(page.getByRole('tab', { name: 'Plan' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('button', { name: /, (Locality|Stop) · / }).first()).toContainText('· Pico');
});

test('acceptance 2: Flores cannot be selected', async ({ app, page }) => {
  await app.open({ islands: [] });
  const floresCard = page.getByRole('button', { name: /^Flores/ });

  await floresCard.click();

  await expect(floresCard).toContainText('Not covered yet');
  await expect(page.getByRole('alert')).toHaveText('Flores: Not covered yet');
  await expect(page).toHaveURL(/\/islands$/);
});

test('acceptance 3: São Miguel plans in airplane mode', async ({ app, page }) => {
  await app.open({ islands: [] });
  await page.getByRole('button', { name: /^São Miguel, AzoresBus/ }).click();
  await expect(page.getByText('Works offline')).toBeVisible();
  await app.setOnline(false);

  await planBetween(page, 'Ponta Delgada', 'Ribeira Grande');

  await expect(getItineraryCards(page)).toHaveCount(8);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('acceptance 3: Pico plans after a restart with no connection', async ({ app, page }) => {
  await app.open({ islands: [] });
  await page.getByRole('button', { name: /^Pico, UTC Pico/ }).click();
  await expect(page.getByText('Works offline')).toBeVisible();
  await app.setOnline(false);
  await app.restart();

  await planBetween(page, 'Madalena', 'Lajes do Pico');

  await expect(getItineraryCards(page)).toHaveText([/10:00 – ~11:01/, /13:35 – 14:24/, /17:45 – ~18:46/]);
});

test('acceptance 4: terminus times have no "~" and intermediate times have one', async ({ app, page }) => {
  await app.open({ url: createResultsUrl() });
  await getItineraryCards(page).nth(1).click();

  await page.getByRole('button', { name: '12 stops, 49 minutes' }).click();

  await expect(getVisibleText(page, '13:35')).toHaveCSS('font-family', /Inter-Bold/);
  await expect(getVisibleText(page, '14:24')).toHaveCSS('font-family', /Inter-Bold/);
  await expect(getVisibleText(page, /^~1[34]:\d\d$/)).toHaveCount(11);
});

test('acceptance 8: a trip from Faial to Pico is not planned', async ({ app, page }) => {
  await app.open({ islands: ['faial', 'pico'] });

  await planBetween(page, 'Horta', 'Madalena');

  await expect(
    page.getByText(
      'These places are on different islands; inter-island ferries and flights are not included.',
    ),
  ).toBeVisible();
  await expect(getItineraryCards(page)).toHaveCount(0);
});

test('Retry completes a download that failed offline', async ({ app, page }) => {
  await app.open({ islands: [] });
  await expect(page.getByText('UTC Pico')).toBeVisible();
  await app.setOnline(false);
  await page.getByRole('button', { name: /^Pico/ }).click();
  await expect(page.getByText('You’re offline')).toBeVisible();

  await app.setOnline(true);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Works offline')).toBeVisible();
});

test('"arrive by" scrolls the latest departure into view', async ({ app, page }) => {
  const url = createResultsUrl({
    islandId: 'sao-miguel',
    from: 'ponta-delgada',
    to: 'ribeira-grande',
    time: '20:00',
    mode: 'arriveBy',
  });

  await app.open({ islands: ['sao-miguel'], url });

  await expect(page.getByText('Latest departure')).toBeInViewport();
});

test('the Routes tab follows a change of island', async ({ app, page }) => {
  await app.open({ islands: ['pico', 'faial'], url: '/routes' });
  await page.getByRole('button', { name: /^Route 2/ }).click();
  await page.getByRole('tab', { name: 'Plan' }).click();
  await page.getByRole('button', { name: 'Pico. Change island' }).click();
  await page.getByRole('button', { name: /^Faial, Farias/ }).click();

  await page.getByRole('tab', { name: 'Routes' }).click();

  await expect(getVisibleText(page, 'Farias · 4 routes')).toBeVisible();
});
