import { addNetworkStateListener } from 'expo-network';
import type { OnReconnect } from './types';

export const onReconnect: OnReconnect = (listener) => {
  let last: string | undefined;
  const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    // Android reports the same state again whenever the signal's strength changes.
    const state = [type, isConnected, isInternetReachable].join();
    if (state === last) return;
    last = state;
    // Not `isInternetReachable`: the server may be on an office network that has no way out.
    if (isConnected) listener();
  });
  return () => subscription.remove();
};
