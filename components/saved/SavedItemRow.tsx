import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing, useTheme } from '../../lib/theme';
import { AppText, IconButton, Touchable } from '../ui';

interface SavedItemRowProps {
  label: string;
  labelVariant: 'cardTitle' | 'bodyStrong';
  /** What a screen reader says after the label. */
  spokenSummary: string;
  leading?: ReactNode;
  onOpen(): void;
  onEdit(): void;
  children: ReactNode;
}

/** The label and the pencil rename the item; the rest of the row opens it. */
export function SavedItemRow({
  label,
  labelVariant,
  spokenSummary,
  leading,
  onOpen,
  onEdit,
  children,
}: SavedItemRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    // Opaque, because the delete action lies behind it.
    <View style={{ backgroundColor: colors.surface }}>
      <Touchable label={`${label}, ${spokenSummary}`} onPress={onOpen} style={styles.row}>
        {leading}
        <View style={styles.content}>
          {/* The pencil is this shortcut's full-size, accessible equivalent. */}
          <AppText variant={labelVariant} role="none" onPress={onEdit} style={styles.label}>
            {label}
          </AppText>
          {children}
        </View>
      </Touchable>
      <IconButton
        icon="pencil"
        label={t('saved.edit', { label })}
        color="onSurfaceMuted"
        background={null}
        onPress={onEdit}
        style={styles.editButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  content: { flex: 1 },
  label: { alignSelf: 'flex-start', marginRight: MIN_TOUCH_TARGET - spacing.md },
  editButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
