import { buildLargeGridDataset } from '../tests/builders/gridDatasetBuilder';
import { expect, test } from './harness';

test('acceptance 6: the grids differ by day type, and an empty tab says so', async ({ app, page }) => {
  await app.open({ islands: ['faial'] });
  await app.setOnline(false);
  await page.getByRole('tab', { name: 'Routes' }).click();
  await page.getByRole('button', { name: /^Route 2,/ }).click();
  const trips = page.getByRole('group', { name: /Bus \d+ of \d+/ });
  await expect(trips.first()).toBeVisible();
  const weekdayTimes = await trips.allInnerTexts();

  await page.getByRole('tab', { name: 'Saturday' }).click();
  await expect(page.getByRole('tab', { name: 'Saturday' })).toHaveAttribute('aria-selected', 'true');
  await expect(trips.first()).toBeVisible();
  expect(await trips.allInnerTexts()).not.toEqual(weekdayTimes);

  await page.getByRole('tab', { name: 'Sunday' }).click();
  await expect(page.getByText('No service on this day type')).toBeVisible();
  await expect(trips).toHaveCount(0);
});

test('an 80 by 60 grid opens on the next trip and scrolls to its last cell', async ({ app, page }) => {
  await app.open({ islands: [buildLargeGridDataset()], url: '/routes/detail?islandId=pico&routeId=1' });
  const nextTrip = page.getByRole('group', { name: /^Next bus/ });
  await expect(nextTrip.getByText('09:30')).toBeInViewport();

  await nextTrip.getByText('09:30').hover();
  await page.mouse.wheel(0, 5000);
  await expect(nextTrip.getByText('10:49')).toBeInViewport();
  await expect(nextTrip.getByText('Next')).toBeInViewport();

  await nextTrip.getByText('10:49').hover();
  await page.mouse.wheel(5000, 0);
  await expect(page.getByRole('group', { name: /^Bus 60 of 60/ }).getByText('22:04')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Stop 80' })).toBeInViewport();
  expect(await page.getByText(/\d\d:\d\d/).count()).toBeLessThan(1000);
});

test('a visitor goes from a route to a stop, saves it and plans from it, offline', async ({ app, page }) => {
  await app.open({ url: '/routes' });
  await app.setOnline(false);
  await page.getByLabel('Filter routes').fill('s. mateus');
  await page.getByRole('button', { name: /^Route 2,/ }).click();
  await page.getByRole('button', { name: 'São Mateus', exact: true }).click();
  await expect(page.getByRole('button', { name: /^about 10:29, in 59 minutes/ })).toBeVisible();

  await page.getByRole('button', { name: /^Save / }).click();
  await expect(page.getByText('São Mateus saved')).toBeVisible();
  await page.getByRole('button', { name: 'Plan from here' }).click();
  await expect(page.getByRole('button', { name: /^From.*São Mateus/ })).toBeVisible();

  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(page.getByRole('button', { name: 'Rename or delete São Mateus' }).first()).toBeVisible();
});
