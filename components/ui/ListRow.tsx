import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsTextCramped } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import type { Tone } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Partial<Omit<TouchableProps, 'children' | 'style'>> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Defaults to a chevron on a row with `onPress`. Such a row must not hold another control. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconTone,
  trailing,
  label,
  ...touchableProps
}: ListRowProps) {
  const isCramped = useIsTextCramped();
  const content = (
    <>
      {icon && !isCramped && <IconCircle name={icon} tone={iconTone} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="small" color="onSurfaceMuted">
            {subtitle}
          </AppText>
        )}
      </View>
    </>
  );
  if (!touchableProps.onPress) {
    return (
      <View style={styles.row}>
        {content}
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      label={label ?? (subtitle ? `${title}, ${subtitle}` : title)}
      style={styles.row}
      {...touchableProps}
    >
      {content}
      {trailing === undefined
        ? !isCramped && <Icon name="chevron-forward" size={18} color="onSurfaceMuted" />
        : trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
