import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../ui';
import type { PlannedItinerary } from './ItineraryGate';
import { useSaveTrips } from './useSaveTrips';

interface SaveTripButtonProps {
  plannedItineraries: readonly PlannedItinerary[];
  /** Set for a saved trip whose times an update has changed, which no longer equals its snapshot. */
  isSaved?: boolean;
}

export function SaveTripButton({ plannedItineraries, isSaved }: SaveTripButtonProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { areSaved, saveTrips } = useSaveTrips(plannedItineraries);
  return isSaved || areSaved ? (
    <Button
      variant="tonal"
      icon="star"
      label={t('itinerary.saved')}
      accessibilityLabel={t('itinerary.savedLabel')}
      onPress={() => router.dismissTo('/saved')}
      style={styles.button}
    />
  ) : (
    <Button
      icon="star-outline"
      label={t('itinerary.save', { count: plannedItineraries.length })}
      onPress={() => void saveTrips()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
