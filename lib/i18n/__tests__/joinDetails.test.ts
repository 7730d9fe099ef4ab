import { joinDetails } from '../joinDetails';

describe('joinDetails', () => {
  it('allows no line break before a dot or a clock time, or after a number', () => {
    expect(joinDetails(['1 change', 'depart after 09:30']).split(' ')).toEqual([
      '1\u00A0change\u00A0·',
      'depart',
      'after\u00A009:30',
    ]);
  });

  it('starts with a capital letter', () => {
    expect(joinDetails(['sábado'])).toBe('Sábado');
  });
});
