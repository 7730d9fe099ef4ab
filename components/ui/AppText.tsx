import { Text, type TextProps } from 'react-native';

import { MAX_FONT_SIZE, textVariants, useTheme, type ColorToken, type TextVariant } from '../../lib/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const variantStyle = textVariants[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(2, MAX_FONT_SIZE / variantStyle.fontSize)}
      style={[variantStyle, { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
