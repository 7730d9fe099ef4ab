import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../lib/i18n/useFormatters';
import { isWithinValidity } from '../../lib/timetable/calendar';
import { getHolidayLabel } from '../../lib/timetable/serviceCalendar';
import type { Timetable } from '../../lib/timetable/timetable';
import { Notice, SampleNotice, ValidityNotice } from '../ui';
import type { RouteTimetable } from './useRouteTimetable';

/** What a reader must know before trusting the grid. */
export function RouteNotices({ timetable, state }: { timetable: Timetable; state: RouteTimetable }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { today, date, grid, selectDate } = state;
  const holidayLabel = date === today ? getHolidayLabel(timetable, today) : null;
  const nextPeriodStartDate = grid?.nextPeriodStartDate;
  const isValidToday = isWithinValidity(today, timetable.island);
  const showToday = { label: t('routes.showCurrentPeriod'), onPress: () => selectDate(null) };
  return (
    <>
      <SampleNotice provenance={timetable.provenance} />
      {isValidToday && <ValidityNotice validity={timetable.island} today={today} />}
      {holidayLabel !== null && (
        <Notice icon="flag-outline" message={t('routes.holidayToday', { name: holidayLabel })} />
      )}
      {date > today && (
        <Notice
          icon="calendar-outline"
          tone="neutral"
          message={t('routes.laterPeriod', { date: formatDate(date, 'full') })}
          action={isValidToday ? showToday : undefined}
        />
      )}
      {nextPeriodStartDate && (
        <Notice
          icon="calendar-outline"
          tone="neutral"
          message={t('routes.nextPeriod', { date: formatDate(nextPeriodStartDate, 'full') })}
          action={{ label: t('routes.showNextPeriod'), onPress: () => selectDate(nextPeriodStartDate) }}
        />
      )}
    </>
  );
}
