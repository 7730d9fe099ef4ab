import { z } from 'zod';

import { PLAN_MODES, type ItineraryDetail } from '../planner/types';
import {
  latitudeSchema,
  longitudeSchema,
  pathSegmentSchema,
  routeSchema,
  serviceDateSchema,
  timeSourceSchema,
} from '../timetable/datasetSchema';
import { labelSchema } from './label';

// These schemas are stored formats: later releases must keep reading them. See docs/storage.md.

const idSchema = z.string().min(1);

const namedPositionSchema = z.object({ name: z.string().min(1), lat: latitudeSchema, lon: longitudeSchema });

const waypointSchema = namedPositionSchema.extend({
  stopId: idSchema.nullable(),
  minutes: z.int(),
  timeSource: timeSourceSchema,
});

const legSchema = z.object({ from: waypointSchema, to: waypointSchema });

const snapshotSchema: z.ZodType<ItineraryDetail> = z.object({
  originName: z.string(),
  destinationName: z.string(),
  transferCount: z.int().nonnegative(),
  isEstimated: z.boolean(),
  legs: z
    .array(
      z.discriminatedUnion('type', [
        legSchema.extend({
          type: z.literal('bus'),
          route: routeSchema.pick({ id: true, shortName: true, color: true }),
          headsign: z.string(),
          intermediateCalls: z.array(waypointSchema),
        }),
        legSchema.extend({ type: z.literal('walk'), distanceMeters: z.number().nonnegative() }),
        legSchema.extend({ type: z.literal('transfer') }),
      ]),
    )
    .min(1),
});

const savedItemSchema = z.object({
  formatVersion: z.literal(1),
  id: idSchema,
  label: labelSchema,
  islandId: pathSegmentSchema,
  createdAt: z.iso.datetime(),
});

export const savedPlaceSchema = savedItemSchema.extend({
  ...namedPositionSchema.shape,
  /** For a locality, its first stop; null when it lists none. */
  stopId: idSchema.nullable(),
  placeId: idSchema.optional(),
});

export const savedTripSchema = savedItemSchema.extend({
  originStopId: idSchema.nullable(),
  originPlaceId: idSchema.optional(),
  origin: namedPositionSchema,
  destStopId: idSchema.nullable(),
  destPlaceId: idSchema.optional(),
  destination: namedPositionSchema,
  date: serviceDateSchema,
  /** The query's time, as HH:MM on the clock of `date`. */
  time: z.string().regex(/^([0-3]\d|4[0-7]):[0-5]\d$/),
  mode: z.enum(PLAN_MODES),
  legsSnapshot: snapshotSchema,
  datasetVersion: pathSegmentSchema,
  /** The snapshot comes from a sample timetable. */
  isSample: z.boolean(),
  /** The way back of another trip, for which no further return is offered. */
  isReturn: z.boolean().optional(),
});

const recentLocationSchema = z.object({
  ref: z.object({ islandId: pathSegmentSchema, type: z.enum(['stop', 'place']), id: idSchema }),
  ...namedPositionSchema.shape,
});

export const recentSearchesSchema = z.object({
  formatVersion: z.literal(1),
  searches: z.array(z.object({ origin: recentLocationSchema, destination: recentLocationSchema })),
});

export type NamedPosition = z.infer<typeof namedPositionSchema>;
export type SavedItem = z.infer<typeof savedItemSchema>;
export type SavedPlace = z.infer<typeof savedPlaceSchema>;
export type SavedTrip = z.infer<typeof savedTripSchema>;
export type RecentLocation = z.infer<typeof recentLocationSchema>;
export type RecentSearch = z.infer<typeof recentSearchesSchema>['searches'][number];
