import { de } from '../de';
import { en } from '../en';
import { selectLanguage } from '../languages';
import { pt } from '../pt';

function flattenTranslations(node, path = []) {
  if (typeof node === 'string') return [[path.join('.'), node]];
  return Object.entries(node).flatMap(([key, child]) => flattenTranslations(child, [...path, key]));
}

/** Maps each key to its `{{value}}` and `{time}` placeholders. */
function getPlaceholdersByKey(translations) {
  return Object.fromEntries(
    flattenTranslations(translations).map(([key, text]) => [
      key,
      [...new Set(text.match(/\{+\w+\}+/g))].sort(),
    ]),
  );
}

describe.each([
  ['Portuguese', pt],
  ['German', de],
])('the %s translation', (_name, translations) => {
  it('has the keys and placeholders of the English text', () => {
    expect(getPlaceholdersByKey(translations)).toEqual(getPlaceholdersByKey(en));
  });

  it('has no empty text', () => {
    expect(flattenTranslations(translations).filter(([, text]) => text === '')).toEqual([]);
  });
});

describe('selectLanguage', () => {
  it("takes the first of the device's languages that the app has", () => {
    expect(selectLanguage(['fr', 'pt', 'de'])).toBe('pt-PT');
  });

  it('falls back to English', () => {
    expect(selectLanguage(['ja', null])).toBe('en');
  });
});
