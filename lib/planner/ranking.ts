import type { Itinerary } from './types';

type Times = Pick<Itinerary, 'departureMinutes' | 'arrivalMinutes'>;
type RankedTimes = Times & Pick<Itinerary, 'transferCount'>;

/** The order of results: arrival, then transfers, then duration. */
export function compareItineraries(first: RankedTimes, second: RankedTimes): number {
  return (
    first.arrivalMinutes - second.arrivalMinutes ||
    first.transferCount - second.transferCount ||
    second.departureMinutes - first.departureMinutes
  );
}

/** The latest departure first. Of equal departures, the earliest arrival first. */
export function compareLatestDepartures(first: Times, second: Times): number {
  return second.departureMinutes - first.departureMinutes || first.arrivalMinutes - second.arrivalMinutes;
}
