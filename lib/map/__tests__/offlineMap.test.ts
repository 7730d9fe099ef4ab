import {
  downloadOfflineMap,
  getOfflineMapStatus,
  getSavedPercent,
  isMapComplete,
  type OfflineMapStatus,
} from '../offlineMap';
import { OfflineMapStore } from '../offlineMapStore';
import { MAX_CONCURRENT_REQUESTS } from '../tileFetcher';
import { createTestCache, createTestSource, encodeTile, listRowTiles } from './tileFixtures';

function createDownload(tileCount: number) {
  const { cache, fileStorage } = createTestCache();
  const offlineMap = { tiles: listRowTiles(tileCount), cache };
  const source = createTestSource();
  const runDownload = (
    signal = new AbortController().signal,
    onProgress = (_status: OfflineMapStatus) => {},
  ) => downloadOfflineMap(offlineMap, { source, signal, onProgress });
  return { offlineMap, fileStorage, source, runDownload };
}

describe('downloadOfflineMap', () => {
  it('stores every tile and reports rising progress', async () => {
    const { offlineMap, runDownload } = createDownload(5);
    const percents: number[] = [];
    await runDownload(undefined, (status) => percents.push(getSavedPercent(status)));
    expect(percents).toEqual([20, 40, 60, 80, 100]);
    expect(await getOfflineMapStatus(offlineMap)).toMatchObject({
      savedTileCount: 5,
      estimatedRemainingBytes: 0,
    });
  });

  it('an interrupted download rejects, and the next one fetches only the missing tiles', async () => {
    const { offlineMap, source, runDownload } = createDownload(20);
    source.fetchTile.mockImplementation(async (tile) => {
      if (tile.x >= 8) throw new Error('Network Error');
      return encodeTile(tile);
    });
    await expect(runDownload()).rejects.toThrow('Network Error');
    expect((await getOfflineMapStatus(offlineMap)).savedTileCount).toBe(8);

    source.fetchTile.mockClear().mockImplementation(async (tile) => encodeTile(tile));
    await runDownload();
    expect(source.fetchTile.mock.calls.map(([tile]) => tile)).toEqual(offlineMap.tiles.slice(8));
    expect(isMapComplete(await getOfflineMapStatus(offlineMap))).toBe(true);
  });

  it('a cancelled download resolves, keeps its tiles and starts no more requests', async () => {
    const { offlineMap, source, runDownload } = createDownload(50);
    const controller = new AbortController();
    await runDownload(controller.signal, () => controller.abort());
    expect(source.fetchTile).toHaveBeenCalledTimes(MAX_CONCURRENT_REQUESTS);
    expect((await getOfflineMapStatus(offlineMap)).savedTileCount).toBe(MAX_CONCURRENT_REQUESTS);
  });

  it('rejects when the disk is full', async () => {
    const { fileStorage, runDownload } = createDownload(5);
    jest.spyOn(fileStorage, 'writeBytes').mockRejectedValue(new Error('No space left'));
    await expect(runDownload()).rejects.toThrow('No space left');
  });
});

describe('getOfflineMapStatus', () => {
  it('a viewed tile outside the offline map counts towards the size only', async () => {
    const { offlineMap } = createDownload(5);
    await offlineMap.cache.writeTile({ zoom: 16, x: 0, y: 0 }, new Uint8Array(1000));
    const status = await getOfflineMapStatus(offlineMap);
    expect(status.savedTileCount).toBe(0);
    expect(status.storedBytes).toBeGreaterThanOrEqual(1000);
  });

  it('a few tiny sea tiles barely lower the estimate', async () => {
    const { offlineMap } = createDownload(1000);
    const initialStatus = await getOfflineMapStatus(offlineMap);
    for (const tile of offlineMap.tiles.slice(0, 8)) await offlineMap.cache.writeTile(tile, encodeTile(tile));
    const { estimatedRemainingBytes } = await getOfflineMapStatus(offlineMap);
    expect(estimatedRemainingBytes).toBeLessThan(initialStatus.estimatedRemainingBytes);
    expect(estimatedRemainingBytes).toBeGreaterThan(0.9 * initialStatus.estimatedRemainingBytes);
  });
});

describe('OfflineMapStore', () => {
  function createStore() {
    const { dependencies, fileStorage } = createTestCache();
    const tileSource = createTestSource();
    return { store: new OfflineMapStore({ ...dependencies, tileSource }), fileStorage, tileSource };
  }

  it('a second request to save joins the running download', async () => {
    const { store, tileSource } = createStore();
    await Promise.all([store.saveMap('graciosa'), store.saveMap('graciosa')]);
    expect(tileSource.fetchTile).toHaveBeenCalledTimes(store.getState().graciosa!.status!.tileCount);
  });

  it('a failure sets the download state and does not reject', async () => {
    const { store, tileSource } = createStore();
    tileSource.fetchTile.mockRejectedValue(new Error('Network Error'));
    await store.saveMap('graciosa');
    expect(store.getState().graciosa!.downloadState).toBe('failed');
  });

  it('deleting during a download leaves no file', async () => {
    const { store, fileStorage, tileSource } = createStore();
    const requestStarted = new Promise((resolve) => {
      tileSource.fetchTile.mockImplementation(async (tile) => {
        resolve(tile);
        return encodeTile(tile);
      });
    });
    const download = store.saveMap('graciosa');
    await requestStarted;
    await Promise.all([store.deleteMap('graciosa'), download]);
    expect(fileStorage.files.size).toBe(0);
    expect(store.getState().graciosa).toMatchObject({ downloadState: 'idle', status: { storedBytes: 0 } });
  });
});
