import { TileRateLimitError, type TileCoordinates, type TileSource } from './tileSource';

export const MAX_CONCURRENT_REQUESTS = 4;
export const MAX_RATE_LIMIT_RETRIES = 5;
const INITIAL_BACKOFF_MILLISECONDS = 1000;
/** When the provider asks for a longer delay, the request fails instead of waiting. */
const MAX_BACKOFF_MILLISECONDS = 60_000;

export type FetchTile = TileSource['fetchTile'];

/** Resolves early when `signal` aborts. */
function waitForDelay(delayMilliseconds: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, delayMilliseconds);
    function finishWaiting() {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
    signal.addEventListener('abort', finishWaiting);
  });
}

/**
 * Returns a `fetchTile` that queues calls in order, with at most `MAX_CONCURRENT_REQUESTS` running. A throttled
 * request backs off and retries without releasing its slot, so that the queue waits with it.
 */
export function createTileFetcher(source: TileSource): FetchTile {
  const queue: (() => void)[] = [];
  let runningCount = 0;

  async function acquireSlot(): Promise<void> {
    if (runningCount < MAX_CONCURRENT_REQUESTS) runningCount++;
    else await new Promise<void>((resolve) => queue.push(resolve));
  }

  function releaseSlot(): void {
    const startNext = queue.shift();
    if (startNext) startNext();
    else runningCount--;
  }

  async function fetchWithBackoff(tile: TileCoordinates, signal: AbortSignal): Promise<Uint8Array> {
    for (let retryCount = 0; !signal.aborted; retryCount++) {
      try {
        return await source.fetchTile(tile, signal);
      } catch (error) {
        if (!(error instanceof TileRateLimitError) || retryCount === MAX_RATE_LIMIT_RETRIES) throw error;
        const backoffMilliseconds = INITIAL_BACKOFF_MILLISECONDS * 2 ** retryCount;
        const delayMilliseconds = Math.max(backoffMilliseconds, error.retryAfterMilliseconds ?? 0);
        if (delayMilliseconds > MAX_BACKOFF_MILLISECONDS) throw error;
        await waitForDelay(delayMilliseconds, signal);
      }
    }
    throw new Error('The tile request was aborted');
  }

  return async (tile, signal) => {
    await acquireSlot();
    try {
      return await fetchWithBackoff(tile, signal);
    } finally {
      releaseSlot();
    }
  };
}
