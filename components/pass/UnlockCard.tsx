import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsBillingAvailable } from '../../lib/billing/useIsBillingAvailable';
import { findIsland } from '../../lib/islands';
import { radii, spacing, useIsScreenNarrow, useIsTextCramped, useTheme } from '../../lib/theme';
import { AppText, Button, Card, Icon, IslandSilhouette } from '../ui';
import { usePassActions } from './usePassActions';

const BENEFITS = [
  { key: 'network', icon: 'map-outline' },
  { key: 'offline', icon: 'cloud-offline-outline' },
  { key: 'support', icon: 'heart-outline' },
] as const;
const ILLUSTRATION_SIZE = { width: 84, height: 56 };

function Illustration({ islandId }: { islandId: string | null }) {
  const island = islandId === null ? undefined : findIsland(islandId);
  return (
    <View style={styles.illustration}>
      {island && (
        <View style={StyleSheet.absoluteFill}>
          <IslandSilhouette island={island} {...ILLUSTRATION_SIZE} color="heroIsland" />
        </View>
      )}
      <Icon name="location" size={26} color="heroAccent" />
    </View>
  );
}

function UnavailableMessage() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible aria-live="polite" style={[styles.unavailable, { borderColor: colors.heroSurface }]}>
      <AppText variant="smallStrong" color="onHero" isCentered>
        {t('pass.unavailable')}
      </AppText>
      <AppText variant="caption" color="onHeroMuted" isCentered>
        {t('pass.unavailableNote')}
      </AppText>
    </View>
  );
}

/** Offers the pass. It names no price: the store's own sheet shows it. `islandId` picks the illustration. */
export function UnlockCard({ islandId }: { islandId: string | null }) {
  const { t } = useTranslation();
  const isCramped = useIsTextCramped();
  const isNarrow = useIsScreenNarrow();
  const isBillingAvailable = useIsBillingAvailable();
  const { pendingAction, runAction } = usePassActions();
  return (
    <Card isHero style={styles.card}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <AppText variant="overline" color="heroAccent">
            {t('pass.name')}
          </AppText>
          <AppText role="heading" variant="title" color="onHero">
            {t('pass.title')}
          </AppText>
        </View>
        {!isCramped && !isNarrow && <Illustration islandId={islandId} />}
      </View>
      <View style={styles.benefits}>
        {BENEFITS.map(({ key, icon }) => (
          <View key={key} style={styles.row}>
            <Icon name={icon} size={18} color="heroAccent" />
            <AppText variant="small" color="onHeroMuted" style={styles.fill}>
              {t(`pass.benefits.${key}`)}
            </AppText>
          </View>
        ))}
      </View>
      {isBillingAvailable ? (
        <Button
          variant="heroPrimary"
          label={t('pass.purchase')}
          isBusy={pendingAction === 'purchase'}
          isDisabled={pendingAction === 'restore'}
          onPress={() => runAction('purchase')}
        />
      ) : (
        <UnavailableMessage />
      )}
      <Button
        variant="heroSecondary"
        isCompact
        label={t('pass.restore')}
        isBusy={pendingAction === 'restore'}
        isDisabled={pendingAction === 'purchase'}
        onPress={() => runAction('restore')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.screenMargin },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1, gap: 2 },
  illustration: { ...ILLUSTRATION_SIZE, alignItems: 'center', paddingTop: spacing.xs },
  benefits: { gap: spacing.sm, marginTop: spacing.xs, marginBottom: spacing.sm },
  unavailable: {
    gap: 2,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.button,
    borderCurve: 'continuous',
  },
});
