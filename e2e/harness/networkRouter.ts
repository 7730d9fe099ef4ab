import { stringify as formatQueryString } from 'node:querystring';

import type { Route } from '@playwright/test';

import { FakeStore } from '../../dev/billing/fakeStore';
import { SCENARIO_HEADER } from '../../dev/controls/datasetControls';
import type { DatasetScenario } from '../../dev/controls/datasetScenarios';
import type { Billing } from '../../lib/billing/billing';
import { SERVER_URLS } from './environment';

const CORS_HEADERS = { 'access-control-allow-origin': '*' };

/** Handles one test's requests to origins other than the page's. No state is shared with other tests. */
export class NetworkRouter {
  isOnline = true;
  scenario: DatasetScenario = { name: 'normal' };
  readonly store = new FakeStore();
  readonly unexpectedUrls: string[] = [];

  readonly handleRoute = async (route: Route): Promise<void> => {
    const { href, origin, pathname } = new URL(route.request().url());
    if (!Object.values(SERVER_URLS).includes(origin)) {
      this.unexpectedUrls.push(href);
      return route.abort('blockedbyclient');
    }
    if (!this.isOnline) return route.abort('internetdisconnected');
    if (origin === SERVER_URLS.datasetServerUrl) return this.handleDatasetRoute(route);
    if (!pathname.startsWith('/store/')) return route.continue();

    const method = pathname.slice('/store/'.length) as keyof Billing;
    return route.fulfill({ headers: CORS_HEADERS, json: { result: await this.store[method]() } });
  };

  private handleDatasetRoute(route: Route): Promise<void> {
    const headers = { ...route.request().headers(), [SCENARIO_HEADER]: formatQueryString(this.scenario) };
    return route.continue({ headers });
  }
}
