import { readdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';

export interface IslandSource {
  islandId: string;
  /** A directory of sheets or GTFS files, or a GTFS zip. */
  sourcePath: string;
}

export const TIMETABLES_DIRECTORY = resolve(__dirname, '../timetables');
export const DEVELOPMENT_DIRECTORY = resolve(__dirname, '../dev');

/** Returns one source for each subdirectory of `directory`, whose name is the island id. */
export async function listSources(directory: string): Promise<IslandSource[]> {
  const entries = await readdir(directory, { withFileTypes: true });
  return entries
    .filter((entry) => (entry.isDirectory() || entry.isSymbolicLink()) && !entry.name.startsWith('.'))
    .map((entry) => entry.name)
    .sort()
    .map((islandId) => ({ islandId, sourcePath: join(directory, islandId) }));
}
