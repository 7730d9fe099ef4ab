import { MAX_DECODED_TILES, TileLoader } from '../tileLoader';
import { createTestCache, createTestSource, encodeTile, listRowTiles } from './tileFixtures';

const TILE = { zoom: 12, x: 8, y: 4 };
const GRANDPARENT = { zoom: 10, x: 2, y: 1 };

interface TestImage {
  text: string;
  isDisposed: boolean;
  dispose(): void;
}

function createLoader() {
  const { cache, fileStorage } = createTestCache();
  const { fetchTile } = createTestSource();
  const images: TestImage[] = [];
  let drawnImages: TestImage[] = [];
  const loader = new TileLoader<TestImage>({
    cache,
    decodeImage(imageBytes) {
      if (imageBytes.length === 0) return null;
      const image = {
        text: new TextDecoder().decode(imageBytes),
        isDisposed: false,
        dispose: () => void (image.isDisposed = true),
      };
      images.push(image);
      return image;
    },
    onChange(decodedTiles) {
      drawnImages = decodedTiles.map(({ image }) => image);
      expect(drawnImages.filter(({ isDisposed }) => isDisposed)).toEqual([]);
    },
  });
  return {
    loader,
    cache,
    fileStorage,
    fetchTile,
    listDrawnKeys: () => drawnImages.map(({ text }) => text),
    countLiveImages: () => images.filter(({ isDisposed }) => !isDisposed).length,
  };
}

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

it('draws and stores a fetched tile', async () => {
  const { loader, cache, fetchTile, listDrawnKeys } = createLoader();
  loader.showTiles([TILE], fetchTile);
  await flushPromises();
  expect(listDrawnKeys()).toEqual(['12-8-4']);
  expect(await cache.readTile(TILE)).toEqual(encodeTile(TILE));
});

it('does not fetch a stored tile', async () => {
  const { loader, cache, fetchTile, listDrawnKeys } = createLoader();
  await cache.writeTile(TILE, encodeTile(TILE));
  loader.showTiles([TILE], fetchTile);
  await flushPromises();
  expect(listDrawnKeys()).toEqual(['12-8-4']);
  expect(fetchTile).not.toHaveBeenCalled();
});

it('offline, the nearest stored ancestor is drawn once, under the stored tiles', async () => {
  const { loader, cache, listDrawnKeys } = createLoader();
  for (const tile of [TILE, GRANDPARENT, { zoom: 9, x: 1, y: 0 }])
    await cache.writeTile(tile, encodeTile(tile));
  loader.showTiles([TILE, { ...TILE, x: 9 }, { ...TILE, x: 10 }], null);
  await flushPromises();
  expect(listDrawnKeys()).toEqual(['10-2-1', '12-8-4']);
});

it('after a zoom out, a decoded child is drawn until its parent arrives', async () => {
  const { loader, fetchTile, listDrawnKeys } = createLoader();
  loader.showTiles([TILE], fetchTile);
  await flushPromises();
  loader.showTiles([{ zoom: 11, x: 4, y: 2 }], fetchTile);
  expect(listDrawnKeys()).toEqual(['12-8-4']);
  await flushPromises();
  expect(listDrawnKeys()).toEqual(['11-4-2']);
});

it('a response that is not an image is neither drawn nor stored', async () => {
  const { loader, fileStorage, fetchTile, listDrawnKeys } = createLoader();
  fetchTile.mockResolvedValue(new Uint8Array());
  loader.showTiles([TILE], fetchTile);
  await flushPromises();
  expect(listDrawnKeys()).toEqual([]);
  expect(fileStorage.files.size).toBe(0);
});

it('a failed tile is fetched again on the next call', async () => {
  const { loader, fetchTile, listDrawnKeys } = createLoader();
  fetchTile.mockRejectedValueOnce(new Error('Network Error'));
  loader.showTiles([TILE], fetchTile);
  await flushPromises();
  loader.showTiles([TILE], fetchTile);
  await flushPromises();
  expect(listDrawnKeys()).toEqual(['12-8-4']);
});

it('a tile that cannot be stored is still drawn', async () => {
  const { loader, fileStorage, fetchTile, listDrawnKeys } = createLoader();
  jest.spyOn(fileStorage, 'writeBytes').mockRejectedValue(new Error('No space left'));
  loader.showTiles([TILE], fetchTile);
  await flushPromises();
  expect(listDrawnKeys()).toEqual(['12-8-4']);
});

it('aborts the request of a tile that leaves the view, and keeps the others', async () => {
  const { loader, fetchTile } = createLoader();
  fetchTile.mockReturnValue(new Promise(() => {}));
  const [leavingTile, stayingTile] = listRowTiles(2);
  loader.showTiles([leavingTile, stayingTile], fetchTile);
  await flushPromises();
  loader.showTiles([stayingTile], fetchTile);
  await flushPromises();
  expect(fetchTile.mock.calls.map(([, signal]) => signal.aborted)).toEqual([true, false]);
});

it('keeps at most MAX_DECODED_TILES images, and never evicts a visible one', async () => {
  const { loader, fetchTile, listDrawnKeys, countLiveImages } = createLoader();
  for (const tile of listRowTiles(2 * MAX_DECODED_TILES)) {
    loader.showTiles([TILE, tile], fetchTile);
    await flushPromises();
    expect(listDrawnKeys()).toContain('12-8-4');
  }
  expect(countLiveImages()).toBe(MAX_DECODED_TILES);
});

it('dispose frees every image, including one that arrives later', async () => {
  const { loader, fetchTile, countLiveImages } = createLoader();
  loader.showTiles([TILE], fetchTile);
  await flushPromises();
  loader.showTiles(listRowTiles(1), fetchTile);
  loader.dispose();
  await flushPromises();
  expect(countLiveImages()).toBe(0);
});
