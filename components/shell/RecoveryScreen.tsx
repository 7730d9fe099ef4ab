import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { LocalizationProvider } from '../../lib/i18n/LocalizationProvider';
import { Button, EmptyState, Screen, ScreenScrollView } from '../ui';

function RecoveryMessage({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="construct-outline"
          title={t('common.recovery.title')}
          message={t('common.recovery.message')}
        >
          <Button label={t('common.recovery.action')} onPress={onRestart} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

/** Replaces the whole app after a render error, so it cannot use the stored settings. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return (
    <LocalizationProvider preferredLanguage={null}>
      <RecoveryMessage onRestart={() => void retry()} />
    </LocalizationProvider>
  );
}
