import { describeItinerary, planTrip, type PlanQuery } from '../../lib/planner';
import { createSavedPlace, createSavedTrip } from '../../lib/saved-items/createSavedItems';
import type { SavedPlace, SavedTrip } from '../../lib/saved-items/savedItemSchemas';
import { parseClockTime } from '../../lib/timetable/clockTime';
import type { Dataset } from '../../lib/timetable/datasetSchema';
import type { LocationRef } from '../../lib/timetable/locationRef';
import { createTimetable } from '../../lib/timetable/timetable';
import { createPlaceRef, TUESDAY } from './datasetBuilder';

const IDENTITY_SOURCE = {
  createUuid: () => '',
  clock: { getEpochMilliseconds: () => Date.UTC(2027, 0, 10) },
};

export interface SavedTripOptions extends Partial<Pick<PlanQuery, 'date' | 'mode'>> {
  /** Also the item's id. */
  label: string;
  origin: LocationRef;
  destination: LocationRef;
  /** HH:MM. */
  time: string;
}

/** Saves the first itinerary that the planner finds on `dataset`. */
export function buildSavedTrip(
  dataset: Dataset,
  { label, time, ...queryOptions }: SavedTripOptions,
): SavedTrip {
  const timetable = createTimetable(dataset);
  const query: PlanQuery = {
    date: TUESDAY,
    mode: 'departAfter',
    timeMinutes: parseClockTime(time),
    ...queryOptions,
  };
  const { status, itineraries } = planTrip(timetable, query);
  if (status !== 'ok') throw new Error(`The query of saved trip "${label}" has status "${status}"`);
  const detail = describeItinerary(timetable, query, itineraries[0]);
  return { ...createSavedTrip(IDENTITY_SOURCE, { timetable, query, detail, label }), id: label };
}

/** On the published Pico dataset; defaults to the 10:00 from Madalena to Lajes do Pico. */
export function buildPicoTrip(pico: Dataset, options: Partial<SavedTripOptions> = {}) {
  return buildSavedTrip(pico, {
    label: 'Whale museum day',
    origin: createPlaceRef('madalena'),
    destination: createPlaceRef('lajes-do-pico'),
    time: '09:30',
    ...options,
  });
}

/** `label` is also the item's id. */
export function buildSavedPlace(dataset: Dataset, label: string, location: LocationRef): SavedPlace {
  return { ...createSavedPlace(IDENTITY_SOURCE, createTimetable(dataset), location), id: label, label };
}

/** Returns the AsyncStorage entries of `items`, for a harness's `records` option. */
export function createSavedItemRecords(items: (SavedPlace | SavedTrip)[]): Record<string, unknown> {
  return Object.fromEntries(
    items.map((item) => [`${'legsSnapshot' in item ? 'savedTrip' : 'savedPlace'}/${item.id}`, item]),
  );
}
