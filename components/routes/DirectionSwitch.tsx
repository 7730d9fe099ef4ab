import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, spacing, useTheme } from '../../lib/theme';
import { AppText, Icon, Touchable } from '../ui';

export function DirectionSwitch({ headsign, onPress }: { headsign: string; onPress(): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      label={t('routes.switchDirection', { headsign })}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.surface }]}
    >
      <AppText variant="bodyStrong" aria-live="polite" style={styles.label}>
        {t('routes.towards', { headsign })}
      </AppText>
      <Icon name="swap-horizontal" color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderCurve: 'continuous',
  },
  label: { flex: 1 },
});
