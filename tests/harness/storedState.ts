import { encodeDataset } from '../../dev/controls/encodeDataset';
import type { InstalledDataset } from '../../lib/datasets/datasetFiles';
import type { Settings } from '../../lib/settings/settingsStore';
import type { Dataset } from '../../lib/timetable/datasetSchema';
import { TEST_TIME } from './testClock';

/** What the phone holds when a screen test or an end-to-end test starts the app. */
export interface LaunchOptions {
  /** Installed islands, as published ids or as datasets; the first is active. Defaults to Pico. */
  islands?: readonly (string | Dataset)[];
  /** By default `lastUpdateCheck` is `now`, so that no update check runs at launch. */
  settings?: Partial<Settings>;
  /** Further AsyncStorage entries. A value that is not a string is stored as JSON. */
  records?: Record<string, unknown>;
  /** An ISO 8601 instant with its offset. */
  now?: string;
  isOnline?: boolean;
  /** The route to open. */
  url?: string;
}

export function getDatasetById(datasets: readonly Dataset[], islandId: string): Dataset {
  const dataset = datasets.find(({ island }) => island.id === islandId);
  if (!dataset) throw new Error(`No dataset is published for islandId "${islandId}"`);
  return dataset;
}

/** Returns the AsyncStorage entries and files that installing `options.islands` would have left. */
export function createStoredState(
  { islands = ['pico'], settings, records, now = TEST_TIME }: LaunchOptions,
  publishedDatasets: readonly Dataset[],
) {
  const values: Record<string, unknown> = {};
  const files: [path: string, bytes: Buffer][] = [];
  const datasets = islands.map((island) =>
    typeof island === 'string' ? getDatasetById(publishedDatasets, island) : island,
  );

  for (const dataset of datasets) {
    const { entry, bytes } = encodeDataset(dataset);
    const installed: InstalledDataset = { ...entry, provenance: dataset.provenance };
    values[`installedDataset/${entry.id}`] = { formatVersion: 1, dataset: installed };
    files.push([`datasets/${entry.url}`, bytes]);
  }
  if (datasets.length > 0) {
    const manifestEntries = publishedDatasets.map((dataset) => encodeDataset(dataset).entry);
    values.manifest = { formatVersion: 1, islands: manifestEntries };
  }
  if (datasets.length > 0 || settings) {
    values.settings = {
      formatVersion: 1,
      activeIslandId: datasets[0]?.island.id ?? null,
      passOwned: false,
      lastUpdateCheck: new Date(now).toISOString(),
      language: null,
      ...settings,
    };
  }

  const entries = Object.entries({ ...values, ...records }).map(([key, value]): [string, string] => [
    key,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  return { entries, files };
}
