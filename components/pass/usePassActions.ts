import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../lib/dependencies/appDependencies';
import { useSettings } from '../../lib/settings/useSettings';
import { useShowToast } from '../ui';

type PassAction = 'purchase' | 'restore';

const MESSAGE_KEYS = {
  purchase: { owned: 'pass.purchased', notOwned: 'pass.deferred', unavailable: 'pass.unavailable' },
  restore: { owned: 'pass.restored', notOwned: 'pass.nothingToRestore', unavailable: 'pass.unavailable' },
} as const;

/** Only the `owned` outcome changes the settings, so no failure can remove a pass. Cancelling is silent. */
export function usePassActions() {
  const { t } = useTranslation();
  const { billing } = useDependencies();
  const { updateSettings } = useSettings();
  const showToast = useShowToast();
  const [pendingAction, setPendingAction] = useState<PassAction | null>(null);

  async function runAction(action: PassAction): Promise<void> {
    setPendingAction(action);
    const outcome = await billing[action]();
    setPendingAction(null);
    if (outcome === 'cancelled') return;
    showToast({ message: t(MESSAGE_KEYS[action][outcome]), isError: outcome !== 'owned' });
    if (outcome === 'owned') await updateSettings({ passOwned: true });
  }

  return { pendingAction, runAction };
}
