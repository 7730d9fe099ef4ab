import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { radii, spacing, useTheme } from '../../lib/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const ENTRY_TIMING = { duration: 240 };
const DISMISS_DISTANCE = 90;

export function SheetHandle() {
  return <View style={[styles.handle, { backgroundColor: useTheme().colors.border }]} />;
}

interface BottomSheetProps {
  title: string;
  /** Called for the close button, the scrim, a downward drag and Android's back button. */
  onClose(): void;
  children: ReactNode;
}

/** A modal sheet that is open while it is mounted, and stays above the keyboard. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(useWindowDimensions().height / 2);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, ENTRY_TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      // The sheet always returns, because `onClose` can keep it mounted to confirm a discard.
      offset.set(withTiming(0, ENTRY_TIMING));
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={[styles.scrim, { minHeight: insets.top + spacing.xl }]}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, { backgroundColor: colors.surface }, offsetStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <SheetHandle />
                <View style={styles.header}>
                  <AppText role="heading" variant="sheetTitle" style={styles.fill}>
                    {title}
                  </AppText>
                  <IconButton
                    icon="close"
                    label={t('common.close')}
                    background="surfaceInset"
                    onPress={onClose}
                  />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderCurve: 'continuous',
  },
  handle: { alignSelf: 'center', width: 36, height: 5, marginTop: spacing.sm, borderRadius: radii.pill },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.sm,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.screenMargin, paddingTop: spacing.xs },
});
