import type { ValidityWindow } from '../../lib/timetable/calendar';
import type { Diagnostics } from '../source/diagnostics';
import type { SourceTimetable } from '../source/sourceModel';
import { resolveCalendar } from './activeCalendar';

const UNBOUNDED_WINDOW: ValidityWindow = { validFrom: '1900-01-01', validTo: '9999-12-31' };

/** Completes the stated window with the first and last date of any trip. Returns null when it is empty. */
export function resolveValidityWindow(
  source: SourceTimetable,
  diagnostics: Diagnostics,
): ValidityWindow | null {
  const { metadata } = source;
  const { validFrom = UNBOUNDED_WINDOW.validFrom, validTo = UNBOUNDED_WINDOW.validTo } = metadata;
  if (validTo < validFrom) {
    const message = 'The validity window is empty: it ends before it starts';
    diagnostics.addError(metadata.location, message, `${validFrom} to ${validTo}`);
    return null;
  }

  const usedCalendarIds = new Set(
    source.trips.filter((trip) => trip.calls.length > 1).map((trip) => trip.calendarId),
  );
  const boundaryDates = source.calendars
    .filter((calendar) => usedCalendarIds.has(calendar.id))
    .flatMap((calendar) => resolveCalendar(calendar, { validFrom, validTo }) ?? [])
    .flatMap(({ firstDate, lastDate }) => [firstDate, lastDate])
    .sort();
  if (boundaryDates.length > 0) {
    return {
      validFrom: metadata.validFrom ?? boundaryDates[0],
      validTo: metadata.validTo ?? boundaryDates[boundaryDates.length - 1],
    };
  }
  // After another error, the trips can be missing only because they were rejected.
  if (!diagnostics.hasErrors()) {
    const statedWindow = metadata.validFrom && metadata.validTo && `${validFrom} to ${validTo}`;
    diagnostics.addError(metadata.location, 'The validity window is empty: no trip runs in it', statedWindow);
  }
  return null;
}
