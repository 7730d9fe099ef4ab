import NetInfo, { useNetInfo } from '@react-native-community/netinfo';

// By default NetInfo polls a Google URL on iOS to compute `isInternetReachable`. The app contacts no
// third party, so it relies on `isConnected`, which the operating system reports without a request.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown connection state counts as online, so that a request is attempted. */
export function useIsOnline(): boolean {
  return useNetInfo().isConnected !== false;
}

export async function checkIsOnline(): Promise<boolean> {
  return (await NetInfo.fetch()).isConnected !== false;
}
