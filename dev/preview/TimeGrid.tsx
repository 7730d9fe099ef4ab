import { StyleSheet, View } from 'react-native';

import { Divider } from '../../components/ui';
import { formatClockTime } from '../../lib/timetable/clockTime';
import { PickerCell } from './PickerCell';

const COLUMN_COUNT = 6;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTE_STEPS = Array.from({ length: 12 }, (_, stepIndex) => stepIndex * 5);

interface TimeGridProps {
  minutes: number;
  onChange(minutes: number): void;
}

export function TimeGrid({ minutes, onChange }: TimeGridProps) {
  const selectedHour = Math.floor(minutes / 60);
  const selectedMinute = minutes % 60;

  function renderCell(unit: 'hour' | 'minute', value: number, resultMinutes: number) {
    const digits = String(value).padStart(2, '0');
    return (
      <PickerCell
        key={value}
        testID={`picker-${unit}-${digits}`}
        text={unit === 'minute' ? `:${digits}` : digits}
        label={formatClockTime(resultMinutes)}
        columnCount={COLUMN_COUNT}
        isSelected={resultMinutes === minutes}
        onPress={() => onChange(resultMinutes)}
      />
    );
  }

  return (
    <>
      <View style={styles.grid}>
        {HOURS.map((hour) => renderCell('hour', hour, hour * 60 + selectedMinute))}
      </View>
      <Divider />
      <View style={styles.grid}>
        {MINUTE_STEPS.map((minute) => renderCell('minute', minute, selectedHour * 60 + minute))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
