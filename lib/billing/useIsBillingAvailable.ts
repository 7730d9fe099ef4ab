import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '../dependencies/appDependencies';
import { useIsOnline } from '../network/connectivity';

/** Asks the store on mount and when the connection changes. True until the store has answered. */
export function useIsBillingAvailable(): boolean {
  const { billing } = useDependencies();
  const isOnline = useIsOnline();
  const { data: isAvailable = true } = useQuery({
    queryKey: ['billingAvailability', { isOnline }],
    queryFn: () => billing.isAvailable(),
  });
  return isAvailable;
}
