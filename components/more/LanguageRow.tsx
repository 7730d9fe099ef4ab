import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../lib/i18n/languages';
import { useSettings } from '../../lib/settings/useSettings';
import { spacing } from '../../lib/theme';
import { BottomSheet, Icon, ListRow } from '../ui';

/** Shows the selected language, and opens the picker. */
export function LanguageRow() {
  const { t } = useTranslation();
  const { language, updateSettings } = useSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const getOptionName = (option: Language | null) =>
    option ? LANGUAGE_NAMES[option] : t('more.language.system');

  function selectOption(option: Language | null) {
    setIsPickerOpen(false);
    void updateSettings({ language: option });
  }

  return (
    <>
      <ListRow
        icon="language"
        title={t('more.language.title')}
        subtitle={getOptionName(language)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <BottomSheet title={t('more.language.title')} onClose={() => setIsPickerOpen(false)}>
          <View role="radiogroup" aria-label={t('more.language.title')} style={styles.options}>
            {[null, ...LANGUAGES].map((option) => (
              <ListRow
                key={option ?? 'system'}
                role="radio"
                aria-checked={option === language}
                accessibilityLanguage={option ?? undefined}
                title={getOptionName(option)}
                trailing={
                  <Icon
                    name={option === language ? 'checkmark-circle' : 'ellipse-outline'}
                    size={24}
                    color={option === language ? 'primary' : 'onSurfaceMuted'}
                  />
                }
                onPress={() => selectOption(option)}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Cancels the rows' own padding, so that their text lines up with the sheet's title.
  options: { marginHorizontal: -spacing.lg },
});
