import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../lib/i18n/useFormatters';
import { fontFamilies } from '../../lib/theme';
import type { ScheduledTime } from '../../lib/timetable/clockTime';
import { AppText, type AppTextProps } from './AppText';

type TimeTextProps = Omit<AppTextProps, 'children'>;

/** Renders every scheduled time in the app: bold when official, with "~" when estimated. */
export function TimeLabel({ time, style, ...textProps }: TimeTextProps & { time: ScheduledTime }) {
  const { formatTime, formatSpokenTime } = useFormatters();
  return (
    <AppText
      aria-label={formatSpokenTime(time)}
      style={[time.timeSource === 'official' ? styles.official : styles.estimated, style]}
      {...textProps}
    >
      {formatTime(time)}
    </AppText>
  );
}

interface TimeSentenceProps extends TimeTextProps {
  /** Translated text in which `{name}` marks the position of `times[name]`. */
  template: string;
  times: Record<string, ScheduledTime>;
}

/** A sentence whose times are `TimeLabel`s, read as one phrase. */
export function TimeSentence({ template, times, variant, color, ...textProps }: TimeSentenceProps) {
  const { formatSpokenSentence } = useFormatters();
  // A no-break space keeps a time on the line of its preposition.
  const text = template.replace(/( \S{2,3}) \{/g, '$1\u00A0{');
  // Splitting on a capture group leaves the placeholder names at the odd indexes.
  const parts = text.split(new RegExp(`\\{(${Object.keys(times).join('|')})\\}`));
  return (
    <AppText
      aria-label={formatSpokenSentence(template, times)}
      variant={variant}
      color={color}
      {...textProps}
    >
      {parts.map((part, partIndex) => (
        <Fragment key={partIndex}>
          {partIndex % 2 === 0 ? part : <TimeLabel time={times[part]} variant={variant} color={color} />}
        </Fragment>
      ))}
    </AppText>
  );
}

interface TimeRangeProps extends TimeTextProps {
  departure: ScheduledTime;
  arrival: ScheduledTime;
}

export function TimeRange({ departure, arrival, style, ...textProps }: TimeRangeProps) {
  const { formatSpokenTimeRange } = useFormatters();
  return (
    <TimeSentence
      template="{departure} – {arrival}"
      times={{ departure, arrival }}
      aria-label={formatSpokenTimeRange(departure, arrival)}
      style={[styles.separator, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  official: { fontFamily: fontFamilies.bold, fontVariant: ['tabular-nums'] },
  estimated: { fontFamily: fontFamilies.regular, fontVariant: ['tabular-nums'] },
  separator: { fontFamily: fontFamilies.regular },
});
