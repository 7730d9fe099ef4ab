import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { useTheme } from '../theme';
import { clampToValidity, toNoonDate, toServiceDate } from '../timetable/calendar';
import type { DateTimePickerProps } from './appDependencies';

/** No time zone changes its offset on this date, so every wall-clock time exists exactly once. */
const TIME_REFERENCE_DATE = '2026-01-15';

function toLocalTime(minutes: number): Date {
  const localTime = toNoonDate(TIME_REFERENCE_DATE);
  localTime.setHours(0, minutes);
  return localTime;
}

/**
 * The platform's own picker. Dates cross its boundary as noon in the phone's time zone, which is the zone that
 * the native views display, so the date tapped is the date confirmed wherever the phone is.
 */
export function DeviceDateTimePicker(props: DateTimePickerProps) {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();

  // A new `date` resets the selection in Android's open dialog, and a default of "now" changes every minute.
  const [initialValue] = useState(() =>
    props.mode === 'time'
      ? toLocalTime(props.minutes)
      : toNoonDate(clampToValidity(props.date, props.validity)),
  );

  const sharedProps = {
    date: initialValue,
    isVisible: true,
    onCancel: props.onCancel,
    // iOS takes the hour cycle and the first weekday from the locale; "en" alone means AM/PM and Sunday.
    locale: i18n.language === 'en' ? 'en-GB' : i18n.language,
    confirmTextIOS: t('common.done'),
    cancelTextIOS: t('common.cancel'),
    positiveButton: { label: t('common.done'), textColor: colors.primary },
    negativeButton: { label: t('common.cancel'), textColor: colors.primary },
    isDarkModeEnabled: isDark,
    accentColor: colors.primary,
    buttonTextColorIOS: colors.primary,
  };

  if (props.mode === 'time') {
    return (
      <DateTimePickerModal
        {...sharedProps}
        mode="time"
        is24Hour
        onConfirm={(localTime) => props.onConfirm(localTime.getHours() * 60 + localTime.getMinutes())}
      />
    );
  }

  const { validity } = props;
  return (
    <DateTimePickerModal
      {...sharedProps}
      mode="date"
      // Android has no inline style and shows its calendar dialog.
      display="inline"
      minimumDate={toNoonDate(validity.validFrom)}
      maximumDate={toNoonDate(validity.validTo)}
      onConfirm={(localDate) => props.onConfirm(clampToValidity(toServiceDate(localDate), validity))}
    />
  );
}
