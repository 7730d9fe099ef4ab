import { AxiosError, CanceledError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import { createScenarioResponse, type DatasetScenario } from '../../dev/controls/datasetScenarios';
import type { Dataset } from '../../lib/timetable/datasetSchema';

export const DATASET_SERVER_URL = 'https://datasets.test';

function waitForAbort({ signal }: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener?.('abort', () => reject(new CanceledError()));
  });
}

/** Answers at axios's adapter, so the app's own requests, timeouts and verification all run. */
export class MockDatasetServer {
  scenario: DatasetScenario = { name: 'normal' };
  isReachable = true;
  readonly requestedPaths: string[] = [];

  constructor(public datasets: readonly Dataset[]) {}

  /** Serves `dataset` as the new version of its island. */
  publishDataset(dataset: Dataset): void {
    this.datasets = [...this.datasets.filter(({ island }) => island.id !== dataset.island.id), dataset];
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const url = config.url ?? '';
    if (!url.startsWith(DATASET_SERVER_URL)) throw new Error(`Unexpected request to ${url}`);
    const path = url.slice(DATASET_SERVER_URL.length);
    this.requestedPaths.push(path);
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const { status, body, isStalled } = createScenarioResponse(this.datasets, this.scenario, path);
    config.onDownloadProgress?.({ loaded: body.length, bytes: body.length, lengthComputable: false });
    if (isStalled) return waitForAbort(config);

    const data = config.responseType === 'arraybuffer' ? new Uint8Array(body).buffer : body.toString('utf8');
    const response = { status, statusText: '', headers: {}, config, data };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
  };
}
