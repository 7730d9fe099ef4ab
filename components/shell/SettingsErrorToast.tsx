import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../lib/settings/useSettings';
import { useShowToast } from '../ui';

/** Shows a toast for each failed settings write, whichever screen made it. */
export function SettingsErrorToast() {
  const { t } = useTranslation();
  const { writeFailureCount } = useSettings();
  const showToast = useShowToast();
  const reportFailure = useEffectEvent(() =>
    showToast({ message: t('more.settingsWriteFailed'), isError: true }),
  );
  useEffect(() => {
    if (writeFailureCount > 0) reportFailure();
  }, [writeFailureCount]);
  return null;
}
