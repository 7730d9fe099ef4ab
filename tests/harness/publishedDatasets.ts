import { readPublishedDatasets } from '../../dev/readPublishedDatasets';
import type { Dataset } from '../../lib/timetable/datasetSchema';
import { getDatasetById } from './storedState';

/** The six islands, as tests/setup/globalSetup.js published them for this run. */
export const PUBLISHED_DATASETS = readPublishedDatasets(String(process.env.TEST_DATASET_DIRECTORY));

/** Returns a copy that the caller can edit. */
export function getPublishedDataset(islandId: string): Dataset {
  return JSON.parse(JSON.stringify(getDatasetById(PUBLISHED_DATASETS, islandId)));
}
