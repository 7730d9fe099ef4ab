import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { useSyncExternalStore } from 'react';

/** Connects NetInfo's mock to one state, and returns the function that changes it. */
export function mockConnectivity(): (isConnected: boolean) => void {
  const listeners = new Set<(state: NetInfoState) => void>();
  let state = { isConnected: true } as NetInfoState;

  function addListener(listener: (state: NetInfoState) => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  function useMockNetInfo(): NetInfoState {
    return useSyncExternalStore(addListener, () => state);
  }

  const mockedNetInfo = jest.mocked(NetInfo);
  mockedNetInfo.fetch.mockImplementation(async () => state);
  mockedNetInfo.addEventListener.mockImplementation(addListener);
  mockedNetInfo.useNetInfo.mockImplementation(useMockNetInfo);

  return (isConnected) => {
    state = { isConnected } as NetInfoState;
    listeners.forEach((listener) => listener(state));
  };
}
