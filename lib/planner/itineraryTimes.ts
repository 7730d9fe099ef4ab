import type { ScheduledTime } from '../timetable/clockTime';
import type { Itinerary } from './types';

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
