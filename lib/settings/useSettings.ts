import { useSyncExternalStore } from 'react';

import { useAppStores } from '../app-state/appStores';

export function useSettings() {
  const { settingsStore } = useAppStores();
  const { settings, writeFailureCount } = useSyncExternalStore(
    settingsStore.subscribe,
    settingsStore.getState,
  );
  return { ...settings, writeFailureCount, updateSettings: settingsStore.updateSettings };
}
