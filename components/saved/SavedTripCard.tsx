import { useRouter } from 'expo-router';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTimetable } from '../../lib/datasets';
import { useFormatters } from '../../lib/i18n/useFormatters';
import { createSavedTripLink } from '../../lib/navigation/links';
import type { SavedTrip } from '../../lib/saved-items';
import { summarizeSavedTrip } from '../../lib/saved-items/tripResolution';
import { radii, spacing } from '../../lib/theme';
import type { ServiceDate } from '../../lib/timetable/calendar';
import { AppText, useCardShadow } from '../ui';
import { formatTripEndpoints, formatTripLabel, hasDefaultLabel } from './formatTripLabel';
import { SavedItemRow } from './SavedItemRow';
import { listTripWarnings, TripTimes, useSpokenTripTimes } from './TripTimes';

interface SavedTripCardProps {
  trip: SavedTrip;
  today: ServiceDate;
  onEdit(trip: SavedTrip): void;
  onDelete(trip: SavedTrip): Promise<boolean>;
}

export const SavedTripCard = memo(function SavedTripCard({
  trip,
  today,
  onEdit,
  onDelete,
}: SavedTripCardProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const router = useRouter();
  const { status, timetable } = useTimetable(trip.islandId);
  const summary = useMemo(() => summarizeSavedTrip(trip, timetable, today), [timetable, today, trip]);
  const isLoading = status === 'loading';
  const times = {
    detail: summary.detail,
    areTimesHidden: isLoading || summary.status === 'outsideValidity',
    warnings: isLoading ? [] : listTripWarnings(summary, t),
  };
  const spokenTimes = useSpokenTripTimes(times);

  const date = formatRelativeDate(trip.date, today);
  const subtitle = hasDefaultLabel(trip, t) ? date : `${date} · ${formatTripEndpoints(trip, t)}`;

  return (
    <View style={[styles.card, styles.corners, useCardShadow()]}>
      <SavedItemRow
        label={formatTripLabel(trip, t)}
        labelVariant="cardTitle"
        spokenSummary={`${subtitle}, ${spokenTimes}`}
        onOpen={() => router.push(createSavedTripLink(trip.id))}
        onEdit={() => onEdit(trip)}
        onDelete={() => onDelete(trip)}
        style={styles.corners}
      >
        <AppText variant="small" color="onSurfaceMuted">
          {subtitle}
        </AppText>
        <TripTimes {...times} timeColor={summary.status === 'outdated' ? 'onSurfaceMuted' : 'onSurface'} />
      </SavedItemRow>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  corners: { borderRadius: radii.card, borderCurve: 'continuous' },
});
