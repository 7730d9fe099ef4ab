import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFormatters } from '../../lib/i18n/useFormatters';
import { listDaySummaries } from '../../lib/planner';
import type { DayQuery } from '../../lib/planner/types';
import { radii, spacing, useIsTextCramped, useTheme } from '../../lib/theme';
import {
  addServiceDays,
  clampToValidity,
  listServiceDates,
  type ServiceDate,
} from '../../lib/timetable/calendar';
import { getHolidayLabel } from '../../lib/timetable/serviceCalendar';
import type { Timetable } from '../../lib/timetable/timetable';
import { AppText, Icon, Touchable } from '../ui';
import { useDeferredResult } from './useDeferredResult';

const DAY_COUNT = 7;

interface DayTileProps {
  date: ServiceDate;
  /** Undefined while it is being computed. */
  itineraryCount: number | undefined;
  holidayLabel: string | null;
  isSelected: boolean;
  onPress(): void;
}

function DayTile({ date, itineraryCount, holidayLabel, isSelected, onPress }: DayTileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const isCramped = useIsTextCramped();
  const detailColor = isSelected ? 'onInverseSurface' : 'onSurfaceMuted';
  const countText = itineraryCount === undefined ? null : t('results.week.count', { count: itineraryCount });
  const labelParts = [
    formatDate(date, 'long'),
    holidayLabel,
    itineraryCount === 0 ? t('results.week.spokenNone') : countText,
  ];
  return (
    <Touchable
      role="tab"
      label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        isCramped && styles.wideTile,
        { backgroundColor: isSelected ? colors.inverseSurface : colors.surface },
      ]}
    >
      <View style={styles.inlineRow}>
        <AppText variant="caption" color={detailColor}>
          {formatDate(date, 'weekdayShort')}
        </AppText>
        {holidayLabel !== null && (
          <Icon name="flag" size={11} color={isSelected ? 'inversePrimary' : 'primary'} />
        )}
      </View>
      <AppText variant="subheading" color={isSelected ? 'onInverseSurface' : 'onSurface'}>
        {formatDate(date, 'dayOfMonth')}
      </AppText>
      <AppText variant="caption" color={detailColor} style={styles.count}>
        {/* A no-break space keeps the tile's height until the count is known. */}
        {itineraryCount === 0 ? t('results.week.none') : (countText ?? '\u00A0')}
      </AppText>
    </Touchable>
  );
}

interface WeekStripProps {
  timetable: Timetable;
  query: DayQuery;
  onSelectDate(date: ServiceDate): void;
}

/** Give it a `key` that changes with the origin or the destination. */
export function WeekStrip({ timetable, query, onSelectDate }: WeekStripProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  // The strip stays where it is while the selected date moves inside it.
  const [startQuery, setStartQuery] = useState(query);
  const startDate = startQuery.date;
  const dates = listServiceDates(
    startDate,
    clampToValidity(addServiceDays(startDate, DAY_COUNT - 1), timetable.island),
  );
  if (!dates.includes(query.date)) setStartQuery(query);

  const summaries = useDeferredResult(
    useCallback(() => listDaySummaries(timetable, startQuery, DAY_COUNT), [timetable, startQuery]),
  );
  const days = dates.map((day) => ({ date: day, holidayLabel: getHolidayLabel(timetable, day) }));

  return (
    <View style={styles.container}>
      <ScrollView key={startDate} horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
        <View role="tablist" aria-label={t('results.week.label')} style={styles.tiles}>
          {days.map((day, dayIndex) => (
            <DayTile
              key={day.date}
              {...day}
              itineraryCount={summaries?.[dayIndex].itineraryCount}
              isSelected={day.date === query.date}
              onPress={() => onSelectDate(day.date)}
            />
          ))}
        </View>
      </ScrollView>
      {days.map(
        (day) =>
          day.holidayLabel !== null && (
            <View key={day.date} style={styles.holiday}>
              <Icon name="flag" size={12} color="primary" />
              <AppText variant="caption" color="onSurfaceMuted" style={styles.holidayText}>
                {t('results.week.holiday', {
                  date: formatDate(day.date, 'short'),
                  holiday: day.holidayLabel,
                })}
              </AppText>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  strip: { marginHorizontal: -spacing.screenMargin },
  tiles: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.screenMargin },
  tile: {
    minWidth: 54,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 7,
    borderRadius: radii.button,
    borderCurve: 'continuous',
  },
  wideTile: { paddingHorizontal: spacing.sm },
  inlineRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  count: { fontSize: 11 },
  holiday: { flexDirection: 'row', alignItems: 'center', gap: 6, marginHorizontal: spacing.xs },
  holidayText: { flex: 1 },
});
