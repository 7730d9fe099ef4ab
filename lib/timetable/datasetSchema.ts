import { z } from 'zod';

export const DATASET_FORMAT_VERSION = 1;
export const MAX_DATASET_BYTES = 64 * 1024 * 1024;
export const MAX_STOP_TIME_COUNT = 500_000;

export const DAY_TYPES = ['weekday', 'saturday', 'sunday'] as const;
export const PLACE_KINDS = ['town', 'village', 'hamlet', 'port', 'airport', 'hospital', 'sight'] as const;

/** Island ids and dataset versions are path segments, on the server and on the device. */
export const pathSegmentSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,63}$/);
export const serviceDateSchema = z.iso.date();
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const timeSourceSchema = z.enum(['official', 'estimated']);

const textSchema = z.string().min(1);
/** HH:MM:00 on the service date's clock, from 00:00 to 47:59. */
const clockTimeSchema = z.string().regex(/^([0-3]\d|4[0-7]):[0-5]\d:00$/);

export const islandSchema = z.object({
  id: pathSegmentSchema,
  name: textSchema,
  covered: z.literal(true),
  operatorName: textSchema,
  datasetVersion: pathSegmentSchema,
  validFrom: serviceDateSchema,
  validTo: serviceDateSchema,
  stopCount: z.int().nonnegative(),
  routeCount: z.int().nonnegative(),
});

export const provenanceSchema = z.object({
  source: textSchema,
  credit: textSchema,
  /** Absent for a feed that was published without a record of when it was checked. */
  checkedOn: serviceDateSchema.optional(),
  operatorContact: z.object({
    website: z.url({ protocol: /^https?$/ }).optional(),
    phone: textSchema.optional(),
    email: z.email().optional(),
  }),
  validToSetBy: z.enum(['operator', 'maintainer']),
  isSample: z.boolean(),
});

export const stopSchema = z.object({
  id: textSchema,
  islandId: textSchema,
  name: textSchema,
  aliases: z.array(textSchema),
  lat: latitudeSchema,
  lon: longitudeSchema,
  isTerminus: z.boolean(),
});

export const placeSchema = z.object({
  id: textSchema,
  name: textSchema,
  aliases: z.array(textSchema),
  kind: z.enum(PLACE_KINDS),
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** When empty, the place is reached by a walk from its position, unless `isPositionEstimated`. */
  stopIds: z.array(textSchema),
  isPositionEstimated: z.boolean().optional(),
});

export const routeSchema = z.object({
  id: textSchema,
  islandId: textSchema,
  shortName: textSchema,
  longName: textSchema,
  /** Six hexadecimal digits without "#", as in GTFS. */
  color: z
    .string()
    .regex(/^[0-9A-F]{6}$/)
    .nullable(),
  /** [latitude, longitude] pairs. */
  shape: z.array(z.tuple([latitudeSchema, longitudeSchema])),
});

export const tripSchema = z.object({
  id: textSchema,
  routeId: textSchema,
  directionId: z.literal([0, 1]),
  headsign: textSchema,
  serviceId: textSchema,
});

export const stopTimeSchema = z.object({
  tripId: textSchema,
  stopId: textSchema,
  sequence: z.int().nonnegative(),
  departure: clockTimeSchema,
  /** Defaults to `departure`. */
  arrival: clockTimeSchema.optional(),
  timeSource: timeSourceSchema,
  /** Defaults to true. */
  pickupAllowed: z.boolean().optional(),
  /** Defaults to true. */
  dropOffAllowed: z.boolean().optional(),
});

export const serviceSchema = z.object({
  id: textSchema,
  dayType: z.enum(DAY_TYPES),
  /** ISO weekdays (1 is Monday) within `dayType`. Defaults to every weekday of `dayType`. */
  operatingWeekdays: z.array(z.int().min(1).max(7)).optional(),
  startDate: serviceDateSchema,
  endDate: serviceDateSchema,
  /** An exception overrides the weekday rule and the date range. `label` is set for holidays only. */
  exceptions: z.array(
    z.object({ date: serviceDateSchema, added: z.boolean(), label: textSchema.optional() }),
  ),
});

export const datasetSchema = z.object({
  formatVersion: z.literal(DATASET_FORMAT_VERSION),
  island: islandSchema,
  provenance: provenanceSchema,
  stops: z.array(stopSchema),
  places: z.array(placeSchema),
  routes: z.array(routeSchema),
  trips: z.array(tripSchema),
  /** Contiguous per trip, in the order of `trips`, by ascending `sequence`; at least two per trip. */
  stopTimes: z.array(stopTimeSchema),
  services: z.array(serviceSchema),
});

export type DayType = (typeof DAY_TYPES)[number];
export type PlaceKind = (typeof PLACE_KINDS)[number];
export type TimeSource = z.infer<typeof timeSourceSchema>;
export type Island = z.infer<typeof islandSchema>;
export type Provenance = z.infer<typeof provenanceSchema>;
export type Stop = z.infer<typeof stopSchema>;
export type Place = z.infer<typeof placeSchema>;
export type Route = z.infer<typeof routeSchema>;
export type Trip = z.infer<typeof tripSchema>;
export type StopTime = z.infer<typeof stopTimeSchema>;
export type Service = z.infer<typeof serviceSchema>;
export type Dataset = z.infer<typeof datasetSchema>;
