import { addServiceDays, type ServiceDate } from '../timetable/calendar';
import { getActiveServiceIds } from '../timetable/serviceCalendar';
import { defineLazyIndex, type Timetable } from '../timetable/timetable';
import { buildNetwork, isNightTrip, type Network } from './network';

/** Holds a week of distinct dates and one more. */
const MAX_CACHED_NETWORK_COUNT = 8;

interface DayServices {
  /** Equal for two dates exactly when the two sets are equal. */
  key: string;
  serviceIds: ReadonlySet<string>;
  /** The previous date's services that have a night trip. */
  previousServiceIds: ReadonlySet<string>;
}

const getDayCache = defineLazyIndex((timetable) => ({
  nightServiceIds: new Set(
    timetable.trips.filter((_, tripIndex) => isNightTrip(timetable, tripIndex)).map((trip) => trip.serviceId),
  ),
  servicesByDate: new Map<ServiceDate, DayServices>(),
  /** In order of use, the most recent last. */
  networkByKey: new Map<string, Network>(),
}));

function getDayServices(timetable: Timetable, date: ServiceDate): DayServices {
  const { nightServiceIds, servicesByDate } = getDayCache(timetable);
  let services = servicesByDate.get(date);
  if (!services) {
    const serviceIds = getActiveServiceIds(timetable, date);
    const previousIds = [...getActiveServiceIds(timetable, addServiceDays(date, -1))];
    const previousServiceIds = new Set(previousIds.filter((serviceId) => nightServiceIds.has(serviceId)));
    services = {
      key: JSON.stringify([[...serviceIds], [...previousServiceIds]]),
      serviceIds,
      previousServiceIds,
    };
    servicesByDate.set(date, services);
  }
  return services;
}

/** Dates with the same key have the same buses, and so the same itineraries. */
export function getNetworkKey(timetable: Timetable, date: ServiceDate): string {
  return getDayServices(timetable, date).key;
}

export function getDayNetwork(timetable: Timetable, date: ServiceDate): Network {
  const { networkByKey } = getDayCache(timetable);
  const { key, serviceIds, previousServiceIds } = getDayServices(timetable, date);
  const network = networkByKey.get(key) ?? buildNetwork(timetable, serviceIds, previousServiceIds);
  networkByKey.delete(key);
  networkByKey.set(key, network);
  if (networkByKey.size > MAX_CACHED_NETWORK_COUNT) networkByKey.delete([...networkByKey.keys()][0]);
  return network;
}
