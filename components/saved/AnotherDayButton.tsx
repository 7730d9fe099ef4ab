import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../lib/dependencies/appDependencies';
import { createResultsLink } from '../../lib/navigation/links';
import type { PlanQuery } from '../../lib/planner/types';
import { clampToValidity, type ServiceDate, type ValidityWindow } from '../../lib/timetable/calendar';
import { Button } from '../ui';

interface AnotherDayButtonProps {
  query: PlanQuery;
  validity: ValidityWindow;
  today: ServiceDate;
}

/** Asks for a date from `today` on, and plans `query` on it. `today` must not be after `validity`. */
export function AnotherDayButton({ query, validity, today }: AnotherDayButtonProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { DateTimePicker } = useDependencies();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const firstDate = clampToValidity(today, validity);
  return (
    <>
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={t('saved.trip.anotherDay')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          date={firstDate}
          validity={{ validFrom: firstDate, validTo: validity.validTo }}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            router.push(createResultsLink({ ...query, date }));
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
