import { getTimeSource } from '../timetable/callTable';
import { MINUTES_PER_DAY } from '../timetable/clockTime';
import type { Timetable } from '../timetable/timetable';
import type { Anchor, EndpointWalk } from './endpoints';
import { formatItineraryId } from './itineraryId';
import type { Path, Ride } from './pathSelection';
import type { BusLeg, Itinerary, Leg, WalkLeg } from './types';
import { measureWalk, NO_WALK, type Walk } from './walking';

export function buildBusLeg({ calls, stops, trips }: Timetable, ride: Ride): BusLeg {
  const { tripIndex, dayOffset, boardingCallIndex, alightingCallIndex } = ride;
  const boardingRow = calls.tripOffsets[tripIndex] + boardingCallIndex;
  const alightingRow = calls.tripOffsets[tripIndex] + alightingCallIndex;
  return {
    type: 'bus',
    fromStopId: stops[calls.stopIndexes[boardingRow]].id,
    toStopId: stops[calls.stopIndexes[alightingRow]].id,
    departureMinutes: calls.departureMinutes[boardingRow] + dayOffset * MINUTES_PER_DAY,
    arrivalMinutes: calls.arrivalMinutes[alightingRow] + dayOffset * MINUTES_PER_DAY,
    tripId: trips[tripIndex].id,
    routeId: trips[tripIndex].routeId,
    boardingCallIndex,
    alightingCallIndex,
    departureTimeSource: getTimeSource(calls, boardingRow),
    arrivalTimeSource: getTimeSource(calls, alightingRow),
  };
}

function buildWalkLeg(
  fromStopId: string | null,
  toStopId: string | null,
  departureMinutes: number,
  { walkMeters, walkMinutes }: Walk,
): WalkLeg {
  const arrivalMinutes = departureMinutes + walkMinutes;
  return { type: 'walk', fromStopId, toStopId, departureMinutes, arrivalMinutes, distanceMeters: walkMeters };
}

function getAnchorStopId({ stops }: Timetable, { stopIndex }: Anchor): string | null {
  return stopIndex === null ? null : stops[stopIndex].id;
}

/** Returns null when the stops of the two buses are not within a walk. */
export function measureTransferWalk(
  { stops, stopIndexById }: Timetable,
  from: BusLeg,
  to: BusLeg,
): Walk | null {
  if (from.toStopId === to.fromStopId) return NO_WALK;
  return measureWalk(stops[stopIndexById.get(from.toStopId)!], stops[stopIndexById.get(to.fromStopId)!]);
}

function buildTransferLegs(timetable: Timetable, from: BusLeg, to: BusLeg): Leg[] {
  const walk = measureTransferWalk(timetable, from, to)!;
  const transferLeg: Leg = {
    type: 'transfer',
    fromStopId: to.fromStopId,
    toStopId: to.fromStopId,
    departureMinutes: from.arrivalMinutes + walk.walkMinutes,
    arrivalMinutes: to.departureMinutes,
  };
  if (walk.walkMeters === 0) return [transferLeg];
  return [buildWalkLeg(from.toStopId, to.fromStopId, from.arrivalMinutes, walk), transferLeg];
}

function isEstimatedLeg(leg: Leg): boolean {
  if (leg.type !== 'bus') return leg.type === 'walk';
  return leg.departureTimeSource === 'estimated' || leg.arrivalTimeSource === 'estimated';
}

function assembleItinerary(legs: Leg[], rides: Ride[], startStopIndex: number | null): Itinerary {
  const firstLeg = legs[0];
  const lastLeg = legs[legs.length - 1];
  const { departureMinutes } = firstLeg;
  return {
    id: formatItineraryId({ startStopIndex, rides, departureMinutes }),
    departureMinutes,
    arrivalMinutes: lastLeg.arrivalMinutes,
    departureTimeSource: firstLeg.type === 'bus' ? firstLeg.departureTimeSource : 'estimated',
    arrivalTimeSource: lastLeg.type === 'bus' ? lastLeg.arrivalTimeSource : 'estimated',
    transferCount: Math.max(0, rides.length - 1),
    isEstimated: legs.some(isEstimatedLeg),
    legs,
  };
}

/** `startStopIndex` is as in `ItineraryKey`. */
export function buildBusItinerary(
  timetable: Timetable,
  { originLink, rides, destinationLink }: Pick<Path, 'originLink' | 'rides' | 'destinationLink'>,
  startStopIndex: number | null = null,
): Itinerary {
  const busLegs = rides.map((ride) => buildBusLeg(timetable, ride));
  const legs = busLegs.flatMap((busLeg, index) =>
    index === 0 ? [busLeg] : buildTransferLegs(timetable, busLegs[index - 1], busLeg).concat(busLeg),
  );
  if (originLink.walkMeters > 0) {
    const { fromStopId, departureMinutes } = busLegs[0];
    const startMinutes = departureMinutes - originLink.walkMinutes;
    legs.unshift(
      buildWalkLeg(getAnchorStopId(timetable, originLink.anchor), fromStopId, startMinutes, originLink),
    );
  }
  if (destinationLink.walkMeters > 0) {
    const { toStopId, arrivalMinutes } = busLegs[busLegs.length - 1];
    const endStopId = getAnchorStopId(timetable, destinationLink.anchor);
    legs.push(buildWalkLeg(toStopId, endStopId, arrivalMinutes, destinationLink));
  }
  return assembleItinerary(legs, rides, startStopIndex);
}

export function buildWalkItinerary(
  timetable: Timetable,
  walk: EndpointWalk,
  departureMinutes: number,
  startStopIndex: number | null = null,
): Itinerary {
  const fromStopId = getAnchorStopId(timetable, walk.from);
  const toStopId = getAnchorStopId(timetable, walk.to);
  return assembleItinerary([buildWalkLeg(fromStopId, toStopId, departureMinutes, walk)], [], startStopIndex);
}
