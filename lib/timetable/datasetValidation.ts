import { z } from 'zod';

import { getWeekdayDayType } from './calendar';
import {
  DATASET_FORMAT_VERSION,
  datasetSchema,
  MAX_STOP_TIME_COUNT,
  placeSchema,
  routeSchema,
  serviceSchema,
  stopSchema,
  stopTimeSchema,
  tripSchema,
  type Dataset,
  type Service,
  type Stop,
  type StopTime,
  type Trip,
} from './datasetSchema';

type DatasetValidationCode = 'unsupportedFormat' | 'tooLarge' | 'invalid';

export class DatasetValidationError extends Error {
  readonly code: DatasetValidationCode;

  constructor(code: DatasetValidationCode, message: string) {
    super(message);
    this.name = 'DatasetValidationError';
    this.code = code;
  }
}

/** A frame or two of work on an engine without a JIT. */
const VALUES_PER_CHUNK = 3000;
/** Checking a stop time's references and order takes a tenth of the time of checking its schema. */
const STOP_TIMES_PER_CHUNK = 10 * VALUES_PER_CHUNK;
const SCHEMA_PROGRESS_FRACTION = 0.9;

const RECORD_SCHEMAS = {
  stops: stopSchema,
  places: placeSchema,
  routes: routeSchema,
  services: serviceSchema,
  trips: tripSchema,
  stopTimes: stopTimeSchema,
};
type TableName = keyof typeof RECORD_SCHEMAS;
const TABLE_NAMES = Object.keys(RECORD_SCHEMAS) as TableName[];

const formatVersionSchema = z.object({ formatVersion: z.int() });
const tableSchema = z.custom<unknown[]>(Array.isArray, 'Invalid input: expected array');
/** Leaves the records unchecked, so that they can be checked in chunks. */
const envelopeSchema = datasetSchema.extend({
  stops: tableSchema,
  places: tableSchema,
  routes: tableSchema,
  services: tableSchema,
  trips: tableSchema,
  stopTimes: tableSchema,
});

function rejectValue(path: string, problem: string): never {
  throw new DatasetValidationError('invalid', `${path || 'dataset'}: ${problem}`);
}

function rejectSchemaError(parentPath: PropertyKey[], { issues: [issue] }: z.ZodError): never {
  rejectValue(z.core.toDotPath([...parentPath, ...issue.path]), issue.message);
}

function parseEnvelope(input: unknown): z.infer<typeof envelopeSchema> {
  const version = formatVersionSchema.safeParse(input);
  if (!version.success) rejectSchemaError([], version.error);
  if (version.data.formatVersion !== DATASET_FORMAT_VERSION) {
    throw new DatasetValidationError(
      'unsupportedFormat',
      `formatVersion is ${version.data.formatVersion}; only ${DATASET_FORMAT_VERSION} is supported`,
    );
  }
  const envelope = envelopeSchema.safeParse(input);
  if (!envelope.success) rejectSchemaError([], envelope.error);
  const stopTimeCount = envelope.data.stopTimes.length;
  if (stopTimeCount > MAX_STOP_TIME_COUNT) {
    throw new DatasetValidationError(
      'tooLarge',
      `stopTimes has ${stopTimeCount} records; the limit is ${MAX_STOP_TIME_COUNT}`,
    );
  }
  return envelope.data;
}

function indexById<Entity extends { id: string }>(tableName: TableName, records: Entity[]) {
  const recordsById = new Map<string, Entity>();
  records.forEach((record, index) => {
    if (recordsById.has(record.id)) rejectValue(`${tableName}[${index}].id`, `duplicate id "${record.id}"`);
    recordsById.set(record.id, record);
  });
  return recordsById;
}

function checkIsland({ island, stops, routes }: Dataset): void {
  if (island.validTo < island.validFrom) {
    rejectValue('island.validTo', `${island.validTo} is before validFrom ${island.validFrom}`);
  }
  if (island.stopCount !== stops.length) {
    rejectValue('island.stopCount', `is ${island.stopCount}, but stops has ${stops.length} records`);
  }
  if (island.routeCount !== routes.length) {
    rejectValue('island.routeCount', `is ${island.routeCount}, but routes has ${routes.length} records`);
  }
  for (const [tableName, records] of Object.entries({ stops, routes })) {
    records.forEach(({ islandId }, index) => {
      if (islandId === island.id) return;
      rejectValue(`${tableName}[${index}].islandId`, `"${islandId}" is not island.id "${island.id}"`);
    });
  }
}

function checkService(
  { dayType, operatingWeekdays, startDate, endDate, exceptions }: Service,
  index: number,
) {
  const path = `services[${index}]`;
  if (endDate < startDate) rejectValue(`${path}.endDate`, `${endDate} is before startDate ${startDate}`);
  for (const isoWeekday of operatingWeekdays ?? []) {
    if (getWeekdayDayType(isoWeekday) === dayType) continue;
    rejectValue(`${path}.operatingWeekdays`, `weekday ${isoWeekday} is outside dayType "${dayType}"`);
  }
  const exceptionDates = new Set<string>();
  for (const { date } of exceptions) {
    if (exceptionDates.has(date)) rejectValue(`${path}.exceptions`, `duplicate date ${date}`);
    exceptionDates.add(date);
  }
}

function checkReferences({ stops, places, routes, services, trips }: Dataset): void {
  const stopsById = indexById('stops', stops);
  const routesById = indexById('routes', routes);
  const servicesById = indexById('services', services);
  indexById('places', places);
  indexById('trips', trips);
  places.forEach(({ stopIds }, index) => {
    const unknownId = stopIds.find((stopId) => !stopsById.has(stopId));
    if (unknownId) rejectValue(`places[${index}].stopIds`, `unknown stop "${unknownId}"`);
  });
  trips.forEach(({ routeId, serviceId }, index) => {
    if (!routesById.has(routeId)) rejectValue(`trips[${index}].routeId`, `unknown route "${routeId}"`);
    if (!servicesById.has(serviceId)) {
      rejectValue(`trips[${index}].serviceId`, `unknown service "${serviceId}"`);
    }
  });
}

/**
 * Checks the stop times of `trip`, which start at `firstIndex`, and returns the index after them. Times are
 * compared as strings: the schema fixes their width, so string order is time order.
 */
function checkTripStopTimes(
  trip: Trip,
  stopTimes: StopTime[],
  firstIndex: number,
  stopsById: Map<string, Stop>,
): number {
  let index = firstIndex;
  const rejectCall = (problem: string) => rejectValue(`stopTimes[${index}]`, `trip "${trip.id}" ${problem}`);
  for (; stopTimes[index]?.tripId === trip.id; index++) {
    const { stopId, sequence, departure, arrival = departure, timeSource } = stopTimes[index];
    const stop = stopsById.get(stopId) ?? rejectCall(`calls at unknown stop "${stopId}"`);
    if (departure < arrival) rejectCall(`departs at ${departure}, before its arrival at ${arrival}`);
    const previous = index > firstIndex ? stopTimes[index - 1] : null;
    if (previous && sequence <= previous.sequence) {
      rejectCall(`has sequence ${sequence} after sequence ${previous.sequence}`);
    }
    if (previous && arrival < previous.departure) {
      rejectCall(`arrives at ${arrival}, before its previous departure at ${previous.departure}`);
    }
    if (timeSource !== 'official') continue;
    if (previous && stopTimes[index + 1]?.tripId === trip.id) {
      rejectCall('has an official time between its first and last call');
    }
    if (!stop.isTerminus) rejectCall(`has an official time at stop "${stopId}", which is not a terminus`);
  }
  if (index - firstIndex < 2) {
    rejectCall(`has ${index - firstIndex} contiguous stop times here; expected at least 2, in trip order`);
  }
  return index;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function checkStopTimes({ stops, trips, stopTimes }: Dataset, onProgress: (fraction: number) => void) {
  const stopsById = indexById('stops', stops);
  let index = 0;
  let chunkStartIndex = 0;
  for (const trip of trips) {
    index = checkTripStopTimes(trip, stopTimes, index, stopsById);
    if (index - chunkStartIndex < STOP_TIMES_PER_CHUNK) continue;
    chunkStartIndex = index;
    onProgress(index / stopTimes.length);
    await yieldToEventLoop();
  }
  if (index < stopTimes.length) {
    rejectValue(`stopTimes[${index}].tripId`, `trip "${stopTimes[index].tripId}" is unknown or out of order`);
  }
}

/**
 * Checks the format version, limits, shape, references and times of a parsed dataset file, in linear time.
 * Rejects with a `DatasetValidationError` for the first problem. Between chunks of records it calls
 * `onProgress` with a fraction from 0 to 1 and yields to the event loop.
 */
export async function validateDataset(
  input: unknown,
  onProgress?: (fraction: number) => void,
): Promise<Dataset> {
  const envelope = parseEnvelope(input);
  const recordCount = TABLE_NAMES.reduce((sum, tableName) => sum + envelope[tableName].length, 0);
  let checkedRecordCount = 0;
  let chunkValueCount = 0;
  for (const tableName of TABLE_NAMES) {
    const records = envelope[tableName];
    for (let index = 0; index < records.length; index++) {
      const result = RECORD_SCHEMAS[tableName].safeParse(records[index]);
      if (!result.success) rejectSchemaError([tableName, index], result.error);
      checkedRecordCount++;
      chunkValueCount += 'shape' in result.data ? result.data.shape.length + 1 : 1;
      if (chunkValueCount < VALUES_PER_CHUNK) continue;
      chunkValueCount = 0;
      onProgress?.((SCHEMA_PROGRESS_FRACTION * checkedRecordCount) / recordCount);
      await yieldToEventLoop();
    }
  }
  // Every record has passed its schema, and no schema transforms its input.
  const dataset = envelope as Dataset;
  checkIsland(dataset);
  dataset.services.forEach(checkService);
  checkReferences(dataset);
  await checkStopTimes(dataset, (fraction) =>
    onProgress?.(SCHEMA_PROGRESS_FRACTION + (1 - SCHEMA_PROGRESS_FRACTION) * fraction),
  );
  onProgress?.(1);
  return dataset;
}
