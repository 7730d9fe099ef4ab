import { useNavigation, useRouter } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getDatasetErrorMessage,
  isConnectionError,
  useIslandDownload,
  type DatasetError,
  type IslandView,
} from '../../lib/datasets';
import { usePlanForm } from '../../lib/plan-form/PlanFormProvider';
import { useSettings } from '../../lib/settings/useSettings';
import { useShowToast } from '../ui';

interface ConnectionFailure {
  island: IslandView;
  error: DatasetError;
}

/** An island becomes active only once it is ready, so a failed download leaves the current island in use. */
export function useIslandSelection() {
  const { t } = useTranslation();
  const router = useRouter();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { activeIslandId, updateSettings } = useSettings();
  const { resetForm } = usePlanForm();
  const { downloadIsland } = useIslandDownload();
  const [connectionFailure, setConnectionFailure] = useState<ConnectionFailure | null>(null);
  const latestIslandIdRef = useRef<string | null>(null);

  function activateIsland(islandId: string) {
    if (islandId !== activeIslandId) resetForm();
    void updateSettings({ activeIslandId: islandId });
    router.dismissTo('/');
  }

  async function selectIsland(island: IslandView) {
    if (!island.covered) {
      showToast({ message: t('islands.notCoveredMessage', { island: island.name }), isError: true });
      return;
    }
    latestIslandIdRef.current = island.id;
    setConnectionFailure(null);
    const error = await downloadIsland(island.id);
    // During the download the user can select another island or leave the screen.
    if (latestIslandIdRef.current !== island.id || !navigation.isFocused()) return;

    if (!error) activateIsland(island.id);
    else if (isConnectionError(error)) setConnectionFailure({ island, error });
    else showToast({ message: getDatasetErrorMessage(error, t), isError: true });
  }

  return { activeIslandId, connectionFailure, selectIsland };
}
