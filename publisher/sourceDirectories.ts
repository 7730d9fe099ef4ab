import { readdir, realpath } from 'node:fs/promises';
import { join, resolve, sep } from 'node:path';

import type { Diagnostics } from './source/diagnostics';
import type { SourceMetadata } from './source/sourceModel';

export interface IslandSource {
  islandId: string;
  /** A directory of sheets or GTFS files, or a GTFS zip. */
  sourcePath: string;
}

export const TIMETABLES_DIRECTORY = resolve(__dirname, '../timetables');
const DEVELOPMENT_DIRECTORY = resolve(__dirname, '../dev');

/** Returns one source for each subdirectory of `directory`, whose name is the island id. */
export async function listSources(directory: string): Promise<IslandSource[]> {
  const entries = await readdir(directory, { withFileTypes: true });
  return entries
    .filter((entry) => (entry.isDirectory() || entry.isSymbolicLink()) && !entry.name.startsWith('.'))
    .map((entry) => entry.name)
    .sort()
    .map((islandId) => ({ islandId, sourcePath: join(directory, islandId) }));
}

/** timetables/ holds only real times and dev/ only samples, whether a source is stored there or linked. */
export async function verifySampleFlag(
  sourcePath: string,
  { provenance: { isSample }, location: { file } }: SourceMetadata,
  diagnostics: Diagnostics,
): Promise<void> {
  const paths = [resolve(sourcePath), await realpath(sourcePath)];
  const isInside = (directory: string) => paths.some((path) => (path + sep).startsWith(directory + sep));
  if (isSample && isInside(TIMETABLES_DIRECTORY)) {
    diagnostics.addError(
      { file },
      'A sample cannot be published from timetables/; move it to dev/timetables/',
    );
  }
  if (!isSample && isInside(DEVELOPMENT_DIRECTORY)) {
    diagnostics.addError({ file }, 'A source in dev/ is a sample; set "sample" to yes in island.csv');
  }
}
