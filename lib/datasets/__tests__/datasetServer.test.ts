import axios, { type AxiosProgressEvent, type InternalAxiosRequestConfig } from 'axios';

import { encodeDataset } from '../../../dev/controls/encodeDataset';
import { requestDatasetFile, requestManifest } from '../datasetServer';
import { createVersion } from './datasetTestEnvironment';

const SERVER_URL = 'https://datasets.test';
const ENTRY = { ...encodeDataset(createVersion('v1')).entry, byteLength: 1000 };

/** Answers every request with `data` after one progress event, and returns the requests received. */
function mockResponse(data: unknown, progress: Pick<AxiosProgressEvent, 'loaded' | 'total'> = { loaded: 0 }) {
  const requests: InternalAxiosRequestConfig[] = [];
  axios.defaults.adapter = async (config) => {
    requests.push(config);
    config.onDownloadProgress?.({ ...progress, bytes: progress.loaded, lengthComputable: !!progress.total });
    return { status: 200, statusText: '', headers: {}, config, data };
  };
  return requests;
}

it('revalidates the manifest instead of reading it from the HTTP cache', async () => {
  const requests = mockResponse('{"islands":[]}');
  await requestManifest(SERVER_URL);
  expect(requests[0].headers.get('Cache-Control')).toBe('no-cache');
});

it('revalidates a dataset file instead of reading it from the HTTP cache', async () => {
  const requests = mockResponse(new ArrayBuffer(0));
  await requestDatasetFile(SERVER_URL, ENTRY, jest.fn());
  expect(requests[0].headers.get('Cache-Control')).toBe('no-cache');
});

it.each([
  ['compressed bytes with their total', { loaded: 50, total: 100 }],
  ['decompressed bytes without a total', { loaded: 500 }],
])('reports half of a gzip response from %s', async (_name, progress) => {
  mockResponse(new ArrayBuffer(0), progress);
  const onProgress = jest.fn();
  await requestDatasetFile(SERVER_URL, ENTRY, onProgress);
  expect(onProgress.mock.calls).toEqual([[0.5]]);
});
