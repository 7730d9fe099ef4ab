import {
  addServiceDays,
  getDayType,
  getIsoWeekday,
  getWeekdayDayType,
  listServiceDates,
  type ServiceDate,
} from '../calendar';
import type { DayType, Service } from '../datasetSchema';
import { isOrdinaryDate, isServiceActive } from '../serviceCalendar';
import { defineLazyIndex, type Timetable } from '../timetable';

/** Both ends are inclusive. */
export interface DateRange {
  startDate: ServiceDate;
  endDate: ServiceDate;
}

export interface CalendarDay {
  date: ServiceDate;
  weekday: number;
}

export interface TimetablePeriod {
  /** For each service of the period, its remaining dates, ascending. */
  datesByServiceId: ReadonlyMap<string, readonly ServiceDate[]>;
  /** The remaining dates of the day type that are not holidays, up to the next period. */
  ordinaryDays: CalendarDay[];
  nextPeriodStartDate: ServiceDate | null;
}

interface ServiceSpan extends DateRange {
  lastActiveDate: ServiceDate;
}

/** A period spans at least a week, so that a feed with one service per date still has weekly grids. */
const MIN_PERIOD_DAYS = 7;

const getWindowCalendar = defineLazyIndex(({ island }) => ({
  days: listServiceDates(island.validFrom, island.validTo).map((date) => ({
    date,
    weekday: getIsoWeekday(date),
  })),
  ordinaryDaysByDayType: new Map<DayType, CalendarDay[]>(),
  datesByService: new Map<Service, ServiceDate[]>(),
}));

function listOrdinaryDays(timetable: Timetable, dayType: DayType): CalendarDay[] {
  const { days, ordinaryDaysByDayType } = getWindowCalendar(timetable);
  if (!ordinaryDaysByDayType.has(dayType)) {
    const ordinaryDays = days.filter(
      ({ date, weekday }) =>
        getWeekdayDayType(weekday) === dayType && isOrdinaryDate(timetable, date, dayType),
    );
    ordinaryDaysByDayType.set(dayType, ordinaryDays);
  }
  return ordinaryDaysByDayType.get(dayType)!;
}

function listActiveDates(timetable: Timetable, service: Service): ServiceDate[] {
  const { days, datesByService } = getWindowCalendar(timetable);
  if (!datesByService.has(service)) {
    datesByService.set(
      service,
      days.map(({ date }) => date).filter((date) => isServiceActive(service, date)),
    );
  }
  return datesByService.get(service)!;
}

/** Returns the service's date range, widened to its added dates. Null when it never runs in the window. */
function getServiceSpan(timetable: Timetable, service: Service): ServiceSpan | null {
  const dates = listActiveDates(timetable, service);
  if (dates.length === 0) return null;
  const lastActiveDate = dates[dates.length - 1];
  return {
    startDate: dates[0] < service.startDate ? dates[0] : service.startDate,
    endDate: lastActiveDate > service.endDate ? lastActiveDate : service.endDate,
    lastActiveDate,
  };
}

/** Merges overlapping spans into periods, so no service runs across the boundary between two results. */
function mergeSpans(spans: ServiceSpan[]): ServiceSpan[] {
  const periods: ServiceSpan[] = [];
  for (const span of spans.sort((first, second) => (first.startDate < second.startDate ? -1 : 1))) {
    const period: ServiceSpan | undefined = periods[periods.length - 1];
    const joinsPeriod =
      period !== undefined &&
      (span.startDate <= period.endDate || span.endDate < addServiceDays(period.startDate, MIN_PERIOD_DAYS));
    if (joinsPeriod) {
      if (span.endDate > period.endDate) period.endDate = span.endDate;
      if (span.lastActiveDate > period.lastActiveDate) period.lastActiveDate = span.lastActiveDate;
    } else {
      periods.push({ ...span });
    }
  }
  return periods;
}

/**
 * Finds the timetable period of `services`, all of `dayType`, that is in force on `date` or else follows it.
 * It has no service when none of them runs again.
 */
export function findTimetablePeriod(
  timetable: Timetable,
  { services, dayType, date }: { services: readonly Service[]; dayType: DayType; date: ServiceDate },
): TimetablePeriod {
  const serviceSpans = services.flatMap((service) => getServiceSpan(timetable, service) ?? []);
  const [currentPeriod, nextPeriod] = mergeSpans(serviceSpans).filter(
    ({ lastActiveDate }) => lastActiveDate >= date,
  );
  const nextPeriodStartDate = nextPeriod?.startDate ?? null;

  // After its last date, a day type keeps the window's final week: Saturday is not empty on a final Monday.
  const finalWeekStartDate = addServiceDays(timetable.island.validTo, 1 - MIN_PERIOD_DAYS);
  const startDate = currentPeriod ? date : finalWeekStartDate;
  const isInPeriod = (candidate: ServiceDate) =>
    candidate >= startDate && (nextPeriodStartDate === null || candidate < nextPeriodStartDate);

  const serviceDates = services
    .map((service) => [service.id, listActiveDates(timetable, service).filter(isInPeriod)] as const)
    .filter(([, dates]) => dates.length > 0);
  return {
    datesByServiceId: new Map(serviceDates),
    ordinaryDays: listOrdinaryDays(timetable, dayType).filter((day) => isInPeriod(day.date)),
    nextPeriodStartDate,
  };
}

/** Returns the day type whose trips run on `date`: on a holiday, usually Sunday. */
export function getOperatingDayType({ services }: Timetable, date: ServiceDate): DayType {
  const dayType = getDayType(date);
  const activeDayTypes = services
    .filter((service) => isServiceActive(service, date))
    .map((service) => service.dayType);
  return activeDayTypes.includes(dayType) ? dayType : (activeDayTypes[0] ?? dayType);
}
