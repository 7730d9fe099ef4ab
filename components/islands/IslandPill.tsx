import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findIsland } from '../../lib/islands';
import { useSettings } from '../../lib/settings/useSettings';
import { radii, spacing, useTheme } from '../../lib/theme';
import { AppText, Icon, Touchable } from '../ui';

/** Names the active island and opens the Island chooser. */
export function IslandPill({ isOnHero }: { isOnHero?: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const { activeIslandId } = useSettings();
  const islandName = findIsland(activeIslandId ?? '')?.name;
  const color = isOnHero ? 'onHero' : 'onSurface';
  return (
    <Touchable
      label={islandName ? t('islands.change', { island: islandName }) : t('islands.choose')}
      onPress={() => router.push('/islands')}
      style={[styles.pill, { backgroundColor: isOnHero ? colors.heroSurface : colors.surface }]}
    >
      <AppText variant="bodyStrong" color={color} style={styles.name}>
        {islandName ?? t('islands.choose')}
      </AppText>
      <Icon name="chevron-down" size={15} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  name: { flexShrink: 1 },
});
