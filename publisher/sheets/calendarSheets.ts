import { countDaysBetween, type ServiceDate, type ValidityWindow } from '../../lib/timetable/calendar';
import type { Diagnostics } from '../source/diagnostics';
import type { SourceHoliday, SourceLocation } from '../source/sourceModel';
import { createKeywordFormat, DATE_FORMAT, TEXT_FORMAT } from './cellValues';
import { PERIOD_NAME_FORMAT } from './daysCell';
import type { SheetDirectory } from './sheetFile';
import { readColumnRecords } from './sheetRecord';

export const PERIODS_FILE = 'periods.csv';
export const HOLIDAYS_FILE = 'holidays.csv';

/** One inclusive date range of the period `name`. */
export interface PeriodRange {
  name: string;
  startDate: ServiceDate;
  endDate: ServiceDate;
  location: SourceLocation;
}

export interface SheetHoliday extends SourceHoliday {
  /** False when not even the trips marked "hol" run. */
  hasService: boolean;
}

/** No two consecutive Portuguese national holidays are further apart. */
const MAX_HOLIDAY_GAP_DAYS = 120;

const SERVICE_FORMAT = createKeywordFormat(['hol', 'none']);

export async function readPeriodsSheet(directory: SheetDirectory): Promise<PeriodRange[]> {
  const records = await readColumnRecords(directory, PERIODS_FILE, {
    required: ['name', 'from', 'to'],
    optional: [],
  });
  return (records ?? []).flatMap((record) => {
    const name = record.getRequired('name', PERIOD_NAME_FORMAT);
    const startDate = record.getRequired('from', DATE_FORMAT);
    const endDate = record.getRequired('to', DATE_FORMAT);
    if (!name || !startDate || !endDate) return [];
    if (endDate < startDate) {
      directory.diagnostics.addError(record.location, '"to" is before "from"', `${startDate} to ${endDate}`);
    }
    return { name, startDate, endDate, location: record.location };
  });
}

export async function readHolidaysSheet(directory: SheetDirectory): Promise<SheetHoliday[]> {
  const records = await readColumnRecords(directory, HOLIDAYS_FILE, {
    required: ['date', 'name'],
    optional: ['service'],
  });
  const holidayByDate = new Map<ServiceDate, SheetHoliday>();
  for (const record of records ?? []) {
    const date = record.getRequired('date', DATE_FORMAT);
    const name = record.getRequired('name', TEXT_FORMAT);
    const hasService = record.getOptional('service', SERVICE_FORMAT) !== 'none';
    if (!date || !name) continue;
    if (holidayByDate.has(date)) {
      directory.diagnostics.addError(record.location, 'Duplicate holiday date', record.getText('date'));
    }
    holidayByDate.set(date, { date, name, hasService });
  }
  return [...holidayByDate.values()];
}

/** Warns about calendar sheets that do not match `window`, as when only island.csv was extended. */
export function verifyCalendarSheets(
  window: ValidityWindow,
  periodRanges: PeriodRange[],
  holidays: SheetHoliday[],
  diagnostics: Diagnostics,
): void {
  for (const { startDate, endDate, location } of periodRanges) {
    if (startDate <= window.validTo && endDate >= window.validFrom) continue;
    diagnostics.addWarning(
      location,
      'The dates are outside the validity window',
      `${startDate} to ${endDate}`,
    );
  }

  const location = { file: HOLIDAYS_FILE };
  const lastHolidayDate = holidays
    .map(({ date }) => date)
    .sort()
    .at(-1);
  if (lastHolidayDate === undefined) {
    diagnostics.addWarning(location, 'No holiday is listed, so every date is ordinary');
  } else if (countDaysBetween(lastHolidayDate, window.validTo) > MAX_HOLIDAY_GAP_DAYS) {
    const message = `The window ends over ${MAX_HOLIDAY_GAP_DAYS} days after the last holiday; extend the holidays and periods`;
    diagnostics.addWarning(location, message, lastHolidayDate);
  }
}
