import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../lib/i18n/useFormatters';
import type { DayTrip } from '../../lib/planner/types';
import { spacing, useIsTextCramped } from '../../lib/theme';
import { LOCATION_ICONS } from '../plan/locationIcons';
import { AppText, Icon, IconCircle, TimeRange, Touchable } from '../ui';

export function DayTripRow({ dayTrip, onPress }: { dayTrip: DayTrip; onPress(): void }) {
  const { t } = useTranslation();
  const { formatDuration, formatSpokenDuration, formatSpokenTimeRange } = useFormatters();
  const isCramped = useIsTextCramped();
  const { place, stayMinutes } = dayTrip;
  const directions = [
    { name: t('dayTrips.outward'), departure: dayTrip.outwardDeparture, arrival: dayTrip.outwardArrival },
    { name: t('dayTrips.lastReturn'), departure: dayTrip.returnDeparture, arrival: dayTrip.returnArrival },
  ];
  const labelParts = [
    place.name,
    t('dayTrips.stay', { duration: formatSpokenDuration(stayMinutes) }),
    ...directions.map(
      ({ name, departure, arrival }) => `${name}: ${formatSpokenTimeRange(departure, arrival)}`,
    ),
  ];
  return (
    <Touchable label={labelParts.join('. ')} onPress={onPress} style={styles.row}>
      {!isCramped && <IconCircle name={LOCATION_ICONS[place.kind]} />}
      <View style={styles.text}>
        <AppText variant="cardTitle">{place.name}</AppText>
        <AppText variant="smallStrong" color="success">
          {t('dayTrips.stay', { duration: formatDuration(stayMinutes) })}
        </AppText>
        <View style={styles.directions}>
          {directions.map(({ name, ...times }) => (
            <View key={name} style={styles.direction}>
              <AppText variant="caption" color="onSurfaceMuted">
                {name}
              </AppText>
              <TimeRange variant="small" {...times} />
            </View>
          ))}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="onSurfaceMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  directions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xs },
  direction: { minWidth: 112, maxWidth: '100%' },
});
