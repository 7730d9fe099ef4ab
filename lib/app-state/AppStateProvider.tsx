import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { useAutomaticUpdateCheck } from '../datasets/useUpdateCheck';
import { useDependencies } from '../dependencies/appDependencies';
import { checkIsOnline } from '../network/connectivity';
import { AppStoresContext, createAppStores, loadAppStores } from './appStores';

function AutomaticUpdateCheck() {
  useAutomaticUpdateCheck();
  return null;
}

/**
 * Renders `children` once the stored state is read. When the storage cannot be read it throws to the nearest
 * error boundary: starting with empty state would let later writes replace the user's records.
 */
export function AppStateProvider({ children }: { children: ReactNode }) {
  const dependencies = useDependencies();
  const [stores] = useState(() => createAppStores({ ...dependencies, checkIsOnline }));
  const [loadResult, setLoadResult] = useState<'loading' | 'loaded' | Error>('loading');

  useEffect(() => {
    loadAppStores(stores).then(
      () => setLoadResult('loaded'),
      (cause: unknown) => setLoadResult(new Error('The stored state could not be read', { cause })),
    );
    return () => stores.queryClient.clear();
  }, [stores]);

  if (loadResult instanceof Error) throw loadResult;
  if (loadResult === 'loading') return null;
  return (
    <QueryClientProvider client={stores.queryClient}>
      <AppStoresContext value={stores}>
        <AutomaticUpdateCheck />
        {children}
      </AppStoresContext>
    </QueryClientProvider>
  );
}
