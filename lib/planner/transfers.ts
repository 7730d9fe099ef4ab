import { MINUTES_PER_DAY } from '../timetable/clockTime';
import { getTripIndexById, type Timetable } from '../timetable/timetable';
import { buildBusItinerary, buildWalkItinerary } from './buildItinerary';
import { getDayNetwork } from './dayNetworks';
import { getStopRef, resolveEndpoints } from './endpoints';
import type { DatedTrip } from './network';
import { searchPaths } from './rangeSearch';
import { compareItineraries } from './ranking';
import type { BusLeg, DayQuery, Itinerary, TransferRisk } from './types';

const TIGHT_TRANSFER_MINUTES = 10;

/** Returns the bus leg after the transfer. Throws when `transferLegIndex` is not that of a transfer leg. */
function getConnectingLeg({ legs }: Itinerary, transferLegIndex: number): BusLeg {
  const nextLeg = legs[transferLegIndex + 1];
  if (legs[transferLegIndex]?.type === 'transfer' && nextLeg.type === 'bus') return nextLeg;
  throw new Error(`transferLegIndex ${transferLegIndex} is not the index of a transfer leg.`);
}

export function getDatedTrip(timetable: Timetable, leg: BusLeg): DatedTrip {
  const { tripOffsets, departureMinutes } = timetable.calls;
  const tripIndex = getTripIndexById(timetable).get(leg.tripId)!;
  const serviceMinutes = departureMinutes[tripOffsets[tripIndex] + leg.boardingCallIndex];
  return { tripIndex, dayOffset: (leg.departureMinutes - serviceMinutes) / MINUTES_PER_DAY };
}

/** A transfer is tight when it has under 10 minutes, and they rest on an estimated time or a walk. */
export function getTransferRisk(itinerary: Itinerary, transferLegIndex: number): TransferRisk {
  const nextLeg = getConnectingLeg(itinerary, transferLegIndex);
  const previousLeg = itinerary.legs[transferLegIndex - 1];
  const transferSlackMinutes = nextLeg.departureMinutes - previousLeg.arrivalMinutes;
  const isOfficial =
    previousLeg.type === 'bus' &&
    previousLeg.arrivalTimeSource === 'official' &&
    nextLeg.departureTimeSource === 'official';
  return { transferSlackMinutes, isTight: transferSlackMinutes < TIGHT_TRANSFER_MINUTES && !isOfficial };
}

/**
 * Returns the earliest arrival at `query.destination` for someone who is at the transfer stop one minute after
 * the connecting bus has left. It starts at that stop, and never chases the missed bus to a later stop.
 */
export function findFallbackItinerary(
  timetable: Timetable,
  query: DayQuery,
  itinerary: Itinerary,
  transferLegIndex: number,
): Itinerary | null {
  const missedLeg = getConnectingLeg(itinerary, transferLegIndex);
  const stopIndex = timetable.stopIndexById.get(missedLeg.fromStopId)!;
  const origin = getStopRef(timetable, stopIndex);
  const endpoints = resolveEndpoints(timetable, { origin, destination: query.destination });
  if (endpoints.isSamePlace) return null;

  const minDepartureMinutes = missedLeg.departureMinutes + 1;
  const itineraries = searchPaths(timetable, getDayNetwork(timetable, query.date), endpoints, {
    minDepartureMinutes,
    minPathCount: 1,
    excludedTrip: getDatedTrip(timetable, missedLeg),
  }).map((path) => buildBusItinerary(timetable, path, stopIndex));
  if (endpoints.directWalk) {
    itineraries.unshift(buildWalkItinerary(timetable, endpoints.directWalk, minDepartureMinutes, stopIndex));
  }
  return itineraries.sort(compareItineraries)[0] ?? null;
}
