import { parseArgs } from 'node:util';

import { getAzoresTime } from '../lib/timetable/calendar';
import { EXIT_REFUSED, EXIT_USAGE } from './exitCodes';
import { publishSources } from './publishSources';
import { formatPublicationReport } from './report';
import { listSources, TIMETABLES_DIRECTORY, type IslandSource } from './sourceDirectories';

const USAGE = `Usage: npm run datasets:build -- [--source-path <directory or zip> --island-id <id>] --output-directory <directory>

Publishes one source (sheets or GTFS), or every island in timetables/.`;

interface CommandOptions {
  source: IslandSource | null;
  outputDirectory: string;
}

/** Returns null for --help, and throws for invalid arguments. */
function parseOptions(): CommandOptions | null {
  const { values } = parseArgs({
    options: {
      'source-path': { type: 'string' },
      'island-id': { type: 'string' },
      'output-directory': { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  const { 'source-path': sourcePath, 'island-id': islandId, 'output-directory': outputDirectory } = values;
  if (values.help) return null;
  if (!outputDirectory) throw new Error('--output-directory is required');
  if (sourcePath === undefined && islandId === undefined) return { source: null, outputDirectory };
  if (!sourcePath || !islandId) throw new Error('--source-path and --island-id must be given together');
  return { source: { sourcePath, islandId }, outputDirectory };
}

async function runCommand(): Promise<number> {
  let options: CommandOptions | null;
  try {
    options = parseOptions();
  } catch (error) {
    console.error(`${error instanceof Error ? error.message : String(error)}\n\n${USAGE}`);
    return EXIT_USAGE;
  }
  if (!options) {
    console.log(USAGE);
    return 0;
  }

  const result = await publishSources({
    sources: options.source ? [options.source] : await listSources(TIMETABLES_DIRECTORY),
    outputDirectory: options.outputDirectory,
    today: getAzoresTime(Date.now()).date,
  });
  const printReport = result.isPublished ? console.log : console.error;
  printReport(formatPublicationReport(result));
  return result.isPublished ? 0 : EXIT_REFUSED;
}

void runCommand().then((exitCode) => {
  process.exitCode = exitCode;
});
