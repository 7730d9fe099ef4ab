import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  buildTimetable,
  createPlaceRef,
  createStopRef,
  type PlaceOptions,
  type StopOptions,
} from '../../../tests/builders/datasetBuilder';
import { createSavedPlace } from '../createSavedItems';
import { RecentSearchStore, relinkRecentSearch } from '../recentSearchStore';
import { isSavedPlaceAt, relinkSavedPlace } from '../relinking';

const IDENTITY_SOURCE = { createUuid: () => 'id', clock: { getEpochMilliseconds: () => 0 } };
const ORIGINAL_STOP = { id: 'A', name: 'São Mateus', eastMeters: 0 };

/** One trip calls at each of `stops`, and then at "End". */
function buildLine(stops: StopOptions[], places: PlaceOptions[] = []) {
  return buildTimetable({
    stops,
    places,
    trips: [{ calls: [...stops.map(({ id }) => `${id} 08:00`), 'End 09:00'] }],
  });
}

describe('a saved stop after an update', () => {
  const savedPlace = createSavedPlace(IDENTITY_SOURCE, buildLine([ORIGINAL_STOP]), createStopRef('A'));

  it('follows a new id, a small move and a change of spelling', () => {
    const timetable = buildLine([{ id: 'N', name: 'SAO MATEUS', eastMeters: 120 }]);
    expect(relinkSavedPlace(timetable, savedPlace)).toEqual(createStopRef('N'));
  });

  it('stays in its village when its id goes to another', () => {
    const timetable = buildLine([
      { id: 'A', name: 'Piedade', eastMeters: 9000 },
      { ...ORIGINAL_STOP, id: 'N' },
    ]);
    expect(relinkSavedPlace(timetable, savedPlace)).toEqual(createStopRef('N'));
  });

  it.each([
    ['its id names another village', { id: 'A', name: 'Piedade', eastMeters: 9000 }],
    ['only a distant stop has its name and id', { ...ORIGINAL_STOP, eastMeters: 9000 }],
    ['its position has another name', { ...ORIGINAL_STOP, name: 'Piedade' }],
  ])('is not linked when %s', (_name, stop) => {
    expect(relinkSavedPlace(buildLine([stop]), savedPlace)).toBeNull();
  });

  it('is not linked when no trip calls there', () => {
    const timetable = buildTimetable({ stops: [ORIGINAL_STOP], trips: [{ calls: ['B 08:00', 'C 09:00'] }] });
    expect(relinkSavedPlace(timetable, savedPlace)).toBeNull();
  });

  it('matches the same-name stop across the road, and no other', () => {
    const timetable = buildLine([ORIGINAL_STOP, { ...ORIGINAL_STOP, id: 'opposite', eastMeters: 15 }]);
    expect(isSavedPlaceAt(timetable, savedPlace, createStopRef('opposite'))).toBe(true);
    expect(isSavedPlaceAt(timetable, savedPlace, createStopRef('End'))).toBe(false);
  });
});

describe('a saved locality after an update', () => {
  it('stays a locality, although a stop has its name', () => {
    const buildVillage = (id: string) =>
      buildLine([ORIGINAL_STOP], [{ id, name: 'São Mateus', stopIds: ['A'] }]);
    const savedPlace = createSavedPlace(IDENTITY_SOURCE, buildVillage('old'), createPlaceRef('old'));
    expect(relinkSavedPlace(buildVillage('new'), savedPlace)).toEqual(createPlaceRef('new'));
  });
});

describe('recent searches', () => {
  const timetable = buildLine([...'ABCDEFG'].map((id, index) => ({ id, eastMeters: index * 2000 })));

  async function loadStore(originIds: string[] = []) {
    const store = new RecentSearchStore();
    await store.load();
    for (const id of originIds) {
      await store.addRecentSearch(timetable, {
        origin: createStopRef(id),
        destination: createStopRef('End'),
      });
    }
    return store;
  }

  async function readOriginNames(): Promise<string[]> {
    return (await loadStore()).getState().searches.map(({ origin }) => origin.name);
  }

  beforeEach(() => AsyncStorage.clear());

  it('keep the last five pairs, with a repeated one moved to the front', async () => {
    await loadStore([...'ABCDEFD']);
    expect(await readOriginNames()).toEqual([...'DFECB']);
  });

  it('ignore an unknown place and the same place twice', async () => {
    await loadStore(['unknown', 'End']);
    expect(await readOriginNames()).toEqual([]);
  });

  it('can be cleared', async () => {
    await (await loadStore(['A'])).clearRecentSearches();
    expect(await readOriginNames()).toEqual([]);
  });

  it('are hidden once a stop id names another village', async () => {
    const [search] = (await loadStore(['A'])).getState().searches;
    expect(relinkRecentSearch(timetable, search)).toEqual(search);
    expect(
      relinkRecentSearch(buildLine([{ id: 'A', name: 'Piedade', eastMeters: 9000 }]), search),
    ).toBeNull();
  });
});
