import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAzoresToday } from '../../lib/clock/useAzoresNow';
import { formatServiceNote, formatServiceWeekdays } from '../../lib/i18n/serviceDayFormatters';
import { useFormatters } from '../../lib/i18n/useFormatters';
import type { ServiceNote } from '../../lib/timetable/grid/serviceNote';

export function useServiceDayFormatters() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useAzoresToday();
  return useMemo(() => {
    const options = { t, formatDate };
    const spokenOptions = { ...options, isSpoken: true };
    return {
      formatWeekdays: (weekdays: number[]) => formatServiceWeekdays(weekdays, options),
      formatSpokenWeekdays: (weekdays: number[]) => formatServiceWeekdays(weekdays, spokenOptions),
      formatNote: (note: ServiceNote) => formatServiceNote(note, today, options),
      formatSpokenNote: (note: ServiceNote) => formatServiceNote(note, today, spokenOptions),
    };
  }, [t, formatDate, today]);
}

export type ServiceDayFormatters = ReturnType<typeof useServiceDayFormatters>;
