import type { CellFormat } from './cellValues';

/** The meaning of a "Days" cell, such as "Mon-Fri no-term". Lists are sorted and have no duplicates. */
export interface DaysRule {
  /** ISO weekdays on which the trip runs, unless the date is a holiday. */
  weekdays: number[];
  runsOnHolidays: boolean;
  /** The date must be in one of these periods, when there are any. */
  includedPeriods: string[];
  /** The date must be in none of these periods. */
  excludedPeriods: string[];
}

const WEEKDAY_NAMES = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const HOLIDAY_TOKENS = ['hol', 'holiday', 'holidays'];
const DAILY_TOKEN = 'daily';
const EXCLUSION_PREFIX = 'no-';

/** Accepts a name or any prefix of three or more letters. Returns 0 for other text. */
function parseWeekday(token: string): number {
  return token.length < 3 ? 0 : WEEKDAY_NAMES.findIndex((name) => name.startsWith(token)) + 1;
}

/** A range can wrap around the week, as in "fri-mon". */
function parseWeekdayRange(token: string): number[] | null {
  const ends = token.split('-').map(parseWeekday);
  if (ends.length > 2 || ends.includes(0)) return null;
  const [first, last = first] = ends;
  return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, offset) => ((first - 1 + offset) % 7) + 1);
}

export const PERIOD_NAME_FORMAT: CellFormat<string> = {
  expectation: 'one word that is not a weekday, "hol", "daily" or "no"',
  parse(text) {
    const name = text.toLowerCase();
    const isReserved = parseWeekday(name) > 0 || [...HOLIDAY_TOKENS, DAILY_TOKEN, 'no'].includes(name);
    return /^[\p{L}\d]+$/u.test(name) && !isReserved ? name : null;
  },
};

/**
 * The days are the first word, and periods follow. So "Mon Fri", which may lack a dash, and "Mon-Fri term, Sat",
 * whose period may not cover Saturday, have a weekday among their periods and are rejected.
 */
function splitTokens(text: string): { dayTokens: string[]; periodTokens: string[] } {
  const [dayTokens, ...periodLists] = text
    .toLowerCase()
    .replace(/ ?\p{Pd} ?/gu, '-')
    .replace(/(?<=[ ,;+])no /g, EXCLUSION_PREFIX)
    .replace(/ ?[,;+] ?/g, '+')
    .split(' ')
    .map((word) => word.split('+').filter((token) => token !== ''));
  return { dayTokens, periodTokens: periodLists.flat() };
}

export function createDaysFormat(periodNames: ReadonlySet<string>): CellFormat<DaysRule> {
  const periodList = [...periodNames].join(', ') || 'none defined';
  return {
    expectation: `days such as Mon-Fri, Tue+Thu, Sun+hol or Daily, optionally followed by a space and a period of periods.csv (${periodList})`,
    parse(text) {
      const { dayTokens, periodTokens } = splitTokens(text);
      if (dayTokens.length === 0) return null;

      const weekdays = new Set<number>();
      let runsOnHolidays = dayTokens.includes(DAILY_TOKEN);
      for (const token of dayTokens) {
        const range = parseWeekdayRange(token === DAILY_TOKEN ? 'mon-sun' : token);
        if (range) range.forEach((weekday) => weekdays.add(weekday));
        else if (HOLIDAY_TOKENS.includes(token)) runsOnHolidays = true;
        else return null;
      }

      const includedPeriods = new Set<string>();
      const excludedPeriods = new Set<string>();
      for (const token of periodTokens) {
        const excludedName = token.startsWith(EXCLUSION_PREFIX) ? token.slice(EXCLUSION_PREFIX.length) : '';
        if (periodNames.has(token)) includedPeriods.add(token);
        else if (periodNames.has(excludedName)) excludedPeriods.add(excludedName);
        else return null;
      }
      return {
        weekdays: [...weekdays].sort(),
        runsOnHolidays,
        includedPeriods: [...includedPeriods].sort(),
        excludedPeriods: [...excludedPeriods].sort(),
      };
    },
  };
}

/** Returns one canonical spelling for all the cells with this meaning, such as "12345+no-term". */
export function formatDaysRule(rule: DaysRule): string {
  return [
    rule.weekdays.join(''),
    rule.runsOnHolidays ? 'hol' : '',
    ...rule.includedPeriods,
    ...rule.excludedPeriods.map((name) => EXCLUSION_PREFIX + name),
  ]
    .filter((part) => part !== '')
    .join('+');
}
