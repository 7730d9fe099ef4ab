import fc from 'fast-check';

import { getIsoWeekday, listServiceDates } from '../../calendar';
import { deriveServiceNote, type ServiceNote } from '../serviceNote';
import type { CalendarDay, DateRange } from '../timetablePeriod';

const HOLIDAY = '2027-02-09';
const ORDINARY_DAYS = listServiceDates('2027-01-11', '2027-03-19')
  .map((date) => ({ date, weekday: getIsoWeekday(date) }))
  .filter(({ date, weekday }) => weekday <= 5 && date !== HOLIDAY);

function deriveNote(isOperating: (day: CalendarDay) => boolean): ServiceNote | null {
  return deriveServiceNote(
    ORDINARY_DAYS.filter(isOperating).map(({ date }) => date),
    ORDINARY_DAYS,
  );
}

function isSchoolBreak({ date }: CalendarDay): boolean {
  return '2027-02-08' <= date && date <= '2027-02-10';
}

function isDescribedBy(note: ServiceNote, { date, weekday }: CalendarDay): boolean {
  const containsDate = ({ startDate, endDate }: DateRange) => startDate <= date && date <= endDate;
  return (
    note.additionalDates.includes(date) ||
    ((note.weekdays.length === 0 || note.weekdays.includes(weekday)) &&
      (note.onlyRanges.length === 0 || note.onlyRanges.some(containsDate)) &&
      containsDate({ startDate: note.firstDate ?? date, endDate: note.lastDate ?? date }) &&
      !note.excludedRanges.some(containsDate))
  );
}

describe('deriveServiceNote', () => {
  const schoolBreak = { startDate: '2027-02-08', endDate: '2027-02-10' };

  it('is null for a trip on every ordinary date', () => {
    expect(deriveNote(() => true)).toBeNull();
  });

  it('names the weekdays and the break of a school trip', () => {
    expect(deriveNote((day) => day.weekday !== 4 && !isSchoolBreak(day))).toMatchObject({
      weekdays: [1, 2, 3, 5],
      excludedRanges: [schoolBreak],
    });
  });

  it('gives a trip in the school break as one range, without weekdays', () => {
    expect(deriveNote(isSchoolBreak)).toMatchObject({ weekdays: [], onlyRanges: [schoolBreak] });
  });

  it('gives the first date of a trip that starts later', () => {
    expect(deriveNote(({ date }) => date >= '2027-03-01')).toMatchObject({
      firstDate: '2027-03-01',
      lastDate: null,
    });
  });

  it('gives the last date of a trip that ends early', () => {
    expect(deriveNote(({ date }) => date < '2027-03-01')).toMatchObject({
      firstDate: null,
      lastDate: '2027-02-26',
    });
  });

  it('lists a single run on another weekday as an additional date', () => {
    expect(deriveNote(({ date, weekday }) => weekday === 4 || date === '2027-02-01')).toMatchObject({
      weekdays: [4],
      additionalDates: ['2027-02-01'],
      excludedRanges: [],
    });
  });

  it('lists the dates of a trip that runs only on holidays', () => {
    expect(deriveServiceNote([HOLIDAY], ORDINARY_DAYS)?.onlyRanges).toEqual([
      { startDate: HOLIDAY, endDate: HOLIDAY },
    ]);
  });

  it('describes exactly the operating dates', () => {
    const weekdaysArbitrary = fc.subarray([1, 2, 3, 4, 5]);
    const toggledDaysArbitrary = fc.subarray(ORDINARY_DAYS, { maxLength: 12 });
    const property = fc.property(weekdaysArbitrary, toggledDaysArbitrary, (weekdays, toggledDays) => {
      const isOperating = (day: CalendarDay) => weekdays.includes(day.weekday) !== toggledDays.includes(day);
      fc.pre(ORDINARY_DAYS.some(isOperating));
      const note = deriveNote(isOperating);
      expect(ORDINARY_DAYS.filter((day) => !note || isDescribedBy(note, day))).toEqual(
        ORDINARY_DAYS.filter(isOperating),
      );
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
