import { useTranslation } from 'react-i18next';

import { useOpenTab } from '../../lib/navigation/useOpenTab';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen, ScreenScrollView } from './Screen';

/** Shown for an unknown path, invalid link parameters, or an id that the timetable does not have. */
export function NotFoundScreen() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <Screen hasBackButton>
      <ScreenScrollView>
        <EmptyState
          icon="compass-outline"
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
        >
          <Button label={t('common.planTrip')} onPress={() => openTab('/')} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
