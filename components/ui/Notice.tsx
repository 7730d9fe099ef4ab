import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../../lib/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface NoticeProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** An inline banner. */
export function Notice({ icon, tone = 'warning', title, message, action }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={styles.body}>
        <Icon name={icon} size={18} color={foreground} />
        <View aria-live="polite" style={styles.text}>
          {title !== undefined && (
            <AppText variant="smallStrong" color={foreground}>
              {title}
            </AppText>
          )}
          <AppText variant={title === undefined ? 'smallMedium' : 'small'} color={foreground}>
            {message}
          </AppText>
        </View>
      </View>
      {action && <Button variant="secondary" isCompact label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The action wraps below the text when both do not fit one row.
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.button,
    borderCurve: 'continuous',
  },
  body: { flexGrow: 1, flexBasis: 180, flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
