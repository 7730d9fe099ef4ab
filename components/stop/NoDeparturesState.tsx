import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../lib/i18n/useFormatters';
import { clampToValidity, isWithinValidity, type ServiceDate } from '../../lib/timetable/calendar';
import type { Island } from '../../lib/timetable/datasetSchema';
import type { DatedDeparture } from '../../lib/timetable/departures';
import { Button, EmptyState, OutsideValidityState, UpdatesLinkButton } from '../ui';
import { LaterDepartureSentence } from './LaterDepartureSentence';

interface NoDeparturesStateProps {
  island: Island;
  date: ServiceDate;
  today: ServiceDate;
  /** True when `date` is today and its buses have all left. */
  hasServiceEnded: boolean;
  laterDeparture: DatedDeparture | null;
  onSelectDate(date: ServiceDate): void;
}

export function NoDeparturesState({
  island,
  date,
  today,
  hasServiceEnded,
  laterDeparture,
  onSelectDate,
}: NoDeparturesStateProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function renderDateButton(targetDate: ServiceDate) {
    const label =
      targetDate === today
        ? t('common.showToday')
        : t('common.showDate', { date: formatDate(targetDate, 'short') });
    return <Button variant="secondary" label={label} onPress={() => onSelectDate(targetDate)} />;
  }

  if (!isWithinValidity(date, island)) {
    return (
      <OutsideValidityState island={island} date={date}>
        {today <= island.validTo && renderDateButton(clampToValidity(today, island))}
        {date > island.validTo && <UpdatesLinkButton />}
      </OutsideValidityState>
    );
  }
  return (
    <EmptyState
      icon="moon"
      title={t(hasServiceEnded ? 'stop.empty.today' : 'stop.empty.date')}
      message={<LaterDepartureSentence laterDeparture={laterDeparture} isCentered />}
    >
      {laterDeparture ? renderDateButton(laterDeparture.date) : undefined}
    </EmptyState>
  );
}
