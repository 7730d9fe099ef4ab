import {
  addServiceDays,
  clampToValidity,
  countDaysBetween,
  getAzoresTime,
  getDayType,
  getValidityStatus,
  listServiceDates,
} from '../calendar';
import { formatClockTime, formatServiceTime, getDayOffset, parseClockTime } from '../clockTime';

const MILLISECONDS_PER_HOUR = 3_600_000;

describe('getAzoresTime', () => {
  it('equals the time zone database for every hour of 2026 to 2029', () => {
    const formatter = new Intl.DateTimeFormat('sv-SE', {
      timeZone: 'Atlantic/Azores',
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const mismatches: string[] = [];
    const endInstant = Date.UTC(2030, 0, 1);
    for (let instant = Date.UTC(2026, 0, 1); instant < endInstant; instant += MILLISECONDS_PER_HOUR) {
      const { date, minutes } = getAzoresTime(instant);
      const expected = formatter.format(instant);
      if (`${date} ${formatClockTime(minutes)}` !== expected) mismatches.push(expected);
    }
    expect(mismatches).toEqual([]);
  });

  it('is still Friday 23:30 at 01:30 on Saturday in Berlin', () => {
    const { date, minutes } = getAzoresTime(Date.parse('2027-01-16T01:30:00+01:00'));
    expect([date, formatClockTime(minutes), getDayType(date)]).toEqual(['2027-01-15', '23:30', 'weekday']);
  });
});

describe('service dates', () => {
  it.each([
    ['2027-01-15', 'weekday'],
    ['2027-01-16', 'saturday'],
    ['2027-01-17', 'sunday'],
    ['2027-01-18', 'weekday'],
  ])('gives %s the day type %s', (date, dayType) => {
    expect(getDayType(date)).toBe(dayType);
  });

  it('adds days across a leap day and a year end', () => {
    expect([addServiceDays('2028-02-28', 1), addServiceDays('2027-01-01', -1)]).toEqual([
      '2028-02-29',
      '2026-12-31',
    ]);
  });

  it('counts days backward as negative', () => {
    expect(countDaysBetween('2027-01-12', '2027-01-10')).toBe(-2);
  });

  it('lists no date for a reversed range', () => {
    expect(listServiceDates('2027-01-12', '2027-01-10')).toEqual([]);
  });
});

describe('the validity window', () => {
  const validityWindow = { validFrom: '2027-01-01', validTo: '2027-01-30' };

  it.each([
    ['2026-12-31', 'notStarted'],
    ['2027-01-01', 'valid'],
    ['2027-01-15', 'valid'],
    ['2027-01-16', 'endingSoon'],
    ['2027-01-30', 'endingSoon'],
    ['2027-01-31', 'expired'],
  ])('has on %s the status %s', (date, status) => {
    expect(getValidityStatus(date, validityWindow)).toBe(status);
  });

  it('clamps a date to its nearer end', () => {
    const dates = ['2026-06-01', '2027-01-10', '2027-06-01'].map((date) =>
      clampToValidity(date, validityWindow),
    );
    expect(dates).toEqual(['2027-01-01', '2027-01-10', '2027-01-30']);
  });
});

describe('clock times', () => {
  it('parses and formats a time past 24:00 without wrapping', () => {
    expect(formatServiceTime(parseClockTime('24:20:00'))).toBe('24:20');
  });

  it.each([
    [1460, '00:20', 1],
    [-45, '23:15', -1],
    [0, '00:00', 0],
  ])('shows minute %i as %s with day offset %i', (minutes, text, dayOffset) => {
    expect([formatClockTime(minutes), getDayOffset(minutes)]).toEqual([text, dayOffset]);
  });
});
