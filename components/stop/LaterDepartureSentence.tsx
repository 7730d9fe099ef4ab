import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../lib/i18n/useFormatters';
import type { TextVariant } from '../../lib/theme';
import type { DatedDeparture } from '../../lib/timetable/departures';
import { AppText, TimeSentence } from '../ui';

interface LaterDepartureSentenceProps {
  laterDeparture: DatedDeparture | null;
  variant?: TextVariant;
  isCentered?: boolean;
}

/** Says when the next bus leaves, for a date without a remaining departure. */
export function LaterDepartureSentence({ laterDeparture, ...textProps }: LaterDepartureSentenceProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (!laterDeparture) {
    return (
      <AppText color="onSurfaceMuted" {...textProps}>
        {t('stop.empty.noneLater')}
      </AppText>
    );
  }
  const { date, departure } = laterDeparture;
  const template = t('stop.empty.next', {
    date: formatDate(date, 'long'),
    route: departure.route.shortName,
    headsign: departure.headsign,
  });
  return (
    <TimeSentence template={template} times={{ time: departure }} color="onSurfaceMuted" {...textProps} />
  );
}
