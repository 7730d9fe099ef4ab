import { createHash } from 'node:crypto';

import type { ManifestEntry } from '../../lib/datasets/manifestSchema';
import type { Dataset } from '../../lib/timetable/datasetSchema';

export interface DatasetFile {
  entry: ManifestEntry;
  bytes: Buffer;
}

const VERSION_LENGTH = 16;

export function computeChecksum(content: Buffer | string): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Sets `datasetVersion` to a hash of everything else in `dataset`. */
export function assignVersion(dataset: Dataset): Dataset {
  const content = JSON.stringify({ ...dataset, island: { ...dataset.island, datasetVersion: '' } });
  const datasetVersion = computeChecksum(content).slice(0, VERSION_LENGTH);
  return { ...dataset, island: { ...dataset.island, datasetVersion } };
}

export function serializeDataset(dataset: Dataset): DatasetFile {
  const bytes = Buffer.from(JSON.stringify(dataset));
  const { id, datasetVersion, operatorName, validFrom, validTo, stopCount, routeCount } = dataset.island;
  const entry = {
    id,
    datasetVersion,
    formatVersion: dataset.formatVersion,
    operatorName,
    isSample: dataset.provenance.isSample,
    validFrom,
    validTo,
    stopCount,
    routeCount,
    url: `${id}/${datasetVersion}.json`,
    checksum: computeChecksum(bytes),
    byteLength: bytes.length,
  };
  return { entry, bytes };
}
