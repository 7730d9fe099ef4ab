import {
  addServiceDays,
  getDayType,
  getIsoWeekday,
  getWeekdayDayType,
  isWithinValidity,
  type ServiceDate,
} from './calendar';
import type { DayType, Service } from './datasetSchema';
import { defineLazyIndex, type Timetable } from './timetable';

function isActiveOnWeekday(service: Service, date: ServiceDate, isoWeekday: number): boolean {
  const exception = service.exceptions.find((candidate) => candidate.date === date);
  if (exception) return exception.added;
  return (
    service.startDate <= date &&
    date <= service.endDate &&
    service.dayType === getWeekdayDayType(isoWeekday) &&
    (service.operatingWeekdays?.includes(isoWeekday) ?? true)
  );
}

export function isServiceActive(service: Service, date: ServiceDate): boolean {
  return isActiveOnWeekday(service, date, getIsoWeekday(date));
}

/** Ignores the validity window, because the night trips of the date before `validFrom` can still run. */
export function getActiveServiceIds(timetable: Timetable, date: ServiceDate): Set<string> {
  const isoWeekday = getIsoWeekday(date);
  const activeServices = timetable.services.filter((service) => isActiveOnWeekday(service, date, isoWeekday));
  return new Set(activeServices.map((service) => service.id));
}

export function hasServiceOnDate(timetable: Timetable, date: ServiceDate): boolean {
  const serviceIds = getActiveServiceIds(timetable, date);
  return timetable.trips.some((trip) => serviceIds.has(trip.serviceId));
}

const getHolidayLabelByDate = defineLazyIndex(({ services }) => {
  const labelByDate = new Map<ServiceDate, string>();
  for (const service of services) {
    for (const { date, label } of service.exceptions) {
      if (label !== undefined) labelByDate.set(date, label);
    }
  }
  return labelByDate;
});

export function getHolidayLabel(timetable: Timetable, date: ServiceDate): string | null {
  return getHolidayLabelByDate(timetable).get(date) ?? null;
}

/** A feed without holiday names still marks a holiday, by adding a service of another day type. */
export function isOrdinaryDate(timetable: Timetable, date: ServiceDate, dayType: DayType): boolean {
  if (getDayType(date) !== dayType || getHolidayLabel(timetable, date) !== null) return false;
  return !timetable.services.some((service) => service.dayType !== dayType && isServiceActive(service, date));
}

/**
 * Returns the first date of `dayType`, on or after `fromDate` and inside the validity window, that is not
 * a holiday. Returns null when there is none.
 */
export function findNextOrdinaryDate(
  timetable: Timetable,
  fromDate: ServiceDate,
  dayType: DayType,
): ServiceDate | null {
  const { island } = timetable;
  const startDate = fromDate < island.validFrom ? island.validFrom : fromDate;
  for (let date = startDate; isWithinValidity(date, island); date = addServiceDays(date, 1)) {
    if (isOrdinaryDate(timetable, date, dayType)) return date;
  }
  return null;
}
