import { z } from 'zod';

import { MAX_STOP_TIME_COUNT, serviceDateSchema } from '../../lib/timetable/datasetSchema';

/** One GTFS file. A blank cell is `undefined`; a column that rejects `undefined` must be in the header. */
export interface FeedTable<Schema extends z.ZodObject> {
  file: string;
  schema: Schema;
  /** The column whose value identifies what an invalid row belongs to. */
  idColumn?: keyof Schema['shape'] & string;
  maxRowCount: number;
}

const MAX_SHAPE_POINT_COUNT = 2_000_000;
const MAX_TEXT_LENGTH = 500;

const text = z
  .string('is required')
  .max(MAX_TEXT_LENGTH, { error: `must have at most ${MAX_TEXT_LENGTH} characters`, abort: true });
const optionalText = text.optional();
const integer = text.regex(/^\d{1,15}$/, 'must be a non-negative integer').transform(Number);

const date = text
  .regex(/^\d{8}$/, 'must be a date as YYYYMMDD')
  .transform((value) => `${value.slice(0, 4)}-${value.slice(4, 6)}-${value.slice(6)}`)
  .refine((value) => serviceDateSchema.safeParse(value).success, 'must be an existing date');

/** Seconds from 00:00 of the service date. */
const time = text
  .regex(/^([0-3]?\d|4[0-7]):[0-5]\d:[0-5]\d$/, 'must be a time as HH:MM:SS before 48:00:00')
  .transform(
    (value) => Number(value.slice(0, -6)) * 3600 + Number(value.slice(-5, -3)) * 60 + Number(value.slice(-2)),
  );

function createEnumSchema<const Values extends string[]>(...values: Values) {
  return z.enum(values, `must be one of ${values.join(', ')}`);
}

function createDegreesSchema(limit: number) {
  const message = `must be decimal degrees from -${limit} to ${limit}`;
  return text
    .regex(/^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?$/i, message)
    .transform(Number)
    .refine((degrees) => Math.abs(degrees) <= limit, message);
}

const flag = createEnumSchema('0', '1');
const boardingType = createEnumSchema('0', '1', '2', '3').optional();
const latitude = createDegreesSchema(90);
const longitude = createDegreesSchema(180);

function defineTable<Shape extends z.ZodRawShape>(
  file: string,
  shape: Shape,
  options: { idColumn?: keyof Shape & string; maxRowCount?: number } = {},
): FeedTable<z.ZodObject<Shape>> {
  return { file, schema: z.object(shape), maxRowCount: MAX_STOP_TIME_COUNT, ...options };
}

export const AGENCY_TABLE = defineTable('agency.txt', {
  agency_name: text,
  agency_url: optionalText,
  agency_timezone: optionalText,
  agency_lang: optionalText,
  agency_phone: optionalText,
  agency_email: optionalText,
});

export const FEED_INFO_TABLE = defineTable('feed_info.txt', {
  feed_publisher_name: optionalText,
  feed_lang: optionalText,
  feed_start_date: date.optional(),
  feed_end_date: date.optional(),
  feed_version: optionalText,
});

export const ATTRIBUTIONS_TABLE = defineTable('attributions.txt', { organization_name: text });

export const STOPS_TABLE = defineTable(
  'stops.txt',
  {
    stop_id: text,
    stop_name: optionalText,
    stop_lat: latitude.optional(),
    stop_lon: longitude.optional(),
    location_type: createEnumSchema('0', '1', '2', '3', '4').default('0'),
    parent_station: optionalText,
  },
  { idColumn: 'stop_id' },
);

export const ROUTES_TABLE = defineTable(
  'routes.txt',
  {
    route_id: text,
    route_short_name: optionalText,
    route_long_name: optionalText,
    route_type: integer.optional(),
    route_color: text.regex(/^#?[0-9A-F]{6}$/i, 'must be six hexadecimal digits').optional(),
  },
  { idColumn: 'route_id' },
);

export const CALENDAR_TABLE = defineTable(
  'calendar.txt',
  {
    service_id: text,
    monday: flag,
    tuesday: flag,
    wednesday: flag,
    thursday: flag,
    friday: flag,
    saturday: flag,
    sunday: flag,
    start_date: date,
    end_date: date,
  },
  { idColumn: 'service_id' },
);

export const CALENDAR_DATES_TABLE = defineTable(
  'calendar_dates.txt',
  { service_id: text, date, exception_type: createEnumSchema('1', '2') },
  { idColumn: 'service_id' },
);

export const TRIPS_TABLE = defineTable(
  'trips.txt',
  {
    trip_id: text,
    route_id: text,
    service_id: text,
    trip_headsign: optionalText,
    direction_id: flag.transform((value): 0 | 1 => (value === '1' ? 1 : 0)).optional(),
    shape_id: optionalText,
  },
  { idColumn: 'trip_id' },
);

export const STOP_TIMES_TABLE = defineTable(
  'stop_times.txt',
  {
    trip_id: text,
    stop_id: text,
    stop_sequence: integer,
    arrival_time: time.optional(),
    departure_time: time.optional(),
    stop_headsign: optionalText,
    pickup_type: boardingType,
    drop_off_type: boardingType,
    timepoint: flag.optional(),
  },
  { idColumn: 'trip_id' },
);

export const FREQUENCIES_TABLE = defineTable('frequencies.txt', {
  trip_id: text,
  start_time: time,
  end_time: time,
  headway_secs: integer.refine((seconds) => seconds > 0, 'must be greater than 0'),
  exact_times: flag.optional(),
});

export const SHAPES_TABLE = defineTable(
  'shapes.txt',
  { shape_id: text, shape_pt_lat: latitude, shape_pt_lon: longitude, shape_pt_sequence: integer },
  { idColumn: 'shape_id', maxRowCount: MAX_SHAPE_POINT_COUNT },
);
