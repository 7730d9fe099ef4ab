import { z } from 'zod';

import { clampToValidity } from '../../lib/timetable/calendar';
import { formatServiceTime, parseClockTime } from '../../lib/timetable/clockTime';
import { serviceDateSchema, type Dataset } from '../../lib/timetable/datasetSchema';
import { encodeDataset } from './encodeDataset';

const MANIFEST_PATH = '/datasets/manifest.json';
const RETIMING_MINUTES = 5;

export const scenarioSchema = z.discriminatedUnion('name', [
  z.object({ name: z.enum(['normal', 'update', 'retimed', 'corrupt', 'stalled', 'serverError']) }),
  z.object({ name: z.literal('shortened'), validTo: serviceDateSchema }),
]);

export type DatasetScenario = z.infer<typeof scenarioSchema>;

interface ScenarioResponse {
  status: number;
  body: Buffer;
  /** The connection stays open after `body`, and nothing more arrives. */
  isStalled?: boolean;
}

function delayClockTime(clockTime: string): string {
  return `${formatServiceTime(parseClockTime(clockTime) + RETIMING_MINUTES)}:00`;
}

/** Any change of content gives the dataset a new version. */
function reviseDataset(dataset: Dataset, scenario: DatasetScenario): Dataset {
  const { island, provenance, stopTimes } = dataset;
  switch (scenario.name) {
    case 'normal':
      return dataset;
    case 'shortened':
      return { ...dataset, island: { ...island, validTo: clampToValidity(scenario.validTo, island) } };
    case 'retimed':
      return {
        ...dataset,
        // These times are invented.
        provenance: { ...provenance, isSample: true },
        stopTimes: stopTimes.map((stopTime) => ({
          ...stopTime,
          departure: delayClockTime(stopTime.departure),
          arrival: stopTime.arrival && delayClockTime(stopTime.arrival),
        })),
      };
    default:
      return { ...dataset, provenance: { ...provenance, source: `${provenance.source} (revised)` } };
  }
}

/** Returns what a server that publishes `datasets` answers to `GET path` under `scenario`. */
export function createScenarioResponse(
  datasets: readonly Dataset[],
  scenario: DatasetScenario,
  path: string,
): ScenarioResponse {
  if (scenario.name === 'serverError') return { status: 500, body: Buffer.from('{}') };

  const files = datasets.map((dataset) => encodeDataset(reviseDataset(dataset, scenario)));
  if (path === MANIFEST_PATH) {
    return { status: 200, body: Buffer.from(JSON.stringify({ islands: files.map(({ entry }) => entry) })) };
  }

  const bytes = files.find(({ entry }) => path === `/datasets/${entry.url}`)?.bytes;
  if (!bytes) return { status: 404, body: Buffer.from('{}') };
  const isStalled = scenario.name === 'stalled';
  const isTruncated = isStalled || scenario.name === 'corrupt';
  return { status: 200, body: isTruncated ? bytes.subarray(0, bytes.length / 2) : bytes, isStalled };
}
