import { PLACE_KINDS } from '../../lib/timetable/datasetSchema';
import type { SourcePlace, SourceRoute, SourceStop } from '../source/sourceModel';
import {
  COLOR_FORMAT,
  createKeywordFormat,
  LATITUDE_FORMAT,
  LONGITUDE_FORMAT,
  splitList,
  TEXT_FORMAT,
  toSlug,
  type CellFormat,
} from './cellValues';
import type { SheetDirectory } from './sheetFile';
import { readColumnRecords, type SheetRecord } from './sheetRecord';
import { createStopLookup, type FindStops } from './stopLookup';

export const STOPS_FILE = 'stops.csv';
export const ROUTES_FILE = 'routes.csv';
export const PLACES_FILE = 'places.csv';

const NAME_FORMAT: CellFormat<string> = {
  expectation: 'text with a letter or a digit',
  parse: (text) => (toSlug(text) === '' ? null : text),
};
const KIND_FORMAT = createKeywordFormat(PLACE_KINDS);
const POSITION_FORMAT = createKeywordFormat(['estimated']);

type PointColumn = 'id' | 'name' | 'aliases' | 'lat' | 'lon';

/** Reads the columns that stops and places share. */
function readNamedPoint<Name extends string>(record: SheetRecord<Name | PointColumn>): SourceStop | null {
  const name = record.getRequired('name', NAME_FORMAT);
  const lat = record.getRequired('lat', LATITUDE_FORMAT);
  const lon = record.getRequired('lon', LONGITUDE_FORMAT);
  if (name === undefined || lat === undefined || lon === undefined) return null;
  const aliases = splitList(record.getText('aliases'));
  return { id: record.getText('id') || toSlug(name), name, aliases, lat, lon, location: record.location };
}

/** `stops` is null when the file is unreadable. */
export async function readStopsSheet(
  directory: SheetDirectory,
): Promise<{ stops: SourceStop[] | null; findStops: FindStops }> {
  const records = await readColumnRecords(directory, STOPS_FILE, {
    required: ['name', 'lat', 'lon'],
    optional: ['id', 'aliases'],
  });
  if (!records) return { stops: null, findStops: () => null };
  const stops: SourceStop[] = [];
  const rejectedReferences: string[] = [];
  for (const record of records) {
    const stop = readNamedPoint(record);
    if (stop) stops.push(stop);
    else rejectedReferences.push(record.getText('id'), record.getText('name'));
  }
  return { stops, findStops: createStopLookup(stops, rejectedReferences) };
}

/** Returns null when the file is unreadable. */
export async function readRoutesSheet(directory: SheetDirectory): Promise<SourceRoute[] | null> {
  const records = await readColumnRecords(directory, ROUTES_FILE, {
    required: ['line', 'name'],
    optional: ['colour'],
  });
  if (!records) return null;
  return records.flatMap((record) => {
    const shortName = record.getRequired('line', NAME_FORMAT);
    const longName = record.getRequired('name', TEXT_FORMAT) ?? '';
    const color = record.getOptional('colour', COLOR_FORMAT) ?? null;
    if (shortName === undefined) return [];
    return { id: toSlug(shortName), shortName, longName, color, shape: [], location: record.location };
  });
}

export async function readPlacesSheet(
  directory: SheetDirectory,
  findStops: FindStops,
): Promise<SourcePlace[]> {
  const records = await readColumnRecords(directory, PLACES_FILE, {
    required: ['name', 'kind', 'lat', 'lon'],
    optional: ['id', 'aliases', 'stops', 'position'],
  });
  return (records ?? []).flatMap((record) => {
    const point = readNamedPoint(record);
    const kind = record.getRequired('kind', KIND_FORMAT);
    const isPositionEstimated = record.getOptional('position', POSITION_FORMAT) === 'estimated';
    const stopIds = splitList(record.getText('stops')).flatMap((reference) => {
      const stops = findStops(reference);
      if (stops?.length === 0) directory.diagnostics.addError(record.location, 'Unknown stop', reference);
      return stops?.map((stop) => stop.id) ?? [];
    });
    return point && kind ? { ...point, kind, stopIds: [...new Set(stopIds)], isPositionEstimated } : [];
  });
}
