import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useTheme } from '../../lib/theme';
import { BackButton, Divider, IconButton, useCardShadow } from '../ui';

interface MapControlsProps {
  onRecentre(): void;
  onZoom(zoomDelta: number): void;
}

export function MapControls({ onRecentre, onZoom }: MapControlsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const shadow = useCardShadow();
  const top = useSafeAreaInsets().top + spacing.sm;
  return (
    <>
      <View style={[styles.left, { top }]}>
        <BackButton background="surfaceRaised" />
      </View>
      <View style={[styles.right, { top }]}>
        <IconButton
          icon="scan-outline"
          label={t('map.recentre')}
          background="surfaceRaised"
          onPress={onRecentre}
        />
        <View style={[styles.zoomButtons, shadow, { backgroundColor: colors.surfaceRaised }]}>
          <IconButton icon="add" label={t('map.zoomIn')} background={null} onPress={() => onZoom(1)} />
          <Divider horizontalInset={spacing.sm} />
          <IconButton icon="remove" label={t('map.zoomOut')} background={null} onPress={() => onZoom(-1)} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  left: { position: 'absolute', left: spacing.screenMargin },
  right: { position: 'absolute', right: spacing.screenMargin, gap: spacing.sm },
  zoomButtons: { borderRadius: radii.pill },
});
