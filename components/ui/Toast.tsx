import { usePathname } from 'expo-router';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useIsTextCramped, useTheme } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

const SHORT_DURATION_MILLISECONDS = 4000;
const LONG_DURATION_MILLISECONDS = 8000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 92;
/** Clears a footer whose buttons wrap onto two rows. */
const CRAMPED_BOTTOM_OFFSET = 164;

const ToastContext = createContext<(toast: ToastOptions) => void>(() => {
  throw new Error('useShowToast requires a ToastProvider');
});

/** The returned function is stable. A new toast replaces the current one. */
export function useShowToast() {
  return use(ToastContext);
}

function ToastView({ toast, onDismiss }: { toast: ToastOptions; onDismiss(): void }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCramped = useIsTextCramped();
  const { message, isError, action } = toast;
  return (
    <View style={[styles.position, { top: insets.top, bottom: insets.bottom }]}>
      <Animated.View
        entering={FadeInDown.duration(180)}
        style={[
          styles.toast,
          !isCramped && styles.inline,
          { backgroundColor: colors.inverseSurface, borderColor: colors.background },
        ]}
      >
        {!isCramped && (
          <Icon
            name={isError ? 'alert-circle' : 'checkmark-circle'}
            color={isError ? 'inversePrimary' : 'onInverseSurface'}
          />
        )}
        <AppText
          role="alert"
          variant="smallMedium"
          color="onInverseSurface"
          style={[styles.message, !isCramped && styles.fill]}
        >
          {message}
        </AppText>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText variant="smallStrong" color="inversePrimary">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
      <View style={[styles.spacer, { height: isCramped ? CRAMPED_BOTTOM_OFFSET : BOTTOM_OFFSET }]} />
    </View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const pathname = usePathname();
  const [previousPathname, setPreviousPathname] = useState(pathname);
  // A message belongs to its screen. Undo stays available after leaving it.
  if (pathname !== previousPathname) {
    setPreviousPathname(pathname);
    if (!toast?.action) setToast(null);
  }

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.action || toast.isError ? LONG_DURATION_MILLISECONDS : SHORT_DURATION_MILLISECONDS;
    const timeoutId = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: spacing.screenMargin,
    right: spacing.screenMargin,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  // Shrinks when a long message at large text needs the whole screen.
  spacer: { flexShrink: 1, pointerEvents: 'none' },
  toast: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    // Separates the toast from a hero card behind it.
    borderWidth: 2,
    borderRadius: radii.button,
    borderCurve: 'continuous',
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  message: { paddingVertical: spacing.md },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
