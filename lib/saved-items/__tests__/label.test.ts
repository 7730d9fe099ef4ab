import { countLabelCharacters, createDefaultLabel, findLabelProblem, labelSchema } from '../label';

describe('a label', () => {
  it.each([
    ['a letter', 'a'],
    ['a decomposed accent', 'a\u0303'],
    ['stacked accents', 'q\u0307\u0323'],
    ['an emoji', '🐋'],
    ['an emoji with a skin tone', '👍🏽'],
    ['a joined emoji', '👨‍👩‍👧‍👦'],
    ['a flag', '🇵🇹'],
    ['a subdivision flag', '🏴\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}'],
    ['a keycap', '1️⃣'],
    ['decomposed Hangul', '\u1112\u1161\u11AB'],
  ])('counts %s as one character', (_name, character) => {
    expect(countLabelCharacters(character.repeat(60))).toBe(60);
    expect(findLabelProblem(character.repeat(60))).toBeNull();
    expect(findLabelProblem(character.repeat(61))).toBe('tooLong');
  });

  it('is trimmed, with line breaks as spaces', () => {
    expect(labelSchema.parse('  Whale\nmuseum \t')).toBe('Whale museum');
  });

  it.each(['', ' \n ', '\u200B\u200D'])('is empty when it shows nothing: %j', (text) => {
    expect(findLabelProblem(text)).toBe('empty');
  });

  it('is too long with an unbounded run of combining marks', () => {
    expect(findLabelProblem(`a${'\u0301'.repeat(100_000)}`)).toBe('tooLong');
  });

  it('is shortened from a long name without splitting a character', () => {
    expect(createDefaultLabel('🇵🇹'.repeat(70))).toBe(`${'🇵🇹'.repeat(59)}…`);
  });
});
