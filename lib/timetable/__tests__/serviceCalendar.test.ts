import { buildTimetable, FRIDAY, SATURDAY, TUESDAY } from '../../../tests/builders/datasetBuilder';
import type { Service } from '../datasetSchema';
import { findNextOrdinaryDate, getHolidayLabel, isServiceActive } from '../serviceCalendar';

describe('isServiceActive', () => {
  const service: Service = {
    id: 'term',
    dayType: 'weekday',
    startDate: TUESDAY,
    endDate: FRIDAY,
    exceptions: [],
  };

  it.each([
    ['2027-01-11', false],
    [TUESDAY, true],
    [FRIDAY, true],
    ['2027-01-18', false],
  ])('includes both ends of the date range: %s', (date, expected) => {
    expect(isServiceActive(service, date)).toBe(expected);
  });

  it('runs only on its operating weekdays', () => {
    const dates = [TUESDAY, '2027-01-13', '2027-01-14'];
    const activeDates = dates.filter((date) =>
      isServiceActive({ ...service, operatingWeekdays: [2, 4] }, date),
    );
    expect(activeDates).toEqual([TUESDAY, '2027-01-14']);
  });

  it('lets an exception override the day type and the date range', () => {
    const exceptions = [
      { date: TUESDAY, added: false },
      { date: SATURDAY, added: true },
    ];
    expect([TUESDAY, SATURDAY].map((date) => isServiceActive({ ...service, exceptions }, date))).toEqual([
      false,
      true,
    ]);
  });
});

describe('holidays', () => {
  const calls = ['A 08:00', 'B 08:30'];
  const timetable = buildTimetable({
    island: { validTo: FRIDAY },
    services: [
      { id: 'weekday', exceptions: [{ date: TUESDAY, added: false, label: 'Feriado' }] },
      { id: 'sunday', exceptions: [{ date: '2027-01-13', added: true }] },
    ],
    trips: [{ calls }, { serviceId: 'sunday', calls }],
  });

  it('are named by their exception’s label', () => {
    expect([TUESDAY, FRIDAY].map((date) => getHolidayLabel(timetable, date))).toEqual(['Feriado', null]);
  });

  it('are not ordinary dates, with or without a label', () => {
    expect(findNextOrdinaryDate(timetable, TUESDAY, 'weekday')).toBe('2027-01-14');
  });

  it('leave no ordinary date when the validity window ends first', () => {
    expect(findNextOrdinaryDate(timetable, TUESDAY, 'saturday')).toBeNull();
  });
});
