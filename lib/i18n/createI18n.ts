import { createInstance, type i18n } from 'i18next';

import { de } from './de';
import { en } from './en';
import type { Language } from './languages';
import { pt } from './pt';

/** Returns an instance that is ready at once, because every translation is bundled. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, 'pt-PT': { translation: pt }, de: { translation: de } },
    initAsync: false,
    // Values are rendered as native text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
