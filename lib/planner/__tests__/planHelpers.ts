import { createStopRef, TUESDAY } from '../../../tests/builders/datasetBuilder';
import { formatClockTime, parseClockTime } from '../../timetable/clockTime';
import type { LocationRef } from '../../timetable/locationRef';
import type { Timetable } from '../../timetable/timetable';
import { planTrip, type Itinerary, type PlanMode, type PlanQuery } from '..';

interface QueryOptions {
  /** A string is a stop id. */
  from: string | LocationRef;
  to: string | LocationRef;
  date?: string;
  time?: string;
  mode?: PlanMode;
}

export function createQuery(options: QueryOptions): PlanQuery {
  const { from, to, date = TUESDAY, time = '00:00', mode = 'departAfter' } = options;
  const [origin, destination] = [from, to].map((ref) => (typeof ref === 'string' ? createStopRef(ref) : ref));
  return { origin, destination, date, timeMinutes: parseClockTime(time), mode };
}

export function planItineraries(timetable: Timetable, options: QueryOptions): Itinerary[] {
  return planTrip(timetable, createQuery(options)).itineraries;
}

export function formatTimes({
  departureMinutes,
  arrivalMinutes,
}: Pick<Itinerary, 'departureMinutes' | 'arrivalMinutes'>): string {
  return `${formatClockTime(departureMinutes)}-${formatClockTime(arrivalMinutes)}`;
}

/** For example, "bus A B 08:00-08:10". */
export function formatLegs({ legs }: Itinerary): string[] {
  return legs.map((leg) => `${leg.type} ${leg.fromStopId} ${leg.toStopId} ${formatTimes(leg)}`);
}

export function planTimes(timetable: Timetable, options: QueryOptions): string[] {
  return planItineraries(timetable, options).map(formatTimes);
}

export function planLegs(timetable: Timetable, options: QueryOptions): string[][] {
  return planItineraries(timetable, options).map(formatLegs);
}
