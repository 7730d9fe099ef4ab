import { expect, test } from './harness';

for (const timezoneId of ['America/Toronto', 'Asia/Tokyo']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the last valid date can be picked, and the next one cannot', async ({ app, page }) => {
      const dataset = app.getPublishedDataset('pico');
      dataset.island.validTo = '2027-01-30';
      await app.open({ islands: [dataset] });

      await page.getByRole('button', { name: 'Date: Tuesday 12 January' }).click();
      await expect(page.getByRole('radio', { name: 'Sunday 31 January' })).toBeDisabled();
      await app.pickDate('2027-01-30');

      await expect(page.getByRole('button', { name: 'Date: Saturday 30 January' })).toBeVisible();
    });
  });
}
