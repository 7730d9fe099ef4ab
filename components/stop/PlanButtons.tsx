import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePlanForm, type NamedLocation } from '../../lib/plan-form/PlanFormProvider';
import { spacing } from '../../lib/theme';
import type { ServiceDate } from '../../lib/timetable/calendar';
import { isSameLocation } from '../../lib/timetable/locationRef';
import { Button } from '../ui';

interface PlanButtonsProps {
  location: NamedLocation;
  /** Null plans for today. */
  date: ServiceDate | null;
}

/** Puts the stop in one field of the Plan tab, and clears the other field when it holds the same stop. */
export function PlanButtons({ location, date }: PlanButtonsProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { form, updateForm } = usePlanForm();
  const keepIfDifferent = (other: NamedLocation | null) =>
    other && !isSameLocation(other.ref, location.ref) ? other : null;

  function openPlan(origin: NamedLocation | null, destination: NamedLocation | null) {
    updateForm({ origin, destination, date, timeMinutes: null, mode: 'departAfter' });
    router.dismissTo('/');
  }

  return (
    <>
      <Button
        variant="inset"
        label={t('stop.planTo')}
        onPress={() => openPlan(keepIfDifferent(form.origin), location)}
        style={styles.button}
      />
      <Button
        label={t('stop.planFrom')}
        onPress={() => openPlan(location, keepIfDifferent(form.destination))}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, minWidth: '45%', paddingHorizontal: spacing.sm },
});
