import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../lib/i18n/useFormatters';
import { getArrivalTime, getDepartureTime } from '../../lib/planner/itineraryTimes';
import type { PlanQuery, PlanResult } from '../../lib/planner/types';
import { addServiceDays, type ServiceDate } from '../../lib/timetable/calendar';
import type { ScheduledTime } from '../../lib/timetable/clockTime';
import { hasServiceOnDate } from '../../lib/timetable/serviceCalendar';
import type { Timetable } from '../../lib/timetable/timetable';
import { Button, EmptyState, TimeSentence } from '../ui';
import { DayTypeSheet } from './DayTypeSheet';

interface NoBusStateProps {
  timetable: Timetable;
  query: PlanQuery;
  result: Extract<PlanResult, { status: 'noneAtThisTime' | 'noneOnDate' }>;
  onSelectDate(date: ServiceDate): void;
}

function NoBusMessage({ timetable, query, result }: Omit<NoBusStateProps, 'onSelectDate'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const sentences: string[] = [];
  const times: Record<string, ScheduledTime> = {};

  if (result.status === 'noneAtThisTime') {
    const isArriveBy = query.mode === 'arriveBy';
    sentences.push(t(isArriveBy ? 'results.empty.firstBus' : 'results.empty.lastBus'));
    times.closest = isArriveBy
      ? getArrivalTime(result.closestItinerary)
      : getDepartureTime(result.closestItinerary);
  } else if (!hasServiceOnDate(timetable, query.date)) {
    sentences.push(t('results.empty.noService', { island: timetable.island.name }));
  }

  if (result.nextAvailable) {
    const key = result.status === 'noneOnDate' ? 'results.empty.nextBus' : 'results.empty.nextDayBus';
    sentences.push(t(key, { date: formatDate(result.nextAvailable.date, 'long') }));
    times.next = getDepartureTime(result.nextAvailable.itinerary);
  } else {
    sentences.push(t('results.empty.noNextBus'));
  }

  return <TimeSentence color="onSurfaceMuted" isCentered template={sentences.join(' ')} times={times} />;
}

export function NoBusState({ onSelectDate, ...messageProps }: NoBusStateProps) {
  const { timetable, query, result } = messageProps;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const nextDay = addServiceDays(query.date, 1);
  const nextBusDate = result.nextAvailable?.date;
  const isNoneOnDate = result.status === 'noneOnDate';
  const timeTitle = query.mode === 'arriveBy' ? t('results.empty.noneEarlier') : t('results.empty.noneLater');

  return (
    <EmptyState
      icon="moon"
      islandId={timetable.island.id}
      title={isNoneOnDate ? t('results.empty.noneOnDate') : timeTitle}
      message={<NoBusMessage {...messageProps} />}
    >
      <Button
        label={t('results.empty.nextDay')}
        isDisabled={nextDay > timetable.island.validTo}
        onPress={() => onSelectDate(nextDay)}
      />
      <Button
        variant="secondary"
        label={t('results.empty.pickDayType')}
        onPress={() => setIsSheetOpen(true)}
      />
      {!isNoneOnDate && (
        <Button
          variant="link"
          isCompact
          label={t('results.empty.showWholeDay')}
          onPress={() => onSelectDate(query.date)}
        />
      )}
      {nextBusDate !== undefined && nextBusDate > nextDay && (
        <Button
          variant="link"
          isCompact
          label={t('common.showDate', { date: formatDate(nextBusDate, 'long') })}
          onPress={() => onSelectDate(nextBusDate)}
        />
      )}
      {isSheetOpen && (
        <DayTypeSheet
          timetable={timetable}
          date={query.date}
          onSelectDate={onSelectDate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </EmptyState>
  );
}
