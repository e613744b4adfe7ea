import type { NetworkState } from 'expo-network';
import { device } from '../device';

export function addNetworkStateListener(listener: (state: NetworkState) => void) {
  device.networkListeners.add(listener);
  return { remove: () => device.networkListeners.delete(listener) };
}
