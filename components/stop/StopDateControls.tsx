import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createDayTripsLink } from '../../lib/navigation/links';
import { spacing } from '../../lib/theme';
import { getDayType, type ServiceDate } from '../../lib/timetable/calendar';
import type { DayType } from '../../lib/timetable/datasetSchema';
import type { LocationRef } from '../../lib/timetable/locationRef';
import { findNextOrdinaryDate, getHolidayLabel, isOrdinaryDate } from '../../lib/timetable/serviceCalendar';
import type { Timetable } from '../../lib/timetable/timetable';
import { Button, DateField, DayTypeSwitch, Notice, useShowToast } from '../ui';

interface StopDateControlsProps {
  timetable: Timetable;
  location: LocationRef;
  /** Inside the validity window. */
  date: ServiceDate;
  today: ServiceDate;
  onSelectDate(date: ServiceDate): void;
}

export function StopDateControls({ timetable, location, date, today, onSelectDate }: StopDateControlsProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useShowToast();
  const holidayLabel = getHolidayLabel(timetable, date);
  const dayType = getDayType(date);

  function selectDayType(selectedDayType: DayType) {
    // Near the end of the window, the only such date can lie between today and `date`.
    const nextDate =
      findNextOrdinaryDate(timetable, date, selectedDayType) ??
      findNextOrdinaryDate(timetable, today, selectedDayType);
    if (nextDate) onSelectDate(nextDate);
    else showToast({ message: t('stop.noDateOfType'), isError: true });
  }

  return (
    <>
      <View style={styles.row}>
        <DateField date={date} validity={timetable.island} onChange={onSelectDate} style={styles.control} />
        <Button
          variant="tonal"
          isCompact
          icon="sunny"
          label={t('stop.dayTrips')}
          onPress={() => router.push(createDayTripsLink(location, date))}
          style={styles.control}
        />
      </View>
      <DayTypeSwitch
        dayType={isOrdinaryDate(timetable, date, dayType) ? dayType : null}
        onSelect={selectDayType}
      />
      {holidayLabel !== null && (
        <Notice icon="flag-outline" message={t('stop.holiday', { name: holidayLabel })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  control: { flexGrow: 1, flexShrink: 1 },
});
