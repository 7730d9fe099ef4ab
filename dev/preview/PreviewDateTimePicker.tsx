import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button } from '../../components/ui';
import type { DateTimePickerProps } from '../../lib/dependencies/appDependencies';
import { useFormatters } from '../../lib/i18n/useFormatters';
import { formatClockTime } from '../../lib/timetable/clockTime';
import { MonthCalendar } from './MonthCalendar';
import { TimeGrid } from './TimeGrid';

function DatePickerSheet(props: Extract<DateTimePickerProps, { mode: 'date' }>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [date, setDate] = useState(props.date);
  return (
    <BottomSheet title={formatDate(date, 'long')} onClose={props.onCancel}>
      <MonthCalendar selectedDate={date} validity={props.validity} onSelect={setDate} />
      <Button label={t('common.done')} onPress={() => props.onConfirm(date)} />
    </BottomSheet>
  );
}

function TimePickerSheet(props: Extract<DateTimePickerProps, { mode: 'time' }>) {
  const { t } = useTranslation();
  const [minutes, setMinutes] = useState(props.minutes);
  return (
    <BottomSheet title={t('common.timeField', { time: formatClockTime(minutes) })} onClose={props.onCancel}>
      <TimeGrid minutes={minutes} onChange={setMinutes} />
      <Button label={t('common.done')} onPress={() => props.onConfirm(minutes)} />
    </BottomSheet>
  );
}

/** Stands in for the native pickers, which render nothing in a browser. */
export function PreviewDateTimePicker(props: DateTimePickerProps) {
  return props.mode === 'date' ? <DatePickerSheet {...props} /> : <TimePickerSheet {...props} />;
}
