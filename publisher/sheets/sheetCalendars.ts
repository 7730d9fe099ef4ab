import {
  getIsoWeekday,
  listServiceDates,
  type ServiceDate,
  type ValidityWindow,
} from '../../lib/timetable/calendar';
import { groupBy } from '../collections';
import type { SourceCalendar, SourceLocation } from '../source/sourceModel';
import type { PeriodRange, SheetHoliday } from './calendarSheets';
import { formatDaysRule, type DaysRule } from './daysCell';

/** Creates one calendar for each distinct pair of a days rule and a timetable period. */
export class SheetCalendars {
  private readonly calendarById = new Map<string, SourceCalendar>();
  private readonly usedPeriodNames = new Set<string>();
  private readonly rangesByPeriodName: Map<string, PeriodRange[]>;
  private readonly holidayByDate: Map<ServiceDate, SheetHoliday>;

  /** `islandWindow` is null when island.csv has no valid one. That is an error, and calendars are then empty. */
  constructor(
    private readonly islandWindow: ValidityWindow | null,
    periodRanges: PeriodRange[],
    holidays: SheetHoliday[],
  ) {
    this.rangesByPeriodName = groupBy(periodRanges, (range) => range.name);
    this.holidayByDate = new Map(holidays.map((holiday) => [holiday.date, holiday]));
  }

  /** Returns the id of the calendar for `rule`, and creates that calendar on first use. */
  registerCalendar(rule: DaysRule, tableWindow: Partial<ValidityWindow>, location: SourceLocation): string {
    const { validFrom = '', validTo = '' } = tableWindow;
    const id = formatDaysRule(rule) + (validFrom || validTo ? `@${validFrom}..${validTo}` : '');
    if (!this.calendarById.has(id)) {
      [...rule.includedPeriods, ...rule.excludedPeriods].forEach((name) => this.usedPeriodNames.add(name));
      this.calendarById.set(id, { id, location, ...this.expandRule(rule, tableWindow) });
    }
    return id;
  }

  listUnusedPeriodRanges(): PeriodRange[] {
    return [...this.rangesByPeriodName.values()].flat().filter(({ name }) => !this.usedPeriodNames.has(name));
  }

  listCalendars(): SourceCalendar[] {
    return [...this.calendarById.values()];
  }

  /**
   * The pattern spans the whole timetable period, and school breaks are removed dates. The app selects a grid's
   * trips by that span, so term and no-term trips appear side by side, as in the printed table.
   */
  private expandRule(rule: DaysRule, tableWindow: Partial<ValidityWindow>) {
    const addedDates: ServiceDate[] = [];
    const removedDates: ServiceDate[] = [];
    if (!this.islandWindow) return { weeklyPattern: null, addedDates, removedDates };

    const startDate = tableWindow.validFrom ?? this.islandWindow.validFrom;
    const endDate = tableWindow.validTo ?? this.islandWindow.validTo;
    for (const date of listServiceDates(startDate, endDate)) {
      const matchesWeekday = rule.weekdays.includes(getIsoWeekday(date));
      const holiday = this.holidayByDate.get(date);
      const isActive =
        (holiday ? holiday.hasService && rule.runsOnHolidays : matchesWeekday) &&
        (rule.includedPeriods.length === 0 || this.isInAnyPeriod(date, rule.includedPeriods)) &&
        !this.isInAnyPeriod(date, rule.excludedPeriods);
      if (isActive && !matchesWeekday) addedDates.push(date);
      if (!isActive && matchesWeekday) removedDates.push(date);
    }
    return { weeklyPattern: { weekdays: rule.weekdays, startDate, endDate }, addedDates, removedDates };
  }

  private isInAnyPeriod(date: ServiceDate, names: string[]): boolean {
    const ranges = names.flatMap((name) => this.rangesByPeriodName.get(name) ?? []);
    return ranges.some(({ startDate, endDate }) => startDate <= date && date <= endDate);
  }
}
