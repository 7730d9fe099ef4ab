import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../../lib/theme';
import { AppText, Touchable } from '../ui';
import { NAME_LINE_HEIGHT, NAME_MARGIN, RAIL_WIDTH } from './grid/gridLayout';

interface StopRowProps {
  name: string;
  lineColor: string;
  isFirst: boolean;
  isLast: boolean;
  /** Fixes the size, so that the row lines up with the grid's times. */
  size?: { height: number; lineCount: number };
  onPress(): void;
}

const DOT_SIZE = 12;
const LINE_WIDTH = 4;
const RAIL_CENTRE = 24;

/** A stop on a route's line diagram. */
export function StopRow({ name, lineColor, isFirst, isLast, size, onPress }: StopRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      label={name}
      accessibilityHint={t('routes.grid.stopHint')}
      onPress={onPress}
      style={[styles.row, size ? { height: size.height } : styles.unsizedRow]}
    >
      <View
        style={[
          styles.line,
          { top: isFirst ? '50%' : 0, bottom: isLast ? '50%' : 0, backgroundColor: lineColor },
        ]}
      />
      <View style={[styles.dot, { borderColor: lineColor, backgroundColor: colors.surface }]} />
      <AppText variant="smallMedium" numberOfLines={size?.lineCount} style={styles.name}>
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  unsizedRow: { paddingVertical: 4, paddingRight: 16 },
  line: { position: 'absolute', left: RAIL_CENTRE - LINE_WIDTH / 2, width: LINE_WIDTH },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: RAIL_CENTRE - DOT_SIZE / 2,
    marginRight: RAIL_WIDTH - RAIL_CENTRE - DOT_SIZE / 2,
    borderWidth: 2.5,
    borderRadius: radii.pill,
  },
  name: { flex: 1, marginRight: NAME_MARGIN, lineHeight: NAME_LINE_HEIGHT },
});
