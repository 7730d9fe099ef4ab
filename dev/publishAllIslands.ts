import { rm } from 'node:fs/promises';
import path from 'node:path';

import type { ServiceDate } from '../lib/timetable/calendar';
import { publishSources } from '../publisher/publishSources';
import { formatPublicationReport } from '../publisher/report';
import { listSources } from '../publisher/sourceDirectories';

const REAL_TIMETABLES_DIRECTORY = path.resolve(__dirname, '../timetables');
const SAMPLE_TIMETABLES_DIRECTORY = path.resolve(__dirname, 'timetables');

/** Replaces `outputDirectory` with every real timetable, and a sample for each island that has none. */
export async function publishAllIslands(outputDirectory: string, today: ServiceDate): Promise<void> {
  const realSources = await listSources(REAL_TIMETABLES_DIRECTORY);
  const sampleSources = (await listSources(SAMPLE_TIMETABLES_DIRECTORY)).filter(
    (sample) => !realSources.some((source) => source.islandId === sample.islandId),
  );
  await rm(outputDirectory, { recursive: true, force: true });
  const result = await publishSources({
    sources: [...realSources, ...sampleSources],
    outputDirectory,
    today,
  });
  if (!result.isPublished) throw new Error(formatPublicationReport(result));
}
