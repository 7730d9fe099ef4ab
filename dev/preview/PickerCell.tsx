import { StyleSheet, View } from 'react-native';

import { AppText, Touchable } from '../../components/ui';
import { MIN_TOUCH_TARGET, radii, useTheme } from '../../lib/theme';

interface PickerCellProps {
  text: string;
  label: string;
  testID: string;
  columnCount: number;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function PickerCell({
  text,
  columnCount,
  isSelected,
  isDisabled,
  ...touchableProps
}: PickerCellProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      {...touchableProps}
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      style={[styles.cell, { width: `${100 / columnCount}%` }, isDisabled && styles.disabled]}
    >
      <View style={[styles.circle, isSelected && { backgroundColor: colors.primary }]}>
        <AppText variant={isSelected ? 'bodyStrong' : 'body'} color={isSelected ? 'onPrimary' : 'onSurface'}>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { minWidth: 0, alignItems: 'center' },
  circle: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.25 },
});
