import { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { DatasetStore, type DatasetStoreDependencies } from '../datasets/datasetStore';
import { OfflineMapStore, type OfflineMapStoreDependencies } from '../map/offlineMapStore';
import { RecentSearchStore } from '../saved-items/recentSearchStore';
import { createSavedPlaceStore, createSavedTripStore } from '../saved-items/savedItemStore';
import { SettingsStore } from '../settings/settingsStore';

export function createAppStores(
  dependencies: Omit<DatasetStoreDependencies, 'queryClient'> & OfflineMapStoreDependencies,
) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { networkMode: 'always' } } });
  return {
    queryClient,
    settingsStore: new SettingsStore(),
    datasetStore: new DatasetStore({ ...dependencies, queryClient }),
    savedPlaceStore: createSavedPlaceStore(),
    savedTripStore: createSavedTripStore(),
    recentSearchStore: new RecentSearchStore(),
    offlineMapStore: new OfflineMapStore(dependencies),
  };
}

export type AppStores = ReturnType<typeof createAppStores>;

/** Rejects when the storage itself cannot be read. An unreadable record does not cause that. */
export async function loadAppStores(stores: AppStores): Promise<void> {
  const { settingsStore, datasetStore, savedPlaceStore, savedTripStore, recentSearchStore } = stores;
  await Promise.all(
    [settingsStore, datasetStore, savedPlaceStore, savedTripStore, recentSearchStore].map((store) =>
      store.load(),
    ),
  );
}

export const AppStoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  const stores = use(AppStoresContext);
  if (!stores) throw new Error('useAppStores requires an AppStateProvider');
  return stores;
}
