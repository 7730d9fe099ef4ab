import {
  addServiceDays,
  countDaysBetween,
  getIsoWeekday,
  isWithinValidity,
  type ServiceDate,
  type ValidityWindow,
} from '../../lib/timetable/calendar';
import { groupBy } from '../collections';
import type { SourceCalendar, WeeklyPattern } from '../source/sourceModel';

/** A calendar inside a window, with only the exceptions that change a date, in ascending order. */
export interface ActiveCalendar {
  pattern: WeeklyPattern;
  addedDates: ServiceDate[];
  removedDates: ServiceDate[];
  firstDate: ServiceDate;
  lastDate: ServiceDate;
}

function matchesPattern(date: ServiceDate, { weekdays, startDate, endDate }: WeeklyPattern): boolean {
  return startDate <= date && date <= endDate && weekdays.includes(getIsoWeekday(date));
}

/**
 * Gives a calendar that only lists dates the weekdays on which it runs in most weeks, so that a Sunday service
 * with a few weekday holidays keeps its day type. `dates` is sorted and not empty.
 */
function inferPattern(dates: ServiceDate[]): Pick<ActiveCalendar, 'pattern' | 'removedDates'> {
  const startDate = dates[0];
  const endDate = dates[dates.length - 1];
  const weekdays: number[] = [];
  const removedDates: ServiceDate[] = [];
  for (const [weekday, weekdayDates] of groupBy(dates, getIsoWeekday)) {
    const firstOffset = (weekday - getIsoWeekday(startDate) + 7) % 7;
    const weekCount = Math.floor((countDaysBetween(startDate, endDate) - firstOffset) / 7) + 1;
    if (weekdayDates.length * 2 <= weekCount) continue;
    weekdays.push(weekday);
    const listedDates = new Set(weekdayDates);
    for (let weekIndex = 0; weekIndex < weekCount; weekIndex++) {
      const date = addServiceDays(startDate, firstOffset + weekIndex * 7);
      if (!listedDates.has(date)) removedDates.push(date);
    }
  }
  return { pattern: { weekdays: weekdays.sort(), startDate, endDate }, removedDates };
}

/** Scans from one end of `pattern`, so the cost is bounded by the removed dates and not by the range. */
function findPatternDate(pattern: WeeklyPattern, removedDates: Set<ServiceDate>, step: 1 | -1) {
  if (pattern.weekdays.length === 0) return undefined;
  const dayCount = countDaysBetween(pattern.startDate, pattern.endDate) + 1;
  for (let offset = 0; offset < dayCount; offset++) {
    const date = addServiceDays(step === 1 ? pattern.startDate : pattern.endDate, offset * step);
    if (matchesPattern(date, pattern) && !removedDates.has(date)) return date;
  }
  return undefined;
}

function clipPattern(
  { weekdays, startDate, endDate }: WeeklyPattern,
  { validFrom, validTo }: ValidityWindow,
) {
  const pattern = {
    weekdays: [...new Set(weekdays)].sort(),
    startDate: startDate > validFrom ? startDate : validFrom,
    endDate: endDate < validTo ? endDate : validTo,
  };
  return pattern.startDate <= pattern.endDate ? pattern : null;
}

/** Returns null when `calendar` has no active date in `window`. */
export function resolveCalendar(calendar: SourceCalendar, window: ValidityWindow): ActiveCalendar | null {
  const listedDates = [...new Set(calendar.addedDates)]
    .filter((date) => isWithinValidity(date, window))
    .sort();
  const statedPattern = calendar.weeklyPattern && clipPattern(calendar.weeklyPattern, window);
  if (!statedPattern && listedDates.length === 0) return null;

  const { pattern, removedDates } = statedPattern
    ? { pattern: statedPattern, removedDates: calendar.removedDates }
    : inferPattern(listedDates);
  const effectiveRemovals = new Set(removedDates.filter((date) => matchesPattern(date, pattern)));
  const addedDates = listedDates.filter((date) => !matchesPattern(date, pattern));
  const patternEnds = ([1, -1] as const).flatMap(
    (step) => findPatternDate(pattern, effectiveRemovals, step) ?? [],
  );
  const boundaryDates = [...patternEnds, ...addedDates].sort();
  if (boundaryDates.length === 0) return null;
  return {
    pattern,
    addedDates,
    removedDates: [...effectiveRemovals].sort(),
    firstDate: boundaryDates[0],
    lastDate: boundaryDates[boundaryDates.length - 1],
  };
}
