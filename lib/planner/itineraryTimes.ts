import { MINUTES_PER_DAY, type ScheduledTime } from '../timetable/clockTime';
import type { Itinerary, PlanQuery } from './types';

export function getDepartureTime({ departureMinutes, departureTimeSource }: Itinerary): ScheduledTime {
  return { minutes: departureMinutes, timeSource: departureTimeSource };
}

export function getArrivalTime({ arrivalMinutes, arrivalTimeSource }: Itinerary): ScheduledTime {
  return { minutes: arrivalMinutes, timeSource: arrivalTimeSource };
}

export function getDurationMinutes({ departureMinutes, arrivalMinutes }: Itinerary): number {
  return arrivalMinutes - departureMinutes;
}

export function hasBusLeg({ legs }: Itinerary): boolean {
  return legs.some((leg) => leg.type === 'bus');
}

/** Returns the departure of the first bus, which is later than the itinerary's when it starts with a walk. */
export function getBoardingTime(itinerary: Itinerary): ScheduledTime {
  const busLeg = itinerary.legs.find((leg) => leg.type === 'bus');
  return busLeg
    ? { minutes: busLeg.departureMinutes, timeSource: busLeg.departureTimeSource }
    : getDepartureTime(itinerary);
}

/** True when the query's time excludes nothing on its date. */
export function isWholeDayQuery({ timeMinutes, mode }: PlanQuery): boolean {
  return timeMinutes === (mode === 'departAfter' ? 0 : MINUTES_PER_DAY - 1);
}

/** True for a walk-only answer to a whole-day query, whose clock times mean nothing. */
export function isUntimedWalk(itinerary: Itinerary, query: PlanQuery): boolean {
  return !hasBusLeg(itinerary) && isWholeDayQuery(query);
}
