import { addNetworkStateListener } from 'expo-network';
import type { OnReconnect } from './types';

export const onReconnect: OnReconnect = (listener) => {
  // Not `isInternetReachable`: the server may be on an office network that has no way out.
  const subscription = addNetworkStateListener(({ isConnected }) => isConnected && listener());
  return () => subscription.remove();
};
