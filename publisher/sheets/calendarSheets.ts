import type { ServiceDate } from '../../lib/timetable/calendar';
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
