import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useTheme, type ColorToken } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  /** On the screen background. */
  secondary: { foreground: 'onSurface', background: 'surface' },
  /** Inside a card, a sheet or a footer. */
  inset: { foreground: 'onSurface', background: 'surfaceInset' },
  tonal: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  danger: { foreground: 'onStatus', background: 'danger' },
  heroPrimary: { foreground: 'heroBackground', background: 'heroAccent' },
  heroSecondary: { foreground: 'onHero', background: 'heroSurface' },
  link: { foreground: 'link', background: null },
} as const satisfies Record<string, { foreground: ColorToken; background: ColorToken | null }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Replaces `label` for screen readers when the visible text needs its context. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  isCompact,
  isDisabled,
  isBusy,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[foreground]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 16 : 19} color={foreground} />}
      <AppText
        variant={isCompact ? 'smallStrong' : 'bodyStrong'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderCurve: 'continuous',
  },
  regular: { minHeight: 54, paddingHorizontal: spacing.lg, borderRadius: radii.button },
  compact: { paddingHorizontal: spacing.md, borderRadius: radii.field },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
