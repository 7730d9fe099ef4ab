import { createResultsUrl } from '../tests/harness/resultsUrl';
import { expect, test } from './harness';
import { getItineraryCards, getVisibleText, planBetween, selectSearchResult } from './planningSteps';

test('visitor: sees the last bus back and lists the returns', async ({ app, page }) => {
  await app.open({ isOnline: false, url: createResultsUrl() });
  const returnCard = page.getByRole('button', { name: /^Getting back/ });
  await expect(returnCard).toContainText('Last bus back at 17:50');
  await expect(returnCard).toContainText('The one before it leaves at ~14:05');
  await expect(getItineraryCards(page).filter({ hasText: 'No bus back' })).toHaveText([/^17:45/]);

  await returnCard.click();

  await expect(getItineraryCards(page)).toHaveText([/^~06:45/, /^~14:05/, /^17:50/]);
});

test('visitor: picks the best day from the week strip', async ({ app, page }) => {
  await app.open({ isOnline: false, url: createResultsUrl() });

  await page.getByRole('tab', { name: 'Sunday 17 January, 1 bus' }).click();

  await expect(getItineraryCards(page)).toHaveText([/09:15 – ~10:16/]);
});

test('visitor: learns what happens after missing a transfer', async ({ app, page }) => {
  await app.open({
    isOnline: false,
    url: createResultsUrl({ from: 'sao-mateus', to: 'sao-roque-do-pico', time: '07:00' }),
  });

  await getItineraryCards(page).first().click();

  await expect(page.getByText('Change · wait 2 h')).toBeVisible();
  await expect(
    page.getByText('If you miss it, the next connection leaves at 13:35 and arrives at ~14:27.'),
  ).toBeVisible();
  await expect(page.getByRole('link', { name: /utcpico\.pt/ })).toBeVisible();
});

test('visitor: finds a day trip with a deadline and saves both ways', async ({ app, page }) => {
  await app.open({ isOnline: false });
  await page.getByRole('button', { name: /^Day trips/ }).click();
  await selectSearchResult(page, 'Madalena');
  await page.getByRole('button', { name: 'Back by…' }).click();
  await app.pickTime('16:00');

  await page.getByRole('button', { name: /^Lajes do Pico\. 3 hours 4 minutes there/ }).click();
  await expect(getItineraryCards(page)).toHaveText([/10:00 – ~11:01/, /~14:05 – 15:15/]);
  await page.getByRole('button', { name: 'Save both trips' }).click();
  await page.getByRole('button', { name: /^Saved\./ }).click();

  await expect(getVisibleText(page, 'Madalena to Lajes do Pico').first()).toBeVisible();
  await expect(getVisibleText(page, 'Lajes do Pico to Madalena').first()).toBeVisible();
});

test('visitor: shows the driver the stop', async ({ app, page }) => {
  await app.open({ isOnline: false, url: createResultsUrl() });
  await getItineraryCards(page).first().click();

  await page.getByRole('button', { name: /^Show the driver/ }).click();

  await expect(page.getByRole('heading', { name: 'Lajes do Pico', exact: true })).toBeVisible();
  await expect(page.getByText('Olá! Queria sair nesta paragem, por favor:')).toBeVisible();
  await expect(getVisibleText(page, 'Ribeira do Meio')).toBeVisible();
});

test('visitor: shares an itinerary as text', async ({ app, page }) => {
  const sharedTexts = [];
  await page.exposeFunction('recordShare', (text) => sharedTexts.push(text));
  await page.addInitScript('navigator.share = async ({ text }) => window.recordShare(text)');
  await app.open({ isOnline: false, url: createResultsUrl() });
  await getItineraryCards(page).first().click();

  await page.getByRole('button', { name: 'Share this trip' }).click();

  await expect
    .poll(() => sharedTexts)
    .toEqual([expect.stringMatching(/~11:01 Lajes do Pico[^]*Confirm critical trips with the operator/)]);
});

test("visitor: finds the recent search and today's saved trip on Plan", async ({ app, page }) => {
  await app.open({ isOnline: false });
  await planBetween(page, 'Madalena', 'Lajes do Pico');
  await getItineraryCards(page).first().click();
  await page.getByRole('button', { name: 'Save trip' }).click();
  await expect(page.getByText('Trip saved')).toBeVisible();

  await app.restart();

  await expect(page.getByText(/in 30 min/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Madalena to Lajes do Pico', exact: true })).toBeVisible();
});
