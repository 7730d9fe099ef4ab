import { encodeDataset } from '../../dev/controls/encodeDataset';
import { createResultsUrl } from '../../tests/harness/resultsUrl';
import { expect, type Scene } from '../harness';

export const scenes: Scene[] = [
  {
    name: 'islands-first-launch',
    async arrange({ app, page }) {
      await app.open({ islands: [] });
      await expect(page.getByText('UTC Pico')).toBeVisible();
    },
  },
  {
    name: 'islands-downloading',
    height: 1100,
    async arrange({ app, page }) {
      app.setScenario({ name: 'stalled' });
      await app.open({ url: '/islands' });
      await page.getByRole('button', { name: /^Faial/ }).click();
      await expect(page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'islands-offline',
    async arrange({ app, page, t }) {
      await app.open({ islands: [], isOnline: false });
      await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
    },
  },
  {
    name: 'islands-server-error',
    async arrange({ app, page, t }) {
      app.setScenario({ name: 'serverError' });
      await app.open({ islands: [] });
      await expect(page.getByText(t('islands.requestFailed'))).toBeVisible();
    },
  },
  {
    name: 'island-not-downloaded',
    async arrange({ app, page, t }) {
      await app.open({ url: createResultsUrl({ islandId: 'faial', from: 'horta', to: 'capelo' }) });
      await expect(page.getByText(t('islands.missing.message'))).toBeVisible();
    },
  },
  {
    name: 'islands-not-available',
    height: 1100,
    async arrange({ app, page, t }) {
      // The stored manifest of an offline phone, which lists no island but the installed one.
      const islands = [encodeDataset(app.getPublishedDataset('pico')).entry];
      await app.open({
        url: '/islands',
        isOnline: false,
        records: { manifest: { formatVersion: 1, islands } },
      });
      await expect(page.getByText(t('islands.notAvailable')).first()).toBeVisible();
    },
  },
  {
    name: 'island-damaged',
    async arrange({ app, page, t }) {
      await app.open({ records: { 'installedDataset/pico': '{' } });
      await expect(page.getByText(t('islands.damaged.message'))).toBeVisible();
    },
  },
];
