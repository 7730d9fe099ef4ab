import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../lib/i18n/useFormatters';
import type { MapContent } from '../../lib/map/mapContent';
import type { ItineraryDetail } from '../../lib/planner/types';
import { spacing } from '../../lib/theme';
import type { Timetable } from '../../lib/timetable/timetable';
import { AppText, Badge, RouteBadge, TimeRange } from '../ui';

export function useMapTitle({ island }: Timetable, content: MapContent): string {
  const { t } = useTranslation();
  switch (content.subject) {
    case 'island':
      return island.name;
    case 'route':
      return content.route.longName;
    case 'stop':
      return content.stop.name;
    case 'itinerary':
      return t('common.fromTo', {
        origin: content.detail.originName,
        destination: content.detail.destinationName,
      });
  }
}

function ItinerarySummary({ detail: { legs } }: { detail: ItineraryDetail }) {
  const { t } = useTranslation();
  const { formatDuration, formatSpokenDuration } = useFormatters();
  const routes = legs.flatMap((leg) => (leg.type === 'bus' ? [leg.route] : []));
  const departure = legs[0].from;
  const arrival = legs[legs.length - 1].to;
  const durationMinutes = arrival.minutes - departure.minutes;
  return (
    <View accessible style={styles.row}>
      {routes.length === 0 && <Badge label={t('common.walkOnly')} />}
      {routes.map((route, index) => (
        <RouteBadge key={index} route={route} />
      ))}
      <TimeRange
        departure={departure}
        arrival={arrival}
        variant={routes.length > 1 ? 'body' : 'subheading'}
        style={styles.text}
      />
      <AppText variant="smallStrong" aria-label={formatSpokenDuration(durationMinutes)}>
        {formatDuration(durationMinutes)}
      </AppText>
    </View>
  );
}

/** The line under the title of `content`. */
export function MapSummary({
  timetable: { island },
  content,
}: {
  timetable: Timetable;
  content: MapContent;
}) {
  const { t } = useTranslation();
  if (content.subject === 'itinerary') return <ItinerarySummary detail={content.detail} />;

  const parts = [island.operatorName];
  if (content.subject === 'stop') parts.push(island.name);
  else if (content.subject === 'route')
    parts.push(t('common.stopCount', { count: new Set(content.stops).size }));
  else
    parts.push(
      t('common.routeCount', { count: island.routeCount }),
      t('common.stopCount', { count: island.stopCount }),
    );
  return (
    <View accessible style={styles.row}>
      {content.subject === 'route' && <RouteBadge route={content.route} />}
      <AppText variant="small" color="onSurfaceMuted" style={styles.text}>
        {parts.join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
