import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useDependencies } from '../../lib/dependencies/appDependencies';
import { useFormatters } from '../../lib/i18n/useFormatters';
import { radii, spacing, useTheme } from '../../lib/theme';
import { clampToValidity, type ServiceDate, type ValidityWindow } from '../../lib/timetable/calendar';
import { formatClockTime } from '../../lib/timetable/clockTime';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface FieldAppearance {
  /** Set inside a card or a sheet. */
  isInset?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface FieldButtonProps extends FieldAppearance {
  icon: IconName;
  label: string;
  text: string;
  onPress(): void;
}

function FieldButton({ icon, label, text, onPress, isInset, style }: FieldButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.field, { backgroundColor: isInset ? colors.surfaceInset : colors.surface }, style]}
    >
      <Icon name={icon} size={18} color="primary" />
      <AppText variant="bodyStrong" style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
}

interface DateFieldProps extends FieldAppearance {
  date: ServiceDate;
  validity: ValidityWindow;
  onChange(date: ServiceDate): void;
}

export function DateField({ date, validity, onChange, ...appearance }: DateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { DateTimePicker } = useDependencies();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <FieldButton
        icon="calendar-outline"
        label={t('common.dateField', { date: formatDate(date, 'long') })}
        text={formatDate(date, 'short')}
        onPress={() => setIsPickerOpen(true)}
        {...appearance}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          date={clampToValidity(date, validity)}
          validity={validity}
          onConfirm={(selectedDate) => {
            setIsPickerOpen(false);
            onChange(selectedDate);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

interface TimeFieldProps extends FieldAppearance {
  minutes: number;
  /** Replaces the time as the field's text and label. */
  text?: string;
  onChange(minutes: number): void;
}

export function TimeField({ minutes, text, onChange, ...appearance }: TimeFieldProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDependencies();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <FieldButton
        icon="time-outline"
        label={text ?? t('common.timeField', { time: formatClockTime(minutes) })}
        text={text ?? formatClockTime(minutes)}
        onPress={() => setIsPickerOpen(true)}
        {...appearance}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          minutes={minutes}
          onConfirm={(selectedMinutes) => {
            setIsPickerOpen(false);
            onChange(selectedMinutes);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderCurve: 'continuous',
  },
  text: { flexShrink: 1 },
});
