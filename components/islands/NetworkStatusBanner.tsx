import { useTranslation } from 'react-i18next';

import { getDatasetErrorMessage, isConnectionError, type DatasetError } from '../../lib/datasets';
import { useIsOnline } from '../../lib/network/connectivity';
import { Notice } from '../ui';

interface NetworkStatusBannerProps {
  error: DatasetError;
  onRetry(): void;
}

/** Explains a failed manifest request or download, and offers to repeat it. */
export function NetworkStatusBanner({ error, onRetry }: NetworkStatusBannerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const offlineText = isOnline ? 'reconnected' : 'offline';
  const isOffline = error.code === 'offline';
  return (
    <Notice
      icon={isConnectionError(error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? t(`islands.${offlineText}.title`) : t('islands.requestFailed')}
      message={isOffline ? t(`islands.${offlineText}.message`) : getDatasetErrorMessage(error, t)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
