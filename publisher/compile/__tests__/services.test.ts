import fc from 'fast-check';

import {
  addServiceDays,
  getIsoWeekday,
  getWeekdayDayType,
  listServiceDates,
} from '../../../lib/timetable/calendar';
import { isServiceActive } from '../../../lib/timetable/serviceCalendar';
import type { SourceCalendar } from '../../source/sourceModel';
import { resolveCalendar } from '../activeCalendar';
import { splitIntoServices } from '../services';

const WINDOW = { validFrom: '2027-01-04', validTo: '2027-02-28' };

function buildServices(fields: Partial<SourceCalendar>, window = WINDOW) {
  const calendar = {
    id: 'c',
    weeklyPattern: null,
    addedDates: [],
    removedDates: [],
    location: { file: 'f' },
    ...fields,
  };
  const activeCalendar = resolveCalendar(calendar, window);
  return activeCalendar ? splitIntoServices(calendar.id, activeCalendar, new Map()) : [];
}

function createPattern(weekdays: number[]) {
  return { weekdays, startDate: WINDOW.validFrom, endDate: WINDOW.validTo };
}

it('lists operatingWeekdays only for a part of a day type', () => {
  const services = buildServices({ weeklyPattern: createPattern([2, 4, 6]) });
  expect(services.map((service) => [service.dayType, service.operatingWeekdays])).toEqual([
    ['weekday', [2, 4]],
    ['saturday', undefined],
  ]);
});

it('infers a Sunday service from listed Sundays and one Tuesday', () => {
  const addedDates = ['2027-01-10', '2027-01-17', '2027-01-19', '2027-01-31'];
  expect(buildServices({ addedDates })).toMatchObject([
    {
      dayType: 'sunday',
      exceptions: [
        { date: '2027-01-19', added: true },
        { date: '2027-01-24', added: false },
      ],
    },
  ]);
});

it('omits exceptions that change nothing', () => {
  const services = buildServices({
    weeklyPattern: createPattern([1]),
    addedDates: ['2027-01-11', '2028-01-04'],
    removedDates: ['2027-01-12'],
  });
  expect(services).toMatchObject([{ exceptions: [] }]);
});

it('keeps a calendar that ends in the year 9999', () => {
  const weeklyPattern = { weekdays: [1], startDate: '2027-01-01', endDate: '9999-12-31' };
  const services = buildServices({ weeklyPattern }, { ...WINDOW, validTo: '9999-12-31' });
  expect(services).toMatchObject([{ endDate: '9999-12-31' }]);
});

it('activates exactly one service on each date of any calendar, and none on other dates', () => {
  const dateArbitrary = fc.nat(75).map((dayOffset) => addServiceDays('2026-12-25', dayOffset));
  const patternArbitrary = fc.record({
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
    startDate: dateArbitrary,
    endDate: dateArbitrary,
  });
  const datesArbitrary = fc.array(dateArbitrary, { maxLength: 60, size: 'max' });
  const dates = listServiceDates(WINDOW.validFrom, WINDOW.validTo);

  const property = fc.property(
    fc.option(patternArbitrary),
    datesArbitrary,
    datesArbitrary,
    (weeklyPattern, addedDates, otherDates) => {
      const removedDates = otherDates.filter((date) => !addedDates.includes(date));
      const services = buildServices({ weeklyPattern, addedDates, removedDates });
      const isExpected = (date: string) => {
        if (addedDates.includes(date)) return true;
        if (!weeklyPattern || removedDates.includes(date)) return false;
        const { weekdays, startDate, endDate } = weeklyPattern;
        return startDate <= date && date <= endDate && weekdays.includes(getIsoWeekday(date));
      };
      const activeCounts = dates.map(
        (date) => services.filter((service) => isServiceActive(service, date)).length,
      );
      expect(activeCounts).toEqual(dates.map((date) => Number(isExpected(date))));
      for (const { dayType, operatingWeekdays = [] } of services) {
        expect(operatingWeekdays.every((weekday) => getWeekdayDayType(weekday) === dayType)).toBe(true);
      }
    },
  );
  fc.assert(property, { seed: 20270111, numRuns: 150 });
});
