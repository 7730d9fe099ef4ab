import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SavedPlace } from '../savedItemSchemas';
import { createSavedPlaceStore } from '../savedItemStore';

function createPlace(index: number): SavedPlace {
  return {
    formatVersion: 1,
    id: `place-${index}`,
    label: 'Guesthouse',
    islandId: 'pico',
    createdAt: new Date(index * 1000).toISOString(),
    stopId: 'A',
    name: 'São Mateus',
    lat: 38.43,
    lon: -28.46,
  };
}

async function loadStore(newPlaces: SavedPlace[] = []) {
  const store = createSavedPlaceStore();
  await store.load();
  for (const place of newPlaces) await store.addItem(place, () => false);
  return store;
}

async function readStoredPlaces(): Promise<SavedPlace[]> {
  return (await loadStore()).getState().items;
}

beforeEach(() => AsyncStorage.clear());

describe('SavedItemStore', () => {
  it('lists items newest first after a restart, duplicate labels included', async () => {
    await loadStore([createPlace(1), createPlace(3), createPlace(2)]);
    expect(await readStoredPlaces()).toEqual([createPlace(3), createPlace(2), createPlace(1)]);
  });

  it('stores one item for a double tap', async () => {
    const store = await loadStore();
    await Promise.all(
      [1, 2].map((index) => store.addItem(createPlace(index), ({ stopId }) => stopId === 'A')),
    );
    expect(await readStoredPlaces()).toEqual([createPlace(1)]);
  });

  it('stores a trimmed label, and refuses a blank one', async () => {
    const store = await loadStore([createPlace(1)]);
    await store.renameItem('place-1', '  Home ');
    await expect(store.renameItem('place-1', '  ')).rejects.toThrow('label must have 1 to 60 characters');
    expect(await readStoredPlaces()).toMatchObject([{ label: 'Home' }]);
  });

  it('restores a deleted item to its position', async () => {
    const store = await loadStore([1, 2, 3].map(createPlace));
    await store.deleteItem('place-2');
    expect(await readStoredPlaces()).toHaveLength(2);
    await store.restoreItem(createPlace(2));
    expect(store.getState().items).toEqual([3, 2, 1].map(createPlace));
  });

  it('does not recreate a deleted item by renaming it', async () => {
    const store = await loadStore([createPlace(1)]);
    await Promise.all([store.deleteItem('place-1'), store.renameItem('place-1', 'Home')]);
    expect(await readStoredPlaces()).toEqual([]);
  });

  it('rejects and changes nothing when a write fails', async () => {
    const store = await loadStore([createPlace(1)]);
    const error = new Error('disk full');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(error).mockRejectedValueOnce(error);
    jest.mocked(AsyncStorage.removeItem).mockRejectedValueOnce(error);

    await expect(store.addItem(createPlace(2), () => false)).rejects.toBe(error);
    await expect(store.renameItem('place-1', 'Home')).rejects.toBe(error);
    await expect(store.deleteItem('place-1')).rejects.toBe(error);

    expect(store.getState().items).toEqual([createPlace(1)]);
  });

  it('skips unreadable and later-format records, and never overwrites them', async () => {
    const unreadableEntries: [string, string][] = [
      ['savedPlace/truncated', '{"id":'],
      ['savedPlace/place-9', JSON.stringify({ ...createPlace(9), formatVersion: 2 })],
    ];
    await AsyncStorage.multiSet(unreadableEntries);

    const store = await loadStore([createPlace(1), createPlace(2)]);
    await store.deleteItem('place-2');

    expect(store.getState()).toEqual({ items: [createPlace(1)], unreadableCount: 2 });
    expect(await AsyncStorage.multiGet(unreadableEntries.map(([key]) => key))).toEqual(unreadableEntries);
  });

  it('reads 1,000 items in one call, and writes only the one that changes', async () => {
    const places = Array.from({ length: 1000 }, (_, index) => createPlace(index));
    await AsyncStorage.multiSet(places.map((place) => [`savedPlace/${place.id}`, JSON.stringify(place)]));
    jest.clearAllMocks();

    const store = await loadStore();
    await store.renameItem('place-500', 'Home');

    expect(store.getState().items).toHaveLength(1000);
    expect(AsyncStorage.multiGet).toHaveBeenCalledTimes(1);
    expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
  });
});
