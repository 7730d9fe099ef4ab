import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, spacing, useTheme } from '../../lib/theme';
import { AppText, IconButton, Touchable } from '../ui';
import { SwipeToDelete } from './SwipeToDelete';

interface SavedItemRowProps {
  label: string;
  labelVariant: 'cardTitle' | 'bodyStrong';
  /** What a screen reader says after the label. */
  spokenSummary: string;
  leading?: ReactNode;
  onOpen(): void;
  onEdit(): void;
  onDelete(): Promise<boolean>;
  /** Clips the row and its delete action. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label and the pencil rename the item; the rest of the row opens it, and a swipe deletes it. */
export function SavedItemRow({
  label,
  labelVariant,
  spokenSummary,
  leading,
  onOpen,
  onEdit,
  onDelete,
  style,
  children,
}: SavedItemRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <SwipeToDelete onDelete={onDelete} style={style}>
      {(isSwiping) => (
        // Opaque, because the delete action lies behind it.
        <View style={{ backgroundColor: colors.surface }}>
          <Touchable
            label={`${label}, ${spokenSummary}`}
            disabled={isSwiping}
            onPress={onOpen}
            style={styles.row}
          >
            {leading}
            <View style={styles.content}>
              {/* The pencil is this shortcut's full-size, accessible equivalent. */}
              <AppText
                variant={labelVariant}
                role="none"
                accessible={false}
                onPress={isSwiping ? undefined : onEdit}
                style={styles.label}
              >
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
            disabled={isSwiping}
            onPress={onEdit}
            style={styles.editButton}
          />
        </View>
      )}
    </SwipeToDelete>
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
