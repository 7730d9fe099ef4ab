import { open, readFile, stat } from 'node:fs/promises';
import { z } from 'zod';

import { PLAN_MODES, type PlanQuery } from '../../lib/planner';
import { searchLocations } from '../../lib/search';
import { parseClockTime } from '../../lib/timetable/clockTime';
import { MAX_DATASET_BYTES, serviceDateSchema } from '../../lib/timetable/datasetSchema';
import { validateDataset } from '../../lib/timetable/datasetValidation';
import type { LocationRef } from '../../lib/timetable/locationRef';
import { createTimetable, type Timetable } from '../../lib/timetable/timetable';

const requestSchema = z.strictObject({
  from: z.string().min(1),
  to: z.string().min(1),
  date: serviceDateSchema,
  time: z.string().regex(/^([0-3]\d|4[0-7]):[0-5]\d$/, 'Expected HH:MM, from 00:00 to 47:59'),
  mode: z.enum(PLAN_MODES).default('departAfter'),
});

export async function readTimetable(datasetPath: string): Promise<Timetable> {
  try {
    const { size } = await stat(datasetPath);
    if (size > MAX_DATASET_BYTES) throw new Error(`it has ${size} bytes; the limit is ${MAX_DATASET_BYTES}`);
    return createTimetable(await validateDataset(JSON.parse(await readFile(datasetPath, 'utf8'))));
  } catch (error) {
    throw new Error(`${datasetPath} is not a usable dataset: ${(error as Error).message}`, { cause: error });
  }
}

/** Skips blank lines. */
export async function* readQueryLines(queriesPath: string) {
  if ((await stat(queriesPath)).isDirectory()) throw new Error(`${queriesPath} is a directory, not a file`);
  const file = await open(queriesPath);
  let lineNumber = 0;
  for await (const line of file.readLines()) {
    lineNumber++;
    const text = line.trim();
    if (text !== '') yield { text, lineNumber };
  }
}

/** `text` is a stop id, or else text for the app's search. */
function findLocation(timetable: Timetable, text: string): LocationRef {
  const islandId = timetable.island.id;
  if (timetable.stopIndexById.has(text)) return { islandId, type: 'stop', id: text };
  const [result] = searchLocations({ text, timetables: [timetable], activeIslandId: islandId, limit: 1 });
  if (result?.availability === 'downloaded') return result.location;
  throw new Error(`No stop id, stop or place of "${islandId}" matches ${JSON.stringify(text)}`);
}

/** Throws an error that names each invalid field of `request`. */
export function parsePlanRequest(timetable: Timetable, request: unknown): PlanQuery {
  const parsed = requestSchema.safeParse(request, { reportInput: true });
  if (!parsed.success) {
    const problems = parsed.error.issues.map(
      ({ path, input, message }) => `${path.join('.') || 'query'} is ${JSON.stringify(input)}: ${message}`,
    );
    throw new Error(problems.join('; '));
  }
  const { from, to, date, time, mode } = parsed.data;
  const origin = findLocation(timetable, from);
  return { origin, destination: findLocation(timetable, to), date, timeMinutes: parseClockTime(time), mode };
}
