import { addServiceDays, countMinutesUntil, type AzoresTime, type ServiceDate } from '../timetable/calendar';
import { getDayOffset } from '../timetable/clockTime';
import type { SavedTrip } from './savedItemSchemas';
import { getArrival, getDeparture } from './snapshot';
import type { SavedTripSummary } from './tripResolution';

interface SummarizedTrip {
  trip: SavedTrip;
  summary: SavedTripSummary;
}

function getCalendarDate(date: ServiceDate, minutes: number): ServiceDate {
  const dayOffset = getDayOffset(minutes);
  return dayOffset === 0 ? date : addServiceDays(date, dayOffset);
}

/** A trip that arrives after midnight is past only when that next date has ended. */
function isPastTrip({ date, legsSnapshot }: SavedTrip, today: ServiceDate): boolean {
  return getCalendarDate(date, getArrival(legsSnapshot).minutes) < today;
}

export function isTripOnDate(trip: SavedTrip, today: ServiceDate): boolean {
  return (
    !isPastTrip(trip, today) && getCalendarDate(trip.date, getDeparture(trip.legsSnapshot).minutes) <= today
  );
}

function compareDepartures(first: SavedTrip, second: SavedTrip): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return getDeparture(first.legsSnapshot).minutes - getDeparture(second.legsSnapshot).minutes;
}

/** Both lists start with the trip nearest to `today`. */
export function partitionTrips(trips: readonly SavedTrip[], today: ServiceDate) {
  const sortedTrips = [...trips].sort(compareDepartures);
  return {
    upcomingTrips: sortedTrips.filter((trip) => !isPastTrip(trip, today)),
    pastTrips: sortedTrips.filter((trip) => isPastTrip(trip, today)).reverse(),
  };
}

/** Selects the earliest departure among the trips that have times and have not arrived by `now`. */
export function selectCurrentTrip(trips: readonly SummarizedTrip[], now: AzoresTime): SummarizedTrip | null {
  const countMinutesToDeparture = ({ trip, summary }: SummarizedTrip) =>
    countMinutesUntil(trip.date, getDeparture(summary.detail).minutes, now);
  const [currentTrip] = trips
    .filter(({ summary }) => summary.status !== 'outsideValidity')
    .filter(({ trip, summary }) => countMinutesUntil(trip.date, getArrival(summary.detail).minutes, now) >= 0)
    .sort((first, second) => countMinutesToDeparture(first) - countMinutesToDeparture(second));
  return currentTrip ?? null;
}
