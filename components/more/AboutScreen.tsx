import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIslands } from '../../lib/datasets';
import type { InstalledDataset } from '../../lib/datasets/datasetFiles';
import { useDependencies } from '../../lib/dependencies/appDependencies';
import { spacing, useIsTextCramped } from '../../lib/theme';
import { OperatorContact } from '../itinerary/OperatorContact';
import {
  AppText,
  Card,
  Footnote,
  IconCircle,
  RowGroup,
  Screen,
  ScreenScrollView,
  ScreenTitle,
  SectionLabel,
} from '../ui';

const NOTES = [
  { name: 'independence', icon: 'compass' },
  { name: 'honesty', icon: 'time' },
  { name: 'tickets', icon: 'boat' },
  { name: 'coverage', icon: 'map' },
  { name: 'privacy', icon: 'lock-closed' },
] as const;

function TextCard({ paragraphs }: { paragraphs: string[] }) {
  return (
    <Card style={styles.textCard}>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} variant="small" color="onSurfaceMuted">
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}

function OperatorSection({ islandName, dataset }: { islandName: string; dataset: InstalledDataset }) {
  return (
    <>
      <View style={styles.operatorHeader}>
        <AppText role="heading" variant="cardTitle">
          {islandName}
        </AppText>
        <AppText variant="small" color="onSurfaceMuted">
          {dataset.provenance.credit}
        </AppText>
      </View>
      <OperatorContact island={dataset} provenance={dataset.provenance} />
    </>
  );
}

export function AboutScreen() {
  const { t } = useTranslation();
  const { tileSource } = useDependencies();
  const { islands } = useIslands();
  const isTextCramped = useIsTextCramped();
  const appVersion = Constants.expoConfig?.version;
  const tileCredits = tileSource ? [tileSource.attribution] : [];
  return (
    <Screen hasBackButton>
      <ScreenScrollView tabIndex={0}>
        <ScreenTitle title={t('more.about.title')} subtitle={t('more.about.tagline')} />
        <RowGroup>
          {NOTES.map(({ name, icon }) => (
            <View key={name} style={styles.note}>
              {!isTextCramped && <IconCircle name={icon} />}
              <View style={styles.noteText}>
                <AppText role="heading" variant="bodyStrong">
                  {t(`more.about.${name}.title`)}
                </AppText>
                <AppText variant="small" color="onSurfaceMuted">
                  {t(`more.about.${name}.text`)}
                </AppText>
              </View>
            </View>
          ))}
        </RowGroup>

        <SectionLabel>{t('more.about.operators')}</SectionLabel>
        {islands.map(
          ({ id, name, installed }) =>
            installed && <OperatorSection key={id} islandName={name} dataset={installed} />,
        )}
        {islands.every(({ installed }) => !installed) && (
          <TextCard paragraphs={[t('more.about.noOperators')]} />
        )}

        <SectionLabel>{t('more.about.credits')}</SectionLabel>
        <TextCard
          paragraphs={[t('more.about.geographyCredit'), ...tileCredits, t('more.about.designCredit')]}
        />
        {appVersion !== undefined && <Footnote>{t('more.version', { version: appVersion })}</Footnote>}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  noteText: { flex: 1, gap: 2 },
  operatorHeader: { gap: 2, marginTop: spacing.xs, marginHorizontal: spacing.xs },
  textCard: { gap: spacing.sm },
});
