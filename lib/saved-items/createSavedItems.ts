import type { AppDependencies } from '../dependencies/appDependencies';
import { requireLocation } from '../planner/endpoints';
import type { ItineraryDetail, PlanQuery } from '../planner/types';
import { formatServiceTime } from '../timetable/clockTime';
import type { LocationRef } from '../timetable/locationRef';
import type { Timetable } from '../timetable/timetable';
import { createDefaultLabel } from './label';
import type { SavedItem, SavedPlace, SavedTrip } from './savedItemSchemas';
import { getDeparture } from './snapshot';

type IdentitySource = Pick<AppDependencies, 'clock' | 'createUuid'>;

export interface TripToSave {
  timetable: Timetable;
  query: PlanQuery;
  detail: ItineraryDetail;
  /** Shortened when it exceeds the label limit. */
  label: string;
  isReturn?: boolean;
}

function createSavedItem(
  { clock, createUuid }: IdentitySource,
  timetable: Timetable,
  name: string,
): SavedItem {
  return {
    formatVersion: 1,
    id: createUuid(),
    label: createDefaultLabel(name),
    islandId: timetable.island.id,
    createdAt: new Date(clock.getEpochMilliseconds()).toISOString(),
  };
}

function describeLocation(timetable: Timetable, location: LocationRef) {
  const { name, lat, lon, stopIndexes } = requireLocation(timetable, location);
  const position = { name, lat, lon };
  if (location.type === 'stop') return { position, stopId: location.id, placeId: undefined };
  const stopId = stopIndexes.length > 0 ? timetable.stops[stopIndexes[0]].id : null;
  return { position, stopId, placeId: location.id };
}

export function createSavedPlace(
  source: IdentitySource,
  timetable: Timetable,
  location: LocationRef,
): SavedPlace {
  const { position, stopId, placeId } = describeLocation(timetable, location);
  return { ...createSavedItem(source, timetable, position.name), ...position, stopId, placeId };
}

/** A fallback itinerary starts at the stop of the missed transfer, not at the query's origin. */
function getTripOrigin(timetable: Timetable, { origin }: PlanQuery, detail: ItineraryDetail): LocationRef {
  const { stopId } = getDeparture(detail);
  if (stopId === null || detail.originName === requireLocation(timetable, origin).name) return origin;
  return { islandId: origin.islandId, type: 'stop', id: stopId };
}

export function createSavedTrip(
  source: IdentitySource,
  { timetable, query, detail, label, isReturn }: TripToSave,
): SavedTrip {
  const origin = describeLocation(timetable, getTripOrigin(timetable, query, detail));
  const destination = describeLocation(timetable, query.destination);
  return {
    ...createSavedItem(source, timetable, label),
    originStopId: origin.stopId,
    originPlaceId: origin.placeId,
    origin: origin.position,
    destStopId: destination.stopId,
    destPlaceId: destination.placeId,
    destination: destination.position,
    date: query.date,
    time: formatServiceTime(query.timeMinutes),
    mode: query.mode,
    legsSnapshot: detail,
    datasetVersion: timetable.island.datasetVersion,
    isSample: timetable.provenance.isSample,
    ...(isReturn && { isReturn }),
  };
}
