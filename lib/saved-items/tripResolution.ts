import { describeItinerary, listDayItineraries, planTrip } from '../planner';
import type { Itinerary, ItineraryDetail, PlanQuery } from '../planner/types';
import { isWithinValidity, resolveVisibleDate, type ServiceDate } from '../timetable/calendar';
import { parseClockTime } from '../timetable/clockTime';
import type { Timetable } from '../timetable/timetable';
import { isSameNamedPosition, relinkLocation } from './relinking';
import type { SavedTrip } from './savedItemSchemas';
import { getArrival, getDeparture, listBusLegs } from './snapshot';

/** A departure that differs by more than this is another trip, not a retimed one. */
const MAX_RETIMING_MINUTES = 30;
const MAX_ALTERNATIVE_COUNT = 3;

type SavedTripResolution =
  | { status: 'unchanged' | 'changed'; query: PlanQuery; itinerary: Itinerary; detail: ItineraryDetail }
  /** `query` is null, and there is no alternative, when the origin or destination is no longer served. */
  | { status: 'outdated'; query: PlanQuery | null; alternatives: Itinerary[] }
  | { status: 'outsideValidity'; query: PlanQuery | null };

export interface SavedTripSummary {
  status: SavedTripResolution['status'];
  /** The matching itinerary, or else the snapshot. */
  detail: ItineraryDetail;
  /** `detail` comes from a sample timetable. */
  isSample: boolean;
}

export function relinkEndpoints(trip: SavedTrip, timetable: Timetable) {
  return {
    origin: relinkLocation(timetable, trip.origin, trip.originPlaceId ? 'place' : 'stop'),
    destination: relinkLocation(timetable, trip.destination, trip.destPlaceId ? 'place' : 'stop'),
  };
}

function relinkQuery(trip: SavedTrip, timetable: Timetable): PlanQuery | null {
  const { origin, destination } = relinkEndpoints(trip, timetable);
  const { date, time, mode } = trip;
  return origin && destination && { origin, destination, date, timeMinutes: parseClockTime(time), mode };
}

function hasTimesForTrip({ date }: SavedTrip, { island }: Timetable, today: ServiceDate): boolean {
  return isWithinValidity(resolveVisibleDate(date, today, island), island);
}

/** Lists the itineraries of the saved date, nearest to the saved departure first. */
function listCandidates(timetable: Timetable, query: PlanQuery, snapshot: ItineraryDetail): Itinerary[] {
  const departureMinutes = getDeparture(snapshot).minutes;
  const candidates = listDayItineraries(timetable, query);
  // The day's list has no walk-only itinerary, and none that leaves the evening before.
  if (listBusLegs(snapshot).length === 0) {
    candidates.push(...planTrip(timetable, query).itineraries);
  } else if (departureMinutes < MAX_RETIMING_MINUTES) {
    const timeMinutes = getArrival(snapshot).minutes + MAX_RETIMING_MINUTES;
    candidates.push(...planTrip(timetable, { ...query, timeMinutes, mode: 'arriveBy' }).itineraries);
  }
  const getDistance = (itinerary: Itinerary) => Math.abs(itinerary.departureMinutes - departureMinutes);
  return [...new Map(candidates.map((itinerary) => [itinerary.id, itinerary])).values()].sort(
    (first, second) => getDistance(first) - getDistance(second),
  );
}

/** Compares route numbers and stops. Trip, route and stop ids can all change between versions. */
function hasSameBuses(snapshot: ItineraryDetail, detail: ItineraryDetail): boolean {
  const savedLegs = listBusLegs(snapshot);
  const legs = listBusLegs(detail);
  return (
    legs.length === savedLegs.length &&
    legs.every(
      ({ route, from, to }, index) =>
        route.shortName === savedLegs[index].route.shortName &&
        isSameNamedPosition(from, savedLegs[index].from, 'stop') &&
        isSameNamedPosition(to, savedLegs[index].to, 'stop'),
    )
  );
}

function getTimesKey(detail: ItineraryDetail): string {
  const busWaypoints = listBusLegs(detail).flatMap(({ from, to }) => [from, to]);
  return [getDeparture(detail), ...busWaypoints, getArrival(detail)].map(({ minutes }) => minutes).join();
}

/** Plans `trip` again on `timetable`, and finds the itinerary with its routes and stops at the nearest time. */
export function resolveSavedTrip(
  trip: SavedTrip,
  timetable: Timetable,
  today: ServiceDate,
): SavedTripResolution {
  const query = relinkQuery(trip, timetable);
  if (!hasTimesForTrip(trip, timetable, today)) return { status: 'outsideValidity', query };
  if (!query) return { status: 'outdated', query, alternatives: [] };

  const snapshot = trip.legsSnapshot;
  const candidates = listCandidates(timetable, query, snapshot);
  const matches = candidates
    .filter(
      ({ departureMinutes }) =>
        Math.abs(departureMinutes - getDeparture(snapshot).minutes) <= MAX_RETIMING_MINUTES,
    )
    .map((itinerary) => ({ query, itinerary, detail: describeItinerary(timetable, query, itinerary) }))
    .filter(({ detail }) => hasSameBuses(snapshot, detail));
  const exactMatch = matches.find(({ detail }) => getTimesKey(detail) === getTimesKey(snapshot));
  if (exactMatch) return { status: 'unchanged', ...exactMatch };
  if (matches.length > 0) return { status: 'changed', ...matches[0] };

  const alternatives = candidates.slice(0, MAX_ALTERNATIVE_COUNT);
  alternatives.sort((first, second) => first.departureMinutes - second.departureMinutes);
  return { status: 'outdated', query, alternatives };
}

/** For lists: plans only when the dataset version has changed. Without `timetable` nothing can be confirmed. */
export function summarizeSavedTrip(
  trip: SavedTrip,
  timetable: Timetable | null,
  today: ServiceDate,
): SavedTripSummary {
  const snapshot = { detail: trip.legsSnapshot, isSample: trip.isSample };
  if (!timetable) return { status: 'outdated', ...snapshot };
  if (trip.datasetVersion === timetable.island.datasetVersion && hasTimesForTrip(trip, timetable, today)) {
    return { status: 'unchanged', ...snapshot };
  }
  const resolution = resolveSavedTrip(trip, timetable, today);
  if (!('detail' in resolution)) return { status: resolution.status, ...snapshot };
  return { status: resolution.status, detail: resolution.detail, isSample: timetable.provenance.isSample };
}
