import { useTranslation } from 'react-i18next';

import { useIsDeviceOnAzoresTime } from '../../lib/clock/useIsDeviceOnAzoresTime';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { useFormatters } from '../../lib/i18n/useFormatters';
import { type ServiceDate } from '../../lib/timetable/calendar';
import { getHolidayLabel } from '../../lib/timetable/serviceCalendar';
import type { Timetable } from '../../lib/timetable/timetable';

/** Joins the date, its holiday, `details`, and "Azores time" when the phone is in another time zone. */
export function useDateSubtitle(timetable: Timetable, date: ServiceDate, details: readonly string[]): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOnAzoresTime = useIsDeviceOnAzoresTime();
  const timeZoneNote = !isOnAzoresTime && t('common.azoresTime');
  const parts = [formatDate(date, 'long'), getHolidayLabel(timetable, date), ...details, timeZoneNote];
  return joinDetails(parts.filter((part) => typeof part === 'string'));
}
