import {
  addServiceDays,
  countDaysBetween,
  listServiceDates,
  type ServiceDate,
  type ValidityWindow,
} from '../../lib/timetable/calendar';
import type { Service } from '../../lib/timetable/datasetSchema';
import { isServiceActive } from '../../lib/timetable/serviceCalendar';

/** Some feeds end in 2099 or 9999, so checks that visit every date are bounded. */
const MAX_CHECKED_DAYS = 5 * 366;

export function listCheckedDates({ validFrom, validTo }: ValidityWindow): ServiceDate[] {
  const lastOffset = Math.min(countDaysBetween(validFrom, validTo), MAX_CHECKED_DAYS);
  return lastOffset < 0 ? [] : listServiceDates(validFrom, addServiceDays(validFrom, lastOffset));
}

/** Returns a function that lists the checked dates of `window` on which a service runs, once per service. */
export function createActiveDateLookup(window: ValidityWindow): (service: Service) => ServiceDate[] {
  const dates = listCheckedDates(window);
  const datesByService = new Map<Service, ServiceDate[]>();
  return (service) => {
    const activeDates = datesByService.get(service) ?? dates.filter((date) => isServiceActive(service, date));
    datesByService.set(service, activeDates);
    return activeDates;
  };
}
