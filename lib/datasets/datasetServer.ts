import axios, { isAxiosError } from 'axios';
import { z } from 'zod';

import { DatasetError } from './datasetError';
import { manifestSchema, type Manifest, type ManifestEntry } from './manifestSchema';

export const REQUEST_TIMEOUT_MILLISECONDS = 20_000;
const MAX_MANIFEST_BYTES = 1024 * 1024;

interface RequestOptions {
  responseType: 'json' | 'arraybuffer';
  maxByteLength: number;
  overflowCode: 'invalidManifest' | 'corrupt';
  onProgress?(fraction: number): void;
}

function toRequestError(url: string, error: unknown): DatasetError {
  const status = isAxiosError(error) ? (error.response?.status ?? 0) : 0;
  // A connection that drops during the body has a successful status.
  if (status < 300) return new DatasetError('unreachable', `GET ${url} failed: ${String(error)}`, error);
  return new DatasetError(
    status >= 500 ? 'serverFailure' : 'refused',
    `GET ${url} returned ${status}`,
    error,
  );
}

/** axios's `timeout` is an idle timeout on iOS, so a timer aborts the whole call instead. */
async function requestBody<Body>(url: string, options: RequestOptions): Promise<Body> {
  const controller = new AbortController();
  // React Native's AbortController does not carry a reason.
  let abortReason: DatasetError | undefined;
  function abortRequest(reason: DatasetError) {
    abortReason = reason;
    controller.abort();
  }
  const timer = setTimeout(
    () => abortRequest(new DatasetError('timeout', `GET ${url} exceeded ${REQUEST_TIMEOUT_MILLISECONDS} ms`)),
    REQUEST_TIMEOUT_MILLISECONDS,
  );
  try {
    const response = await axios.get<Body>(url, {
      responseType: options.responseType,
      // Both platforms keep an HTTP cache, which would answer every retry with the same corrupt file.
      headers: { 'Cache-Control': 'no-cache' },
      signal: controller.signal,
      // For a gzip response, Android counts compressed bytes and reports their total; iOS reports no total.
      onDownloadProgress: ({ loaded, total = options.maxByteLength }) => {
        if (loaded <= options.maxByteLength) return options.onProgress?.(loaded / total);
        const message = `GET ${url} exceeded ${options.maxByteLength} bytes`;
        abortRequest(new DatasetError(options.overflowCode, message));
      },
    });
    return response.data;
  } catch (error) {
    throw abortReason ?? toRequestError(url, error);
  } finally {
    clearTimeout(timer);
  }
}

export async function requestManifest(serverUrl: string): Promise<Manifest> {
  const body = await requestBody<unknown>(`${serverUrl}/datasets/manifest.json`, {
    responseType: 'json',
    maxByteLength: MAX_MANIFEST_BYTES,
    overflowCode: 'invalidManifest',
  });
  const manifest = manifestSchema.safeParse(body);
  if (!manifest.success) throw new DatasetError('invalidManifest', z.prettifyError(manifest.error));
  return manifest.data;
}

/** `onProgress` receives the fraction of the response that has arrived. */
export async function requestDatasetFile(
  serverUrl: string,
  entry: ManifestEntry,
  onProgress: (fraction: number) => void,
): Promise<Uint8Array> {
  const body = await requestBody<ArrayBuffer>(`${serverUrl}/datasets/${entry.url}`, {
    responseType: 'arraybuffer',
    maxByteLength: entry.byteLength,
    overflowCode: 'corrupt',
    onProgress,
  });
  return new Uint8Array(body);
}
