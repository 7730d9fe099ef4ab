import { createI18n } from '../createI18n';
import { createFormatters } from '../formatters';

function getFormatters(language = 'en') {
  return createFormatters(createI18n(language).t, language);
}

const VALIDITY = { validFrom: '2026-09-14', validTo: '2027-06-11' };

describe('formatTime', () => {
  it.each([
    ['an official time without a mark', 545, 'official', '09:05'],
    ['an estimated time with a tilde', 545, 'estimated', '~09:05'],
    ['a time past midnight with the next day marker', 1460, 'official', '00:20⁺¹'],
    ['a time of the evening before with the previous day marker', -45, 'official', '23:15⁻¹'],
  ])('writes %s', (_name, minutes, timeSource, expected) => {
    expect(getFormatters().formatTime({ minutes, timeSource })).toBe(expected);
  });
});

describe('screen reader text', () => {
  it('reads "~09:05" as "about 9:05"', () => {
    expect(getFormatters().formatSpokenTime({ minutes: 545, timeSource: 'estimated' })).toBe('about 9:05');
  });

  it('reads "12 min" as "12 minutes"', () => {
    expect(getFormatters().formatSpokenDuration(12)).toBe('12 minutes');
  });

  it('names the next day', () => {
    expect(getFormatters().formatSpokenTime({ minutes: 1460, timeSource: 'official' })).toBe(
      '0:20 the next day',
    );
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0 min'],
    [61, '1 h 1 min'],
    [120, '2 h'],
  ])('writes %i minutes as "%s"', (minutes, expected) => {
    expect(getFormatters().formatDuration(minutes)).toBe(expected);
  });
});

describe('localisation', () => {
  it.each([
    ['en', 'Tuesday 12 January'],
    ['pt-PT', 'terça-feira, 12 de janeiro'],
    ['de', 'Dienstag, 12. Januar'],
  ])('writes a long date in %s', (language, expected) => {
    expect(getFormatters(language).formatDate('2027-01-12', 'long')).toBe(expected);
  });

  it('uses the singular and the plural', () => {
    expect(getFormatters('de').formatSpokenDuration(62)).toBe('1 Stunde 2 Minuten');
  });

  it('uses the decimal comma', () => {
    expect(getFormatters('pt-PT').formatDistance(3240)).toBe('3,2 km');
  });
});

describe('formatValidityMessage', () => {
  it('gives the end date after the window', () => {
    expect(getFormatters().formatValidityMessage('2027-06-12', VALIDITY)).toBe(
      'This timetable is valid until 11 June 2027. Newer times are not yet available',
    );
  });

  it('gives the start date before the window', () => {
    expect(getFormatters().formatValidityMessage('2026-09-13', VALIDITY)).toBe(
      'This timetable starts on 14 September 2026',
    );
  });
});
