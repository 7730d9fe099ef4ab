import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../lib/theme';

const OVERSCROLL_HEIGHT = 1000;

interface HeroScrollViewProps {
  hero: ReactNode;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** A screen that starts with the dark hero. The status bar keeps the hero's colour while content scrolls. */
export function HeroScrollView({ hero, children, ref }: HeroScrollViewProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const heroStyle = { backgroundColor: colors.heroBackground };
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={[heroStyle, { height: insets.top }]} />
      <ScrollView ref={ref} keyboardShouldPersistTaps="handled">
        <View style={[styles.overscroll, heroStyle]} />
        <View style={heroStyle}>{hero}</View>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overscroll: { position: 'absolute', top: -OVERSCROLL_HEIGHT, left: 0, right: 0, height: OVERSCROLL_HEIGHT },
});
