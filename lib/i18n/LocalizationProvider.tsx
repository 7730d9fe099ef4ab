import { useLocales } from 'expo-localization';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from './createI18n';
import { createFormatters } from './formatters';
import { selectLanguage, type Language } from './languages';
import { FormattersContext } from './useFormatters';

interface LocalizationProviderProps {
  /** Null follows the device. */
  preferredLanguage: Language | null;
  children: ReactNode;
}

export function LocalizationProvider({ preferredLanguage, children }: LocalizationProviderProps) {
  const deviceLanguage = selectLanguage(useLocales().map((locale) => locale.languageCode));
  const language = preferredLanguage ?? deviceLanguage;
  const { i18n, formatters } = useMemo(() => {
    const instance = createI18n(language);
    return { i18n: instance, formatters: createFormatters(instance.t, language) };
  }, [language]);
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
