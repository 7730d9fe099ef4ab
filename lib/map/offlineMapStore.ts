import type { AppDependencies } from '../dependencies/appDependencies';
import { findIsland } from '../islands';
import { ObservableStore } from '../storage/observableStore';
import {
  downloadOfflineMap,
  getOfflineMapStatus,
  type OfflineMap,
  type OfflineMapStatus,
} from './offlineMap';
import { createTileCache, type TileCacheDependencies } from './tileCache';
import { listOfflineTiles } from './tileRanges';

export type OfflineMapStoreDependencies = TileCacheDependencies & Pick<AppDependencies, 'tileSource'>;

type DownloadState = 'idle' | 'downloading' | 'cancelled' | 'failed';

export interface OfflineMapState {
  /** Null until the island's cache has been read. */
  status: OfflineMapStatus | null;
  downloadState: DownloadState;
}

export const INITIAL_OFFLINE_MAP_STATE: OfflineMapState = { status: null, downloadState: 'idle' };

/** The offline maps, by island id. A download outlives the screen that started it. */
export class OfflineMapStore extends ObservableStore<Partial<Record<string, OfflineMapState>>> {
  private readonly downloadsByIslandId = new Map<
    string,
    { controller: AbortController; completion: Promise<void> }
  >();

  constructor(private readonly dependencies: OfflineMapStoreDependencies) {
    super({});
  }

  /** Reads the island's cache. The previous status stays when it cannot be read. */
  async refreshStatus(islandId: string): Promise<void> {
    const status = await getOfflineMapStatus(this.getOfflineMap(islandId)).catch(() => null);
    if (status) this.updateIsland(islandId, { status });
  }

  /** Starts or resumes a download. Never rejects: a failure sets `downloadState`. */
  saveMap(islandId: string): Promise<void> {
    const runningDownload = this.downloadsByIslandId.get(islandId);
    if (runningDownload) return runningDownload.completion;
    const controller = new AbortController();
    const completion = this.runDownload(islandId, controller.signal).finally(() =>
      this.downloadsByIslandId.delete(islandId),
    );
    this.downloadsByIslandId.set(islandId, { controller, completion });
    return completion;
  }

  /** Keeps the tiles that have arrived. */
  async cancelDownload(islandId: string): Promise<void> {
    const download = this.downloadsByIslandId.get(islandId);
    download?.controller.abort();
    await download?.completion;
  }

  /** Deletes saved and viewed tiles. Rejects when the files cannot be deleted. */
  async deleteMap(islandId: string): Promise<void> {
    await this.cancelDownload(islandId);
    await createTileCache(this.dependencies, islandId).deleteTiles();
    this.updateIsland(islandId, { downloadState: 'idle' });
    await this.refreshStatus(islandId);
  }

  private async runDownload(islandId: string, signal: AbortSignal): Promise<void> {
    const source = this.dependencies.tileSource;
    if (!source) return;
    this.updateIsland(islandId, { downloadState: 'downloading' });
    const downloadState = await downloadOfflineMap(this.getOfflineMap(islandId), {
      source,
      signal,
      onProgress: (status) => this.updateIsland(islandId, { status }),
    }).then<DownloadState, DownloadState>(
      () => (signal.aborted ? 'cancelled' : 'idle'),
      () => 'failed',
    );
    await this.refreshStatus(islandId);
    this.updateIsland(islandId, { downloadState });
  }

  private getOfflineMap(islandId: string): OfflineMap {
    const island = findIsland(islandId);
    if (!island) throw new Error(`Island id "${islandId}" has no bundled outline`);
    return { tiles: listOfflineTiles(island.outline), cache: createTileCache(this.dependencies, islandId) };
  }

  private updateIsland(islandId: string, changes: Partial<OfflineMapState>): void {
    this.setState({ [islandId]: { ...INITIAL_OFFLINE_MAP_STATE, ...this.getState()[islandId], ...changes } });
  }
}
