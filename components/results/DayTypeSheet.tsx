import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../lib/i18n/useFormatters';
import { spacing } from '../../lib/theme';
import { addServiceDays, type ServiceDate } from '../../lib/timetable/calendar';
import { DAY_TYPES } from '../../lib/timetable/datasetSchema';
import { findNextOrdinaryDate } from '../../lib/timetable/serviceCalendar';
import type { Timetable } from '../../lib/timetable/timetable';
import { BottomSheet, ListRow } from '../ui';

interface DayTypeSheetProps {
  timetable: Timetable;
  date: ServiceDate;
  onSelectDate(date: ServiceDate): void;
  onClose(): void;
}

/** Offers the next ordinary date of each day type after `date`. */
export function DayTypeSheet({ timetable, date, onSelectDate, onClose }: DayTypeSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function selectDate(selectedDate: ServiceDate) {
    onClose();
    onSelectDate(selectedDate);
  }

  return (
    <BottomSheet title={t('results.empty.pickDayType')} onClose={onClose}>
      <View style={styles.rows}>
        {DAY_TYPES.map((dayType) => {
          const nextDate = findNextOrdinaryDate(timetable, addServiceDays(date, 1), dayType);
          return (
            <ListRow
              key={dayType}
              icon="calendar"
              iconTone={nextDate ? 'primary' : 'neutral'}
              title={t(`common.dayType.${dayType}`)}
              subtitle={nextDate ? formatDate(nextDate, 'long') : t('results.empty.noDateOfType')}
              onPress={nextDate ? () => selectDate(nextDate) : undefined}
            />
          );
        })}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg },
});
