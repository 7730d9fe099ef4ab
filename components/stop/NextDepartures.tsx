import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAzoresNow } from '../../lib/clock/useAzoresNow';
import { spacing } from '../../lib/theme';
import { isWithinValidity } from '../../lib/timetable/calendar';
import type { Timetable } from '../../lib/timetable/timetable';
import { AppText, SampleNotice, ValidityNotice } from '../ui';
import { DepartureRow } from './DepartureRow';
import { LaterDepartureSentence } from './LaterDepartureSentence';
import { useDepartures } from './useDepartures';

const MAX_DEPARTURE_COUNT = 3;

/** A stop's next few departures, with the sample and validity notices, for a sheet. `stopId` must exist. */
export function NextDepartures({ timetable, stopId }: { timetable: Timetable; stopId: string }) {
  const { t } = useTranslation();
  const now = useAzoresNow();
  const { remainingDepartures, laterDeparture } = useDepartures(timetable, stopId, now.date, now);
  if (!isWithinValidity(now.date, timetable.island)) {
    return <ValidityNotice validity={timetable.island} today={now.date} />;
  }
  return (
    <View style={styles.list}>
      <SampleNotice provenance={timetable.provenance} />
      {remainingDepartures.slice(0, MAX_DEPARTURE_COUNT).map((departure) => (
        <DepartureRow
          key={departure.id}
          departure={departure}
          date={now.date}
          nowMinutes={now.minutes}
          isCompact
        />
      ))}
      {remainingDepartures.length === 0 && (
        <View>
          <AppText variant="bodyStrong">{t('stop.empty.today')}</AppText>
          <LaterDepartureSentence laterDeparture={laterDeparture} variant="small" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
