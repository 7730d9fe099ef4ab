import { createTileCache } from '../tileCache';
import { createTestCache, encodeTile } from './tileFixtures';

const TILE = { zoom: 12, x: 1723, y: 1572 };
const TILE_PATH = 'tiles/pico/12-1723-1572.tile';

it('reads back a written tile', async () => {
  const { cache } = createTestCache();
  await cache.writeTile(TILE, encodeTile(TILE));
  expect(await cache.readTile(TILE)).toEqual(encodeTile(TILE));
});

it('a tile that was never written is missing', async () => {
  expect(await createTestCache().cache.readTile(TILE)).toBeNull();
});

it.each<[string, (bytes: Uint8Array) => Uint8Array]>([
  ['empty', () => new Uint8Array()],
  ['truncated', (bytes) => bytes.slice(0, -1)],
  ['altered', (bytes) => Uint8Array.of(...bytes.slice(0, -1), 0)],
])('a file that is %s is deleted and counts as missing', async (_name, damageFile) => {
  const { cache, fileStorage } = createTestCache();
  await cache.writeTile(TILE, encodeTile(TILE));
  await fileStorage.writeBytes(TILE_PATH, damageFile((await fileStorage.readBytes(TILE_PATH))!));
  expect(await cache.readTile(TILE)).toBeNull();
  expect(fileStorage.files.size).toBe(0);
});

it('an interrupted write leaves no stored tile', async () => {
  const { cache, fileStorage } = createTestCache();
  jest.spyOn(fileStorage, 'moveFile').mockRejectedValueOnce(new Error('Process killed'));
  await expect(cache.writeTile(TILE, encodeTile(TILE))).rejects.toThrow('Process killed');
  expect(await cache.listTiles()).toEqual(new Map());
});

it('two concurrent writes of one tile both succeed', async () => {
  const { cache, fileStorage } = createTestCache();
  await Promise.all([cache.writeTile(TILE, encodeTile(TILE)), cache.writeTile(TILE, encodeTile(TILE))]);
  expect([...fileStorage.files.keys()]).toEqual([TILE_PATH]);
});

it('deleting the tiles of one island keeps those of another', async () => {
  const { cache, dependencies } = createTestCache();
  const faialCache = createTileCache(dependencies, 'faial');
  await cache.writeTile(TILE, encodeTile(TILE));
  await faialCache.writeTile(TILE, encodeTile(TILE));
  await cache.deleteTiles();
  expect((await cache.listTiles()).size).toBe(0);
  expect([...(await faialCache.listTiles()).keys()]).toEqual(['12-1723-1572']);
});
