import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { useAppStores } from '../app-state/appStores';
import type { Timetable } from '../timetable/timetable';
import { EMPTY_ISLAND_STATE, type DatasetStore } from './datasetStore';

type TimetableState =
  { status: 'loading' | 'missing' | 'damaged'; timetable: null } | { status: 'ready'; timetable: Timetable };

type UnavailableStatus = Exclude<TimetableState['status'], 'ready'>;

function selectTimetable(store: DatasetStore, islandId: string | null): Timetable | UnavailableStatus {
  const { timetable, installed, isDamaged } =
    islandId === null ? EMPTY_ISLAND_STATE : store.getIsland(islandId);
  if (timetable) return timetable;
  if (installed) return 'loading';
  return isDamaged ? 'damaged' : 'missing';
}

/** Loads an island's stored dataset on first use. It is `missing` until its first download completes. */
export function useTimetable(islandId: string | null): TimetableState {
  const { datasetStore } = useAppStores();
  const selection = useSyncExternalStore(datasetStore.subscribe, () =>
    selectTimetable(datasetStore, islandId),
  );
  useEffect(() => {
    if (islandId !== null && selection === 'loading') void datasetStore.loadTimetable(islandId);
  }, [datasetStore, islandId, selection]);
  return useMemo(
    () =>
      typeof selection === 'string'
        ? { status: selection, timetable: null }
        : { status: 'ready', timetable: selection },
    [selection],
  );
}

/** Loads every installed dataset. `timetables` holds those loaded so far, and ignores download progress. */
export function useInstalledTimetables(): { timetables: Timetable[]; isLoading: boolean } {
  const { datasetStore } = useAppStores();
  const selection = useSyncExternalStore(datasetStore.subscribe, datasetStore.getInstalledTimetables);
  useEffect(() => {
    if (!selection.isLoading) return;
    for (const islandId of Object.keys(datasetStore.getState())) void datasetStore.loadTimetable(islandId);
  }, [datasetStore, selection]);
  return selection;
}
