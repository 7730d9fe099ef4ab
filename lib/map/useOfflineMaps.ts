import { useSyncExternalStore } from 'react';

import { useAppStores } from '../app-state/appStores';
import { INITIAL_OFFLINE_MAP_STATE, type OfflineMapState } from './offlineMapStore';

export function useOfflineMaps() {
  const { offlineMapStore } = useAppStores();
  const stateByIslandId = useSyncExternalStore(offlineMapStore.subscribe, offlineMapStore.getState);
  const getIslandState = (islandId: string): OfflineMapState =>
    stateByIslandId[islandId] ?? INITIAL_OFFLINE_MAP_STATE;
  return { offlineMapStore, getIslandState };
}
