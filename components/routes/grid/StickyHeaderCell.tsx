import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTheme, type ColorToken } from '../../../lib/theme';

export interface StickyHeader {
  scrollOffset: SharedValue<number>;
  /** The grid's position in the scroll view's content. */
  gridTop: number;
  /** Stops the header above the last row. */
  maxTranslation: number;
  height: number;
}

interface StickyHeaderCellProps {
  header: StickyHeader;
  background: ColorToken;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A header cell scrolls sideways with its own column, and follows the vertical offset to stay in view. */
export function StickyHeaderCell({ header, background, style, children }: StickyHeaderCellProps) {
  const { colors } = useTheme();
  const { scrollOffset, gridTop, maxTranslation, height } = header;
  const translationStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(Math.max(0, scrollOffset.value - gridTop), maxTranslation) }],
  }));
  return (
    <Animated.View
      style={[
        styles.cell,
        { height, backgroundColor: colors[background], borderColor: colors.border },
        style,
        translationStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', top: 0, left: 0, right: 0, justifyContent: 'center', borderBottomWidth: 1 },
});
