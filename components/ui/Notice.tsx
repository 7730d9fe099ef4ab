import { StyleSheet, View } from 'react-native';

import { radii, spacing, useIsTextCramped, useTheme } from '../../lib/theme';
import type { ScheduledTime } from '../../lib/timetable/clockTime';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { TimeSentence } from './TimeLabel';
import { TONES, type Tone } from './tones';

interface NoticeProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  /** The times that `message` marks with `{name}`, as in `TimeSentence`. */
  times?: Record<string, ScheduledTime>;
  action?: { label: string; onPress(): void };
}

/** An inline banner. */
export function Notice({ icon, tone = 'warning', title, message, times, action }: NoticeProps) {
  const { colors } = useTheme();
  const isCramped = useIsTextCramped();
  const { foreground, background } = TONES[tone];
  const messageVariant = title === undefined ? 'smallMedium' : 'small';
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={[styles.body, isCramped && styles.fullRow]}>
        {!isCramped && <Icon name={icon} size={18} color={foreground} />}
        <View aria-live="polite" style={styles.text}>
          {title !== undefined && (
            <AppText variant="smallStrong" color={foreground}>
              {title}
            </AppText>
          )}
          {times ? (
            <TimeSentence variant={messageVariant} color={foreground} template={message} times={times} />
          ) : (
            <AppText variant={messageVariant} color={foreground}>
              {message}
            </AppText>
          )}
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
  body: { flexGrow: 1, flexBasis: 150, flexDirection: 'row', alignItems: 'center', gap: 10 },
  fullRow: { flexBasis: '100%' },
  text: { flex: 1 },
});
