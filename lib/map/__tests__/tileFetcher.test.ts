import { createTileFetcher, MAX_CONCURRENT_REQUESTS, MAX_RATE_LIMIT_RETRIES } from '../tileFetcher';
import { TileRateLimitError } from '../tileSource';
import { createTestSource, encodeTile, listRowTiles } from './tileFixtures';

const [TILE] = listRowTiles(1);
const { signal } = new AbortController();

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** Returns a source that always throttles, and the times of its requests. */
function createThrottledSource(retryAfterMilliseconds: number | null) {
  const source = createTestSource();
  const requestTimes: number[] = [];
  source.fetchTile.mockImplementation(async () => {
    requestTimes.push(Date.now());
    throw new TileRateLimitError(retryAfterMilliseconds);
  });
  return { source, requestTimes };
}

it('runs at most MAX_CONCURRENT_REQUESTS at once, in order', async () => {
  const source = createTestSource();
  source.fetchTile.mockImplementation(
    (tile) => new Promise((resolve) => setTimeout(resolve, 100, encodeTile(tile))),
  );
  const fetchTile = createTileFetcher(source);
  const tiles = listRowTiles(10);
  const results = Promise.all(tiles.map((tile) => fetchTile(tile, signal)));

  await jest.advanceTimersByTimeAsync(99);
  expect(source.fetchTile).toHaveBeenCalledTimes(MAX_CONCURRENT_REQUESTS);
  await jest.runAllTimersAsync();
  expect(await results).toEqual(tiles.map(encodeTile));
  expect(source.fetchTile.mock.calls.map(([tile]) => tile)).toEqual(tiles);
});

it('retries a throttled request after the delay that the provider names', async () => {
  const source = createTestSource();
  source.fetchTile.mockRejectedValueOnce(new TileRateLimitError(7000));
  const result = createTileFetcher(source)(TILE, signal);

  await jest.advanceTimersByTimeAsync(6999);
  expect(source.fetchTile).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(await result).toEqual(encodeTile(TILE));
});

it('doubles the delay after each throttled retry, then fails', async () => {
  const { source, requestTimes } = createThrottledSource(null);
  const error = createTileFetcher(source)(TILE, signal).catch((reason: unknown) => reason);
  await jest.runAllTimersAsync();
  expect(await error).toBeInstanceOf(TileRateLimitError);
  expect(requestTimes).toHaveLength(MAX_RATE_LIMIT_RETRIES + 1);
  expect(requestTimes.slice(0, 4)).toEqual([0, 1000, 3000, 7000]);
});

it('fails at once when the provider asks for an hour', async () => {
  const { source } = createThrottledSource(3_600_000);
  await expect(createTileFetcher(source)(TILE, signal)).rejects.toBeInstanceOf(TileRateLimitError);
});

it('an abort ends the back-off without another request', async () => {
  const { source, requestTimes } = createThrottledSource(30_000);
  const controller = new AbortController();
  const result = createTileFetcher(source)(TILE, controller.signal);
  await jest.advanceTimersByTimeAsync(1);
  controller.abort();
  await expect(result).rejects.toThrow('aborted');
  expect(requestTimes).toEqual([0]);
});

it('does not retry any other error', async () => {
  const source = createTestSource();
  source.fetchTile.mockRejectedValueOnce(new Error('Status 500'));
  await expect(createTileFetcher(source)(TILE, signal)).rejects.toThrow('Status 500');
});
