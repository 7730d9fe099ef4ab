import { readdir } from 'node:fs/promises';
import { join, parse } from 'node:path';

import { formatServiceTime } from '../../lib/timetable/clockTime';
import { checkStopTimeCount } from '../limits';
import { isHiddenFile, reportMisnamedFiles } from '../source/fileNames';
import type { SourceTimetable, SourceTrip } from '../source/sourceModel';
import {
  HOLIDAYS_FILE,
  PERIODS_FILE,
  readHolidaysSheet,
  readPeriodsSheet,
  verifyCalendarSheets,
} from './calendarSheets';
import { createDaysFormat } from './daysCell';
import { ISLAND_FILE, readIslandSheet } from './islandSheet';
import {
  PLACES_FILE,
  readPlacesSheet,
  readRoutesSheet,
  readStopsSheet,
  ROUTES_FILE,
  STOPS_FILE,
} from './networkSheets';
import { SheetCalendars } from './sheetCalendars';
import type { SheetDirectory } from './sheetFile';
import { readTableSheet, type TableContext, type TableTrip } from './tableSheet';

const TABLES_DIRECTORY = 'tables';

const SHEET_FILES = [ISLAND_FILE, STOPS_FILE, ROUTES_FILE, PLACES_FILE, PERIODS_FILE, HOLIDAYS_FILE];

function isSheetName(name: string): boolean {
  return !isHiddenFile(name) && /\.csv$/i.test(name);
}

/** Ids such as "2-0-1000" name the line, the direction and the start, and do not depend on file names. */
function assignTripIds(trips: TableTrip[]): SourceTrip[] {
  const countByBaseId = new Map<string, number>();
  return trips.map((trip) => {
    const startMinutes = Math.floor((trip.calls[0].departureSeconds ?? 0) / 60);
    const baseId = `${trip.routeId}-${trip.directionId}-${formatServiceTime(startMinutes).replace(':', '')}`;
    const count = (countByBaseId.get(baseId) ?? 0) + 1;
    countByBaseId.set(baseId, count);
    return { ...trip, id: count === 1 ? baseId : `${baseId}.${count}` };
  });
}

/** Any other file or directory may hold trips, so it is an error unless it is the original of a table. */
async function listTableNames(directory: SheetDirectory, fileNames: string[]): Promise<string[]> {
  const names = fileNames.includes(TABLES_DIRECTORY)
    ? await readdir(join(directory.path, TABLES_DIRECTORY))
    : [];
  const tableNames = names.filter(isSheetName).sort();
  const tableStems = new Set(tableNames.map((name) => parse(name).name));
  for (const name of names.sort()) {
    if (isHiddenFile(name) || (parse(name).ext !== '' && tableStems.has(parse(name).name))) continue;
    const message = `Only .csv files are read; save it as CSV in ${TABLES_DIRECTORY}/, or move it out`;
    directory.diagnostics.addError({ file: `${TABLES_DIRECTORY}/${name}` }, message);
  }
  if (tableNames.length === 0) {
    directory.diagnostics.addError(
      { file: TABLES_DIRECTORY },
      'Expected a directory with at least one .csv table',
    );
  }
  return tableNames;
}

async function readTables(context: TableContext, tableNames: string[]): Promise<SourceTrip[]> {
  const tables: TableTrip[][] = [];
  let callCount = 0;
  for (const name of tableNames) {
    const file = `${TABLES_DIRECTORY}/${name}`;
    const trips = await readTableSheet(file, context);
    callCount += trips.reduce((sum, trip) => sum + trip.calls.length, 0);
    checkStopTimeCount(callCount, { file });
    tables.push(trips);
  }
  return assignTripIds(tables.flat());
}

/** Reads an island's sheets. Returns null when a required one is unreadable, after checking the others. */
export async function readSheets(directory: SheetDirectory): Promise<SourceTimetable | null> {
  const fileNames = (await readdir(directory.path)).sort();
  for (const file of fileNames.filter((name) => isSheetName(name) && !SHEET_FILES.includes(name))) {
    const message = `Unknown sheet; expected ${SHEET_FILES.join(', ')} or a file in ${TABLES_DIRECTORY}/`;
    directory.diagnostics.addError({ file }, message);
  }
  const otherNames = fileNames.filter((name) => !isSheetName(name) || SHEET_FILES.includes(name));
  reportMisnamedFiles(otherNames, SHEET_FILES, directory.diagnostics);

  const metadata = await readIslandSheet(directory, { isWindowRequired: true });
  const { stops, findStops } = await readStopsSheet(directory);
  const routes = await readRoutesSheet(directory);
  const places = fileNames.includes(PLACES_FILE) ? await readPlacesSheet(directory, findStops) : [];
  const periodRanges = fileNames.includes(PERIODS_FILE) ? await readPeriodsSheet(directory) : [];
  const holidays = fileNames.includes(HOLIDAYS_FILE) ? await readHolidaysSheet(directory) : [];

  const { validFrom, validTo } = metadata ?? {};
  const islandWindow = validFrom && validTo ? { validFrom, validTo } : null;
  if (islandWindow) verifyCalendarSheets(islandWindow, periodRanges, holidays, directory.diagnostics);
  const calendars = new SheetCalendars(islandWindow, periodRanges, holidays);
  const routeIds = routes && new Set(routes.map((route) => route.id));
  const daysFormat = createDaysFormat(new Set(periodRanges.map((range) => range.name)));
  const tableNames = await listTableNames(directory, fileNames);
  const trips = await readTables({ directory, routeIds, findStops, daysFormat, calendars }, tableNames);

  // A misspelt name would silently take one date range out of its period. After an error, a table can be unread.
  if (!directory.diagnostics.hasErrors()) {
    for (const { name, location } of calendars.listUnusedPeriodRanges()) {
      directory.diagnostics.addError(
        location,
        'No trip uses this period; correct its name or delete it',
        name,
      );
    }
  }

  if (!metadata || !stops || !routes) return null;
  return { metadata, stops, places, routes, trips, calendars: calendars.listCalendars(), holidays };
}
