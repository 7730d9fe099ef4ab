import { useTranslation } from 'react-i18next';

import { DAY_TYPES, type DayType } from '../../lib/timetable/datasetSchema';
import { SegmentedControl } from './SegmentedControl';

interface DayTypeSwitchProps {
  dayType: DayType | null;
  onSelect(dayType: DayType): void;
}

export function DayTypeSwitch({ dayType, onSelect }: DayTypeSwitchProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('common.dayTypeLabel')}
      options={DAY_TYPES.map((value) => ({ value, label: t(`common.dayType.${value}`) }))}
      selectedValue={dayType}
      onSelect={onSelect}
    />
  );
}
