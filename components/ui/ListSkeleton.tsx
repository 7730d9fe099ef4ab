import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { radii, spacing, useTheme } from '../../lib/theme';
import { Card } from './Card';

export function SkeletonBar({ width, height = 12 }: { width: DimensionValue; height?: number }) {
  return (
    <View
      style={{ width, height, borderRadius: radii.badge, backgroundColor: useTheme().colors.surfaceMuted }}
    />
  );
}

export function ListSkeleton({ cardCount = 3 }: { cardCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.stack}>
      {Array.from({ length: cardCount }, (_, cardIndex) => (
        <Card key={cardIndex} style={styles.stack}>
          <SkeletonBar width="55%" height={22} />
          <SkeletonBar width="35%" height={16} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});
