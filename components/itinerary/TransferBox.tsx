import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { preventNumberBreaks } from '../../lib/i18n/joinDetails';
import { useFormatters } from '../../lib/i18n/useFormatters';
import { radii, spacing, useTheme } from '../../lib/theme';
import { AppText } from '../ui';

interface TransferBoxProps {
  /** Null when times are hidden. */
  waitMinutes: number | null;
  isTight?: boolean;
  children?: ReactNode;
}

export function TransferBox({ waitMinutes, isTight, children }: TransferBoxProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDuration, formatSpokenDuration } = useFormatters();

  function formatTitle(formatMinutes: (minutes: number) => string): string {
    if (waitMinutes === null) return t('itinerary.transfer.title');
    return t(isTight ? 'itinerary.transfer.tight' : 'itinerary.transfer.wait', {
      duration: formatMinutes(waitMinutes),
    });
  }

  return (
    <View style={[styles.box, { backgroundColor: isTight ? colors.warningContainer : colors.surfaceInset }]}>
      <AppText
        variant="smallStrong"
        color={isTight ? 'warning' : 'onSurface'}
        aria-label={formatTitle(formatSpokenDuration)}
      >
        {preventNumberBreaks(formatTitle(formatDuration))}
      </AppText>
      {isTight && (
        <AppText variant="caption" color="warning">
          {t('itinerary.transfer.tightWarning')}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: 2,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.field,
    borderCurve: 'continuous',
  },
});
