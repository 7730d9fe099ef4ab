import type { Itinerary } from './types';

/** The order of results: arrival, then transfers, then duration. */
export function compareItineraries(first: Itinerary, second: Itinerary): number {
  return (
    first.arrivalMinutes - second.arrivalMinutes ||
    first.transferCount - second.transferCount ||
    second.departureMinutes - first.departureMinutes
  );
}

type Times = Pick<Itinerary, 'departureMinutes' | 'arrivalMinutes'>;

/** The latest departure first. Of equal departures, the earliest arrival first. */
export function compareLatestDepartures(first: Times, second: Times): number {
  return second.departureMinutes - first.departureMinutes || first.arrivalMinutes - second.arrivalMinutes;
}
