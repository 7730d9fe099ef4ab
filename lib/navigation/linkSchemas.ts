import { z } from 'zod';

import { PLAN_MODES, type PlanQuery } from '../planner/types';
import { MINUTES_PER_DAY } from '../timetable/clockTime';
import { serviceDateSchema } from '../timetable/datasetSchema';
import { parseLocationKey } from '../timetable/locationRef';

// Link parameters can come from outside the app, so every route parses them with one of these schemas.

const idSchema = z.string().min(1);
const flagSchema = z.stringbool().default(false);
const integerSchema = z
  .string()
  .regex(/^\d{1,4}$/)
  .transform(Number);
const minutesSchema = integerSchema.pipe(z.number().lt(2 * MINUTES_PER_DAY));
const locationSchema = z.string().transform((key, context) => {
  const location = parseLocationKey(key);
  if (location) return location;
  context.addIssue(`Location key "${key}" is not <islandId>:<type>:<id>`);
  return z.NEVER;
});

const dayQuerySchema = z.object({ from: locationSchema, to: locationSchema, date: serviceDateSchema });
const planQuerySchema = dayQuerySchema.extend({ time: minutesSchema, mode: z.enum(PLAN_MODES) });
const itineraryParamsSchema = planQuerySchema.extend({ itineraryId: idSchema });

function toPlanQuery({ from, to, date, time, mode }: z.infer<typeof planQuerySchema>): PlanQuery {
  return { origin: from, destination: to, date, timeMinutes: time, mode };
}

export const searchLinkSchema = z.discriminatedUnion('field', [
  z.object({ field: z.enum(['origin', 'destination']) }),
  z.object({ field: z.literal('dayTripOrigin'), date: serviceDateSchema }),
]);

export type SearchTarget = z.infer<typeof searchLinkSchema>;

export const resultsLinkSchema = planQuerySchema
  .extend({ isReturn: flagSchema })
  .transform((params) => ({ query: toPlanQuery(params), isReturn: params.isReturn }));

export const itineraryLinkSchema = itineraryParamsSchema
  .extend({ isReturn: flagSchema })
  .transform((params) => ({
    query: toPlanQuery(params),
    isReturn: params.isReturn,
    itineraryId: params.itineraryId,
  }));

export const driverCardLinkSchema = itineraryParamsSchema
  .extend({ legIndex: integerSchema })
  .transform((params) => ({
    query: toPlanQuery(params),
    itineraryId: params.itineraryId,
    legIndex: params.legIndex,
  }));

export const savedTripLinkSchema = z.object({ savedTripId: idSchema });

export const routeLinkSchema = z.object({
  islandId: idSchema,
  routeId: idSchema,
  directionId: integerSchema.pipe(z.literal([0, 1])).optional(),
  date: serviceDateSchema.optional(),
});

export const stopLinkSchema = z.object({
  islandId: idSchema,
  stopId: idSchema,
  date: serviceDateSchema.optional(),
});

export const dayTripsLinkSchema = z
  .object({ from: locationSchema, date: serviceDateSchema })
  .transform(({ from, date }) => ({ origin: from, date }));

export const dayTripLinkSchema = dayQuerySchema
  .extend({ time: minutesSchema, backBy: minutesSchema.optional() })
  .transform(({ from, to, date, time, backBy }) => ({
    query: { origin: from, date, departAfterMinutes: time, backByMinutes: backBy ?? null },
    destination: to,
  }));

export const mapLinkSchema = z.discriminatedUnion('subject', [
  z.object({ subject: z.literal('island'), islandId: idSchema }),
  z.object({ subject: z.literal('route'), islandId: idSchema, routeId: idSchema }),
  z.object({ subject: z.literal('stop'), islandId: idSchema, stopId: idSchema }),
  itineraryParamsSchema.extend({ subject: z.literal('itinerary') }).transform((params) => ({
    subject: params.subject,
    islandId: params.from.islandId,
    query: toPlanQuery(params),
    itineraryId: params.itineraryId,
  })),
]);

export type MapSubject = z.infer<typeof mapLinkSchema>;
