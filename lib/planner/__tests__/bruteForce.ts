import { addServiceDays } from '../../timetable/calendar';
import { parseClockTime } from '../../timetable/clockTime';
import type { Dataset, Stop } from '../../timetable/datasetSchema';
import { getDistanceMeters, type Coordinates } from '../../timetable/geometry';
import type { LocationRef } from '../../timetable/locationRef';
import { isServiceActive } from '../../timetable/serviceCalendar';
import type { DayQuery, Itinerary, PlanQuery } from '../types';

// The planning rules, restated as an exhaustive search over the raw dataset. It uses no planner code.

export interface Summary {
  departureMinutes: number;
  arrivalMinutes: number;
  walkMeters: number;
  /** Empty for a walk. */
  tripIds: string[];
}

/** `busIndexes` tells a night trip from the same trip a day later. */
type Way = Omit<Summary, 'tripIds'> & { busIndexes: number[]; lastStop: Stop; firstStop: Stop };

interface Call {
  stop: Stop;
  arrivalMinutes: number;
  departureMinutes: number;
  pickupAllowed: boolean;
  dropOffAllowed: boolean;
}

interface Bus {
  tripId: string;
  calls: Call[];
}

interface Location {
  stops: Stop[];
  walkPositions: Coordinates[];
  /** Set for a locality. */
  centre: Coordinates | null;
}

interface Limits {
  minDepartureMinutes?: number;
  minArrivalMinutes?: number;
  maxArrivalMinutes?: number;
}

export function summarizeItinerary({ departureMinutes, arrivalMinutes, legs }: Itinerary): Summary {
  return {
    departureMinutes,
    arrivalMinutes,
    walkMeters: legs.reduce((sum, leg) => sum + (leg.type === 'walk' ? leg.distanceMeters : 0), 0),
    tripIds: legs.flatMap((leg) => (leg.type === 'bus' ? [leg.tripId] : [])),
  };
}

function findWalk(fromPositions: Coordinates[], to: Coordinates) {
  if (fromPositions.includes(to)) return { meters: 0, minutes: 0 };
  const meters = Math.min(...fromPositions.map((from) => getDistanceMeters(from, to) * 1.3));
  return meters <= 800 ? { meters: Math.max(1, Math.ceil(meters)), minutes: Math.ceil(meters / 75) } : null;
}

function listBuses(dataset: Dataset, date: string): Bus[] {
  return [0, -1].flatMap((dayOffset) =>
    dataset.trips.flatMap((trip) => {
      const service = dataset.services.find(({ id }) => id === trip.serviceId)!;
      if (!isServiceActive(service, addServiceDays(date, dayOffset))) return [];
      const stopTimes = dataset.stopTimes.filter(({ tripId }) => tripId === trip.id);
      const calls = stopTimes.map((stopTime, index) => ({
        stop: dataset.stops.find(({ id }) => id === stopTime.stopId)!,
        arrivalMinutes: parseClockTime(stopTime.arrival ?? stopTime.departure) + dayOffset * 1440,
        departureMinutes: parseClockTime(stopTime.departure) + dayOffset * 1440,
        pickupAllowed: stopTime.pickupAllowed !== false && index < stopTimes.length - 1,
        dropOffAllowed: stopTime.dropOffAllowed !== false && index > 0,
      }));
      return calls[calls.length - 1].arrivalMinutes >= 0 ? [{ tripId: trip.id, calls }] : [];
    }),
  );
}

function locateStop(dataset: Dataset, stop: Stop): Location {
  const stops = dataset.stops.filter(
    (other) => other.name === stop.name && getDistanceMeters(other, stop) <= 200,
  );
  return { stops, walkPositions: stops, centre: null };
}

function locateRef(dataset: Dataset, ref: LocationRef): Location {
  const getStop = (stopId: string) => dataset.stops.find(({ id }) => id === stopId)!;
  if (ref.type === 'stop') return locateStop(dataset, getStop(ref.id));
  const place = dataset.places.find(({ id }) => id === ref.id)!;
  if (place.stopIds.length === 0) return { stops: [], walkPositions: [place], centre: null };
  const stops = place.stopIds.map(getStop);
  stops.sort((first, second) => getDistanceMeters(place, first) - getDistanceMeters(place, second));
  return { stops, walkPositions: [stops[0]], centre: place };
}

export function locatePair(dataset: Dataset, query: Pick<DayQuery, 'origin' | 'destination'>) {
  const isOverlapping = ([from, to]: Location[]) => from.stops.some((stop) => to.stops.includes(stop));
  const located = [locateRef(dataset, query.origin), locateRef(dataset, query.destination)];
  const hasSharedStop = isOverlapping(located);
  const sharedStops = located[0].stops.filter((stop) => located[1].stops.includes(stop));
  const getGap = (stop: Stop) => Math.min(...sharedStops.map((shared) => getDistanceMeters(stop, shared)));
  const [from, to] = located.map((location) => {
    if (!hasSharedStop || !location.centre) return location;
    const [central, ...outer] = location.stops;
    return { ...location, stops: [central, ...outer.filter((stop) => getGap(stop) > getGap(central))] };
  });
  const walks = [
    ...[...to.walkPositions, ...to.stops].flatMap((position) => findWalk(from.walkPositions, position) ?? []),
    ...from.stops.flatMap((stop) => findWalk(to.walkPositions, stop) ?? []),
  ];
  const walk = walks.sort((first, second) => first.meters - second.meters)[0] ?? null;
  const isSamePlace = query.origin.id === query.destination.id || isOverlapping([from, to]);
  return { from, to, walk, hasSharedStop, isSamePlace };
}

/** Returns the walk between `location` and `call`, unless one of `otherCalls` is nearer a locality's centre. */
function findEndWalk(location: Location, call: Call, otherCalls: Call[]) {
  const getCentreDistance = ({ stop }: Call) =>
    location.centre && location.stops.includes(stop) ? getDistanceMeters(location.centre, stop) : Infinity;
  if (otherCalls.some((other) => getCentreDistance(other) < getCentreDistance(call))) return null;
  return findWalk(location.stops.includes(call.stop) ? [call.stop] : location.walkPositions, call.stop);
}

/** Lists, by bus and call, the calls that can be boarded after alighting there. */
function listConnections(buses: Bus[]) {
  const pickups = buses
    .flatMap(({ calls }, busIndex) => calls.map((call, callIndex) => ({ call, busIndex, callIndex })))
    .filter(({ call }) => call.pickupAllowed);
  const walksByStop = new Map<Stop, ReturnType<typeof findWalk>[]>();
  return buses.map(({ calls }) =>
    calls.map(({ stop, arrivalMinutes }) => {
      const walks = walksByStop.get(stop) ?? pickups.map(({ call }) => findWalk([stop], call.stop));
      walksByStop.set(stop, walks);
      return pickups.flatMap(({ call, busIndex, callIndex }, index) => {
        const walk = walks[index];
        if (!walk || call.departureMinutes < arrivalMinutes + walk.minutes + 3) return [];
        return [{ busIndex, callIndex, walkMeters: walk.meters }];
      });
    }),
  );
}

/** Visits every way to ride at most three buses. */
function forEachWay(buses: Bus[], from: Location, to: Location, visit: (way: Way) => void): void {
  const connections = listConnections(buses);
  // By bus, boarding call and alighting call.
  const lastWalks = buses.map(({ calls }) =>
    calls.map((_, boardingIndex) => {
      const alightingCalls = calls.slice(boardingIndex + 1).filter((call) => call.dropOffAllowed);
      return calls.map((call) =>
        alightingCalls.includes(call) ? findEndWalk(to, call, alightingCalls) : null,
      );
    }),
  );

  let firstStop: Stop;

  function rideBus(
    busIndexes: number[],
    boardingIndex: number,
    departureMinutes: number,
    walkMeters: number,
  ) {
    const busIndex = busIndexes[busIndexes.length - 1];
    buses[busIndex].calls.forEach((call, index) => {
      const walk = lastWalks[busIndex][boardingIndex][index];
      if (walk) {
        const arrivalMinutes = call.arrivalMinutes + walk.minutes;
        visit({
          busIndexes,
          firstStop,
          lastStop: call.stop,
          departureMinutes,
          arrivalMinutes,
          walkMeters: walkMeters + walk.meters,
        });
      }
      if (index <= boardingIndex || !call.dropOffAllowed || busIndexes.length === 3) return;
      for (const next of connections[busIndex][index]) {
        if (busIndexes.includes(next.busIndex)) continue;
        rideBus(
          busIndexes.concat(next.busIndex),
          next.callIndex,
          departureMinutes,
          walkMeters + next.walkMeters,
        );
      }
    });
  }

  buses.forEach(({ calls }, busIndex) =>
    calls.forEach((call, index) => {
      const earlierCalls = calls.slice(0, index).filter((other) => other.pickupAllowed);
      const walk = call.pickupAllowed && findEndWalk(from, call, earlierCalls);
      firstStop = call.stop;
      if (walk) rideBus([busIndex], index, call.departureMinutes - walk.minutes, walk.meters);
    }),
  );
}

/** Negative when `first` is the duplicate to keep. */
function compareDuplicates(first: Way, second: Way): number {
  return (
    first.arrivalMinutes - second.arrivalMinutes ||
    first.walkMeters - second.walkMeters ||
    second.departureMinutes - first.departureMinutes
  );
}

function compareRanks(first: Summary, second: Summary): number {
  return (
    first.arrivalMinutes - second.arrivalMinutes ||
    Math.max(1, first.tripIds.length) - Math.max(1, second.tripIds.length) ||
    second.departureMinutes - first.departureMinutes
  );
}

export function compareLatestFirst(first: Summary, second: Summary): number {
  return second.departureMinutes - first.departureMinutes || first.arrivalMinutes - second.arrivalMinutes;
}

/** Lists the bus itineraries within `limits`, without duplicates and dominated ones, in result order. */
export function searchExhaustively(dataset: Dataset, query: DayQuery, limits: Limits): Summary[] {
  const {
    minDepartureMinutes = -Infinity,
    minArrivalMinutes = -Infinity,
    maxArrivalMinutes = Infinity,
  } = limits;
  const { from, to, walk, isSamePlace } = locatePair(dataset, query);
  if (isSamePlace) return [];

  const buses = listBuses(dataset, query.date);
  const wayByBuses = new Map<string, Way>();
  const stopArrivalByBuses = new Map<string, number>();
  forEachWay(buses, from, to, (way) => {
    if (way.departureMinutes < minDepartureMinutes) return;
    const key = way.busIndexes.join();
    if (to.stops.includes(way.lastStop)) {
      stopArrivalByBuses.set(key, Math.min(way.arrivalMinutes, stopArrivalByBuses.get(key) ?? Infinity));
    }
    const duplicate = wayByBuses.get(key);
    // A tie goes to the later boarding, which is a locality's more central stop.
    if (!duplicate || compareDuplicates(way, duplicate) <= 0) wayByBuses.set(key, way);
  });

  const isEveryBusNeeded = ({ busIndexes, arrivalMinutes }: Way) =>
    busIndexes.every(
      (_, count) => arrivalMinutes < (stopArrivalByBuses.get(busIndexes.slice(0, count).join()) ?? Infinity),
    );
  const ways = [...wayByBuses.values()]
    .filter((way) => way.firstStop !== way.lastStop && isEveryBusNeeded(way))
    .filter((way) => way.arrivalMinutes >= minArrivalMinutes && way.arrivalMinutes <= maxArrivalMinutes)
    .map(({ busIndexes, departureMinutes, arrivalMinutes, walkMeters }) => ({
      departureMinutes,
      arrivalMinutes,
      walkMeters,
      tripIds: busIndexes.map((busIndex) => buses[busIndex].tripId),
    }));
  ways.sort(
    (first, second) =>
      compareRanks(first, second) ||
      first.walkMeters - second.walkMeters ||
      (first.tripIds.join(' ') < second.tripIds.join(' ') ? -1 : 1),
  );
  // In this order, an itinerary can only be dominated by, or lose a tie to, one before it.
  const isBeatenBy = (way: Summary, other: Summary) =>
    other.departureMinutes >= way.departureMinutes && other.tripIds.length <= way.tripIds.length;
  return ways
    .filter((way, index) => !ways.some((other, otherIndex) => otherIndex < index && isBeatenBy(way, other)))
    .filter((way) => !walk || way.arrivalMinutes - way.departureMinutes <= walk.minutes);
}

export function planExhaustively(dataset: Dataset, query: PlanQuery): Summary[] {
  const { walk, isSamePlace } = locatePair(dataset, query);
  if (isSamePlace) return [];
  const isArriveBy = query.mode === 'arriveBy';
  const itineraries = isArriveBy
    ? searchExhaustively(dataset, query, { minArrivalMinutes: 0, maxArrivalMinutes: query.timeMinutes })
    : searchExhaustively(dataset, query, { minDepartureMinutes: query.timeMinutes });
  if (isArriveBy) itineraries.sort(compareLatestFirst);
  if (walk) {
    const departureMinutes = query.timeMinutes - (isArriveBy ? walk.minutes : 0);
    const arrivalMinutes = departureMinutes + walk.minutes;
    itineraries.unshift({ departureMinutes, arrivalMinutes, walkMeters: walk.meters, tripIds: [] });
  }
  return itineraries.slice(0, 8).sort(compareRanks);
}
