import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsTextCramped } from '../../lib/theme';
import { AppText, Icon, Touchable } from '../ui';

const FIELD_ICONS = {
  origin: { name: 'ellipse-outline', color: 'onSurfaceMuted' },
  destination: { name: 'location', color: 'primary' },
} as const;

interface LocationFieldProps {
  field: 'origin' | 'destination';
  name: string | undefined;
  onPress(): void;
}

export function LocationField({ field, name, onPress }: LocationFieldProps) {
  const { t } = useTranslation();
  const isCramped = useIsTextCramped();
  const text = name ?? t(`plan.${field}Placeholder`);
  const nameVariant = isCramped ? 'bodyStrong' : 'subheading';
  return (
    <Touchable label={`${t(`plan.${field}`)}: ${text}`} onPress={onPress} style={styles.field}>
      {!isCramped && <Icon size={18} {...FIELD_ICONS[field]} />}
      <View style={styles.text}>
        <AppText variant="caption" color="onSurfaceMuted">
          {t(`plan.${field}`)}
        </AppText>
        <AppText variant={name ? nameVariant : 'body'} color={name ? 'onSurface' : 'onSurfaceMuted'}>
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
