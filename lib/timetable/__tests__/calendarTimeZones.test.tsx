// A .tsx test, because only the React Native test environment can change the process's time zone.
import { setDeviceTimeZone } from '../../../tests/harness/deviceTimeZone';
import { getDayType, isDeviceOnAzoresTime, listServiceDates, toNoonDate, toServiceDate } from '../calendar';

describe.each(['Atlantic/Azores', 'Europe/Berlin', 'America/Toronto', 'Asia/Tokyo'])(
  'on a phone in %s',
  (timeZone) => {
    beforeEach(() => setDeviceTimeZone(timeZone));

    it('stores the date that was tapped, at any hour', () => {
      const dates = [0, 23].map((hour) => toServiceDate(new Date(2027, 0, 30, hour, 30)));
      expect(dates).toEqual(['2027-01-30', '2027-01-30']);
    });

    it('shows a service date as the same calendar date', () => {
      expect(toNoonDate('2027-01-30').getDate()).toBe(30);
    });

    it('lists each date once across both clock changes', () => {
      const dates = listServiceDates('2027-01-01', '2027-12-31');
      expect([new Set(dates).size, dates[364]]).toEqual([365, '2027-12-31']);
    });

    it('treats both clock-change dates as Sundays', () => {
      expect(['2027-03-28', '2027-10-31'].map(getDayType)).toEqual(['sunday', 'sunday']);
    });

    it('knows whether the phone shows Azores time', () => {
      expect(isDeviceOnAzoresTime(Date.UTC(2027, 0, 12, 12))).toBe(timeZone === 'Atlantic/Azores');
    });
  },
);
