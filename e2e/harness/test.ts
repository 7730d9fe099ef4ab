import { test as baseTest, expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Manifest } from '../../lib/datasets/manifestSchema';
import { createI18n } from '../../lib/i18n/createI18n';
import { selectLanguage } from '../../lib/i18n/languages';
import type { Dataset } from '../../lib/timetable/datasetSchema';
import { SCENARIO_HEADER } from '../../dev/controls/datasetControls';
import { AppDriver, BLANK_PAGE_URL } from './appDriver';
import { APP_URL, SERVER_URLS } from './environment';
import { NetworkRouter } from './networkRouter';
import { emulateConnectivity, emulateFontScale, emulateSafeArea } from './phoneEmulation';

export interface PhoneOptions {
  fontScale: number;
}

interface TestFixtures extends PhoneOptions {
  app: AppDriver;
  /** Translates into the page's language. */
  t: TFunction;
}

async function fetchPublishedJson<Body>(relativeUrl: string): Promise<Body> {
  const response = await fetch(`${SERVER_URLS.datasetServerUrl}/datasets/${relativeUrl}`, {
    headers: { [SCENARIO_HEADER]: 'name=normal' },
  });
  return (await response.json()) as Body;
}

export const test = baseTest.extend<TestFixtures, { publishedDatasets: Dataset[] }>({
  fontScale: [1, { option: true }],

  publishedDatasets: [
    async ({}, provide) => {
      const { islands } = await fetchPublishedJson<Manifest>('manifest.json');
      await provide(await Promise.all(islands.map(({ url }) => fetchPublishedJson<Dataset>(url))));
    },
    { scope: 'worker' },
  ],

  t: async ({ locale }, provide) => {
    await provide(createI18n(selectLanguage([locale?.slice(0, 2) ?? null])).t);
  },

  app: async ({ context, page, viewport, fontScale, publishedDatasets, t }, provide) => {
    const network = new NetworkRouter();
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await context.route(({ origin }) => origin !== APP_URL, network.handleRoute);
    await context.route(BLANK_PAGE_URL, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    // An edit of the sources must not reload the page when the tests run against Metro.
    await context.routeWebSocket(
      ({ host }) => host === new URL(APP_URL).host,
      () => {},
    );
    await emulateSafeArea(page, viewport!.width);
    await emulateConnectivity(page);
    if (fontScale !== 1) await emulateFontScale(page, fontScale);

    await provide(new AppDriver(page, network, publishedDatasets, t('common.done')));

    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
    expect(network.unexpectedUrls, 'requests to other origins').toEqual([]);
  },
});
