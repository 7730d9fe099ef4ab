import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDatasetErrorMessage, useUpdateCheck, type UpdateCheckResult } from '../../lib/datasets';
import { useFormatters } from '../../lib/i18n/useFormatters';
import { findIsland } from '../../lib/islands';
import { useSettings } from '../../lib/settings/useSettings';
import { spacing } from '../../lib/theme';
import { getAzoresTime, type ServiceDate } from '../../lib/timetable/calendar';
import { Button, Footnote, useShowToast } from '../ui';
import type { ToastOptions } from '../ui/Toast';

/** Reports the most important outcome. Each island's row shows its own. */
function describeResult(result: UpdateCheckResult, t: TFunction): ToastOptions {
  if (result.status === 'failed') return { message: getDatasetErrorMessage(result.error, t), isError: true };
  const joinIslandNames = (status: string) =>
    result.updates
      .filter((update) => update.status === status)
      .map(({ islandId }) => findIsland(islandId)?.name)
      .join(', ');

  const failure = result.updates.find((update) => update.status === 'failed');
  if (failure) {
    const reason = getDatasetErrorMessage(failure.error, t);
    const message = t('more.updates.failed', { islands: joinIslandNames('failed'), reason });
    return { message, isError: true };
  }
  for (const status of ['updated', 'postponed'] as const) {
    const islands = joinIslandNames(status);
    if (islands !== '') return { message: t(`more.updates.${status}`, { islands }) };
  }
  return { message: t('more.updates.nothingNewer') };
}

export function UpdateCheckRow({ today }: { today: ServiceDate }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const { lastUpdateCheck } = useSettings();
  const { checkForUpdates, isChecking } = useUpdateCheck();
  const showToast = useShowToast();
  const checkDate = lastUpdateCheck && getAzoresTime(Date.parse(lastUpdateCheck)).date;
  return (
    <View style={styles.row}>
      <Button
        variant="tonal"
        icon="refresh"
        isCompact
        isBusy={isChecking}
        label={t(isChecking ? 'more.updates.checking' : 'more.updates.action')}
        onPress={async () => showToast(describeResult(await checkForUpdates(), t))}
      />
      <Footnote>
        {checkDate
          ? t('more.updates.lastChecked', { date: formatRelativeDate(checkDate, today) })
          : t('more.updates.neverChecked')}
      </Footnote>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
