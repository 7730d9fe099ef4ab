import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../lib/i18n/useFormatters';
import type { DayTrip } from '../../lib/planner/types';
import { spacing, useIsTextCramped } from '../../lib/theme';
import { LOCATION_ICONS } from '../plan/locationIcons';
import { AppText, Icon, IconCircle, TimeSentence, Touchable } from '../ui';

export function DayTripRow({ dayTrip, onPress }: { dayTrip: DayTrip; onPress(): void }) {
  const { t } = useTranslation();
  const { formatDuration, formatSpokenDuration, formatSpokenSentence } = useFormatters();
  const isCramped = useIsTextCramped();
  const { place, stayMinutes } = dayTrip;
  const template = `${t('dayTrips.outward')}, ${t('dayTrips.lastReturn')}`;
  const times = { outward: dayTrip.outwardDeparture, return: dayTrip.returnDeparture };
  const labelParts = [
    place.name,
    t('dayTrips.stay', { duration: formatSpokenDuration(stayMinutes) }),
    formatSpokenSentence(template, times),
  ];
  return (
    <Touchable label={labelParts.join('. ')} onPress={onPress} style={styles.row}>
      {!isCramped && <IconCircle name={LOCATION_ICONS[place.kind]} />}
      <View style={styles.text}>
        <AppText variant="cardTitle">{place.name}</AppText>
        <AppText variant="smallStrong" color="success">
          {t('dayTrips.stay', { duration: formatDuration(stayMinutes) })}
        </AppText>
        <TimeSentence variant="caption" color="onSurfaceMuted" template={template} times={times} />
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
  text: { flex: 1, gap: 1 },
});
