import { buildPicoTrip, createSavedItemRecords } from '../tests/builders/savedItemBuilder';
import { createResultsUrl } from '../tests/harness/resultsUrl';
import { expect, test } from './harness';
import { getItineraryCards } from './planningSteps';
import { dragSavedItem } from './savedSteps';

const EMPTY_TEXT = 'Nothing saved yet. Plan a trip to save it.';
const TRIP_ROW_NAME = /^Whale museum day,/;

test('acceptance 7: a saved itinerary appears, and a swipe deletes it', async ({ app, page }) => {
  await app.open({ url: '/saved' });
  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();

  await app.restart(createResultsUrl());
  await getItineraryCards(page).first().click();
  await page.getByRole('button', { name: 'Save trip' }).click();
  await page.getByRole('button', { name: /^Saved\. Open/ }).click();
  const row = page.getByRole('button', { name: /^Madalena to Lajes do Pico, Today/ });
  await expect(row).toBeVisible();

  await dragSavedItem(page, 'Madalena to Lajes do Pico', 200);
  await page.mouse.up();

  await expect(row).toBeHidden();
  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
});

test('acceptance 5: a saved trip after the window opens a stop with no times', async ({ app, page }) => {
  const trip = buildPicoTrip(app.getPublishedDataset('pico'), { date: '2027-01-31', time: '08:00' });
  const message = page
    .getByText('This timetable is valid until 30 January 2027. Newer times are not yet available')
    .filter({ visible: true });
  const times = page.getByText(/\d\d:\d\d/).filter({ visible: true });
  app.setScenario({ name: 'shortened', validTo: '2027-01-30' });
  await app.open({
    url: '/saved',
    records: createSavedItemRecords([trip]),
    settings: { lastUpdateCheck: null },
  });

  await page.getByRole('button', { name: /^Whale museum day,.*No times for this date/ }).click();
  await expect(message).toBeVisible();
  await expect(times).toHaveCount(0);
  await page.getByRole('link', { name: 'Madalena' }).click();

  await expect(page).toHaveURL(/\/stop\?.*date=2027-01-31/);
  await expect(message).toBeVisible();
  await expect(times).toHaveCount(0);
});

test('acceptance 11: a corrupt update shows an error and keeps the previous version', async ({
  app,
  page,
}) => {
  const { datasetVersion } = app.getPublishedDataset('pico').island;
  await app.open({ url: '/more' });
  app.setScenario({ name: 'corrupt' });

  await page.getByRole('button', { name: 'Check for updates' }).click();

  await expect(page.getByRole('alert')).toContainText(
    'Could not update Pico. The downloaded timetable is damaged',
  );
  await expect(page.getByText(`Version ${datasetVersion}`)).toBeVisible();
  await app.setOnline(false);
  await app.restart(createResultsUrl());
  await expect(getItineraryCards(page).first()).toContainText('10:00');
});

test('a renamed trip opens offline after a restart, and says what an update changed', async ({
  app,
  page,
}) => {
  await app.open({
    url: '/saved',
    records: createSavedItemRecords([buildPicoTrip(app.getPublishedDataset('pico'))]),
  });
  await page.getByText('Whale museum day', { exact: true }).click();
  await page.getByRole('textbox').fill('Whales');
  await page.keyboard.press('Enter');
  app.setScenario({ name: 'retimed' });
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Check for updates' }).click();
  await expect(page.getByRole('alert')).toHaveText('Updated: Pico');

  await app.setOnline(false);
  await app.restart('/saved');
  await page.getByRole('button', { name: /^Whales,.*Times changed/ }).click();

  await expect(page.getByText('Now leaves at 10:05 instead of 10:00.')).toBeVisible();
});

test('a short swipe leaves a trip in the list, where a tap opens it', async ({ app, page }) => {
  await app.open({
    url: '/saved',
    records: createSavedItemRecords([buildPicoTrip(app.getPublishedDataset('pico'))]),
  });
  await dragSavedItem(page, 'Whale museum day', 30);
  await page.mouse.up();
  await page.getByRole('button', { name: TRIP_ROW_NAME }).click();
  await expect(page.getByText('Confirm critical trips with the operator')).toHaveCount(1);
});
