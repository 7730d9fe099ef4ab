import { queryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import { readRecord, writeRecord } from '../storage/records';
import { createOfflineError, DatasetError } from './datasetError';
import { requestManifest } from './datasetServer';
import { manifestSchema, type Manifest } from './manifestSchema';

const MANIFEST_KEY = 'manifest';
const RETRY_DELAY_MILLISECONDS = 500;

const cachedManifestSchema = manifestSchema.extend({ formatVersion: z.literal(1) });

export interface DatasetConnection {
  datasetServerUrl: string;
  checkIsOnline(): Promise<boolean>;
}

/** One retry for a dropped connection or a server failure. Timeouts and rejected files are not retried. */
export const REQUEST_OPTIONS = {
  // The default mode would pause an offline request; `assertOnline` fails it instead.
  networkMode: 'always',
  retry: (failureCount: number, error: Error) =>
    failureCount < 1 &&
    error instanceof DatasetError &&
    ['unreachable', 'serverFailure'].includes(error.code),
  retryDelay: RETRY_DELAY_MILLISECONDS,
} as const;

export async function assertOnline({ checkIsOnline }: DatasetConnection): Promise<void> {
  if (!(await checkIsOnline())) throw createOfflineError();
}

export function readCachedManifest(): Promise<Manifest | null> {
  return readRecord(cachedManifestSchema, MANIFEST_KEY);
}

export function createManifestQuery(connection: DatasetConnection) {
  return queryOptions<Manifest, DatasetError>({
    ...REQUEST_OPTIONS,
    queryKey: ['manifest'],
    gcTime: Infinity,
    queryFn: async () => {
      await assertOnline(connection);
      const manifest = await requestManifest(connection.datasetServerUrl);
      // The stored copy only describes islands while offline, so a failed write does not fail the request.
      await Promise.allSettled([writeRecord(MANIFEST_KEY, { formatVersion: 1, ...manifest })]);
      return manifest;
    },
  });
}
