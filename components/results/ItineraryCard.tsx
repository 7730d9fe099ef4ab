import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useFormatters } from '../../lib/i18n/useFormatters';
import { getArrivalTime, getDepartureTime, getDurationMinutes } from '../../lib/planner/itineraryTimes';
import type { Itinerary } from '../../lib/planner/types';
import { spacing } from '../../lib/theme';
import type { Timetable } from '../../lib/timetable/timetable';
import { AppText, Badge, Icon, RouteBadge, TimeRange, TouchableCard } from '../ui';
import { formatTransferSummary } from './formatTransferSummary';

const BADGE_TONES = {
  next: 'success',
  latest: 'success',
  departed: 'neutral',
  noReturn: 'warning',
  estimated: 'neutral',
} as const;

export type ItineraryBadge = keyof typeof BADGE_TONES;

interface ItineraryCardProps extends Pick<ViewProps, 'onLayout'> {
  timetable: Timetable;
  itinerary: Itinerary;
  /** The card adds `estimated` by itself. */
  badges?: readonly ItineraryBadge[];
  /** For a walk that can start at any time. */
  isUntimed?: boolean;
  onPress(): void;
}

export function ItineraryCard({
  timetable,
  itinerary,
  badges = [],
  isUntimed,
  onPress,
  onLayout,
}: ItineraryCardProps) {
  const { t } = useTranslation();
  const { formatDuration, formatSpokenDuration, formatSpokenTimeRange } = useFormatters();
  const departure = getDepartureTime(itinerary);
  const arrival = getArrivalTime(itinerary);
  const durationMinutes = getDurationMinutes(itinerary);
  const transferSummary = formatTransferSummary(itinerary, t);
  const allBadges: readonly ItineraryBadge[] = itinerary.isEstimated ? [...badges, 'estimated'] : badges;
  // A walk is null.
  const routes = itinerary.legs
    .filter((leg) => leg.type !== 'transfer')
    .map((leg) => (leg.type === 'bus' ? timetable.routeById.get(leg.routeId)! : null));
  const labelParts = [
    isUntimed ? t('plan.anyTime') : formatSpokenTimeRange(departure, arrival),
    formatSpokenDuration(durationMinutes),
    ...routes.flatMap((route) => (route ? t('results.spokenRoute', { route: route.shortName }) : [])),
    transferSummary,
    ...allBadges.map((badge) => t(`results.badge.${badge}`)),
  ];

  return (
    <TouchableCard
      testID="itinerary-card"
      label={labelParts.join(', ')}
      onPress={onPress}
      onLayout={onLayout}
      style={styles.card}
    >
      <View style={styles.row}>
        {isUntimed ? (
          <AppText variant="headline">{t('plan.anyTime')}</AppText>
        ) : (
          <TimeRange
            variant="headline"
            color={badges.includes('departed') ? 'onSurfaceMuted' : 'onSurface'}
            departure={departure}
            arrival={arrival}
          />
        )}
        <AppText variant="bodyStrong">{formatDuration(durationMinutes)}</AppText>
      </View>
      <View style={styles.row}>
        <View style={styles.group}>
          {routes.map((route, legIndex) =>
            route ? (
              <RouteBadge key={legIndex} route={route} />
            ) : (
              <Icon key={legIndex} name="walk" size={18} color="onSurfaceMuted" />
            ),
          )}
          <AppText variant="small" color="onSurfaceMuted" style={styles.summary}>
            {transferSummary}
          </AppText>
        </View>
        {allBadges.length > 0 && (
          <View style={styles.group}>
            {allBadges.map((badge) => (
              <Badge key={badge} label={t(`results.badge.${badge}`)} tone={BADGE_TONES[badge]} />
            ))}
          </View>
        )}
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  group: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  summary: { marginLeft: 2 },
});
