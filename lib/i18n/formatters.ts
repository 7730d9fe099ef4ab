import type { TFunction } from 'i18next';

import {
  countDaysBetween,
  formatServiceDate,
  type ServiceDate,
  type ValidityWindow,
} from '../timetable/calendar';
import { formatClockTime, getDayOffset, type ScheduledTime } from '../timetable/clockTime';
import { DATE_FORMATS, type DateStyle } from './dateFormats';
import type { Language } from './languages';

export type Formatters = ReturnType<typeof createFormatters>;

export function createFormatters(t: TFunction, language: Language) {
  const { locale, patterns } = DATE_FORMATS[language];

  function formatDate(date: ServiceDate, style: DateStyle): string {
    return formatServiceDate(date, patterns[style], locale);
  }

  /** "Today", "Tomorrow" or the short date. */
  function formatRelativeDate(date: ServiceDate, today: ServiceDate): string {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === 0) return t('common.today');
    return dayOffset === 1 ? t('common.tomorrow') : formatDate(date, 'short');
  }

  function formatValidityWindow({ validFrom, validTo }: ValidityWindow): string {
    return `${formatDate(validFrom, 'withYear')} – ${formatDate(validTo, 'withYear')}`;
  }

  /** Explains why `date`, which is outside the window, has no times. */
  function formatValidityMessage(date: ServiceDate, { validFrom, validTo }: ValidityWindow): string {
    return date < validFrom
      ? t('common.validity.notStarted', { date: formatDate(validFrom, 'full') })
      : t('common.validity.expired', { date: formatDate(validTo, 'full') });
  }

  /** "~09:05". A time on the next or previous date ends in a superscript "+1" or "-1". */
  function formatTime({ minutes, timeSource }: ScheduledTime): string {
    const dayOffset = getDayOffset(minutes);
    const dayMarker =
      dayOffset === 0 ? '' : `${dayOffset > 0 ? '⁺' : '⁻'}${Math.abs(dayOffset) === 1 ? '¹' : '²'}`;
    return `${timeSource === 'estimated' ? '~' : ''}${formatClockTime(minutes)}${dayMarker}`;
  }

  /** "about 9:05", for screen readers. */
  function formatSpokenTime({ minutes, timeSource }: ScheduledTime): string {
    const clockTime = formatClockTime(minutes).replace(/^0/, '');
    const time = timeSource === 'estimated' ? t('common.spoken.estimated', { time: clockTime }) : clockTime;
    const dayOffset = getDayOffset(minutes);
    if (dayOffset === 0) return time;
    return t(dayOffset > 0 ? 'common.spoken.nextDay' : 'common.spoken.previousDay', { time });
  }

  function formatSpokenTimeRange(departure: ScheduledTime, arrival: ScheduledTime): string {
    return t('common.spoken.timeRange', {
      departure: formatSpokenTime(departure),
      arrival: formatSpokenTime(arrival),
    });
  }

  /** Replaces each `{name}` in `template` with the spoken form of `times[name]`. */
  function formatSpokenSentence(template: string, times: Record<string, ScheduledTime>): string {
    return Object.entries(times).reduce(
      (sentence, [name, time]) => sentence.replace(`{${name}}`, formatSpokenTime(time)),
      template,
    );
  }

  function formatDurationParts(totalMinutes: number, style: 'duration' | 'spoken'): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    const parts: string[] = [];
    if (hours > 0) parts.push(t(`common.${style}.hours`, { count: hours }));
    if (minutes > 0 || hours === 0) parts.push(t(`common.${style}.minutes`, { count: minutes }));
    return parts.join(' ');
  }

  function formatDecimal(value: number): string {
    return value.toFixed(1).replace('.', t('common.decimalSeparator'));
  }

  return {
    formatDate,
    formatRelativeDate,
    formatValidityWindow,
    formatValidityMessage,
    formatTime,
    formatSpokenTime,
    formatSpokenTimeRange,
    formatSpokenSentence,
    /** "1 h 1 min" */
    formatDuration: (minutes: number) => formatDurationParts(minutes, 'duration'),
    /** "1 hour 1 minute" */
    formatSpokenDuration: (minutes: number) => formatDurationParts(minutes, 'spoken'),
    formatDistance: (meters: number) =>
      meters < 995 ? `${Math.max(10, Math.round(meters / 10) * 10)} m` : `${formatDecimal(meters / 1000)} km`,
    formatByteSize: (byteCount: number) =>
      byteCount < 999_000 ? `${Math.ceil(byteCount / 1000)} kB` : `${formatDecimal(byteCount / 1e6)} MB`,
  };
}
