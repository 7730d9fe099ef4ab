import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { radii, spacing, useTheme } from '../../lib/theme';
import { Touchable, type TouchableProps } from './Touchable';

interface CardOptions {
  /** The dark card for a highlighted answer or offer. Its text takes the `onHero` colours. */
  isHero?: boolean;
}

export function useCardShadow(): ViewStyle {
  return { boxShadow: `0 2px 10px ${useTheme().colors.shadow}` };
}

function useCardStyle(isHero = false): ViewStyle[] {
  const { colors } = useTheme();
  return [styles.card, useCardShadow(), { backgroundColor: isHero ? colors.heroBackground : colors.surface }];
}

export function Card({ isHero, style, ...viewProps }: ViewProps & CardOptions) {
  return <View style={[useCardStyle(isHero), style]} {...viewProps} />;
}

export function TouchableCard({ isHero, style, ...touchableProps }: TouchableProps & CardOptions) {
  return <Touchable style={[useCardStyle(isHero), style]} {...touchableProps} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, borderCurve: 'continuous' },
});
