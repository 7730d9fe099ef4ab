import { enGB } from 'date-fns/locale/en-GB';

import type { ManifestEntry } from '../../lib/datasets/manifestSchema';
import {
  addServiceDays,
  countDaysBetween,
  formatServiceDate,
  getIsoWeekday,
  getValidityStatus,
  isWithinValidity,
  listServiceDates,
  type ServiceDate,
  type ValidityWindow,
} from '../../lib/timetable/calendar';
import type { Dataset } from '../../lib/timetable/datasetSchema';
import { isServiceActive } from '../../lib/timetable/serviceCalendar';
import { groupBy } from '../collections';
import { listCheckedDates } from '../compile/activeDates';
import { SourceError, type Diagnostics } from '../source/diagnostics';
import type { SourceLocation, SourceMetadata } from '../source/sourceModel';

const DAYS_PER_WEEK = 7;

export function formatWindow({ validFrom, validTo }: ValidityWindow): string {
  return `${validFrom} to ${validTo}`;
}

export function verifyExpiry(
  window: ValidityWindow,
  { location }: SourceMetadata,
  today: ServiceDate,
  diagnostics: Diagnostics,
): void {
  const status = getValidityStatus(today, window);
  if (status === 'expired')
    diagnostics.addWarning(location, 'The validity window has expired', window.validTo);
  if (status === 'endingSoon')
    diagnostics.addWarning(location, 'The validity window ends soon', window.validTo);
}

/** An update must not take away today's times, nor replace real times by invented ones. */
export function verifyReplacement(
  window: ValidityWindow,
  { location, provenance }: SourceMetadata,
  publishedEntry: ManifestEntry,
  today: ServiceDate,
  diagnostics: Diagnostics,
): void {
  if (isWithinValidity(today, publishedEntry) && !isWithinValidity(today, window)) {
    diagnostics.addError(
      location,
      `The published version is valid today (${today}) and this one is not; include the current timetable period`,
      formatWindow(window),
    );
  }
  if (provenance.isSample && !publishedEntry.isSample) {
    const message = 'A sample cannot replace the published real timetable';
    diagnostics.addError({ file: location.file }, message, publishedEntry.datasetVersion);
  }
}

/**
 * Catches a source whose window still covers today, but whose current timetable period has been deleted. Today
 * can be a day without buses, so the test is on the published version's next date with service.
 */
export function verifyCurrentPeriodKept(
  dataset: Dataset,
  publishedDataset: Dataset,
  today: ServiceDate,
  location: SourceLocation,
): void {
  const hasService = ({ island, services }: Dataset, date: ServiceDate) =>
    isWithinValidity(date, island) && services.some((service) => isServiceActive(service, date));
  const weekDates = listServiceDates(today, addServiceDays(today, DAYS_PER_WEEK - 1));
  const nextDate = weekDates.find((date) => hasService(publishedDataset, date));
  if (nextDate === undefined || !isWithinValidity(nextDate, dataset.island)) return;

  const hasPeriod = dataset.services.some(
    ({ startDate, endDate }) => startDate <= nextDate && nextDate <= endDate,
  );
  if (hasPeriod || hasService(dataset, nextDate)) return;
  const message =
    'The published version has trips on a date for which this one has no timetable; include the current timetable period';
  throw new SourceError(location, message, nextDate);
}

function formatDateRanges(dates: ServiceDate[]): string[] {
  const ranges: ValidityWindow[] = [];
  for (const date of dates) {
    const lastRange = ranges.at(-1);
    if (lastRange && countDaysBetween(lastRange.validTo, date) === 1) lastRange.validTo = date;
    else ranges.push({ validFrom: date, validTo: date });
  }
  return ranges.map((range) => (range.validFrom === range.validTo ? range.validFrom : formatWindow(range)));
}

/** Warns once for each weekday that never has service, and once for each other run of dates without it. */
export function verifyServiceCoverage(
  { island, services }: Dataset,
  { location: { file } }: SourceMetadata,
  diagnostics: Diagnostics,
): void {
  const dates = listCheckedDates(island);
  const unservedDates = new Set(
    dates.filter((date) => !services.some((service) => isServiceActive(service, date))),
  );
  for (const weekdayDates of groupBy(dates, getIsoWeekday).values()) {
    if (!weekdayDates.every((date) => unservedDates.has(date))) continue;
    weekdayDates.forEach((date) => unservedDates.delete(date));
    diagnostics.addWarning({ file }, 'No service on any', formatServiceDate(weekdayDates[0], 'EEEE', enGB));
  }

  const holidayNameByDate = new Map(
    services.flatMap(({ exceptions }) => exceptions.map(({ date, label }) => [date, label] as const)),
  );
  for (const range of formatDateRanges([...unservedDates])) {
    const holidayName = holidayNameByDate.get(range);
    if (holidayName) diagnostics.addNote({ file }, 'No service on a holiday', `${range} ${holidayName}`);
    else diagnostics.addWarning({ file }, 'No service on', range);
  }
}
