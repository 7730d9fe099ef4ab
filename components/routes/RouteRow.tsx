import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createRouteLink } from '../../lib/navigation/links';
import type { RouteMatch } from '../../lib/search';
import { spacing, useIsTextCramped } from '../../lib/theme';
import { AppText, Icon, RouteBadge, Touchable } from '../ui';
import type { ServiceDayFormatters } from './useServiceDayFormatters';

/** "Ponta Delgada (Avenida)" gives "Ponta Delgada". */
function removeQualifier(stopName: string): string {
  return stopName.replace(/ \(.*\)$/, '');
}

export function RouteRow({ match, formatters }: { match: RouteMatch; formatters: ServiceDayFormatters }) {
  const { t } = useTranslation();
  const router = useRouter();
  const isStacked = useIsTextCramped();
  const { route, directions, weekdays } = match.summary;
  const { originName: origin, destinationName: destination } = directions[0];

  function formatEndPoints(): string | null {
    if (origin === destination) return t('routes.loop', { stop: origin });
    if (directions.length === 1) return t('routes.oneWay', { origin, destination });
    const isInName = [origin, destination].every((name) => route.longName.includes(removeQualifier(name)));
    return isInName ? null : `${origin} – ${destination}`;
  }

  const detail = match.stopName === null ? formatEndPoints() : t('routes.callsAt', { stop: match.stopName });
  const spokenParts = [
    t('routes.routeName', { name: route.shortName }),
    route.longName,
    detail,
    formatters.formatSpokenWeekdays(weekdays),
  ];

  return (
    <Touchable
      label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => router.push(createRouteLink(route.islandId, route.id))}
      style={[styles.row, isStacked ? styles.stacked : styles.inline]}
    >
      <RouteBadge route={route} isLarge />
      <View style={[styles.text, !isStacked && styles.fill]}>
        <AppText variant="bodyStrong">{route.longName}</AppText>
        {detail !== null && (
          <AppText variant="small" color="onSurfaceMuted">
            {detail}
          </AppText>
        )}
        <View style={styles.days}>
          <Icon name="calendar-clear-outline" size={13} color="onSurfaceMuted" />
          <AppText variant="small" color="onSurfaceMuted" style={styles.daysText}>
            {formatters.formatWeekdays(weekdays)}
          </AppText>
        </View>
      </View>
      {!isStacked && <Icon name="chevron-forward" size={18} color="onSurfaceMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  stacked: { alignItems: 'flex-start' },
  text: { gap: 2, maxWidth: '100%' },
  fill: { flex: 1 },
  days: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  daysText: { flexShrink: 1 },
});
