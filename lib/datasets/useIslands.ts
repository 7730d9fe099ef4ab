import { useQuery } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { useAppStores } from '../app-state/appStores';
import { ISLANDS, type BundledIsland } from '../islands';
import { useIsOnline } from '../network/connectivity';
import { createOfflineError } from './datasetError';
import { EMPTY_ISLAND_STATE, type IslandState } from './datasetStore';
import { findManifestEntry, type Manifest, type ManifestEntry } from './manifestSchema';

export type DownloadState = 'none' | 'downloading' | 'ready' | 'failed';

export interface IslandView extends BundledIsland, Omit<IslandState, 'timetable'> {
  /** The island's entry in the last manifest received, which is kept for offline use. */
  published: ManifestEntry | null;
  /** The operator, version, validity and counts to show: those of `installed`, or else of `published`. */
  dataset: ManifestEntry | null;
  /** A manifest was received, and it has no entry for this covered island. */
  isUnpublished: boolean;
  /** Stays `ready` during an update and after a failed one. */
  downloadState: DownloadState;
}

const OFFLINE_ERROR = createOfflineError();

function getDownloadState({ installed, progress, error }: IslandState): DownloadState {
  if (installed) return 'ready';
  if (progress !== null) return 'downloading';
  return error ? 'failed' : 'none';
}

function createIslandView(island: BundledIsland, state: IslandState, manifest?: Manifest): IslandView {
  const { installed, isDamaged, progress, error } = state;
  const published = island.covered ? findManifestEntry(manifest, island.id) : null;
  return {
    ...island,
    installed,
    isDamaged,
    progress,
    error,
    published,
    dataset: installed ?? published,
    isUnpublished: island.covered && manifest !== undefined && published === null,
    downloadState: getDownloadState(state),
  };
}

/** Makes no request by itself: the daily check, a download and `refetchManifest` refresh the manifest. */
export function useIslands() {
  const { datasetStore } = useAppStores();
  const isOnline = useIsOnline();
  const states = useSyncExternalStore(datasetStore.subscribe, datasetStore.getState);
  const { data, error, isFetching, refetch } = useQuery({ ...datasetStore.manifestQuery, enabled: false });
  const islands = useMemo(
    () => ISLANDS.map((island) => createIslandView(island, states[island.id] ?? EMPTY_ISLAND_STATE, data)),
    [states, data],
  );
  const manifestError = data || isFetching ? null : isOnline ? error : OFFLINE_ERROR;
  const manifestStatus: 'loading' | 'ready' | 'failed' = data
    ? 'ready'
    : manifestError
      ? 'failed'
      : 'loading';
  return { islands, manifestStatus, manifestError, refetchManifest: () => void refetch() };
}

export function useIslandDownload() {
  const { downloadIsland, removeIsland } = useAppStores().datasetStore;
  return { downloadIsland, removeIsland };
}
