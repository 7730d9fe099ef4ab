import type { ItineraryDetail, LegDetail, Waypoint } from '../planner/types';

type BusLegDetail = Extract<LegDetail, { type: 'bus' }>;

export function getDeparture({ legs }: ItineraryDetail): Waypoint {
  return legs[0].from;
}

export function getArrival({ legs }: ItineraryDetail): Waypoint {
  return legs[legs.length - 1].to;
}

export function listBusLegs({ legs }: ItineraryDetail): BusLegDetail[] {
  return legs.filter((leg) => leg.type === 'bus');
}

/** Equal for itineraries with the same places, routes and times. It contains no ids, which updates can change. */
export function getItinerarySignature({ originName, destinationName, legs }: ItineraryDetail): string {
  const legFields = legs.map((leg) => [
    leg.type === 'bus' ? leg.route.shortName : null,
    [leg.from.name, leg.from.minutes, leg.to.name, leg.to.minutes],
  ]);
  return JSON.stringify([originName, destinationName, legFields]);
}
