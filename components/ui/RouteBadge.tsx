import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import {
  fontFamilies,
  getContrastingColor,
  getRouteBadgeColor,
  radii,
  spacing,
  useTheme,
} from '../../lib/theme';
import type { Route } from '../../lib/timetable/datasetSchema';
import { AppText } from './AppText';

interface RouteBadgeProps {
  route: Pick<Route, 'shortName' | 'color'>;
  /** A square tile without the bus icon, for a route's own row or header. */
  isLarge?: boolean;
}

export function RouteBadge({ route, isLarge }: RouteBadgeProps) {
  const backgroundColor = getRouteBadgeColor(route.color, useTheme().colors);
  const color = getContrastingColor(backgroundColor);
  return (
    <View style={[styles.badge, isLarge ? styles.large : styles.small, { backgroundColor }]}>
      {!isLarge && <Ionicons name="bus" size={13} color={color} aria-hidden />}
      <AppText
        variant={isLarge ? 'subheading' : 'smallStrong'}
        numberOfLines={1}
        style={[styles.name, { color }]}
      >
        {route.shortName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: 160,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    borderCurve: 'continuous',
  },
  small: { minHeight: 26, borderRadius: radii.badge },
  large: { minWidth: 46, minHeight: 46, borderRadius: radii.field },
  name: { flexShrink: 1, fontFamily: fontFamilies.bold },
});
