import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsDeviceOnAzoresTime } from '../../lib/clock/useIsDeviceOnAzoresTime';
import { usePlanForm } from '../../lib/plan-form/PlanFormProvider';
import { PLAN_MODES } from '../../lib/planner/types';
import { spacing } from '../../lib/theme';
import { formatClockTime } from '../../lib/timetable/clockTime';
import { Button, Card, DateField, Divider, Footnote, IconButton, SegmentedControl, TimeField } from '../ui';
import { LocationField } from './LocationField';
import type { PlanActions } from './usePlanActions';

/** Where the time picker opens while the field reads "Any time". */
const PICKER_START_MINUTES = { departAfter: 9 * 60, arriveBy: 18 * 60 };

export function PlanFormCard({ actions }: { actions: PlanActions }) {
  const { t } = useTranslation();
  const isOnAzoresTime = useIsDeviceOnAzoresTime();
  const { form, updateForm } = usePlanForm();
  const { now, schedule, timetable, openSearch, submitForm } = actions;
  const hasCustomSchedule = form.date !== null || form.timeMinutes !== null;
  return (
    <Card style={styles.card}>
      <View style={styles.locations}>
        <View style={styles.locationFields}>
          <LocationField field="origin" name={form.origin?.name} onPress={() => openSearch('origin')} />
          <Divider />
          <LocationField
            field="destination"
            name={form.destination?.name}
            onPress={() => openSearch('destination')}
          />
        </View>
        <IconButton
          icon="swap-vertical"
          label={t('plan.swap')}
          background="surfaceInset"
          onPress={() => updateForm({ origin: form.destination, destination: form.origin })}
        />
      </View>
      <SegmentedControl
        isInset
        label={t('plan.modeLabel')}
        options={PLAN_MODES.map((value) => ({ value, label: t(`plan.mode.${value}`) }))}
        selectedValue={form.mode}
        onSelect={(mode) => updateForm({ mode })}
      />
      <View style={styles.schedule}>
        <DateField
          isInset
          date={schedule.date}
          validity={timetable.island}
          onChange={(date) => updateForm({ date })}
          style={styles.dateField}
        />
        <TimeField
          isInset
          minutes={schedule.isWholeDay ? PICKER_START_MINUTES[form.mode] : schedule.timeMinutes}
          text={schedule.isWholeDay ? t('plan.anyTime') : undefined}
          onChange={(timeMinutes) => updateForm({ timeMinutes })}
          style={styles.timeField}
        />
      </View>
      {!isOnAzoresTime && (
        <Footnote>{t('plan.azoresTimeNote', { time: formatClockTime(now.minutes) })}</Footnote>
      )}
      <Button label={t('plan.submit')} onPress={submitForm} style={styles.submit} />
      {hasCustomSchedule && (
        <Button
          variant="link"
          isCompact
          label={t('plan.resetTime')}
          onPress={() => updateForm({ date: null, timeMinutes: null, mode: 'departAfter' })}
          style={styles.reset}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
  locations: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  locationFields: { flex: 1 },
  schedule: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  dateField: { flexGrow: 2 },
  timeField: { flexGrow: 1 },
  submit: { marginTop: spacing.xs },
  reset: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
