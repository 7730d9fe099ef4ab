import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { AppStateProvider } from '../../lib/app-state/AppStateProvider';
import { LocalizationProvider } from '../../lib/i18n/LocalizationProvider';
import { PlanFormProvider } from '../../lib/plan-form/PlanFormProvider';
import { useSettings } from '../../lib/settings/useSettings';
import { useTheme } from '../../lib/theme';
import { ToastProvider } from '../ui';
import { SettingsErrorToast } from './SettingsErrorToast';
import { useAppFonts } from './useAppFonts';

function RootStack() {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors]);

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="search" options={{ presentation: 'modal' }} />
      </Stack>
    </ThemeProvider>
  );
}

function LocalizedApp() {
  const { language } = useSettings();
  return (
    <LocalizationProvider preferredLanguage={language}>
      <ToastProvider>
        <SettingsErrorToast />
        <PlanFormProvider>
          <RootStack />
        </PlanFormProvider>
      </ToastProvider>
    </LocalizationProvider>
  );
}

/** The splash screen stays until the fonts and the stored state are loaded. */
export function RootLayout() {
  const areFontsReady = useAppFonts();
  return (
    <GestureHandlerRootView>
      <AppStateProvider>{areFontsReady && <LocalizedApp />}</AppStateProvider>
    </GestureHandlerRootView>
  );
}
