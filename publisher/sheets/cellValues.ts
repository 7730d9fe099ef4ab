import { tokenizeText } from '../../lib/search/tokenize';
import type { ServiceDate } from '../../lib/timetable/calendar';
import { serviceDateSchema } from '../../lib/timetable/datasetSchema';

/** Converts the text of a cell. `parse` returns null for text that does not match `expectation`. */
export interface CellFormat<Value> {
  expectation: string;
  parse(text: string): Value | null;
}

export function toSlug(name: string): string {
  return tokenizeText(name).join('-');
}

export function splitList(text: string): string[] {
  const items = text.split('|').map((item) => item.trim());
  return [...new Set(items.filter((item) => item !== ''))];
}

export const TEXT_FORMAT: CellFormat<string> = { expectation: 'text', parse: (text) => text };

const YEAR_FIRST_DATE = /^(?<year>20\d\d)([-/.])(?<month>\d\d?)\2(?<day>\d\d?)(?:[ T]0?0:00(?::00)?)?$/;
const DAY_FIRST_DATE = /^(?<day>\d\d?)([-/.])(?<month>\d\d?)\2(?<year>20\d\d)(?: 0?0:00(?::00)?)?$/;

export const DATE_FORMAT: CellFormat<ServiceDate> = {
  expectation: 'a date as YYYY-MM-DD or day-first DD/MM/YYYY, with a four-digit year',
  parse(text) {
    const parts = (YEAR_FIRST_DATE.exec(text) ?? DAY_FIRST_DATE.exec(text))?.groups;
    if (!parts) return null;
    const date = `${parts.year}-${parts.month.padStart(2, '0')}-${parts.day.padStart(2, '0')}`;
    return serviceDateSchema.safeParse(date).success ? date : null;
  },
};

const TIME = /^(\d\d?) ?(?:h|[:h] ?([0-5]\d)(?::([0-5]\d))?)(?: ?([ap])\.?m\.?)?$/i;

/** Gives seconds from 00:00. A decimal such as "7.30" is rejected, because it can also mean 7.3 hours. */
export const TIME_FORMAT: CellFormat<number> = {
  expectation: 'a time such as 07:30 or 7h30, a blank (interpolate) or "-" (does not call)',
  parse(text) {
    const match = TIME.exec(text);
    if (!match) return null;
    const [, hourText, minuteText = '0', secondText = '0', meridiem] = match;
    let hours = Number(hourText);
    if (meridiem) {
      if (hours < 1 || hours > 12) return null;
      hours = (hours % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
    }
    return hours * 3600 + Number(minuteText) * 60 + Number(secondText);
  },
};

function createCoordinateFormat(maxDegrees: number): CellFormat<number> {
  return {
    expectation: `decimal degrees from -${maxDegrees} to ${maxDegrees}`,
    parse(text) {
      const decimalText = text.replace('\u2212', '-').replace(',', '.');
      if (!/^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i.test(decimalText)) return null;
      const degrees = Number(decimalText);
      return Math.abs(degrees) <= maxDegrees ? degrees : null;
    },
  };
}

export const LATITUDE_FORMAT = createCoordinateFormat(90);
export const LONGITUDE_FORMAT = createCoordinateFormat(180);

export const COLOR_FORMAT: CellFormat<string> = {
  expectation: 'six hexadecimal digits, such as #1D3E8C',
  parse: (text) => /^#?([0-9a-f]{6})$/i.exec(text)?.[1].toUpperCase() ?? null,
};

export function createKeywordFormat<Keyword extends string>(
  keywords: readonly Keyword[],
): CellFormat<Keyword> {
  return {
    expectation: `one of ${keywords.join(', ')}`,
    parse: (text) => keywords.find((keyword) => keyword === text.toLowerCase()) ?? null,
  };
}
