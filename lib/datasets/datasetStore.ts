import { MutationObserver, type QueryClient } from '@tanstack/react-query';

import type { AppDependencies } from '../dependencies/appDependencies';
import { COVERED_ISLAND_IDS } from '../islands';
import { ObservableStore } from '../storage/observableStore';
import { TaskQueue } from '../storage/taskQueue';
import { getAzoresTime } from '../timetable/calendar';
import { createTimetable, type Timetable } from '../timetable/timetable';
import { DatasetError, toDatasetError } from './datasetError';
import {
  installDatasetFile,
  readDatasetFile,
  recoverStoredDatasets,
  uninstallDatasetFile,
  type InstalledDataset,
} from './datasetFiles';
import { requestDatasetFile } from './datasetServer';
import {
  assertOnline,
  createManifestQuery,
  readCachedManifest,
  REQUEST_OPTIONS,
  type DatasetConnection,
} from './manifestQuery';
import { findManifestEntry, type Manifest, type ManifestEntry } from './manifestSchema';
import { assertInstallable, getUpdateStatus } from './updatePolicy';

/** The share of an install's progress that the transfer takes. Validation takes the rest. */
const TRANSFER_PROGRESS_SHARE = 0.7;

export interface IslandState {
  /** Null when the island has no usable dataset. */
  installed: InstalledDataset | null;
  /** The stored dataset is missing or unreadable, and `installed` is null. */
  isDamaged: boolean;
  /** `installed` in memory, from its first use on. */
  timetable: Timetable | null;
  /** From 0 to 1 during a download or an update. Never stored, so no download outlives a restart. */
  progress: number | null;
  /** Why the last download or update failed. */
  error: DatasetError | null;
}

export const EMPTY_ISLAND_STATE: IslandState = {
  installed: null,
  isDamaged: false,
  timetable: null,
  progress: null,
  error: null,
};

export type IslandUpdate = { islandId: string } & (
  { status: 'current' | 'updated' | 'postponed' } | { status: 'failed'; error: DatasetError }
);

export type DatasetStoreDependencies = DatasetConnection &
  Pick<AppDependencies, 'fileStorage' | 'computeSha256' | 'clock'> & { queryClient: QueryClient };

/** The datasets on the device, keyed by island id. Changes to one island's files run one at a time. */
export class DatasetStore extends ObservableStore<Record<string, IslandState>> {
  readonly manifestQuery: ReturnType<typeof createManifestQuery>;
  private readonly dependencies: DatasetStoreDependencies;
  private readonly writeQueues = new Map(COVERED_ISLAND_IDS.map((islandId) => [islandId, new TaskQueue()]));
  private readonly requestedDatasets = new WeakSet<InstalledDataset>();
  private installedTimetables = { timetables: [] as Timetable[], isLoading: false };

  constructor(dependencies: DatasetStoreDependencies) {
    super(Object.fromEntries(COVERED_ISLAND_IDS.map((islandId) => [islandId, EMPTY_ISLAND_STATE])));
    this.dependencies = dependencies;
    this.manifestQuery = createManifestQuery(dependencies);
  }

  async load(): Promise<void> {
    const { fileStorage, queryClient } = this.dependencies;
    const manifest = await readCachedManifest();
    if (manifest) queryClient.setQueryData(this.manifestQuery.queryKey, manifest);
    const storedDatasets = await recoverStoredDatasets(fileStorage, COVERED_ISLAND_IDS);
    for (const { islandId, installed, isDamaged } of storedDatasets) {
      this.updateIsland(islandId, { installed: isDamaged ? null : installed, isDamaged });
    }
  }

  getIsland(islandId: string): IslandState {
    return COVERED_ISLAND_IDS.includes(islandId) ? this.getState()[islandId] : EMPTY_ISLAND_STATE;
  }

  /** Returns the same object until an island's `installed` or `timetable` changes. */
  readonly getInstalledTimetables = () => this.installedTimetables;

  /** Reads the installed file into memory, once per install. Never rejects. */
  async loadTimetable(islandId: string): Promise<void> {
    const { installed, timetable } = this.getIsland(islandId);
    if (!installed || timetable || this.requestedDatasets.has(installed)) return;
    this.requestedDatasets.add(installed);
    let changes: Partial<IslandState>;
    try {
      changes = { timetable: createTimetable(await readDatasetFile(this.dependencies, installed)) };
    } catch {
      changes = { installed: null, isDamaged: true };
    }
    // An update or a removal during the read makes its result obsolete.
    if (this.getIsland(islandId).installed === installed) this.updateIsland(islandId, changes);
  }

  /** Installs the published dataset unless the island has a usable one. Resolves to the error, or null. */
  readonly downloadIsland = async (islandId: string): Promise<DatasetError | null> => {
    const update = await this.runInstallTask(islandId, async () => {
      if (this.getIsland(islandId).installed) return 'current';
      this.updateIsland(islandId, { progress: 0, error: null });
      return this.installEntry(islandId, await this.fetchManifest());
    });
    return update.status === 'failed' ? update.error : null;
  };

  /** Updates every installed island and repairs every damaged one. Rejects only when the manifest fails. */
  async updateIslands(): Promise<IslandUpdate[]> {
    const manifest = await this.fetchManifest();
    const updates: IslandUpdate[] = [];
    // One island at a time, so that at most one file is in memory.
    for (const islandId of COVERED_ISLAND_IDS) {
      const { installed, isDamaged } = this.getIsland(islandId);
      if (!installed && !isDamaged) continue;
      updates.push(await this.runInstallTask(islandId, () => this.applyUpdate(islandId, manifest)));
    }
    return updates;
  }

  /** Rejects, and changes nothing, when the pointer cannot be deleted. */
  readonly removeIsland = async (islandId: string): Promise<void> => {
    await this.writeQueues.get(islandId)?.enqueue(async () => {
      await uninstallDatasetFile(this.dependencies.fileStorage, islandId);
      this.updateIsland(islandId, EMPTY_ISLAND_STATE);
    });
  };

  private fetchManifest(): Promise<Manifest> {
    return this.dependencies.queryClient.fetchQuery(this.manifestQuery);
  }

  private updateIsland(islandId: string, changes: Partial<IslandState>): void {
    const states = { ...this.getState(), [islandId]: { ...this.getIsland(islandId), ...changes } };
    if ('installed' in changes || 'timetable' in changes) {
      this.installedTimetables = {
        timetables: Object.values(states).flatMap(({ timetable }) => timetable ?? []),
        isLoading: Object.values(states).some(({ installed, timetable }) => installed && !timetable),
      };
    }
    this.setState(states);
  }

  private async runInstallTask(
    islandId: string,
    task: () => Promise<'current' | 'updated' | 'postponed'>,
  ): Promise<IslandUpdate> {
    const queue = this.writeQueues.get(islandId);
    if (!queue) {
      const error = new DatasetError('notPublished', `Island "${islandId}" is not covered`);
      return { islandId, status: 'failed', error };
    }
    return queue.enqueue(async () => {
      try {
        const status = await task();
        this.updateIsland(islandId, { progress: null, error: null });
        return { islandId, status };
      } catch (cause) {
        const error = toDatasetError(cause);
        this.updateIsland(islandId, { progress: null, error });
        return { islandId, status: 'failed', error };
      }
    });
  }

  private async applyUpdate(islandId: string, manifest: Manifest) {
    const { installed, isDamaged } = this.getIsland(islandId);
    if (!installed) return isDamaged ? this.installEntry(islandId, manifest) : 'current';
    const today = getAzoresTime(this.dependencies.clock.getEpochMilliseconds()).date;
    const status = getUpdateStatus(installed, findManifestEntry(manifest, islandId), today);
    return status === 'available' ? this.installEntry(islandId, manifest) : status;
  }

  private async installEntry(islandId: string, manifest: Manifest): Promise<'updated'> {
    const entry = findManifestEntry(manifest, islandId);
    if (!entry) throw new DatasetError('notPublished', `The manifest has no island "${islandId}"`);
    assertInstallable(entry);
    this.updateIsland(islandId, { progress: 0, error: null });
    const bytes = await this.fetchDatasetFile(entry);
    const { installed, dataset } = await installDatasetFile(this.dependencies, entry, bytes, (fraction) =>
      this.reportProgress(islandId, TRANSFER_PROGRESS_SHARE + fraction * (1 - TRANSFER_PROGRESS_SHARE)),
    );
    this.updateIsland(islandId, { installed, timetable: createTimetable(dataset), isDamaged: false });
    return 'updated';
  }

  /** A mutation, because a query would keep the file's bytes in the cache. */
  private async fetchDatasetFile(entry: ManifestEntry): Promise<Uint8Array> {
    const observer = new MutationObserver(this.dependencies.queryClient, {
      ...REQUEST_OPTIONS,
      gcTime: 0,
      mutationFn: async () => {
        await assertOnline(this.dependencies);
        return requestDatasetFile(this.dependencies.datasetServerUrl, entry, (fraction) =>
          this.reportProgress(entry.id, fraction * TRANSFER_PROGRESS_SHARE),
        );
      },
    });
    try {
      return await observer.mutate();
    } finally {
      observer.reset();
    }
  }

  /** Publishes increases of a whole percent only. axios throttles progress events, so one can arrive late. */
  private reportProgress(islandId: string, fraction: number): void {
    const { progress } = this.getIsland(islandId);
    const roundedFraction = Math.floor(fraction * 100) / 100;
    if (progress !== null && roundedFraction > progress) {
      this.updateIsland(islandId, { progress: roundedFraction });
    }
  }
}
