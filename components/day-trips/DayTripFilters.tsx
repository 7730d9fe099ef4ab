import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createSearchLink } from '../../lib/navigation/links';
import type { DayTripQuery } from '../../lib/planner/types';
import { spacing } from '../../lib/theme';
import type { ServiceDate, ValidityWindow } from '../../lib/timetable/calendar';
import { formatClockTime } from '../../lib/timetable/clockTime';
import { LocationField } from '../plan/LocationField';
import { Card, DateField, IconButton, TimeField } from '../ui';

/** Where the time picker opens while no deadline is set. */
const PICKER_START_MINUTES = 18 * 60;

interface DayTripFiltersProps {
  query: DayTripQuery;
  originName: string;
  validity: ValidityWindow;
  onChangeDate(date: ServiceDate): void;
  onChangeBackBy(minutes: number | null): void;
}

export function DayTripFilters({
  query: { date, backByMinutes },
  originName,
  validity,
  onChangeDate,
  onChangeBackBy,
}: DayTripFiltersProps) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Card style={styles.card}>
      <LocationField
        field="origin"
        name={originName}
        onPress={() => router.push(createSearchLink({ field: 'dayTripOrigin', date }))}
      />
      <View style={styles.fields}>
        <DateField isInset date={date} validity={validity} onChange={onChangeDate} style={styles.field} />
        <View style={[styles.field, styles.backBy, backByMinutes !== null && styles.fullRow]}>
          <TimeField
            isInset
            minutes={backByMinutes ?? PICKER_START_MINUTES}
            text={
              backByMinutes === null
                ? t('dayTrips.backAnyTime')
                : t('dayTrips.backBy', { time: formatClockTime(backByMinutes) })
            }
            onChange={onChangeBackBy}
            style={styles.field}
          />
          {backByMinutes !== null && (
            <IconButton
              icon="close"
              label={t('dayTrips.clearBackBy')}
              background="surfaceInset"
              onPress={() => onChangeBackBy(null)}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: { flexGrow: 1, flexShrink: 1 },
  // Without a `flexBasis`, Yoga measures a row with a growing child at the full width, so it would always wrap.
  backBy: { flexBasis: 140, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fullRow: { flexBasis: '100%' },
});
