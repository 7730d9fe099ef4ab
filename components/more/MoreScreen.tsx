import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { OfflineMapsSection } from '../map/OfflineMapsSection';
import { PassSection } from '../pass/PassSection';
import { ListRow, RowGroup, Screen, ScreenScrollView, SectionLabel, TabTitle } from '../ui';
import { AvailableDatasetsSection, InstalledDatasetsSection } from './DatasetSections';
import { LanguageRow } from './LanguageRow';

export function MoreScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen>
      <ScreenScrollView>
        <TabTitle title={t('common.tabs.more')} />
        <InstalledDatasetsSection />
        <PassSection />
        <OfflineMapsSection />
        <SectionLabel>{t('more.app')}</SectionLabel>
        <RowGroup>
          <LanguageRow />
          <ListRow
            icon="information"
            title={t('more.about.title')}
            subtitle={t('more.about.summary')}
            onPress={() => router.push('/about')}
          />
        </RowGroup>
        <AvailableDatasetsSection />
      </ScreenScrollView>
    </Screen>
  );
}
