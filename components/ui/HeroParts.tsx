import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, useIsTextCramped } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconCircle } from './IconCircle';
import { useGoBack } from './Screen';
import { TimeSentence } from './TimeLabel';

/** Closes a screen that starts with the hero. */
export function HeroCloseButton() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <IconButton
      icon="close"
      label={t('common.close')}
      color="onHero"
      background="heroSurface"
      onPress={goBack}
    />
  );
}

interface HeroCardHeaderProps extends Pick<ComponentProps<typeof TimeSentence>, 'template' | 'times'> {
  icon: IconName;
  eyebrow: string;
  style?: StyleProp<ViewStyle>;
}

/** The first row of a hero `TouchableCard`. `template` and `times` make its headline. */
export function HeroCardHeader({ icon, eyebrow, style, ...headline }: HeroCardHeaderProps) {
  const isCramped = useIsTextCramped();
  return (
    <View style={[styles.header, style]}>
      {!isCramped && <IconCircle name={icon} tone="hero" />}
      <View style={styles.title}>
        <AppText variant="overline" color="heroAccent">
          {eyebrow}
        </AppText>
        <TimeSentence variant="subheading" color="onHero" {...headline} />
      </View>
      <Icon name="chevron-forward" size={18} color="onHero" />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
