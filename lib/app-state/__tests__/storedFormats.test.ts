import { readFileSync } from 'node:fs';
import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { createPlaceRef, createStopRef, TUESDAY } from '../../../tests/builders/datasetBuilder';
import { mutateJson } from '../../../tests/builders/jsonMutation';
import { MemoryFileStorage } from '../../../tests/harness/memoryFileStorage';
import { nodeCrypto } from '../../../tests/harness/nodeCrypto';
import { relinkRecentSearch } from '../../saved-items/recentSearchStore';
import { relinkSavedPlace } from '../../saved-items/relinking';
import { resolveSavedTrip } from '../../saved-items/tripResolution';
import { createAppStores, loadAppStores } from '../appStores';

// The fixtures are what installed apps hold. Never edit them: a new format gets a new directory.
const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures/format1');
const RECORDS: Record<string, object> = JSON.parse(
  readFileSync(path.join(FIXTURE_DIRECTORY, 'records.json'), 'utf8'),
);
const DATASET_BYTES = readFileSync(path.join(FIXTURE_DIRECTORY, 'dataset.json'));
const SAVED_ITEM_COUNT = 3;

/** Launches offline on the fixtures, with `replacedEntries` written over them. */
async function launchOnFixtures(replacedEntries: [key: string, text: string][] = []) {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(RECORDS).map(([key, record]) => [key, JSON.stringify(record)]));
  await AsyncStorage.multiSet(replacedEntries);
  const fileStorage = new MemoryFileStorage();
  await fileStorage.writeBytes('datasets/pico/v1.json', DATASET_BYTES);
  const stores = createAppStores({
    ...nodeCrypto,
    fileStorage,
    tileSource: null,
    clock: { getEpochMilliseconds: () => 0 },
    checkIsOnline: async () => false,
    datasetServerUrl: 'https://datasets.test',
  });
  await loadAppStores(stores);
  await stores.datasetStore.loadTimetable('pico');
  return { ...stores, timetable: stores.datasetStore.getIsland('pico').timetable! };
}

describe('stored format 1', () => {
  it('opens the settings', async () => {
    const { settingsStore } = await launchOnFixtures();
    expect(settingsStore.getState().settings).toMatchObject({
      activeIslandId: 'pico',
      passOwned: true,
      lastUpdateCheck: '2027-01-10T00:00:00.000Z',
      language: 'de',
    });
  });

  it('opens the installed dataset and the cached manifest', async () => {
    const { timetable, queryClient } = await launchOnFixtures();
    expect(timetable.stops.map(({ name }) => name)).toEqual(['Porto', 'Praça', 'Igreja', 'Piscinas']);
    expect(queryClient.getQueryData(['manifest'])).toMatchObject({ islands: [{ id: 'pico' }] });
  });

  it('opens a saved stop and a saved locality', async () => {
    const { savedPlaceStore, timetable } = await launchOnFixtures();
    expect(
      savedPlaceStore.getState().items.map((place) => [place.label, relinkSavedPlace(timetable, place)]),
    ).toEqual([
      ['Sunset 🌅', createPlaceRef('lighthouse')],
      ['Our guesthouse', createStopRef('square')],
    ]);
  });

  it('opens a saved trip with every type of leg', async () => {
    const { savedTripStore, timetable } = await launchOnFixtures();
    const [trip] = savedTripStore.getState().items;
    expect(trip.legsSnapshot.legs.map(({ type }) => type)).toEqual(['bus', 'transfer', 'bus', 'walk']);
    expect(resolveSavedTrip(trip, timetable, TUESDAY).status).toBe('unchanged');
  });

  it('opens the recent searches', async () => {
    const { recentSearchStore, timetable } = await launchOnFixtures();
    expect(relinkRecentSearch(timetable, recentSearchStore.getState().searches[0])?.destination.name).toBe(
      'Farol',
    );
  });
});

describe('a damaged record', () => {
  it.each(Object.keys(RECORDS))('under "%s" never fails the launch or costs another record', async (key) => {
    const texts = fc.oneof(fc.string({ minLength: 1 }), fc.json(), {
      arbitrary: mutateJson(RECORDS[key]).map((value) => JSON.stringify(value)),
      weight: 8,
    });
    const property = fc.asyncProperty(texts, async (text) => {
      const { savedPlaceStore, savedTripStore, datasetStore, timetable } = await launchOnFixtures([
        [key, text],
      ]);
      const places = savedPlaceStore.getState();
      const trips = savedTripStore.getState();
      const unreadableCount = places.unreadableCount + trips.unreadableCount;

      expect(places.items.length + trips.items.length + unreadableCount).toBe(SAVED_ITEM_COUNT);
      expect(unreadableCount).toBeLessThanOrEqual(key.startsWith('saved') ? 1 : 0);
      expect(await AsyncStorage.getItem(key)).toBe(text);
      expect(datasetStore.getIsland('pico').isDamaged).toBe(timetable === null);
      if (timetable) trips.items.forEach((trip) => resolveSavedTrip(trip, timetable, TUESDAY));
    });
    await fc.assert(property, { seed: 1, numRuns: 100 });
  });
});
