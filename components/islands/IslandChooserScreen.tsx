import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIslands } from '../../lib/datasets';
import { radii, spacing, useTheme } from '../../lib/theme';
import { AppText, Footnote, HeroCloseButton, HeroScrollView } from '../ui';
import { IslandCard } from './IslandCard';
import { NetworkStatusBanner } from './NetworkStatusBanner';
import { useIslandSelection } from './useIslandSelection';

function ChooserHero({ canClose }: { canClose: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={styles.hero}>
      <View style={styles.heroTopRow}>
        <AppText variant="overline" color="heroAccent" style={styles.fill}>
          {t('islands.eyebrow')}
        </AppText>
        {canClose && <HeroCloseButton />}
      </View>
      <AppText role="heading" variant="display" color="onHero" style={styles.heroTitle}>
        {t('islands.title')}
      </AppText>
    </View>
  );
}

export function IslandChooserScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { islands, manifestStatus, manifestError, refetchManifest } = useIslands();
  const { activeIslandId, connectionFailure, selectIsland } = useIslandSelection();
  const banner = connectionFailure ? (
    <NetworkStatusBanner
      error={connectionFailure.error}
      onRetry={() => void selectIsland(connectionFailure.island)}
    />
  ) : (
    manifestError && <NetworkStatusBanner error={manifestError} onRetry={refetchManifest} />
  );

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <HeroScrollView hero={<ChooserHero canClose={activeIslandId !== null} />}>
        <View
          style={[
            styles.list,
            { backgroundColor: colors.background, paddingBottom: insets.bottom + spacing.xl },
          ]}
        >
          {islands.map((island) => (
            <IslandCard
              key={island.id}
              island={island}
              manifestStatus={manifestStatus}
              isActive={island.id === activeIslandId}
              onPress={() => void selectIsland(island)}
            />
          ))}
          <View style={styles.footnote}>
            <Footnote>{t('islands.footnote')}</Footnote>
          </View>
        </View>
      </HeroScrollView>
      {/* Outside the list, so that it is in view whichever card was tapped. */}
      {banner && (
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.bannerFrame}
          contentContainerStyle={[styles.banner, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
        >
          {banner}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hero: {
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.screenMargin + radii.sheet,
  },
  heroTopRow: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heroTitle: { maxWidth: 280 },
  list: {
    gap: spacing.sm,
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderCurve: 'continuous',
  },
  footnote: { marginTop: spacing.sm },
  // With large text a long error scrolls, and leaves half of the screen to the list.
  bannerFrame: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  banner: { paddingHorizontal: spacing.screenMargin, paddingTop: spacing.md },
});
