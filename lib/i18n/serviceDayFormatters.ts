import type { TFunction } from 'i18next';

import { addServiceDays, ISO_WEEKDAYS, type ServiceDate } from '../timetable/calendar';
import type { ServiceNote } from '../timetable/grid/serviceNote';
import type { DateRange } from '../timetable/grid/timetablePeriod';
import type { Formatters } from './formatters';

export interface ServiceDayOptions {
  t: TFunction;
  formatDate: Formatters['formatDate'];
  /** Spells out weekdays and ranges, for screen readers. */
  isSpoken?: boolean;
}

/** Any Monday serves to look up weekday names. */
const REFERENCE_MONDAY = '2024-01-01';
const NO_BREAK_SPACE = '\u00a0';
const MIN_WEEKDAY_RANGE_LENGTH = 3;

function formatList(items: string[], { t }: ServiceDayOptions): string {
  if (items.length === 1) return items[0];
  return t('routes.days.list', { items: items.slice(0, -1).join(', '), lastItem: items[items.length - 1] });
}

function formatRange(start: string, end: string, { t, isSpoken }: ServiceDayOptions): string {
  return isSpoken ? t('routes.days.spokenRange', { start, end }) : `${start}–${end}`;
}

function formatWeekdayList(weekdays: number[], options: ServiceDayOptions): string {
  const style = options.isSpoken ? 'weekday' : 'weekdayShort';
  const names = weekdays.map((weekday) =>
    options.formatDate(addServiceDays(REFERENCE_MONDAY, weekday - 1), style),
  );
  const isConsecutive = weekdays[weekdays.length - 1] - weekdays[0] === weekdays.length - 1;
  return isConsecutive && weekdays.length >= MIN_WEEKDAY_RANGE_LENGTH
    ? formatRange(names[0], names[names.length - 1], options)
    : formatList(names, options);
}

function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Every day", "Mon–Sat" or "Tue and Thu". `weekdays` are ascending ISO weekdays. */
export function formatServiceWeekdays(weekdays: number[], options: ServiceDayOptions): string {
  if (weekdays.length === 0) return options.t('routes.days.holidaysOnly');
  if (weekdays.length === ISO_WEEKDAYS.length) return options.t('routes.days.everyDay');
  return capitalizeFirstLetter(formatWeekdayList(weekdays, options));
}

/** "Mon, Tue, Wed and Fri only; not 8–10 Feb". A date outside the year of `today` has its year. */
export function formatServiceNote(note: ServiceNote, today: ServiceDate, options: ServiceDayOptions): string {
  const { t, formatDate } = options;
  const formatDay = (date: ServiceDate) =>
    formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'withYear').replace(
      / /g,
      NO_BREAK_SPACE,
    );

  function formatDateRange({ startDate, endDate }: DateRange): string {
    if (startDate === endDate) return formatDay(startDate);
    const isWithinMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
    const start = isWithinMonth
      ? t('routes.days.sameMonthStart', { day: formatDate(startDate, 'dayOfMonth') })
      : formatDay(startDate);
    return formatRange(start, formatDay(endDate), options);
  }

  const { weekdays, onlyRanges, firstDate, lastDate, excludedRanges, additionalDates } = note;
  const clauses = [
    weekdays.length > 0 && t('routes.days.onlyWeekdays', { weekdays: formatWeekdayList(weekdays, options) }),
    onlyRanges.length > 0 &&
      t('routes.days.onlyDates', { dates: formatList(onlyRanges.map(formatDateRange), options) }),
    firstDate && t('routes.days.from', { date: formatDay(firstDate) }),
    lastDate && t('routes.days.until', { date: formatDay(lastDate) }),
    excludedRanges.length > 0 &&
      t('routes.days.except', { dates: excludedRanges.map(formatDateRange).join(', ') }),
    additionalDates.length > 0 &&
      t('routes.days.also', { dates: formatList(additionalDates.map(formatDay), options) }),
  ];
  return capitalizeFirstLetter(clauses.filter(Boolean).join('; '));
}
