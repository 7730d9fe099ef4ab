import { addServiceDays, isWithinValidity, type ServiceDate } from './calendar';
import { CALL_PICKUP, getTimeSource } from './callTable';
import { getDayOffset, MINUTES_PER_DAY, type ScheduledTime } from './clockTime';
import type { Route } from './datasetSchema';
import { getPatternCallsByStop, type Pattern, type PatternCall } from './patterns';
import { getActiveServiceIds } from './serviceCalendar';
import { getStopGroup } from './stopGroups';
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
  /** True when no later bus of its route and direction on `serviceDate` reaches this trip's last stop. */
  isLast: boolean;
}

interface DepartureQuery {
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
  patternCall: PatternCall;
  tripIndex: number;
  row: number;
}

/**
 * Consecutive calls at `stopIndexes` are one visit, which departs from its first call that allows pickup.
 * A visit that ends the trip has no departure.
 */
function isDepartureCall({ pattern, callIndex }: PatternCall, stopIndexes: readonly number[]): boolean {
  const isVisitCall = (index: number) => stopIndexes.includes(pattern.stopIndexes[index]);
  const allowsPickup = (index: number) => (pattern.flags[index] & CALL_PICKUP) !== 0;
  for (let index = callIndex - 1; index >= 0 && isVisitCall(index); index--) {
    if (allowsPickup(index)) return false;
  }
  const laterStopIndexes = pattern.stopIndexes.subarray(callIndex + 1);
  return allowsPickup(callIndex) && laterStopIndexes.some((stopIndex) => !stopIndexes.includes(stopIndex));
}

/** Lists the calls at which a passenger can board, whatever their service. */
function listBoardings(timetable: Timetable, stopIndexes: readonly number[]): Boarding[] {
  const { tripOffsets } = timetable.calls;
  return stopIndexes
    .flatMap((stopIndex) => getPatternCallsByStop(timetable)[stopIndex])
    .filter((patternCall) => isDepartureCall(patternCall, stopIndexes))
    .flatMap((patternCall) =>
      patternCall.pattern.tripIndexes.map((tripIndex) => ({
        patternCall,
        tripIndex,
        row: tripOffsets[tripIndex] + patternCall.callIndex,
      })),
    );
}

/** Tests whether a bus boarded at `laterCall` also reaches the last stop of `pattern`. */
function reachesLastStop(timetable: Timetable, laterCall: PatternCall, pattern: Pattern): boolean {
  const lastStopGroup = getStopGroup(timetable, pattern.stopIndexes[pattern.stopIndexes.length - 1]);
  return lastStopGroup.stopIndexes.some((stopIndex) =>
    laterCall.pattern.stopIndexes.includes(stopIndex, laterCall.callIndex + 1),
  );
}

/** `boardings` are in time order and share a service date. */
function findLastBoardings(timetable: Timetable, boardings: Boarding[]): Set<Boarding> {
  const lastBoardings = new Set<Boarding>();
  const laterCallsByDirection = new Map<string, PatternCall[]>();
  for (const boarding of [...boardings].reverse()) {
    const { patternCall, tripIndex } = boarding;
    const { routeId, directionId } = timetable.trips[tripIndex];
    const key = `${directionId}:${routeId}`;
    const laterCalls = laterCallsByDirection.get(key) ?? [];
    if (laterCalls.includes(patternCall)) continue;
    if (!laterCalls.some((laterCall) => reachesLastStop(timetable, laterCall, patternCall.pattern))) {
      lastBoardings.add(boarding);
    }
    laterCallsByDirection.set(key, [...laterCalls, patternCall]);
  }
  return lastBoardings;
}

function listServiceDateDepartures(
  timetable: Timetable,
  boardings: Boarding[],
  serviceDate: ServiceDate,
  offsetMinutes: number,
): Departure[] {
  const { calls, trips, routeById } = timetable;
  const serviceIds = getActiveServiceIds(timetable, serviceDate);
  const activeBoardings = boardings
    .filter(({ tripIndex }) => serviceIds.has(trips[tripIndex].serviceId))
    .sort((first, second) => calls.departureMinutes[first.row] - calls.departureMinutes[second.row]);
  const lastBoardings = findLastBoardings(timetable, activeBoardings);
  return activeBoardings.map((boarding) => {
    const { routeId, directionId, headsign } = trips[boarding.tripIndex];
    return {
      id: `${serviceDate}:${boarding.row}`,
      minutes: calls.departureMinutes[boarding.row] + offsetMinutes,
      timeSource: getTimeSource(calls, boarding.row),
      route: routeById.get(routeId)!,
      directionId,
      headsign,
      serviceDate,
      isLast: lastBoardings.has(boarding),
    };
  });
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
