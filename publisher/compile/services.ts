import { getDayType, getWeekdayDayType, type ServiceDate } from '../../lib/timetable/calendar';
import { DAY_TYPES, type DayType, type Service } from '../../lib/timetable/datasetSchema';
import type { ActiveCalendar } from './activeCalendar';

const WEEKDAY_COUNT_BY_DAY_TYPE: Record<DayType, number> = { weekday: 5, saturday: 1, sunday: 1 };

/**
 * An added date joins the service of its own day type when the calendar has one. Otherwise it joins the one
 * nearest the end of the week, so a Sunday service added on a Tuesday remains a Sunday service.
 */
function selectDayType(date: ServiceDate, patternDayTypes: DayType[], isHoliday: boolean): DayType {
  const ownDayType = getDayType(date);
  if (patternDayTypes.includes(ownDayType)) return ownDayType;
  return patternDayTypes.at(-1) ?? (isHoliday ? 'sunday' : ownDayType);
}

/** Splits a calendar into one service per day type. Exactly one of them is active on each of its dates. */
export function splitIntoServices(
  calendarId: string,
  { pattern, addedDates, removedDates }: ActiveCalendar,
  holidayNameByDate: ReadonlyMap<ServiceDate, string>,
): Service[] {
  const patternDayTypes = [...new Set(pattern.weekdays.map(getWeekdayDayType))];
  return DAY_TYPES.flatMap((dayType) => {
    const weekdays = pattern.weekdays.filter((weekday) => getWeekdayDayType(weekday) === dayType);
    const additions = addedDates
      .filter((date) => selectDayType(date, patternDayTypes, holidayNameByDate.has(date)) === dayType)
      .map((date) => ({ date, added: true }));
    if (weekdays.length === 0 && additions.length === 0) return [];

    const removals = removedDates
      .filter((date) => getDayType(date) === dayType)
      .map((date) => ({ date, added: false }));
    return {
      id: `${calendarId}:${dayType}`,
      dayType,
      operatingWeekdays: weekdays.length === WEEKDAY_COUNT_BY_DAY_TYPE[dayType] ? undefined : weekdays,
      startDate: pattern.startDate,
      endDate: pattern.endDate,
      exceptions: [...additions, ...removals]
        .sort((a, b) => (a.date < b.date ? -1 : 1))
        .map((exception) => ({ ...exception, label: holidayNameByDate.get(exception.date) })),
    };
  });
}
