import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { fontFamilies, radii, spacing, textVariants, useTheme } from '../../lib/theme';
import { AlertText } from './AlertText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** Read by screen readers. The screen's title or the placeholder is the visible label. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  icon?: IconName;
  errorMessage?: string;
  /** Set inside a card or a sheet. */
  isInset?: boolean;
}

export function TextField({ label, icon, errorMessage, isInset, ...inputProps }: TextFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.primary : colors.border;
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.field,
          {
            backgroundColor: isInset ? colors.surfaceInset : colors.surface,
            borderColor: errorMessage ? colors.danger : idleBorderColor,
          },
        ]}
      >
        {icon && <Icon name={icon} color="onSurfaceMuted" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.onSurfaceMuted}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.onSurface }]}
          {...inputProps}
        />
        {inputProps.value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clearText')}
            color="onSurfaceMuted"
            background={null}
            onPress={() => inputProps.onChangeText('')}
          />
        )}
      </View>
      {errorMessage !== undefined && (
        <AlertText variant="small" color="danger">
          {errorMessage}
        </AlertText>
      )}
    </View>
  );
}

export function SearchField(props: Omit<TextFieldProps, 'icon'>) {
  return (
    <TextField
      icon="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderWidth: 1.5,
    borderRadius: radii.field,
    borderCurve: 'continuous',
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: spacing.sm,
    fontFamily: fontFamilies.medium,
    fontSize: textVariants.body.fontSize,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
