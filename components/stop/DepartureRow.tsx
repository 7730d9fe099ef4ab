import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../lib/i18n/useFormatters';
import { createDepartureRouteLink } from '../../lib/navigation/links';
import { spacing } from '../../lib/theme';
import type { ServiceDate } from '../../lib/timetable/calendar';
import { getDayOffset } from '../../lib/timetable/clockTime';
import type { Departure } from '../../lib/timetable/departures';
import { AppText, Badge, RouteBadge, TimeLabel, Touchable } from '../ui';

interface DepartureRowProps {
  departure: Departure;
  /** The date that the departure's time counts from. */
  date: ServiceDate;
  /** The current time when `date` is today, otherwise null. */
  nowMinutes: number | null;
  /** Set inside a sheet, which has its own margins. */
  isCompact?: boolean;
}

/** A shorter wait is emphasised. */
const IMMINENT_MINUTES = 60;

/** One departure, read as one sentence. It opens the route's timetable. */
export function DepartureRow({ departure, date, nowMinutes, isCompact }: DepartureRowProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate, formatDuration, formatSpokenDuration, formatSpokenTime } = useFormatters();
  const { route, headsign, serviceDate, isLast } = departure;
  const waitMinutes = nowMinutes === null ? null : departure.minutes - nowMinutes;
  const hasDeparted = waitMinutes !== null && waitMinutes < 0;
  const isImminent = waitMinutes !== null && waitMinutes >= 0 && waitMinutes < IMMINENT_MINUTES;

  function formatCountdown(formatMinutes: (minutes: number) => string): string | null {
    if (waitMinutes === null) return null;
    if (hasDeparted) return t('results.badge.departed');
    if (waitMinutes === 0) return t('stop.departure.now');
    return t('stop.departure.countdown', { duration: formatMinutes(waitMinutes) });
  }

  const countdown = formatCountdown(formatDuration);
  const isAfterMidnight = getDayOffset(departure.minutes) > 0;
  const nightService =
    serviceDate < date && t('stop.departure.nightService', { weekday: formatDate(serviceDate, 'weekday') });
  const spokenParts = [
    formatSpokenTime(departure),
    formatCountdown(formatSpokenDuration),
    t('stop.departure.route', { route: route.shortName, headsign }),
    nightService,
    isLast && t('stop.departure.last'),
  ];

  return (
    <Touchable
      label={spokenParts.filter(Boolean).join(', ')}
      accessibilityHint={t('stop.departure.hint')}
      onPress={() => router.push(createDepartureRouteLink(departure))}
      style={isCompact ? styles.compactRow : styles.row}
    >
      <View style={styles.line}>
        <TimeLabel
          time={departure}
          variant={isCompact ? 'subheading' : 'headline'}
          color={hasDeparted ? 'onSurfaceMuted' : 'onSurface'}
          style={styles.time}
        />
        {countdown !== null && (
          <AppText variant="smallStrong" color={isImminent ? 'success' : 'onSurfaceMuted'}>
            {countdown}
          </AppText>
        )}
      </View>
      <View style={styles.line}>
        <View style={styles.route}>
          <RouteBadge route={route} />
          <AppText variant="small" color="onSurfaceMuted" style={styles.headsign}>
            {t('common.headsign', { headsign })}
          </AppText>
        </View>
        {nightService && <Badge label={nightService} />}
        {isAfterMidnight && <Badge label={t('stop.departure.afterMidnight')} />}
        {isLast && <Badge tone="warning" label={t('stop.departure.last')} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  compactRow: { gap: spacing.xs, paddingVertical: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: 6 },
  time: { flexGrow: 1 },
  route: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headsign: { flexShrink: 1 },
});
