import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InstalledDataset } from '../../lib/datasets/datasetFiles';
import { spacing } from '../../lib/theme';
import { AppText, Icon, ListRow, RowGroup, SampleNotice, useShowToast } from '../ui';

const CONTACT_METHODS = [
  { name: 'phone', icon: 'call', createUrl: (phone: string) => `tel:${phone.replace(/[^+\d]/g, '')}` },
  { name: 'email', icon: 'mail', createUrl: (email: string) => `mailto:${email}` },
  { name: 'website', icon: 'globe-outline', createUrl: (website: string) => website },
] as const;

/** An operator's contacts, with the credit for its island's data. */
export function OperatorCard({ islandName, dataset }: { islandName: string; dataset: InstalledDataset }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { operatorContact, credit } = dataset.provenance;
  return (
    <RowGroup>
      <View style={styles.header}>
        <AppText role="heading" variant="cardTitle">
          {`${islandName} · ${dataset.operatorName}`}
        </AppText>
        <AppText variant="small" color="onSurfaceMuted">
          {credit}
        </AppText>
        <SampleNotice provenance={dataset} />
      </View>
      {CONTACT_METHODS.map(({ name, icon, createUrl }) => {
        const target = operatorContact[name];
        if (target === undefined) return null;
        return (
          <ListRow
            key={name}
            role="link"
            icon={icon}
            title={t(`more.about.${name}`)}
            subtitle={target}
            trailing={<Icon name="open-outline" size={18} color="link" />}
            onPress={() =>
              openURL(createUrl(target)).catch(() =>
                showToast({ message: t('more.about.linkFailed', { target }), isError: true }),
              )
            }
          />
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, padding: spacing.lg },
});
