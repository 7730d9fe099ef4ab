import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useDependencies } from '../../lib/dependencies/appDependencies';
import { radii, spacing, useTheme } from '../../lib/theme';
import { AppText, IconButton, SheetHandle, type IconName } from '../ui';

const MAX_HEIGHT_FRACTION = 0.56;
const SWIPE_DISTANCE = 32;
const RETURN_TIMING = { duration: 180 };

interface MapSheetProps {
  title: string;
  /** The button beside the title. A swipe in `swipeDirection` does the same. */
  action: { icon: IconName; label: string; swipeDirection: 'up' | 'down'; onPress(): void };
  onHeightChange(height: number): void;
  /** A scroll view or a list. */
  children: ReactNode;
}

/** The sheet over the map, with the map's attribution above it. Unlike `BottomSheet`, it is not modal. */
export function MapSheet({ title, action, onHeightChange, children }: MapSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { tileSource } = useDependencies();
  const maxHeight = useSafeAreaFrame().height * MAX_HEIGHT_FRACTION;
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const { swipeDirection, onPress } = action;

  const swipeGesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY([-8, 8])
        .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
        .onEnd(({ translationY }) => {
          offset.set(withTiming(0, RETURN_TIMING));
          const distance = swipeDirection === 'up' ? -translationY : translationY;
          if (distance > SWIPE_DISTANCE) scheduleOnRN(onPress);
        }),
    [offset, onPress, swipeDirection],
  );

  return (
    <Animated.View style={[styles.container, offsetStyle]}>
      <AppText
        variant="mapCredit"
        color="onSurfaceMuted"

        style={[styles.attribution, { backgroundColor: colors.mapSea }]}
      >
        {tileSource?.attribution ?? t('map.outlineCredit')}
      </AppText>
      <View
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        style={[
          styles.sheet,
          { maxHeight, backgroundColor: colors.surface, boxShadow: `0 -4px 20px ${colors.shadow}` },
        ]}
      >
        <GestureDetector gesture={swipeGesture}>
          <View collapsable={false}>
            <SheetHandle />
            <View style={styles.header}>
              <AppText
                role="heading"
                aria-live="polite"
                variant="sheetTitle"

                style={styles.title}
              >
                {title}
              </AppText>
              <IconButton
                icon={action.icon}
                label={action.label}
                background="surfaceInset"
                onPress={() => onPress()}
              />
            </View>
          </View>
        </GestureDetector>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  attribution: {
    alignSelf: 'flex-end',
    marginHorizontal: spacing.md,
    marginBottom: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radii.badge,
    overflow: 'hidden',
  },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, borderCurve: 'continuous' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
});
