import { parseArgs } from 'node:util';

import { planTrip } from '../lib/planner';
import type { Timetable } from '../lib/timetable/timetable';
import { EXIT_REFUSED, EXIT_USAGE } from './exitCodes';
import { formatPlanResult } from './plan/planReport';
import { parsePlanRequest, readQueryLines, readTimetable } from './plan/planInput';
import { hasErrorCode } from './systemError';

const USAGE = `Usage: npm run plan -- --dataset-path <file> --from <a> --to <b> --date <YYYY-MM-DD> --time <HH:MM> [--arrive-by] [--json]
       npm run plan -- --dataset-path <file> --queries-path <file.jsonl>

<a> and <b> are stop ids, or else search text. Each line of <file.jsonl> is { from, to, date, time, mode }.`;

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Returns null for --help, and throws for invalid arguments. */
function parseOptions() {
  const { values } = parseArgs({
    options: {
      'dataset-path': { type: 'string' },
      'queries-path': { type: 'string' },
      from: { type: 'string' },
      to: { type: 'string' },
      date: { type: 'string' },
      time: { type: 'string' },
      'arrive-by': { type: 'boolean' },
      json: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  const { 'dataset-path': datasetPath, 'queries-path': queriesPath, from, to, date, time } = values;
  if (values.help) return null;
  if (!datasetPath) throw new Error('--dataset-path is required');
  const requiredValues = [from, to, date, time];
  if (queriesPath === undefined && requiredValues.includes(undefined)) {
    throw new Error('--from, --to, --date and --time are required without --queries-path');
  }
  if (
    queriesPath !== undefined &&
    [...requiredValues, values['arrive-by']].some((value) => value !== undefined)
  ) {
    throw new Error('--queries-path excludes --from, --to, --date, --time and --arrive-by');
  }
  const request = { from, to, date, time, mode: values['arrive-by'] ? 'arriveBy' : 'departAfter' };
  return { datasetPath, queriesPath, request, isJson: values.json === true };
}

/** Prints one line for each query, so a bad query does not shift or lose the answers after it. */
async function planQueryLines(timetable: Timetable, queriesPath: string): Promise<number> {
  let exitCode = 0;
  for await (const { text, lineNumber } of readQueryLines(queriesPath)) {
    try {
      console.log(JSON.stringify(planTrip(timetable, parsePlanRequest(timetable, JSON.parse(text)))));
    } catch (error) {
      const message = `${queriesPath}:${lineNumber}: ${getErrorMessage(error)}`;
      console.error(message);
      console.log(JSON.stringify({ status: 'invalidQuery', itineraries: [], message }));
      exitCode = EXIT_REFUSED;
    }
  }
  return exitCode;
}

async function runCommand(): Promise<number> {
  let options: ReturnType<typeof parseOptions>;
  try {
    options = parseOptions();
  } catch (error) {
    console.error(`${getErrorMessage(error)}\n\n${USAGE}`);
    return EXIT_USAGE;
  }
  if (!options) {
    console.log(USAGE);
    return 0;
  }

  const timetable = await readTimetable(options.datasetPath);
  if (options.queriesPath !== undefined) return planQueryLines(timetable, options.queriesPath);
  const query = parsePlanRequest(timetable, options.request);
  const result = planTrip(timetable, query);
  console.log(options.isJson ? JSON.stringify(result) : formatPlanResult(timetable, query, result));
  return 0;
}

// A reader such as `head` can close the pipe before the last line.
process.stdout.on('error', (error) => {
  if (hasErrorCode(error, 'EPIPE')) process.exit();
  throw error;
});

runCommand().then(
  (exitCode) => {
    process.exitCode = exitCode;
  },
  (error: unknown) => {
    console.error(getErrorMessage(error));
    process.exitCode = EXIT_REFUSED;
  },
);
