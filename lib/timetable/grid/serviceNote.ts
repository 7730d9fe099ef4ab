import { ISO_WEEKDAYS, type ServiceDate } from '../calendar';
import type { CalendarDay, DateRange } from './timetablePeriod';

/** The days on which a trip runs, when that is not every ordinary date of its day type. */
export interface ServiceNote {
  /** ISO weekdays. Empty when the weekday is no restriction. */
  weekdays: number[];
  /** When not empty, the trip runs only in these ranges. */
  onlyRanges: DateRange[];
  firstDate: ServiceDate | null;
  lastDate: ServiceDate | null;
  excludedRanges: DateRange[];
  /** Dates on other weekdays than `weekdays`. */
  additionalDates: ServiceDate[];
}

const UNRESTRICTED: ServiceNote = {
  weekdays: [],
  onlyRanges: [],
  firstDate: null,
  lastDate: null,
  excludedRanges: [],
  additionalDates: [],
};

/** Groups the neighbours in `days` that satisfy `isIncluded`, so a range can span weekends and holidays. */
function listRanges(days: readonly CalendarDay[], isIncluded: (day: CalendarDay) => boolean): DateRange[] {
  const ranges: DateRange[] = [];
  days.forEach((day, dayIndex) => {
    if (!isIncluded(day)) return;
    if (dayIndex > 0 && isIncluded(days[dayIndex - 1])) ranges[ranges.length - 1].endDate = day.date;
    else ranges.push({ startDate: day.date, endDate: day.date });
  });
  return ranges;
}

/** A weekday is regular when the trip runs on it at least half as often as on its most frequent weekday. */
function listRegularWeekdays(operatingDays: readonly CalendarDay[]): number[] {
  const counts = ISO_WEEKDAYS.map((weekday) => operatingDays.filter((day) => day.weekday === weekday).length);
  const maxCount = Math.max(...counts);
  return ISO_WEEKDAYS.filter((_, weekdayIndex) => counts[weekdayIndex] * 2 >= maxCount);
}

/**
 * Describes `operatingDates` (ascending) relative to `ordinaryDays`. It reads only the dates, so a weekday
 * rule and an equal list of exceptions give the same note. Returns null when no ordinary day is missing.
 */
export function deriveServiceNote(
  operatingDates: readonly ServiceDate[],
  ordinaryDays: readonly CalendarDay[],
): ServiceNote | null {
  const operatingDateSet = new Set(operatingDates);
  const isOperating = ({ date }: CalendarDay) => operatingDateSet.has(date);
  const operatingDays = ordinaryDays.filter(isOperating);
  if (operatingDays.length === 0) {
    return {
      ...UNRESTRICTED,
      onlyRanges: operatingDates.map((date) => ({ startDate: date, endDate: date })),
    };
  }
  if (operatingDays.length === ordinaryDays.length) return null;

  const regularWeekdays = listRegularWeekdays(operatingDays);
  const isRegular = ({ weekday }: CalendarDay) => regularWeekdays.includes(weekday);
  // The weekdays are worth naming only when they shorten the list of dates.
  const regularDays = ordinaryDays.filter(isRegular);
  const irregularDays = operatingDays.filter((day) => !isRegular(day));
  const namesWeekdays =
    listRanges(regularDays, isOperating).length + irregularDays.length <
    listRanges(ordinaryDays, isOperating).length;

  const candidateDays = namesWeekdays ? regularDays : ordinaryDays;
  const operatingRanges = listRanges(candidateDays, isOperating);
  const { startDate } = operatingRanges[0];
  const { endDate } = operatingRanges[operatingRanges.length - 1];
  const firstDate = startDate === candidateDays[0].date ? null : startDate;
  const lastDate = endDate === candidateDays[candidateDays.length - 1].date ? null : endDate;
  const weekdayNote = namesWeekdays
    ? { ...UNRESTRICTED, weekdays: regularWeekdays, additionalDates: irregularDays.map(({ date }) => date) }
    : UNRESTRICTED;

  const spannedDays = candidateDays.filter(({ date }) => startDate <= date && date <= endDate);
  const runsOnMostDays = spannedDays.filter(isOperating).length * 2 > spannedDays.length;
  const isOneBoundedRange = operatingRanges.length === 1 && firstDate !== null && lastDate !== null;
  if (!runsOnMostDays || isOneBoundedRange || startDate === endDate) {
    return { ...weekdayNote, onlyRanges: operatingRanges };
  }
  return {
    ...weekdayNote,
    firstDate,
    lastDate,
    excludedRanges: listRanges(spannedDays, (day) => !isOperating(day)),
  };
}
