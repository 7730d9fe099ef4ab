import type { DayQuery } from '../planner/types';
import { ObservableStore } from '../storage/observableStore';
import { readRecord, writeRecord } from '../storage/records';
import { TaskQueue } from '../storage/taskQueue';
import { isSameLocation, type LocationRef } from '../timetable/locationRef';
import { resolveLocation } from '../timetable/resolveLocation';
import type { Timetable } from '../timetable/timetable';
import { relinkLocation } from './relinking';
import { recentSearchesSchema, type RecentLocation, type RecentSearch } from './savedItemSchemas';

const RECENT_SEARCHES_KEY = 'recentSearches';
const MAX_RECENT_SEARCH_COUNT = 5;

function describeLocation(timetable: Timetable, ref: LocationRef): RecentLocation | null {
  const resolved = resolveLocation(timetable, ref);
  return resolved && { ref, name: resolved.name, lat: resolved.lat, lon: resolved.lon };
}

/** Returns null for a search on another island, or with an end that `timetable` no longer serves. */
export function relinkRecentSearch(timetable: Timetable, search: RecentSearch): RecentSearch | null {
  if (search.origin.ref.islandId !== timetable.island.id) return null;
  const [origin, destination] = [search.origin, search.destination].map((location) => {
    const ref = relinkLocation(timetable, location, location.ref.type);
    return ref && { ...location, ref };
  });
  return origin && destination && { origin, destination };
}

/** The last few origin and destination pairs of each island, newest first. */
export class RecentSearchStore extends ObservableStore<{ searches: RecentSearch[] }> {
  private readonly writeQueue = new TaskQueue();

  constructor() {
    super({ searches: [] });
  }

  async load(): Promise<void> {
    this.setState({
      searches: (await readRecord(recentSearchesSchema, RECENT_SEARCHES_KEY))?.searches ?? [],
    });
  }

  /** Ignores a pair that is not two places of `timetable`. Never rejects: the user did not ask for this write. */
  readonly addRecentSearch = async (timetable: Timetable, query: Omit<DayQuery, 'date'>): Promise<void> => {
    const origin = describeLocation(timetable, query.origin);
    const destination = describeLocation(timetable, query.destination);
    if (!origin || !destination || isSameLocation(origin.ref, destination.ref)) return;
    const isOnIsland = (search: RecentSearch) => search.origin.ref.islandId === timetable.island.id;
    const isRepeated = (search: RecentSearch) =>
      isSameLocation(search.origin.ref, origin.ref) &&
      isSameLocation(search.destination.ref, destination.ref);
    await Promise.allSettled([
      this.replaceSearches((searches) => [
        { origin, destination },
        ...searches
          .filter((search) => isOnIsland(search) && !isRepeated(search))
          .slice(0, MAX_RECENT_SEARCH_COUNT - 1),
        ...searches.filter((search) => !isOnIsland(search)),
      ]),
    ]);
  };

  /** Rejects, and changes nothing, when the write fails. */
  readonly clearRecentSearches = (): Promise<void> => this.replaceSearches(() => []);

  private replaceSearches(getSearches: (previous: RecentSearch[]) => RecentSearch[]): Promise<void> {
    return this.writeQueue.enqueue(async () => {
      const record = { formatVersion: 1, searches: getSearches(this.getState().searches) };
      await writeRecord(RECENT_SEARCHES_KEY, record);
      this.setState({ searches: record.searches });
    });
  }
}
