import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../../lib/theme';
import { AppText } from './AppText';
import { useCardShadow } from './Card';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect(value: Value): void;
  /** Set inside a card or a sheet. */
  isInset?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
  isInset,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const selectedStyle = [{ backgroundColor: colors.surfaceRaised }, useCardShadow()];
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: isInset ? colors.surfaceInset : colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onSelect(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && selectedStyle]}>
              <AppText variant="smallStrong" color={isSelected ? 'onSurface' : 'onSurfaceMuted'} isCentered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Segments wrap onto further rows when large text does not fit one.
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.field, borderCurve: 'continuous' },
  segment: { flexGrow: 1, minWidth: '33%', padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.field - 3,
    borderCurve: 'continuous',
  },
});
