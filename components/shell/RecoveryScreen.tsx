import { useNavigationContainerRef } from 'expo-router';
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
export function RecoveryScreen() {
  const navigationRef = useNavigationContainerRef();

  // The boundary's own `retry` would reopen a deep link's screen. A new root route has no nested state, so
  // the root layout mounts again, with its boundary and stores, on Plan.
  function restartApp() {
    const [rootRoute] = navigationRef.getRootState().routes;
    navigationRef.resetRoot({ routes: [{ name: rootRoute.name }] });
  }

  return (
    <LocalizationProvider preferredLanguage={null}>
      <RecoveryMessage onRestart={restartApp} />
    </LocalizationProvider>
  );
}
