import { addServiceDays, type AzoresTime, type ServiceDate } from '../calendar';
import { getTimeSource } from '../callTable';
import { getDayOffset, MINUTES_PER_DAY, type ScheduledTime } from '../clockTime';
import type { DayType, Stop } from '../datasetSchema';
import { findRouteSummary } from '../routeSummaries';
import { getActiveServiceIds } from '../serviceCalendar';
import type { Timetable } from '../timetable';
import { buildGridRows } from './gridRows';
import { deriveServiceNote, type ServiceNote } from './serviceNote';
import { findTimetablePeriod, type TimetablePeriod } from './timetablePeriod';

export interface GridQuery {
  routeId: string;
  directionId: 0 | 1;
  dayType: DayType;
  /** Selects the timetable period. Must be inside the validity window. */
  date: ServiceDate;
}

export interface GridFootnote {
  /** "A", "B" and so on, in column order. */
  marker: string;
  note: ServiceNote;
}

/** One trip, or several with the same stops and times on different services. */
export interface GridColumn {
  /** Indexed by row. Null where the trip does not call. */
  times: (ScheduledTime | null)[];
  /** The time of the first call. */
  departure: ScheduledTime;
  headsign: string;
  serviceIds: string[];
  footnote: GridFootnote | null;
}

export interface RouteGrid {
  stops: Stop[];
  /** Empty when the day type has no service. */
  columns: GridColumn[];
  footnotes: GridFootnote[];
  /** The first date on which other trips replace these. */
  nextPeriodStartDate: ServiceDate | null;
}

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** After "Z" come "A2", "B2" and so on. */
function getFootnoteMarker(footnoteIndex: number): string {
  const cycleIndex = Math.floor(footnoteIndex / ALPHABET.length);
  return `${ALPHABET[footnoteIndex % ALPHABET.length]}${cycleIndex === 0 ? '' : cycleIndex + 1}`;
}

function buildColumns(timetable: Timetable, tripIndexes: number[]): Pick<RouteGrid, 'stops' | 'columns'> {
  const { calls, trips } = timetable;
  const { stops, rowIndexesByTrip } = buildGridRows(timetable, tripIndexes);
  const columnByKey = new Map<string, GridColumn>();

  tripIndexes.forEach((tripIndex, position) => {
    const { headsign, serviceId } = trips[tripIndex];
    const rowIndexes = rowIndexesByTrip[position];
    const startRow = calls.tripOffsets[tripIndex];
    const endRow = calls.tripOffsets[tripIndex + 1];
    const key = `${rowIndexes.join()};${calls.departureMinutes.subarray(startRow, endRow).join()}`;
    const equalColumn = columnByKey.get(key);
    if (equalColumn) {
      equalColumn.serviceIds.push(serviceId);
      return;
    }

    const times = new Array<ScheduledTime | null>(stops.length).fill(null);
    for (let row = startRow; row < endRow; row++) {
      const minutes = row === endRow - 1 ? calls.arrivalMinutes[row] : calls.departureMinutes[row];
      times[rowIndexes[row - startRow]] = { minutes, timeSource: getTimeSource(calls, row) };
    }
    const departure = times[rowIndexes[0]]!;
    columnByKey.set(key, { times, departure, headsign, serviceIds: [serviceId], footnote: null });
  });
  return { stops, columns: Array.from(columnByKey.values()) };
}

/**
 * Orders columns as a printed timetable does: a trip that starts midway is placed by the time at which it
 * would have left the first stop, so that times ascend along each row.
 */
function sortColumns(columns: GridColumn[]): GridColumn[] {
  // The minutes from the start of the line to each row, taken from the longest trip that calls there.
  const rowOffsets: (number | undefined)[] = [];
  return columns
    .map((column) => ({ column, callCount: column.times.filter(Boolean).length }))
    .sort((first, second) => second.callCount - first.callCount)
    .map(({ column }) => {
      const { times, departure } = column;
      const knownRowIndex = times.findIndex((time, rowIndex) => time && rowOffsets[rowIndex] !== undefined);
      const startMinutes =
        knownRowIndex === -1 ? departure.minutes : times[knownRowIndex]!.minutes - rowOffsets[knownRowIndex]!;
      times.forEach((time, rowIndex) => {
        if (time) rowOffsets[rowIndex] ??= time.minutes - startMinutes;
      });
      return { column, startMinutes };
    })
    .sort((first, second) => first.startMinutes - second.startMinutes)
    .map(({ column }) => column);
}

/** Sets each column's footnote, and returns the distinct footnotes. */
function assignFootnotes(
  columns: GridColumn[],
  { datesByServiceId, ordinaryDays }: TimetablePeriod,
): GridFootnote[] {
  const footnoteByNote = new Map<string, GridFootnote>();
  const footnoteByServices = new Map<string, GridFootnote | null>();

  function createFootnote(serviceIds: string[]): GridFootnote | null {
    const dates = new Set(serviceIds.flatMap((serviceId) => datesByServiceId.get(serviceId)!));
    const note = deriveServiceNote(Array.from(dates).sort(), ordinaryDays);
    if (!note) return null;
    const key = JSON.stringify(note);
    if (!footnoteByNote.has(key))
      footnoteByNote.set(key, { marker: getFootnoteMarker(footnoteByNote.size), note });
    return footnoteByNote.get(key)!;
  }

  for (const column of columns) {
    const key = JSON.stringify(column.serviceIds);
    if (!footnoteByServices.has(key)) footnoteByServices.set(key, createFootnote(column.serviceIds));
    column.footnote = footnoteByServices.get(key)!;
  }
  return Array.from(footnoteByNote.values());
}

/** Builds the table of one direction and day type. docs/search.md describes its rules. */
export function buildRouteGrid(
  timetable: Timetable,
  { routeId, directionId, dayType, date }: GridQuery,
): RouteGrid {
  const { trips } = timetable;
  const direction = findRouteSummary(timetable, routeId)?.directions.find(
    (candidate) => candidate.directionId === directionId,
  );
  const directionTripIndexes = direction?.tripIndexes ?? [];
  const serviceIds = new Set(directionTripIndexes.map((tripIndex) => trips[tripIndex].serviceId));
  const services = timetable.services.filter(
    (service) => service.dayType === dayType && serviceIds.has(service.id),
  );
  const period = findTimetablePeriod(timetable, { services, dayType, date });

  const tripIndexes = directionTripIndexes.filter((index) =>
    period.datesByServiceId.has(trips[index].serviceId),
  );
  const { stops, columns: unsortedColumns } = buildColumns(timetable, tripIndexes);
  const columns = sortColumns(unsortedColumns);
  const footnotes = assignFootnotes(columns, period);
  return { stops, columns, footnotes, nextPeriodStartDate: period.nextPeriodStartDate };
}

/** Lists the columns of today's service and last night's, each with the current time on its own clock. */
function listActiveColumns(timetable: Timetable, grid: RouteGrid, now: AzoresTime) {
  return [-1, 0].flatMap((dayOffset) => {
    const activeServiceIds = getActiveServiceIds(timetable, addServiceDays(now.date, dayOffset));
    const nowMinutes = now.minutes - dayOffset * MINUTES_PER_DAY;
    return grid.columns
      .map((column, columnIndex) => ({ ...column, columnIndex, nowMinutes }))
      .filter(({ serviceIds }) => serviceIds.some((serviceId) => activeServiceIds.has(serviceId)));
  });
}

/** Returns the column that leaves its first stop next, or null. */
export function findNextColumnIndex(timetable: Timetable, grid: RouteGrid, now: AzoresTime): number | null {
  const [next] = listActiveColumns(timetable, grid, now)
    .map(({ columnIndex, departure, nowMinutes }) => ({
      columnIndex,
      waitMinutes: departure.minutes - nowMinutes,
    }))
    .filter(({ waitMinutes }) => waitMinutes >= 0)
    .sort((first, second) => first.waitMinutes - second.waitMinutes);
  return next?.columnIndex ?? null;
}

/** Lists the columns that have left their first stop and have a call ahead, where they can still be caught. */
export function listRunningColumnIndexes(timetable: Timetable, grid: RouteGrid, now: AzoresTime): number[] {
  return listActiveColumns(timetable, grid, now)
    .filter(
      ({ departure, times, nowMinutes }) =>
        departure.minutes < nowMinutes && times.some((time) => time !== null && time.minutes > nowMinutes),
    )
    .map(({ columnIndex }) => columnIndex);
}

export function hasNightTimes({ columns }: RouteGrid): boolean {
  return columns.some(({ times }) => times.some((time) => time !== null && getDayOffset(time.minutes) > 0));
}
