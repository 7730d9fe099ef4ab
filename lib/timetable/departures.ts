import { addServiceDays, isWithinValidity, type ServiceDate } from './calendar';
import { getTimeSource, isPickupAllowed } from './callTable';
import { getDayOffset, MINUTES_PER_DAY, type ScheduledTime } from './clockTime';
import type { Route } from './datasetSchema';
import { getPatternCallsByStop } from './patterns';
import { getActiveServiceIds } from './serviceCalendar';
import type { Timetable } from './timetable';

/** `minutes` counts from 00:00 of the query's date, and is 1,440 or more for a trip that runs past midnight. */
export interface Departure extends ScheduledTime {
  /** Unique within a list. */
  id: string;
  route: Route;
  directionId: 0 | 1;
  headsign: string;
  /** The date whose service the trip belongs to: the query's date or the date before it. */
  serviceDate: ServiceDate;
  /** True for the last departure of its route and direction on `serviceDate`. */
  isLast: boolean;
}

export interface DepartureQuery {
  /** Usually `resolveLocation(...).stopIndexes`. */
  stopIndexes: readonly number[];
  date: ServiceDate;
}

/** The time of `departure` counts from 00:00 of `date`, and is less than one day. */
export interface DatedDeparture {
  date: ServiceDate;
  departure: Departure;
}

interface Boarding {
  tripIndex: number;
  row: number;
}

/** Lists the calls at which a passenger can board, whatever their service. */
function listBoardings(timetable: Timetable, stopIndexes: readonly number[]): Boarding[] {
  const { calls } = timetable;
  const boardings: Boarding[] = [];
  for (const stopIndex of stopIndexes) {
    for (const { pattern, callIndex } of getPatternCallsByStop(timetable)[stopIndex]) {
      // Consecutive calls at `stopIndexes` are one visit, which departs from the first that allows pickup.
      const followsBoarding = callIndex > 0 && stopIndexes.includes(pattern.stopIndexes[callIndex - 1]);
      for (const tripIndex of pattern.tripIndexes) {
        const row = calls.tripOffsets[tripIndex] + callIndex;
        if (!isPickupAllowed(calls, row) || (followsBoarding && isPickupAllowed(calls, row - 1))) break;
        boardings.push({ tripIndex, row });
      }
    }
  }
  return boardings;
}

function listServiceDateDepartures(
  timetable: Timetable,
  boardings: Boarding[],
  serviceDate: ServiceDate,
  offsetMinutes: number,
): Departure[] {
  const { calls, trips, routeById } = timetable;
  const serviceIds = getActiveServiceIds(timetable, serviceDate);
  const departures = boardings
    .filter(({ tripIndex }) => serviceIds.has(trips[tripIndex].serviceId))
    .map(({ tripIndex, row }): Departure => {
      const { routeId, directionId, headsign } = trips[tripIndex];
      return {
        id: `${serviceDate}:${row}`,
        minutes: calls.departureMinutes[row] + offsetMinutes,
        timeSource: getTimeSource(calls, row),
        route: routeById.get(routeId)!,
        directionId,
        headsign,
        serviceDate,
        isLast: false,
      };
    });

  const lastDepartureByDirection = new Map<string, Departure>();
  for (const departure of departures) {
    const key = `${departure.directionId}:${departure.route.id}`;
    const lastDeparture = lastDepartureByDirection.get(key);
    if (!lastDeparture || departure.minutes >= lastDeparture.minutes)
      lastDepartureByDirection.set(key, departure);
  }
  lastDepartureByDirection.forEach((departure) => (departure.isLast = true));
  return departures;
}

function listDateDepartures(timetable: Timetable, boardings: Boarding[], date: ServiceDate): Departure[] {
  const nightBoardings = boardings.filter(
    ({ row }) => timetable.calls.departureMinutes[row] >= MINUTES_PER_DAY,
  );
  const nightDepartures =
    nightBoardings.length === 0
      ? []
      : listServiceDateDepartures(timetable, nightBoardings, addServiceDays(date, -1), -MINUTES_PER_DAY);
  return [...nightDepartures, ...listServiceDateDepartures(timetable, boardings, date, 0)].sort(
    (first, second) => first.minutes - second.minutes,
  );
}

/**
 * Lists, by time, the departures of the service date `date`, and those of the date before it that fall after
 * midnight. Empty outside the validity window.
 */
export function listDepartures(timetable: Timetable, { stopIndexes, date }: DepartureQuery): Departure[] {
  if (!isWithinValidity(date, timetable.island)) return [];
  return listDateDepartures(timetable, listBoardings(timetable, stopIndexes), date);
}

/**
 * Finds the first departure at or after `fromMinutes` on `date`, or else on a later date of the validity
 * window. Returns null when there is none, or when `date` is outside the window.
 */
export function findNextDeparture(
  timetable: Timetable,
  { stopIndexes, date: startDate, fromMinutes }: DepartureQuery & { fromMinutes: number },
): DatedDeparture | null {
  const boardings = listBoardings(timetable, stopIndexes);
  if (boardings.length === 0) return null;

  for (let date = startDate; isWithinValidity(date, timetable.island); date = addServiceDays(date, 1)) {
    const earliestMinutes = date === startDate ? fromMinutes : 0;
    const departure = listDateDepartures(timetable, boardings, date).find(
      ({ minutes }) => minutes >= earliestMinutes && getDayOffset(minutes) === 0,
    );
    if (departure) return { date, departure };
  }
  return null;
}
