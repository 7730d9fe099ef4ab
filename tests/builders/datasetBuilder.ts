import {
  DATASET_FORMAT_VERSION,
  DAY_TYPES,
  type Dataset,
  type Island,
  type Place,
  type Provenance,
  type Route,
  type Service,
  type Stop,
  type StopTime,
  type Trip,
} from '../../lib/timetable/datasetSchema';
import { EARTH_RADIUS_METERS, RADIANS_PER_DEGREE, type Coordinates } from '../../lib/timetable/geometry';
import type { LocationRef } from '../../lib/timetable/locationRef';
import { createTimetable, type Timetable } from '../../lib/timetable/timetable';

export const TUESDAY = '2027-01-12';
export const FRIDAY = '2027-01-15';
export const SATURDAY = '2027-01-16';
export const SUNDAY = '2027-01-17';

const DEFAULT_ISLAND_ID = 'pico';
const REFERENCE_POSITION: Coordinates = { lat: 38.45, lon: -28.5 };
const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;
/** Farther than the longest walk. */
const DEFAULT_STOP_SPACING_METERS = 2000;

/** A straight-line offset from a fixed point on Pico. An explicit `lat` or `lon` overrides it. */
interface PositionOptions extends Partial<Coordinates> {
  eastMeters?: number;
  northMeters?: number;
}

export type StopOptions = Pick<Stop, 'id'> & Partial<Pick<Stop, 'name' | 'aliases'>> & PositionOptions;
export type PlaceOptions = Pick<Place, 'id'> & Partial<Place> & PositionOptions;

/** Times are HH:MM. A trip's first and last calls default to official, and the others to estimated. */
export type CallOptions = Pick<StopTime, 'stopId' | 'departure'> &
  Partial<Pick<StopTime, 'arrival' | 'timeSource' | 'pickupAllowed' | 'dropOffAllowed'>>;

export interface TripOptions extends Partial<Trip> {
  /** A string is a stop id and a time, such as "Madalena 08:00". */
  calls: (string | CallOptions)[];
}

export interface DatasetOptions {
  /** Defaults to Pico, valid for all of 2027. */
  island?: Partial<Island>;
  provenance?: Partial<Provenance>;
  /** A stop that is not listed here is named after its id, and is out of walking range of every other. */
  stops?: StopOptions[];
  places?: PlaceOptions[];
  /** A route that is not listed here is named after its id. */
  routes?: (Pick<Route, 'id'> & Partial<Route>)[];
  /** "weekday", "saturday" and "sunday" exist without being listed. Dates default to the validity window. */
  services?: (Pick<Service, 'id'> & Partial<Service>)[];
  /** A trip defaults to id "trip-<n>" (from 1), route "1", direction 0 and the "weekday" service. */
  trips: TripOptions[];
}

function getPosition({ eastMeters = 0, northMeters = 0, lat, lon }: PositionOptions): Coordinates {
  const metersPerLongitudeDegree = METERS_PER_DEGREE * Math.cos(REFERENCE_POSITION.lat * RADIANS_PER_DEGREE);
  return {
    lat: lat ?? REFERENCE_POSITION.lat + northMeters / METERS_PER_DEGREE,
    lon: lon ?? REFERENCE_POSITION.lon + eastMeters / metersPerLongitudeDegree,
  };
}

function parseCall(call: string | CallOptions): CallOptions {
  if (typeof call !== 'string') return call;
  const separatorIndex = call.lastIndexOf(' ');
  return { stopId: call.slice(0, separatorIndex), departure: call.slice(separatorIndex + 1) };
}

function buildStopTimes(tripId: string, calls: CallOptions[]): StopTime[] {
  return calls.map(({ departure, arrival, ...call }, sequence) => ({
    tripId,
    sequence,
    departure: `${departure}:00`,
    ...(arrival && { arrival: `${arrival}:00` }),
    timeSource: sequence === 0 || sequence === calls.length - 1 ? 'official' : 'estimated',
    ...call,
  }));
}

/** Returns `listedItems`, then an item for each other id of `referencedIds`. */
function addReferencedItems<Item extends { id: string }>(
  listedItems: Item[],
  referencedIds: string[],
): (Pick<Item, 'id'> & Partial<Item>)[] {
  const missingIds = [...new Set(referencedIds)].filter((id) => !listedItems.some((item) => item.id === id));
  return [...listedItems, ...missingIds.map((id) => ({ id }) as Item)];
}

function buildStops(islandId: string, listedStops: StopOptions[], stopTimes: StopTime[]): Stop[] {
  const stopIds = stopTimes.map(({ stopId }) => stopId);
  return addReferencedItems(listedStops, stopIds).map(({ id, name = id, aliases = [], ...offset }, index) => {
    const defaultOffset = { eastMeters: index * DEFAULT_STOP_SPACING_METERS, northMeters: 3000 };
    return {
      id,
      islandId,
      name,
      aliases,
      ...getPosition(Object.keys(offset).length > 0 ? offset : defaultOffset),
      isTerminus: stopTimes.some(({ stopId, timeSource }) => stopId === id && timeSource === 'official'),
    };
  });
}

/** A place without a position is centred on its first stop. */
function buildPlace(options: PlaceOptions, stops: Stop[]): Place {
  const {
    id,
    name = id,
    aliases = [],
    kind = 'town',
    stopIds = [],
    isPositionEstimated,
    ...offset
  } = options;
  const firstStop = stops.find((stop) => stop.id === stopIds[0]);
  const position = getPosition(firstStop && Object.keys(offset).length === 0 ? firstStop : offset);
  return {
    id,
    name,
    aliases,
    kind,
    ...position,
    stopIds,
    ...(isPositionEstimated && { isPositionEstimated }),
  };
}

export function buildDataset(options: DatasetOptions): Dataset {
  const {
    id: islandId = DEFAULT_ISLAND_ID,
    validFrom = '2027-01-01',
    validTo = '2027-12-31',
  } = options.island ?? {};
  const getTripId = (index: number) => options.trips[index].id ?? `trip-${index + 1}`;
  const stopTimes = options.trips.flatMap(({ calls }, index) =>
    buildStopTimes(getTripId(index), calls.map(parseCall)),
  );
  const stops = buildStops(islandId, options.stops ?? [], stopTimes);

  const trips = options.trips.map(({ calls, ...trip }, index): Trip => {
    const lastStopId = parseCall(calls[calls.length - 1]).stopId;
    const headsign = stops.find((stop) => stop.id === lastStopId)!.name;
    return { id: getTripId(index), routeId: '1', directionId: 0, headsign, serviceId: 'weekday', ...trip };
  });
  const routeIds = trips.map(({ routeId }) => routeId);
  const routes = addReferencedItems(options.routes ?? [], routeIds).map((route): Route => {
    return { islandId, shortName: route.id, longName: `Line ${route.id}`, color: null, shape: [], ...route };
  });
  const serviceIds = trips.map(({ serviceId }) => serviceId);
  const services = addReferencedItems(options.services ?? [], serviceIds).map((service): Service => {
    const dayType = DAY_TYPES.find((candidate) => candidate === service.id) ?? 'weekday';
    return { dayType, startDate: validFrom, endDate: validTo, exceptions: [], ...service };
  });

  return {
    formatVersion: DATASET_FORMAT_VERSION,
    island: {
      id: islandId,
      name: 'Pico',
      covered: true,
      operatorName: 'Test Operator',
      datasetVersion: 'v1',
      validFrom,
      validTo,
      stopCount: stops.length,
      routeCount: routes.length,
      ...options.island,
    },
    provenance: {
      source: 'Test timetable',
      credit: 'Test Operator',
      checkedOn: validFrom,
      operatorContact: {},
      validToSetBy: 'operator',
      isSample: false,
      ...options.provenance,
    },
    stops,
    places: (options.places ?? []).map((place) => buildPlace(place, stops)),
    routes,
    trips,
    stopTimes,
    services,
  };
}

export function buildTimetable(options: DatasetOptions): Timetable {
  return createTimetable(buildDataset(options));
}

export function createStopRef(id: string, islandId = DEFAULT_ISLAND_ID): LocationRef {
  return { islandId, type: 'stop', id };
}

export function createPlaceRef(id: string, islandId = DEFAULT_ISLAND_ID): LocationRef {
  return { islandId, type: 'place', id };
}
