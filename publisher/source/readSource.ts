import { readdir, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { readGtfsFeed } from '../gtfs/readGtfsFeed';
import { readSheets } from '../sheets/readSheets';
import { applySideSheets } from '../sheets/sideSheets';
import { SourceError, type Diagnostics } from './diagnostics';
import type { SourceTimetable } from './sourceModel';

const GTFS_FILES = ['agency.txt', 'stops.txt', 'routes.txt', 'trips.txt', 'stop_times.txt'];

/** Returns the path of the GTFS feed in `directory`, or null when it holds sheets. */
async function findFeedPath(directory: string): Promise<string | null> {
  const fileNames = await readdir(directory);
  const feedNames = fileNames.filter((name) => /^[^.].*\.zip$/i.test(name)).sort();
  if (fileNames.some((name) => GTFS_FILES.includes(name))) feedNames.push('.');
  if (feedNames.length + Number(fileNames.includes('tables')) > 1) {
    const message = 'Expected one source: a tables directory, the files of a GTFS feed, or one GTFS zip';
    throw new SourceError({ file: directory }, message, fileNames.sort().join(', '));
  }
  return feedNames.length === 0 ? null : join(directory, feedNames[0]);
}

/** Reads a GTFS zip, or a directory of sheets or GTFS. Returns null when too little of it is readable. */
export async function readSource(
  sourcePath: string,
  diagnostics: Diagnostics,
): Promise<SourceTimetable | null> {
  const isDirectory = (await stat(sourcePath)).isDirectory();
  const sheetDirectory = { path: isDirectory ? sourcePath : dirname(sourcePath), diagnostics };
  const feedPath = isDirectory ? await findFeedPath(sourcePath) : sourcePath;
  if (feedPath === null) return readSheets(sheetDirectory);
  return applySideSheets(await readGtfsFeed(feedPath, diagnostics), sheetDirectory);
}
