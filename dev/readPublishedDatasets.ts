import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Manifest } from '../lib/datasets/manifestSchema';
import type { Dataset } from '../lib/timetable/datasetSchema';

/** Reads every dataset that the publisher's manifest in `directory` names. */
export function readPublishedDatasets(directory: string): Dataset[] {
  const readJson = (relativePath: string): unknown =>
    JSON.parse(readFileSync(path.join(directory, relativePath), 'utf8'));
  return (readJson('manifest.json') as Manifest).islands.map(({ url }) => readJson(url) as Dataset);
}
