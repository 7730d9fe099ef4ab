import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '../../components/ui';
import { useFormatters } from '../../lib/i18n/useFormatters';
import {
  addServiceDays,
  getIsoWeekday,
  isWithinValidity,
  listServiceDates,
  type ServiceDate,
  type ValidityWindow,
} from '../../lib/timetable/calendar';
import { PickerCell } from './PickerCell';

const DAYS_PER_WEEK = 7;
const COLUMN_WIDTH_PERCENT = 100 / DAYS_PER_WEEK;

function getMonthStart(date: ServiceDate): ServiceDate {
  return `${date.slice(0, 7)}-01`;
}

interface MonthCalendarProps {
  selectedDate: ServiceDate;
  validity: ValidityWindow;
  onSelect(date: ServiceDate): void;
}

export function MonthCalendar({ selectedDate, validity, onSelect }: MonthCalendarProps) {
  const { formatDate } = useFormatters();
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));
  const previousMonthStart = getMonthStart(addServiceDays(monthStart, -1));
  const nextMonthStart = getMonthStart(addServiceDays(monthStart, 31));
  const leadingBlankCount = getIsoWeekday(monthStart) - 1;
  const firstMonday = addServiceDays(monthStart, -leadingBlankCount);

  function renderMonthButton(direction: 'back' | 'forward', targetMonthStart: ServiceDate) {
    const isDisabled =
      targetMonthStart < getMonthStart(validity.validFrom) || targetMonthStart > validity.validTo;
    return (
      <IconButton
        icon={`chevron-${direction}`}
        label={formatDate(targetMonthStart, 'monthYear')}
        testID={`picker-month-${direction}`}
        color={isDisabled ? 'border' : 'primary'}
        background={null}
        disabled={isDisabled}
        onPress={() => setMonthStart(targetMonthStart)}
      />
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="bodyStrong" style={styles.month}>
          {formatDate(monthStart, 'monthYear')}
        </AppText>
        {renderMonthButton('back', previousMonthStart)}
        {renderMonthButton('forward', nextMonthStart)}
      </View>
      <View style={styles.grid} aria-hidden>
        {listServiceDates(firstMonday, addServiceDays(firstMonday, DAYS_PER_WEEK - 1)).map((date) => (
          <AppText key={date} variant="overline" color="onSurfaceMuted" isCentered style={styles.weekday}>
            {formatDate(date, 'weekdayShort')}
          </AppText>
        ))}
      </View>
      <View style={styles.grid}>
        <View style={{ width: `${leadingBlankCount * COLUMN_WIDTH_PERCENT}%` }} />
        {listServiceDates(monthStart, addServiceDays(nextMonthStart, -1)).map((date) => (
          <PickerCell
            key={date}
            testID={`picker-date-${date}`}
            text={formatDate(date, 'dayOfMonth')}
            label={formatDate(date, 'long')}
            columnCount={DAYS_PER_WEEK}
            isSelected={date === selectedDate}
            isDisabled={!isWithinValidity(date, validity)}
            onPress={() => onSelect(date)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: `${COLUMN_WIDTH_PERCENT}%`, paddingVertical: 6 },
});
