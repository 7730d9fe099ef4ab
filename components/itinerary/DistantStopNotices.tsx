import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../lib/i18n/useFormatters';
import type { DayQuery, ItineraryDetail } from '../../lib/planner/types';
import { getDistanceMeters } from '../../lib/timetable/geometry';
import type { Timetable } from '../../lib/timetable/timetable';
import { Notice } from '../ui';

/** A settlement surrounds its stops, so only a much larger distance from its centre is worth a notice. */
const MIN_DISTANCE_METERS = { settlement: 1000, site: 300 };
const SETTLEMENT_KINDS = ['town', 'village', 'hamlet'];

interface DistantStopNoticesProps {
  timetable: Timetable;
  query: DayQuery;
  detail: ItineraryDetail;
}

/** An itinerary has no walk to a place's listed stop, so this says when that stop is far from the place. */
export function DistantStopNotices({ timetable, query, detail: { legs } }: DistantStopNoticesProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const waypoints = { origin: legs[0].from, destination: legs[legs.length - 1].to };

  return (['origin', 'destination'] as const).map((endpoint) => {
    const waypoint = waypoints[endpoint];
    const place = query[endpoint].type === 'place' ? timetable.placeById.get(query[endpoint].id) : undefined;
    if (!place?.stopIds.includes(waypoint.stopId ?? '') || place.isPositionEstimated) return null;
    const extent = SETTLEMENT_KINDS.includes(place.kind) ? 'settlement' : 'site';
    const distanceMeters = getDistanceMeters(place, waypoint);
    if (distanceMeters < MIN_DISTANCE_METERS[extent]) return null;
    const values = { stop: waypoint.name, place: place.name, distance: formatDistance(distanceMeters) };
    return <Notice key={endpoint} icon="walk" message={t(`itinerary.distantStop.${extent}`, values)} />;
  });
}
