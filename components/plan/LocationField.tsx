import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../lib/theme';
import { AppText, Icon, Touchable } from '../ui';

interface LocationFieldProps {
  field: 'origin' | 'destination';
  name: string | undefined;
  onPress(): void;
}

export function LocationField({ field, name, onPress }: LocationFieldProps) {
  const { t } = useTranslation();
  const text = name ?? t(`plan.${field}Placeholder`);
  return (
    <Touchable label={`${t(`plan.${field}`)}: ${text}`} onPress={onPress} style={styles.field}>
      {field === 'origin' ? (
        <Icon name="ellipse-outline" size={18} color="onSurfaceMuted" />
      ) : (
        <Icon name="location" size={18} color="primary" />
      )}
      <View style={styles.text}>
        <AppText variant="caption" color="onSurfaceMuted">
          {t(`plan.${field}`)}
        </AppText>
        <AppText variant={name ? 'subheading' : 'body'} color={name ? 'onSurface' : 'onSurfaceMuted'}>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
