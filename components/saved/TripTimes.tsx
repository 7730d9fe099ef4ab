import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../lib/i18n/useFormatters';
import type { ItineraryDetail } from '../../lib/planner/types';
import { getArrival, getDeparture, listBusLegs } from '../../lib/saved-items/snapshot';
import type { SavedTripSummary } from '../../lib/saved-items/tripResolution';
import { spacing, type ColorToken } from '../../lib/theme';
import { Badge, RouteBadge, TimeRange } from '../ui';

interface TripTimesProps {
  detail: ItineraryDetail;
  areTimesHidden?: boolean;
  timeColor: ColorToken;
  warnings: string[];
}

export function listTripWarnings({ status, isSample }: SavedTripSummary, t: TFunction): string[] {
  const warnings: string[] = status === 'unchanged' ? [] : [t(`saved.flags.${status}`)];
  return isSample && status !== 'outsideValidity' ? [...warnings, t('common.sampleNotice')] : warnings;
}

/** What a screen reader says for `TripTimes`. */
export function useSpokenTripTimes({
  detail,
  areTimesHidden,
  warnings,
}: Omit<TripTimesProps, 'timeColor'>): string {
  const { t } = useTranslation();
  const { formatSpokenTimeRange } = useFormatters();
  const routes = listBusLegs(detail).map(({ route }) => t('results.spokenRoute', { route: route.shortName }));
  const times = areTimesHidden ? [] : [formatSpokenTimeRange(getDeparture(detail), getArrival(detail))];
  return [...(routes.length > 0 ? routes : [t('common.walkOnly')]), ...times, ...warnings].join(', ');
}

/** A saved trip's routes, times and warning badges, on as many lines as they need. */
export function TripTimes({ detail, areTimesHidden, timeColor, warnings }: TripTimesProps) {
  const { t } = useTranslation();
  const busLegs = listBusLegs(detail);
  return (
    <View style={styles.row}>
      {busLegs.map(({ route }, legIndex) => (
        <RouteBadge key={legIndex} route={route} />
      ))}
      {busLegs.length === 0 && <Badge label={t('common.walkOnly')} />}
      <View style={styles.times}>
        {!areTimesHidden && (
          <TimeRange departure={getDeparture(detail)} arrival={getArrival(detail)} color={timeColor} />
        )}
      </View>
      {warnings.map((label) => (
        <Badge key={label} tone="warning" label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: spacing.sm },
  times: { flexGrow: 1, flexShrink: 1, paddingLeft: 2 },
});
