import { createHash } from 'node:crypto';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';

import { buildDataset } from '../../../tests/builders/datasetBuilder';
import { MemoryFileStorage } from '../../../tests/harness/memoryFileStorage';
import { nodeCrypto } from '../../../tests/harness/nodeCrypto';
import { TEST_TIME } from '../../../tests/harness/testClock';
import { createAppStores, loadAppStores, type AppStores } from '../../app-state/appStores';
import type { Dataset, Island } from '../../timetable/datasetSchema';
import type { ManifestEntry } from '../manifestSchema';

export const MANIFEST_PATH = '/datasets/manifest.json';

type Responder = (response: ServerResponse) => void;

export function createVersion(datasetVersion: string, island: Partial<Island> = {}): Dataset {
  return buildDataset({ island: { datasetVersion, ...island }, trips: [{ calls: ['A 08:00', 'B 08:10'] }] });
}

export function respondWith(status: number, body = ''): Responder {
  return (response) => response.writeHead(status).end(body);
}

/** A device with in-memory storage, and a loopback HTTP server whose responses a test controls. */
export class DatasetTestEnvironment {
  readonly responders = new Map<string, Responder>();
  readonly requestedPaths: string[] = [];
  readonly fileStorage = new MemoryFileStorage();
  readonly entries = new Map<string, ManifestEntry>();
  readonly server = createServer(({ url = '' }, response) => {
    this.requestedPaths.push(url);
    (this.responders.get(url) ?? respondWith(404))(response);
  });
  isOnline = true;
  now = TEST_TIME;

  /** Lists `dataset` in the manifest with the checksum of `body`, and returns the path that serves `body`. */
  publish(dataset: Dataset, body = JSON.stringify(dataset), overrides: Partial<ManifestEntry> = {}): string {
    const { id, datasetVersion, operatorName, validFrom, validTo, stopCount, routeCount } = dataset.island;
    const url = `${id}/${datasetVersion}.json`;
    this.entries.set(id, {
      ...{ id, datasetVersion, operatorName, validFrom, validTo, stopCount, routeCount, url },
      formatVersion: 1,
      isSample: false,
      checksum: createHash('sha256').update(body).digest('hex'),
      byteLength: Buffer.byteLength(body),
      ...overrides,
    });
    this.responders.set(
      MANIFEST_PATH,
      respondWith(200, JSON.stringify({ islands: [...this.entries.values()] })),
    );
    this.responders.set(`/datasets/${url}`, respondWith(200, body));
    return `/datasets/${url}`;
  }

  stop(): void {
    this.server.closeAllConnections();
    this.server.close();
  }

  countRequests(path: string): number {
    return this.requestedPaths.filter((requestedPath) => requestedPath === path).length;
  }

  /** Starts the app's stores on what the device holds. */
  async launch(): Promise<AppStores> {
    const stores = createAppStores({
      ...nodeCrypto,
      fileStorage: this.fileStorage,
      tileSource: null,
      clock: { getEpochMilliseconds: () => Date.parse(this.now) },
      checkIsOnline: async () => this.isOnline,
      datasetServerUrl: `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`,
    });
    await loadAppStores(stores);
    return stores;
  }

  async launchWithVersion(dataset: Dataset): Promise<AppStores> {
    this.publish(dataset);
    const stores = await this.launch();
    expect(await stores.datasetStore.downloadIsland(dataset.island.id)).toBeNull();
    return stores;
  }

  /** Restarts, and returns the version of the Pico timetable that opens. */
  async readVersionAfterRestart(): Promise<string | undefined> {
    const { datasetStore } = await this.launch();
    await datasetStore.loadTimetable('pico');
    return datasetStore.getIsland('pico').timetable?.island.datasetVersion;
  }
}

/** Starts an environment on empty storage. The caller stops it. */
export async function startEnvironment(): Promise<DatasetTestEnvironment> {
  // A proxy from the process environment must not receive loopback requests.
  axios.defaults.proxy = false;
  await AsyncStorage.clear();
  const environment = new DatasetTestEnvironment();
  await new Promise<void>((resolve) => environment.server.listen(0, '127.0.0.1', resolve));
  return environment;
}
