import type { Dataset } from '../../lib/timetable/datasetSchema';
import { assignVersion, serializeDataset, type DatasetFile } from '../../publisher/output/datasetFile';

/** Returns the file and manifest entry that the publisher would write for an edited `dataset`. */
export function encodeDataset(dataset: Dataset): DatasetFile {
  return serializeDataset(assignVersion(dataset));
}
