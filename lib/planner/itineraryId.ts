import { MAX_BUS_COUNT } from './limits';
import type { Ride } from './pathSelection';

/** Everything that `findItinerary` needs to rebuild an itinerary of a known date and pair of locations. */
export interface ItineraryKey {
  /** Set for a fallback itinerary, which starts at a transfer stop instead of the origin. */
  startStopIndex: number | null;
  /** Empty for a walk-only itinerary. */
  rides: Ride[];
  departureMinutes: number;
}

const ID_PATTERN = /^(?:s(\d+))?t(-?\d+)((?:_\d+\.[01]\.\d+\.\d+)*)$/;

/** The id is safe in a link, for example "t600_14.0.0.9_52.0.3.7". */
export function formatItineraryId({ startStopIndex, rides, departureMinutes }: ItineraryKey): string {
  const rideIds = rides.map(
    (ride) => `_${ride.tripIndex}.${-ride.dayOffset}.${ride.boardingCallIndex}.${ride.alightingCallIndex}`,
  );
  return `${startStopIndex === null ? '' : `s${startStopIndex}`}t${departureMinutes}${rideIds.join('')}`;
}

/** The inverse of `formatItineraryId`. Returns null for a malformed `itineraryId`. */
export function parseItineraryId(itineraryId: string): ItineraryKey | null {
  const match = ID_PATTERN.exec(itineraryId);
  if (!match) return null;
  const rideIds = match[3].split('_').slice(1);
  if (rideIds.length > MAX_BUS_COUNT) return null;
  return {
    startStopIndex: match[1] === undefined ? null : Number(match[1]),
    rides: rideIds.map((rideId) => {
      const [tripIndex, daysBefore, boardingCallIndex, alightingCallIndex] = rideId.split('.').map(Number);
      return { tripIndex, dayOffset: 0 - daysBefore, boardingCallIndex, alightingCallIndex };
    }),
    departureMinutes: Number(match[2]),
  };
}
