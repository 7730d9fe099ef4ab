import { useNavigation, type NativeStackNavigationProp } from 'expo-router';
import { useEffect, useState } from 'react';

import { useSettings } from '../../lib/settings/useSettings';

/** Returns the Routes tab to its list when the active island changes, because its route is on the old one. */
export function useResetOnIslandChange(): void {
  const navigation = useNavigation<NativeStackNavigationProp<{ index: undefined }>>();
  const { activeIslandId } = useSettings();
  const [initialIslandId] = useState(activeIslandId);
  useEffect(() => {
    if (activeIslandId !== initialIslandId) navigation.reset({ index: 0, routes: [{ name: 'index' }] });
  }, [activeIslandId, initialIslandId, navigation]);
}
