import { useMemo, useSyncExternalStore } from 'react';

import { useAppStores } from '../app-state/appStores';
import type { Timetable } from '../timetable/timetable';
import { relinkRecentSearch } from './recentSearchStore';

/** `recentSearches` are those that can still be planned on `timetable`, newest first. */
export function useRecentSearches(timetable: Timetable | null) {
  const { recentSearchStore: store } = useAppStores();
  const { searches } = useSyncExternalStore(store.subscribe, store.getState);
  const recentSearches = useMemo(
    () => (timetable ? searches.flatMap((search) => relinkRecentSearch(timetable, search) ?? []) : []),
    [searches, timetable],
  );
  return {
    recentSearches,
    addRecentSearch: store.addRecentSearch,
    clearRecentSearches: store.clearRecentSearches,
  };
}
