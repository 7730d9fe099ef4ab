import { StyleSheet, View } from 'react-native';

import { useTimetable } from '../../lib/datasets';
import type { NamedLocation } from '../../lib/plan-form/PlanFormProvider';
import { spacing } from '../../lib/theme';
import { formatLocationKey } from '../../lib/timetable/locationRef';
import { SavePlaceButton } from '../saved/SavePlaceButton';
import { ListRow, RowGroup } from '../ui';
import type { LocationOption } from './useLocationOptions';

interface LocationOptionListProps {
  options: readonly LocationOption[];
  onSelect(location: NamedLocation): void;
}

function LocationOptionRow({
  option: { location, ...rowProps },
  onPress,
}: {
  option: LocationOption;
  onPress(): void;
}) {
  const { timetable } = useTimetable(location.ref.islandId);
  return (
    <View style={styles.row}>
      <View style={styles.option}>
        <ListRow {...rowProps} trailing={null} onPress={onPress} />
      </View>
      {timetable && <SavePlaceButton timetable={timetable} location={location} isInline />}
    </View>
  );
}

export function LocationOptionList({ options, onSelect }: LocationOptionListProps) {
  return (
    <RowGroup>
      {options.map((option) => (
        <LocationOptionRow
          key={formatLocationKey(option.location.ref)}
          option={option}
          onPress={() => onSelect(option.location)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  option: { flex: 1 },
});
