import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAppStores } from '../app-state/appStores';
import { useAzoresToday } from '../clock/useAzoresNow';
import { useDependencies } from '../dependencies/appDependencies';
import { useIsOnline } from '../network/connectivity';
import { toDatasetError, type DatasetError } from './datasetError';
import type { IslandUpdate } from './datasetStore';
import { isUpdateCheckDue } from './updatePolicy';

const UPDATE_CHECK_KEY = ['updateCheck'];

/** `failed` means that no manifest was received. A single island's failure is in `updates`. */
export type UpdateCheckResult =
  { status: 'checked'; updates: IslandUpdate[] } | { status: 'failed'; error: DatasetError };

/** `checkForUpdates` never rejects. `isChecking` also covers the automatic check. */
export function useUpdateCheck() {
  const { clock } = useDependencies();
  const { datasetStore, settingsStore } = useAppStores();
  const { mutateAsync } = useMutation({
    mutationKey: UPDATE_CHECK_KEY,
    networkMode: 'always',
    gcTime: 0,
    mutationFn: async (): Promise<UpdateCheckResult> => {
      try {
        const updates = await datasetStore.updateIslands();
        const lastUpdateCheck = new Date(clock.getEpochMilliseconds()).toISOString();
        await settingsStore.updateSettings({ lastUpdateCheck });
        return { status: 'checked', updates };
      } catch (error) {
        return { status: 'failed', error: toDatasetError(error) };
      }
    },
  });
  const isChecking = useIsMutating({ mutationKey: UPDATE_CHECK_KEY }) > 0;
  return { checkForUpdates: mutateAsync, isChecking };
}

/** Runs a check that is due at launch, when the connection returns and when the date changes. */
export function useAutomaticUpdateCheck(): void {
  const { datasetStore, settingsStore } = useAppStores();
  const queryClient = useQueryClient();
  const { checkForUpdates } = useUpdateCheck();
  const isOnline = useIsOnline();
  const today = useAzoresToday();
  useEffect(() => {
    const hasManifest = queryClient.getQueryData(datasetStore.manifestQuery.queryKey) !== undefined;
    const isDue = !hasManifest || isUpdateCheckDue(settingsStore.getState().settings.lastUpdateCheck, today);
    if (isOnline && isDue) void checkForUpdates();
  }, [checkForUpdates, datasetStore, isOnline, queryClient, settingsStore, today]);
}
