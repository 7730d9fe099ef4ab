import type { Locale } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { pt } from 'date-fns/locale/pt';

import type { Language } from './languages';

const ENGLISH_PATTERNS = {
  /** Tue 12 Jan */
  short: 'EEE d MMM',
  /** Tuesday 12 January */
  long: 'EEEE d MMMM',
  /** 12 Jan */
  dayMonth: 'd MMM',
  /** 12 Jan 2027 */
  withYear: 'd MMM yyyy',
  /** 12 January 2027 */
  full: 'd MMMM yyyy',
  /** January 2027 */
  monthYear: 'LLLL yyyy',
  /** Tuesday */
  weekday: 'cccc',
  /** Tue */
  weekdayShort: 'ccc',
  /** 12 */
  dayOfMonth: 'd',
};

export type DateStyle = keyof typeof ENGLISH_PATTERNS;

export const DATE_FORMATS: Record<Language, { locale: Locale; patterns: Record<DateStyle, string> }> = {
  en: { locale: enGB, patterns: ENGLISH_PATTERNS },
  'pt-PT': {
    locale: pt,
    patterns: {
      ...ENGLISH_PATTERNS,
      short: 'EEEEEE, d MMM',
      long: "EEEE, d 'de' MMMM",
      full: "d 'de' MMMM 'de' yyyy",
      monthYear: "LLLL 'de' yyyy",
      weekdayShort: 'cccccc',
    },
  },
  de: {
    locale: de,
    patterns: {
      ...ENGLISH_PATTERNS,
      short: 'EEE d. MMM',
      long: 'EEEE, d. MMMM',
      dayMonth: 'd. MMM',
      withYear: 'd. MMM yyyy',
      full: 'd. MMMM yyyy',
      weekdayShort: 'cccccc',
    },
  },
};
