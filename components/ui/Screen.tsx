import { useRouter } from 'expo-router';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme, type ColorToken } from '../../lib/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Returns a function that goes back, or to Plan when a link opened the screen directly. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}

export function BackButton({ background }: { background?: ColorToken }) {
  const { t } = useTranslation();
  return (
    <IconButton icon="chevron-back" label={t('common.back')} background={background} onPress={useGoBack()} />
  );
}

interface ScreenProps {
  hasBackButton?: boolean;
  /** Icon buttons opposite the back button. */
  actions?: ReactNode;
  /** Buttons that stay above the home indicator. They wrap when they do not fit one row. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen's frame. Its child is a `ScreenScrollView`, or a list with `useScreenContentStyle`. */
export function Screen({ hasBackButton, actions, footer, children }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      {hasBackButton && (
        <View style={styles.topBar}>
          <BackButton />
          <View style={styles.actions}>{actions}</View>
        </View>
      )}
      {children}
      {footer !== undefined && (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: colors.surface,
              borderColor: colors.border,
              paddingBottom: Math.max(insets.bottom, spacing.md),
            },
          ]}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

export function useScreenContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.xs,
    paddingBottom: insets.bottom + spacing.xl,
  };
}

export function ScreenScrollView(
  props: Omit<ScrollViewProps, 'contentContainerStyle'> & { ref?: Ref<ScrollView> },
) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useScreenContentStyle(), styles.content]}
      {...props}
    />
  );
}

export function ScreenTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <View style={styles.title}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="small" color="onSurfaceMuted">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

/** The large title of a tab, with an optional button beside it. */
export function TabTitle({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <View style={styles.tabTitle}>
      <AppText role="heading" variant="display" style={styles.screen}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  topBar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.sm,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
  content: { gap: spacing.md },
  title: { gap: 2, marginBottom: 2 },
  tabTitle: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.md,
  },
});
