import { useTranslation } from 'react-i18next';

import type { ItineraryDetail } from '../../lib/planner/types';
import { getArrival, getDeparture } from '../../lib/saved-items/snapshot';
import { Notice } from '../ui';

/** Says how `detail` differs from `snapshot`. They use the same buses, and at least one time differs. */
export function TripChangeNotice({
  snapshot,
  detail,
}: {
  snapshot: ItineraryDetail;
  detail: ItineraryDetail;
}) {
  const { t } = useTranslation();
  const times = {
    departure: getDeparture(detail),
    savedDeparture: getDeparture(snapshot),
    arrival: getArrival(detail),
    savedArrival: getArrival(snapshot),
  };
  const sentences: string[] = [];
  if (times.departure.minutes !== times.savedDeparture.minutes)
    sentences.push(t('saved.trip.departureChanged'));
  if (times.arrival.minutes !== times.savedArrival.minutes) sentences.push(t('saved.trip.arrivalChanged'));
  if (sentences.length === 0) sentences.push(t('saved.trip.connectionChanged'));
  return (
    <Notice
      icon="time-outline"
      title={t('saved.trip.changedTitle')}
      message={sentences.join(' ')}
      times={times}
    />
  );
}
