import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { describeItinerary } from '../../lib/planner';
import { useSavedTrips } from '../../lib/saved-items';
import { useShowToast } from '../ui';
import type { PlannedItinerary } from './ItineraryGate';

/** Saves one itinerary, or an outward and a return one, with feedback. */
export function useSaveTrips(plannedItineraries: readonly PlannedItinerary[]) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { findSavedTrip, saveTrip } = useSavedTrips();
  const trips = plannedItineraries.map(({ timetable, query, itinerary, isReturn }) => {
    const detail = describeItinerary(timetable, query, itinerary);
    return {
      timetable,
      query,
      detail,
      isReturn,
      label: t('common.fromTo', { origin: detail.originName, destination: detail.destinationName }),
    };
  });

  async function saveTrips() {
    try {
      for (const trip of trips) await saveTrip(trip);
    } catch {
      showToast({ message: t('saved.writeFailed'), isError: true });
      return;
    }
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    showToast({ message: t('itinerary.savedToast', { count: trips.length }) });
  }

  return { areSaved: trips.every(({ query, detail }) => findSavedTrip(query, detail) !== null), saveTrips };
}
