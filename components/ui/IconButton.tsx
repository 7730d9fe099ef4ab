import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, radii, useTheme, type ColorToken } from '../../lib/theme';
import { useCardShadow } from './Card';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  color?: ColorToken;
  /** `surface` and `surfaceRaised` also have a shadow; null draws the icon alone. */
  background?: ColorToken | null;
}

export function IconButton({
  icon,
  color = 'onSurface',
  background = 'surface',
  style,
  ...touchableProps
}: IconButtonProps) {
  const { colors } = useTheme();
  const shadow = useCardShadow();
  return (
    <Touchable
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        (background === 'surface' || background === 'surfaceRaised') && shadow,
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
