import type { ServiceDate } from '../timetable/calendar';
import type { ScheduledTime } from '../timetable/clockTime';
import type { Place, Route, Stop, TimeSource } from '../timetable/datasetSchema';
import type { Coordinates } from '../timetable/geometry';
import type { LocationRef } from '../timetable/locationRef';

// Every time in this file is in minutes from 00:00 of the query's date.

export const PLAN_MODES = ['departAfter', 'arriveBy'] as const;
export type PlanMode = (typeof PLAN_MODES)[number];

export interface DayQuery {
  origin: LocationRef;
  destination: LocationRef;
  date: ServiceDate;
}

export interface PlanQuery extends DayQuery {
  timeMinutes: number;
  mode: PlanMode;
}

interface LegTimes {
  departureMinutes: number;
  arrivalMinutes: number;
}

export interface BusLeg extends LegTimes {
  type: 'bus';
  fromStopId: string;
  toStopId: string;
  tripId: string;
  routeId: string;
  /** Zero-based indexes into the trip's calls. */
  boardingCallIndex: number;
  alightingCallIndex: number;
  departureTimeSource: TimeSource;
  arrivalTimeSource: TimeSource;
}

export interface WalkLeg extends LegTimes {
  type: 'walk';
  /** Null at the position of a place that lists no stop. */
  fromStopId: string | null;
  toStopId: string | null;
  distanceMeters: number;
}

/** The wait at the next bus's boarding stop. A walk between two buses is a `WalkLeg` before it. */
export interface TransferLeg extends LegTimes {
  type: 'transfer';
  fromStopId: string;
  toStopId: string;
}

export type Leg = BusLeg | WalkLeg | TransferLeg;

export interface Itinerary extends LegTimes {
  /** Unique among the itineraries of a `DayQuery`, and stable within a dataset version. */
  id: string;
  /** Estimated when the itinerary starts with a walk. */
  departureTimeSource: TimeSource;
  /** Estimated when the itinerary ends with a walk. */
  arrivalTimeSource: TimeSource;
  transferCount: number;
  /** True when a boarding or alighting time is estimated, or a leg is a walk. */
  isEstimated: boolean;
  legs: Leg[];
}

/** The times of `itinerary` count from 00:00 of `date`. */
export interface DatedItinerary {
  date: ServiceDate;
  itinerary: Itinerary;
}

/** `itineraries` is empty unless `status` is `ok`. */
export type PlanResult = { itineraries: Itinerary[] } & (
  | { status: 'ok' | 'samePlace' | 'outsideValidity' | 'differentIslands' }
  | {
      status: 'noneAtThisTime';
      /** The date's last itinerary for `departAfter`, or its first for `arriveBy`. */
      closestItinerary: Itinerary;
      /** The first itinerary of the next date that has one, inside the validity window. */
      nextAvailable: DatedItinerary | null;
    }
  | { status: 'noneOnDate'; nextAvailable: DatedItinerary | null }
  | { status: 'noStopNearby'; endpoint: 'origin' | 'destination'; nearestStop: Stop; distanceMeters: number }
);

export interface Waypoint extends Coordinates, ScheduledTime {
  /** Null at the position of a place that lists no stop. */
  stopId: string | null;
  name: string;
}

export type RouteLabel = Pick<Route, 'id' | 'shortName' | 'color'>;

export type LegDetail = { from: Waypoint; to: Waypoint } & (
  | { type: 'bus'; route: RouteLabel; headsign: string; intermediateCalls: Waypoint[] }
  | { type: 'walk'; distanceMeters: number }
  | { type: 'transfer' }
);

/** An itinerary with names and positions resolved, so that it can be shown and stored without its dataset. */
export interface ItineraryDetail {
  originName: string;
  destinationName: string;
  transferCount: number;
  isEstimated: boolean;
  legs: LegDetail[];
}

export interface DaySummary {
  date: ServiceDate;
  itineraryCount: number;
  holidayLabel: string | null;
}

export interface TransferRisk {
  transferSlackMinutes: number;
  isTight: boolean;
}

export interface DayTripQuery {
  origin: LocationRef;
  date: ServiceDate;
  departAfterMinutes: number;
  backByMinutes: number | null;
}

/** The earliest arrival at `place`, and the last return from it. */
export interface DayTrip {
  place: Place;
  outwardDeparture: ScheduledTime;
  outwardArrival: ScheduledTime;
  returnDeparture: ScheduledTime;
  returnArrival: ScheduledTime;
  stayMinutes: number;
}

export interface DayTripItineraries {
  outwardItinerary: Itinerary;
  returnItinerary: Itinerary;
  stayMinutes: number;
}
