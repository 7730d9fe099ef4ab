import { resolveSchedule } from '../resolveSchedule';

const VALIDITY = { validFrom: '2027-01-01', validTo: '2027-01-30' };
const EMPTY_FORM = { date: null, timeMinutes: null, mode: 'departAfter' };
const NOW = { date: '2027-01-12', minutes: 570 };

describe('resolveSchedule', () => {
  it('defaults to now', () => {
    expect(resolveSchedule(EMPTY_FORM, NOW, VALIDITY)).toEqual({
      date: '2027-01-12',
      timeMinutes: 570,
      isWholeDay: false,
    });
  });

  it('covers the whole of another date when no time is set', () => {
    expect(resolveSchedule({ ...EMPTY_FORM, date: '2027-01-20' }, NOW, VALIDITY)).toMatchObject({
      timeMinutes: 0,
      isWholeDay: true,
    });
  });

  it('defaults an arrival deadline to the end of the day', () => {
    expect(resolveSchedule({ ...EMPTY_FORM, mode: 'arriveBy' }, NOW, VALIDITY).timeMinutes).toBe(1439);
  });

  it('keeps a time that the user set', () => {
    expect(
      resolveSchedule({ ...EMPTY_FORM, date: '2027-01-20', timeMinutes: 600 }, NOW, VALIDITY).timeMinutes,
    ).toBe(600);
  });

  it('starts at validFrom before the window', () => {
    expect(resolveSchedule(EMPTY_FORM, { ...NOW, date: '2026-12-20' }, VALIDITY).date).toBe('2027-01-01');
  });

  it('stays on today after the window', () => {
    expect(resolveSchedule(EMPTY_FORM, { ...NOW, date: '2027-02-03' }, VALIDITY).date).toBe('2027-02-03');
  });
});
