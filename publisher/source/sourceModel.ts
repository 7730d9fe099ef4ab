import type { ServiceDate } from '../../lib/timetable/calendar';
import type { Place, Provenance, Route, Stop } from '../../lib/timetable/datasetSchema';

/**
 * The model that every source reader returns. A reader checks the syntax of single values and omits the records
 * that it rejects. References, duplicate ids, time order and positions are verified once, for all readers.
 */
export interface SourceTimetable {
  metadata: SourceMetadata;
  stops: SourceStop[];
  places: SourcePlace[];
  routes: SourceRoute[];
  trips: SourceTrip[];
  calendars: SourceCalendar[];
  /** Labels the service exceptions on these dates. The calendars alone determine which trips run. */
  holidays: SourceHoliday[];
}

export interface SourceLocation {
  /** Relative to the source directory or archive. */
  file: string;
  /** Starts at 1. Absent when a diagnostic concerns the whole file. */
  line?: number;
}

interface Located {
  location: SourceLocation;
}

/** `location` is where the source sets the end of its validity window. */
export interface SourceMetadata extends Located {
  /** Defaults to the name of a known island id, and otherwise to the id. */
  islandName?: string;
  operatorName: string;
  /** Defaults to the first date on which a trip runs. */
  validFrom?: ServiceDate;
  /** Defaults to the last date on which a trip runs. */
  validTo?: ServiceDate;
  provenance: Provenance;
}

export type SourceStop = Omit<Stop, 'islandId' | 'isTerminus'> & Located;

export type SourcePlace = Place & Located;

/** An empty `shape` is replaced by the stop positions of the route's longest trip. */
export type SourceRoute = Omit<Route, 'islandId'> & Located;

export interface SourceTrip extends Located {
  id: string;
  routeId: string;
  calendarId: string;
  directionId: 0 | 1;
  /** Null selects the name of the last stop. */
  headsign: string | null;
  /** In travel order. */
  calls: SourceCall[];
  /** The file that each call's `line` refers to. */
  callsFile: string;
}

/** Times count from 00:00 of the service date. A call without either time is interpolated by distance. */
export interface SourceCall {
  stopId: string;
  arrivalSeconds: number | null;
  departureSeconds: number | null;
  /** True when the source itself marks the time as approximate, so that it is never published as official. */
  isApproximate: boolean;
  pickupAllowed: boolean;
  dropOffAllowed: boolean;
  line: number;
}

export interface WeeklyPattern {
  /** ISO weekdays (1 is Monday). */
  weekdays: number[];
  startDate: ServiceDate;
  endDate: ServiceDate;
}

export interface SourceCalendar extends Located {
  id: string;
  /** Null when the source only lists dates; the publisher then infers the weekdays from `addedDates`. */
  weeklyPattern: WeeklyPattern | null;
  addedDates: ServiceDate[];
  removedDates: ServiceDate[];
}

export interface SourceHoliday {
  date: ServiceDate;
  name: string;
}
