import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findIsland } from '../../lib/islands';
import { radii, spacing, useIsTextCramped, useTheme } from '../../lib/theme';
import { AppText } from './AppText';
import { useCardShadow } from './Card';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { IslandSilhouette } from './IslandSilhouette';

interface EmptyStateProps {
  icon: IconName;
  /** Draws the island's silhouette behind the icon. */
  islandId?: string;
  title: string;
  /** A string, or an element for text that holds times. */
  message?: ReactNode;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

function Illustration({ icon, islandId }: Pick<EmptyStateProps, 'icon' | 'islandId'>) {
  const { colors } = useTheme();
  const shadow = useCardShadow();
  const island = islandId && findIsland(islandId);
  if (!island) return <IconCircle name={icon} size={88} />;
  return (
    <View style={[styles.disc, { backgroundColor: colors.islandContainer }]}>
      <IslandSilhouette island={island} width={112} height={96} />
      <View style={[styles.iconDisc, shadow, { backgroundColor: colors.surface }]}>
        <Icon name={icon} size={24} color="primary" />
      </View>
    </View>
  );
}

/** The body of an empty, error or expired screen. */
export function EmptyState({ icon, islandId, title, message, children }: EmptyStateProps) {
  const isCramped = useIsTextCramped();
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <Illustration icon={icon} islandId={islandId} />
      </View>
      <AppText role="heading" variant="title" isCentered style={!isCramped && styles.title}>
        {title}
      </AppText>
      {typeof message === 'string' ? (
        <AppText color="onSurfaceMuted" isCentered>
          {message}
        </AppText>
      ) : (
        message
      )}
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.xl },
  illustration: { alignItems: 'center', marginBottom: spacing.md },
  disc: { width: 156, height: 156, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  iconDisc: { position: 'absolute', right: 0, bottom: 4, padding: 14, borderRadius: radii.pill },
  title: { paddingHorizontal: spacing.lg },
  actions: { gap: 10, marginTop: spacing.lg },
});
