import { useTranslation } from 'react-i18next';

import { getDatasetErrorMessage, isConnectionError, type DatasetError } from '../../lib/datasets';
import { Notice } from '../ui';

interface NetworkStatusBannerProps {
  error: DatasetError;
  onRetry(): void;
}

/** Explains a failed manifest request or download, and offers to repeat it. */
export function NetworkStatusBanner({ error, onRetry }: NetworkStatusBannerProps) {
  const { t } = useTranslation();
  const isOffline = error.code === 'offline';
  return (
    <Notice
      icon={isConnectionError(error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? t('islands.offline.title') : t('islands.requestFailed')}
      message={isOffline ? t('islands.offline.message') : getDatasetErrorMessage(error, t)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
