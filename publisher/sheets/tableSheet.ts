import { normalizeName } from '../../lib/search/tokenize';
import type { ValidityWindow } from '../../lib/timetable/calendar';
import { checkStopTimeCount } from '../limits';
import type { CsvRow } from '../source/csv';
import { SourceError, type Diagnostics } from '../source/diagnostics';
import type { SourceTrip } from '../source/sourceModel';
import { createKeywordFormat, DATE_FORMAT, TEXT_FORMAT, toSlug, type CellFormat } from './cellValues';
import { formatDaysRule, type DaysRule } from './daysCell';
import type { SheetCalendars } from './sheetCalendars';
import { listFilledCells, readSheet, type Sheet, type SheetDirectory } from './sheetFile';
import { readFieldRecord } from './sheetRecord';
import type { FindStops } from './stopLookup';
import { formatColumnLetters, isAfterMidnight, readTripColumn, type StopRow } from './tripColumn';

export interface TableContext {
  directory: SheetDirectory;
  /** Null when routes.csv is unreadable, and references to it cannot be checked. */
  routeIds: ReadonlySet<string> | null;
  findStops: FindStops;
  daysFormat: CellFormat<DaysRule>;
  calendars: SheetCalendars;
}

export type TableTrip = Omit<SourceTrip, 'id'>;

/** A short row stands for blanks, so a small file can describe a very large table. */
const MAX_CELL_COUNT = 2_000_000;

const FIELD_NAMES = ['line', 'direction', 'valid from', 'valid to'] as const;
const DIRECTION_FORMAT = createKeywordFormat(['outbound', 'inbound']);

function hasLabel(cells: string[], label: string): boolean {
  return normalizeName(cells.find((cell) => cell !== '') ?? '') === label;
}

function readTableFields(
  rows: CsvRow[],
  file: string,
  { routeIds, directory: { diagnostics } }: TableContext,
) {
  const record = readFieldRecord(rows, file, FIELD_NAMES, diagnostics);
  const line = record.getRequired('line', TEXT_FORMAT);
  const routeId = toSlug(line ?? '');
  if (line !== undefined && routeIds?.has(routeId) === false) {
    diagnostics.addError(record.getLocation('line'), 'The line is not in routes.csv', line);
  }
  const directionId: 0 | 1 = record.getRequired('direction', DIRECTION_FORMAT) === 'inbound' ? 1 : 0;
  const tableWindow: Partial<ValidityWindow> = {
    validFrom: record.getOptional('valid from', DATE_FORMAT),
    validTo: record.getOptional('valid to', DATE_FORMAT),
  };
  const { validFrom, validTo } = tableWindow;
  if (validFrom && validTo && validTo < validFrom) {
    const message = '"valid to" is before "valid from"';
    diagnostics.addError(record.getLocation('valid to'), message, `${validFrom} to ${validTo}`);
  }
  return { routeId, directionId, tableWindow };
}

/** A date above a later trip looks as if it limited that trip alone. */
function checkWindowRows(rows: CsvRow[], daysRow: CsvRow, file: string, diagnostics: Diagnostics): void {
  const [, , secondTripIndex = Infinity] = daysRow.cells.flatMap((cell, index) => (cell === '' ? [] : index));
  for (const { cells, line } of rows) {
    if (!hasLabel(cells, 'valid from') && !hasLabel(cells, 'valid to')) continue;
    const date = cells.find((cell, index) => cell !== '' && index >= secondTripIndex);
    const message =
      'The date applies to the whole table; put it beside its label, or give the trip its own table';
    if (date !== undefined) diagnostics.addError({ file, line }, message, date);
  }
}

function readStopRows(
  { file, rows, headerIndex }: Sheet,
  labelIndex: number,
  context: TableContext,
): StopRow[] {
  const { diagnostics } = context.directory;
  return rows.slice(headerIndex + 1).map(({ cells, line }) => {
    const reference = cells[labelIndex] ?? '';
    const stops = context.findStops(reference);
    if (stops?.length === 0) diagnostics.addError({ file, line }, 'The stop is not in stops.csv', reference);
    if (stops && stops.length > 1) {
      const stopIds = stops.map((stop) => stop.id).join(', ');
      diagnostics.addError({ file, line }, `Several stops match; use one of the ids ${stopIds}`, reference);
    }
    return { stopId: stops?.length === 1 ? stops[0].id : null, cells, line };
  });
}

function checkColumnsHaveDays(rows: CsvRow[], daysRow: CsvRow, file: string, diagnostics: Diagnostics): void {
  const reportedIndexes = new Set<number>();
  for (const { cells, line } of rows) {
    cells.forEach((cell, index) => {
      if (cell === '' || daysRow.cells[index] || reportedIndexes.has(index)) return;
      reportedIndexes.add(index);
      diagnostics.addError({ file, line }, `Column ${formatColumnLetters(index)} has no "Days" cell`, cell);
    });
  }
}

/** Reads the trips of one printed table. Throws a `SourceError` when they exceed a limit. */
export async function readTableSheet(file: string, context: TableContext): Promise<TableTrip[]> {
  const { diagnostics } = context.directory;
  const sheet = await readSheet(context.directory, file, {
    description: 'a row that starts with "Days" and has one cell per trip',
    matches: (cells) => hasLabel(cells, 'days') && cells.filter((cell) => cell !== '').length > 1,
  });
  if (!sheet) return [];

  const daysRow = sheet.rows[sheet.headerIndex];
  const cellCount = daysRow.cells.length * sheet.rows.length;
  if (cellCount > MAX_CELL_COUNT) {
    throw new SourceError(
      { file },
      `The table exceeds the limit of ${MAX_CELL_COUNT} cells`,
      String(cellCount),
    );
  }
  const labelIndex = daysRow.cells.indexOf(listFilledCells(daysRow)[0]);
  const upperRows = sheet.rows.slice(0, sheet.headerIndex);
  const headsignRow = upperRows.find((row) => hasLabel(row.cells, 'headsign'));
  const fieldRows = upperRows.filter((row) => row !== headsignRow);
  const { routeId, directionId, tableWindow } = readTableFields(fieldRows, file, context);
  checkWindowRows(fieldRows, daysRow, file, diagnostics);
  const stopRows = readStopRows(sheet, labelIndex, context);
  checkColumnsHaveDays(headsignRow ? [headsignRow, ...stopRows] : stopRows, daysRow, file, diagnostics);

  const location = { file, line: daysRow.line };
  const trips: TableTrip[] = [];
  const previousStartByDays = new Map<string, number>();
  let callCount = 0;
  for (const [columnIndex, daysText] of daysRow.cells.entries()) {
    if (columnIndex === labelIndex || daysText === '') continue;
    const rule = context.daysFormat.parse(daysText);
    if (!rule) diagnostics.addError(location, `Expected ${context.daysFormat.expectation}`, daysText);
    const calls = readTripColumn(stopRows, columnIndex, location, diagnostics);
    if (!rule || !calls) continue;
    callCount += calls.length;
    checkStopTimeCount(callCount, location);

    const startSeconds = calls[0].departureSeconds ?? Infinity;
    if (isAfterMidnight(previousStartByDays.get(formatDaysRule(rule)) ?? 0, startSeconds)) {
      diagnostics.addError(
        { file, line: calls[0].line },
        'Ambiguous start after an evening trip; add 24 hours for the same night, or move the column first',
        stopRows.find((row) => row.line === calls[0].line)?.cells[columnIndex],
      );
    }
    previousStartByDays.set(formatDaysRule(rule), calls[0].departureSeconds ?? 0);

    const headsign = headsignRow?.cells[columnIndex] ?? '';
    trips.push({
      routeId,
      directionId,
      calendarId: context.calendars.registerCalendar(rule, tableWindow, location),
      headsign: normalizeName(headsign) === '' ? null : headsign,
      calls,
      callsFile: file,
      location,
    });
  }
  return trips;
}
