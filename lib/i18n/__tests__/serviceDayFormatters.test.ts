import type { ServiceNote } from '../../timetable/grid/serviceNote';
import { createI18n } from '../createI18n';
import { createFormatters } from '../formatters';
import type { Language } from '../languages';
import { formatServiceNote, formatServiceWeekdays, type ServiceDayOptions } from '../serviceDayFormatters';

function createOptions(language: Language, isSpoken = false): ServiceDayOptions {
  const { t } = createI18n(language);
  return { t, formatDate: createFormatters(t, language).formatDate, isSpoken };
}

function formatNote(note: Partial<ServiceNote>, options = createOptions('en')): string {
  const emptyNote = {
    weekdays: [],
    onlyRanges: [],
    firstDate: null,
    lastDate: null,
    excludedRanges: [],
    additionalDates: [],
  };
  return formatServiceNote({ ...emptyNote, ...note }, '2027-01-12', options).replace(/\u00a0/g, ' ');
}

describe('formatServiceNote', () => {
  const schoolNote = {
    weekdays: [1, 2, 3, 5],
    excludedRanges: [{ startDate: '2027-02-08', endDate: '2027-02-10' }],
  };

  it.each([
    ['en', 'Mon, Tue, Wed and Fri only; not 8–10 Feb'],
    ['pt-PT', 'Só seg, ter, qua e sex; exceto 8–10 fev'],
    ['de', 'Nur Mo, Di, Mi und Fr; nicht 8.–10. Feb.'],
  ] as const)('describes a school trip in %s', (language, expectedText) => {
    expect(formatNote(schoolNote, createOptions(language))).toBe(expectedText);
  });

  it('spells out weekdays and ranges for screen readers', () => {
    expect(formatNote(schoolNote, createOptions('en', true))).toBe(
      'Monday, Tuesday, Wednesday and Friday only; not 8 to 10 Feb',
    );
  });

  it('names both months of a range, and a year other than the current one', () => {
    const onlyRanges = [
      { startDate: '2027-03-22', endDate: '2027-04-02' },
      { startDate: '2028-01-03', endDate: '2028-01-03' },
    ];
    expect(formatNote({ onlyRanges })).toBe('Only 22 Mar–2 Apr and 3 Jan 2028');
  });

  it('gives first, last and additional dates', () => {
    const note = {
      weekdays: [4],
      firstDate: '2027-02-04',
      lastDate: '2027-05-27',
      additionalDates: ['2027-03-01'],
    };
    expect(formatNote(note)).toBe('Thu only; from 4 Feb; until 27 May; also 1 Mar');
  });
});

describe('formatServiceWeekdays', () => {
  it.each([
    [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
    [[1, 2, 3, 4, 5, 6], 'Mon–Sat'],
    [[6, 7], 'Sat and Sun'],
    [[1, 3, 5], 'Mon, Wed and Fri'],
    [[], 'Holidays only'],
  ])('formats %j as "%s"', (weekdays, expectedText) => {
    expect(formatServiceWeekdays(weekdays, createOptions('en'))).toBe(expectedText);
  });
});
