export const LANGUAGES = ['en', 'pt-PT', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  'pt-PT': 'Português',
  de: 'Deutsch',
};

/** Returns the first supported language of `languageCodes` (ISO 639-1, by preference), or else English. */
export function selectLanguage(languageCodes: readonly (string | null)[]): Language {
  for (const languageCode of languageCodes) {
    const language = LANGUAGES.find((candidate) => candidate.slice(0, 2) === languageCode);
    if (language) return language;
  }
  return 'en';
}
