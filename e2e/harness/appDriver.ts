import { expect, type Page } from '@playwright/test';

import type { FakeStore } from '../../dev/billing/fakeStore';
import type { DatasetScenario } from '../../dev/controls/datasetScenarios';
import { DATABASE_NAME, STORE_NAME } from '../../dev/preview/indexedDbFileStorage';
import { FIXED_TIME_KEY } from '../../dev/preview/previewClock';
import type { ServiceDate } from '../../lib/timetable/calendar';
import type { Dataset } from '../../lib/timetable/datasetSchema';
import { createStoredState, getDatasetById, type LaunchOptions } from '../../tests/harness/storedState';
import { TEST_TIME } from '../../tests/harness/testClock';
import { APP_URL } from './environment';
import type { NetworkRouter } from './networkRouter';
import { OFFLINE_KEY } from './phoneEmulation';

/** A document of the app's origin that does not start the app, from which its storage can be written. */
export const BLANK_PAGE_URL = `${APP_URL}/blank`;
const LAUNCH_TIMEOUT_MILLISECONDS = 60_000;

/** Does to the preview what a user does to a phone: install, restart, airplane mode and the passing of time. */
export class AppDriver {
  private now = TEST_TIME;

  constructor(
    private readonly page: Page,
    private readonly network: NetworkRouter,
    private readonly publishedDatasets: readonly Dataset[],
    /** The label of the picker's confirm button, in the page's language. */
    private readonly confirmLabel: string,
  ) {}

  /** This test's store account. It outlives `reinstall`. */
  get store(): FakeStore {
    return this.network.store;
  }

  /** Returns a copy that the caller can edit. */
  getPublishedDataset(islandId: string): Dataset {
    return structuredClone(getDatasetById(this.publishedDatasets, islandId));
  }

  setScenario(scenario: DatasetScenario): void {
    this.network.scenario = scenario;
  }

  /** Replaces everything that the app has stored, then starts it. */
  async open(options: LaunchOptions = {}): Promise<void> {
    this.now = options.now ?? TEST_TIME;
    this.network.isOnline = options.isOnline ?? true;
    const { entries, files } = createStoredState(options, this.publishedDatasets);
    entries.push([FIXED_TIME_KEY, this.now], [OFFLINE_KEY, String(!this.network.isOnline)]);
    await this.page.goto(BLANK_PAGE_URL);
    await this.page.evaluate(replaceStorage, {
      databaseName: DATABASE_NAME,
      storeName: STORE_NAME,
      entries,
      files: files.map(([path, bytes]) => [path, bytes.toString('utf8')]),
    });
    await this.restart(options.url);
  }

  async restart(url = '/'): Promise<void> {
    await this.page.goto(url);
    await expect(this.page.locator('#root')).not.toHaveText('', { timeout: LAUNCH_TIMEOUT_MILLISECONDS });
  }

  async reinstall(): Promise<void> {
    await this.open({ islands: [], now: this.now, isOnline: this.network.isOnline });
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.network.isOnline = isOnline;
    await this.page.evaluate(
      ([key, value]) => {
        localStorage.setItem(key, value);
        (navigator as Navigator & { connection: EventTarget }).connection.dispatchEvent(new Event('change'));
      },
      [OFFLINE_KEY, String(!isOnline)],
    );
  }

  /** Brings the app back to the foreground at the instant `now`. */
  async resumeAt(now: string): Promise<void> {
    this.now = now;
    await this.page.evaluate(
      ([key, value]) => {
        localStorage.setItem(key, value);
        document.dispatchEvent(new Event('visibilitychange'));
      },
      [FIXED_TIME_KEY, now],
    );
  }

  /** Confirms `date` in the open date picker. */
  async pickDate(date: ServiceDate): Promise<void> {
    const dateCells = this.page.getByTestId(/^picker-date-/);
    for (;;) {
      const visibleMonth = (await dateCells.first().getAttribute('data-testid'))!.slice(-10, -3);
      if (date.startsWith(visibleMonth)) break;
      await this.page.getByTestId(`picker-month-${date < visibleMonth ? 'back' : 'forward'}`).click();
    }
    await this.page.getByTestId(`picker-date-${date}`).click();
    await this.confirmPicker();
  }

  /** Confirms `clockTime` (HH:MM, in steps of 5 minutes) in the open time picker. */
  async pickTime(clockTime: string): Promise<void> {
    const [hour, minute] = clockTime.split(':');
    await this.page.getByTestId(`picker-hour-${hour}`).click();
    await this.page.getByTestId(`picker-minute-${minute}`).click();
    await this.confirmPicker();
  }

  private async confirmPicker(): Promise<void> {
    await this.page.getByRole('button', { name: this.confirmLabel, exact: true }).last().click();
  }
}

interface StorageContents {
  databaseName: string;
  storeName: string;
  entries: string[][];
  files: string[][];
}

/** Runs in the page. AsyncStorage is `localStorage` there. */
function replaceStorage({ databaseName, storeName, entries, files }: StorageContents): Promise<void> {
  localStorage.clear();
  for (const [key, value] of entries) localStorage.setItem(key, value);

  indexedDB.deleteDatabase(databaseName);
  const request = indexedDB.open(databaseName);
  request.onupgradeneeded = () => {
    const store = request.result.createObjectStore(storeName);
    for (const [path, text] of files) store.put(new TextEncoder().encode(text), path);
  };
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result.close());
    request.onerror = () => reject(request.error);
  });
}
