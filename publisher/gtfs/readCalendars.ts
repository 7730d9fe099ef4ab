import { indexById } from '../collections';
import type { SourceCalendar } from '../source/sourceModel';
import type { FeedReader } from './feedReader';
import { CALENDAR_DATES_TABLE, CALENDAR_TABLE } from './tableSchemas';

/** In ISO order: the index plus 1 is the ISO weekday. */
const WEEKDAY_COLUMNS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

async function readWeeklyCalendars(reader: FeedReader): Promise<SourceCalendar[]> {
  const calendars: SourceCalendar[] = [];
  for (const record of await reader.listRecords(CALENDAR_TABLE)) {
    const { service_id: id, start_date: startDate, end_date: endDate, location } = record;
    if (endDate < startDate) {
      reader.diagnostics.addError(location, 'end_date is before start_date', `${startDate} to ${endDate}`);
      reader.rejectId('service_id', id);
      continue;
    }
    const weekdays = WEEKDAY_COLUMNS.flatMap((column, index) => (record[column] === '1' ? [index + 1] : []));
    calendars.push({
      id,
      location,
      // Some exporters write a row of zeros for a service that calendar_dates.txt defines.
      weeklyPattern: weekdays.length === 0 ? null : { weekdays, startDate, endDate },
      addedDates: [],
      removedDates: [],
    });
  }
  return calendars;
}

/** Merges calendar.txt and calendar_dates.txt. Either can define a service alone. */
export async function readCalendars(reader: FeedReader): Promise<SourceCalendar[]> {
  const calendars = await readWeeklyCalendars(reader);
  const weeklyCalendarCount = calendars.length;
  const calendarById = indexById(calendars);
  const exceptionTypes = new Map<string, string>();

  await reader.forEachRecord(CALENDAR_DATES_TABLE, ({ service_id: id, date, exception_type: type }, line) => {
    const location = { file: CALENDAR_DATES_TABLE.file, line };
    const exceptionKey = `${id} ${date}`;
    if (exceptionTypes.has(exceptionKey)) {
      if (exceptionTypes.get(exceptionKey) !== type) {
        reader.diagnostics.addError(
          location,
          'A service is both added and removed on one date',
          exceptionKey,
        );
      }
      return;
    }
    exceptionTypes.set(exceptionKey, type);

    let calendar = calendarById.get(id);
    if (!calendar) {
      calendar = { id, location, weeklyPattern: null, addedDates: [], removedDates: [] };
      calendarById.set(id, calendar);
      calendars.push(calendar);
    }
    (type === '1' ? calendar.addedDates : calendar.removedDates).push(date);
  });

  for (const { id, addedDates, location } of calendars.slice(weeklyCalendarCount)) {
    if (addedDates.length > 0 || reader.isIdRejected('service_id', id)) continue;
    reader.diagnostics.addWarning(
      location,
      'Dates are removed from a service that is not in calendar.txt',
      id,
    );
  }
  return calendars;
}
